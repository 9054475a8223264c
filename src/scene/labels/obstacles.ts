import { containsBox } from "@/geometry/box";
import { type BoxEdges, getBoxEdges, getEdgesFromCorners, getUnionEdges } from "@/geometry/box-edges";
import { SIDE_DIRECTIONS } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { getPolylineBounds, getSegments } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import { getSymbolGeometry, type PortGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import type { NetGeometry } from "@/routing/net-geometry";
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
  const direction = SIDE_DIRECTIONS[port.side];
  const end = { x: port.x + direction.x * GRID_STEP, y: port.y + direction.y * GRID_STEP };
  return createObstacle("line", getEdgesFromCorners(port, end));
}

export function getSymbolArea(symbol: SymbolInstance): OccupiedArea {
  const { bounds, ports } = getSymbolGeometry(symbol);
  let edges = getBoxEdges(bounds);
  const obstacles = [createObstacle("symbol", edges, symbol.id)];
  for (const { labelBounds } of ports) {
    if (!labelBounds || containsBox(bounds, labelBounds)) continue;
    const labelEdges = getBoxEdges(labelBounds);
    edges = getUnionEdges(edges, [labelEdges]);
    obstacles.push(createObstacle("portLabel", labelEdges));
  }
  return { edges, obstacles };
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
