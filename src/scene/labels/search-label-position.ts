import { minBy, sumBy } from "es-toolkit";
import { type Box, expandBox, hasOverlap } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import { getBodyAnchorBox, type LabelCandidate, listLabelCandidates } from "./label-candidates";
import type { LabelText, PlacedLabel } from "./label-text";
import { getPortExitObstacle, LABEL_CLEARANCE, type Obstacle } from "./obstacles";
import { createPositionRange, findFreePosition, type PositionRange } from "./position-range";

/** Cost per sheet unit between the label and the symbol's bounds. */
const GAP_COST = 2;
/** Cost per sheet unit along a side, from the position that centers the label on the symbol. */
const SHIFT_COST = 0.4;
const AMBIGUITY_COST = 70;

const MIN_GAP = 5;
/** Lines lie on the grid, so each gap after the first starts just beyond a possible line. */
const GAPS = [MIN_GAP, 15, 25, 35, 45, 65, 85, 115, 155];
const MAX_UNAMBIGUOUS_GAP = 45;
/** An unambiguous label is at least this much nearer to its own symbol than to any other. */
const AMBIGUITY_MARGIN = 5;

/** A search ends after this many obstacles, which bounds the time for a sheet of overlapping symbols. */
const MAX_OBSTACLE_COUNT = 600;

/** Ordered by cost. `symbolMargin` widens the obstacles of other symbols. */
const SEARCH_PASSES = [
  ...GAPS.filter((gap) => gap <= MAX_UNAMBIGUOUS_GAP).map((gap) => ({
    gap,
    symbolMargin: gap + AMBIGUITY_MARGIN - LABEL_CLEARANCE,
    cost: gap * GAP_COST,
  })),
  ...GAPS.map((gap) => ({ gap, symbolMargin: 0, cost: gap * GAP_COST + AMBIGUITY_COST })),
].sort((first, second) => first.cost - second.cost);

/** Returns the obstacles that overlap `area`. */
export type FindObstacles = (area: Box) => readonly Obstacle[];

interface LabelSearch {
  readonly symbol: SymbolInstance;
  readonly candidates: readonly LabelCandidate[];
  readonly findObstacles: FindObstacles;
}

function findRangeObstacles({ symbol, findObstacles }: LabelSearch, range: PositionRange, symbolMargin: number): Box[] {
  const obstacles = findObstacles(expandBox(range.area, symbolMargin)).map((obstacle) => {
    const isOtherSymbol = obstacle.symbolId !== undefined && obstacle.symbolId !== symbol.id;
    return isOtherSymbol ? expandBox(obstacle, symbolMargin) : obstacle;
  });
  for (const port of getSymbolGeometry(symbol).ports) {
    if (port.side === range.side) obstacles.push(getPortExitObstacle(port));
  }
  return obstacles.filter((obstacle) => hasOverlap(obstacle, range.area));
}

function findFreeLabel(search: LabelSearch): PlacedLabel | undefined {
  const { symbol, candidates } = search;
  const symbolBounds = getSymbolGeometry(symbol).bounds;
  const bodyAnchorBox = getBodyAnchorBox(symbol);
  let bestLabel: PlacedLabel | undefined;
  let bestCost = Infinity;
  let obstacleCount = 0;
  for (const { gap, symbolMargin, cost: passCost } of SEARCH_PASSES) {
    if (passCost >= bestCost) break;
    const anchorBox = symbolMargin > 0 ? bodyAnchorBox : expandBox(symbolBounds, gap);
    for (const { side, text, cost: candidateCost } of candidates) {
      if (passCost + candidateCost >= bestCost) break;
      const range = createPositionRange(symbolBounds, symbol, text, { side, gap, anchorBox });
      const obstacles = findRangeObstacles(search, range, symbolMargin);
      obstacleCount += obstacles.length;
      if (obstacleCount > MAX_OBSTACLE_COUNT) return bestLabel;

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

function getOverlapArea(first: Box, second: Box): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  // A sum of integers does not depend on the order in which an index returns the obstacles.
  return Math.round(width * height);
}

function findLeastCoveredLabel({ symbol, candidates, findObstacles }: LabelSearch): PlacedLabel | undefined {
  const symbolBounds = getSymbolGeometry(symbol).bounds;
  const smallestText = minBy(candidates, ({ text }) => text.width * text.height)?.text;
  const labels = candidates
    .filter(({ text }) => text === smallestText)
    .map(({ side, text }) => {
      const range = createPositionRange(symbolBounds, symbol, text, { side, gap: MIN_GAP, anchorBox: symbolBounds });
      return { symbol, text, bounds: range.preferredBounds };
    });
  return minBy(labels, ({ bounds }) => sumBy(findObstacles(bounds), (obstacle) => getOverlapArea(obstacle, bounds)));
}

/**
 * Returns the free position of lowest cost for one of `texts`, or the least covered one when none is free.
 * The result depends only on `symbol`, `texts` and the results of `findObstacles`.
 */
export function searchLabelPosition(
  symbol: SymbolInstance,
  texts: readonly LabelText[],
  findObstacles: FindObstacles,
): PlacedLabel {
  const search = { symbol, candidates: listLabelCandidates(symbol, texts), findObstacles };
  const label = findFreeLabel(search) ?? findLeastCoveredLabel(search);
  if (!label) throw new Error(`texts is empty for the symbol with the id "${symbol.id}".`);
  return label;
}
