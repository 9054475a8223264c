import { createOpposedPaths, MOTOR_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol, type PortSource } from "../../define-symbol";
import type { Drawing } from "../../drawing/elements";
import { drawJunctions, drawLetter, drawLine, drawPath, drawRectangle } from "../../drawing/shapes";
import { drawSpring } from "../../drawing/spring";
import { flipDrawing, mirrorDrawing, rotateDrawing, translateDrawing } from "../../drawing/transforms";
import { CONTROL_PILOT_INLET, drawDisplacementControl } from "../../primitives/displacement-control";
import { drawFlushingValve } from "../../primitives/flushing-valve";
import {
  drawCaseDrain,
  drawDisplacementArrow,
  drawMachineCircle,
  drawMotorTriangle,
  drawReversibleMotor,
  drawRotationArrow,
  drawShaft,
} from "../../primitives/machine";
import { drawFixedSpring, drawRelief, drawUpwardRelief } from "../../primitives/pressure-box";
import { drawOilTriangle } from "../../primitives/triangle";
import { defineCaseDrainPort } from "../machine-ports";

function defineReversiblePorts(portY = 50): PortSource[] {
  return [definePort("A", ["A", "A"], [0, -30], [0, -50]), definePort("B", ["B", "B"], [0, 30], [0, portY])];
}

function drawDrainedMotor(shaftEndX = 60): Drawing {
  return [drawReversibleMotor(), drawShaft(30, shaftEndX), drawRotationArrow(), drawCaseDrain()];
}

const DRAINED_PORTS = [...defineReversiblePorts(), defineCaseDrainPort()];

export const MOTOR_REVERSIBLE = defineSymbol({
  key: "motor-reversible",
  category: "motor",
  name: "motor, reversible",
  aliases: ["bidirectional", "orbital", "gerotor", "lsht", "wheel motor", "auger motor"],
  ports: defineReversiblePorts(),
  behavior: MOTOR_BEHAVIOR,
  drawing: [drawReversibleMotor(), drawShaft(30, 60), drawRotationArrow()],
});

export const MOTOR_REVERSIBLE_DRAIN = defineSymbol({
  key: "motor-reversible-drain",
  category: "motor",
  name: "motor, reversible, with case drain",
  aliases: ["piston motor", "bent axis", "drive motor"],
  ports: DRAINED_PORTS,
  behavior: MOTOR_BEHAVIOR,
  drawing: drawDrainedMotor(),
});

export const MOTOR_VARIABLE_REVERSIBLE = defineSymbol({
  key: "motor-variable-reversible",
  category: "motor",
  name: "motor, variable, reversible",
  aliases: ["variable displacement motor", "swash plate motor"],
  ports: DRAINED_PORTS,
  behavior: MOTOR_BEHAVIOR,
  drawing: [drawDrainedMotor(), drawDisplacementArrow()],
});

export const MOTOR_TWO_SPEED = defineSymbol({
  key: "motor-two-speed",
  category: "motor",
  name: "motor, two-speed",
  aliases: ["travel motor", "track drive", "dual displacement"],
  ports: [
    ...defineReversiblePorts(80),
    defineCaseDrainPort(80),
    definePort("X", ["X", "PIL"], [-70, 0], [-100, 0], "pilot"),
  ],
  behavior: MOTOR_BEHAVIOR,
  drawing: [
    drawDrainedMotor(),
    drawDisplacementControl(drawFixedSpring(0)),
    drawLine([-70, 0], CONTROL_PILOT_INLET, "pilot"),
    drawLetter("2", [53, -38], 12),
  ],
});

/** The spring presses the shoe against a shaft on the x axis. Pressure above the piston releases it. */
const SHAFT_BRAKE = [
  drawRectangle([-10, 5], [10, 10], "solid"),
  drawPath("M-3 10 V40 M3 10 V40 M-3 20 H-14 V70 H14 V20 H3 M-14 40 H14 M-14 46 H14"),
  drawSpring([0, 46], [0, 70], { width: 18 }),
];

export const MOTOR_BRAKE = defineSymbol({
  key: "motor-brake",
  category: "motor",
  name: "motor, with spring-applied brake",
  aliases: ["winch motor", "swing motor", "parking brake", "sahr"],
  ports: [
    ...defineReversiblePorts(90),
    defineCaseDrainPort(90),
    definePort("X", ["X", "BRK"], [60, 30], [60, 90], "pilot"),
  ],
  behavior: MOTOR_BEHAVIOR,
  drawing: [drawDrainedMotor(110), translateDrawing(SHAFT_BRAKE, [89, 0]), drawPath("M60 30 H75", "pilot")],
});

export const MOTOR_CROSSOVER_RELIEF = defineSymbol({
  key: "motor-crossover-relief",
  category: "motor",
  name: "motor, with crossover relief",
  aliases: ["cushioned motor", "brush cutter motor", "cross port relief"],
  ports: [
    definePort("A", ["A", "A"], [90, -30], [90, -80]),
    definePort("B", ["B", "B"], [90, 30], [90, 80]),
    definePort("L", ["L", "DR"], [130, 30], [130, 80], "drain"),
  ],
  behavior: { ...MOTOR_BEHAVIOR, paths: { ...MOTOR_BEHAVIOR.paths, relief: createOpposedPaths("A", "B") } },
  drawing: [
    drawRectangle([-155, -60], [150, 60]),
    translateDrawing(drawDrainedMotor(80), [90, 0]),
    translateDrawing(drawRelief(), [-105, 0]),
    drawUpwardRelief(),
    drawPath("M90 -48 H-105 V-20 M0 -48 V-20 M90 48 H-105 V20 M0 48 V20", "working"),
    drawJunctions([0, -48], [90, -48], [0, 48], [90, 48]),
  ],
});

export const MOTOR_FLUSHING = defineSymbol({
  key: "motor-flushing",
  category: "motor",
  name: "motor, with loop flushing",
  aliases: ["hydrostatic motor", "closed loop motor", "hot oil shuttle"],
  ports: [
    definePort("A", ["A", "A"], [80, -30], [80, -120]),
    definePort("B", ["B", "B"], [80, 30], [80, 130]),
    definePort("L", ["L", "DR"], [120, 30], [120, 130], "drain"),
  ],
  behavior: MOTOR_BEHAVIOR,
  drawing: [
    drawRectangle([-135, -100], [140, 110]),
    translateDrawing(drawDrainedMotor(80), [80, 0]),
    translateDrawing(rotateDrawing(mirrorDrawing(drawFlushingValve()), -90), [-50, 0]),
    drawPath("M0 -10 H35 V-48 H80 M0 10 H35 V48 H80", "working"),
    drawPath("M-110 0 H-123 V97 H120", "drain"),
    drawJunctions([80, -48], [80, 48], [120, 97]),
  ],
});

const PUMP_MOTOR_TRIANGLES = [drawMotorTriangle(30, 13), drawOilTriangle([0, -20.5], 13, "up")];

export const PUMP_MOTOR = defineSymbol({
  key: "pump-motor",
  category: "motor",
  name: "pump-motor, combined",
  aliases: ["energy recovery", "regenerative drive"],
  ports: DRAINED_PORTS,
  behavior: MOTOR_BEHAVIOR,
  drawing: [
    drawMachineCircle(),
    PUMP_MOTOR_TRIANGLES,
    flipDrawing(PUMP_MOTOR_TRIANGLES),
    drawShaft(30, 60),
    drawCaseDrain(),
  ],
});
