import { MOTOR_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol, type PortSource } from "../../define-symbol";
import { drawRectangle } from "../../drawing/shapes";
import { CHECK_ELEMENT, drawBypass } from "../../primitives/check";
import { drawCaseDrain, drawMotor, drawShaft } from "../../primitives/machine";
import { defineCaseDrainPort } from "../machine-ports";

function defineMotorPorts(portY = 50): PortSource[] {
  return [definePort("A", ["A", "IN"], [0, -30], [0, -portY]), definePort("B", ["B", "OUT"], [0, 30], [0, portY])];
}

export const MOTOR_FIXED = defineSymbol({
  key: "motor-fixed",
  category: "motor",
  name: "motor",
  aliases: ["hydraulic motor", "gear motor", "fixed displacement", "one direction"],
  ports: defineMotorPorts(),
  behavior: MOTOR_BEHAVIOR,
  drawing: [drawMotor(), drawShaft(30, 60)],
});

export const MOTOR_FIXED_DRAIN = defineSymbol({
  key: "motor-fixed-drain",
  category: "motor",
  name: "motor, with case drain",
  aliases: ["fan motor", "mower motor", "saw motor"],
  ports: [...defineMotorPorts(), defineCaseDrainPort()],
  behavior: MOTOR_BEHAVIOR,
  drawing: [drawMotor(), drawShaft(30, 60), drawCaseDrain()],
});

export const MOTOR_ANTI_CAVITATION = defineSymbol({
  key: "motor-anti-cavitation",
  category: "motor",
  name: "motor, with anti-cavitation check",
  aliases: ["overrunning check", "coast down", "blower motor"],
  ports: [...defineMotorPorts(80), defineCaseDrainPort(80)],
  behavior: MOTOR_BEHAVIOR,
  drawing: [
    drawRectangle([-75, -60], [50, 60]),
    [drawMotor(), drawShaft(30, 70), drawCaseDrain()],
    drawBypass(CHECK_ELEMENT, -55, 48),
  ],
});
