import { PUMP, VALVE } from "@test/pump-circuit";
import { buildTouchContext, EMPTY_POINT } from "@test/touch-context";
import { findRepeatedTapAction } from "./repeated-tap";
import { selectSymbols } from "./selection";

const SELECT_PUMP = { kind: "select", selection: selectSymbols([PUMP.id]) };
const ROTATE_PUMP = { kind: "rotate", symbolId: PUMP.id };

function findSecondAction(action, { time = 200, point = EMPTY_POINT, ...interaction } = {}) {
  const context = buildTouchContext({ selection: SELECT_PUMP.selection, ...interaction });
  return findRepeatedTapAction(context, { point, time }, { point: EMPTY_POINT, time: 0, action });
}

test("a double tap zooms in", () => {
  expect(findSecondAction(SELECT_PUMP)).toEqual({ kind: "zoomIn" });
});

test("a second tap where the rotate handle was rotates again", () => {
  expect(findSecondAction(ROTATE_PUMP, { time: 800 })).toEqual(ROTATE_PUMP);
});

test.each([
  ["follows a selection slowly", SELECT_PUMP, { time: 800 }],
  [
    "follows the selection of a line",
    { kind: "select", selection: { kind: "connection", connectionId: "retract" } },
    {},
  ],
  ["is elsewhere", SELECT_PUMP, { point: PUMP }],
  ["uses the connect tool", SELECT_PUMP, { tool: "connect" }],
  ["follows a double tap", { kind: "zoomIn" }, {}],
  ["follows a rotation slowly", ROTATE_PUMP, { time: 3000 }],
  [
    "follows the rotation of a symbol that is no longer selected",
    ROTATE_PUMP,
    { selection: selectSymbols([VALVE.id]) },
  ],
])("a tap that %s is not a repeat", (_name, action, options) => {
  expect(findSecondAction(action, options)).toBeUndefined();
});
