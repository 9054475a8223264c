import {
  type BoxEdges,
  expandEdges,
  getEdgesGap,
  getShiftBeyond,
  hasEdgesOverlap,
  shiftEdges,
  translateEdges,
} from "@/geometry/box-edges";
import type { Side } from "@/geometry/placement";
import { getCenteredEdges, type LabelAnchor, type SymbolSide } from "./label-anchor";
import type { LabelText } from "./label-text";
import type { ObstacleQueries } from "./obstacle-queries";
import { CLEARANCES, type Obstacle } from "./obstacles";

// Costs are integers, so that no rounding error decides between two positions.

/** Cost of each text relative to the one before it. */
const TEXT_INDEX_COST = 200;
/** Cost per sheet unit between the label and the symbol's bounds. */
const GAP_COST = 20;
/** Cost per sheet unit along a side, from the position that centers the label on the symbol. */
const SHIFT_COST = 4;
const AMBIGUITY_COST = 700;
/** An unambiguous label is at least this much nearer to its own symbol than to any other. */
const AMBIGUITY_MARGIN = 5;

/** The directions along each side. `preferred` wins between positions of equal cost. */
const SHIFT_DIRECTIONS: Record<Side, { preferred: Side; opposite: Side }> = {
  left: { preferred: "bottom", opposite: "top" },
  top: { preferred: "right", opposite: "left" },
  right: { preferred: "bottom", opposite: "top" },
  bottom: { preferred: "right", opposite: "left" },
};

interface LabelSearch {
  readonly anchor: LabelAnchor;
  readonly queries: ObstacleQueries;
  /** A label may pass the corner of its symbol by this distance. */
  readonly maxGap: number;
}

export interface LabelPosition {
  readonly text: LabelText;
  readonly edges: BoxEdges;
}

interface ScoredPosition extends LabelPosition {
  readonly cost: number;
}

/** The positions of `text` beside one side of the symbol, from its center toward `direction`. */
interface Region {
  readonly text: LabelText;
  readonly symbolSide: SymbolSide;
  readonly direction: Side;
  /** The cost of the side and the text. */
  readonly baseCost: number;
  /** Every position at a smaller gap is known to be blocked. */
  minGap: number;
}

function findBlocker({ anchor, queries }: LabelSearch, { portExits }: SymbolSide, labelEdges: BoxEdges) {
  return (
    queries.findObstacle(labelEdges) ??
    portExits.map((edges) => translateEdges(edges, anchor.symbol)).find((edges) => hasEdgesOverlap(edges, labelEdges))
  );
}

/** Returns the area around another symbol in which a label at `gap` from its own symbol is ambiguous. */
function findAmbiguousArea({ anchor, queries }: LabelSearch, labelEdges: BoxEdges, gap: number) {
  const margin = gap + AMBIGUITY_MARGIN - CLEARANCES.symbol;
  const isOtherSymbol = ({ kind, symbolId }: Obstacle) => kind === "symbol" && symbolId !== anchor.symbol.id;
  const otherSymbol = queries.findObstacle(expandEdges(labelEdges, margin), isOtherSymbol);
  return otherSymbol && expandEdges(otherSymbol, margin);
}

/**
 * Shifts the label beyond one blocker after another, which reaches the same free positions in any order of blockers.
 * Returns the one of lowest cost if that is below `costLimit`. Raises `region.minGap` when none is free.
 */
function searchRegion(search: LabelSearch, region: Region, gap: number, costLimit: number): ScoredPosition | undefined {
  const { anchor } = search;
  const { text, symbolSide, direction, baseCost } = region;
  const centeredEdges = getCenteredEdges(anchor, text, symbolSide.side, gap);
  const maxUnambiguousShift = getShiftBeyond(centeredEdges, direction, anchor.bodyEdges);
  const maxShift = getShiftBeyond(centeredEdges, direction, anchor.edges) + search.maxGap;

  let best: ScoredPosition | undefined;
  // The gap must grow by this much before the label is beyond any of the blockers.
  let minGapIncrease = Infinity;
  let shift = 0;
  while (shift <= maxShift) {
    const isBesideBody = shift <= maxUnambiguousShift;
    const edges = shiftEdges(centeredEdges, direction, shift);
    const distanceCost = baseCost + getEdgesGap(edges, anchor.edges) * GAP_COST + shift * SHIFT_COST;
    if (distanceCost + (isBesideBody ? 0 : AMBIGUITY_COST) >= (best?.cost ?? costLimit)) break;

    const blocker = findBlocker(search, symbolSide, edges);
    if (blocker) {
      minGapIncrease = Math.min(minGapIncrease, getShiftBeyond(centeredEdges, symbolSide.side, blocker));
      shift = getShiftBeyond(centeredEdges, direction, blocker);
      continue;
    }
    if (!isBesideBody) return { text, edges, cost: distanceCost + AMBIGUITY_COST };
    const ambiguousArea = findAmbiguousArea(search, edges, gap);
    if (!ambiguousArea) return { text, edges, cost: distanceCost };

    // A position beyond ambiguousArea may still cost less.
    if (distanceCost + AMBIGUITY_COST < costLimit) best ??= { text, edges, cost: distanceCost + AMBIGUITY_COST };
    minGapIncrease = 0;
    shift = getShiftBeyond(centeredEdges, direction, ambiguousArea);
  }
  region.minGap = gap + minGapIncrease;
  return best;
}

/** Ordered by cost. */
function listRegions({ sides }: LabelAnchor, texts: readonly LabelText[]): Region[] {
  const regions: Region[] = [];
  texts.forEach((text, textIndex) => {
    for (const symbolSide of sides) {
      const baseCost = symbolSide.cost + textIndex * TEXT_INDEX_COST;
      const { preferred, opposite } = SHIFT_DIRECTIONS[symbolSide.side];
      regions.push(
        { text, symbolSide, direction: preferred, baseCost, minGap: 0 },
        { text, symbolSide, direction: opposite, baseCost, minGap: 0 },
      );
    }
  });
  // `sides` is ordered by cost, so the regions of a single text are too.
  return texts.length === 1 ? regions : regions.sort((first, second) => first.baseCost - second.baseCost);
}

/** Returns the free position of lowest cost. `texts` is in order of preference, and `gaps` is ascending. */
export function findFreePosition(
  anchor: LabelAnchor,
  queries: ObstacleQueries,
  texts: readonly LabelText[],
  gaps: readonly number[],
): LabelPosition | undefined {
  const search = { anchor, queries, maxGap: Math.max(...gaps) };
  const regions = listRegions(anchor, texts);
  let best: ScoredPosition | undefined;
  for (const gap of gaps) {
    for (const region of regions) {
      const costLimit = best?.cost ?? Infinity;
      if (region.baseCost + gap * GAP_COST >= costLimit) break;
      if (gap >= region.minGap) best = searchRegion(search, region, gap, costLimit) ?? best;
    }
  }
  return best;
}
