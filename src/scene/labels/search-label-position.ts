import { minBy, sumBy } from "es-toolkit";
import { expandEdges, getBoxEdges, getEdgesFromCorners, getEdgesGap, getOverlapArea } from "@/geometry/box-edges";
import { addPoints } from "@/geometry/point";
import type { SymbolInstance } from "@/project/types";
import { findFreePosition, type LabelPosition } from "./free-position";
import { getCenteredEdges, getLabelAnchor, type LabelAnchor } from "./label-anchor";
import { type LabelText, layOutFullTexts, omitNote, truncateNote } from "./label-text";
import type { ObstacleQueries } from "./obstacle-queries";
import { CLEARANCES, type Obstacle } from "./obstacles";

const MIN_GAP = 5;
/** Lines lie on the grid, so each gap after the first starts just beyond a possible line. */
const NEAR_GAPS = [MIN_GAP, 15, 25, 35, 45];
/** A designator at these gaps can be taken for that of another symbol, so its note is truncated first. */
const FAR_GAPS = [65, 85, 115, 155];

/** A label that is this much nearer to another symbol than to its own reads as the label of the other. */
const MISLEADING_GAP_DIFFERENCE = 10;

/** No position is searched for a symbol in a stack of this size, where any label is ambiguous and each search is slow. */
const LARGE_STACK_SYMBOL_COUNT = 5;

function isSymbol({ kind }: Obstacle): boolean {
  return kind === "symbol";
}

function isInLargeStack(symbol: SymbolInstance, queries: ObstacleQueries): boolean {
  const origin = getEdgesFromCorners(symbol, symbol);
  return queries.listObstacles(origin, isSymbol, LARGE_STACK_SYMBOL_COUNT).length === LARGE_STACK_SYMBOL_COUNT;
}

function findLeastCoveredPosition(anchor: LabelAnchor, text: LabelText, queries: ObstacleQueries) {
  const edges = minBy(
    anchor.sides.map(({ side }) => getCenteredEdges(anchor, text, side, MIN_GAP)),
    (candidate) => sumBy(queries.listObstacles(candidate), (obstacle) => getOverlapArea(obstacle, candidate)),
  );
  return edges && { text, edges };
}

function isMisleading(anchor: LabelAnchor, { edges }: LabelPosition, queries: ObstacleQueries): boolean {
  const margin = getEdgesGap(edges, anchor.edges) - MISLEADING_GAP_DIFFERENCE - CLEARANCES.symbol;
  return margin > 0 && queries.findObstacle(expandEdges(edges, margin), isSymbol) !== undefined;
}

/**
 * Returns the free position of lowest cost. Shortens the note, which the legend always has in full, only when all of it
 * fits nowhere near the symbol or only where it would mislead. Returns the least covered position when none is free.
 */
function findBestPosition(
  anchor: LabelAnchor,
  fullTexts: readonly [LabelText, ...LabelText[]],
  queries: ObstacleQueries,
) {
  const fullPosition = findFreePosition(anchor, queries, fullTexts, NEAR_GAPS);
  if (fullPosition && !isMisleading(anchor, fullPosition, queries)) return fullPosition;

  const [wideText, narrowText = wideText] = fullTexts;
  const truncatedText = truncateNote(narrowText);
  const truncatedPosition = truncatedText && findFreePosition(anchor, queries, [truncatedText], NEAR_GAPS);
  if (truncatedPosition && !isMisleading(anchor, truncatedPosition, queries)) return truncatedPosition;

  const ellipsisText = omitNote(anchor.symbol, wideText);
  const shortestText = ellipsisText ?? truncatedText ?? wideText;
  return (
    fullPosition ??
    truncatedPosition ??
    (ellipsisText && findFreePosition(anchor, queries, [ellipsisText], NEAR_GAPS)) ??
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
  const position = isInLargeStack(symbol, queries) ? undefined : findBestPosition(anchor, fullTexts, queries);
  return position ?? { text, edges: getCenteredEdges(anchor, text, "right", MIN_GAP) };
}
