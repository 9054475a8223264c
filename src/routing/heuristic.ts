import { BEND_COST } from "./costs";
import { type Direction, OPPOSITE_DIRECTIONS, X_STEPS, Y_STEPS } from "./directions";
import type { CellRange, RoutingGrid } from "./grid";

/** A cell or a straight run of cells that a search steers toward. */
export interface Goal extends CellRange {
  /** The direction in which a line enters a port. Undefined for any other goal. */
  readonly entryDirection: Direction | undefined;
}

/** Returns a cost estimate for a line that enters (column, row) in `direction`. */
export type Heuristic = (column: number, row: number, direction: Direction) => number;

/** The distance in grid steps at which a line passes a symbol where there is room. */
export const CLEARANCE_STEP_COUNT = 2;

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

/** Returns the Manhattan distance in grid steps, which is 0 for ranges that intersect. */
export function getRangeDistance(first: CellRange, second: CellRange): number {
  return (
    Math.max(0, first.firstColumn - second.lastColumn, second.firstColumn - first.lastColumn) +
    Math.max(0, first.firstRow - second.lastRow, second.firstRow - first.lastRow)
  );
}

/** Returns the extra steps of a line that must pass beyond `first` or `last` on its way between `low` and `high`. */
function getDetourLength(low: number, high: number, first: number, last: number): number {
  return 2 * (Math.min(low - first, last - high) + CLEARANCE_STEP_COUNT);
}

/** Estimates the steps and corners that remain to `goal` on a grid that holds nothing but `barriers`. */
export function createHeuristic(goal: Goal, barriers: readonly CellRange[], stepCost: number): Heuristic {
  const { firstColumn, lastColumn, firstRow, lastRow, entryDirection } = goal;

  function estimateDirectCost(columnOffset: number, rowOffset: number, direction: Direction): number {
    const distance = Math.abs(columnOffset) + Math.abs(rowOffset);
    const forwardDistance = columnOffset * X_STEPS[direction] + rowOffset * Y_STEPS[direction];
    if (forwardDistance === distance && (entryDirection ?? direction) === direction) return distance * stepCost;
    if (entryDirection === undefined) return distance * stepCost + (forwardDistance >= 0 ? 1 : 2) * BEND_COST;

    const isInFrontOfPort = columnOffset * X_STEPS[entryDirection] + rowOffset * Y_STEPS[entryDirection] > 0;
    const lengthCost = (isInFrontOfPort ? distance : distance + 2 * CLEARANCE_STEP_COUNT) * stepCost;
    if (direction === entryDirection) return lengthCost + (isInFrontOfPort ? 2 : 4) * BEND_COST;
    if (direction === OPPOSITE_DIRECTIONS[entryDirection]) return lengthCost + 2 * BEND_COST;
    return lengthCost + (isInFrontOfPort && forwardDistance >= 0 ? 1 : 3) * BEND_COST;
  }

  return (column, row, direction) => {
    const goalColumn = column < firstColumn ? firstColumn : column > lastColumn ? lastColumn : column;
    const goalRow = row < firstRow ? firstRow : row > lastRow ? lastRow : row;
    const left = column < goalColumn ? column : goalColumn;
    const right = column + goalColumn - left;
    const top = row < goalRow ? row : goalRow;
    const bottom = row + goalRow - top;

    let detourCost = 0;
    for (let index = 0, barrier = barriers[0]; barrier; barrier = barriers[++index]) {
      const separatesRows = top <= barrier.firstRow && barrier.lastRow <= bottom;
      if (separatesRows === (left <= barrier.firstColumn && barrier.lastColumn <= right)) continue;
      const detourLength = separatesRows
        ? getDetourLength(left, right, barrier.firstColumn, barrier.lastColumn)
        : getDetourLength(top, bottom, barrier.firstRow, barrier.lastRow);
      if (detourLength <= 0) continue;
      const needsSidestep = separatesRows === (X_STEPS[direction] === 0);
      detourCost = Math.max(detourCost, detourLength * stepCost + (needsSidestep ? 2 * BEND_COST : 0));
    }
    return detourCost + estimateDirectCost(goalColumn - column, goalRow - row, direction);
  };
}
