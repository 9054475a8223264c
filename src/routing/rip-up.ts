import { partition } from "es-toolkit";
import { expandBox, getBoxFromCorners } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import { entersAnyBox } from "./contact";
import { routeStages, type RoutingJob } from "./route-stages";
import { getWaypoints, type RouteMap, type RouteTask } from "./route-task";

/** For each retry, the distance from a blocked port or bend within which other lines give way. */
const RIP_UP_RADII = [3 * GRID_STEP, 10 * GRID_STEP];

function retryBlockedTasks(job: RoutingJob, tasks: readonly RouteTask[], routes: RouteMap, radius: number): RouteMap {
  const blockedTasks = tasks.filter(({ connection }) => !routes.has(connection));
  const blockedNetIds = new Set(blockedTasks.map(({ netId }) => netId));
  const areas = blockedTasks.flatMap(getWaypoints).map((point) => expandBox(getBoxFromCorners(point, point), radius));
  const [nearbyTasks, otherTasks] = partition(
    tasks.map((task) => ({ ...task, storedRoute: routes.get(task.connection) })),
    ({ storedRoute = [] }) => entersAnyBox(storedRoute, areas),
  );
  if (nearbyTasks.length === 0) return routes;

  // The first stage adds lines to the blocked nets, with which an old route of the same net could form a loop.
  const secondStage = nearbyTasks.map((task) =>
    blockedNetIds.has(task.netId) ? { ...task, storedRoute: undefined } : task,
  );
  const newRoutes = routeStages(job, [otherTasks, secondStage]);
  return newRoutes.size > routes.size ? newRoutes : routes;
}

/**
 * Routes `tasks`, and retries those that are blocked ahead of the lines near their ports and bends.
 * Such a line changes only if it is in the way and the retry leaves fewer tasks blocked.
 */
export function routeWithRipUp(job: RoutingJob, tasks: readonly RouteTask[]): RouteMap {
  let routes = routeStages(job, [tasks]);
  for (const radius of RIP_UP_RADII) {
    if (routes.size === tasks.length || job.searchBudget.expansionCount <= 0) break;
    routes = retryBlockedTasks(job, tasks, routes, radius);
  }
  return routes;
}
