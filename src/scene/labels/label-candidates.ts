import { type Box, getBoxFromCorners } from "@/geometry/box";
import type { Side } from "@/geometry/placement";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import type { LabelText } from "./label-text";

const SIDES = ["right", "left", "top", "bottom"] as const;
const SIDE_COSTS: Record<Side, number> = { right: 0, left: 6, top: 8, bottom: 14 };
const PORT_SIDE_COST = 35;
/** Cost of each text relative to the one before it. */
const TEXT_INDEX_COST = 20;
/** Cost per sheet unit from the symbol's origin, which is the center of its main body, to the side. */
const ORIGIN_DISTANCE_COST = 0.3;

/** An unambiguous label lies alongside the body of its symbol for at least this length. */
const MIN_ADJACENT_LENGTH = 10;
const STUB_LENGTH = 20;

interface LabelCandidate {
  readonly side: Side;
  readonly text: LabelText;
  readonly cost: number;
}

function getPortSides(symbol: SymbolInstance): Side[] {
  return getSymbolGeometry(symbol).ports.map((port) => port.side);
}

/** Returns each pair of a side and a text, ordered by cost. `texts` is in order of preference. */
export function listLabelCandidates(symbol: SymbolInstance, texts: readonly LabelText[]): LabelCandidate[] {
  const { x, y, width, height } = getSymbolGeometry(symbol).bounds;
  const originDistances = {
    right: x + width - symbol.x,
    left: symbol.x - x,
    top: symbol.y - y,
    bottom: y + height - symbol.y,
  };
  const portSides = getPortSides(symbol);
  const candidates: LabelCandidate[] = [];
  for (const side of SIDES) {
    const portCost = portSides.includes(side) ? PORT_SIDE_COST : 0;
    const sideCost = SIDE_COSTS[side] + originDistances[side] * ORIGIN_DISTANCE_COST + portCost;
    texts.forEach((text, index) => candidates.push({ side, text, cost: sideCost + index * TEXT_INDEX_COST }));
  }
  return candidates.sort((first, second) => first.cost - second.cost);
}

/** Returns the symbol's bounds without its stubs and MIN_ADJACENT_LENGTH, but always with its origin. */
export function getBodyAnchorBox(symbol: SymbolInstance): Box {
  const { x, y, width, height } = getSymbolGeometry(symbol).bounds;
  const portSides = getPortSides(symbol);
  const getInset = (side: Side) => MIN_ADJACENT_LENGTH + (portSides.includes(side) ? STUB_LENGTH : 0);
  return getBoxFromCorners(
    { x: Math.min(symbol.x, x + getInset("left")), y: Math.min(symbol.y, y + getInset("top")) },
    { x: Math.max(symbol.x, x + width - getInset("right")), y: Math.max(symbol.y, y + height - getInset("bottom")) },
  );
}
