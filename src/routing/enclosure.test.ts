import { parsePoints } from "@test/routing-builders";
import { isEnclosed } from "./enclosure";
import { createGoal } from "./goal";
import { createEmptyGrid, getCell, occupyPath } from "./grid";
import { addSymbolObstacle, removeSymbolObstacle } from "./obstacles";

const NET_ID = 1;
const OTHER_NET_ID = 2;
const CHANNEL = { x: 0, y: 0, width: 100, height: 0 };

/** Returns a grid on which obstacles surround the free area from (-30, -30) to (30, 30). */
function createEnclosedGrid() {
  const grid = createEmptyGrid({ x: -500, y: -500, width: 1000, height: 1000 });
  addSymbolObstacle(grid, { x: -100, y: -100, width: 200, height: 200 });
  removeSymbolObstacle(grid, { x: -30, y: -30, width: 60, height: 60 });
  return grid;
}

function isOriginEnclosed(grid) {
  return isEnclosed(grid, NET_ID, createGoal(grid, getCell(grid, { x: 0, y: 0 })));
}

test("a goal that obstacles surround is enclosed", () => {
  expect(isOriginEnclosed(createEnclosedGrid())).toBe(true);
});

test("a goal that can reach a line of its net is not enclosed", () => {
  const grid = createEnclosedGrid();
  occupyPath(grid, NET_ID, parsePoints("-30,-30 30,-30"));

  expect(isOriginEnclosed(grid)).toBe(false);
});

test("a line of another net that runs straight across the only exit does not enclose a goal", () => {
  const grid = createEnclosedGrid();
  removeSymbolObstacle(grid, CHANNEL);
  occupyPath(grid, OTHER_NET_ID, parsePoints("110,-200 110,200"));

  expect(isOriginEnclosed(grid)).toBe(false);
});

test("a line of another net that turns at the only exit encloses a goal", () => {
  const grid = createEnclosedGrid();
  removeSymbolObstacle(grid, CHANNEL);
  occupyPath(grid, OTHER_NET_ID, parsePoints("110,-200 110,0 200,0"));

  expect(isOriginEnclosed(grid)).toBe(true);
});
