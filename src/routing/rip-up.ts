import { partition } from "es-toolkit";
import { expandBox, getBoxFromCorners } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import { entersAnyBox } from "./contact";
import { routeStages, type RoutingJob, type RoutingResult } from "./route-stages";
import { getWaypoints, replaceStoredRoute, type RouteMap, type RouteTask } from "./route-task";

/** For each retry, the distance from a blocked port or bend within which other lines may be re-routed. */
const RIP_UP_RADII = [3 * GRID_STEP, 10 * GRID_STEP];

function retryFailedTasks(
  { symbols, budget }: RoutingJob,
  tasks: readonly RouteTask[],
  result: RoutingResult,
  radius: number,
): RoutingResult {
  const { routes, failedTasks } = result;
  const failedNetIds = new Set(failedTasks.map(({ netId }) => netId));
  const areas = failedTasks.flatMap(getWaypoints).map((point) => expandBox(getBoxFromCorners(point, point), radius));
  const firstStage: RouteTask[] = [];
  const secondStage: RouteTask[] = [];
  for (const task of tasks) {
    const route = routes.get(task.connection);
    const isInFailedNet = failedNetIds.has(task.netId);
    // The first stage adds links to the failed nets, and a route that is restored after them could close a loop.
    // A failed net therefore keeps its stored routes in the first stage, and its new routes are not restored.
    const canReroute = route && entersAnyBox(route, areas) && !(isInFailedNet && route === task.storedRoute);
    if (canReroute) secondStage.push(replaceStoredRoute(task, isInFailedNet ? undefined : route));
    else firstStage.push(replaceStoredRoute(task, route));
  }
  if (secondStage.length === 0) return result;

  // The retry omits getRetainedPaths, because a retained path may be what blocks a failed task.
  const newResult = routeStages({ symbols, budget }, firstStage, secondStage);
  return newResult.routes.size > routes.size ? newResult : result;
}

/**
 * Routes `tasks`, and retries those that are blocked ahead of the lines near their ports and bends.
 * Such a line changes only if it obstructs a new route and the retry leaves fewer tasks blocked.
 */
export function routeWithRipUp(job: RoutingJob, tasks: readonly RouteTask[]): RouteMap {
  // A line that was blocked before is likely to fail again, so it must not spend the budget ahead of the others.
  const [blockedTasks, otherTasks] = partition(tasks, ({ connection }) => connection.isRouteBlocked === true);
  let result = routeStages(job, otherTasks, blockedTasks);
  for (const radius of RIP_UP_RADII) {
    if (result.failedTasks.length === 0 || job.budget.expansionCount >= job.budget.searchLimit) break;
    result = retryFailedTasks(job, tasks, result, radius);
  }
  return result.routes;
}
