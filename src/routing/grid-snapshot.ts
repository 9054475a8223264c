import { difference, union } from "es-toolkit";
import { type Box, expandBox, getUnionBox, hasOverlap, isSameBox } from "@/geometry/box";
import { getSegments } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import type { SymbolGeometry } from "@/project/symbol-geometry";
import { entersAnyBox, overlapsAnyBox } from "./contact";
import { EXIT_RESERVATION_COSTS } from "./costs";
import { clearPath, createEmptyGrid, occupyPath, resizeGrid, type RoutingGrid } from "./grid";
import {
  addSymbolObstacle,
  clearExits,
  closePorts,
  getSymbolRange,
  openPorts,
  removeSymbolObstacle,
  reserveExits,
} from "./obstacles";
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
/** The edges of the area are multiples of this, so that few edits resize the grid. */
const AREA_INCREMENT = 500;
/** Beyond this count, as on another sheet, an empty grid is a faster start than the previous one. */
const MAX_REMOVED_SYMBOL_COUNT = 20;
/** The reserved exits of two symbols can overlap when the gap between them is less than this. */
const SHARED_EXIT_DISTANCE = (2 * EXIT_RESERVATION_COSTS.length + 1) * GRID_STEP;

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

/** Removes from the grid and from `routes` each route that `tasks` lacks or that touches one of `changedSymbols`. */
function unloadStaleRoutes(
  { grid, routes, tasks: previousTasks }: GridSnapshot,
  tasks: readonly RouteTask[],
  changedSymbols: readonly SymbolGeometry[],
): void {
  const currentTasks = new Set(tasks);
  const changedAreas = changedSymbols.map(({ bounds }) => expandBox(bounds, GRID_STEP));
  const staleNetIds = new Set<number>();
  const staleColumns = new Set<number>();
  const staleRows = new Set<number>();
  for (const task of previousTasks) {
    const route = routes.get(task.connection);
    if (!route) continue;
    const isTouched = overlapsAnyBox(task.bounds, changedAreas) && entersAnyBox(route, changedAreas);
    if (!isTouched && currentTasks.has(task)) continue;
    clearPath(grid, route);
    routes.delete(task.connection);
    staleNetIds.add(task.netId);
    for (const { x, y } of route) {
      staleColumns.add(x);
      staleRows.add(y);
    }
  }

  // Clearing a route also frees the tracks that it shares with collinear segments of the other routes of its net.
  for (const { connection, netId } of previousTasks.filter((task) => staleNetIds.has(task.netId))) {
    for (const { start, end } of getSegments(routes.get(connection) ?? [])) {
      const isCollinear = start.x === end.x ? staleColumns.has(start.x) : staleRows.has(start.y);
      if (isCollinear) occupyPath(grid, netId, [start, end]);
    }
  }
}

/** Returns those of `symbols` that are nearer than `distance` to one of `otherSymbols`. */
function findNearbySymbols(
  symbols: readonly SymbolGeometry[],
  otherSymbols: readonly SymbolGeometry[],
  distance: number,
): SymbolGeometry[] {
  return otherSymbols
    .map(({ bounds }) => expandBox(bounds, distance))
    .flatMap((area) => symbols.filter(({ bounds }) => hasOverlap(area, bounds)));
}

/** Overwrites the grid and the routes of `previous`. */
function updateSnapshot(
  previous: GridSnapshot,
  area: Box,
  symbols: readonly SymbolGeometry[],
  tasks: readonly RouteTask[],
): GridSnapshot {
  const { routes } = previous;
  const removedSymbols = difference(previous.symbols, symbols);
  const newSymbols = difference(symbols, previous.symbols);
  // Removing a symbol also clears the cells and exits that it shares with its neighbors, so they are added again.
  const neighborSymbols = findNearbySymbols(symbols, removedSymbols, SHARED_EXIT_DISTANCE);
  const addedSymbols = union(newSymbols, findNearbySymbols(neighborSymbols, removedSymbols, GRID_STEP));

  unloadStaleRoutes(previous, tasks, [...removedSymbols, ...addedSymbols]);
  for (const task of previous.tasks) {
    if (!routes.has(task.connection)) closePorts(previous.grid, task);
  }
  for (const symbol of removedSymbols) {
    removeSymbolObstacle(previous.grid, symbol.bounds);
    clearExits(previous.grid, symbol);
  }

  const resizedGrid = isSameBox(previous.grid.area, area) ? previous.grid : resizeGrid(previous.grid, area);
  const grid = { ...resizedGrid, symbolRanges: symbols.map(({ bounds }) => getSymbolRange(resizedGrid, bounds)) };
  for (const { bounds } of addedSymbols) addSymbolObstacle(grid, bounds);
  for (const symbol of union(newSymbols, neighborSymbols)) reserveExits(grid, symbol);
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
    cachedSnapshot && difference(cachedSnapshot.symbols, symbols).length <= MAX_REMOVED_SYMBOL_COUNT
      ? cachedSnapshot
      : { grid: createEmptyGrid(area), symbols: [], tasks: [], routes: new Map() };
  cachedSnapshot = updateSnapshot(previous, area, symbols, tasks);
  return cachedSnapshot;
}

/** Returns a modifiable copy of the snapshot's grid. The next call overwrites it. */
export function getWorkingGrid({ grid }: GridSnapshot): RoutingGrid {
  if (workingGrid?.area !== grid.area) workingGrid = createEmptyGrid(grid.area);
  const { owners, penalties, branches } = workingGrid;
  owners.set(grid.owners);
  branches.set(grid.branches);
  penalties.set(grid.penalties);
  return { ...grid, owners, penalties, branches };
}
