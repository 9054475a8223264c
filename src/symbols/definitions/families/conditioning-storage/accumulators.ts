import { FORWARD_PATH } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawInline } from "../../primitives/inline";
import { drawFixedSpring, drawRelief } from "../../primitives/pressure-box";
import { CLOSED_SHUTOFF_ELEMENT, OPEN_SHUTOFF_ELEMENT } from "../../primitives/shutoff";
import { drawGasTriangle } from "../../primitives/triangle";

const ACCUMULATOR_PORTS = [definePort("IN", ["P", "P"], [0, 40], [0, 60])];

const GAS_CAPSULE = [
  drawPath("M-20 -20 A20 20 0 0 1 20 -20 V20 A20 20 0 0 1 -20 20 Z"),
  drawGasTriangle([0, -15], 13, "down"),
];

export const ACCUMULATOR_BLADDER = defineSymbol({
  key: "accumulator-bladder",
  category: "conditioningStorage",
  name: "accumulator, bladder",
  aliases: ["gas charged", "nitrogen", "shock absorber"],
  ports: ACCUMULATOR_PORTS,
  behavior: { roles: { load: ["IN"] } },
  drawing: [GAS_CAPSULE, drawPath("M-20 -3 A21 21 0 0 0 20 -3")],
});

export const ACCUMULATOR_DIAPHRAGM = defineSymbol({
  key: "accumulator-diaphragm",
  category: "conditioningStorage",
  name: "accumulator, diaphragm",
  aliases: ["membrane", "ride control", "pulsation damper"],
  ports: ACCUMULATOR_PORTS,
  behavior: { roles: { load: ["IN"] } },
  drawing: [GAS_CAPSULE, drawPath("M-20 0 H20")],
});

export const ACCUMULATOR_PISTON = defineSymbol({
  key: "accumulator-piston",
  category: "conditioningStorage",
  name: "accumulator, piston",
  aliases: ["gas charged piston", "nitrogen"],
  ports: ACCUMULATOR_PORTS,
  behavior: { roles: { load: ["IN"] } },
  drawing: [GAS_CAPSULE, drawPath("M-20 -5 H20 M-20 10 H20")],
});

export const ACCUMULATOR_SAFETY_BLOCK = defineSymbol({
  key: "accumulator-safety-block",
  category: "conditioningStorage",
  name: "safety block, accumulator",
  aliases: ["accumulator dump", "isolation block", "bleed down"],
  ports: [
    definePort("IN", ["P", "P"], [-70, 50], [-70, 80]),
    definePort("T", ["T", "T"], [40, 20], [40, 80]),
    definePort("OUT", ["A", "A"], [-70, -50], [-70, -90]),
    definePort("M", ["M", "G"], [-70, -50], [-110, -50], "pilot"),
  ],
  // The isolating shutoff separates IN from the relief, which therefore protects the accumulator and not the pump.
  behavior: { paths: { closable: FORWARD_PATH, relief: [["OUT", "T"]] }, roles: { optional: ["M"], gauge: ["M"] } },
  drawing: [
    drawRectangle([-90, -65], [100, 60], "enclosure"),
    drawInline(OPEN_SHUTOFF_ELEMENT, [-70, 50], [-70, -50]),
    // Both paths to T start on the accumulator side, so closing the isolating shutoff disables neither.
    drawPath("M-70 -50 H40 V-20 M-25 -50 V-30 M-25 30 V45 H40", "working"),
    drawInline(CLOSED_SHUTOFF_ELEMENT, [-25, -30], [-25, 30]),
    translateDrawing(drawRelief(drawFixedSpring()), [40, 0]),
    drawJunctions([-70, -50], [-25, -50], [40, 45]),
  ],
});
