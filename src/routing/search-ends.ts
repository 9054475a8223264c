import type { Point } from "@/geometry/point";
import type { PortGeometry } from "@/project/symbol-geometry";
import type { LineType } from "@/symbols/types";
import { getJunctionCost, getTrackCost, INDIRECT_JUNCTION_COST, MID_RUN_JUNCTION_COST, TEE_OFFSET_COST } from "./costs";
import { ALL_BRANCHES, type Direction, getBranchDirections, isStraightMask } from "./directions";
import { createGoal, getRangeDistance, type Goal } from "./goal";
import { getCell, getCellPoint, getNetBranches, getTrack, isTrackAvailable, type RoutingGrid } from "./grid";
import type { TurnLines } from "./search-plan";

/** A path may start at `cell` with a step in `direction`. */
export interface SearchStart {
  readonly cell: number;
  readonly direction: Direction;
  readonly cost: number;
}

export interface SearchSource {
  readonly goals: readonly Goal[];
  /** By default, a path may branch off `goals` in any free direction. */
  readonly starts?: readonly SearchStart[];
}

export interface SearchTarget {
  readonly goals: readonly Goal[];
  /** A cell outside the net at which the path may end. */
  readonly bendCell?: number;
  /** Called for `bendCell` and for cells of the net. Returns undefined where the path may not end. */
  readonly getEndCost: (cell: number, direction: Direction) => number | undefined;
}

/** Returns each way in which a new line can leave `origins` at one of their ends or on a turn line. */
export function getBranchStarts(
  grid: RoutingGrid,
  netId: number,
  origins: readonly Goal[],
  turnLines: TurnLines,
): SearchStart[] {
  const { columnCount } = grid;
  const cells = new Set<number>();
  for (const { firstColumn, lastColumn, firstRow, lastRow } of origins) {
    cells.add(firstRow * columnCount + firstColumn).add(lastRow * columnCount + lastColumn);
    for (let column = firstColumn + 1; column < lastColumn; column++) {
      if (turnLines.columns[column]) cells.add(firstRow * columnCount + column);
    }
    for (let row = firstRow + 1; row < lastRow; row++) {
      if (turnLines.rows[row]) cells.add(row * columnCount + firstColumn);
    }
  }

  const starts: SearchStart[] = [];
  for (const cell of cells) {
    const junctionCost = getJunctionCost(grid, netId, cell);
    for (const direction of getBranchDirections(ALL_BRANCHES & ~getNetBranches(grid, netId, cell))) {
      const track = getTrack(cell, direction);
      if (!isTrackAvailable(grid, netId, track)) continue;
      starts.push({ cell, direction, cost: junctionCost + getTrackCost(grid, netId, track) });
    }
  }
  return starts;
}

interface JoinParameters {
  readonly netId: number;
  readonly goals: readonly Goal[];
  readonly isTargetCell: (cell: number) => boolean;
  /** The port that the line leads to. */
  readonly port: PortGeometry;
  readonly lineType: LineType;
  readonly teePoint: Point | undefined;
}

/** Returns the target of a line that joins its net: at `teePoint` if there is one, and otherwise at any good point. */
export function createJoinTarget(
  grid: RoutingGrid,
  { netId, goals, isTargetCell, port, lineType, teePoint }: JoinParameters,
): SearchTarget {
  const teeGoal = teePoint && createGoal(grid, getCell(grid, teePoint));
  const portAxis = port.side === "top" || port.side === "bottom" ? "x" : "y";

  function getPositionCost(cell: number): number {
    if (teeGoal) return getRangeDistance(teeGoal, createGoal(grid, cell)) * TEE_OFFSET_COST;
    // A pilot or drain line is no main line, so it joins its net by the cheapest path.
    if (lineType !== "working") return 0;
    const isIndirect = getCellPoint(grid, cell)[portAxis] !== port[portAxis];
    const isMidRun = isStraightMask(getNetBranches(grid, netId, cell));
    return (isIndirect ? INDIRECT_JUNCTION_COST : 0) + (isMidRun ? MID_RUN_JUNCTION_COST : 0);
  }

  return {
    goals: teeGoal ? [teeGoal] : goals,
    getEndCost: (cell) => (isTargetCell(cell) ? getJunctionCost(grid, netId, cell) + getPositionCost(cell) : undefined),
  };
}
