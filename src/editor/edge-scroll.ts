import { clamp } from "es-toolkit";
import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";

/** In screen points. */
const EDGE_WIDTH = 32;
/** In screen points per second. */
const MAX_SPEED = 480;

function getAxisVelocity(position: number, length: number): number {
  const startDepth = clamp(EDGE_WIDTH - position, 0, EDGE_WIDTH);
  const endDepth = clamp(EDGE_WIDTH - (length - position), 0, EDGE_WIDTH);
  return ((startDepth - endDepth) / EDGE_WIDTH) * MAX_SPEED;
}

/** Returns the sheet's velocity in screen points per second, or undefined when `pointer` is not at an edge. */
export function getEdgeScrollVelocity(pointer: Point, visibleArea: Box): Point | undefined {
  const x = getAxisVelocity(pointer.x - visibleArea.x, visibleArea.width);
  const y = getAxisVelocity(pointer.y - visibleArea.y, visibleArea.height);
  return x === 0 && y === 0 ? undefined : { x, y };
}
