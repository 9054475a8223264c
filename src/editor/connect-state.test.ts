import { range } from "es-toolkit";
import { MAX_BENDS_PER_CONNECTION } from "@/project/limits";
import { applyConnectEvent, IDLE_CONNECT_STATE } from "./connect-state";

const FROM_PORT = { symbolId: "pump", portId: "P" };
const BEND = { x: 100, y: 50 };
const DRAWING = { kind: "drawing", fromPort: FROM_PORT, bends: [BEND] };

test("a port tap starts a connection", () => {
  const { state } = applyConnectEvent(IDLE_CONNECT_STATE, { kind: "portTap", port: FROM_PORT });

  expect(state).toEqual({ kind: "drawing", fromPort: FROM_PORT, bends: [] });
});

test("a canvas tap with no start port does nothing", () => {
  expect(applyConnectEvent(IDLE_CONNECT_STATE, { kind: "canvasTap", point: BEND })).toEqual({
    state: IDLE_CONNECT_STATE,
  });
});

test("a canvas tap appends a bend on the grid", () => {
  const { state } = applyConnectEvent(DRAWING, { kind: "canvasTap", point: { x: 203, y: 47 } });

  expect(state.bends).toEqual([BEND, { x: 200, y: 50 }]);
});

test("a second tap on the last bend adds none", () => {
  expect(applyConnectEvent(DRAWING, { kind: "canvasTap", point: { x: 101, y: 52 } })).toEqual({ state: DRAWING });
});

test("a bend past the limit is refused", () => {
  const state = { ...DRAWING, bends: range(MAX_BENDS_PER_CONNECTION).map((index) => ({ x: index * 10, y: 0 })) };

  expect(applyConnectEvent(state, { kind: "canvasTap", point: BEND })).toEqual({
    state,
    errorCode: "maximumBendCount",
  });
});

test("removeLastBend keeps the start port", () => {
  expect(applyConnectEvent(DRAWING, { kind: "removeLastBend" }).state).toEqual({ ...DRAWING, bends: [] });
});

test("tapping the start port cancels", () => {
  expect(applyConnectEvent(DRAWING, { kind: "portTap", port: FROM_PORT })).toEqual({ state: IDLE_CONNECT_STATE });
});

test.each([
  { kind: "portTap", port: { symbolId: "pump", portId: "S" } },
  { kind: "lineTap", connectionId: "return", point: BEND },
])("a $kind requests the connection with its bends", (target) => {
  expect(applyConnectEvent(DRAWING, target).request).toEqual({ fromPort: FROM_PORT, bends: [BEND], target });
});
