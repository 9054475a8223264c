import { groupBy, partition, sortBy, sumBy } from "es-toolkit";
import { expandBox, getUnionBox } from "@/geometry/box";
import { getDistance, isSamePoint } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import type { SymbolGeometry } from "@/project/symbol-geometry";
import { createEmptyGrid, type RoutingGrid } from "./grid";
import { linkNet, type PendingNet } from "./link-net";
import { addSymbolObstacle, isPortCovered, isSymbolCell, openPort, releaseExits, reserveExits } from "./obstacles";
import { optimizeNets } from "./optimize-nets";
import { getBendCells, routeThroughBends } from "./route-bends";
import type { RouteMap, RouteTask } from "./route-task";
import { createRouteLoader } from "./route-validation";
import type { SearchContext } from "./search";
import type { SearchBudget } from "./search-budget";

export interface RoutingJob {
  readonly symbols: readonly SymbolGeometry[];
  readonly budget: SearchBudget;
}

export interface RoutingResult {
  readonly routes: RouteMap;
  /** Tasks for which a search failed. A task whose port or bend is under a symbol is blocked without a search. */
  readonly failedTasks: readonly RouteTask[];
}

/** Room for lines around the outermost symbols and lines. */
const GRID_MARGIN = 200;

function createGrid(symbols: readonly SymbolGeometry[], tasks: readonly RouteTask[]): RoutingGrid | undefined {
  const boxes = symbols.map(({ bounds }) => bounds);
  for (const { connection, storedRoute = connection.bends } of tasks) {
    if (storedRoute.length > 0) boxes.push(getPolylineBounds(storedRoute));
  }
  const bounds = getUnionBox(boxes);
  if (!bounds) return undefined;
  const grid = createEmptyGrid(expandBox(bounds, GRID_MARGIN));
  for (const symbol of symbols) addSymbolObstacle(grid, symbol.bounds);
  for (const { netId, from, to } of tasks) {
    openPort(grid, from, netId);
    openPort(grid, to, netId);
  }
  return grid;
}

/** Detects, without a search, a task whose port or bend lies under a symbol. */
function isCovered(grid: RoutingGrid, task: RouteTask): boolean {
  const { from, to } = task;
  if (getBendCells(grid, task).some((cell) => isSymbolCell(grid, cell))) return true;
  return !isSamePoint(from, to) && (isPortCovered(grid, from) || isPortCovered(grid, to));
}

/** Working lines come first. Short nets precede long ones, which have more routes of equal cost to choose from. */
function orderNets(tasks: readonly RouteTask[]): PendingNet[] {
  const nets = Object.entries(groupBy(tasks, ({ netId }) => netId)).map(([netId, netTasks]) => ({
    netId: Number(netId),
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
 * An earlier stage therefore has priority over the stored routes of a later one.
 */
export function routeStages({ symbols, budget }: RoutingJob, stages: readonly (readonly RouteTask[])[]): RoutingResult {
  const routes: RouteMap = new Map();
  const failedTasks: RouteTask[] = [];
  const grid = createGrid(symbols, stages.flat());
  if (!grid) return { routes, failedTasks };

  for (const tasks of stages) {
    const tryOccupyRoute = createRouteLoader(grid);
    for (const { connection, netId, storedRoute } of tasks) {
      if (storedRoute && tryOccupyRoute(netId, storedRoute)) routes.set(connection, storedRoute);
    }
    const pendingTasks = tasks.filter((task) => !routes.has(task.connection) && !isCovered(grid, task));
    if (pendingTasks.length === 0) continue;
    reserveExits(grid, symbols);
    routePendingTasks({ grid, budget }, pendingTasks, routes);
    failedTasks.push(...pendingTasks.filter(({ connection }) => !routes.has(connection)));
  }
  return { routes, failedTasks };
}
