import { drawArrow } from "../drawing/arrows";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";
import { translateDrawing } from "../drawing/transforms";

/** Two arcs, 30 long, on either side of a vertical line through the origin. The line is not included. */
export function drawThrottle(): Drawing {
  return drawPath("M-10 -15 A25 25 0 0 1 -10 15 M10 -15 A25 25 0 0 0 10 15");
}

export function drawAdjustableThrottle(): Drawing {
  return [drawThrottle(), drawArrow([-19.5, 11], [19.5, -11])];
}

/** An upward arrowhead with its tip at `tip`, wide enough to be legible on a working line. */
export function drawLineArrowhead(tip: Coordinates): Drawing {
  return translateDrawing(drawPath("M0 0 L4.5 12 H-4.5 Z", "solid"), tip);
}

/** Marks a throttle at the origin as pressure compensated for upward flow. */
export function drawCompensationArrowhead(): Drawing {
  return drawLineArrowhead([0, -32]);
}

export function drawCompensatedThrottle(): Drawing {
  return [drawAdjustableThrottle(), drawCompensationArrowhead()];
}
