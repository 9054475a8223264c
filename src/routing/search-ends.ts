import type { Point } from "@/geometry/point";
import { getJunctionCost, getTrackCost, TEE_OFFSET_COST } from "./costs";
import { DIRECTIONS } from "./directions";
import { getCell, getNetBranches, getTrack, isTrackAvailable, type RoutingGrid } from "./grid";
import { createGoal, getRangeDistance, type Goal } from "./heuristic";
import type { NetComponent } from "./net-tree";
import type { SearchStart, SearchTarget } from "./search";

/** Returns each way in which a new line can branch off `component`. */
export function getComponentStarts(grid: RoutingGrid, netId: number, component: NetComponent): SearchStart[] {
  const starts: SearchStart[] = [];
  for (const cell of component.cells) {
    const branchMask = getNetBranches(grid, netId, cell);
    const junctionCost = getJunctionCost(grid, netId, cell);
    for (const direction of DIRECTIONS) {
      if (branchMask & (1 << direction)) continue;
      const track = getTrack(cell, direction);
      if (!isTrackAvailable(grid, netId, track)) continue;
      starts.push({ cell, direction, cost: junctionCost + getTrackCost(grid, netId, track) });
    }
  }
  return starts;
}

interface JoinParameters {
  readonly netId: number;
  readonly targetGoals: readonly Goal[];
  readonly isTargetCell: (cell: number) => boolean;
  readonly teePoint: Point | undefined;
}

/** Returns the target of a line that joins a component: at `teePoint` if there is one, and otherwise at any good point. */
export function createJoinTarget(grid: RoutingGrid, parameters: JoinParameters): SearchTarget {
  const { netId, targetGoals, isTargetCell, teePoint } = parameters;
  const teeGoal = teePoint && createGoal(grid, getCell(grid, teePoint));
  return {
    goals: teeGoal ? [teeGoal] : targetGoals,
    getEndCost: (cell) => {
      if (!isTargetCell(cell)) return undefined;
      const teeOffset = teeGoal ? getRangeDistance(teeGoal, createGoal(grid, cell)) : 0;
      return getJunctionCost(grid, netId, cell) + teeOffset * TEE_OFFSET_COST;
    },
  };
}
