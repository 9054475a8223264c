import { type Box, getBoxFromCorners } from "./box";
import type { Side } from "./placement";
import type { Point } from "./point";

/** A rectangle as the coordinates of its sides. Searches use this form because comparing two needs no arithmetic. */
export type BoxEdges = Readonly<Record<Side, number>>;

/** Rounds outward to integers. */
export function getBoxEdges({ x, y, width, height }: Box): BoxEdges {
  return { left: Math.floor(x), top: Math.floor(y), right: Math.ceil(x + width), bottom: Math.ceil(y + height) };
}

/** Rounds outward to integers. */
export function getEdgesFromCorners(first: Point, second: Point): BoxEdges {
  return getBoxEdges(getBoxFromCorners(first, second));
}

export function getBoxFromEdges({ left, top, right, bottom }: BoxEdges): Box {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function expandEdges({ left, top, right, bottom }: BoxEdges, margin: number): BoxEdges {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

/** Rectangles that only touch do not overlap. */
export function hasEdgesOverlap(first: BoxEdges, second: BoxEdges): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Returns the smallest rectangle that contains `first` and all of `others`. */
export function getUnionEdges(first: BoxEdges, others: readonly BoxEdges[]): BoxEdges {
  let { left, top, right, bottom } = first;
  for (const other of others) {
    if (other.left < left) left = other.left;
    if (other.top < top) top = other.top;
    if (other.right > right) right = other.right;
    if (other.bottom > bottom) bottom = other.bottom;
  }
  return { left, top, right, bottom };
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
