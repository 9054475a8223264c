import { difference, isEqual, union } from "es-toolkit";
import { type Box, expandBox, getUnionBox, hasOverlap } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import type { SymbolGeometry } from "@/project/symbol-geometry";
import { entersAnyBox } from "./contact";
import { clearPath, copyGrid, createEmptyGrid, type RoutingGrid } from "./grid";
import { addSymbolObstacle, closePorts, getSymbolRange, openPorts, removeSymbolObstacle } from "./obstacles";
import type { RouteMap, RouteTask } from "./route-task";
import { createRouteLoader } from "./route-validation";

/** A grid that holds `symbols`, the ports of `tasks`, and those of their stored routes that are valid. */
interface GridSnapshot {
  readonly grid: RoutingGrid;
  readonly symbols: readonly SymbolGeometry[];
  readonly tasks: readonly RouteTask[];
  readonly routes: RouteMap;
}

/** Room for lines around the outermost symbols and lines. */
const AREA_MARGIN = 200;
/** The edges of the area are multiples of this, so that few edits change the area and discard the snapshot. */
const AREA_INCREMENT = 500;
/** Beyond this count, as on another sheet, an empty grid is a faster start than the previous one. */
const MAX_REMOVED_SYMBOL_COUNT = 20;

let cache: { snapshot: GridSnapshot; workingGrid: RoutingGrid } | undefined;

/** Returns the area of a grid that has room for lines around `boxes`. */
export function getGridArea(boxes: readonly Box[]): Box {
  const bounds = expandBox(getUnionBox(boxes) ?? { x: 0, y: 0, width: 0, height: 0 }, AREA_MARGIN);
  const x = Math.floor(bounds.x / AREA_INCREMENT) * AREA_INCREMENT;
  const y = Math.floor(bounds.y / AREA_INCREMENT) * AREA_INCREMENT;
  const right = Math.ceil((bounds.x + bounds.width) / AREA_INCREMENT) * AREA_INCREMENT;
  const bottom = Math.ceil((bounds.y + bounds.height) / AREA_INCREMENT) * AREA_INCREMENT;
  return { x, y, width: right - x, height: bottom - y };
}

function isReusable(snapshot: GridSnapshot, area: Box, symbols: readonly SymbolGeometry[]): boolean {
  return isEqual(snapshot.grid.area, area) && difference(snapshot.symbols, symbols).length <= MAX_REMOVED_SYMBOL_COUNT;
}

/** Returns the nets with a route on the grid that `tasks` lacks or that touches one of `changedSymbols`. */
function findStaleNetIds(
  previous: GridSnapshot,
  tasks: readonly RouteTask[],
  changedSymbols: readonly SymbolGeometry[],
): Set<number> {
  const currentTasks = new Set(tasks);
  const changedAreas = changedSymbols.map(({ bounds }) => expandBox(bounds, GRID_STEP));
  const staleNetIds = new Set<number>();
  for (const task of previous.tasks) {
    const route = previous.routes.get(task.connection);
    if (!route) continue;
    const isTouched = changedAreas.some((area) => hasOverlap(area, task.bounds)) && entersAnyBox(route, changedAreas);
    if (isTouched || !currentTasks.has(task)) staleNetIds.add(task.netId);
  }
  return staleNetIds;
}

/** Overwrites the grid and the routes of `previous`. */
function updateSnapshot(
  previous: GridSnapshot,
  symbols: readonly SymbolGeometry[],
  tasks: readonly RouteTask[],
): GridSnapshot {
  const { routes } = previous;
  const grid = { ...previous.grid, symbolRanges: symbols.map(({ bounds }) => getSymbolRange(previous.grid, bounds)) };
  const removedSymbols = difference(previous.symbols, symbols);
  // Removing a symbol also clears the cells that it shares with its neighbors, so they are added again.
  const neighborSymbols = removedSymbols
    .map(({ bounds }) => expandBox(bounds, GRID_STEP))
    .flatMap((area) => symbols.filter(({ bounds }) => hasOverlap(area, bounds)));
  const addedSymbols = union(difference(symbols, previous.symbols), neighborSymbols);
  const staleNetIds = findStaleNetIds(previous, tasks, [...removedSymbols, ...addedSymbols]);

  // The routes of a net share tracks, so a stale net is removed as a whole.
  for (const task of previous.tasks) {
    const route = routes.get(task.connection);
    if (route && !staleNetIds.has(task.netId)) continue;
    if (route) clearPath(grid, route);
    routes.delete(task.connection);
    closePorts(grid, task);
  }
  for (const { bounds } of removedSymbols) removeSymbolObstacle(grid, bounds);
  for (const { bounds } of addedSymbols) addSymbolObstacle(grid, bounds);

  const unloadedTasks = tasks.filter(({ connection }) => !routes.has(connection));
  for (const task of unloadedTasks) openPorts(grid, task);
  loadStoredRoutes(grid, unloadedTasks, routes);
  return { grid, symbols, tasks, routes };
}

/** Adds the stored routes of `tasks` to `grid` and `routes` in order, except those that conflict with the grid. */
export function loadStoredRoutes(grid: RoutingGrid, tasks: readonly RouteTask[], routes: RouteMap): void {
  const tryOccupyRoute = createRouteLoader(grid);
  for (const { connection, netId, storedRoute } of tasks) {
    if (storedRoute && tryOccupyRoute(netId, storedRoute)) routes.set(connection, storedRoute);
  }
}

/**
 * Returns a grid with `symbols`, the ports of `tasks` and their valid stored routes. The next call overwrites it.
 * Filling a grid takes longer than routing one edit, so this updates a snapshot from the previous call and copies it.
 */
export function loadGrid(
  area: Box,
  symbols: readonly SymbolGeometry[],
  tasks: readonly RouteTask[],
): { grid: RoutingGrid; routes: RouteMap } {
  if (!cache || !isReusable(cache.snapshot, area, symbols)) {
    const emptySnapshot: GridSnapshot = { grid: createEmptyGrid(area), symbols: [], tasks: [], routes: new Map() };
    cache = { snapshot: emptySnapshot, workingGrid: createEmptyGrid(area) };
  }
  cache.snapshot = updateSnapshot(cache.snapshot, symbols, tasks);
  return { grid: copyGrid(cache.snapshot.grid, cache.workingGrid), routes: new Map(cache.snapshot.routes) };
}
