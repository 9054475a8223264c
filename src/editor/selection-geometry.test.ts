import { PUMP } from "@test/pump-circuit";
import { buildTouchContext } from "@test/touch-context";
import { selectSymbols } from "./selection";
import { getRotateHandle } from "./selection-geometry";
import { BUTTON_CLEARANCE } from "./viewport";

test.each([
  ["in the middle", { x: 195, y: 320 }, { isRight: true, isAbove: true }],
  ["at the right edge", { x: 360, y: 320 }, { isRight: false, isAbove: true }],
  ["at the top edge", { x: 195, y: 60 }, { isRight: true, isAbove: false }],
])("the rotate handle of a symbol %s of the canvas is within reach", (_name, screenPoint, expectedCorner) => {
  const visibleBounds = { x: PUMP.x - screenPoint.x, y: PUMP.y - screenPoint.y, width: 390, height: 640 };

  const { center } = getRotateHandle({ ...buildTouchContext({ selection: selectSymbols([PUMP.id]) }), visibleBounds });

  expect({ isRight: center.x > PUMP.x, isAbove: center.y < PUMP.y }).toEqual(expectedCorner);
});

test("the rotate handle is on screen and above the floating buttons when no corner of the selection is", () => {
  const visibleBounds = { x: PUMP.x - 160, y: PUMP.y - 50, width: 320, height: 150 };

  const { center } = getRotateHandle({ ...buildTouchContext({ selection: selectSymbols([PUMP.id]) }), visibleBounds });

  expect(center.y - visibleBounds.y).toBeGreaterThan(0);
  expect(center.y - visibleBounds.y).toBeLessThan(visibleBounds.height - BUTTON_CLEARANCE);
});
