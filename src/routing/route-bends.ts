import { minBy } from "es-toolkit";
import type { Point } from "@/geometry/point";
import { simplifyOrthogonalPolyline } from "@/geometry/polyline";
import type { PortGeometry } from "@/project/symbol-geometry";
import { LOOP_COST } from "./costs";
import { type Direction, EXIT_DIRECTIONS, LEFT_TURNS, RIGHT_TURNS } from "./directions";
import { createGoal, findRangeAtCell, getRangeDistance, type Goal } from "./goal";
import { getCell, getCellSegments, getTrack, isTrackAvailable, occupyPathReversibly, type RoutingGrid } from "./grid";
import { createHeuristic } from "./heuristic";
import { createPortTree, getTreePath, type NetTree, traceNetTree } from "./net-tree";
import type { RouteTask } from "./route-task";
import { isWellFormedRoute } from "./route-validation";
import { findPath, type SearchContext } from "./search";
import { createJoinTarget, type SearchSource, type SearchStart, type SearchTarget } from "./search-ends";

/** Returns the ways to leave a bend that was entered in `direction`. A turn is free: the user expects one there. */
function getBendStarts(grid: RoutingGrid, netId: number, cell: number, direction: Direction): SearchStart[] {
  return [direction, LEFT_TURNS[direction], RIGHT_TURNS[direction]]
    .filter((exit) =>
      [cell, cell + grid.cellSteps[exit]].every((exitCell) => isTrackAvailable(grid, netId, getTrack(exitCell, exit))),
    )
    .map((exit) => ({ cell, direction: exit, cost: 0 }));
}

/** The end cost prefers a direction from which the next leg can continue to `nextGoals` with few corners. */
function createBendTarget(
  grid: RoutingGrid,
  netId: number,
  bendCell: number,
  nextGoals: readonly Goal[],
): SearchTarget {
  const goal = createGoal(grid, bendCell);
  const nextGoal = minBy(nextGoals, (candidate) => getRangeDistance(candidate, goal)) ?? goal;
  const cornerCosts = createHeuristic([nextGoal], [], 0)(goal.firstColumn, goal.firstRow);
  return {
    goals: [goal],
    bendCell,
    getEndCost: (cell, direction) => {
      const starts = cell === bendCell ? getBendStarts(grid, netId, cell, direction) : [];
      if (starts.length === 0) return undefined;
      const track = getTrack(cell, direction);
      const closesLoop = grid.owners[track] !== netId && grid.owners[track ^ 1] === netId;
      return Math.min(...starts.map((start) => cornerCosts[start.direction])) + (closesLoop ? LOOP_COST : 0);
    },
  };
}

/** Omits each bend that coincides with the previous bend or with a port. */
export function getBendCells(grid: RoutingGrid, { from, to, connection }: RouteTask): number[] {
  const portCells = [getCell(grid, from), getCell(grid, to)];
  return connection.bends
    .map((bend) => getCell(grid, bend))
    .filter((cell, index, cells) => cell !== cells[index - 1] && !portCells.includes(cell));
}

/** Returns the lines that the leg between `port` and `bendCell` can tee into, which is none if the bend lies on them. */
function getEndTree(grid: RoutingGrid, netId: number, port: PortGeometry, bendCell: number | undefined): NetTree {
  const tree = traceNetTree(grid, netId, port);
  return bendCell === undefined || findRangeAtCell(grid, tree.edges, bendCell) ? createPortTree(grid, port) : tree;
}

/** Returns an empty route when `path` does not lead from `fromTree` to `toTree`. */
function extendToPorts(grid: RoutingGrid, path: readonly Point[], fromTree: NetTree, toTree: NetTree): Point[] {
  const start = path[0];
  const end = path.at(-1);
  if (!start || !end || !findRangeAtCell(grid, toTree.edges, getCell(grid, end))) return [];
  return simplifyOrthogonalPolyline([
    ...getTreePath(grid, fromTree, fromTree.rootCell, getCell(grid, start)),
    ...path,
    ...getTreePath(grid, toTree, getCell(grid, end), toTree.rootCell),
  ]);
}

/** Routes a connection one leg at a time, from bend to bend, and adds the route to the grid. */
export function routeThroughBends(context: SearchContext, task: RouteTask): Point[] | undefined {
  const { grid } = context;
  const { connection, netId, from, to, teePoint } = task;
  const bendCells = getBendCells(grid, task);
  const fromTree = getEndTree(grid, netId, from, bendCells[0]);
  const toTree = getEndTree(grid, netId, to, bendCells.at(-1));
  const path: Point[] = [];
  const rollbacks: (() => void)[] = [];

  function createLegTarget(legIndex: number): SearchTarget {
    const bendCell = bendCells[legIndex];
    if (bendCell === undefined) {
      const isTargetCell = (cell: number) => findRangeAtCell(grid, toTree.edges, cell) !== undefined;
      return createJoinTarget(grid, {
        netId,
        goals: toTree.edges,
        isTargetCell,
        port: to,
        lineType: connection.lineType,
        teePoint,
      });
    }
    const nextBendCell = bendCells[legIndex + 1];
    const nextGoals =
      nextBendCell === undefined ? createLegTarget(legIndex + 1).goals : [createGoal(grid, nextBendCell)];
    return createBendTarget(grid, netId, bendCell, nextGoals);
  }

  const portStart = { cell: fromTree.rootCell, direction: EXIT_DIRECTIONS[from.side], cost: 0 };
  let source: SearchSource = { goals: fromTree.edges, starts: fromTree.parents.size > 1 ? undefined : [portStart] };
  for (let legIndex = 0; legIndex <= bendCells.length; legIndex++) {
    const leg = findPath(context, { netId, source, target: createLegTarget(legIndex), canOverlapNet: true });
    const lastSegment = leg && getCellSegments(grid, leg).at(-1);
    if (!lastSegment) break;
    rollbacks.unshift(occupyPathReversibly(grid, netId, leg));
    path.push(...leg);
    const { endCell, direction } = lastSegment;
    source = { goals: [createGoal(grid, endCell)], starts: getBendStarts(grid, netId, endCell, direction) };
  }

  const route = extendToPorts(grid, path, fromTree, toTree);
  if (isWellFormedRoute(route, task, connection.bends)) return route;
  for (const rollBack of rollbacks) rollBack();
  return undefined;
}
