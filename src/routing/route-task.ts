import { difference } from "es-toolkit";
import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import type { Connection, Sheet, SymbolInstance } from "@/project/types";
import { getConnectionPorts, type PortPair } from "./connection-ports";
import { findNets, type Net } from "./nets";
import { isWellFormedRoute } from "./route-validation";

/** A connection as the router sees it. */
export interface RouteTask extends PortPair {
  readonly connection: Connection;
  /** A positive integer that the connections of one net share. No route may depend on its value. */
  readonly netId: number;
  /** A well-formed route, which is kept unless it meets a symbol or another net. */
  readonly storedRoute: readonly Point[] | undefined;
  /** Contains the ports, the bends and `storedRoute`. */
  readonly bounds: Box;
  /** The grid point at which a new route should join the lines of its `to` port. */
  readonly teePoint?: Point;
}

/** Valid routes. A task without an entry is blocked or not yet routed. */
export type RouteMap = Map<Connection, readonly Point[]>;

/** By connection id. Holds only the latest sheet, so its size does not grow with the project or its history. */
let previousTasks = new Map<string, RouteTask>();
let previousSymbols: readonly SymbolInstance[] = [];

/** A net keeps the id that its oldest connection last had, so that an edit does not renumber the other nets. */
function assignNetIds(nets: readonly Net[]): Map<number, Net> {
  const netsById = new Map<number, Net>();
  const newNets: Net[] = [];
  for (const net of nets) {
    const oldestConnection = net.connections[0];
    const previousId = oldestConnection && previousTasks.get(oldestConnection.id)?.netId;
    if (previousId === undefined || netsById.has(previousId)) newNets.push(net);
    else netsById.set(previousId, net);
  }
  let unusedId = 1;
  for (const net of newNets) {
    while (netsById.has(unusedId)) unusedId++;
    netsById.set(unusedId, net);
  }
  return netsById;
}

function getRouteTask(
  sheet: Sheet,
  connection: Connection,
  netId: number,
  changedSymbolIds: ReadonlySet<string>,
): RouteTask {
  const previousTask = previousTasks.get(connection.id);
  const hasChangedSymbol = changedSymbolIds.has(connection.fromSymbolId) || changedSymbolIds.has(connection.toSymbolId);
  if (previousTask?.connection === connection && previousTask.netId === netId && !hasChangedSymbol) return previousTask;

  const { from, to } = getConnectionPorts(sheet, connection);
  const { route, isRouteBlocked, bends } = connection;
  const storedRoute = route && !isRouteBlocked && isWellFormedRoute(route, { from, to }, bends) ? route : undefined;
  const bounds = getPolylineBounds(storedRoute ?? [from, ...bends, to]);
  return { connection, netId, from, to, storedRoute, bounds };
}

/** A task keeps its identity from one call to the next while its connection, ports and net id are unchanged. */
export function getRouteTasks(sheet: Sheet): RouteTask[] {
  const changedSymbolIds = new Set(difference(sheet.symbols, previousSymbols).map(({ id }) => id));
  const tasks = new Map<string, RouteTask>();
  assignNetIds(findNets(sheet)).forEach(({ connections }, netId) => {
    for (const connection of connections)
      tasks.set(connection.id, getRouteTask(sheet, connection, netId, changedSymbolIds));
  });
  previousTasks = tasks;
  previousSymbols = sheet.symbols;
  return sheet.connections.map(({ id }) => tasks.get(id)).filter((task) => task !== undefined);
}

/** Returns the points that the route must pass through, in order. */
export function getWaypoints({ from, to, connection }: RouteTask): Point[] {
  return [from, ...connection.bends, to];
}

/** Returns `task` itself when it already has `storedRoute`. */
export function replaceStoredRoute(task: RouteTask, storedRoute: readonly Point[] | undefined): RouteTask {
  if (storedRoute === task.storedRoute) return task;
  return { ...task, storedRoute, bounds: getPolylineBounds(storedRoute ?? getWaypoints(task)) };
}
