import type { HydraulicBehavior } from "@/symbols/behavior";
import { CLOSABLE_BEHAVIOR, FORWARD_PATH } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawDoubleArrow } from "../../drawing/arrows";
import { translateDrawing } from "../../drawing/transforms";
import {
  drawAdjustableSpring,
  drawFixedSpring,
  drawPilotLoop,
  drawPressureBox,
  drawProportionalSpring,
  drawReducingValve,
  drawSpringDrain,
} from "../../primitives/pressure-box";
import { defineInlineValvePorts } from "../inline-ports";
import { defineSpringDrainPort } from "./spring-drain-port";

export const REDUCING = defineSymbol({
  key: "reducing",
  category: "pressureFlowValve",
  name: "valve, pressure reducing",
  aliases: ["reducer", "pressure regulator"],
  ports: [...defineInlineValvePorts(20, 50), defineSpringDrainPort(50)],
  behavior: CLOSABLE_BEHAVIOR,
  drawing: [drawReducingValve(), drawSpringDrain()],
});

const RELIEVING_PORTS = [
  definePort("IN", ["P", "IN"], [-10, 20], [-10, 40]),
  definePort("OUT", ["A", "OUT"], [-10, -20], [-10, -50]),
  definePort("L", ["T", "TANK"], [10, 20], [10, 40]),
];

const RELIEVING_BEHAVIOR: HydraulicBehavior = { paths: { closable: FORWARD_PATH, relief: [["OUT", "L"]] } };

const RELIEVING_BOX = [drawPressureBox(), drawDoubleArrow([-10, 20], [-10, -20]), drawPilotLoop({ lineX: -10 })];

export const REDUCING_RELIEVING = defineSymbol({
  key: "reducing-relieving",
  category: "pressureFlowValve",
  name: "valve, pressure reducing-relieving",
  aliases: ["3-way reducing", "reducer reliever"],
  ports: RELIEVING_PORTS,
  behavior: RELIEVING_BEHAVIOR,
  drawing: [RELIEVING_BOX, drawAdjustableSpring()],
});

export const REDUCING_PROPORTIONAL = defineSymbol({
  key: "reducing-proportional",
  category: "pressureFlowValve",
  name: "valve, pressure reducing, proportional",
  aliases: ["electric reducing", "pilot pressure control"],
  ports: RELIEVING_PORTS,
  behavior: RELIEVING_BEHAVIOR,
  drawing: [RELIEVING_BOX, drawProportionalSpring()],
});

export const PRESSURE_COMPENSATOR = defineSymbol({
  key: "pressure-compensator",
  category: "pressureFlowValve",
  name: "compensator, pressure",
  aliases: ["hydrostat", "load sense compensator", "inline compensator"],
  ports: [...defineInlineValvePorts(20, 50), definePort("X", ["X", "LS"], [20, 10], [70, 10], "pilot")],
  behavior: CLOSABLE_BEHAVIOR,
  drawing: drawReducingValve(translateDrawing(drawFixedSpring(), [0, -9])),
});
