import { type Box, expandBox } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import type { PortGeometry, SymbolGeometry } from "@/project/symbol-geometry";
import type { PortPair } from "./connection-ports";
import { EXIT_CROSSING_COST, EXIT_RESERVATION_COSTS } from "./costs";
import { EXIT_DIRECTIONS } from "./directions";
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

/**
 * Fills the bounds of each symbol, except for the track of each connected port that no other symbol covers.
 * Port labels need no cells of their own: each ends short of the first grid line outside its symbol.
 */
export function addSymbolObstacles(
  grid: RoutingGrid,
  symbols: readonly SymbolGeometry[],
  netIdsByPort: ReadonlyMap<PortGeometry, number>,
): void {
  const { owners, columnCount } = grid;
  for (const { bounds, ports } of symbols) {
    const openPorts = ports.filter((port) => netIdsByPort.has(port) && !isSymbolCell(grid, getCell(grid, port)));
    const range = getCellRange(grid, expandBox(bounds, CONTACT_MARGIN));
    const { firstColumn, lastColumn, firstRow, lastRow } = range;
    grid.symbolRanges.push(range);
    for (let row = firstRow; row <= lastRow; row++) {
      owners.fill(OBSTACLE, 2 * (row * columnCount + firstColumn), 2 * (row * columnCount + lastColumn + 1));
    }
    for (const port of openPorts) owners[getExitTrack(grid, port, 0)] = netIdsByPort.get(port) ?? OBSTACLE;
  }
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
