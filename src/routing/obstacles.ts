import type { Box } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import type { PortGeometry, SymbolGeometry } from "@/project/symbol-geometry";
import type { PortPair } from "./connection-ports";
import { EXIT_CLEARANCE_COST, EXIT_CROSSING_COST, EXIT_RESERVATION_COSTS } from "./costs";
import { EXIT_DIRECTIONS } from "./directions";
import { createGoal } from "./goal";
import { type CellRange, FREE, getCell, getTrack, isTrackAvailable, OBSTACLE, type RoutingGrid } from "./grid";
import type { RouteTask } from "./route-task";

/** Half the width of a working line. A line nearer than this to a symbol would touch it. */
const CONTACT_MARGIN = 1;

/** Port labels need no cells of their own: each ends short of the first grid line outside its symbol. */
export function getSymbolRange({ area }: RoutingGrid, { x, y, width, height }: Box): CellRange {
  return {
    firstColumn: Math.ceil((x - CONTACT_MARGIN - area.x) / GRID_STEP),
    lastColumn: Math.floor((x + width + CONTACT_MARGIN - area.x) / GRID_STEP),
    firstRow: Math.ceil((y - CONTACT_MARGIN - area.y) / GRID_STEP),
    lastRow: Math.floor((y + height + CONTACT_MARGIN - area.y) / GRID_STEP),
  };
}

export function isSymbolCell({ owners }: RoutingGrid, cell: number): boolean {
  return owners[2 * cell] === OBSTACLE || owners[2 * cell + 1] === OBSTACLE;
}

/** Returns the track, along the axis of the port's stub, that lies `stepCount` grid steps outside the port. */
function getExitTrack(grid: RoutingGrid, port: PortGeometry, stepCount: number): number {
  const direction = EXIT_DIRECTIONS[port.side];
  return getTrack(getCell(grid, port) + stepCount * grid.cellSteps[direction], direction);
}

function fillSymbolRange(grid: RoutingGrid, bounds: Box, owner: number): void {
  const { owners, columnCount } = grid;
  const { firstColumn, lastColumn, firstRow, lastRow } = getSymbolRange(grid, bounds);
  for (let row = firstRow; row <= lastRow; row++) {
    owners.fill(owner, 2 * (row * columnCount + firstColumn), 2 * (row * columnCount + lastColumn + 1));
  }
}

export function addSymbolObstacle(grid: RoutingGrid, bounds: Box): void {
  fillSymbolRange(grid, bounds, OBSTACLE);
}

export function removeSymbolObstacle(grid: RoutingGrid, bounds: Box): void {
  fillSymbolRange(grid, bounds, FREE);
}

function isInsideOneSymbol({ symbolRanges }: RoutingGrid, inner: CellRange): boolean {
  return symbolRanges.some(
    ({ firstColumn, lastColumn, firstRow, lastRow }) =>
      firstColumn <= inner.firstColumn &&
      inner.lastColumn <= lastColumn &&
      firstRow <= inner.firstRow &&
      inner.lastRow <= lastRow,
  );
}

/** Gives the track of the port's stub to its net, unless the first step from the port lies in another symbol. */
function openPort(grid: RoutingGrid, port: PortGeometry, netId: number): void {
  const direction = EXIT_DIRECTIONS[port.side];
  const cell = getCell(grid, port);
  const exitCell = cell + grid.cellSteps[direction];
  const isStepCovered = isSymbolCell(grid, exitCell) && isInsideOneSymbol(grid, createGoal(grid, cell, exitCell));
  const track = getTrack(cell, direction);
  const isUnclaimed = grid.owners[track] === OBSTACLE && grid.owners[track ^ 1] === OBSTACLE;
  if (isUnclaimed && !isStepCovered) grid.owners[track] = netId;
}

export function openPorts(grid: RoutingGrid, { netId, from, to }: RouteTask): void {
  openPort(grid, from, netId);
  openPort(grid, to, netId);
}

/** A port stays open while it has a line, and so does a port of another net on the same cell. */
export function closePorts(grid: RoutingGrid, { netId, from, to }: RouteTask): void {
  for (const port of [from, to]) {
    const track = getExitTrack(grid, port, 0);
    if (grid.branches[track >> 1] === 0 && isTrackAvailable(grid, netId, track)) grid.owners[track] = OBSTACLE;
  }
}

/** Returns whether a symbol covers the port or the grid point in front of it. */
export function isPortCovered(grid: RoutingGrid, port: PortGeometry): boolean {
  return grid.owners[getExitTrack(grid, port, 0)] === OBSTACLE || grid.owners[getExitTrack(grid, port, 1)] === OBSTACLE;
}

function raisePenalty({ penalties }: RoutingGrid, track: number, penalty: number): void {
  if (penalty > (penalties[track] ?? 0)) penalties[track] = penalty;
}

/** Adds the costs that keep new lines clear of the exits of the symbol's ports. */
export function reserveExits(grid: RoutingGrid, { ports }: SymbolGeometry): void {
  for (const port of ports) {
    EXIT_RESERVATION_COSTS.forEach((cost, index) => {
      const track = getExitTrack(grid, port, index + 1);
      raisePenalty(grid, track, cost);
      raisePenalty(grid, track ^ 1, index === 0 ? EXIT_CROSSING_COST : EXIT_CLEARANCE_COST);
    });
  }
}

/** Removes every cost from the exits of the symbol's ports, including those that a nearby symbol added. */
export function clearExits(grid: RoutingGrid, { ports }: SymbolGeometry): void {
  for (const port of ports) {
    for (let stepCount = 1; stepCount <= EXIT_RESERVATION_COSTS.length; stepCount++) {
      const track = getExitTrack(grid, port, stepCount);
      grid.penalties[track] = 0;
      grid.penalties[track ^ 1] = 0;
    }
  }
}

function releaseExit(grid: RoutingGrid, port: PortGeometry): void {
  const { penalties, cellSteps } = grid;
  let track = getExitTrack(grid, port, 0);
  for (const cost of EXIT_RESERVATION_COSTS) {
    track += 2 * cellSteps[EXIT_DIRECTIONS[port.side]];
    if (penalties[track] === cost) penalties[track] = 0;
    if (penalties[track ^ 1] === EXIT_CLEARANCE_COST) penalties[track ^ 1] = 0;
  }
}

/** The reservation of an exit applies to other nets, so it is removed before the port's own net is routed. */
export function releaseExits(grid: RoutingGrid, portPairs: readonly PortPair[]): void {
  for (const { from, to } of portPairs) {
    releaseExit(grid, from);
    releaseExit(grid, to);
  }
}
