import { createOpposedPaths, DUAL_LINE_PATHS, RELIEF_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { rotateDrawing, translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT, drawBypass } from "../../primitives/check";
import { drawPilotOperator } from "../../primitives/operators";
import {
  drawAdjustableSpring,
  drawFixedSpring,
  drawProportionalSpring,
  drawRelief,
} from "../../primitives/pressure-box";
import { drawReliefBranch } from "../../primitives/relief-branch";
import { drawSpoolValve } from "../../primitives/spool-valve";
import { defineDualLinePorts, defineReliefPorts } from "../inline-ports";

export const RELIEF = defineSymbol({
  key: "relief",
  category: "pressureFlowValve",
  name: "valve, relief",
  aliases: ["pressure relief", "prv", "direct acting", "adjustable relief", "safety valve"],
  ports: defineReliefPorts(),
  behavior: RELIEF_BEHAVIOR,
  drawing: drawRelief(),
});

export const RELIEF_FIXED = defineSymbol({
  key: "relief-fixed",
  category: "pressureFlowValve",
  name: "valve, relief, fixed setting",
  aliases: ["preset relief", "thermal relief", "tamper proof"],
  ports: defineReliefPorts(),
  behavior: RELIEF_BEHAVIOR,
  drawing: drawRelief(drawFixedSpring()),
});

export const RELIEF_PROPORTIONAL = defineSymbol({
  key: "relief-proportional",
  category: "pressureFlowValve",
  name: "valve, relief, proportional",
  aliases: ["electric relief", "electronic pressure control", "tonnage control"],
  ports: defineReliefPorts(),
  behavior: RELIEF_BEHAVIOR,
  drawing: drawRelief(drawProportionalSpring()),
});

/** The pilot stage spans x = 20 to 50, and its triangle points at the spring. */
const TWO_STAGE_RELIEF = drawRelief([translateDrawing(drawPilotOperator(), [50, 0]), drawAdjustableSpring(50)]);

export const RELIEF_PILOT_OPERATED = defineSymbol({
  key: "relief-pilot-operated",
  category: "pressureFlowValve",
  name: "valve, relief, pilot operated",
  aliases: ["two-stage relief", "balanced piston", "ventable relief", "compound relief"],
  ports: [...defineReliefPorts(), definePort("X", ["X", "VENT"], [40, -10], [40, -50], "pilot")],
  behavior: { ...RELIEF_BEHAVIOR, roles: { optional: ["X"] } },
  drawing: TWO_STAGE_RELIEF,
});

export const RELIEF_SOLENOID_VENTED = defineSymbol({
  key: "relief-solenoid-vented",
  category: "pressureFlowValve",
  name: "valve, relief, solenoid vented",
  aliases: ["solenoid unloading", "dump valve", "no-load start"],
  ports: [
    definePort("IN", ["P", "IN"], [-70, 10], [-70, -100]),
    definePort("OUT", ["T", "TANK"], [-70, 50], [-70, 100]),
  ],
  behavior: RELIEF_BEHAVIOR,
  drawing: [
    drawRectangle([-120, -80], [130, 80]),
    translateDrawing(TWO_STAGE_RELIEF, [-70, 30]),
    drawPath("M-35 20 V-65 H74 V-47", "pilot"),
    translateDrawing(drawSpoolValve("2-2-normally-open", "solenoid-spring"), [74, -27]),
    drawPath("M74 -7 V66 H-70", "drain"),
    drawJunctions([-70, 66]),
  ],
});

export const RELIEF_ANTI_CAVITATION = defineSymbol({
  key: "relief-anti-cavitation",
  category: "pressureFlowValve",
  name: "valve, port relief, anti-cavitation",
  aliases: ["shock valve", "work port relief", "relief with makeup check"],
  ports: defineReliefPorts(-80, 80),
  // The makeup check is omitted: in a reversed valve it would put both ports on the tank side.
  behavior: RELIEF_BEHAVIOR,
  drawing: [drawRectangle([-50, -60], [90, 60]), drawRelief(), drawBypass(CHECK_ELEMENT, 70, 48)],
});

const CROSSOVER_BRANCH = drawReliefBranch({ inletX: -60, outletX: 60, y: -48 });

export const RELIEF_CROSSOVER = defineSymbol({
  key: "relief-crossover",
  category: "pressureFlowValve",
  name: "valve, crossover relief",
  aliases: ["cushion valve", "cross port relief", "dual relief"],
  ports: defineDualLinePorts(60, [0, 130], [0, -130]),
  behavior: { paths: { open: DUAL_LINE_PATHS, relief: createOpposedPaths("IN", "IN2") } },
  drawing: [drawRectangle([-75, -110], [75, 110]), CROSSOVER_BRANCH, rotateDrawing(CROSSOVER_BRANCH, 180)],
});
