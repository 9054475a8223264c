import type { Point } from "./point";

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** An axis-aligned rectangle whose top-left corner is (x, y). */
export interface Box extends Point, Size {}

export function getBoxFromCorners(first: Point, second: Point): Box {
  const width = second.x - first.x;
  const height = second.y - first.y;
  return {
    x: width < 0 ? second.x : first.x,
    y: height < 0 ? second.y : first.y,
    width: width < 0 ? -width : width,
    height: height < 0 ? -height : height,
  };
}

export function isSameBox(first: Box, second: Box): boolean {
  return first.x === second.x && first.y === second.y && first.width === second.width && first.height === second.height;
}

export function getBoxCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function expandBox(box: Box, margin: number): Box {
  return { x: box.x - margin, y: box.y - margin, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

export function translateBox(box: Box, offset: Point): Box {
  return { x: box.x + offset.x, y: box.y + offset.y, width: box.width, height: box.height };
}

/** Boxes that only touch do not overlap. */
export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** A point on the edge is contained. */
export function containsPoint(box: Box, point: Point): boolean {
  return point.x >= box.x && point.x <= box.x + box.width && point.y >= box.y && point.y <= box.y + box.height;
}

export function containsBox(outer: Box, inner: Box): boolean {
  return containsPoint(outer, inner) && containsPoint(outer, { x: inner.x + inner.width, y: inner.y + inner.height });
}

/** Returns the smallest box that contains every box, or undefined when `boxes` is empty. */
export function getUnionBox(boxes: readonly Box[]): Box | undefined {
  if (boxes.length === 0) return undefined;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, width, height } of boxes) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x + width > right) right = x + width;
    if (y + height > bottom) bottom = y + height;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the area that both boxes cover, or undefined when they do not overlap. */
export function getIntersectionBox(first: Box, second: Box): Box | undefined {
  if (!hasOverlap(first, second)) return undefined;
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** The distance is 0 for a point inside `box`. */
export function getDistanceToBox(point: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.x - point.x, 0, point.x - box.x - box.width),
    Math.max(box.y - point.y, 0, point.y - box.y - box.height),
  );
}
