import { containsBox } from "@/geometry/box";
import { SYMBOL_LIBRARY } from "@/symbols/library";
import { buildSymbolPreview } from "./symbol-preview";

const TILE_SIZE = { width: 90, height: 48 };

test("every symbol fits in its tile", () => {
  const clippedSymbols = SYMBOL_LIBRARY.symbols.filter(
    ({ key, bounds }) => !containsBox(buildSymbolPreview(key, TILE_SIZE).viewBox, bounds),
  );

  expect(clippedSymbols).toEqual([]);
});

test("the outline of a reduced symbol is one screen point wide", () => {
  const { viewBox, displayList } = buildSymbolPreview("pump-fixed", TILE_SIZE);

  const outline = displayList.paths.find(({ styleName }) => styleName === "symbol-outline");
  expect((outline.stroke.width * TILE_SIZE.width) / viewBox.width).toBeCloseTo(1);
});

test("a small symbol is not enlarged", () => {
  expect(buildSymbolPreview("plug", TILE_SIZE).viewBox).toMatchObject(TILE_SIZE);
});
