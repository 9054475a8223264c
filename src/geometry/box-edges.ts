import type { Box } from "./box";
import type { Side } from "./placement";
import type { Point } from "./point";

/** A rectangle as the coordinates of its sides. Searches use this form because comparing two needs no arithmetic. */
export type BoxEdges = Readonly<Record<Side, number>>;

/** Rounds outward to integers. */
export function getBoxEdges({ x, y, width, height }: Box): BoxEdges {
  return { left: Math.floor(x), top: Math.floor(y), right: Math.ceil(x + width), bottom: Math.ceil(y + height) };
}

export function getEdgesFromCorners(first: Point, second: Point): BoxEdges {
  return {
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
}

export function getBoxFromEdges({ left, top, right, bottom }: BoxEdges): Box {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function isSameEdges(first: BoxEdges, second: BoxEdges): boolean {
  return (
    first.left === second.left &&
    first.top === second.top &&
    first.right === second.right &&
    first.bottom === second.bottom
  );
}

export function expandEdges({ left, top, right, bottom }: BoxEdges, margin: number): BoxEdges {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function translateEdges({ left, top, right, bottom }: BoxEdges, { x, y }: Point): BoxEdges {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Rectangles that only touch do not overlap. */
export function hasEdgesOverlap(first: BoxEdges, second: BoxEdges): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

export function containsEdges(outer: BoxEdges, inner: BoxEdges): boolean {
  return (
    outer.left <= inner.left && outer.top <= inner.top && inner.right <= outer.right && inner.bottom <= outer.bottom
  );
}

/** Returns the smallest rectangle that contains both. */
export function getUnionEdges(first: BoxEdges, second: BoxEdges): BoxEdges {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function shiftEdges({ left, top, right, bottom }: BoxEdges, direction: Side, distance: number): BoxEdges {
  switch (direction) {
    case "left":
      return { left: left - distance, top, right: right - distance, bottom };
    case "top":
      return { left, top: top - distance, right, bottom: bottom - distance };
    case "right":
      return { left: left + distance, top, right: right + distance, bottom };
    case "bottom":
      return { left, top: top + distance, right, bottom: bottom + distance };
  }
}

/** Returns the distance by which `edges` must shift in `direction` to lie just beyond `other`. */
export function getShiftBeyond(edges: BoxEdges, direction: Side, other: BoxEdges): number {
  switch (direction) {
    case "left":
      return edges.right - other.left;
    case "top":
      return edges.bottom - other.top;
    case "right":
      return other.right - edges.left;
    case "bottom":
      return other.bottom - edges.top;
  }
}

/** Returns the larger of the horizontal and vertical gaps. It is negative when the rectangles overlap. */
export function getEdgesGap(first: BoxEdges, second: BoxEdges): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

export function getOverlapArea(first: BoxEdges, second: BoxEdges): number {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > 0 && height > 0 ? width * height : 0;
}
