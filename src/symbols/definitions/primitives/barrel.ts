import type { Drawing } from "../drawing/elements";
import { drawLine, drawPath } from "../drawing/shapes";
import { drawGasTriangle } from "./triangle";

/** 40 high and centered on the origin, with an opening of `rodThickness` in its right end. */
export function drawBarrel({ length = 100, rodThickness = 10 } = {}): Drawing {
  const right = length / 2;
  return drawPath(`M${right} ${-rodThickness / 2} V-20 H${-right} V20 H${right} V${rodThickness / 2}`);
}

export function drawPiston(left: number, right: number): Drawing {
  return drawPath(`M${left} -20 V20 M${right} -20 V20`);
}

export function drawRod(startX: number, endX: number): Drawing {
  return drawPath(`M${startX} -5 H${endX} V5 H${startX}`);
}

export function drawCylinder(): Drawing {
  return [drawBarrel(), drawPiston(-30, -10), drawRod(-10, 80)];
}

/** Opens the underside of a barrel to the atmosphere at `x`. */
export function drawVent(x: number): Drawing {
  return [drawLine([x, 20], [x, 24]), drawGasTriangle([x, 31], 8, "down")];
}
