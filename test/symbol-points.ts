import { getBoxCenter } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getSymbolGeometry, type SymbolPlacement } from "@/project/symbol-geometry";

export function getSymbolCenter(symbol: SymbolPlacement): Point {
  return getBoxCenter(getSymbolGeometry(symbol).bounds);
}

export function getPortPoint(symbol: SymbolPlacement, portId: string): Point {
  const { x, y } = getSymbolGeometry(symbol).ports.find(({ id }) => id === portId);
  return { x, y };
}
