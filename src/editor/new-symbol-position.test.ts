import { containsBox, hasOverlap } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { getSymbolDefinition } from "@/symbols/library";
import { buildTouchContext } from "@test/touch-context";
import { findPositionInView, getPaletteGrabPoint } from "./new-symbol-position";

const { sheet: SHEET, scene: SCENE } = buildTouchContext();

function getPlacedBounds(visibleBounds) {
  const position = findPositionInView(SHEET, SCENE, "relief", visibleBounds);
  return getSymbolGeometry({ defKey: "relief", ...position, rotation: 0 }).bounds;
}

test.each([0.3, 2])("a symbol from the palette is 32 screen points above the finger at zoom %d", (zoom) => {
  const { bounds } = getSymbolDefinition("relief");

  expect((getPaletteGrabPoint("relief", zoom).y - bounds.y - bounds.height) * zoom).toBeCloseTo(32);
});

test("a tapped symbol is placed in view and left of the legend", () => {
  const visibleBounds = { x: 520, y: 0, width: 500, height: 500 };

  const bounds = getPlacedBounds(visibleBounds);

  expect(containsBox(visibleBounds, bounds)).toBe(true);
  expect(bounds.x + bounds.width).toBeLessThan(SCENE.legend.x);
});

test("a tapped symbol overlaps no other when the view has no free position", () => {
  const bounds = getPlacedBounds({ x: 200, y: 180, width: 200, height: 120 });

  expect(SHEET.symbols.filter((symbol) => hasOverlap(getSymbolGeometry(symbol).bounds, bounds))).toEqual([]);
});
