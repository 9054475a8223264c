import { type Box, getBoxFromCorners, hasOverlap } from "./box";
import type { Point } from "./point";

/** Returns the area that both boxes cover, or undefined when they do not overlap. */
export function getIntersectionBox(first: Box, second: Box): Box | undefined {
  if (!hasOverlap(first, second)) return undefined;
  return getBoxFromCorners(
    { x: Math.max(first.x, second.x), y: Math.max(first.y, second.y) },
    {
      x: Math.min(first.x + first.width, second.x + second.width),
      y: Math.min(first.y + first.height, second.y + second.height),
    },
  );
}

/** The distance is 0 for a point inside `box`. */
export function getDistanceToBox(point: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.x - point.x, 0, point.x - box.x - box.width),
    Math.max(box.y - point.y, 0, point.y - box.y - box.height),
  );
}
