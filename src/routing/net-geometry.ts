import type { Box } from "@/geometry/box";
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
const geometryCache = new WeakMap<Connection, { connections: readonly Connection[]; geometry: NetGeometry }>();

function buildNetGeometry(connections: readonly Connection[]): NetGeometry {
  const routes = connections.map(({ lineType, route = [] }) => ({ lineType, points: route }));
  return {
    connectionIds: connections.map(({ id }) => id),
    bounds: getPolylineBounds(routes.flatMap(({ points }) => points)),
    ...mergeRoutes(routes),
  };
}

function getNetGeometry(connections: readonly Connection[]): NetGeometry | undefined {
  const oldestConnection = connections[0];
  if (!oldestConnection) return undefined;
  const entry = geometryCache.get(oldestConnection);
  const isCurrent =
    entry?.connections.length === connections.length &&
    entry.connections.every((connection, index) => connection === connections[index]);
  if (isCurrent) return entry.geometry;

  const geometry = buildNetGeometry(connections);
  geometryCache.set(oldestConnection, { connections, geometry });
  return geometry;
}

/** `sheet` must be routed. A net whose connections are unchanged keeps the identity of its geometry. */
export function getNetGeometries(sheet: Pick<Sheet, "connections">): NetGeometry[] {
  return findNets(sheet)
    .map((net) => getNetGeometry(net.connections.filter(({ route, isRouteBlocked }) => route && !isRouteBlocked)))
    .filter((geometry) => geometry !== undefined);
}
