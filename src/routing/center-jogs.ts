import type { Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import { getPathCost } from "./costs";
import { type Direction, getBranchDirections, getDirection, LEFT_TURNS, RIGHT_TURNS } from "./directions";
import { getCell, getCellPoint, getNetBranches, getTrack, OBSTACLE, type RoutingGrid } from "./grid";
import { findNextVertex } from "./net-tree";

/** Positions to try, in grid steps from the preferred position of a jog. */
const JOG_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4];

/** Rounds down, so that the result does not depend on the direction in which a line is drawn. */
export function getMiddleCoordinate(first: number, second: number): number {
  return Math.floor((first + second) / 2 / GRID_STEP) * GRID_STEP;
}

/** Returns the first corner of the line that leaves `portCell` in `direction`, if it has one. */
function findFirstCorner(grid: RoutingGrid, portCell: number, direction: Direction): Point | undefined {
  const netId = grid.owners[getTrack(portCell, direction)] ?? OBSTACLE;
  const cell = findNextVertex(grid, portCell, direction);
  return getBranchDirections(getNetBranches(grid, netId, cell)).length === 2 ? getCellPoint(grid, cell) : undefined;
}

/** When `end` is a port, returns the first corner of the nearest other line from that edge of its symbol. */
function findNeighborCorner(grid: RoutingGrid, end: Point, next: Point): Point | undefined {
  const direction = getDirection(end, next);
  const endCell = getCell(grid, end);
  const isOnSymbol = (cell: number) => grid.owners[getTrack(cell, direction) ^ 1] === OBSTACLE;
  let sideSteps = isOnSymbol(endCell)
    ? [grid.cellSteps[LEFT_TURNS[direction]], grid.cellSteps[RIGHT_TURNS[direction]]]
    : [];
  for (let distance = 1; sideSteps.length > 0; distance++) {
    sideSteps = sideSteps.filter((sideStep) => isOnSymbol(endCell + distance * sideStep));
    const portStep = sideSteps.find((sideStep) => grid.branches[endCell + distance * sideStep] === 1 << direction);
    if (portStep !== undefined) return findFirstCorner(grid, endCell + distance * portStep, direction);
  }
  return undefined;
}

/** Returns the four vertices with their middle segment moved, or unchanged if they do not form a Z. */
function centerJog(grid: RoutingGrid, netId: number, vertices: readonly Point[]): readonly Point[] {
  const [start, firstCorner, secondCorner, end] = vertices;
  if (!start || !firstCorner || !secondCorner || !end) return vertices;
  const axis = firstCorner.y === secondCorner.y ? "y" : "x";
  const isBetweenEnds = (coordinate: number) => (coordinate - start[axis]) * (end[axis] - coordinate) > 0;
  if (!isBetweenEnds(firstCorner[axis])) return vertices;

  const neighborCorner = [
    findNeighborCorner(grid, start, firstCorner),
    findNeighborCorner(grid, end, secondCorner),
  ].find((corner) => corner && isBetweenEnds(corner[axis]));
  const preferredCoordinate = neighborCorner?.[axis] ?? getMiddleCoordinate(start[axis], end[axis]);
  if (preferredCoordinate === firstCorner[axis]) return vertices;

  const currentCost = getPathCost(grid, netId, vertices);
  for (const offset of JOG_OFFSETS) {
    const coordinate = preferredCoordinate + offset * GRID_STEP;
    if (coordinate === firstCorner[axis]) break;
    if (!isBetweenEnds(coordinate)) continue;
    const candidate = [start, { ...firstCorner, [axis]: coordinate }, { ...secondCorner, [axis]: coordinate }, end];
    const cost = getPathCost(grid, netId, candidate);
    if (Number.isFinite(cost) && cost <= currentCost) return candidate;
  }
  return vertices;
}

/**
 * Every position of a jog has the same length, so a search leaves it at an arbitrary one. This moves each jog of `path`
 * level with the jog of the neighboring port, or else to the middle of its gap, where that costs no more.
 */
export function centerJogs(grid: RoutingGrid, netId: number, path: readonly Point[]): readonly Point[] {
  const vertices = [...path];
  for (let index = 0; index + 4 <= vertices.length; index++) {
    vertices.splice(index, 4, ...centerJog(grid, netId, vertices.slice(index, index + 4)));
  }
  return vertices;
}
