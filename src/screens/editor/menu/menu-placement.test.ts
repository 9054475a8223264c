import { assert, integer, property, record } from "fast-check";
import { containsBox, getBoxFromCorners, hasOverlap } from "@/geometry/box";
import { getMenuPlacement } from "./menu-placement";

function createBox(left, top, right, bottom) {
  return getBoxFromCorners({ x: left, y: top }, { x: right, y: bottom });
}

// The safe area less the menu's margin, and the largest canvas, of each screen size.
const SCREENS = [
  { size: "390×844", area: createBox(4, 51, 386, 806), canvas: createBox(0, 146, 390, 757) },
  { size: "320×568", area: createBox(4, 24, 316, 564), canvas: createBox(0, 119, 320, 515) },
  { size: "844×390", area: createBox(51, 4, 793, 365), canvas: createBox(127, 51, 797, 369) },
  { size: "568×320", area: createBox(4, 4, 564, 316), canvas: createBox(80, 51, 568, 320) },
  { size: "820×1180", area: createBox(4, 28, 816, 1156), canvas: createBox(0, 141, 820, 1107) },
  { size: "1180×820", area: createBox(4, 28, 1176, 796), canvas: createBox(80, 93, 1180, 800) },
];

test.each(SCREENS)("at $size the menu is on screen and clear of a symbol of any size", ({ area, canvas }) => {
  const topLeft = { x: canvas.x, y: canvas.y };
  const bottomRight = { x: canvas.x + canvas.width, y: canvas.y + canvas.height };
  const corner = record({
    x: integer({ min: topLeft.x, max: bottomRight.x }),
    y: integer({ min: topLeft.y, max: bottomRight.y }),
  });

  assert(
    property(corner, corner, integer({ min: 6, max: 8 }), (firstCorner, secondCorner, itemCount) => {
      const anchorBox = getBoxFromCorners(firstCorner, secondCorner);
      const { box } = getMenuPlacement(itemCount, anchorBox, area);

      expect(containsBox(area, box)).toBe(true);
      expect(hasOverlap(box, anchorBox)).toBe(false);
    }),
    { seed: 1, numRuns: 500, examples: [[topLeft, bottomRight, 8]] },
  );
});

test("the menu is a list below the symbol when there is room", () => {
  const { layout, box } = getMenuPlacement(6, createBox(150, 200, 250, 280), SCREENS[0].area);

  expect(layout).toBe("list");
  expect(box.y).toBeGreaterThan(280);
});

test("the menu is a grid when a list fits on no side of the symbol", () => {
  expect(getMenuPlacement(6, createBox(110, 260, 210, 340), SCREENS[1].area).layout).toBe("grid");
});
