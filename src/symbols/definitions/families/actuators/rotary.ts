import { DOUBLE_ACTING_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawPath } from "../../drawing/shapes";
import { flipDrawing, translateDrawing } from "../../drawing/transforms";
import { drawRotationArrow, drawShaft } from "../../primitives/machine";

/** The base follows the curved wall. */
const INLET_TRIANGLE = drawPath("M-25.4 -16 A30 30 0 0 0 -29.7 -4 L-16 -10 Z", "solid");

export const ACTUATOR_ROTARY = defineSymbol({
  key: "actuator-rotary",
  category: "actuator",
  name: "actuator, rotary",
  aliases: ["semi-rotary", "rack and pinion", "helical", "vane actuator", "rotator"],
  ports: [definePort("A", ["A", "A"], [-28, -10], [-50, -10]), definePort("B", ["B", "B"], [-28, 10], [-50, 10])],
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [
    drawPath("M10 -30 H0 A30 30 0 0 0 0 30 H10 Z"),
    [INLET_TRIANGLE, flipDrawing(INLET_TRIANGLE)],
    drawShaft(10, 40),
    translateDrawing(drawRotationArrow(), [-20, 0]),
  ],
});
