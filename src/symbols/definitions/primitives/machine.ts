import { drawArrow, drawDoubleArcArrow } from "../drawing/arrows";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawCircle, drawLetter, drawLine, drawPath, drawRectangle } from "../drawing/shapes";
import { flipDrawing, translateDrawing } from "../drawing/transforms";
import { drawOilTriangle } from "./triangle";

const MACHINE_RADIUS = 30;
const TRIANGLE_SIDE_RATIO = 2 / 3;
const DRIVE_LETTER_FONT_SIZE = 24;

export function drawMachineCircle(radius = MACHINE_RADIUS): Drawing {
  return drawCircle([0, 0], radius);
}

function drawPumpTriangle(radius: number): Drawing {
  return drawOilTriangle([0, -radius], radius * TRIANGLE_SIDE_RATIO, "up");
}

/** Points inward from the top of the circle. The base follows the circle, so that no gap shows between them. */
export function drawMotorTriangle(radius: number, side = radius * TRIANGLE_SIDE_RATIO): Drawing {
  const baseY = -Math.sqrt(radius ** 2 - (side / 2) ** 2);
  const apexY = baseY + (side * Math.sqrt(3)) / 2;
  return drawPath(`M${-side / 2} ${baseY} a${radius} ${radius} 0 0 1 ${side} 0 L0 ${apexY} Z`, "solid");
}

/** The outlet is at the top. The shaft is not included. */
export function drawPump(radius = MACHINE_RADIUS): Drawing {
  return [drawMachineCircle(radius), drawPumpTriangle(radius)];
}

export function drawReversiblePump(): Drawing {
  return [drawPump(), flipDrawing(drawPumpTriangle(MACHINE_RADIUS))];
}

/** The inlet is at the top. The shaft is not included. */
export function drawMotor(radius = MACHINE_RADIUS): Drawing {
  return [drawMachineCircle(radius), drawMotorTriangle(radius)];
}

export function drawReversibleMotor(radius = MACHINE_RADIUS): Drawing {
  return [drawMotor(radius), flipDrawing(drawMotorTriangle(radius))];
}

/** A shaft along the x axis between two machines. */
export function drawCouplingShaft(startX: number, endX: number): Drawing {
  return drawPath(`M${startX} -5 H${endX} M${startX} 5 H${endX}`);
}

/** A shaft along the x axis from a machine at `startX` to a free end at `endX`. */
export function drawShaft(startX: number, endX: number): Drawing {
  return drawPath(`M${startX} -5 H${endX} V5 H${startX}`);
}

/** A two-headed arc across a shaft on the right of a machine circle. */
export function drawRotationArrow(): Drawing {
  return drawDoubleArcArrow(47, 25);
}

export function drawDisplacementArrow(): Drawing {
  return drawArrow([-45, 45], [45, -45]);
}

/** The point at which the stub of a case drain port starts. */
export const CASE_DRAIN_END: Coordinates = [40, 30];

export function drawCaseDrain(): Drawing {
  return drawLine([24, 18], CASE_DRAIN_END, "drain");
}

export function drawDriveLetter(center: Coordinates = [0, 0]): Drawing {
  return drawLetter("M", center, DRIVE_LETTER_FONT_SIZE);
}

export function drawElectricMotor(): Drawing {
  return [drawMachineCircle(), drawDriveLetter()];
}

export function drawEngine(): Drawing {
  return [drawRectangle([-30, -30], [30, 30]), drawRectangle([-20, -20], [20, 20]), drawDriveLetter()];
}

/** A fixed pump at the origin, coupled to the 60 wide `drive` on its left. */
export function drawDrivenPump(drive: Drawing): Drawing {
  return [drawPump(), drawCouplingShaft(-60, -30), translateDrawing(drive, [-90, 0])];
}
