import type { Point } from "@/geometry/point";
import { type Direction, OPPOSITE_DIRECTIONS } from "./directions";
import { type CellSegment, FREE, getCellSegments, getTrack, occupySegments, type RoutingGrid } from "./grid";
import type { RouteMap, RouteTask } from "./route-task";

function isSegmentAvailable({ owners, cellSteps }: RoutingGrid, netId: number, segment: CellSegment): boolean {
  const trackStep = 2 * cellSteps[segment.direction];
  const stopTrack = getTrack(segment.endCell, segment.direction) + trackStep;
  for (let track = getTrack(segment.startCell, segment.direction); track !== stopTrack; track += trackStep) {
    const owner = owners[track];
    if (owner !== FREE && owner !== netId) return false;
  }
  return true;
}

/**
 * Returns a function that adds a well-formed route to the grid and returns true, unless the route doubles back or
 * meets a symbol or another net.
 */
export function createRouteLoader(grid: RoutingGrid): (netId: number, route: readonly Point[]) => boolean {
  // The routes of a large net share most of their segments, and each needs to be checked and added only once.
  const loadedEndCells = new Map<number, number>();

  return (netId, route) => {
    const newSegments: CellSegment[] = [];
    let previousDirection: Direction | undefined;
    for (const segment of getCellSegments(grid, route)) {
      const { startCell, endCell, direction } = segment;
      if (previousDirection === OPPOSITE_DIRECTIONS[direction]) return false;
      previousDirection = direction;
      if (
        loadedEndCells.get(4 * startCell + direction) === endCell &&
        grid.owners[getTrack(startCell, direction)] === netId
      )
        continue;
      if (!isSegmentAvailable(grid, netId, segment)) return false;
      newSegments.push(segment);
    }
    occupySegments(grid, netId, newSegments);
    for (const { startCell, endCell, direction } of newSegments) loadedEndCells.set(4 * startCell + direction, endCell);
    return true;
  };
}

/** Adds the stored routes of `tasks` to `grid` and `routes` in order, except those that conflict with the grid. */
export function loadStoredRoutes(grid: RoutingGrid, tasks: readonly RouteTask[], routes: RouteMap): void {
  const tryOccupyRoute = createRouteLoader(grid);
  for (const { connection, netId, storedRoute } of tasks) {
    if (storedRoute && tryOccupyRoute(netId, storedRoute)) routes.set(connection, storedRoute);
  }
}
