import { minBy, sumBy } from "es-toolkit";
import { type BoxEdges, getBoxEdges, getEdgesFromCorners, getOverlapArea } from "@/geometry/box-edges";
import { addPoints } from "@/geometry/point";
import type { SymbolInstance } from "@/project/types";
import { findFreePosition, type LabelPosition } from "./free-position";
import { getCenteredEdges, getLabelAnchor, type LabelAnchor } from "./label-anchor";
import { type LabelText, layOutFullTexts, layOutTruncatedTexts } from "./label-text";
import type { ObstacleQueries } from "./obstacle-queries";

const MIN_GAP = 5;
/** Lines lie on the grid, so each gap after the first starts just beyond a possible line. */
const NEAR_GAPS = [MIN_GAP, 15, 25, 35, 45] as const;
/** A designator at these gaps can be taken for that of another symbol, so its note is truncated first. */
const FAR_GAPS = [65, 85, 115, 155] as const;

/** No position is searched for a symbol in a larger stack, where any label is ambiguous and each search is slow. */
const MAX_STACKED_SYMBOL_COUNT = 4;

function countStackedSymbols(symbol: SymbolInstance, queries: ObstacleQueries): number {
  return queries.listObstacles(getEdgesFromCorners(symbol, symbol), ({ kind }) => kind === "symbol").length;
}

function findLeastCoveredPosition(anchor: LabelAnchor, text: LabelText, queries: ObstacleQueries) {
  const edges = minBy(
    anchor.sides.map(({ side }) => getCenteredEdges(anchor, text, side, MIN_GAP)),
    (candidate) => sumBy(queries.listObstacles(candidate), (obstacle) => getOverlapArea(obstacle, candidate)),
  );
  return edges && { text, edges };
}

/**
 * Returns the free position of lowest cost. Truncates the note only when no position near the symbol is free for all
 * of it, and returns the least covered position when none is free even then.
 */
function findBestPosition(
  anchor: LabelAnchor,
  fullTexts: readonly [LabelText, ...LabelText[]],
  queries: ObstacleQueries,
) {
  const fullPosition = findFreePosition(anchor, queries, fullTexts, NEAR_GAPS);
  if (fullPosition) return fullPosition;

  const [wideText, narrowText = wideText] = fullTexts;
  const truncatedTexts = layOutTruncatedTexts(anchor.symbol, narrowText);
  for (const text of truncatedTexts) {
    const truncatedPosition = findFreePosition(anchor, queries, [text], NEAR_GAPS);
    if (truncatedPosition) return truncatedPosition;
  }
  const shortestText = truncatedTexts.at(-1) ?? wideText;
  return (
    findFreePosition(anchor, queries, [shortestText], FAR_GAPS) ??
    findLeastCoveredPosition(anchor, shortestText, queries)
  );
}

/** The result depends only on `symbol`, `note` and the obstacles, and not on which of several a query returns. */
export function searchLabelPosition(symbol: SymbolInstance, note: string, queries: ObstacleQueries): LabelPosition {
  const fullTexts = layOutFullTexts(symbol, note);
  const [text] = fullTexts;
  if (symbol.labelOffset) {
    const bounds = { ...addPoints(symbol, symbol.labelOffset), width: text.width, height: text.height };
    return { text, edges: getBoxEdges(bounds) };
  }
  const anchor = getLabelAnchor(symbol);
  const isStacked = countStackedSymbols(symbol, queries) > MAX_STACKED_SYMBOL_COUNT;
  const position = isStacked ? undefined : findBestPosition(anchor, fullTexts, queries);
  return position ?? { text, edges: getCenteredEdges(anchor, text, "right", MIN_GAP) };
}
