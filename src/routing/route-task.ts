import type { Point } from "@/geometry/point";
import type { Connection, Sheet } from "@/project/types";
import { getConnectionPorts, type PortPair } from "./connection-ports";
import { findNets } from "./nets";
import { isWellFormedRoute } from "./route-validation";

/** A connection as the router sees it. */
export interface RouteTask extends PortPair {
  readonly connection: Connection;
  /** A positive integer that the connections of one net share. */
  readonly netId: number;
  /** A well-formed route, which is kept unless it meets a symbol or another net. */
  readonly storedRoute: readonly Point[] | undefined;
  /** The grid point at which a new route should join the lines of its `to` port. */
  readonly teePoint?: Point;
}

/** Valid routes. A task without an entry is blocked or not yet routed. */
export type RouteMap = Map<Connection, readonly Point[]>;

export function createRouteTasks(sheet: Sheet): RouteTask[] {
  const netIds = new Map<Connection, number>();
  findNets(sheet).forEach(({ connections }, index) => {
    for (const connection of connections) netIds.set(connection, index + 1);
  });
  return sheet.connections.map((connection) => {
    const { route, isRouteBlocked, bends } = connection;
    const ports = getConnectionPorts(sheet, connection);
    const storedRoute = route && !isRouteBlocked && isWellFormedRoute(route, ports, bends) ? route : undefined;
    return { connection, netId: netIds.get(connection) ?? 0, from: ports.from, to: ports.to, storedRoute };
  });
}

/** Returns the points that the route must pass through, in order. */
export function getWaypoints({ from, to, connection }: RouteTask): Point[] {
  return [from, ...connection.bends, to];
}
