import { range } from "es-toolkit";
import type { Coordinates, Drawing } from "./elements";
import { drawPolyline } from "./shapes";
import { alignDrawing } from "./transforms";

export const SPRING_LENGTH = 25;

interface SpringOptions {
  readonly width?: number;
  readonly vertexCount?: number;
}

/** A zigzag that starts and ends on its axis. */
export function drawSpring(start: Coordinates, end: Coordinates, options: SpringOptions = {}): Drawing {
  const { width = 20, vertexCount = 5 } = options;
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const vertices = range(vertexCount).map((index): Coordinates => [
    ((index + 0.5) * length) / vertexCount,
    index % 2 === 0 ? -width / 2 : width / 2,
  ]);
  return alignDrawing(drawPolyline([[0, 0], ...vertices, [length, 0]]), start, end);
}
