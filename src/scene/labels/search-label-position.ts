import { minBy, sumBy } from "es-toolkit";
import { type Box, expandBox, getBoxFromCorners, hasOverlap } from "@/geometry/box";
import type { Side } from "@/geometry/placement";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import type { LabelText, PlacedLabel } from "./label-text";
import { getPortExitObstacle, LABEL_CLEARANCE, type Obstacle } from "./obstacles";
import { createPositionRange, findFreePosition, type PositionRange } from "./position-range";

// A cost is measured in sheet units of distance between the label and its symbol.
const SIDE_COSTS: Record<Side, number> = { right: 0, left: 6, top: 8, bottom: 14 };
const PORT_SIDE_COST = 35;
const NARROW_TEXT_COST = 20;
const AMBIGUITY_COST = 70;
const ORIGIN_DISTANCE_WEIGHT = 0.3;
const SHIFT_WEIGHT = 0.4;
const GAP_WEIGHT = 2;

const SIDES = ["right", "left", "top", "bottom"] as const;
const MIN_GAP = 5;
/** Lines lie on the grid, so each gap after the first starts just beyond a possible line. */
const GAPS = [MIN_GAP, 15, 25, 35, 45, 65, 85, 115, 155];
const MAX_UNAMBIGUOUS_GAP = 45;
/** An unambiguous label is at least this much nearer to its own symbol than to any other. */
const AMBIGUITY_MARGIN = 5;
/** An unambiguous label lies alongside the body of its symbol for at least this length. */
const MIN_ADJACENT_LENGTH = 10;
const STUB_LENGTH = 20;

/** Ordered by cost. `symbolMargin` widens the obstacles of other symbols. */
const SEARCH_PASSES = [
  ...GAPS.filter((gap) => gap <= MAX_UNAMBIGUOUS_GAP).map((gap) => ({
    gap,
    symbolMargin: gap + AMBIGUITY_MARGIN - LABEL_CLEARANCE,
    cost: gap * GAP_WEIGHT,
  })),
  ...GAPS.map((gap) => ({ gap, symbolMargin: 0, cost: gap * GAP_WEIGHT + AMBIGUITY_COST })),
].sort((first, second) => first.cost - second.cost);

/** Returns the obstacles that overlap `area`. */
export type FindObstacles = (area: Box) => readonly Obstacle[];

interface Candidate {
  readonly side: Side;
  readonly text: LabelText;
  readonly cost: number;
}

function hasPortOnSide(symbol: SymbolInstance, side: Side): boolean {
  return getSymbolGeometry(symbol).ports.some((port) => port.side === side);
}

/** Returns each pair of a side and a text, ordered by cost. Sides near the main body and without ports come first. */
function listCandidates(symbol: SymbolInstance, texts: readonly LabelText[]): Candidate[] {
  const { bounds } = getSymbolGeometry(symbol);
  const originDistances: Record<Side, number> = {
    right: bounds.x + bounds.width - symbol.x,
    left: symbol.x - bounds.x,
    top: symbol.y - bounds.y,
    bottom: bounds.y + bounds.height - symbol.y,
  };
  return SIDES.flatMap((side) => {
    const portCost = hasPortOnSide(symbol, side) ? PORT_SIDE_COST : 0;
    const sideCost = SIDE_COSTS[side] + originDistances[side] * ORIGIN_DISTANCE_WEIGHT + portCost;
    return texts.map((text, index) => ({ side, text, cost: sideCost + index * NARROW_TEXT_COST }));
  }).sort((first, second) => first.cost - second.cost);
}

/** Returns the symbol's bounds without its stubs and MIN_ADJACENT_LENGTH, but always with its origin. */
function getBodyAnchorBox(symbol: SymbolInstance): Box {
  const { x, y, width, height } = getSymbolGeometry(symbol).bounds;
  const getInset = (side: Side) => MIN_ADJACENT_LENGTH + (hasPortOnSide(symbol, side) ? STUB_LENGTH : 0);
  return getBoxFromCorners(
    { x: Math.min(symbol.x, x + getInset("left")), y: Math.min(symbol.y, y + getInset("top")) },
    { x: Math.max(symbol.x, x + width - getInset("right")), y: Math.max(symbol.y, y + height - getInset("bottom")) },
  );
}

function findBlockingBoxes(
  { side, area }: PositionRange,
  symbol: SymbolInstance,
  symbolMargin: number,
  findObstacles: FindObstacles,
): Box[] {
  const boxes: Box[] = getSymbolGeometry(symbol)
    .ports.filter((port) => port.side === side)
    .map(getPortExitObstacle)
    .filter((obstacle) => hasOverlap(obstacle, area));
  for (const obstacle of findObstacles(expandBox(area, symbolMargin))) {
    const isOtherSymbol = obstacle.symbolId !== undefined && obstacle.symbolId !== symbol.id;
    if (isOtherSymbol) boxes.push(expandBox(obstacle, symbolMargin));
    else if (hasOverlap(obstacle, area)) boxes.push(obstacle);
  }
  return boxes;
}

function findFreeLabel(symbol: SymbolInstance, candidates: readonly Candidate[], findObstacles: FindObstacles) {
  const symbolBounds = getSymbolGeometry(symbol).bounds;
  const bodyAnchorBox = getBodyAnchorBox(symbol);
  let bestLabel: PlacedLabel | undefined;
  let bestCost = Infinity;
  for (const { gap, symbolMargin, cost: passCost } of SEARCH_PASSES) {
    if (passCost >= bestCost) break;
    const anchorBox = symbolMargin > 0 ? bodyAnchorBox : expandBox(symbolBounds, gap);
    for (const { side, text, cost: candidateCost } of candidates) {
      if (passCost + candidateCost >= bestCost) break;
      const range = createPositionRange(symbolBounds, symbol, text, { side, gap, anchorBox });
      const position = findFreePosition(range, findBlockingBoxes(range, symbol, symbolMargin, findObstacles));
      if (position === undefined) continue;
      const cost = passCost + candidateCost + Math.abs(position - range.preferredBounds[range.axis]) * SHIFT_WEIGHT;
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

function findLeastCoveredLabel(symbol: SymbolInstance, candidates: readonly Candidate[], findObstacles: FindObstacles) {
  const symbolBounds = getSymbolGeometry(symbol).bounds;
  const labels = candidates.map(({ side, text }) => {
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
  const candidates = listCandidates(symbol, texts);
  const label =
    findFreeLabel(symbol, candidates, findObstacles) ?? findLeastCoveredLabel(symbol, candidates, findObstacles);
  if (!label) throw new Error(`texts is empty for the symbol with id "${symbol.id}".`);
  return label;
}
