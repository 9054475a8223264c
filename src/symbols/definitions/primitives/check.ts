import type { Coordinates, Drawing } from "../drawing/elements";
import { drawCircle, drawJunctions, drawLine, drawPath, drawRectangle } from "../drawing/shapes";
import { drawSpring } from "../drawing/spring";
import { mirrorDrawing, rotateDrawing, translateDrawing } from "../drawing/transforms";
import { drawInline, type InlineElement } from "./inline";

/** A 90° seat with its apex at (0, 8), for a ball at the origin. */
export function drawCheckSeat(): Drawing {
  return drawPath("M-10 -2 L0 8 L10 -2");
}

export function drawCheckBall(center: Coordinates): Drawing {
  return drawCircle(center, 5);
}

/** Free flow is upward: it enters at the apex of the seat and lifts the ball, which is at the origin. */
export const CHECK_ELEMENT: InlineElement = {
  drawing: [drawCheckSeat(), drawCheckBall([0, 0])],
  inletY: 8,
  outletY: -5,
};

export const SPRING_CHECK_ELEMENT: InlineElement = {
  drawing: [CHECK_ELEMENT.drawing, drawPath("M0 -5 V-7"), drawSpring([0, -7], [0, -22], { width: 12, vertexCount: 4 })],
  inletY: 8,
  outletY: -22,
};

/**
 * A branch at `x` around an element on the y axis. It leaves the axis at `inletY`, passes through `check` in its free
 * direction and rejoins the axis at `-inletY`.
 */
export function drawBypass(check: InlineElement, x: number, inletY: number): Drawing {
  const checkInletY = 20 * Math.sign(inletY);
  return [
    drawPath(`M0 ${inletY} H${x} V${checkInletY} M0 ${-inletY} H${x} V${-checkInletY}`, "working"),
    drawInline(check, [x, checkInletY], [x, -checkInletY]),
    drawJunctions([0, inletY], [0, -inletY]),
  ];
}

/** Two checks at ±`x`, free upward between y = 20 and y = -40. The inlet of each one pilots the other open. */
export function drawCrossPilotedChecks(x: number): Drawing {
  const rightHalf = [
    drawInline(CHECK_ELEMENT, [x, 20], [x, -40]),
    drawLine([x - 4.5, -8], [-x, 20], "pilot"),
    drawJunctions([x, 20]),
  ];
  return [rightHalf, mirrorDrawing(rightHalf)];
}

/** An 80 by 40 body with inlets at (±40, 0). The outlet line starts at the dot at the origin. */
export function drawShuttle(): Drawing {
  return [
    drawRectangle([-40, -20], [40, 20]),
    translateDrawing(rotateDrawing(CHECK_ELEMENT.drawing, 90), [-22, 0]),
    translateDrawing(rotateDrawing(drawCheckSeat(), -90), [22, 0]),
    drawPath("M-40 0 H-30 M-17 0 H40", "working"),
    drawJunctions([0, 0]),
  ];
}
