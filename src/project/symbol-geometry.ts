import type { Box } from "@/geometry/box";
import { type Placement, type Side, transformBox, transformPoint, transformSide } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { getSymbolDefinition } from "@/symbols/library";
import type { PortDefinition } from "@/symbols/types";

/** A port in sheet coordinates. */
export interface PortGeometry extends Point {
  readonly id: string;
  readonly side: Side;
  /** Area reserved for the label of either convention. */
  readonly labelBounds?: Box;
  readonly definition: PortDefinition;
}

/** A symbol's bounds and ports in sheet coordinates. */
export interface SymbolGeometry {
  readonly bounds: Box;
  readonly ports: readonly PortGeometry[];
}

export interface SymbolPlacement extends Placement {
  readonly defKey: string;
}

const geometryCache = new WeakMap<SymbolPlacement, SymbolGeometry>();

function transformPort(port: PortDefinition, placement: Placement): PortGeometry {
  const { x, y } = transformPoint(port, placement);
  const labelBounds = port.labelBounds?.[placement.rotation % 180 === 0 ? "horizontal" : "vertical"];
  return {
    id: port.id,
    x,
    y,
    side: transformSide(port.side, placement),
    labelBounds: labelBounds && transformBox(labelBounds, placement),
    definition: port,
  };
}

/** The result is cached by the identity of `symbol`, which is immutable. */
export function getSymbolGeometry(symbol: SymbolPlacement): SymbolGeometry {
  const cachedGeometry = geometryCache.get(symbol);
  if (cachedGeometry) return cachedGeometry;

  const definition = getSymbolDefinition(symbol.defKey);
  const geometry = {
    bounds: transformBox(definition.bounds, symbol),
    ports: definition.ports.map((port) => transformPort(port, symbol)),
  };
  geometryCache.set(symbol, geometry);
  return geometry;
}
