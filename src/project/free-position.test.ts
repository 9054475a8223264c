import { buildConnection, buildSheet, buildSymbol } from "@test/builders";
import { containsBox, hasOverlap, translateBox } from "@/geometry/box";
import { findFreeOffset } from "./free-position";
import { getSymbolGeometry } from "./symbol-geometry";

const pump = buildSymbol({ x: 200, y: 200 });
const { bounds } = getSymbolGeometry(pump);
const sheet = buildSheet({ symbols: [pump] });

test("free bounds do not move", () => {
  expect(findFreeOffset(buildSheet(), bounds)).toEqual({ x: 0, y: 0 });
});

test("bounds move clear of a symbol", () => {
  expect(hasOverlap(translateBox(bounds, findFreeOffset(sheet, bounds)), bounds)).toBe(false);
});

test("bounds move clear of a line", () => {
  const route = [
    { x: 0, y: 200 },
    { x: 900, y: 200 },
  ];

  const offset = findFreeOffset(
    buildSheet({ connections: [buildConnection("first.P", "second.P", { route })] }),
    bounds,
  );

  expect(Math.abs(offset.y)).toBeGreaterThan(bounds.height / 2);
});

test("a position inside preferredArea wins over a nearer one outside it", () => {
  const column = { x: 130, y: 140, width: 120, height: 600 };

  expect(containsBox(column, translateBox(bounds, findFreeOffset(sheet, bounds, column)))).toBe(true);
});

test("a full preferredArea is ignored", () => {
  expect(findFreeOffset(sheet, bounds, bounds)).toEqual(findFreeOffset(sheet, bounds));
});
