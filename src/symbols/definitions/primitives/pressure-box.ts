import { drawArrow } from "../drawing/arrows";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawJunctions, drawPath, drawPolyline, drawRectangle } from "../drawing/shapes";
import { drawSpring, SPRING_LENGTH } from "../drawing/spring";
import { flipDrawing, mirrorDrawing, translateDrawing } from "../drawing/transforms";
import { drawProportionalSolenoid } from "./operators";

export function drawPressureBox(): Drawing {
  return drawRectangle([-20, -20], [20, 20]);
}

/** Flow is downward. The arrow rests toward the pilot on the left, which pushes it onto the port line at x = 0. */
export function drawClosedPressureBox(): Drawing {
  return [drawPressureBox(), drawArrow([-10, -20], [-10, 20])];
}

/** Connects the line above a pressure box, at `lineX`, to the left edge of the box, at `edgeY`. */
export function drawPilotLoop({ lineX = 0, edgeY = 0 } = {}): Drawing {
  return [drawPath(`M-20 ${edgeY} H-40 V-30 H${lineX}`, "pilot"), drawJunctions([lineX, -30])];
}

/** Extends to the right from `startX`, which defaults to the right edge of a pressure box. */
export function drawFixedSpring(startX = 20): Drawing {
  return drawSpring([startX, 0], [startX + SPRING_LENGTH, 0], { vertexCount: 4 });
}

/** The arrow is parallel to the rising strokes of the flipped zigzag, so it crosses only the middle stroke. */
export function drawAdjustableSpring(startX = 20): Drawing {
  return [flipDrawing(drawFixedSpring(startX)), drawArrow([startX + 6.5, 19], [startX + 20.5, -25.5])];
}

/** Flow is downward along x = 0. It spans x = -40 to 50, and the inlet line must pass through (0, -30). */
export function drawRelief(spring = drawAdjustableSpring()): Drawing {
  return [drawClosedPressureBox(), drawPilotLoop(), spring];
}

/** Flow is upward along x = 0, and the inlet line must pass through (0, 30). */
export function drawUpwardRelief(spring = drawAdjustableSpring()): Drawing {
  return [flipDrawing([drawClosedPressureBox(), drawPilotLoop()]), spring];
}

/** Flow is upward along x = 0, and the outlet line must pass through (0, -30). */
export function drawReducingValve(spring = drawAdjustableSpring()): Drawing {
  return [drawPressureBox(), drawArrow([0, 20], [0, -20]), drawPilotLoop(), spring];
}

/** The point at which the stub of a spring chamber's drain port starts. */
export const SPRING_DRAIN_END: Coordinates = [30, 35];

export function drawSpringDrain(): Drawing {
  return drawPolyline([[13, 20], [13, 35], SPRING_DRAIN_END], "drain");
}

/** A spring whose preload is set by a proportional solenoid at its outer end. */
export function drawProportionalSpring(): Drawing {
  return [drawFixedSpring(), translateDrawing(mirrorDrawing(drawProportionalSolenoid()), [20 + SPRING_LENGTH, 0])];
}
