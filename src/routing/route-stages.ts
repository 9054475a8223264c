import { partition, sortBy, sumBy } from "es-toolkit";
import { getDistance, isSamePoint, type Point } from "@/geometry/point";
import type { SymbolGeometry } from "@/project/symbol-geometry";
import type { RoutingGrid } from "./grid";
import { getGridArea, getGridSnapshot, getWorkingGrid } from "./grid-snapshot";
import { linkNet, type PendingNet } from "./link-net";
import { isPortCovered, isSymbolCell, openPorts, releaseExits } from "./obstacles";
import { optimizeNets } from "./optimize-nets";
import { getBendCells, routeThroughBends } from "./route-bends";
import { createRouteLoader, loadStoredRoutes } from "./route-loader";
import type { RouteMap, RouteTask } from "./route-task";
import type { SearchContext } from "./search";
import type { SearchBudget } from "./search-budget";

export interface RoutingJob {
  readonly symbols: readonly SymbolGeometry[];
  readonly budget: SearchBudget;
  /** Returns the parts of its previous route that a task which needs a new route starts from. */
  readonly getRetainedPaths?: (task: RouteTask) => (readonly Point[])[];
}

export interface RoutingResult {
  readonly routes: RouteMap;
  /** Tasks for which a search failed. A task whose port or bend is under a symbol is blocked without a search. */
  readonly failedTasks: readonly RouteTask[];
}

/** Detects, without a search, a task whose port or bend lies under a symbol. */
function isCovered(grid: RoutingGrid, task: RouteTask): boolean {
  const { from, to } = task;
  if (getBendCells(grid, task).some((cell) => isSymbolCell(grid, cell))) return true;
  return !isSamePoint(from, to) && (isPortCovered(grid, from) || isPortCovered(grid, to));
}

/** Working lines come first. Short nets precede long ones, which have more routes of equal cost to choose from. */
function orderNets(tasks: readonly RouteTask[]): PendingNet[] {
  const tasksByNetId = new Map<number, RouteTask[]>();
  for (const task of tasks) tasksByNetId.set(task.netId, [...(tasksByNetId.get(task.netId) ?? []), task]);
  const nets = [...tasksByNetId].map(([netId, netTasks]) => ({
    netId,
    tasks: netTasks,
    hasNoWorkingLine: netTasks.every(({ connection }) => connection.lineType !== "working"),
    meanDistance: sumBy(netTasks, ({ from, to }) => getDistance(from, to)) / netTasks.length,
  }));
  return sortBy(nets, ["hasNoWorkingLine", "meanDistance"]);
}

/** Lines with bends come first, since they have the least freedom. */
function routePendingTasks(context: SearchContext, pendingTasks: readonly RouteTask[], routes: RouteMap): void {
  const [tasksWithBends, otherTasks] = partition(pendingTasks, ({ connection }) => connection.bends.length > 0);
  for (const task of tasksWithBends) {
    releaseExits(context.grid, [task]);
    const route = routeThroughBends(context, task);
    if (route) routes.set(task.connection, route);
  }
  const linkedNets = orderNets(otherTasks).map((net) => {
    releaseExits(context.grid, net.tasks);
    return linkNet(context, net);
  });
  for (const net of optimizeNets(context, linkedNets)) {
    net.routes.forEach((route, connection) => routes.set(connection, route));
  }
}

/**
 * Each stage keeps its stored routes that are still valid, in task order, and then routes its other tasks.
 * The new routes of `firstStage` therefore have priority over the stored routes of `secondStage`.
 */
export function routeStages(
  { symbols, budget, getRetainedPaths }: RoutingJob,
  firstStage: readonly RouteTask[],
  secondStage: readonly RouteTask[],
): RoutingResult {
  const allTasks = firstStage.concat(secondStage);
  const area = getGridArea([...symbols, ...allTasks].map(({ bounds }) => bounds));
  const snapshot = getGridSnapshot(area, symbols, firstStage);
  const routes = new Map(snapshot.routes);
  const failedTasks: RouteTask[] = [];
  if (routes.size === allTasks.length) return { routes, failedTasks };

  const grid = getWorkingGrid(snapshot);
  for (const task of secondStage) openPorts(grid, task);

  function routeStage(tasks: readonly RouteTask[]): void {
    const pendingTasks = tasks.filter((task) => !routes.has(task.connection) && !isCovered(grid, task));
    if (pendingTasks.length === 0) return;
    const tryOccupyRoute = createRouteLoader(grid);
    for (const task of pendingTasks) getRetainedPaths?.(task).forEach((path) => tryOccupyRoute(task.netId, path));
    const pendingNetIds = new Set(pendingTasks.map(({ netId }) => netId));
    const routedTasks = allTasks.filter(({ netId, connection }) => pendingNetIds.has(netId) && routes.has(connection));
    releaseExits(grid, routedTasks);
    routePendingTasks({ grid, budget }, pendingTasks, routes);
    failedTasks.push(...pendingTasks.filter(({ connection }) => !routes.has(connection)));
  }

  routeStage(firstStage);
  loadStoredRoutes(grid, secondStage, routes);
  routeStage(secondStage);
  return { routes, failedTasks };
}
