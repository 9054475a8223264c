import { CLOSABLE_BEHAVIOR, DUAL_LINE_PATHS, FORWARD_PATH } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawPath, drawRectangle } from "../../drawing/shapes";
import { flipDrawing, scaleDrawing, translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT, drawCrossPilotedChecks, SPRING_CHECK_ELEMENT } from "../../primitives/check";
import { drawPilotOperator } from "../../primitives/operators";
import { defineDualLinePorts } from "../inline-ports";

const PILOT_CHECK_HOUSING = drawRectangle([-20, -30], [30, 30]);

const PILOT_TO_OPEN_PORTS = [
  definePort("IN", ["A", "V"], [0, SPRING_CHECK_ELEMENT.inletY], [0, 50]),
  definePort("OUT", ["B", "C"], [0, SPRING_CHECK_ELEMENT.outletY], [0, -50]),
  definePort("X", ["X", "PIL"], [20, 17], [20, 50], "pilot"),
];

const PILOT_TO_OPEN_BEHAVIOR = { paths: { oneWay: FORWARD_PATH, switched: FORWARD_PATH } };

const PILOT_TO_OPEN_CHECK = [PILOT_CHECK_HOUSING, SPRING_CHECK_ELEMENT.drawing, drawPath("M5.5 2.5 L20 17", "pilot")];

export const CHECK_PILOT_OPERATED = defineSymbol({
  key: "check-pilot-operated",
  category: "checkValve",
  name: "valve, check, pilot operated",
  aliases: ["po check", "pilot to open", "single lock valve", "load holding"],
  ports: PILOT_TO_OPEN_PORTS,
  behavior: PILOT_TO_OPEN_BEHAVIOR,
  drawing: PILOT_TO_OPEN_CHECK,
});

export const CHECK_PILOT_OPERATED_DRAIN = defineSymbol({
  key: "check-pilot-operated-drain",
  category: "checkValve",
  name: "valve, check, pilot operated, drained",
  aliases: ["vented po check", "external drain"],
  ports: [...PILOT_TO_OPEN_PORTS, definePort("L", ["Y", "DR"], [30, 0], [50, 0], "drain")],
  behavior: PILOT_TO_OPEN_BEHAVIOR,
  drawing: PILOT_TO_OPEN_CHECK,
});

export const CHECK_PILOT_OPERATED_DUAL = defineSymbol({
  key: "check-pilot-operated-dual",
  category: "checkValve",
  name: "valve, check, dual pilot operated",
  aliases: ["double po check", "lock valve", "double lock"],
  ports: defineDualLinePorts(20, [20, 50], [-30, -50]),
  behavior: { paths: { oneWay: DUAL_LINE_PATHS, switched: DUAL_LINE_PATHS } },
  drawing: [drawRectangle([-40, -30], [40, 30]), drawCrossPilotedChecks(20)],
});

export const CHECK_PILOT_TO_CLOSE = defineSymbol({
  key: "check-pilot-to-close",
  category: "checkValve",
  name: "valve, check, pilot to close",
  aliases: ["regeneration check", "accumulator dump"],
  ports: [
    definePort("IN", ["P", "IN"], [0, CHECK_ELEMENT.inletY], [0, 50]),
    definePort("OUT", ["A", "OUT"], [0, CHECK_ELEMENT.outletY], [0, -50]),
    definePort("X", ["X", "PIL"], [20, -20], [20, -50], "pilot"),
  ],
  behavior: CLOSABLE_BEHAVIOR,
  drawing: [PILOT_CHECK_HOUSING, CHECK_ELEMENT.drawing, drawPath("M3.5 -3.5 L20 -20", "pilot")],
});

export const PREFILL = defineSymbol({
  key: "prefill",
  category: "checkValve",
  name: "valve, prefill",
  aliases: ["press fill valve", "surge valve", "fast approach"],
  ports: [
    definePort("IN", ["T", "TANK"], [0, -16], [0, -50]),
    definePort("OUT", ["B", "C"], [0, 44], [0, 80]),
    definePort("X", ["X", "PIL"], [-60, -10], [-90, -10], "pilot"),
  ],
  behavior: PILOT_TO_OPEN_BEHAVIOR,
  drawing: [
    drawRectangle([-70, -30], [30, 55]),
    flipDrawing(scaleDrawing(SPRING_CHECK_ELEMENT.drawing, 2)),
    translateDrawing(drawPilotOperator(), [-30, -10]),
    drawPath("M-30 -10 H-6"),
  ],
});
