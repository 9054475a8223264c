import { definePort, defineSymbol } from "../../define-symbol";
import type { Drawing } from "../../drawing/elements";
import { drawPath, drawRectangle } from "../../drawing/shapes";
import { drawSpring } from "../../drawing/spring";
import { drawBarrel, drawCylinder, drawPiston, drawRod, drawVent } from "../../primitives/barrel";
import { CAP_END_PORT, ROD_END_PORT } from "./cylinder-ports";

/** Wide enough to remain legible where a rod passes through the spring. */
const CHAMBER_SPRING_WIDTH = 32;

function drawChamberSpring(startX: number, endX: number, vertexCount: number): Drawing {
  return drawSpring([startX, 0], [endX, 0], { width: CHAMBER_SPRING_WIDTH, vertexCount });
}

export const CYLINDER_SINGLE_ACTING = defineSymbol({
  key: "cylinder-single-acting",
  category: "actuator",
  name: "cylinder, single acting",
  aliases: ["gravity down", "load return", "hoist cylinder", "push cylinder"],
  ports: [CAP_END_PORT],
  drawing: [drawCylinder(), drawVent(40)],
});

export const CYLINDER_SPRING_RETURN = defineSymbol({
  key: "cylinder-spring-return",
  category: "actuator",
  name: "cylinder, single acting, spring return",
  aliases: ["press ram", "jack", "clamp cylinder"],
  ports: [CAP_END_PORT],
  drawing: [drawCylinder(), drawVent(40), drawPath("M-10 16 L0 -16 L10 16 L20 -16 L30 16 L40 -16 L50 16")],
});

export const CYLINDER_PULL = defineSymbol({
  key: "cylinder-pull",
  category: "actuator",
  name: "cylinder, pull, spring extend",
  aliases: ["pull back ram", "spring extended"],
  ports: [ROD_END_PORT],
  drawing: [drawBarrel(), drawPiston(10, 30), drawRod(30, 100), drawChamberSpring(-50, 10, 6), drawVent(-40)],
});

export const CYLINDER_PLUNGER = defineSymbol({
  key: "cylinder-plunger",
  category: "actuator",
  name: "cylinder, plunger",
  aliases: ["displacement cylinder", "ram", "lift ram"],
  ports: [CAP_END_PORT],
  drawing: [drawBarrel({ rodThickness: 24 }), drawRectangle([-30, -12], [80, 12])],
});

export const CYLINDER_TELESCOPIC = defineSymbol({
  key: "cylinder-telescopic",
  category: "actuator",
  name: "cylinder, telescopic, single acting",
  aliases: ["dump hoist", "multistage", "tipper ram"],
  ports: [CAP_END_PORT],
  drawing: [
    drawBarrel({ rodThickness: 26 }),
    drawPath("M-32 -13 H80 V-5 M-32 13 H80 V5"),
    drawRectangle([-14, -5], [110, 5]),
  ],
});

const BRAKE_DISK = drawRectangle([54, -25], [60, 25]);

/** The face of the shoe is at `shoeX`. */
function drawBrakeCylinder(shoeX: number): Drawing {
  return [
    [drawBarrel({ length: 60 }), drawPiston(-5, 3), drawRod(3, shoeX - 5)],
    drawRectangle([shoeX - 5, -12], [shoeX, 12], "solid"),
  ];
}

export const BRAKE_SPRING_APPLIED = defineSymbol({
  key: "brake-spring-applied",
  category: "actuator",
  name: "brake, spring applied",
  aliases: ["winch brake", "fail-safe brake", "parking brake", "sahr"],
  ports: [definePort("B", ["X", "BRK"], [20, 20], [20, 40])],
  drawing: [drawBrakeCylinder(54), drawChamberSpring(-30, -5, 4), BRAKE_DISK],
});

export const BRAKE_PRESSURE_APPLIED = defineSymbol({
  key: "brake-pressure-applied",
  category: "actuator",
  name: "brake, pressure applied",
  aliases: ["service brake", "caliper", "clutch"],
  ports: [definePort("A", ["X", "BRK"], [-20, 20], [-20, 40])],
  drawing: [drawBrakeCylinder(49), drawChamberSpring(3, 30, 4), BRAKE_DISK],
});
