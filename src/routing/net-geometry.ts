import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import type { Connection, Sheet } from "@/project/types";
import { type MergedRoutes, mergeRoutes } from "./merge-routes";
import { findNets } from "./nets";

/** The lines and dots of one net, without its blocked connections. */
export interface NetGeometry extends MergedRoutes {
  /** Oldest first. */
  readonly connectionIds: readonly string[];
  readonly bounds: Box;
}

/** Keyed by the oldest connection of each net. */
export type NetGeometryCache = WeakMap<Connection, { connections: readonly Connection[]; geometry: NetGeometry }>;

function buildNetGeometry(connections: readonly Connection[]): NetGeometry {
  const routes = connections.map(({ lineType, route = [] }) => ({ lineType, points: route }));
  const { polylines, junctions } = mergeRoutes(routes);
  const vertices: Point[] = [];
  for (const { points } of routes) vertices.push(...points);
  return { connectionIds: connections.map(({ id }) => id), bounds: getPolylineBounds(vertices), polylines, junctions };
}

function getNetGeometry(cache: NetGeometryCache, connections: readonly Connection[]): NetGeometry | undefined {
  const oldestConnection = connections[0];
  if (!oldestConnection) return undefined;
  const entry = cache.get(oldestConnection);
  const isCurrent =
    entry?.connections.length === connections.length &&
    entry.connections.every((connection, index) => connection === connections[index]);
  if (isCurrent) return entry.geometry;

  const geometry = buildNetGeometry(connections);
  cache.set(oldestConnection, { connections, geometry });
  return geometry;
}

/** `sheet` must be routed. With the same `cache`, an unchanged net keeps the identity of its geometry. */
export function getNetGeometries(
  sheet: Pick<Sheet, "connections">,
  cache: NetGeometryCache = new WeakMap(),
): NetGeometry[] {
  return findNets(sheet)
    .map((net) =>
      getNetGeometry(
        cache,
        net.connections.filter(({ route, isRouteBlocked }) => route && !isRouteBlocked),
      ),
    )
    .filter((geometry) => geometry !== undefined);
}
