import { clamp, minBy, partition } from "es-toolkit";
import { STEP_COST } from "./costs";
import { DIRECTIONS } from "./directions";
import type { CellRange, RoutingGrid } from "./grid";
import { CLEARANCE_STEP_COUNT, createHeuristic, getRangeDistance, type Goal, type Heuristic } from "./heuristic";

/** The parts of the two ends, and the symbols between them, that guide one search. */
export interface SearchPlan {
  /** The part of the source that is nearest to the target. */
  readonly origin: Goal;
  readonly goals: readonly Goal[];
  readonly barriers: readonly CellRange[];
  /** In grid steps, with detours around `barriers`. */
  readonly estimatedLength: number;
}

/** Flags for the columns and the rows on which a search may turn. */
export interface TurnLines {
  readonly columns: Uint8Array;
  readonly rows: Uint8Array;
}

// Each goal and barrier adds work to every search step.
const MAX_GOAL_COUNT = 3;
const MAX_INNER_BARRIER_COUNT = 2;
/** In grid steps. Any part of the target can end a search, but only parts this near steer it, besides the nearest. */
const MAX_EXTRA_GOAL_DISTANCE = 40;

/** Returns the symbols at both ends and the largest symbols between them. */
function findBarriers(grid: RoutingGrid, origin: Goal, goal: Goal): CellRange[] {
  const left = Math.min(origin.lastColumn, goal.lastColumn);
  const right = Math.max(origin.firstColumn, goal.firstColumn);
  const top = Math.min(origin.lastRow, goal.lastRow);
  const bottom = Math.max(origin.firstRow, goal.firstRow);
  const [endRanges, innerRanges] = partition(
    grid.symbolRanges.filter(
      (range) =>
        range.firstColumn <= right && left <= range.lastColumn && range.firstRow <= bottom && top <= range.lastRow,
    ),
    (range) => getRangeDistance(range, origin) === 0 || getRangeDistance(range, goal) === 0,
  );
  const getSize = (range: CellRange) => range.lastColumn - range.firstColumn + range.lastRow - range.firstRow;
  innerRanges.sort((first, second) => getSize(second) - getSize(first));
  return [...endRanges.slice(0, 2), ...innerRanges.slice(0, MAX_INNER_BARRIER_COUNT)];
}

/** Returns undefined when either list is empty. */
export function planSearch(
  grid: RoutingGrid,
  sourceGoals: readonly Goal[],
  targetGoals: readonly Goal[],
): SearchPlan | undefined {
  const [nearestPair, ...otherPairs] = targetGoals
    .map((goal) => {
      const origin = minBy(sourceGoals, (sourceGoal) => getRangeDistance(sourceGoal, goal));
      return { goal, origin, distance: origin ? getRangeDistance(origin, goal) : 0 };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_GOAL_COUNT);
  if (!nearestPair?.origin) return undefined;

  const { origin, goal } = nearestPair;
  const extraGoals = otherPairs.filter(({ distance }) => distance <= MAX_EXTRA_GOAL_DISTANCE).map((pair) => pair.goal);
  const barriers = findBarriers(grid, origin, goal);
  const column = clamp(goal.firstColumn, origin.firstColumn, origin.lastColumn);
  const row = clamp(goal.firstRow, origin.firstRow, origin.lastRow);
  const estimatedCost = createHeuristic(goal, barriers, STEP_COST)(column, row, DIRECTIONS[0]);
  return { origin, goals: [goal, ...extraGoals], barriers, estimatedLength: estimatedCost / STEP_COST };
}

/** Returns the lowest estimate among the goals of `plan`. */
export function createPlanHeuristic({ goals, barriers }: SearchPlan, stepCost: number): Heuristic {
  return goals
    .map((goal) => createHeuristic(goal, barriers, stepCost))
    .reduce(
      (first, second) => (column, row, direction) =>
        Math.min(first(column, row, direction), second(column, row, direction)),
    );
}

function createLattice(lineCount: number, anchor: number, spacing: number): Uint8Array {
  const flags = new Uint8Array(lineCount);
  for (let index = anchor % spacing; index < lineCount; index += spacing) flags[index] = 1;
  return flags;
}

/** Returns every `spacing`-th line, and the lines through and around the ends and barriers of `plan`. */
export function createTurnLines({ columnCount, rowCount }: RoutingGrid, plan: SearchPlan, spacing: number): TurnLines {
  const { origin, goals, barriers } = plan;
  const columns = createLattice(columnCount, origin.firstColumn, spacing);
  const rows = createLattice(rowCount, origin.firstRow, spacing);
  function addOutline(range: CellRange, margin: number): void {
    columns[range.firstColumn - margin] = 1;
    columns[range.lastColumn + margin] = 1;
    rows[range.firstRow - margin] = 1;
    rows[range.lastRow + margin] = 1;
  }
  for (const range of [origin, ...goals]) addOutline(range, 0);
  for (const range of [origin, ...goals, ...barriers]) addOutline(range, CLEARANCE_STEP_COUNT);
  return { columns, rows };
}
