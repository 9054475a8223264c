import type { Point } from "@/geometry/point";
import { simplifyOrthogonalPolyline } from "@/geometry/polyline";
import type { PortGeometry } from "@/project/symbol-geometry";
import { EXIT_DIRECTIONS, getBranchDirections, isStraightMask, OPPOSITE_DIRECTIONS } from "./directions";
import { getCell, getCellPoint, getNetBranches, type RoutingGrid } from "./grid";
import { createGoal, type Goal } from "./heuristic";

/** A connected part of a net: lines that touch each other, or a single port that has no line. */
export interface NetComponent {
  readonly cells: readonly number[];
  /** The straight runs of the lines, or the port. */
  readonly goals: readonly Goal[];
}

/** A spanning tree of a component. Its vertices are the ports, corners and junctions. */
export interface NetTree extends NetComponent {
  readonly rootCell: number;
  /** For each cell, the next vertex toward the root. The root maps to undefined. */
  readonly parents: ReadonlyMap<number, number | undefined>;
}

/** Returns a tree that holds only `port`. */
export function createPortTree(grid: RoutingGrid, port: PortGeometry): NetTree {
  const rootCell = getCell(grid, port);
  const goal = createGoal(grid, rootCell, rootCell, OPPOSITE_DIRECTIONS[EXIT_DIRECTIONS[port.side]]);
  return { rootCell, parents: new Map([[rootCell, undefined]]), goals: [goal], cells: [rootCell] };
}

/** Follows the lines of the net outward from `root`, which is a port or a point on one of the lines. */
export function traceNetTree(grid: RoutingGrid, netId: number, root: Point | PortGeometry): NetTree {
  const rootCell = getCell(grid, root);
  if ("side" in root && grid.branches[rootCell] === 0) return createPortTree(grid, root);

  const parents = new Map<number, number | undefined>().set(rootCell, undefined);
  const goals: Goal[] = [];
  const vertexQueue = [rootCell];
  for (const vertex of vertexQueue) {
    for (const direction of getBranchDirections(getNetBranches(grid, netId, vertex))) {
      const cellStep = grid.cellSteps[direction];
      for (let cell = vertex + cellStep; !parents.has(cell); cell += cellStep) {
        parents.set(cell, vertex);
        if (isStraightMask(getNetBranches(grid, netId, cell))) continue;
        vertexQueue.push(cell);
        goals.push(createGoal(grid, vertex, cell));
        break;
      }
    }
  }
  return { rootCell, parents, goals, cells: [...parents.keys()] };
}

function getCellsToRoot({ parents }: NetTree, startCell: number): number[] {
  const cells: number[] = [];
  for (let cell: number | undefined = startCell; cell !== undefined; cell = parents.get(cell)) cells.push(cell);
  return cells;
}

/** Returns the path between two cells of `tree`. It has at least two points, which coincide when the cells do. */
export function getTreePath(grid: RoutingGrid, tree: NetTree, startCell: number, endCell: number): Point[] {
  const startCells = getCellsToRoot(tree, startCell);
  const endCells = getCellsToRoot(tree, endCell);
  while (startCells.length > 1 && startCells.at(-2) === endCells.at(-2)) {
    startCells.pop();
    endCells.pop();
  }
  return simplifyOrthogonalPolyline([...startCells, ...endCells.reverse()].map((cell) => getCellPoint(grid, cell)));
}
