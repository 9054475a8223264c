import type { Direction } from "./directions";
import type { CellRange, RoutingGrid } from "./grid";

/** A cell or a straight run of cells, at which a search starts or toward which it steers. */
export interface Goal extends CellRange {
  /** The direction in which a line enters a port. Undefined for any other goal. */
  readonly entryDirection: Direction | undefined;
}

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

export function findRangeAtCell<Range extends CellRange>(
  { columnCount }: RoutingGrid,
  ranges: readonly Range[],
  cell: number,
): Range | undefined {
  const column = cell % columnCount;
  const row = Math.floor(cell / columnCount);
  return ranges.find(
    (range) =>
      range.firstColumn <= column && column <= range.lastColumn && range.firstRow <= row && row <= range.lastRow,
  );
}
