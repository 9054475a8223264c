import type { Coordinates, Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";

/** An open-topped tank between two opposite corners. */
export function drawTank([left, top]: Coordinates, [right, bottom]: Coordinates): Drawing {
  return drawPath(`M${left} ${top} V${bottom} H${right} V${top}`);
}

/** 40 by 20, centered on the origin. A line that discharges below the oil level ends at y = 6. */
export function drawSmallTank(): Drawing {
  return drawTank([-20, -10], [20, 10]);
}
