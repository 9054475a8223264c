import { type Box, expandBox, getIntersectionBox } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import {
  AXES,
  type Direction,
  getDirection,
  HORIZONTAL,
  HORIZONTAL_BRANCHES,
  OPPOSITE_DIRECTIONS,
  VERTICAL_BRANCHES,
} from "./directions";

export const FREE = 0;
export const OBSTACLE = 0xffff;

/**
 * Occupancy of a sheet. A cell is the index of a grid point, in row-major order. Each cell has a horizontal and a
 * vertical track, at index `2 * cell + axis`, so `track ^ 1` is the perpendicular track and `track >> 1` the cell.
 * A straight line occupies one track, and a corner or junction both. Two nets can therefore meet only as a crossing.
 */
export interface RoutingGrid {
  /** In sheet units, with its edges on the grid. */
  readonly area: Box;
  readonly columnCount: number;
  readonly rowCount: number;
  /** The difference between a cell and its neighbor, by Direction. */
  readonly cellSteps: readonly [number, number, number, number];
  /** By track: FREE, OBSTACLE or a net id. */
  readonly owners: Uint16Array;
  /** By track: the extra cost of a line on it. */
  readonly penalties: Uint8Array;
  /** By cell: the branch mask of the lines of all nets. */
  readonly branches: Uint8Array;
  /** The cells that each symbol covers. */
  readonly symbolRanges: readonly CellRange[];
}

/** A rectangle of cells. All four limits are inclusive. */
export interface CellRange {
  readonly firstColumn: number;
  readonly lastColumn: number;
  readonly firstRow: number;
  readonly lastRow: number;
}

/** A horizontal or vertical run of two or more cells. */
export interface CellSegment {
  readonly startCell: number;
  readonly endCell: number;
  readonly direction: Direction;
}

/** The outermost cells are obstacles, so every cell that a line can reach has four neighbors. */
export function createEmptyGrid(area: Box): RoutingGrid {
  const columnCount = Math.round(area.width / GRID_STEP) + 1;
  const rowCount = Math.round(area.height / GRID_STEP) + 1;
  const tracksPerRow = 2 * columnCount;
  const owners = new Uint16Array(tracksPerRow * rowCount);
  owners.fill(OBSTACLE, 0, tracksPerRow).fill(OBSTACLE, -tracksPerRow);
  for (let rowStart = tracksPerRow; rowStart < owners.length; rowStart += tracksPerRow) {
    owners.fill(OBSTACLE, rowStart - 2, rowStart + 2);
  }
  return {
    area,
    columnCount,
    rowCount,
    cellSteps: [1, columnCount, -1, -columnCount],
    owners,
    penalties: new Uint8Array(owners.length),
    branches: new Uint8Array(columnCount * rowCount),
    symbolRanges: [],
  };
}

/** `point` must be a grid point inside the grid's area. */
export function getCell({ area, columnCount }: RoutingGrid, point: Point): number {
  // `| 0` stores the quotient as an integer, which an interpreter adds faster than a floating-point number.
  return (((point.y - area.y) * columnCount + point.x - area.x) / GRID_STEP) | 0;
}

/** Returns a grid for `area` with the cells that it has in common with `grid`, except the outermost cells of both. */
export function resizeGrid(grid: RoutingGrid, area: Box): RoutingGrid {
  const resizedGrid = createEmptyGrid(area);
  const commonArea = getIntersectionBox(expandBox(grid.area, -GRID_STEP), expandBox(area, -GRID_STEP));
  if (!commonArea) return resizedGrid;
  const { x, width } = commonArea;
  for (let y = commonArea.y; y <= commonArea.y + commonArea.height; y += GRID_STEP) {
    const startCell = getCell(grid, { x, y });
    const stopCell = startCell + width / GRID_STEP + 1;
    const targetCell = getCell(resizedGrid, { x, y });
    resizedGrid.owners.set(grid.owners.subarray(2 * startCell, 2 * stopCell), 2 * targetCell);
    resizedGrid.penalties.set(grid.penalties.subarray(2 * startCell, 2 * stopCell), 2 * targetCell);
    resizedGrid.branches.set(grid.branches.subarray(startCell, stopCell), targetCell);
  }
  return resizedGrid;
}

export function getCellPoint({ area, columnCount }: RoutingGrid, cell: number): Point {
  return { x: area.x + (cell % columnCount) * GRID_STEP, y: area.y + Math.floor(cell / columnCount) * GRID_STEP };
}

export function getTrack(cell: number, direction: Direction): number {
  return 2 * cell + AXES[direction];
}

export function isTrackAvailable({ owners }: RoutingGrid, netId: number, track: number): boolean {
  return owners[track] === FREE || owners[track] === netId;
}

/** Returns the branch mask of one net at `cell`, without the branches of a net that crosses it there. */
export function getNetBranches({ owners, branches }: RoutingGrid, netId: number, cell: number): number {
  const horizontalMask = owners[2 * cell] === netId ? HORIZONTAL_BRANCHES : 0;
  const verticalMask = owners[2 * cell + 1] === netId ? VERTICAL_BRANCHES : 0;
  return (branches[cell] ?? 0) & (horizontalMask | verticalMask);
}

/** `path` must be orthogonal, on the grid and inside the grid's area. */
export function getCellSegments(grid: RoutingGrid, path: readonly Point[]): CellSegment[] {
  const segments: CellSegment[] = [];
  let start: Point | undefined;
  let startCell = 0;
  for (const end of path) {
    const endCell = getCell(grid, end);
    if (start && startCell !== endCell) segments.push({ startCell, endCell, direction: getDirection(start, end) });
    start = end;
    startCell = endCell;
  }
  return segments;
}

export function occupySegments(
  { owners, branches, cellSteps }: RoutingGrid,
  netId: number,
  segments: readonly CellSegment[],
): void {
  for (const { startCell, endCell, direction } of segments) {
    const axis = AXES[direction];
    const cellStep = cellSteps[direction];
    const backwardBit = 1 << OPPOSITE_DIRECTIONS[direction];
    let branchMask = 1 << direction;
    for (let cell = startCell; cell !== endCell; cell += cellStep) {
      owners[2 * cell + axis] = netId;
      branches[cell] = (branches[cell] ?? 0) | branchMask;
      branchMask |= backwardBit;
    }
    owners[2 * endCell + axis] = netId;
    branches[endCell] = (branches[endCell] ?? 0) | backwardBit;
  }
}

export function occupyPath(grid: RoutingGrid, netId: number, path: readonly Point[]): void {
  occupySegments(grid, netId, getCellSegments(grid, path));
}

/** Like occupyPath, for a path that may overlap its net. Returns a function that restores the cells of `path`. */
export function occupyPathReversibly(grid: RoutingGrid, netId: number, path: readonly Point[]): () => void {
  const { owners, branches, cellSteps } = grid;
  const savedTracks: { track: number; owner: number; branchMask: number }[] = [];
  for (const { startCell, endCell, direction } of getCellSegments(grid, path)) {
    for (let cell = startCell; cell !== endCell + cellSteps[direction]; cell += cellSteps[direction]) {
      const track = getTrack(cell, direction);
      savedTracks.push({ track, owner: owners[track] ?? FREE, branchMask: branches[cell] ?? 0 });
    }
  }
  occupyPath(grid, netId, path);
  return () => {
    for (const { track, owner, branchMask } of savedTracks) {
      owners[track] = owner;
      branches[track >> 1] = branchMask;
    }
  };
}

/** Frees every track of `path`, including those that it shares with other lines of its net. */
export function clearPath(grid: RoutingGrid, path: readonly Point[]): void {
  const { owners, branches, cellSteps } = grid;
  for (const { startCell, endCell, direction } of getCellSegments(grid, path)) {
    const axis = AXES[direction];
    const cellStep = cellSteps[direction];
    const perpendicularMask = axis === HORIZONTAL ? VERTICAL_BRANCHES : HORIZONTAL_BRANCHES;
    for (let cell = startCell; cell !== endCell + cellStep; cell += cellStep) {
      owners[2 * cell + axis] = FREE;
      branches[cell] = (branches[cell] ?? 0) & perpendicularMask;
    }
  }
}

function removeBranch({ owners, branches }: RoutingGrid, cell: number, direction: Direction): void {
  const branchMask = (branches[cell] ?? 0) & ~(1 << direction);
  const track = getTrack(cell, direction);
  const isPort = owners[track ^ 1] === OBSTACLE;
  branches[cell] = branchMask;
  if (!isPort && !(branchMask & (1 << OPPOSITE_DIRECTIONS[direction]))) owners[track] = FREE;
}

/** `path` must share no stretch with another path on the grid. */
export function releasePath(grid: RoutingGrid, path: readonly Point[]): void {
  for (const { startCell, endCell, direction } of getCellSegments(grid, path)) {
    const cellStep = grid.cellSteps[direction];
    for (let cell = startCell; cell !== endCell; cell += cellStep) {
      removeBranch(grid, cell, direction);
      removeBranch(grid, cell + cellStep, OPPOSITE_DIRECTIONS[direction]);
    }
  }
}
