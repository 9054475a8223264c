import { range } from "es-toolkit";
import { containsBox } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { buildConnection, buildSheet, buildSymbol } from "@test/builders";
import { buildPumpGrid, buildSheetScene, findTexts, getTextBounds, readTexts } from "@test/scene-builders";
import { findLabelCollisions } from "@test/scene-rules";

const LONG_NOTE = "Set to 2500 PSI at 6 GPM, then lock the adjuster. ".repeat(4).trim();

const pump = buildSymbol({ id: "pump", x: 300, y: 300 });
const pumpBounds = getSymbolGeometry(pump).bounds;
const pumpRight = pumpBounds.x + pumpBounds.width;

function getLabelBounds(scene, symbolId = "pump") {
  return scene.labels.find((label) => label.symbolId === symbolId).bounds;
}

test("a label is centered on the right of an isolated pump", () => {
  const { x, y, height } = getLabelBounds(buildSheetScene({ symbols: [pump] }));

  expect({ x, centerY: y + height / 2 }).toEqual({ x: pumpRight + 5, centerY: pump.y });
});

test("a cylinder's label is above the barrel, not at the end of the rod", () => {
  const cylinder = buildSymbol({ id: "cylinder", defKey: "cylinder-double-acting", designator: "A1" });

  const { y, height } = getLabelBounds(buildSheetScene({ symbols: [cylinder] }), "cylinder");

  expect(y + height).toBe(getSymbolGeometry(cylinder).bounds.y - 5);
});

test("a long note wraps in full inside the bounds of its label", () => {
  const scene = buildSheetScene({ symbols: [{ ...pump, note: LONG_NOTE }] });

  expect(readTexts(scene, "note").join(" ")).toBe(LONG_NOTE);
  expect(findTexts(scene, "note").filter((text) => !containsBox(getLabelBounds(scene), getTextBounds(text)))).toEqual(
    [],
  );
});

test("a label avoids a free gap in which it would be as near to another symbol", () => {
  const { width } = getLabelBounds(buildSheetScene({ symbols: [pump] }));
  const neighbor = buildSymbol({ id: "neighbor", designator: "P2", x: pump.x + pumpBounds.width + width + 10, y: 300 });

  const bounds = getLabelBounds(buildSheetScene({ symbols: [pump, neighbor] }));

  expect(bounds.x).toBeLessThan(pumpBounds.x);
});

test("a label moves to the other side of its symbol, right-aligned, to avoid a line", () => {
  const bends = [{ x: pumpRight + 20, y: pump.y }];
  const connections = [buildConnection("pump.P", "pump.S", { bends })];

  const scene = buildSheetScene({ symbols: [{ ...pump, note: "6 GPM" }], connections });

  const lines = [...findTexts(scene, "designator"), ...findTexts(scene, "note")];
  expect(lines.map(({ x, width }) => x + width)).toEqual([pumpBounds.x - 5, pumpBounds.x - 5]);
});

test("labelOffset sets the top-left corner of a label", () => {
  const scene = buildSheetScene({ symbols: [{ ...pump, labelOffset: { x: -100, y: 70 } }] });

  expect(getLabelBounds(scene)).toMatchObject({ x: 200, y: 370 });
});

test("the designator is beneath a tall note that is above its symbol", () => {
  const scene = buildSheetScene({ symbols: [{ ...pump, note: LONG_NOTE, labelOffset: { x: 20, y: -200 } }] });

  expect(findTexts(scene, "designator")[0].y).toBeGreaterThan(findTexts(scene, "note").at(-1).y);
});

test("an automatic label avoids the dragged label of a newer symbol", () => {
  const newerPump = buildSymbol({ id: "newer", designator: "P2", x: 600, y: 300, labelOffset: { x: -265, y: -7 } });
  const sheet = buildSheet({ symbols: [pump, newerPump] });

  expect(findLabelCollisions(sheet, buildSheetScene(sheet))).toEqual([]);
});

test("a distant symbol that makes the page grow moves no label", () => {
  const distantPump = buildSymbol({ id: "distant", designator: "P2", x: 3000, y: 2000 });
  const expectedBounds = getLabelBounds(buildSheetScene({ symbols: [pump] }));

  expect(getLabelBounds(buildSheetScene({ symbols: [distantPump, pump] }))).toEqual(expectedBounds);
});

describe("a note that fits nowhere near its symbol", () => {
  /** Returns 7 by 7 pumps, of which the central one has LONG_NOTE and `overrides`. */
  function buildDenseSheet(gap, overrides = {}) {
    const symbols = buildPumpGrid(49).map((symbol, index) => ({
      ...symbol,
      x: (index % 7) * (pumpBounds.width + gap),
      y: Math.floor(index / 7) * (pumpBounds.height + gap),
      ...(index === 24 && { note: LONG_NOTE, ...overrides }),
    }));
    return buildSheet({ symbols });
  }

  test("is truncated to two lines", () => {
    expect(readTexts(buildSheetScene(buildDenseSheet(70)), "note")).toEqual([
      expect.stringMatching(/^Set to 2500 PSI/),
      expect.stringMatching(/ …$/),
    ]);
  });

  test("is reduced to an ellipsis when two lines do not fit either", () => {
    expect(readTexts(buildSheetScene(buildDenseSheet(30)), "designator")).toContain("P25 …");
  });

  test.each([30, 70])("covers nothing between symbols that are %d units apart", (gap) => {
    const sheet = buildDenseSheet(gap);

    expect(findLabelCollisions(sheet, buildSheetScene(sheet))).toEqual([]);
  });

  test("is whole in the legend", () => {
    expect(readTexts(buildSheetScene(buildDenseSheet(30)), "legend").join(" ")).toContain(LONG_NOTE);
  });

  test("is whole in a dragged label", () => {
    const scene = buildSheetScene(buildDenseSheet(30, { labelOffset: { x: 600, y: 0 } }));

    expect(readTexts(scene, "note").join(" ")).toBe(LONG_NOTE);
  });
});

test("a note is truncated when all of it fits only on the far side of another symbol", () => {
  const { width, height } = pumpBounds;
  const valvePositions = range(-3, 4).map((row) => ({ defKey: "needle-valve", x: pumpRight + 20, y: 300 + row * 80 }));
  // These pumps leave only a space of 120 units on the left, which is too small for the whole note.
  const pumpPositions = [
    { x: 300 - width - 120, y: 300 },
    ...range(3).flatMap((column) => [-height, height].map((offset) => ({ x: 300 - column * width, y: 300 + offset }))),
  ];
  const neighbors = [...valvePositions, ...pumpPositions].map((position, index) =>
    buildSymbol({ id: `neighbor-${index}`, ...position }),
  );

  const scene = buildSheetScene({ symbols: [{ ...pump, note: LONG_NOTE }, ...neighbors] });

  expect(readTexts(scene, "note")).toHaveLength(2);
  expect(getLabelBounds(scene).x).toBeLessThan(pumpBounds.x);
});

test("an edit reuses the label of a distant symbol", () => {
  const distantPump = buildSymbol({ id: "distant", designator: "P2", x: 600, y: 500 });
  const bounds = getLabelBounds(buildSheetScene({ symbols: [distantPump, pump] }));

  expect(getLabelBounds(buildSheetScene({ symbols: [{ ...distantPump, x: 610 }, pump] }))).toBe(bounds);
});

test("every symbol has a label when no position is free", () => {
  const symbols = buildPumpGrid(60, { x: 300, y: 300, note: LONG_NOTE });

  expect(readTexts(buildSheetScene({ symbols }), "designator")).toEqual(symbols.map(({ designator }) => designator));
});
