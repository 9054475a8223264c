import type { Drawing } from "../drawing/elements";
import { drawJunctions, drawLine } from "../drawing/shapes";
import { rotateDrawing, scaleDrawing, translateDrawing } from "../drawing/transforms";
import { drawRelief } from "./pressure-box";

interface ReliefBranch {
  readonly inletX: number;
  readonly outletX: number;
  readonly y: number;
  readonly centerX?: number;
  readonly scale?: number;
}

/** An adjustable relief on a horizontal branch between two vertical lines. */
export function drawReliefBranch({
  inletX,
  outletX,
  y,
  centerX = (inletX + outletX) / 2,
  scale = 1,
}: ReliefBranch): Drawing {
  const scaleX = Math.sign(outletX - inletX) * scale;
  return [
    translateDrawing(scaleDrawing(rotateDrawing(drawRelief(), -90), scaleX, scale), [centerX, y]),
    drawLine([inletX, y], [centerX - 20 * scaleX, y], "working"),
    drawLine([centerX + 20 * scaleX, y], [outletX, y], "working"),
    drawJunctions([inletX, y], [outletX, y]),
  ];
}
