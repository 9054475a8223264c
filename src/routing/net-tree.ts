import type { Point } from "@/geometry/point";
import { simplifyOrthogonalPolyline } from "@/geometry/polyline";
import type { PortGeometry } from "@/project/symbol-geometry";
import { type Direction, EXIT_DIRECTIONS, getBranchDirections, OPPOSITE_DIRECTIONS } from "./directions";
import { createGoal, findRangeAtCell, type Goal } from "./goal";
import { getCell, getCellPoint, getNetBranches, getTrack, type RoutingGrid } from "./grid";

/** A straight run of a tree, or the port of a tree that has no line. */
interface TreeEdge extends Goal {
  /** The end that is nearer to the root. */
  readonly parentCell: number;
}

/** A spanning tree of lines that touch each other. Its vertices are the ports, corners and junctions. */
export interface NetTree {
  readonly rootCell: number;
  /** For each vertex, the next vertex toward the root. The root maps to undefined. */
  readonly parents: ReadonlyMap<number, number | undefined>;
  readonly edges: readonly TreeEdge[];
}

/** Returns a tree that holds only `port`. */
export function createPortTree(grid: RoutingGrid, port: PortGeometry): NetTree {
  const rootCell = getCell(grid, port);
  const goal = createGoal(grid, rootCell, rootCell, OPPOSITE_DIRECTIONS[EXIT_DIRECTIONS[port.side]]);
  return {
    rootCell,
    parents: new Map([[rootCell, undefined]]),
    edges: [Object.assign(goal, { parentCell: rootCell })],
  };
}

/** Follows the line that leaves `startCell` in `direction` to its next vertex. */
export function findNextVertex(
  { owners, branches, cellSteps }: RoutingGrid,
  startCell: number,
  direction: Direction,
): number {
  const trackStep = 2 * cellSteps[direction];
  const forwardBit = 1 << direction;
  let track = getTrack(startCell, direction) + trackStep;
  const netId = owners[track];
  while ((branches[track >> 1] ?? 0) & forwardBit && owners[track ^ 1] !== netId) track += trackStep;
  return track >> 1;
}

/** Follows the lines of the net outward from `root`, which is a port or a point on one of the lines. */
export function traceNetTree(grid: RoutingGrid, netId: number, root: Point | PortGeometry): NetTree {
  const rootCell = getCell(grid, root);
  if ("side" in root && grid.branches[rootCell] === 0) return createPortTree(grid, root);

  const parents = new Map<number, number | undefined>().set(rootCell, undefined);
  const edges: TreeEdge[] = [];
  const queue = [{ cell: rootCell, parentBit: 0 }];
  for (const { cell, parentBit } of queue) {
    for (const direction of getBranchDirections(getNetBranches(grid, netId, cell) & ~parentBit)) {
      const vertex = findNextVertex(grid, cell, direction);
      edges.push(Object.assign(createGoal(grid, cell, vertex), { parentCell: cell }));
      if (parents.has(vertex)) continue;
      parents.set(vertex, cell);
      queue.push({ cell: vertex, parentBit: 1 << OPPOSITE_DIRECTIONS[direction] });
    }
  }
  return { rootCell, parents, edges };
}

function getCellsToRoot(grid: RoutingGrid, { parents, edges }: NetTree, startCell: number): number[] {
  const cells = [startCell];
  let vertex = parents.has(startCell) ? parents.get(startCell) : findRangeAtCell(grid, edges, startCell)?.parentCell;
  for (; vertex !== undefined; vertex = parents.get(vertex)) cells.push(vertex);
  return cells;
}

/** Returns the path between two cells of `tree`. It has at least two points, which coincide when the cells do. */
export function getTreePath(grid: RoutingGrid, tree: NetTree, startCell: number, endCell: number): Point[] {
  const startCells = getCellsToRoot(grid, tree, startCell);
  const endCells = getCellsToRoot(grid, tree, endCell);
  while (startCells.length > 1 && startCells.at(-2) === endCells.at(-2)) {
    startCells.pop();
    endCells.pop();
  }
  return simplifyOrthogonalPolyline([...startCells, ...endCells.reverse()].map((cell) => getCellPoint(grid, cell)));
}
