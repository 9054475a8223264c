import { groupBy, partition } from "es-toolkit";
import { type Box, expandBox, hasOverlap } from "@/geometry/box";
import { translateTowardSide } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import type { PortGeometry } from "@/project/symbol-geometry";
import { entersAnyBox, getContactBoxes } from "./contact";
import type { Net } from "./nets";
import { getWaypoints, replaceStoredRoute, type RouteTask } from "./route-task";
import { isTranslated, type SheetChanges } from "./sheet-changes";

/** An edit within this distance of the box around a blocked connection may have made room for it. */
const RETRY_DISTANCE = 400;

/**
 * Returns the tasks of one net whose routes meet by accident: two nets that crossed were joined, or a translated route
 * landed on a stationary one. Keeping both routes would draw a four-way junction or a loop.
 */
function findAccidentalContacts(netTasks: readonly RouteTask[], changes: SheetChanges): RouteTask[] {
  const keptRoutes: { previousNet: Net; isMoved: boolean; boxes: Box[] }[] = [];
  const collidingTasks: RouteTask[] = [];
  for (const task of netTasks) {
    const { connection, storedRoute } = task;
    const previousNet = changes.previousNets.get(connection.id);
    const isMoved = isTranslated(connection, changes);
    const isNewRoute = changes.changedConnections.has(connection) && !isMoved;
    if (!storedRoute || !previousNet || isNewRoute) continue;
    const hasContact = keptRoutes.some(
      (other) =>
        (other.previousNet !== previousNet || other.isMoved !== isMoved) && entersAnyBox(storedRoute, other.boxes),
    );
    if (hasContact) collidingTasks.push(task);
    else keptRoutes.push({ previousNet, isMoved, boxes: getContactBoxes(storedRoute) });
  }
  return collidingTasks;
}

/** Returns the tasks of each previous net that a deletion split into two or more nets. */
function findSplitNets(tasks: readonly RouteTask[], { reducedNets, previousNets }: SheetChanges): RouteTask[][] {
  return reducedNets
    .map((net) => tasks.filter(({ connection }) => previousNets.get(connection.id) === net))
    .filter((netTasks) => netTasks.some(({ netId }) => netId !== netTasks[0]?.netId));
}

/** Returns the tasks whose route turns on the grid point in front of another net's port, which closes that port. */
function findExitBlockers(tasks: readonly RouteTask[]): RouteTask[] {
  const getPointKey = ({ x, y }: Point) => `${x},${y}`;
  const getExitKey = (port: PortGeometry) => getPointKey(translateTowardSide(port, port.side, GRID_STEP));
  const netIdsByExit = new Map(
    tasks.flatMap(({ netId, from, to }) => [from, to].map((port) => [getExitKey(port), netId] as const)),
  );
  return tasks.filter(({ netId, storedRoute }) =>
    storedRoute?.slice(1, -1).some((corner) => (netIdsByExit.get(getPointKey(corner)) ?? netId) !== netId),
  );
}

export function shouldRetryBlockedTask(task: RouteTask, { changedConnections, vacatedAreas }: SheetChanges): boolean {
  if (changedConnections.has(task.connection)) return true;
  const area = expandBox(getPolylineBounds(getWaypoints(task)), RETRY_DISTANCE);
  return vacatedAreas.some((vacatedArea) => hasOverlap(vacatedArea, area));
}

/**
 * Drops the stored routes that an edit invalidated in a way that the grid does not detect.
 * Unchanged connections come first in the result, so a stationary line has priority over a moved or pasted one.
 */
export function invalidateTasks(tasks: readonly RouteTask[], changes: SheetChanges): RouteTask[] {
  const [changedTasks, unchangedTasks] = partition(tasks, ({ connection }) =>
    changes.changedConnections.has(connection),
  );
  const changedNetIds = new Set(changedTasks.map(({ netId }) => netId));
  const tasksByChangedNet = groupBy(
    [...unchangedTasks.filter(({ netId }) => changedNetIds.has(netId)), ...changedTasks],
    ({ netId }) => netId,
  );
  const splitNets = findSplitNets(tasks, changes);
  const splitTasks = new Set(splitNets.flat());
  const invalidTasks = new Set([
    ...Object.values(tasksByChangedNet).flatMap((netTasks) => findAccidentalContacts(netTasks, changes)),
    ...splitNets.flatMap(findExitBlockers),
  ]);
  return [...unchangedTasks, ...changedTasks].map((task) => {
    if (invalidTasks.has(task)) return replaceStoredRoute(task, undefined);
    // The grid snapshot validates only new task objects, and the parts of a split net may now overlap each other.
    return splitTasks.has(task) ? { ...task } : task;
  });
}
