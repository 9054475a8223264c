import type { Coordinates, Drawing } from "./elements";
import { drawArc, drawLine, drawPath, getPolarPoint } from "./shapes";
import { alignDrawing, flipDrawing } from "./transforms";

const HEAD_LENGTH = 10;
const HEAD_WIDTH = 6;

/** A stroke that ends this far behind the tip is hidden by the head. One that reaches the tip makes it blunt. */
export const ARROW_SHAFT_INSET = 6;

/** A solid head at `tip` that points away from `tail`. */
export function drawArrowhead(tail: Coordinates, tip: Coordinates): Drawing {
  return alignDrawing(drawPath(`M0 0L${HEAD_LENGTH} ${-HEAD_WIDTH / 2}v${HEAD_WIDTH}Z`, "solid"), tip, tail);
}

function getShaftEnd([tailX, tailY]: Coordinates, [tipX, tipY]: Coordinates): Coordinates {
  const fraction = ARROW_SHAFT_INSET / Math.hypot(tipX - tailX, tipY - tailY);
  return [tipX + (tailX - tipX) * fraction, tipY + (tailY - tipY) * fraction];
}

export function drawArrow(tail: Coordinates, tip: Coordinates): Drawing {
  return [drawLine(tail, getShaftEnd(tail, tip)), drawArrowhead(tail, tip)];
}

export function drawDoubleArrow(start: Coordinates, end: Coordinates): Drawing {
  return [
    drawLine(getShaftEnd(end, start), getShaftEnd(start, end)),
    drawArrowhead(start, end),
    drawArrowhead(end, start),
  ];
}

/** A two-headed arc about the origin, with its tips `halfAngle` degrees to either side of the positive x axis. */
export function drawDoubleArcArrow(radius: number, halfAngle: number): Drawing {
  const getArcAngle = (arcLength: number) => (arcLength / radius) * (180 / Math.PI);
  const headBase = getPolarPoint([0, 0], radius, halfAngle - getArcAngle(HEAD_LENGTH));
  const arrowhead = drawArrowhead(headBase, getPolarPoint([0, 0], radius, halfAngle));
  const shaftAngle = halfAngle - getArcAngle(ARROW_SHAFT_INSET);
  return [drawArc([0, 0], radius, [-shaftAngle, shaftAngle]), arrowhead, flipDrawing(arrowhead)];
}
