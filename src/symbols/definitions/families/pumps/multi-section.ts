import { FIXED_PUMP_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { mirrorDrawing, translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT } from "../../primitives/check";
import { drawInline } from "../../primitives/inline";
import { drawCouplingShaft, drawPump, drawShaft } from "../../primitives/machine";
import { drawClosedPressureBox, drawFixedSpring } from "../../primitives/pressure-box";

export const PUMP_TWO_STAGE = defineSymbol({
  key: "pump-two-stage",
  category: "pump",
  name: "pump, two-stage hi-lo",
  aliases: ["log splitter pump", "2 stage", "high low"],
  ports: [definePort("P", ["P", "OUT"], [0, -75], [0, -110]), definePort("S", ["S", "IN"], [0, 50], [0, 100])],
  // The unloading valve does not protect the high-pressure section.
  behavior: FIXED_PUMP_BEHAVIOR,
  drawing: [
    drawRectangle([-100, -90], [135, 80]),
    // The high-pressure section feeds P directly.
    translateDrawing([drawPump(20), drawShaft(-20, -50), drawCouplingShaft(20, 40)], [-70, 20]),
    drawPath("M-70 0 V-75 H0", "working"),
    // The high-flow section feeds P until pressure at P opens the unloading valve and closes the check.
    translateDrawing(drawPump(), [0, 20]),
    drawInline(CHECK_ELEMENT, [0, -25], [0, -75]),
    drawPath("M0 -10 V-25 H90 V0", "working"),
    translateDrawing(mirrorDrawing([drawClosedPressureBox(), drawFixedSpring()]), [90, 20]),
    drawPath("M110 20 H124 V-75 H0", "pilot"),
    drawPath("M-70 40 V66 H90 V40", "working"),
    drawJunctions([0, -75], [0, -25], [0, 66]),
  ],
});

export const PUMP_DOUBLE = defineSymbol({
  key: "pump-double",
  category: "pump",
  name: "pump, double",
  aliases: ["tandem pump", "two section", "dual pump"],
  ports: [
    definePort("P", ["P1", "OUT1"], [-40, -30], [-40, -50]),
    definePort("P2", ["P2", "OUT2"], [40, -30], [40, -50]),
    definePort("S", ["S", "IN"], [0, 50], [0, 70]),
  ],
  behavior: { roles: { pumpInlet: ["S"], pumpOutlet: ["P", "P2"] }, needsRelief: true },
  drawing: [
    [-40, 40].map((x) => translateDrawing(drawPump(), [x, 0])),
    [drawShaft(-70, -100), drawCouplingShaft(-10, 10)],
    drawPath("M-40 30 V50 H40 V30", "working"),
    drawJunctions([0, 50]),
  ],
});

export const PUMP_TRIPLE = defineSymbol({
  key: "pump-triple",
  category: "pump",
  name: "pump, triple",
  aliases: ["three section", "triple gear pump"],
  ports: [
    definePort("P", ["P1", "OUT1"], [-80, -30], [-80, -50]),
    definePort("P2", ["P2", "OUT2"], [0, -30], [0, -50]),
    definePort("P3", ["P3", "OUT3"], [80, -30], [80, -50]),
    definePort("S", ["S", "IN"], [0, 30], [0, 70]),
  ],
  behavior: { roles: { pumpInlet: ["S"], pumpOutlet: ["P", "P2", "P3"] }, needsRelief: true },
  drawing: [
    [-80, 0, 80].map((x) => translateDrawing(drawPump(), [x, 0])),
    [drawShaft(-110, -140), drawCouplingShaft(-50, -30), drawCouplingShaft(30, 50)],
    drawPath("M-80 30 V50 H80 V30", "working"),
    drawJunctions([0, 50]),
  ],
});
