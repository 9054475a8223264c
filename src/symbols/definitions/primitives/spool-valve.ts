import type { Drawing } from "../drawing/elements";
import { mirrorDrawing, translateDrawing } from "../drawing/transforms";
import { type EndFace, getOperator, type OperatorEnds } from "../spools/operator-list";
import { getSpool } from "../spools/spool-list";
import { drawProportionalRails, drawSpool, getSpoolEnds, type Spool } from "./spool";

function drawEndFace({ upper = [], lower = [] }: EndFace): Drawing {
  return [translateDrawing(upper, [0, -10]), translateDrawing(lower, [0, 10])];
}

export function drawOperatedSpool(spool: Spool, operator: OperatorEnds): Drawing {
  const { left, right } = getSpoolEnds(spool);
  return [
    drawSpool(spool),
    operator.isProportional ? drawProportionalRails(spool) : [],
    translateDrawing(drawEndFace(operator.left), [left, 0]),
    translateDrawing(mirrorDrawing(drawEndFace(operator.right)), [right, 0]),
  ];
}

/** Draws a directional valve without port stubs. Its normal box is centered on the origin. */
export function drawSpoolValve(spoolKey: string, operatorKey: string): Drawing {
  return drawOperatedSpool(getSpool(spoolKey), getOperator(operatorKey));
}
