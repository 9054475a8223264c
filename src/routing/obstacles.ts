import { type Box, containsBox, expandBox } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import type { PortGeometry, SymbolGeometry } from "@/project/symbol-geometry";
import type { PortPair } from "./connection-ports";
import { EXIT_CROSSING_COST, EXIT_RESERVATION_COSTS, LABEL_COST, NARROW_CLEARANCE_COST } from "./costs";
import { type Axis, EXIT_DIRECTIONS, HORIZONTAL, VERTICAL } from "./directions";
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

/** Returns the track, along the axis of the port's stub, that lies `stepCount` grid steps outside the port. */
function getExitTrack(grid: RoutingGrid, port: PortGeometry, stepCount: number): number {
  const direction = EXIT_DIRECTIONS[port.side];
  return getTrack(getCell(grid, port) + stepCount * grid.cellSteps[direction], direction);
}

/** Fills the bounds of each symbol, except for the track of each connected port that no other symbol covers. */
export function addSymbolObstacles(
  grid: RoutingGrid,
  symbols: readonly SymbolGeometry[],
  netIdsByPort: ReadonlyMap<PortGeometry, number>,
): void {
  const { owners, columnCount } = grid;
  for (const { bounds, ports } of symbols) {
    const openPorts = ports
      .map((port) => ({ track: getExitTrack(grid, port, 0), owner: netIdsByPort.get(port) ?? OBSTACLE }))
      .filter(({ track }) => owners[track ^ 1] !== OBSTACLE && owners[track] !== OBSTACLE);
    const range = getCellRange(grid, expandBox(bounds, CONTACT_MARGIN));
    const { firstColumn, lastColumn, firstRow, lastRow } = range;
    grid.symbolRanges.push(range);
    for (let row = firstRow; row <= lastRow; row++) {
      owners.fill(OBSTACLE, 2 * (row * columnCount + firstColumn), 2 * (row * columnCount + lastColumn + 1));
    }
    for (const { track, owner } of openPorts) owners[track] = owner;
  }
}

/** Returns whether a symbol covers the port or the grid point in front of it. */
export function isPortCovered(grid: RoutingGrid, port: PortGeometry): boolean {
  return grid.owners[getExitTrack(grid, port, 0)] === OBSTACLE || grid.owners[getExitTrack(grid, port, 1)] === OBSTACLE;
}

function raisePenalty({ penalties }: RoutingGrid, track: number, penalty: number): void {
  if (penalty > (penalties[track] ?? 0)) penalties[track] = penalty;
}

function penalizeBox(grid: RoutingGrid, box: Box, axis: Axis, penalty: number): void {
  const { firstColumn, lastColumn, firstRow, lastRow } = getCellRange(grid, box);
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      raisePenalty(grid, 2 * (row * grid.columnCount + column) + axis, penalty);
    }
  }
}

/** Beside an edge that is off the grid, the first free track has less than a grid step of clearance. */
function penalizeNarrowClearance(grid: RoutingGrid, bounds: Box): void {
  const { x, y, width, height } = bounds;
  if (x % GRID_STEP === 0 && y % GRID_STEP === 0 && width % GRID_STEP === 0 && height % GRID_STEP === 0) return;
  const margin = GRID_STEP - CONTACT_MARGIN;
  penalizeBox(grid, { ...bounds, y: y - margin, height: height + 2 * margin }, HORIZONTAL, NARROW_CLEARANCE_COST);
  penalizeBox(grid, { ...bounds, x: x - margin, width: width + 2 * margin }, VERTICAL, NARROW_CLEARANCE_COST);
}

/** Returns the areas of the port labels that extend beyond the symbol's bounds. */
export function getProtrudingLabels({ bounds, ports }: SymbolGeometry): Box[] {
  const labels: Box[] = [];
  for (const { labelBounds } of ports) {
    if (labelBounds && !containsBox(bounds, labelBounds)) labels.push(expandBox(labelBounds, CONTACT_MARGIN));
  }
  return labels;
}

function penalizeLabel(grid: RoutingGrid, label: Box): void {
  // A label can lie between two grid points, so its box is lengthened along each axis to include one of them.
  const margin = GRID_STEP / 2;
  penalizeBox(grid, { ...label, x: label.x - margin, width: label.width + 2 * margin }, HORIZONTAL, LABEL_COST);
  penalizeBox(grid, { ...label, y: label.y - margin, height: label.height + 2 * margin }, VERTICAL, LABEL_COST);
}

function penalizeExit(grid: RoutingGrid, port: PortGeometry): void {
  const direction = EXIT_DIRECTIONS[port.side];
  const cell = getCell(grid, port);
  const trackStep = 2 * grid.cellSteps[direction];
  const exitTrack = getTrack(cell, direction) + trackStep;
  raisePenalty(grid, exitTrack ^ 1, EXIT_CROSSING_COST);
  if (grid.branches[cell] !== 0) return;
  EXIT_RESERVATION_COSTS.forEach((cost, index) => raisePenalty(grid, exitTrack + index * trackStep, cost));
}

/** Adds the costs that keep new lines clear of symbols, port labels and the exits of ports. */
export function addSymbolPenalties(grid: RoutingGrid, symbols: readonly SymbolGeometry[]): void {
  for (const symbol of symbols) {
    penalizeNarrowClearance(grid, symbol.bounds);
    for (const label of getProtrudingLabels(symbol)) penalizeLabel(grid, label);
    for (const port of symbol.ports) penalizeExit(grid, port);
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
