import { DIVIDER_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawFixedSpring } from "../../primitives/pressure-box";
import { drawReliefBranch } from "../../primitives/relief-branch";
import { drawProportionalRails, drawSpool, type Spool } from "../../primitives/spool";
import { drawCompensatedThrottle } from "../../primitives/throttle";
import { defineUpwardPorts } from "../inline-ports";

export const FLOW_CONTROL_PRIORITY = defineSymbol({
  key: "flow-control-priority",
  category: "pressureFlowValve",
  name: "valve, priority flow control",
  aliases: ["3-port flow control", "bypass flow regulator", "motor speed control"],
  ports: [...defineUpwardPorts(["P", "IN"], ["A", "CF"], 0, 60), definePort("OUT2", ["B", "EF"], [40, 0], [40, -60])],
  behavior: DIVIDER_BEHAVIOR,
  drawing: [
    drawRectangle([-30, -40], [55, 40]),
    drawCompensatedThrottle(),
    drawPath("M0 28 H40 V0", "working"),
    drawJunctions([0, 28]),
  ],
});

export const FLOW_CONTROL_PRIORITY_RELIEF = defineSymbol({
  key: "flow-control-priority-relief",
  category: "pressureFlowValve",
  name: "valve, priority flow control, with relief",
  aliases: ["adjustable flow control with relief", "spreader valve", "conveyor speed"],
  ports: [
    definePort("IN", ["P", "IN"], [-40, 0], [-40, 100]),
    definePort("OUT", ["A", "CF"], [-40, 0], [-40, -110]),
    definePort("OUT2", ["B", "EF"], [50, 0], [50, -110]),
  ],
  // The relief is declared at IN, because OUT leads to tank in a bleed-off circuit.
  behavior: { paths: { ...DIVIDER_BEHAVIOR.paths, relief: [["IN", "OUT2"]] } },
  drawing: [
    drawRectangle([-70, -90], [65, 80]),
    translateDrawing(drawCompensatedThrottle(), [-40, 40]),
    drawReliefBranch({ inletX: -40, outletX: 50, centerX: 12, y: -30 }),
    drawPath("M-40 68 H50 V0", "working"),
    drawJunctions([-40, 68]),
  ],
});

const PRIORITY_SPOOL: Spool = {
  boxWidth: 40,
  ports: [
    { id: "IN", side: "bottom", x: -10 },
    { id: "OUT", side: "top", x: -10 },
    { id: "OUT2", side: "top", x: 10 },
  ],
  positions: [{ flowPaths: [["IN", "OUT2"]] }, { flowPaths: [["IN", "OUT"]] }],
  normalPosition: 1,
};

export const PRIORITY_LOAD_SENSING = defineSymbol({
  key: "priority-load-sensing",
  category: "pressureFlowValve",
  name: "valve, priority, load sensing",
  aliases: ["steering priority", "priority on demand"],
  ports: [
    definePort("IN", ["P", "IN"], [-10, 20], [-10, 50]),
    definePort("OUT", ["A", "CF"], [-10, -20], [-10, -60]),
    definePort("OUT2", ["B", "EF"], [10, -20], [10, -60]),
    definePort("X", ["X", "LS"], [20, 10], [70, 10], "pilot"),
  ],
  behavior: DIVIDER_BEHAVIOR,
  drawing: [
    [drawSpool(PRIORITY_SPOOL), drawProportionalRails(PRIORITY_SPOOL)],
    translateDrawing(drawFixedSpring(), [0, -9]),
    drawPath("M-60 0 H-82 V-37 H-10", "pilot"),
    drawJunctions([-10, -37]),
  ],
});
