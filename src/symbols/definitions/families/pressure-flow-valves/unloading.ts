import { FORWARD_PATH, RELIEF_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { mirrorDrawing, translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT } from "../../primitives/check";
import { drawInline } from "../../primitives/inline";
import { drawAdjustableSpring, drawClosedPressureBox } from "../../primitives/pressure-box";
import { defineReliefPorts } from "../inline-ports";

const UNLOADING_BOX = [drawClosedPressureBox(), drawAdjustableSpring()];

export const UNLOADING = defineSymbol({
  key: "unloading",
  category: "pressureFlowValve",
  name: "valve, unloading",
  aliases: ["hi-lo valve", "unloader", "remote piloted"],
  ports: [...defineReliefPorts(-40, 40), definePort("X", ["X", "PIL"], [-20, 0], [-40, 0], "pilot")],
  behavior: RELIEF_BEHAVIOR,
  drawing: UNLOADING_BOX,
});

export const ACCUMULATOR_CHARGING = defineSymbol({
  key: "accumulator-charging",
  category: "pressureFlowValve",
  name: "valve, accumulator charging",
  aliases: ["differential unloading", "cut-in cut-out"],
  ports: [
    definePort("IN", ["P", "IN"], [-50, -10], [-50, 80]),
    definePort("OUT", ["A", "OUT"], [-50, -60], [-50, -90]),
    definePort("L", ["T", "TANK"], [20, 50], [20, 80]),
  ],
  behavior: { paths: { oneWay: FORWARD_PATH, relief: [["IN", "L"]] } },
  drawing: [
    drawRectangle([-70, -70], [70, 60]),
    drawInline(CHECK_ELEMENT, [-50, -10], [-50, -60]),
    drawPath("M-50 -10 H20 V10", "working"),
    // The box is mirrored so that the pilot line from the accumulator side crosses no other line.
    translateDrawing(mirrorDrawing(UNLOADING_BOX), [20, 30]),
    drawPath("M40 30 H60 V-60 H-50", "pilot"),
    drawJunctions([-50, -10], [-50, -60]),
  ],
});
