import {
  type BoxEdges,
  expandEdges,
  getEdgesGap,
  getShiftBeyond,
  hasEdgesOverlap,
  shiftEdges,
} from "@/geometry/box-edges";
import type { Side } from "@/geometry/placement";
import { getCenteredEdges, type LabelAnchor } from "./label-anchor";
import type { LabelText } from "./label-text";
import { CLEARANCES, getPortExitObstacle, type Obstacle } from "./obstacles";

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

/** The directions along each side, in order of preference. */
const SHIFT_DIRECTIONS: Record<Side, readonly Side[]> = {
  left: ["bottom", "top"],
  top: ["right", "left"],
  right: ["bottom", "top"],
  bottom: ["right", "left"],
};

/** Returns any one obstacle that overlaps `area` and satisfies `predicate`. */
export type FindObstacle = (area: BoxEdges, predicate?: (obstacle: Obstacle) => boolean) => Obstacle | undefined;

export interface LabelSearch {
  readonly anchor: LabelAnchor;
  readonly findObstacle: FindObstacle;
}

export interface LabelPosition {
  readonly text: LabelText;
  readonly edges: BoxEdges;
}

/** The positions of `text` beside `side` of the symbol, from its center toward `direction`, at each of `gaps`. */
interface Region {
  readonly text: LabelText;
  readonly side: Side;
  readonly direction: Side;
  readonly gaps: readonly number[];
  /** The cost of the side and the text. */
  readonly baseCost: number;
}

interface ScoredPosition extends LabelPosition {
  readonly cost: number;
}

type FindBlocker = (labelEdges: BoxEdges) => BoxEdges | undefined;

type ShiftResult =
  | { readonly isFree: true; readonly edges: BoxEdges; readonly shift: number }
  /** The same blockers cover every shift until the gap has grown by `minGapIncrease`. */
  | { readonly isFree: false; readonly minGapIncrease: number };

/** Shifts `centeredEdges` beyond one blocker after another. The first free shift does not depend on their order. */
function findFreeShift(
  region: Region,
  centeredEdges: BoxEdges,
  maxShift: number,
  findBlocker: FindBlocker,
): ShiftResult {
  let minGapIncrease = Infinity;
  let shift = 0;
  while (shift <= maxShift) {
    const edges = shiftEdges(centeredEdges, region.direction, shift);
    const blocker = findBlocker(edges);
    if (!blocker) return { isFree: true, edges, shift };
    shift = getShiftBeyond(centeredEdges, region.direction, blocker);
    minGapIncrease = Math.min(minGapIncrease, getShiftBeyond(centeredEdges, region.side, blocker));
  }
  return { isFree: false, minGapIncrease };
}

/** Returns the area around another symbol in which a label at `gap` from its own symbol is ambiguous. */
function findAmbiguousArea({ anchor, findObstacle }: LabelSearch, labelEdges: BoxEdges, gap: number) {
  const margin = gap + AMBIGUITY_MARGIN - CLEARANCES.symbol;
  const isOtherSymbol = ({ kind, symbolId }: Obstacle) => kind === "symbol" && symbolId !== anchor.symbol.id;
  const otherSymbol = findObstacle(expandEdges(labelEdges, margin), isOtherSymbol);
  return otherSymbol && expandEdges(otherSymbol, margin);
}

/** Returns the free position of lowest cost in `region`, or `previousBest` when no position costs less. */
function searchRegion(search: LabelSearch, region: Region, findBlocker: FindBlocker, previousBest?: ScoredPosition) {
  const { anchor } = search;
  const { text, side, direction, gaps, baseCost } = region;
  let best = previousBest;
  let minGap = 0;
  for (const gap of gaps) {
    if (gap < minGap) continue;
    const centeredCost = baseCost + gap * GAP_COST;
    if (best && centeredCost >= best.cost) break;
    const shiftLimit = best ? (best.cost - centeredCost) / SHIFT_COST : Infinity;
    const centeredEdges = getCenteredEdges(anchor, text, side, gap);

    // An ambiguous label may pass the corner of the symbol by the largest gap.
    const cornerShift = getShiftBeyond(centeredEdges, direction, anchor.edges) + (gaps.at(-1) ?? gap);
    const nearest = findFreeShift(region, centeredEdges, Math.min(cornerShift, shiftLimit), findBlocker);
    if (!nearest.isFree) {
      minGap = gap + nearest.minGapIncrease;
      continue;
    }
    const gapCost = getEdgesGap(nearest.edges, anchor.edges) * GAP_COST;
    const nearestCost = baseCost + gapCost + nearest.shift * SHIFT_COST + AMBIGUITY_COST;
    if (!best || nearestCost < best.cost) best = { text, edges: nearest.edges, cost: nearestCost };

    const bodyShift = getShiftBeyond(centeredEdges, direction, anchor.bodyEdges);
    const findAnyConflict = (edges: BoxEdges) => findAmbiguousArea(search, edges, gap) ?? findBlocker(edges);
    const unambiguous = findFreeShift(region, centeredEdges, Math.min(bodyShift, shiftLimit), findAnyConflict);
    if (!unambiguous.isFree) continue;
    const cost = centeredCost + unambiguous.shift * SHIFT_COST;
    if (cost < best.cost) best = { text, edges: unambiguous.edges, cost };
  }
  return best;
}

/** Returns the free position of lowest cost. `texts` is in order of preference, and `gaps` is ascending. */
export function findFreePosition(
  search: LabelSearch,
  texts: readonly LabelText[],
  gaps: readonly [number, ...number[]],
): LabelPosition | undefined {
  let best: ScoredPosition | undefined;
  for (const { side, cost: sideCost, ports } of search.anchor.sides) {
    if (best && sideCost + gaps[0] * GAP_COST >= best.cost) break;
    const portExits = ports.map(getPortExitObstacle);
    const findBlocker = (edges: BoxEdges) =>
      search.findObstacle(edges) ?? portExits.find((portExit) => hasEdgesOverlap(portExit, edges));
    texts.forEach((text, textIndex) => {
      const baseCost = sideCost + textIndex * TEXT_INDEX_COST;
      for (const direction of SHIFT_DIRECTIONS[side]) {
        best = searchRegion(search, { text, side, direction, gaps, baseCost }, findBlocker, best);
      }
    });
  }
  return best;
}
