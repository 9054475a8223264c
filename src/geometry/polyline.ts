import { clamp } from "es-toolkit";
import { type Box, getBoxFromCorners } from "./box";
import { getDistance, isSamePoint, type Point } from "./point";

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

interface NearestPoint {
  readonly point: Point;
  /** Distance from `point` to the target. */
  readonly distance: number;
  /** `point` lies between the vertices at `segmentIndex` and `segmentIndex + 1`. */
  readonly segmentIndex: number;
}

export function getSegments(polyline: readonly Point[]): Segment[] {
  const segments: Segment[] = [];
  let start: Point | undefined;
  for (const end of polyline) {
    if (start) segments.push({ start, end });
    start = end;
  }
  return segments;
}

export function getSegmentBoxes(polyline: readonly Point[]): Box[] {
  return getSegments(polyline).map(({ start, end }) => getBoxFromCorners(start, end));
}

export function getPolylineLength(polyline: readonly Point[]): number {
  return getSegments(polyline).reduce((length, { start, end }) => length + getDistance(start, end), 0);
}

/** `polyline` must not be empty. */
export function getPolylineBounds(polyline: readonly Point[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of polyline) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x > right) right = x;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function projectOntoSegment({ start, end }: Segment, target: Point): Point {
  const length = getDistance(start, end);
  if (length === 0) return start;
  const unitX = (end.x - start.x) / length;
  const unitY = (end.y - start.y) / length;
  const offset = clamp((target.x - start.x) * unitX + (target.y - start.y) * unitY, 0, length);
  return { x: start.x + unitX * offset, y: start.y + unitY * offset };
}

/** Returns the point of `polyline` nearest to `target`, or undefined when `polyline` has no segment. */
export function findNearestPoint(polyline: readonly Point[], target: Point): NearestPoint | undefined {
  let nearest: NearestPoint | undefined;
  getSegments(polyline).forEach((segment, segmentIndex) => {
    const point = projectOntoSegment(segment, target);
    const distance = getDistance(point, target);
    if (!nearest || distance < nearest.distance) nearest = { point, distance, segmentIndex };
  });
  return nearest;
}

/** Removes repeated and collinear vertices from a polyline of horizontal and vertical segments. Keeps both ends. */
export function simplifyOrthogonalPolyline(polyline: readonly Point[]): Point[] {
  const vertices: Point[] = [];
  let previous: Point | undefined;
  polyline.forEach((point, index) => {
    const next = polyline[index + 1];
    if (previous && next) {
      const isCollinear =
        (previous.x === point.x && point.x === next.x) || (previous.y === point.y && point.y === next.y);
      if (isCollinear || isSamePoint(point, next)) return;
    }
    vertices.push(point);
    previous = point;
  });
  return vertices;
}
