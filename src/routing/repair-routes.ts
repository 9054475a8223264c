import { omit } from "es-toolkit";
import { isSamePoint, type Point } from "@/geometry/point";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Connection, Project, Sheet } from "@/project/types";
import { invalidateTasks, shouldRetryBlockedTask } from "./invalidation";
import { findRetainedPaths } from "./retained-paths";
import { routeWithRipUp } from "./rip-up";
import type { RoutingJob } from "./route-stages";
import { getRouteTasks, type RouteTask } from "./route-task";
import { endsOnPorts } from "./route-validation";
import { createSearchBudget } from "./search-budget";
import { getSheetChanges, type SheetChanges } from "./sheet-changes";

/** Asks that the new route of a connection joins the lines of its `to` port at `point`. */
interface TeeRequest {
  readonly connectionId: string;
  readonly point: Point;
}

/** Returns whether the connection was already blocked with its ports where they are now. */
function isKnownBlocked(task: RouteTask): boolean {
  const { isRouteBlocked = false, route } = task.connection;
  return isRouteBlocked && route?.length === 2 && endsOnPorts(route, task);
}

function createJob(sheet: Sheet, tasks: readonly RouteTask[], changes: SheetChanges | undefined): RoutingJob {
  const newRouteCount = tasks.filter((task) => !task.storedRoute && !task.connection.isRouteBlocked).length;
  const budget = createSearchBudget({ isEdit: changes !== undefined, connectionCount: tasks.length, newRouteCount });
  return {
    symbols: sheet.symbols.map(getSymbolGeometry),
    budget,
    getRetainedPaths: changes && ((task) => findRetainedPaths(task, tasks, changes)),
  };
}

function isSameRoute(route: readonly Point[], otherRoute: readonly Point[] = []): boolean {
  if (route === otherRoute) return true;
  return (
    route.length === otherRoute.length &&
    route.every((point, index) => otherRoute[index] && isSamePoint(point, otherRoute[index]))
  );
}

/** Returns the task's connection with `route`, or flagged as blocked when `route` is undefined. */
function applyRoute(task: RouteTask, route: readonly Point[] | undefined): Connection {
  const { connection, from, to } = task;
  if (!route) {
    if (isKnownBlocked(task)) return connection;
    return { ...connection, route: [from, to].map(({ x, y }) => ({ x, y })), isRouteBlocked: true };
  }
  if (!connection.isRouteBlocked && isSameRoute(route, connection.route)) return connection;
  return { ...omit(connection, ["isRouteBlocked"]), route };
}

/**
 * Keeps the valid routes of `sheet` and routes the other connections. Returns `sheet` itself when nothing changes.
 * After an edit, `previousSheet` decides which of two conflicting routes is kept and which blocked lines are retried.
 * Without it, as on load, a blocked line stays blocked, so that a reopened sheet shows the same drawing.
 */
export function repairRoutes(sheet: Sheet, previousSheet?: Sheet, tee?: TeeRequest): Sheet {
  if (sheet.connections.length === 0) return sheet;
  const changes = previousSheet && getSheetChanges(sheet, previousSheet);
  if (changes && changes.placedSymbols.size + changes.changedConnections.size + changes.vacatedAreas.length === 0)
    return sheet;

  const activeTasks = getRouteTasks(sheet)
    .filter((task) => !isKnownBlocked(task) || (changes && shouldRetryBlockedTask(task, changes)))
    .map((task) => (task.connection.id === tee?.connectionId ? { ...task, teePoint: tee.point } : task));
  const tasks = changes ? invalidateTasks(activeTasks, changes) : activeTasks;
  const routes = routeWithRipUp(createJob(sheet, tasks, changes), tasks);

  const replacements = new Map<Connection, Connection>();
  for (const task of tasks) {
    const connection = applyRoute(task, routes.get(task.connection));
    if (connection !== task.connection) replacements.set(task.connection, connection);
  }
  if (replacements.size === 0) return sheet;
  return { ...sheet, connections: sheet.connections.map((connection) => replacements.get(connection) ?? connection) };
}

/** Applies repairRoutes to every sheet, as on load. */
export function routeProject(project: Project): Project {
  return { ...project, sheets: project.sheets.map((sheet) => repairRoutes(sheet)) };
}
