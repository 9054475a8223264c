import { definePort, defineSymbol } from "../../define-symbol";
import type { Drawing } from "../../drawing/elements";
import { drawPath, drawRectangle } from "../../drawing/shapes";
import { drawBarrel, drawCylinder, drawPiston, drawRod, drawVent } from "../../primitives/barrel";
import { CAP_END_PORT, ROD_END_PORT } from "./cylinder-ports";

/** Starts and ends off the axis, unlike `drawSpring`, because a rod can occupy the axis. */
function drawChamberSpring(startX: number, endX: number, coilCount: number): Drawing {
  const halfPitch = (endX - startX) / coilCount / 2;
  return drawPath(`M${startX} 15 ${`l${halfPitch} -30 l${halfPitch} 30 `.repeat(coilCount)}`);
}

export const CYLINDER_SINGLE_ACTING = defineSymbol({
  key: "cylinder-single-acting",
  category: "actuator",
  name: "cylinder, single acting",
  aliases: ["gravity down", "load return", "hoist cylinder", "push cylinder", "one-way cylinder"],
  ports: [CAP_END_PORT],
  behavior: { roles: { load: ["A"] } },
  drawing: [drawCylinder(), drawVent(40)],
});

export const CYLINDER_SPRING_RETURN = defineSymbol({
  key: "cylinder-spring-return",
  category: "actuator",
  name: "cylinder, single acting, spring return",
  aliases: ["press ram", "jack", "clamp cylinder"],
  ports: [CAP_END_PORT],
  behavior: { roles: { load: ["A"] } },
  drawing: [drawCylinder(), drawVent(40), drawChamberSpring(-10, 50, 3)],
});

export const CYLINDER_PULL = defineSymbol({
  key: "cylinder-pull",
  category: "actuator",
  name: "cylinder, pull, spring extend",
  aliases: ["pull back ram", "spring extended"],
  ports: [ROD_END_PORT],
  behavior: { roles: { load: ["B"] } },
  drawing: [drawBarrel(), drawPiston(10, 30), drawRod(30, 100), drawChamberSpring(-50, 10, 3), drawVent(-40)],
});

export const CYLINDER_PLUNGER = defineSymbol({
  key: "cylinder-plunger",
  category: "actuator",
  name: "cylinder, plunger",
  aliases: ["displacement cylinder", "ram", "lift ram"],
  ports: [CAP_END_PORT],
  behavior: { roles: { load: ["A"] } },
  drawing: [drawBarrel({ rodThickness: 24 }), drawRectangle([-30, -12], [80, 12])],
});

export const CYLINDER_TELESCOPIC = defineSymbol({
  key: "cylinder-telescopic",
  category: "actuator",
  name: "cylinder, telescopic, single acting",
  aliases: ["dump hoist", "multistage", "tipper ram"],
  ports: [CAP_END_PORT],
  behavior: { roles: { load: ["A"] } },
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
  behavior: { roles: { load: ["B"] } },
  drawing: [drawBrakeCylinder(54), drawChamberSpring(-30, -5, 2), BRAKE_DISK],
});

export const BRAKE_PRESSURE_APPLIED = defineSymbol({
  key: "brake-pressure-applied",
  category: "actuator",
  name: "brake, pressure applied",
  aliases: ["service brake", "caliper", "clutch"],
  ports: [definePort("A", ["X", "BRK"], [-20, 20], [-20, 40])],
  behavior: { roles: { load: ["A"] } },
  drawing: [drawBrakeCylinder(49), drawChamberSpring(3, 30, 2), BRAKE_DISK],
});
