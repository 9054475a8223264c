import { clamp, partition } from "es-toolkit";
import { STEP_COST } from "./costs";
import { X_STEPS, Y_STEPS } from "./directions";
import { getRangeDistance, type Goal } from "./goal";
import type { CellRange, RoutingGrid } from "./grid";
import { CLEARANCE_STEP_COUNT, createHeuristic } from "./heuristic";

/** The parts of the two ends, and the symbols between them, that guide one search. */
interface SearchPlan {
  /** The parts of the source that are nearest to the target, nearest first. */
  readonly origins: readonly [Goal, ...Goal[]];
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

// Each origin adds starts to a search, and each goal and barrier adds work to every step.
const MAX_ORIGIN_COUNT = 4;
const MAX_GOAL_COUNT = 3;
const MAX_INNER_BARRIER_COUNT = 2;
/** In grid steps. Any part of the target can end a search, but only parts this near steer it, besides the nearest. */
const MAX_EXTRA_GOAL_DISTANCE = 40;
/** Bounds the comparison of two very large components. */
const MAX_COMPARED_ORIGIN_COUNT = 40;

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

function selectNearestGoals(goals: readonly Goal[], reference: Goal, count: number): Goal[] {
  return goals
    .map((goal) => ({ goal, distance: getRangeDistance(goal, reference) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, count)
    .map(({ goal }) => goal);
}

function findNearestPair(sourceGoals: readonly Goal[], targetGoals: readonly Goal[]) {
  let nearestPair: { origin: Goal; goal: Goal; distance: number } | undefined;
  for (const origin of sourceGoals.slice(0, MAX_COMPARED_ORIGIN_COUNT)) {
    for (const goal of targetGoals) {
      const distance = getRangeDistance(origin, goal);
      if (!nearestPair || distance < nearestPair.distance) nearestPair = { origin, goal, distance };
    }
  }
  return nearestPair;
}

/** Returns undefined when either list is empty. */
export function planSearch(
  grid: RoutingGrid,
  sourceGoals: readonly Goal[],
  targetGoals: readonly Goal[],
): SearchPlan | undefined {
  const nearestPair = findNearestPair(sourceGoals, targetGoals);
  if (!nearestPair) return undefined;

  const { origin, goal } = nearestPair;
  const otherOrigins = selectNearestGoals(sourceGoals, goal, MAX_ORIGIN_COUNT).filter((other) => other !== origin);
  const nearbyGoals = targetGoals.filter(
    (other) => other !== goal && getRangeDistance(other, origin) <= MAX_EXTRA_GOAL_DISTANCE,
  );
  const barriers = findBarriers(grid, origin, goal);
  const column = clamp(goal.firstColumn, origin.firstColumn, origin.lastColumn);
  const row = clamp(goal.firstRow, origin.firstRow, origin.lastRow);
  return {
    origins: [origin, ...otherOrigins],
    goals: [goal, ...selectNearestGoals(nearbyGoals, origin, MAX_GOAL_COUNT - 1)],
    barriers,
    estimatedLength: Math.min(...createHeuristic([goal], barriers, STEP_COST)(column, row)) / STEP_COST,
  };
}

function createLattice(lineCount: number, anchor: number, spacing: number): Uint8Array {
  const flags = new Uint8Array(lineCount);
  for (let index = anchor % spacing; index < lineCount; index += spacing) flags[index] = 1;
  return flags;
}

/** A turn one step from `origin` can save a jog toward a line, a bend, or a port two rows or columns away. */
function canEarlyTurnSaveJog(origin: Goal, { entryDirection, firstColumn, firstRow }: Goal): boolean {
  if (entryDirection === undefined) return true;
  const gap =
    (firstColumn - origin.firstColumn) * X_STEPS[entryDirection] +
    (firstRow - origin.firstRow) * Y_STEPS[entryDirection];
  return gap === 2;
}

/** Returns every `spacing`-th line, and the lines through and around the ends and barriers of `plan`. */
export function createTurnLines({ columnCount, rowCount }: RoutingGrid, plan: SearchPlan, spacing: number): TurnLines {
  const {
    origins: [origin],
    goals,
    barriers,
  } = plan;
  const columns = createLattice(columnCount, origin.firstColumn, spacing);
  const rows = createLattice(rowCount, origin.firstRow, spacing);
  function addOutline(range: CellRange, margin: number): void {
    columns[range.firstColumn - margin] = 1;
    columns[range.lastColumn + margin] = 1;
    rows[range.firstRow - margin] = 1;
    rows[range.lastRow + margin] = 1;
  }
  for (const range of [origin, ...goals]) addOutline(range, 0);
  if (goals.every((goal) => canEarlyTurnSaveJog(origin, goal))) addOutline(origin, 1);
  for (const range of [origin, ...goals, ...barriers]) addOutline(range, CLEARANCE_STEP_COUNT);
  return { columns, rows };
}
