import { PASSIVE_BEHAVIOR } from "../../behaviors";
import { defineSymbol } from "../../define-symbol";
import { drawLetter, drawPath, drawRectangle } from "../../drawing/shapes";
import { drawDriveLetter, drawElectricMotor, drawEngine, drawMachineCircle, drawShaft } from "../../primitives/machine";

const OUTPUT_SHAFT = drawShaft(30, 60);

export const MOTOR_ELECTRIC = defineSymbol({
  key: "motor-electric",
  category: "motor",
  name: "motor, electric",
  aliases: ["ac motor", "prime mover", "three phase", "single phase"],
  ports: [],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [drawElectricMotor(), OUTPUT_SHAFT],
});

export const MOTOR_ELECTRIC_DC = defineSymbol({
  key: "motor-electric-dc",
  category: "motor",
  name: "motor, electric, direct current",
  aliases: ["dc motor", "12 volt", "24 volt", "battery"],
  ports: [],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [
    drawMachineCircle(),
    drawDriveLetter([0, -6]),
    drawPath("M-10 10 H10 M-10 15 h5 m2.5 0 h5 m2.5 0 h5"),
    OUTPUT_SHAFT,
  ],
});

export const ENGINE = defineSymbol({
  key: "engine",
  category: "motor",
  name: "engine",
  aliases: ["gas engine", "diesel", "prime mover", "combustion"],
  ports: [],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [drawEngine(), OUTPUT_SHAFT],
});

export const POWER_TAKE_OFF = defineSymbol({
  key: "power-take-off",
  category: "motor",
  name: "power take-off",
  aliases: ["pto", "tractor drive", "truck drive", "prime mover"],
  ports: [],
  behavior: PASSIVE_BEHAVIOR,
  drawing: [drawRectangle([-30, -20], [30, 20]), drawLetter("PTO", [0, 0], 16), OUTPUT_SHAFT],
});
