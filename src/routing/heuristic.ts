import { BEND_COST, STEP_COST } from "./costs";
import { type Direction, DIRECTIONS, OPPOSITE_DIRECTIONS, X_STEPS, Y_STEPS } from "./directions";
import type { Goal } from "./goal";
import type { CellRange } from "./grid";

/** Indexed by Direction. */
export type DirectionCosts = readonly [right: number, down: number, left: number, up: number];

/** Estimates the remaining cost of a line that leaves (column, row) in each direction. */
export type Heuristic = (column: number, row: number) => DirectionCosts;

/** The distance in grid steps at which a line passes a symbol where there is room. */
export const CLEARANCE_STEP_COUNT = 2;

/** Returns the cost of the corners and overshoot on the way to a goal whose offset has the given signs. */
function getShapeCost(
  columnSign: number,
  rowSign: number,
  direction: Direction,
  entryDirection: Direction | undefined,
): number {
  const forwardSign = columnSign * X_STEPS[direction] + rowSign * Y_STEPS[direction];
  const isAligned = columnSign === X_STEPS[direction] && rowSign === Y_STEPS[direction];
  if (isAligned && (entryDirection ?? direction) === direction) return 0;
  if (entryDirection === undefined) return (forwardSign >= 0 ? 1 : 2) * BEND_COST;

  const isInFrontOfPort = columnSign * X_STEPS[entryDirection] + rowSign * Y_STEPS[entryDirection] > 0;
  const overshootCost = isInFrontOfPort ? 0 : 2 * CLEARANCE_STEP_COUNT * STEP_COST;
  if (direction === entryDirection) return overshootCost + (isInFrontOfPort ? 2 : 4) * BEND_COST;
  if (direction === OPPOSITE_DIRECTIONS[entryDirection]) return overshootCost + 2 * BEND_COST;
  return overshootCost + (isInFrontOfPort && forwardSign > 0 ? 1 : 3) * BEND_COST;
}

const SIGNS = [-1, 0, 1];

/** For each entry direction, getShapeCost at index `12 * (columnSign + 1) + 4 * (rowSign + 1) + direction`. */
const SHAPE_COSTS = new Map(
  [...DIRECTIONS, undefined].map((entryDirection) => [
    entryDirection,
    SIGNS.flatMap((columnSign) =>
      SIGNS.flatMap((rowSign) =>
        DIRECTIONS.map((direction) => getShapeCost(columnSign, rowSign, direction, entryDirection)),
      ),
    ),
  ]),
);

function createGoalHeuristic(goal: Goal, barriers: readonly CellRange[], stepCost: number): Heuristic {
  const { firstColumn, lastColumn, firstRow, lastRow } = goal;
  const shapeCosts = SHAPE_COSTS.get(goal.entryDirection) ?? [];

  return (column, row) => {
    const left = column > lastColumn ? lastColumn : column;
    const right = column < firstColumn ? firstColumn : column;
    const top = row > lastRow ? lastRow : row;
    const bottom = row < firstRow ? firstRow : row;

    // A barrier that cuts across the rectangle between the cell and the goal forces a detour around its nearer end.
    let columnDetour = 0;
    let rowDetour = 0;
    // A for...of loop would allocate an iterator for each expansion.
    for (let index = 0, barrier = barriers[0]; barrier; barrier = barriers[++index]) {
      if (top <= barrier.firstRow && barrier.lastRow <= bottom) {
        const detour = Math.min(left - barrier.firstColumn, barrier.lastColumn - right) + CLEARANCE_STEP_COUNT;
        if (detour > columnDetour) columnDetour = detour;
      } else if (left <= barrier.firstColumn && barrier.lastColumn <= right) {
        const detour = Math.min(top - barrier.firstRow, barrier.lastRow - bottom) + CLEARANCE_STEP_COUNT;
        if (detour > rowDetour) rowDetour = detour;
      }
    }

    const lengthCost = (right - left + bottom - top + 2 * (columnDetour + rowDetour)) * stepCost;
    const horizontalCost = rowDetour > 0 ? lengthCost + 2 * BEND_COST : lengthCost;
    const verticalCost = columnDetour > 0 ? lengthCost + 2 * BEND_COST : lengthCost;
    const shapeIndex = (left < column ? 0 : right > column ? 24 : 12) + (top < row ? 0 : bottom > row ? 8 : 4);
    return [
      horizontalCost + (shapeCosts[shapeIndex] ?? 0),
      verticalCost + (shapeCosts[shapeIndex + 1] ?? 0),
      horizontalCost + (shapeCosts[shapeIndex + 2] ?? 0),
      verticalCost + (shapeCosts[shapeIndex + 3] ?? 0),
    ];
  };
}

function combineHeuristics(estimateFirst: Heuristic, estimateSecond: Heuristic): Heuristic {
  return (column, row) => {
    const first = estimateFirst(column, row);
    const second = estimateSecond(column, row);
    return [
      Math.min(first[0], second[0]),
      Math.min(first[1], second[1]),
      Math.min(first[2], second[2]),
      Math.min(first[3], second[3]),
    ];
  };
}

/** Estimates the cost to the cheapest of `goals`, which must not be empty, on a grid that holds only `barriers`. */
export function createHeuristic(goals: readonly Goal[], barriers: readonly CellRange[], stepCost: number): Heuristic {
  return goals.map((goal) => createGoalHeuristic(goal, barriers, stepCost)).reduce(combineHeuristics);
}
