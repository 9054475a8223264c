/** Counts work in search expansions instead of time, so that every device computes the same routes. */
export interface SearchBudget {
  /** The work done so far. */
  expansionCount: number;
  /** Up to this count, searches are thorough and valid routes are improved. */
  readonly optimizationLimit: number;
  /** Up to this count, a thorough search that fails is repeated at an intermediate level. */
  readonly intermediateLimit: number;
  /** Beyond this count, no search starts, and the remaining lines are blocked. */
  readonly searchLimit: number;
}

interface Workload {
  readonly isEdit: boolean;
  readonly connectionCount: number;
  readonly newRouteCount: number;
}

/** From this count on, an edit has no time for a thorough search of a long line. */
export const LARGE_SHEET_CONNECTION_COUNT = 40;

const BASE_SEARCH_LIMIT = 75_000;
const SEARCH_LIMIT_PER_ROUTE = 1000;
const MAX_SEARCH_LIMIT = 600_000;

/** An edit should fit in one frame, and its other work, such as building the scene, grows with the sheet. */
const EDIT_OPTIMIZATION_LIMIT = 1200;
const OVERHEAD_PER_CONNECTION = 15;
const INTERMEDIATE_LIMIT_FACTOR = 1.5;

const LOAD_OPTIMIZATION_LIMIT = 30_000;
/** With more new routes than this, optimization would reach too few of them to be worth its time. */
const MAX_OPTIMIZED_ROUTE_COUNT = 100;

function getOptimizationLimit({ isEdit, connectionCount, newRouteCount }: Workload): number {
  if (isEdit) return EDIT_OPTIMIZATION_LIMIT - connectionCount * OVERHEAD_PER_CONNECTION;
  return newRouteCount > MAX_OPTIMIZED_ROUTE_COUNT ? 0 : LOAD_OPTIMIZATION_LIMIT;
}

export function createSearchBudget(workload: Workload): SearchBudget {
  const optimizationLimit = Math.max(0, getOptimizationLimit(workload));
  const routingLimit = Math.min(BASE_SEARCH_LIMIT + workload.newRouteCount * SEARCH_LIMIT_PER_ROUTE, MAX_SEARCH_LIMIT);
  const intermediateLimit =
    workload.connectionCount < LARGE_SHEET_CONNECTION_COUNT ? INTERMEDIATE_LIMIT_FACTOR * optimizationLimit : 0;
  return { expansionCount: 0, optimizationLimit, intermediateLimit, searchLimit: optimizationLimit + routingLimit };
}
