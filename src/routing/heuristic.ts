import { BEND_COST } from "./costs";
import { type Direction, OPPOSITE_DIRECTIONS, X_STEPS, Y_STEPS } from "./directions";
import type { RoutingGrid } from "./grid";

/** A cell or a straight run of cells that a search steers toward, as an inclusive range of columns and rows. */
export interface Goal {
  readonly firstColumn: number;
  readonly lastColumn: number;
  readonly firstRow: number;
  readonly lastRow: number;
  /** The direction in which a line enters a port. Undefined for any other goal. */
  readonly entryDirection: Direction | undefined;
}

/** A line that approaches a port from behind passes it by two grid steps and returns. */
const OVERSHOOT_STEP_COUNT = 4;

export function createGoal(
  { columnCount }: RoutingGrid,
  startCell: number,
  endCell = startCell,
  entryDirection?: Direction,
): Goal {
  const firstCell = Math.min(startCell, endCell);
  const lastCell = Math.max(startCell, endCell);
  return {
    firstColumn: firstCell % columnCount,
    lastColumn: lastCell % columnCount,
    firstRow: Math.floor(firstCell / columnCount),
    lastRow: Math.floor(lastCell / columnCount),
    entryDirection,
  };
}

/** Returns the Manhattan distance in grid steps. */
export function getGoalDistance(first: Goal, second: Goal): number {
  return (
    Math.max(0, first.firstColumn - second.lastColumn, second.firstColumn - first.lastColumn) +
    Math.max(0, first.firstRow - second.lastRow, second.firstRow - first.lastRow)
  );
}

/** Estimates the cost of reaching `goal` on an empty grid, for a line that enters (column, row) in `direction`. */
export function estimateCost(goal: Goal, column: number, row: number, direction: Direction, stepCost: number): number {
  const { firstColumn, lastColumn, firstRow, lastRow, entryDirection } = goal;
  const columnOffset = column < firstColumn ? firstColumn - column : column > lastColumn ? lastColumn - column : 0;
  const rowOffset = row < firstRow ? firstRow - row : row > lastRow ? lastRow - row : 0;
  const distance = Math.abs(columnOffset) + Math.abs(rowOffset);
  const forwardDistance = columnOffset * X_STEPS[direction] + rowOffset * Y_STEPS[direction];
  const isStraightAhead = forwardDistance === distance;

  if (isStraightAhead && (entryDirection ?? direction) === direction) return distance * stepCost;
  if (entryDirection === undefined) return distance * stepCost + (forwardDistance >= 0 ? 1 : 2) * BEND_COST;

  const isInFrontOfPort = columnOffset * X_STEPS[entryDirection] + rowOffset * Y_STEPS[entryDirection] > 0;
  const lengthCost = (isInFrontOfPort ? distance : distance + OVERSHOOT_STEP_COUNT) * stepCost;
  if (direction === entryDirection) return lengthCost + (isInFrontOfPort ? 2 : 4) * BEND_COST;
  if (direction === OPPOSITE_DIRECTIONS[entryDirection]) return lengthCost + (isStraightAhead ? 4 : 2) * BEND_COST;
  return lengthCost + (isInFrontOfPort && forwardDistance >= 0 ? 1 : 3) * BEND_COST;
}
