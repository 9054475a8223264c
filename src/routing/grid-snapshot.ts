import { difference, groupBy, union } from "es-toolkit";
import { type Box, expandBox, getUnionBox, hasOverlap, isSameBox } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import type { SymbolGeometry } from "@/project/symbol-geometry";
import { entersAnyBox, overlapsAnyBox } from "./contact";
import { clearPath, createEmptyGrid, occupyPath, type RoutingGrid } from "./grid";
import { addSymbolObstacle, closePorts, getSymbolRange, openPorts, removeSymbolObstacle } from "./obstacles";
import { loadStoredRoutes } from "./route-loader";
import type { RouteMap, RouteTask } from "./route-task";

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

let cachedSnapshot: GridSnapshot | undefined;
/** Reused because allocating a grid takes longer than overwriting one. */
let workingGrid: RoutingGrid | undefined;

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
  return (
    isSameBox(snapshot.grid.area, area) && difference(snapshot.symbols, symbols).length <= MAX_REMOVED_SYMBOL_COUNT
  );
}

/** Removes from the grid and from `routes` each route that `tasks` lacks or that touches one of `changedSymbols`. */
function unloadStaleRoutes(
  { grid, routes, tasks: previousTasks }: GridSnapshot,
  tasks: readonly RouteTask[],
  changedSymbols: readonly SymbolGeometry[],
): void {
  const currentTasks = new Set(tasks);
  const changedAreas = changedSymbols.map(({ bounds }) => expandBox(bounds, GRID_STEP));
  const staleTasks: RouteTask[] = [];
  for (const task of previousTasks) {
    const route = routes.get(task.connection);
    if (!route) continue;
    const isTouched = overlapsAnyBox(task.bounds, changedAreas) && entersAnyBox(route, changedAreas);
    if (!isTouched && currentTasks.has(task)) continue;
    clearPath(grid, route);
    routes.delete(task.connection);
    staleTasks.push(task);
  }

  // Clearing a route also frees the tracks that it shares with the other routes of its net.
  const staleTasksByNetId = groupBy(staleTasks, ({ netId }) => netId);
  for (const { connection, netId, bounds } of previousTasks) {
    const isAffected = staleTasksByNetId[netId]?.some((stale) =>
      hasOverlap(expandBox(stale.bounds, GRID_STEP), bounds),
    );
    const route = isAffected && routes.get(connection);
    if (route) occupyPath(grid, netId, route);
  }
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

  unloadStaleRoutes(previous, tasks, [...removedSymbols, ...addedSymbols]);
  for (const task of previous.tasks) {
    if (!routes.has(task.connection)) closePorts(grid, task);
  }
  for (const { bounds } of removedSymbols) removeSymbolObstacle(grid, bounds);
  for (const { bounds } of addedSymbols) addSymbolObstacle(grid, bounds);

  const unloadedTasks = tasks.filter(({ connection }) => !routes.has(connection));
  for (const task of unloadedTasks) openPorts(grid, task);
  loadStoredRoutes(grid, unloadedTasks, routes);
  return { grid, symbols, tasks, routes };
}

/**
 * Filling a grid takes longer than routing one edit, so this overwrites only what differs from the previous snapshot.
 * The caller must not modify the result.
 */
export function getGridSnapshot(
  area: Box,
  symbols: readonly SymbolGeometry[],
  tasks: readonly RouteTask[],
): GridSnapshot {
  const previous: GridSnapshot =
    cachedSnapshot && isReusable(cachedSnapshot, area, symbols)
      ? cachedSnapshot
      : { grid: createEmptyGrid(area), symbols: [], tasks: [], routes: new Map() };
  cachedSnapshot = updateSnapshot(previous, symbols, tasks);
  return cachedSnapshot;
}

/** Returns a modifiable copy of the snapshot's grid. The next call overwrites it. */
export function getWorkingGrid({ grid }: GridSnapshot): RoutingGrid {
  if (workingGrid?.area !== grid.area) workingGrid = createEmptyGrid(grid.area);
  const { owners, penalties, branches } = workingGrid;
  owners.set(grid.owners);
  branches.set(grid.branches);
  penalties.fill(0);
  return { ...grid, owners, penalties, branches };
}
