import { DOUBLE_ACTING_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawArrow } from "../../drawing/arrows";
import { drawPath } from "../../drawing/shapes";
import { rotateDrawing, scaleDrawing, translateDrawing } from "../../drawing/transforms";
import { drawBarrel, drawCylinder, drawPiston, drawRod } from "../../primitives/barrel";
import { drawCrossPilotedChecks } from "../../primitives/check";
import { drawLetteredTransducerBox } from "../../primitives/instruments";
import { drawThrottle } from "../../primitives/throttle";
import { CAP_END_PORT, ROD_END_PORT } from "./cylinder-ports";

const CYLINDER_PORTS = [CAP_END_PORT, ROD_END_PORT];

export const CYLINDER_DOUBLE_ACTING = defineSymbol({
  key: "cylinder-double-acting",
  category: "actuator",
  name: "cylinder, double acting",
  aliases: ["ram", "lift cylinder", "tie rod cylinder", "welded cylinder", "log splitter cylinder", "two-way cylinder"],
  ports: CYLINDER_PORTS,
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: drawCylinder(),
});

export const CYLINDER_DOUBLE_ROD = defineSymbol({
  key: "cylinder-double-rod",
  category: "actuator",
  name: "cylinder, double rod",
  aliases: ["steering cylinder", "through rod", "double ended", "equal area"],
  ports: [definePort("A", ["A", "A"], [-40, 20], [-40, 40]), definePort("B", ["B", "B"], [40, 20], [40, 40])],
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [
    drawPath("M-50 -5 V-20 H50 V-5 M-50 5 V20 H50 V5"),
    drawPiston(-10, 10),
    drawRod(-10, -80),
    drawRod(10, 80),
  ],
});

export const CYLINDER_TELESCOPIC_DOUBLE_ACTING = defineSymbol({
  key: "cylinder-telescopic-double-acting",
  category: "actuator",
  name: "cylinder, telescopic, double acting",
  aliases: ["multistage", "power down hoist", "ejector cylinder"],
  ports: CYLINDER_PORTS,
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [
    drawBarrel({ rodThickness: 26 }),
    // The head of the outer stage is a ring, so cap end pressure also reaches the head of the inner stage.
    drawPath("M-32 -20 V-13 H80 V-5 M-24 -20 V-13 M-32 20 V13 H80 V5 M-24 20 V13"),
    [drawPath("M-14 -13 V13 M-6 -13 V13"), drawRod(-6, 110)],
  ],
});

const CUSHIONED_CYLINDER = [
  drawBarrel(),
  drawPiston(-30, -10),
  drawPath("M-30 -10 h-5 v20 h5 M-10 -10 h5 v20 h-5"),
  drawRod(-5, 80),
];

export const CYLINDER_CUSHION_FIXED = defineSymbol({
  key: "cylinder-cushion-fixed",
  category: "actuator",
  name: "cylinder, fixed cushions",
  aliases: ["cushioned cylinder", "end damping"],
  ports: CYLINDER_PORTS,
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: CUSHIONED_CYLINDER,
});

export const CYLINDER_CUSHION_ADJUSTABLE = defineSymbol({
  key: "cylinder-cushion-adjustable",
  category: "actuator",
  name: "cylinder, adjustable cushions",
  aliases: ["cushioned cylinder", "nfpa cylinder", "mill cylinder"],
  ports: CYLINDER_PORTS,
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [CUSHIONED_CYLINDER, drawArrow([-25, 16], [-9, -36])],
});

export const CYLINDER_PILOT_CHECK = defineSymbol({
  key: "cylinder-pilot-check",
  category: "actuator",
  name: "cylinder, with lock valve",
  aliases: ["outrigger", "stabilizer", "top link", "load holding cylinder"],
  ports: [definePort("A", ["A", "CAP"], [-20, 90], [-20, 120]), definePort("B", ["B", "ROD"], [20, 90], [20, 120])],
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [
    drawCylinder(),
    drawPath("M-50 20 V100 H50 V20"),
    drawPath("M-40 20 V30 H-20 V40 M40 20 V30 H20 V40", "working"),
    translateDrawing(drawCrossPilotedChecks(20), [0, 70]),
  ],
});

export const CYLINDER_REPHASING = defineSymbol({
  key: "cylinder-rephasing",
  category: "actuator",
  name: "cylinder, rephasing",
  aliases: ["series cylinder", "phasing cylinder", "synchronized"],
  ports: CYLINDER_PORTS,
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [
    drawCylinder(),
    drawPath("M16 -20 V-33 H44 V-20", "working"),
    translateDrawing(rotateDrawing(scaleDrawing(drawThrottle(), 0.6), 90), [30, -33]),
  ],
});

export const CYLINDER_POSITION_SENSOR = defineSymbol({
  key: "cylinder-position-sensor",
  category: "actuator",
  name: "cylinder, with position sensor",
  aliases: ["smart cylinder", "feedback", "linear transducer", "lvdt"],
  ports: CYLINDER_PORTS,
  behavior: DOUBLE_ACTING_BEHAVIOR,
  drawing: [drawCylinder(), translateDrawing(drawLetteredTransducerBox("G"), [-35, -35])],
});
