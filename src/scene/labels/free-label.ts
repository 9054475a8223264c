import { sortBy } from "es-toolkit";
import { type Box, expandBox, hasOverlap } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import { getBodyAnchorBox, listLabelCandidates } from "./label-candidates";
import type { LabelText, PlacedLabel } from "./label-text";
import { getPortExitObstacle, LABEL_CLEARANCE, type Obstacle } from "./obstacles";
import { createPositionRange, findFreePosition, type PositionRange } from "./position-range";

/** Cost per sheet unit between the label and the symbol's bounds. */
const GAP_COST = 2;
/** Cost per sheet unit along a side, from the position that centers the label on the symbol. */
const SHIFT_COST = 0.4;
const AMBIGUITY_COST = 70;

export const MIN_GAP = 5;
/** Lines lie on the grid, so each gap after the first starts just beyond a possible line. */
const NEAR_GAPS = [MIN_GAP, 15, 25, 35, 45];
/** A designator at these gaps can be taken for that of another symbol, so its note is truncated first. */
const FAR_GAPS = [65, 85, 115, 155];
/** An unambiguous label is at least this much nearer to its own symbol than to any other. */
const AMBIGUITY_MARGIN = 5;

interface SearchPass {
  readonly gap: number;
  /** Widens the obstacles of other symbols. */
  readonly symbolMargin: number;
  readonly cost: number;
}

interface SearchPlan {
  /** Ordered by cost. */
  readonly passes: readonly SearchPass[];
  /** The search ends after this many obstacles, which bounds its time on a dense sheet. */
  readonly maxObstacleCount: number;
}

function createUnambiguousPass(gap: number): SearchPass {
  return { gap, symbolMargin: gap + AMBIGUITY_MARGIN - LABEL_CLEARANCE, cost: gap * GAP_COST };
}

function createAmbiguousPass(gap: number): SearchPass {
  return { gap, symbolMargin: 0, cost: gap * GAP_COST + AMBIGUITY_COST };
}

const NEAR_PASSES = sortBy([...NEAR_GAPS.map(createUnambiguousPass), ...NEAR_GAPS.map(createAmbiguousPass)], ["cost"]);
export const FULL_TEXT_PLAN: SearchPlan = { passes: NEAR_PASSES, maxObstacleCount: 800 };
export const TRUNCATED_TEXT_PLAN: SearchPlan = { passes: NEAR_PASSES, maxObstacleCount: 250 };
export const FAR_PLAN: SearchPlan = { passes: FAR_GAPS.map(createAmbiguousPass), maxObstacleCount: 250 };

/** Returns the obstacles that overlap `area`. */
export type FindObstacles = (area: Box) => readonly Obstacle[];

export interface LabelSearch {
  readonly symbol: SymbolInstance;
  readonly findObstacles: FindObstacles;
}

function findRangeObstacles({ symbol, findObstacles }: LabelSearch, range: PositionRange, symbolMargin: number): Box[] {
  const obstacles: Box[] = [];
  for (const obstacle of findObstacles(expandBox(range.area, symbolMargin))) {
    const isOtherSymbol = obstacle.symbolId !== undefined && obstacle.symbolId !== symbol.id;
    const box = isOtherSymbol ? expandBox(obstacle, symbolMargin) : obstacle;
    if (hasOverlap(box, range.area)) obstacles.push(box);
  }
  for (const port of getSymbolGeometry(symbol).ports) {
    if (port.side !== range.side) continue;
    const box = getPortExitObstacle(port);
    if (hasOverlap(box, range.area)) obstacles.push(box);
  }
  return obstacles;
}

export function findFreeLabel(
  search: LabelSearch,
  texts: readonly LabelText[],
  { passes, maxObstacleCount }: SearchPlan,
): PlacedLabel | undefined {
  const { symbol } = search;
  const candidates = listLabelCandidates(symbol, texts);
  const symbolBounds = getSymbolGeometry(symbol).bounds;
  const bodyAnchorBox = getBodyAnchorBox(symbol);
  let bestLabel: PlacedLabel | undefined;
  let bestCost = Infinity;
  let obstacleCount = 0;
  for (const { gap, symbolMargin, cost: passCost } of passes) {
    if (passCost >= bestCost) break;
    const anchorBox = symbolMargin > 0 ? bodyAnchorBox : expandBox(symbolBounds, gap);
    for (const { side, text, cost: candidateCost } of candidates) {
      if (passCost + candidateCost >= bestCost) break;
      const range = createPositionRange(symbolBounds, symbol, text, { side, gap, anchorBox });
      const obstacles = findRangeObstacles(search, range, symbolMargin);
      obstacleCount += obstacles.length;
      if (obstacleCount > maxObstacleCount) return bestLabel;

      const position = findFreePosition(range, obstacles);
      if (position === undefined) continue;
      const cost = passCost + candidateCost + Math.abs(position - range.preferredBounds[range.axis]) * SHIFT_COST;
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestLabel = { symbol, text, bounds: { ...range.preferredBounds, [range.axis]: position } };
    }
  }
  return bestLabel;
}
