import { getBoxCenter } from "@/geometry/box";
import { CYLINDER, PUMP } from "@test/pump-circuit";
import {
  buildTouchContext,
  EMPTY_POINT,
  getDesignatorBounds,
  PRESSURE_LINE_POINT,
  RETRACT_BEND,
} from "@test/touch-context";
import { findDragTarget } from "./drag-target";
import { selectSymbols } from "./selection";

const MULTI_SELECTING = { isMultiSelect: true, selection: selectSymbols(["pump", "valve"]) };
const LINE_SELECTED = { selection: { kind: "connection", connectionId: "retract" } };

test.each([
  ["empty canvas", buildTouchContext(), EMPTY_POINT],
  ["an unselected line", buildTouchContext(), PRESSURE_LINE_POINT],
  ["a symbol in the connect tool", buildTouchContext({ tool: "connect" }), PUMP],
  ["an unselected symbol at a far zoom", buildTouchContext({}, 0.1), PUMP],
])("a drag from %s pans", (_name, context, point) => {
  expect(findDragTarget(context, point)).toBeUndefined();
});

test.each([
  ["an unselected symbol moves it alone", buildTouchContext({ selection: selectSymbols(["valve"]) }), PUMP, ["pump"]],
  [
    "a selected symbol at a far zoom moves it",
    buildTouchContext({ selection: selectSymbols(["pump"]) }, 0.1),
    PUMP,
    ["pump"],
  ],
  ["a member moves its group", buildTouchContext(MULTI_SELECTING), PUMP, ["pump", "valve"]],
  [
    "another symbol in multi-select adds it to the group",
    buildTouchContext(MULTI_SELECTING),
    CYLINDER,
    ["pump", "valve", "cylinder"],
  ],
])("a drag from %s", (_name, context, point, symbolIds) => {
  expect(findDragTarget(context, point)).toEqual({ kind: "symbols", symbolIds });
});

test("a drag from empty canvas in multi-select draws a marquee", () => {
  expect(findDragTarget(buildTouchContext(MULTI_SELECTING), EMPTY_POINT)).toEqual({ kind: "marquee" });
});

test("a drag from a designator moves the label", () => {
  const bounds = getDesignatorBounds("pump");

  expect(findDragTarget(buildTouchContext(), getBoxCenter(bounds))).toEqual({ kind: "label", symbol: PUMP, bounds });
});

test("a drag from a bend of the selected line moves that bend", () => {
  expect(findDragTarget(buildTouchContext(LINE_SELECTED), RETRACT_BEND)).toMatchObject({
    bends: [RETRACT_BEND],
    bendIndex: 0,
  });
});

test.each([
  ["before", { x: 310, y: 190 }, 0],
  ["after", { x: 340, y: 130 }, 1],
])("a drag from the selected line %s its bend inserts a bend in route order", (_name, point, bendIndex) => {
  const target = findDragTarget(buildTouchContext(LINE_SELECTED), point);

  expect(target).toMatchObject({ bends: [RETRACT_BEND].toSpliced(bendIndex, 0, point), bendIndex });
});
