import { createDrag } from "./drag-state";
import { getEdgeScrollArea, getEdgeScrollVelocity } from "./edge-scroll";

const VISIBLE_AREA = { x: 0, y: 0, width: 390, height: 440 };

test.each([
  ["away from the edges does not scroll", { x: 200, y: 200 }, undefined],
  ["halfway into the left edge scrolls at half speed", { x: 16, y: 200 }, { x: 240, y: 0 }],
  ["in the top-right corner scrolls on both axes", { x: 390, y: 0 }, { x: -480, y: 480 }],
  ["past the bottom edge scrolls at full speed", { x: 200, y: 600 }, { x: 0, y: -480 }],
])("a pointer %s", (_name, pointer, expectedVelocity) => {
  expect(getEdgeScrollVelocity(pointer, VISIBLE_AREA)).toEqual(expectedVelocity);
});

test("a drag from the palette scrolls when its preview, above the finger, reaches the top edge", () => {
  const drag = createDrag({ kind: "newSymbol", defKey: "pump-fixed" }, { x: 0, y: 80 });

  const velocity = getEdgeScrollVelocity({ x: 200, y: 80 }, getEdgeScrollArea(drag, 1, VISIBLE_AREA));

  expect(velocity).toEqual({ x: 0, y: 480 });
});
