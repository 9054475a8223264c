import { groupBy, memoize } from "es-toolkit";
import { type BoxEdges, getBoxEdges, getShiftBeyond, shiftEdges, translateEdges } from "@/geometry/box-edges";
import type { Side } from "@/geometry/placement";
import { getSymbolGeometry, type PortGeometry, type SymbolPlacement } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import { getOrientation } from "../orientation";
import type { LabelText } from "./label-text";
import { getPortExitObstacle } from "./obstacles";

const SIDES = ["right", "left", "top", "bottom"] as const;
const SIDE_COSTS: Record<Side, number> = { right: 0, left: 60, top: 80, bottom: 140 };
const PORT_SIDE_COST = 350;
/** Cost per sheet unit from the symbol's origin, which is the center of its main body, to the side. */
const ORIGIN_DISTANCE_COST = 3;

/** An unambiguous label lies alongside the body of its symbol for at least this length. */
const MIN_ADJACENT_LENGTH = 10;
const STUB_LENGTH = 20;

export interface SymbolSide {
  readonly side: Side;
  readonly cost: number;
  /** Relative to the origin of the symbol. */
  readonly portExits: readonly BoxEdges[];
}

/** What label placement needs to know about the symbol that a label belongs to. */
export interface LabelAnchor {
  readonly symbol: SymbolInstance;
  readonly edges: BoxEdges;
  /** `edges` without the stubs and MIN_ADJACENT_LENGTH, but always with the origin. */
  readonly bodyEdges: BoxEdges;
  /** Ordered by cost. */
  readonly sides: readonly SymbolSide[];
}

const getOrientedAnchor = memoize((orientation: SymbolPlacement): Omit<LabelAnchor, "symbol"> => {
  const { bounds, ports } = getSymbolGeometry(orientation);
  const edges = getBoxEdges(bounds);
  const portsBySide: Partial<Record<Side, PortGeometry[]>> = groupBy(ports, (port) => port.side);

  const getInset = (side: Side) => MIN_ADJACENT_LENGTH + (portsBySide[side] ? STUB_LENGTH : 0);
  const bodyEdges = {
    left: Math.min(0, edges.left + getInset("left")),
    top: Math.min(0, edges.top + getInset("top")),
    right: Math.max(0, edges.right - getInset("right")),
    bottom: Math.max(0, edges.bottom - getInset("bottom")),
  };
  const sides = SIDES.map((side) => {
    const portExits = portsBySide[side]?.map(getPortExitObstacle) ?? [];
    const portCost = portExits.length > 0 ? PORT_SIDE_COST : 0;
    return { side, cost: SIDE_COSTS[side] + Math.abs(edges[side]) * ORIGIN_DISTANCE_COST + portCost, portExits };
  });
  return { edges, bodyEdges, sides: sides.sort((first, second) => first.cost - second.cost) };
});

export function getLabelAnchor(symbol: SymbolInstance): LabelAnchor {
  const { edges, bodyEdges, sides } = getOrientedAnchor(getOrientation(symbol));
  return { symbol, edges: translateEdges(edges, symbol), bodyEdges: translateEdges(bodyEdges, symbol), sides };
}

/** Returns the edges of `text` at `gap` from `side` of the symbol, centered on its origin. */
export function getCenteredEdges({ symbol, edges }: LabelAnchor, text: LabelText, side: Side, gap: number): BoxEdges {
  const left = Math.floor(symbol.x - text.width / 2);
  const top = Math.floor(symbol.y - text.height / 2);
  const edgesAtOrigin = { left, top, right: left + text.width, bottom: top + text.height };
  return shiftEdges(edgesAtOrigin, side, getShiftBeyond(edgesAtOrigin, side, edges) + gap);
}
