import { memoize } from "es-toolkit";
import { containsBox } from "@/geometry/box";
import { type BoxEdges, getBoxEdges, getEdgesFromCorners, getUnionEdges, translateEdges } from "@/geometry/box-edges";
import { translateTowardSide } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { getPolylineBounds, getSegments } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import { getSymbolGeometry, type PortGeometry, type SymbolPlacement } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import type { NetGeometry } from "@/routing/net-geometry";
import { getOrientation } from "../orientation";
import { MAX_JUNCTION_RADIUS } from "../path-styles";

/** Minimum distance from a label to a symbol's bounds, a port label, another label, or the center of a line or dot. */
export const CLEARANCES = {
  symbol: 4,
  portLabel: 4,
  // Nearer labels would read as one.
  label: 7,
  line: 4,
  junction: Math.ceil(MAX_JUNCTION_RADIUS + 1),
};

/** An area that a label must not overlap. It includes the clearance. */
export interface Obstacle extends BoxEdges {
  readonly kind: keyof typeof CLEARANCES;
  /** Set on a symbol and on its label. */
  readonly symbolId: string | undefined;
}

/** The space that one symbol, label or net occupies, in either convention and at any print scale. */
export interface OccupiedArea {
  /** Excludes the clearance. */
  readonly edges: BoxEdges;
  readonly obstacles: readonly Obstacle[];
}

export function createObstacle(
  kind: Obstacle["kind"],
  { left, top, right, bottom }: BoxEdges,
  symbolId?: string,
): Obstacle {
  const margin = CLEARANCES[kind];
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin, kind, symbolId };
}

/** A label stays out of the first grid step of a line from `port`, even before the port is connected. */
export function getPortExitObstacle(port: PortGeometry): Obstacle {
  const end = translateTowardSide(port, port.side, GRID_STEP);
  return createObstacle("line", getEdgesFromCorners(port, end));
}

const getOrientedEdges = memoize((orientation: SymbolPlacement) => {
  const { bounds, ports } = getSymbolGeometry(orientation);
  const symbolEdges = getBoxEdges(bounds);
  const protrudingLabels: BoxEdges[] = [];
  for (const { labelBounds } of ports) {
    if (labelBounds && !containsBox(bounds, labelBounds)) protrudingLabels.push(getBoxEdges(labelBounds));
  }
  return { symbolEdges, protrudingLabels, unionEdges: protrudingLabels.reduce(getUnionEdges, symbolEdges) };
});

export function getSymbolArea(symbol: SymbolInstance): OccupiedArea {
  const { symbolEdges, protrudingLabels, unionEdges } = getOrientedEdges(getOrientation(symbol));
  const obstacles = protrudingLabels.map((edges) => createObstacle("portLabel", translateEdges(edges, symbol)));
  obstacles.push(createObstacle("symbol", translateEdges(symbolEdges, symbol), symbol.id));
  return { edges: translateEdges(unionEdges, symbol), obstacles };
}

function getLineObstacles(points: readonly Point[]): Obstacle[] {
  return getSegments(points).map(({ start, end }) => createObstacle("line", getEdgesFromCorners(start, end)));
}

export function getPolylineArea(points: readonly Point[]): OccupiedArea {
  return { edges: getBoxEdges(getPolylineBounds(points)), obstacles: getLineObstacles(points) };
}

export function getNetArea({ bounds, polylines, junctions }: NetGeometry): OccupiedArea {
  const obstacles = junctions.map((center) => createObstacle("junction", getEdgesFromCorners(center, center)));
  for (const { points } of polylines) obstacles.push(...getLineObstacles(points));
  return { edges: getBoxEdges(bounds), obstacles };
}
