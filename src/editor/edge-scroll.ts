import { clamp } from "es-toolkit";
import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import type { Drag } from "./drag-state";

/** In screen points. */
const EDGE_WIDTH = 32;
/** In screen points per second. */
const MAX_SPEED = 480;

function getAxisVelocity(position: number, length: number): number {
  const startDepth = clamp(EDGE_WIDTH - position, 0, EDGE_WIDTH);
  const endDepth = clamp(EDGE_WIDTH - (length - position), 0, EDGE_WIDTH);
  return ((startDepth - endDepth) / EDGE_WIDTH) * MAX_SPEED;
}

/** A symbol from the palette is drawn above the finger, so it reaches the top edge before the finger does. */
export function getEdgeScrollArea({ target, startPoint }: Drag, zoom: number, visibleArea: Box): Box {
  if (target.kind !== "newSymbol") return visibleArea;
  const topInset = Math.min(startPoint.y * zoom, visibleArea.height / 4);
  return { ...visibleArea, y: visibleArea.y + topInset, height: visibleArea.height - topInset };
}

/** Returns the sheet's velocity in screen points per second, or undefined when `pointer` is not at an edge. */
export function getEdgeScrollVelocity(pointer: Point, area: Box): Point | undefined {
  const x = getAxisVelocity(pointer.x - area.x, area.width);
  const y = getAxisVelocity(pointer.y - area.y, area.height);
  return x === 0 && y === 0 ? undefined : { x, y };
}
