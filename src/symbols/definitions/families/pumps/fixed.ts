import { FIXED_PUMP_BEHAVIOR, PUMP_BEHAVIOR } from "../../behaviors";
import { definePort, defineSymbol } from "../../define-symbol";
import { drawJunctions, drawPath, drawRectangle } from "../../drawing/shapes";
import { translateDrawing } from "../../drawing/transforms";
import { CHECK_ELEMENT } from "../../primitives/check";
import { drawInline } from "../../primitives/inline";
import {
  drawCaseDrain,
  drawCouplingShaft,
  drawDrivenPump,
  drawElectricMotor,
  drawEngine,
  drawMachineCircle,
  drawPump,
  drawShaft,
} from "../../primitives/machine";
import { drawLever } from "../../primitives/operators";
import { drawRelief } from "../../primitives/pressure-box";
import { CLOSED_SHUTOFF_ELEMENT } from "../../primitives/shutoff";
import { drawTank } from "../../primitives/tank";
import { defineCaseDrainPort, definePumpPorts } from "../machine-ports";

const INPUT_SHAFT = drawShaft(-30, -60);

export const PUMP_FIXED = defineSymbol({
  key: "pump-fixed",
  category: "pump",
  name: "pump",
  aliases: ["gear pump", "vane pump", "fixed displacement", "pto pump", "clutch pump"],
  ports: definePumpPorts(),
  behavior: FIXED_PUMP_BEHAVIOR,
  drawing: [drawPump(), INPUT_SHAFT],
});

export const PUMP_FIXED_DRAIN = defineSymbol({
  key: "pump-fixed-drain",
  category: "pump",
  name: "pump, with case drain",
  aliases: ["fixed piston pump", "bent axis", "radial piston"],
  ports: [...definePumpPorts(), defineCaseDrainPort()],
  behavior: FIXED_PUMP_BEHAVIOR,
  drawing: [drawPump(), INPUT_SHAFT, drawCaseDrain()],
});

export const PUMP_ELECTRIC_MOTOR = defineSymbol({
  key: "pump-electric-motor",
  category: "pump",
  name: "pump, with electric motor",
  aliases: ["pump and motor", "motor pump set", "close coupled", "electric pump"],
  ports: definePumpPorts(),
  behavior: FIXED_PUMP_BEHAVIOR,
  drawing: drawDrivenPump(drawElectricMotor()),
});

export const PUMP_ENGINE = defineSymbol({
  key: "pump-engine",
  category: "pump",
  name: "pump, with engine",
  aliases: ["gas engine pump", "diesel", "engine driven"],
  ports: definePumpPorts(),
  behavior: FIXED_PUMP_BEHAVIOR,
  drawing: drawDrivenPump(drawEngine()),
});

/** The circle is the base of the open triangle. */
const AIR_MOTOR = [drawMachineCircle(20), drawPath("M-18.5 -7.5 L-5.5 0 L-18.5 7.5")];

export const PUMP_AIR_DRIVEN = defineSymbol({
  key: "pump-air-driven",
  category: "pump",
  name: "pump, air driven",
  aliases: ["air over hydraulic", "air hydraulic foot pump"],
  ports: [...definePumpPorts(), definePort("AIR", ["X", "AIR"], [-100, 0], [-120, 0], "pilot")],
  behavior: { roles: { ...PUMP_BEHAVIOR.roles, optional: ["AIR"] } },
  drawing: [drawPump(), drawCouplingShaft(-60, -30), translateDrawing(AIR_MOTOR, [-80, 0])],
});

export const PUMP_RELIEF = defineSymbol({
  key: "pump-relief",
  category: "pump",
  name: "pump, with relief valve",
  aliases: ["power steering pump", "built-in relief"],
  ports: definePumpPorts(-80, 80),
  behavior: { ...PUMP_BEHAVIOR, paths: { relief: [["P", "S"]] } },
  drawing: [
    drawRectangle([-40, -60], [145, 60]),
    [drawPump(), INPUT_SHAFT],
    translateDrawing(drawRelief(), [85, 0]),
    drawPath("M0 -48 H85 V-20 M85 20 V48 H0", "working"),
    drawJunctions([0, -48], [0, 48]),
  ],
});

const HAND_PUMP = [drawPump(), translateDrawing(drawLever(), [-30, 0])];

export const PUMP_HAND = defineSymbol({
  key: "pump-hand",
  category: "pump",
  name: "pump, hand",
  aliases: ["manual pump", "lever pump", "emergency pump"],
  ports: definePumpPorts(),
  behavior: PUMP_BEHAVIOR,
  drawing: HAND_PUMP,
});

export const PUMP_HAND_RESERVOIR = defineSymbol({
  key: "pump-hand-reservoir",
  category: "pump",
  name: "pump, hand, with tank and release",
  aliases: ["jack pump", "shop press pump", "porta power"],
  ports: [definePort("P", ["P", "OUT"], [0, -75], [0, -110])],
  behavior: { roles: { pumpOutlet: ["P"] } },
  drawing: [
    drawRectangle([-80, -90], [90, 110], "enclosure"),
    drawTank([-20, 75], [80, 100]),
    drawPath("M0 94 V70", "working"),
    drawInline(CHECK_ELEMENT, [0, 70], [0, 30]),
    HAND_PUMP,
    drawInline(CHECK_ELEMENT, [0, -30], [0, -75]),
    drawJunctions([0, -75]),
    drawPath("M0 -75 H60 V-30 M60 30 V94", "working"),
    drawInline(CLOSED_SHUTOFF_ELEMENT, [60, -30], [60, 30]),
  ],
});
