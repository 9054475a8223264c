import { minBy, sumBy } from "es-toolkit";
import { type Box, getIntersectionBox } from "@/geometry/box";
import type { Side } from "@/geometry/placement";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import {
  FAR_PLAN,
  findFreeLabel,
  type FindObstacles,
  FULL_TEXT_PLAN,
  type LabelSearch,
  MIN_GAP,
  TRUNCATED_TEXT_PLAN,
} from "./free-label";
import { listLabelCandidates } from "./label-candidates";
import { type LabelText, layOutFullTexts, layOutTruncatedTexts, type PlacedLabel } from "./label-text";
import { createPositionRange } from "./position-range";

/** No position is searched for a symbol in a larger stack, where any label is ambiguous and each search is slow. */
const MAX_STACKED_SYMBOL_COUNT = 4;

function countStackedSymbols({ symbol, findObstacles }: LabelSearch): number {
  return findObstacles({ x: symbol.x, y: symbol.y, width: 0, height: 0 }).filter(({ symbolId }) => symbolId).length;
}

function createAdjacentLabel(symbol: SymbolInstance, text: LabelText, side: Side): PlacedLabel {
  const symbolBounds = getSymbolGeometry(symbol).bounds;
  const range = createPositionRange(symbolBounds, symbol, text, { side, gap: MIN_GAP, anchorBox: symbolBounds });
  return { symbol, text, bounds: range.preferredBounds };
}

function getOverlapArea(first: Box, second: Box): number {
  const overlap = getIntersectionBox(first, second);
  // A sum of integers does not depend on the order in which an index returns the obstacles.
  return overlap ? Math.round(overlap.width * overlap.height) : 0;
}

function findLeastCoveredLabel({ symbol, findObstacles }: LabelSearch, text: LabelText): PlacedLabel {
  const labels = listLabelCandidates(symbol, [text]).map(({ side }) => createAdjacentLabel(symbol, text, side));
  const label = minBy(labels, ({ bounds }) =>
    sumBy(findObstacles(bounds), (obstacle) => getOverlapArea(obstacle, bounds)),
  );
  if (!label) throw new Error(`The symbol with the id "${symbol.id}" has no label candidate.`);
  return label;
}

/**
 * Returns the free position of lowest cost. Truncates `note` only when no position near the symbol is free for all of
 * it, and returns the least covered position when none is free even then. The result depends only on `symbol`, `note`
 * and the results of `findObstacles`.
 */
export function searchLabelPosition(symbol: SymbolInstance, note: string, findObstacles: FindObstacles): PlacedLabel {
  const search = { symbol, findObstacles };
  const fullTexts = layOutFullTexts(symbol, note);
  if (countStackedSymbols(search) > MAX_STACKED_SYMBOL_COUNT) return createAdjacentLabel(symbol, fullTexts[0], "right");
  const fullLabel = findFreeLabel(search, fullTexts, FULL_TEXT_PLAN);
  if (fullLabel) return fullLabel;

  const truncatedTexts = layOutTruncatedTexts(symbol, note);
  for (const text of truncatedTexts) {
    const truncatedLabel = findFreeLabel(search, [text], TRUNCATED_TEXT_PLAN);
    if (truncatedLabel) return truncatedLabel;
  }
  const shortestText = truncatedTexts.at(-1) ?? fullTexts[0];
  return findFreeLabel(search, [shortestText], FAR_PLAN) ?? findLeastCoveredLabel(search, shortestText);
}
