import { clamp } from "es-toolkit";
import type { Point } from "@/geometry/point";
import { type AStarProblem, runAStar } from "./a-star";
import { centerJogs } from "./center-jogs";
import { hasSelfContact } from "./contact";
import type { RoutingGrid } from "./grid";
import { createHeuristic } from "./heuristic";
import { removeCorners } from "./remove-corners";
import type { SearchBudget } from "./search-budget";
import { getBranchStarts, type SearchSource } from "./search-ends";
import { createTurnLines, planSearch } from "./search-plan";

export interface SearchContext {
  readonly grid: RoutingGrid;
  readonly budget: SearchBudget;
}

interface SearchRequest extends Pick<AStarProblem, "netId" | "target" | "canOverlapNet"> {
  readonly source: SearchSource;
}

/**
 * A search tries each level that covers its estimated length, in grid steps, until one finds a path. A `stepEstimate`
 * above STEP_COST and a wider `spacing` of turn lines both expand fewer nodes and may miss the cheapest path.
 */
const SEARCH_LEVELS = [
  { maxLength: 40, spacing: 2, stepEstimate: 12, maxExpansionCount: 100 },
  { maxLength: 120, spacing: 4, stepEstimate: 15, maxExpansionCount: 150 },
  { maxLength: Infinity, spacing: 8, stepEstimate: 30, maxExpansionCount: 3000 },
  { maxLength: Infinity, spacing: 1, stepEstimate: 30, maxExpansionCount: 20_000 },
];
const THOROUGH_LEVEL = { maxLength: Infinity, spacing: 2, stepEstimate: 11, maxExpansionCount: 3000 };

/** The limit of each search after the budget is spent. It suffices for an unobstructed line. */
const MIN_EXPANSION_COUNT = 100;
/** The work around one search takes about as long as this many expansions. */
const SETUP_EXPANSION_COUNT = 30;

function getSearchLevels({ expansionCount, optimizationLimit }: SearchBudget) {
  const maxExpansionCount = Math.min(optimizationLimit - expansionCount, THOROUGH_LEVEL.maxExpansionCount);
  return maxExpansionCount < MIN_EXPANSION_COUNT
    ? SEARCH_LEVELS
    : [{ ...THOROUGH_LEVEL, maxExpansionCount }, ...SEARCH_LEVELS];
}

function refinePath(grid: RoutingGrid, netId: number, path: readonly Point[]): readonly Point[] {
  const refinedPath = centerJogs(grid, netId, removeCorners(grid, netId, path));
  // The path is not on the grid yet, so its cost does not show that a moved segment touches another one.
  return hasSelfContact(refinedPath) ? path : refinedPath;
}

/** Returns the vertices of a path from the source to the target, or undefined when the bounded search finds none. */
export function findPath({ grid, budget }: SearchContext, request: SearchRequest): readonly Point[] | undefined {
  const { netId, source, target, canOverlapNet } = request;
  const plan = planSearch(grid, source.goals, target.goals);
  if (!plan) return undefined;
  for (const level of getSearchLevels(budget)) {
    if (plan.estimatedLength > level.maxLength) continue;
    const turnLines = createTurnLines(grid, plan, level.spacing);
    const { path, expansionCount } = runAStar(grid, {
      netId,
      starts: source.starts ?? getBranchStarts(grid, netId, plan.origins, turnLines),
      target,
      canOverlapNet,
      estimateCosts: createHeuristic(plan.goals, plan.barriers, level.stepEstimate),
      turnLines,
      maxExpansionCount: clamp(
        budget.searchLimit - budget.expansionCount,
        MIN_EXPANSION_COUNT,
        level.maxExpansionCount,
      ),
    });
    budget.expansionCount += SETUP_EXPANSION_COUNT + expansionCount;
    if (path) return refinePath(grid, netId, path);
  }
  return undefined;
}
