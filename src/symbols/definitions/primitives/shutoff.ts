import type { Drawing } from "../drawing/elements";
import { drawCircle, drawPath } from "../drawing/shapes";
import { rotateDrawing } from "../drawing/transforms";
import type { InlineElement } from "./inline";

const TRIANGLES_PATH = "M0 0 L-10 -20 H10 Z M0 0 L10 20 H-10 Z";

export const OPEN_SHUTOFF_ELEMENT: InlineElement = { drawing: drawPath(TRIANGLES_PATH), inletY: 20, outletY: -20 };

export const CLOSED_SHUTOFF_ELEMENT: InlineElement = {
  ...OPEN_SHUTOFF_ELEMENT,
  drawing: [OPEN_SHUTOFF_ELEMENT.drawing, drawPath(TRIANGLES_PATH, "solid")],
};

/** The ports are 27 from the origin, at the bottom, left and right. The L passage joins the bottom and left ones. */
export function drawThreeWayBallValve(): Drawing {
  return [
    [-90, 0, 90].map((angle) => rotateDrawing(drawPath("M0 7 L10 27 H-10 Z"), angle)),
    drawCircle([0, 0], 7),
    drawPath("M0 7 V0 H-7", "working"),
  ];
}
