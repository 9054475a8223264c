import { DUAL_LINE_PATHS, FORWARD_PATH } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { drawShuttle } from "../../primitives/check";
import { drawCounterbalance, drawDualCounterbalance } from "../../primitives/counterbalance";
import { drawSpringDrain } from "../../primitives/pressure-box";
import { defineDualLinePorts, defineUpwardPorts } from "../inline-ports";
import { defineSpringDrainPort } from "./spring-drain-port";

const COUNTERBALANCE_PORTS = [
  ...defineUpwardPorts(["A", "V"], ["B", "C"], 20, 80),
  definePort("X", ["X", "PIL"], [-20, 10], [-70, 10], "pilot"),
];

const HOUSED_COUNTERBALANCE = [drawRectangle([-50, -60], [90, 60]), drawCounterbalance()];

export const COUNTERBALANCE = defineSymbol({
  key: "counterbalance",
  category: "pressureFlowValve",
  name: "valve, counterbalance",
  aliases: ["overcenter", "holding valve", "load control", "cbv"],
  ports: COUNTERBALANCE_PORTS,
  behavior: { paths: { oneWay: FORWARD_PATH, closable: FORWARD_PATH } },
  drawing: HOUSED_COUNTERBALANCE,
});

export const COUNTERBALANCE_VENTED = defineSymbol({
  key: "counterbalance-vented",
  category: "pressureFlowValve",
  name: "valve, counterbalance, vented",
  aliases: ["4-port counterbalance", "back pressure insensitive"],
  ports: [...COUNTERBALANCE_PORTS, defineSpringDrainPort(80)],
  behavior: { paths: { oneWay: FORWARD_PATH, closable: FORWARD_PATH }, roles: { optional: ["L"] } },
  drawing: [HOUSED_COUNTERBALANCE, drawSpringDrain()],
});

export const COUNTERBALANCE_DUAL = defineSymbol({
  key: "counterbalance-dual",
  category: "pressureFlowValve",
  name: "valve, counterbalance, dual",
  aliases: ["double overcenter", "motion control", "dual holding valve"],
  ports: defineDualLinePorts(70, [20, 80], [-20, -80]),
  behavior: { paths: { oneWay: DUAL_LINE_PATHS, closable: DUAL_LINE_PATHS } },
  drawing: [drawRectangle([-160, -60], [160, 60]), drawDualCounterbalance()],
});

export const COUNTERBALANCE_BRAKE_RELEASE = defineSymbol({
  key: "counterbalance-brake-release",
  category: "pressureFlowValve",
  name: "valve, counterbalance, with brake release",
  aliases: ["winch valve", "motor brake valve", "motor control valve"],
  ports: [
    ...defineDualLinePorts(70, [20, 150], [-20, -80]),
    definePort("BRAKE", ["X", "BRK"], [0, 120], [180, 120], "pilot"),
  ],
  behavior: { paths: { oneWay: DUAL_LINE_PATHS, closable: DUAL_LINE_PATHS } },
  drawing: [
    drawRectangle([-160, -60], [160, 130]),
    drawDualCounterbalance(),
    translateDrawing(drawShuttle(), [0, 85]),
    drawPath("M-70 85 H-40 M40 85 H70", "working"),
    drawJunctions([-70, 85], [70, 85]),
    // The stub of BRAKE ends in a gap of its dash pattern, so this line overlaps it by 3 to close the corner.
    drawPath("M3 120 H0 V85", "pilot"),
  ],
});
