import type { Point } from "@/geometry/point";
import { getBranchDirections } from "./directions";
import {
  type CellSegment,
  FREE,
  getCell,
  getCellSegments,
  getNetBranches,
  getTrack,
  OBSTACLE,
  type RoutingGrid,
} from "./grid";

// Costs are relative to STEP_COST, the cost of one grid step. Penalties are stored in bytes, so none exceeds 255.
export const STEP_COST = 10;
export const BEND_COST = 75;
const CROSSING_COST = 100;
/** For a crossing one grid step away from a port, corner, junction or other crossing of the crossed line. */
const CROWDED_CROSSING_COST = 160;
/** For each step one grid step away from a symbol or a parallel line. */
const ADJACENCY_COST = 9;
/** For a corner, junction or crossing one grid step outside a port. */
export const EXIT_CROSSING_COST = 40;
/** For the tracks one, two and three grid steps outside a port of another net. */
export const EXIT_RESERVATION_COSTS = [200, 60, 20];
/** For a line across the tracks two and three grid steps outside such a port, where the port's line would turn. */
export const EXIT_CLEARANCE_COST = 16;
/** Exceeds the two bends of the jog that turns a four-way junction into two three-way junctions. */
const FOUR_WAY_JUNCTION_COST = 230;
/** For a junction one grid step away from a corner, crossing or other junction. */
const CROWDED_JUNCTION_COST = 90;
/** For a line with bends that meets its own net before its end, which closes a loop. */
export const LOOP_COST = 400;
/** For each grid step between a tee and the tapped point. A tee moves one step to avoid a jog. */
export const TEE_OFFSET_COST = 100;
/** For a junction that is not in line with the port at the far end. It keeps a main line off its own branches. */
export const INDIRECT_JUNCTION_COST = 50;

/** For a junction on a straight run. A branch that extends one arm of a corner leaves the drawing one corner fewer. */
export const MID_RUN_JUNCTION_COST = 50;

/** Returns the cost of a line on `track`, beyond STEP_COST. */
export function getTrackCost({ owners, penalties, columnCount }: RoutingGrid, netId: number, track: number): number {
  const sideStep = track & 1 ? 2 : 2 * columnCount;
  const crossingOwner = owners[track ^ 1];
  const penalty = penalties[track] ?? 0;
  const hasNeighbor = owners[track - sideStep] !== FREE || owners[track + sideStep] !== FREE;
  const isCrossing = crossingOwner !== FREE && crossingOwner !== netId && crossingOwner !== OBSTACLE;
  if (isCrossing) return penalty + (hasNeighbor ? CROWDED_CROSSING_COST : CROSSING_COST);
  return hasNeighbor ? penalty + ADJACENCY_COST : penalty;
}

/** Returns the cost of adding a branch to the net at `cell`. It is 0 at a port that has no line. */
export function getJunctionCost(grid: RoutingGrid, netId: number, cell: number): number {
  const directions = getBranchDirections(getNetBranches(grid, netId, cell));
  let cost = directions.length >= 3 ? FOUR_WAY_JUNCTION_COST : 0;
  for (const direction of directions) {
    const perpendicularTrack = getTrack(cell + grid.cellSteps[direction], direction) ^ 1;
    const owner = grid.owners[perpendicularTrack];
    if (owner !== FREE && owner !== OBSTACLE) cost += CROWDED_JUNCTION_COST;
  }
  return cost;
}

/** Returns whether the segment meets a symbol or another net, or touches its own net outside `contactCells`. */
function isSegmentObstructed(
  { owners, cellSteps }: RoutingGrid,
  netId: number,
  { startCell, endCell, direction }: CellSegment,
  contactCells: readonly number[],
): boolean {
  const trackStep = 2 * cellSteps[direction];
  const stopTrack = getTrack(endCell, direction) + trackStep;
  for (let track = getTrack(startCell, direction); track !== stopTrack; track += trackStep) {
    if ((owners[track] !== FREE || owners[track ^ 1] === netId) && !contactCells.includes(track >> 1)) return true;
  }
  return false;
}

function getSegmentCost(grid: RoutingGrid, netId: number, { startCell, endCell, direction }: CellSegment): number {
  const trackStep = 2 * grid.cellSteps[direction];
  const stopTrack = getTrack(endCell, direction) + trackStep;
  let cost = -STEP_COST;
  for (let track = getTrack(startCell, direction); track !== stopTrack; track += trackStep) {
    cost += STEP_COST + getTrackCost(grid, netId, track);
  }
  return cost;
}

/** Returns the cost of adding `path`, or Infinity when it is obstructed or touches its net between its ends. */
export function getPathCost(grid: RoutingGrid, netId: number, path: readonly Point[]): number {
  const endCells = [path[0], path.at(-1)].filter((point) => point !== undefined).map((point) => getCell(grid, point));
  const segments = getCellSegments(grid, path);
  // Most candidate paths are obstructed, which takes less work to detect than their cost takes to sum.
  if (segments.some((segment) => isSegmentObstructed(grid, netId, segment, endCells))) return Infinity;
  let cost = -BEND_COST;
  for (const cell of endCells) cost += getJunctionCost(grid, netId, cell);
  for (const segment of segments) cost += BEND_COST + getSegmentCost(grid, netId, segment);
  return cost;
}
