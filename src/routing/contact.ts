import { type Box, expandBox, getBoxFromCorners, hasOverlap } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getSegmentBoxes } from "@/geometry/polyline";

/** Any positive margin below a grid step makes grid segments that touch overlap. */
const CONTACT_MARGIN = 1;

export function overlapsAnyBox(box: Box, otherBoxes: readonly Box[]): boolean {
  return otherBoxes.some((otherBox) => hasOverlap(otherBox, box));
}

/** A route that only touches the edge of a box does not enter it. */
export function entersAnyBox(route: readonly Point[], boxes: readonly Box[]): boolean {
  let start: Point | undefined;
  for (const end of route) {
    if (start && overlapsAnyBox(getBoxFromCorners(start, end), boxes)) return true;
    start = end;
  }
  return false;
}

/** Returns boxes that another route enters exactly when it touches `route`. */
export function getContactBoxes(route: readonly Point[]): Box[] {
  return getSegmentBoxes(route).map((segment) => expandBox(segment, CONTACT_MARGIN));
}

export function hasSelfContact(route: readonly Point[]): boolean {
  // A segment shares a corner with the next segment and is parallel to the one after that.
  if (route.length <= 4) return false;
  const boxes = getContactBoxes(route);
  return boxes.some((box, index) => overlapsAnyBox(box, boxes.slice(index + 3)));
}
