import type { Coordinates, Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";
import { rotateDrawing, translateDrawing } from "../drawing/transforms";
import { drawDisplacementArrow } from "./machine";
import { drawPilotOperator } from "./operators";

/** The point at which the control pressure line ends. */
export const CONTROL_PILOT_INLET: Coordinates = [-70, 20];

/**
 * A displacement arrow whose tail is linked to a pilot operator. That operator acts against `opposingOperator`, which
 * is drawn from the origin to the right.
 */
export function drawDisplacementControl(opposingOperator: Drawing): Drawing {
  return [
    drawDisplacementArrow(),
    drawPath("M-45 45 L-50 50 H-60"),
    translateDrawing(rotateDrawing([drawPilotOperator(), opposingOperator], 90), [-70, 50]),
  ];
}
