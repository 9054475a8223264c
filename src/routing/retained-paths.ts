import { type Box, expandBox, hasOverlap } from "@/geometry/box";
import { isSamePoint, type Point } from "@/geometry/point";
import { getSegmentBoxes } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { RouteTask } from "./route-task";
import { LARGE_SHEET_CONNECTION_COUNT } from "./search-budget";
import { isTranslated, type SheetChanges } from "./sheet-changes";

/** A segment that comes this near to a placed symbol is routed again. */
const REROUTE_DISTANCE = 15 * GRID_STEP;

/** Returns the segments of `route` from `port` up to the first one that enters `areas`. */
function getLeadingPath(route: readonly Point[], port: Point, areas: readonly Box[]): readonly Point[] {
  const [start] = route;
  if (!start || !isSamePoint(start, port)) return [];
  const segmentIndex = getSegmentBoxes(route).findIndex((segment) => areas.some((area) => hasOverlap(area, segment)));
  return route.slice(0, segmentIndex + 1);
}

/**
 * Returns the ends of the task's previous route that are far from the symbols which the edit placed.
 * The new route starts from them, so a long line changes only near the edit and needs only a short search.
 */
export function findRetainedPaths(
  task: RouteTask,
  tasks: readonly RouteTask[],
  changes: SheetChanges,
): (readonly Point[])[] {
  const { connection, netId, from, to } = task;
  if (tasks.length < LARGE_SHEET_CONNECTION_COUNT || connection.bends.length > 0) return [];
  const previousNet = changes.previousNets.get(connection.id);
  const previous = previousNet?.connections.find(({ id }) => id === connection.id);
  if (!previous?.route || previous.isRouteBlocked || previous.bends.length > 0) return [];

  // A line that the edit moved or added to the net may touch the previous route, which would close a loop.
  const canCloseLoop = tasks.some(
    (other) =>
      other.netId === netId &&
      (changes.previousNets.get(other.connection.id) !== previousNet || isTranslated(other.connection, changes)),
  );
  if (canCloseLoop) return [];

  const areas = [...changes.placedSymbols.values()].map((symbol) =>
    expandBox(getSymbolGeometry(symbol).bounds, REROUTE_DISTANCE),
  );
  return [getLeadingPath(previous.route, from, areas), getLeadingPath(previous.route.toReversed(), to, areas)].filter(
    (path) => path.length > 1,
  );
}
