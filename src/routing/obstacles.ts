import { type Box, expandBox } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import type { PortGeometry, SymbolGeometry } from "@/project/symbol-geometry";
import type { PortPair } from "./connection-ports";
import { EXIT_CROSSING_COST, EXIT_RESERVATION_COSTS } from "./costs";
import { EXIT_DIRECTIONS } from "./directions";
import { createGoal } from "./goal";
import { type CellRange, getCell, getTrack, OBSTACLE, type RoutingGrid } from "./grid";

/** Half the width of a working line. A line nearer than this to a symbol would touch it. */
const CONTACT_MARGIN = 1;

/** Returns the cells whose grid points `box` contains. */
function getCellRange({ area }: RoutingGrid, box: Box): CellRange {
  return {
    firstColumn: Math.ceil((box.x - area.x) / GRID_STEP),
    lastColumn: Math.floor((box.x + box.width - area.x) / GRID_STEP),
    firstRow: Math.ceil((box.y - area.y) / GRID_STEP),
    lastRow: Math.floor((box.y + box.height - area.y) / GRID_STEP),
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

/** Port labels need no cells of their own: each ends short of the first grid line outside its symbol. */
export function addSymbolObstacle(grid: RoutingGrid, bounds: Box): void {
  const { owners, columnCount } = grid;
  const range = getCellRange(grid, expandBox(bounds, CONTACT_MARGIN));
  const { firstColumn, lastColumn, firstRow, lastRow } = range;
  grid.symbolRanges.push(range);
  for (let row = firstRow; row <= lastRow; row++) {
    owners.fill(OBSTACLE, 2 * (row * columnCount + firstColumn), 2 * (row * columnCount + lastColumn + 1));
  }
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
export function openPort(grid: RoutingGrid, port: PortGeometry, netId: number): void {
  const direction = EXIT_DIRECTIONS[port.side];
  const cell = getCell(grid, port);
  const exitCell = cell + grid.cellSteps[direction];
  const isStepCovered = isSymbolCell(grid, exitCell) && isInsideOneSymbol(grid, createGoal(grid, cell, exitCell));
  const track = getTrack(cell, direction);
  const isUnclaimed = grid.owners[track] === OBSTACLE && grid.owners[track ^ 1] === OBSTACLE;
  if (isUnclaimed && !isStepCovered) grid.owners[track] = netId;
}

/** Returns whether a symbol covers the port or the grid point in front of it. */
export function isPortCovered(grid: RoutingGrid, port: PortGeometry): boolean {
  return grid.owners[getExitTrack(grid, port, 0)] === OBSTACLE || grid.owners[getExitTrack(grid, port, 1)] === OBSTACLE;
}

function raisePenalty({ penalties }: RoutingGrid, track: number, penalty: number): void {
  if (penalty > (penalties[track] ?? 0)) penalties[track] = penalty;
}

function reserveExit(grid: RoutingGrid, port: PortGeometry): void {
  const direction = EXIT_DIRECTIONS[port.side];
  const cell = getCell(grid, port);
  const trackStep = 2 * grid.cellSteps[direction];
  const exitTrack = getTrack(cell, direction) + trackStep;
  raisePenalty(grid, exitTrack ^ 1, EXIT_CROSSING_COST);
  if (grid.branches[cell] !== 0) return;
  EXIT_RESERVATION_COSTS.forEach((cost, index) => raisePenalty(grid, exitTrack + index * trackStep, cost));
}

/** Adds the costs that keep new lines clear of the exits of ports. */
export function reserveExits(grid: RoutingGrid, symbols: readonly SymbolGeometry[]): void {
  for (const { ports } of symbols) {
    for (const port of ports) reserveExit(grid, port);
  }
}

/** The reservation of an exit applies to other nets, so it is removed before the port's own net is routed. */
export function releaseExits(grid: RoutingGrid, portPairs: readonly PortPair[]): void {
  for (const port of portPairs.flatMap(({ from, to }) => [from, to])) {
    EXIT_RESERVATION_COSTS.forEach((cost, index) => {
      const track = getExitTrack(grid, port, index + 1);
      if (grid.penalties[track] === cost) grid.penalties[track] = 0;
    });
  }
}
