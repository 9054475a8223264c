import { sumBy } from "es-toolkit";
import type { Point } from "@/geometry/point";
import { type AStarProblem, runAStar } from "./a-star";
import { centerJogs } from "./center-jogs";
import { hasSelfContact } from "./contact";
import { isEnclosed } from "./enclosure";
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

/** A higher `stepEstimate` and a wider `spacing` both expand fewer nodes and may miss the cheapest path. */
interface SearchLevel {
  /** Grid steps between turn lines. */
  readonly spacing: number;
  /** The heuristic's cost for each remaining step, where STEP_COST would be exact. */
  readonly stepEstimate: number;
  readonly maxExpansionCount: number;
  /** A search skips the level when it allows fewer expansions than this for each grid step of the estimated length. */
  readonly minExpansionsPerStep: number;
}

const THOROUGH_LEVEL = { spacing: 2, stepEstimate: 11, maxExpansionCount: 3000, minExpansionsPerStep: 6 };
/** Spares a long line on a small sheet the detours of a fast level, when the thorough level runs out of budget. */
const INTERMEDIATE_LEVEL = { spacing: 4, stepEstimate: 16, maxExpansionCount: 1500, minExpansionsPerStep: 2 };
const FAST_LEVELS = [
  { spacing: 4, stepEstimate: 20, maxExpansionCount: 60, minExpansionsPerStep: 1.5 },
  { spacing: 12, stepEstimate: 40, maxExpansionCount: 3000, minExpansionsPerStep: 0 },
];
/** The first finds a long way around a row of large symbols, and the second a way through a narrow gap. */
const FALLBACK_LEVELS = [
  { spacing: 16, stepEstimate: 35, maxExpansionCount: 30_000, minExpansionsPerStep: 0 },
  { spacing: 1, stepEstimate: 35, maxExpansionCount: 15_000, minExpansionsPerStep: 0 },
];
const FALLBACK_EXPANSION_COUNT = sumBy(FALLBACK_LEVELS, (level) => level.maxExpansionCount);
/** The rest of the budget is reserved for the fast levels, so that a few impossible lines cannot block the others. */
const FALLBACK_BUDGET_SHARE = 0.7;

/** The work around one search takes about as long as this many expansions. */
const SETUP_EXPANSION_COUNT = 30;

function getSearchLevels(budget: SearchBudget): SearchLevel[] {
  const { expansionCount, optimizationLimit, intermediateLimit, searchLimit } = budget;
  const limitLevel = (level: SearchLevel, limit: number): SearchLevel[] => {
    const maxExpansionCount = Math.min(limit - expansionCount, level.maxExpansionCount);
    return maxExpansionCount > SETUP_EXPANSION_COUNT ? [{ ...level, maxExpansionCount }] : [];
  };
  const levels = [
    ...limitLevel(THOROUGH_LEVEL, optimizationLimit),
    ...limitLevel(INTERMEDIATE_LEVEL, intermediateLimit),
    ...FAST_LEVELS,
  ];
  if (expansionCount + FALLBACK_EXPANSION_COUNT <= searchLimit * FALLBACK_BUDGET_SHARE) levels.push(...FALLBACK_LEVELS);
  return levels;
}

function refinePath(grid: RoutingGrid, netId: number, path: readonly Point[]): readonly Point[] {
  const refinedPath = centerJogs(grid, netId, removeCorners(grid, netId, path));
  // The path is not on the grid yet, so its cost does not show that a moved segment touches another one.
  return hasSelfContact(refinedPath) ? path : refinedPath;
}

/** Returns the vertices of a path from the source to the target, or undefined when the bounded search finds none. */
export function findPath(context: SearchContext, request: SearchRequest): readonly Point[] | undefined {
  const { grid, budget } = context;
  const { netId, source, target, canOverlapNet } = request;
  if (budget.expansionCount >= budget.searchLimit) return undefined;
  const [firstGoal, secondGoal] = target.goals;
  if (firstGoal && !secondGoal && isEnclosed(grid, netId, firstGoal)) return undefined;
  const plan = planSearch(grid, source.goals, target.goals);
  if (!plan) return undefined;
  for (const level of getSearchLevels(budget)) {
    if (plan.estimatedLength * level.minExpansionsPerStep > level.maxExpansionCount) continue;
    const turnLines = createTurnLines(grid, plan, level.spacing);
    const { path, expansionCount } = runAStar(grid, {
      netId,
      starts: source.starts ?? getBranchStarts(grid, netId, plan.origins, turnLines),
      target,
      canOverlapNet,
      estimateCosts: createHeuristic(plan.goals, plan.barriers, level.stepEstimate),
      turnLines,
      maxExpansionCount: level.maxExpansionCount,
    });
    budget.expansionCount += SETUP_EXPANSION_COUNT + expansionCount;
    if (path) return refinePath(grid, netId, path);
  }
  return undefined;
}
