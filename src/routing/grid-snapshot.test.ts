import { getSymbolGeometry } from "@/project/symbol-geometry";
import { buildConnection } from "@test/builders";
import { buildRoutedSheet, buildSymbolAt } from "@test/routing-builders";
import { getGridSnapshot } from "./grid-snapshot";
import { getRouteTasks } from "./route-task";

const AREA = { x: -200, y: -200, width: 600, height: 800 };
const LARGER_AREA = { x: -300, y: -400, width: 800, height: 1100 };
const DISTANT_AREA = { x: 5000, y: 5000, width: 100, height: 100 };

/** The two lines share a stretch, and the exit of the unconnected gauge overlaps that of the plug. */
const sheet = buildRoutedSheet(
  [
    buildSymbolAt("pump", 0, 400),
    buildSymbolAt("check", 0, 0),
    buildSymbolAt("plug", 200, 150),
    buildSymbolAt("gauge", 160, 90),
  ],
  [buildConnection("pump.P", "check.IN"), buildConnection("plug.P", "pump.P")],
);

function readCells(area, { symbols, connections }) {
  const { grid } = getGridSnapshot(area, symbols.map(getSymbolGeometry), getRouteTasks({ symbols, connections }));
  return [grid.owners, grid.penalties, grid.branches].map((cells) => cells.join());
}

test.each([
  ["a larger area", LARGER_AREA, sheet],
  ["the removal of a symbol", AREA, { ...sheet, symbols: sheet.symbols.slice(0, -1) }],
  ["the removal of a line", AREA, { ...sheet, connections: sheet.connections.slice(0, -1) }],
])("a grid that is updated for %s equals a new grid", (_, area, editedSheet) => {
  readCells(AREA, sheet);

  const updatedCells = readCells(area, editedSheet);

  getGridSnapshot(DISTANT_AREA, [], []);
  expect(updatedCells).toEqual(readCells(area, editedSheet));
});
