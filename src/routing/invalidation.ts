import { groupBy, partition } from "es-toolkit";
import { type Box, expandBox, hasOverlap } from "@/geometry/box";
import { getPolylineBounds } from "@/geometry/polyline";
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

export function shouldRetryBlockedTask(task: RouteTask, { changedConnections, vacatedAreas }: SheetChanges): boolean {
  if (changedConnections.has(task.connection)) return true;
  const area = expandBox(getPolylineBounds(getWaypoints(task)), RETRY_DISTANCE);
  return vacatedAreas.some((vacatedArea) => hasOverlap(vacatedArea, area));
}

/**
 * Drops the stored routes that an edit spoiled in a way that the grid does not detect.
 * Unchanged connections come first in the result, so a moved or pasted line gives way to a stationary one.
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
  const invalidTasks = new Set(
    Object.values(tasksByChangedNet).flatMap((netTasks) => findAccidentalContacts(netTasks, changes)),
  );
  return [...unchangedTasks, ...changedTasks].map((task) =>
    invalidTasks.has(task) ? replaceStoredRoute(task, undefined) : task,
  );
}
