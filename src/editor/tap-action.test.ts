import { getBoxCenter } from "@/geometry/box";
import { addPoints } from "@/geometry/point";
import { CYLINDER, PUMP, VALVE } from "@test/pump-circuit";
import { getPortPoint } from "@test/symbol-points";
import {
  buildTouchContext,
  EMPTY_POINT,
  getDesignatorBounds,
  PRESSURE_LINE_POINT,
  RETRACT_BEND,
} from "@test/touch-context";
import { NO_SELECTION, selectSymbols } from "./selection";
import { getRotateHandle } from "./selection-geometry";
import { findLongPressSymbolId, getTapAction } from "./tap-action";

const CONNECTING = { tool: "connect" };
const DRAWING = {
  tool: "connect",
  connectState: { kind: "drawing", fromPort: { symbolId: "cylinder", portId: "A" }, bends: [] },
};
const MULTI_SELECTING = { isMultiSelect: true, selection: selectSymbols(["pump", "valve"]) };

describe("select tool", () => {
  test("a symbol wins over the line that leaves its port", () => {
    const action = getTapAction(buildTouchContext(), addPoints(getPortPoint(VALVE, "P"), { x: 0, y: 6 }));

    expect(action.selection).toEqual(selectSymbols(["valve"]));
  });

  test("a designator selects its symbol", () => {
    const action = getTapAction(buildTouchContext(), getBoxCenter(getDesignatorBounds("pump")));

    expect(action.selection).toEqual(selectSymbols(["pump"]));
  });

  test("empty canvas clears the selection", () => {
    expect(getTapAction(buildTouchContext({ selection: selectSymbols(["pump"]) }), EMPTY_POINT).selection).toEqual(
      NO_SELECTION,
    );
  });

  test.each([0.5, 2])("the rotate handle has a 44-point target at zoom %d", (zoom) => {
    const context = buildTouchContext({ selection: selectSymbols(["pump"]) }, zoom);
    const { center } = getRotateHandle(context);

    expect(getTapAction(context, addPoints(center, { x: 22 / zoom, y: 0 }))).toEqual({
      kind: "rotate",
      symbolId: "pump",
    });
  });

  test.each([
    ["titleBlock", "openTitleBlock"],
    ["legend", "openLegend"],
  ])("a tap on the %s gives %s", (part, expectedKind) => {
    const context = buildTouchContext();

    expect(getTapAction(context, getBoxCenter(context.scene[part])).kind).toBe(expectedKind);
  });
});

describe.each(["select", "connect"])("lines in the %s tool", (tool) => {
  test("a tap selects the line", () => {
    expect(getTapAction(buildTouchContext({ tool }), PRESSURE_LINE_POINT).selection).toEqual({
      kind: "connection",
      connectionId: "pressure",
    });
  });

  test("a tap selects a bend of the selected line", () => {
    const selection = { kind: "connection", connectionId: "retract" };

    expect(getTapAction(buildTouchContext({ tool, selection }), RETRACT_BEND).selection).toEqual({
      ...selection,
      bendIndex: 0,
    });
  });
});

test.each([
  ["adds an unselected symbol", CYLINDER, ["pump", "valve", "cylinder"]],
  ["removes a selected symbol", PUMP, ["valve"]],
  ["on empty canvas keeps the selection", EMPTY_POINT, ["pump", "valve"]],
])("in multi-select, a tap %s", (_name, point, expectedIds) => {
  expect(getTapAction(buildTouchContext(MULTI_SELECTING), point).selection).toEqual(selectSymbols(expectedIds));
});

describe("connect tool", () => {
  test.each([0.25, 1, 4])("a port is hit from up to 24 screen points at zoom %d", (zoom) => {
    const context = buildTouchContext(CONNECTING, zoom);
    const tapBelowPort = (distance) =>
      getTapAction(context, addPoints(getPortPoint(PUMP, "S"), { x: 0, y: distance / zoom }));

    expect(tapBelowPort(24).event).toEqual({ kind: "portTap", port: { symbolId: "pump", portId: "S" } });
    expect(tapBelowPort(25).kind).toBe("select");
  });

  test("the nearer of two ports wins", () => {
    const action = getTapAction(buildTouchContext(CONNECTING), addPoints(getPortPoint(VALVE, "T"), { x: -9, y: 0 }));

    expect(action.event.port).toEqual({ symbolId: "valve", portId: "T" });
  });

  test.each([
    [10, "lineTap"],
    [11, "canvasTap"],
  ])("with a start port, a tap %d screen points from a line is a %s", (distance, expectedKind) => {
    const action = getTapAction(
      buildTouchContext(DRAWING, 2),
      addPoints(PRESSURE_LINE_POINT, { x: -distance / 2, y: 0 }),
    );

    expect(action.event.kind).toBe(expectedKind);
  });

  test("a tap inside a symbol adds no bend", () => {
    expect(getTapAction(buildTouchContext(DRAWING), PUMP)).toEqual({ kind: "promptForPort", symbol: PUMP });
  });
});

test.each([
  ["a symbol in the select tool", {}, PUMP, "pump"],
  ["a symbol in the connect tool", CONNECTING, PUMP, "pump"],
  ["a port in the connect tool", CONNECTING, getPortPoint(PUMP, "P"), undefined],
  ["a symbol during a connection", DRAWING, PUMP, undefined],
  ["a symbol in multi-select", MULTI_SELECTING, CYLINDER, undefined],
  ["empty canvas", {}, EMPTY_POINT, undefined],
])("findLongPressSymbolId on %s", (_name, interaction, point, expectedId) => {
  expect(findLongPressSymbolId(buildTouchContext(interaction), point)).toBe(expectedId);
});
