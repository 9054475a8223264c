import type { Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";
import { mirrorDrawing, translateDrawing } from "../drawing/transforms";
import { CHECK_ELEMENT, drawBypass } from "./check";
import { drawAdjustableSpring, drawClosedPressureBox, drawPilotLoop } from "./pressure-box";

/**
 * Holds a load on the line at (0, -50) and passes free flow from the line at (0, 50). The lines end at (0, ±20), and
 * the external pilot line ends at (-20, 10).
 */
export function drawCounterbalance(): Drawing {
  return [
    drawClosedPressureBox(),
    drawPilotLoop({ edgeY: -10 }),
    drawAdjustableSpring(),
    drawBypass(CHECK_ELEMENT, 70, 50),
  ];
}

/** Two counterbalance valves on lines at x = ±70, each piloted from the valve side of the other. */
export function drawDualCounterbalance(): Drawing {
  const rightHalf = [
    translateDrawing(drawCounterbalance(), [70, 0]),
    drawPath("M50 10 H20 L-20 50 M-70 50 H-20", "pilot"),
  ];
  return [rightHalf, mirrorDrawing(rightHalf)];
}
