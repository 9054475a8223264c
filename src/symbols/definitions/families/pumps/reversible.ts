import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { flipDrawing, mirrorDrawing, translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT } from "../../primitives/check";
import { drawInline } from "../../primitives/inline";
import {
  drawCaseDrain,
  drawCouplingShaft,
  drawDisplacementArrow,
  drawPump,
  drawReversiblePump,
  drawRotationArrow,
  drawShaft,
} from "../../primitives/machine";
import { drawRelief, drawUpwardRelief } from "../../primitives/pressure-box";
import { defineCaseDrainPort } from "../machine-ports";

const LOOP_PORTS = [
  definePort("P", ["A", "A"], [0, -30], [0, -50]),
  definePort("B", ["B", "B"], [0, 30], [0, 50]),
  defineCaseDrainPort(),
];

const OVER_CENTER_PUMP = [drawReversiblePump(), drawDisplacementArrow(), drawCaseDrain()];

export const PUMP_FIXED_REVERSIBLE = defineSymbol({
  key: "pump-fixed-reversible",
  category: "pump",
  name: "pump, reversible",
  aliases: ["bidirectional pump", "birotational"],
  ports: LOOP_PORTS,
  behavior: { roles: { pumpOutlet: ["P", "B"] }, isReversible: true, needsRelief: true },
  drawing: [drawReversiblePump(), drawShaft(-30, -60), mirrorDrawing(drawRotationArrow()), drawCaseDrain()],
});

export const PUMP_VARIABLE_REVERSIBLE = defineSymbol({
  key: "pump-variable-reversible",
  category: "pump",
  name: "pump, variable, over-center",
  aliases: ["bidirectional variable", "closed circuit", "reversible piston pump"],
  ports: LOOP_PORTS,
  behavior: { roles: { pumpOutlet: ["P", "B"] }, isReversible: true },
  drawing: [OVER_CENTER_PUMP, drawShaft(-30, -60)],
});

/** The charge line at y = 0 replenishes the upper loop line through the check, and receives its relief flow. */
const UPPER_LOOP_VALVES = [
  drawPath("M-150 -100 H150 V-70 M150 -30 V0", "working"),
  drawInline(CHECK_ELEMENT, [85, 0], [85, -100]),
  drawJunctions([-150, -100], [85, -100]),
];

export const PUMP_HYDROSTATIC = defineSymbol({
  key: "pump-hydrostatic",
  category: "pump",
  name: "pump, hydrostatic, with charge pump",
  aliases: ["closed loop pump", "hydrostat", "drive pump", "hst"],
  ports: [
    definePort("P", ["A", "A"], [-150, -30], [-150, -130]),
    definePort("B", ["B", "B"], [-150, 30], [-150, 130]),
    definePort("S", ["S", "IN"], [-70, 20], [-70, 130]),
    definePort("L", ["L", "DR"], [10, 86], [10, 130], "drain"),
  ],
  behavior: {
    paths: {
      relief: [
        ["P", "L"],
        ["B", "L"],
      ],
    },
    roles: { pumpInlet: ["S"], pumpOutlet: ["P", "B"] },
    isReversible: true,
  },
  drawing: [
    drawRectangle([-205, -110], [210, 110]),
    translateDrawing([OVER_CENTER_PUMP, drawShaft(-30, -80), drawCouplingShaft(30, 60)], [-150, 0]),
    // The charge pump and its relief, which discharges into the case drain.
    translateDrawing(drawPump(20), [-70, 0]),
    drawPath("M-70 -20 V-40 H10 V30 M10 0 H150 M10 70 V86", "working"),
    translateDrawing(drawRelief(), [10, 50]),
    drawPath("M-110 30 V86 M-110 86 H10", "drain"),
    drawJunctions([10, 0], [85, 0], [150, 0], [10, 86]),
    [UPPER_LOOP_VALVES, translateDrawing(drawRelief(), [150, -50])],
    [flipDrawing(UPPER_LOOP_VALVES), translateDrawing(drawUpwardRelief(), [150, 50])],
  ],
});
