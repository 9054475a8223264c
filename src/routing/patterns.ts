import { type Box, expandBox, getBoxFromCorners, getUnionBox, hasOverlap } from "@/geometry/box";
import { type Side, translateTowardSide } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { getPolylineLength, simplifyOrthogonalPolyline } from "@/geometry/polyline";
import { GRID_STEP, snapToGrid } from "@/geometry/units";
import { getMiddleCoordinate } from "./center-jogs";
import { entersAnyBox } from "./contact";

/** A port has a `side` and the `bounds` of its symbol. A bend or a point on a line has neither. */
export interface PatternEnd {
  readonly point: Point;
  readonly side?: Side;
  readonly bounds?: Box;
}

const CLEARANCE = 2 * GRID_STEP;
const VERTEX_COST = 5 * GRID_STEP;

export function getExitPoint({ point, side }: PatternEnd): Point {
  return side ? translateTowardSide(point, side, CLEARANCE) : point;
}

/** Returns straight, L, Z and U shapes within `area`, cheapest first. */
function listPatterns(from: PatternEnd, to: PatternEnd, area: Box): Point[][] {
  const start = getExitPoint(from);
  const end = getExitPoint(to);
  const columns = [getMiddleCoordinate(start.x, end.x), snapToGrid(area.x), snapToGrid(area.x + area.width)];
  const rows = [getMiddleCoordinate(start.y, end.y), snapToGrid(area.y), snapToGrid(area.y + area.height)];
  return [
    ...columns.map((x) => [start, end].map(({ y }) => ({ x, y }))),
    ...rows.map((y) => [start, end].map(({ x }) => ({ x, y }))),
    [{ x: start.x, y: end.y }],
    [{ x: end.x, y: start.y }],
  ]
    .map((corners) => simplifyOrthogonalPolyline([from.point, start, ...corners, end, to.point]))
    .map((points) => ({ points, cost: getPolylineLength(points) + points.length * VERTEX_COST }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ points }) => points);
}

/**
 * Returns the cheapest simple shape between two ends, without a search and regardless of other lines.
 * It avoids `obstacles` if any shape does, and otherwise only the symbols at its ends.
 */
export function findPatternRoute(from: PatternEnd, to: PatternEnd, obstacles: readonly Box[]): Point[] {
  const endBounds = [from.bounds, to.bounds].filter((bounds) => bounds !== undefined);
  const span = getBoxFromCorners(from.point, to.point);
  const area = expandBox(getUnionBox([span, ...endBounds]) ?? span, CLEARANCE);
  const nearbyBounds = [...endBounds, ...obstacles.filter((obstacle) => hasOverlap(obstacle, area))];
  const patterns = listPatterns(from, to, area);
  return (
    patterns.find((points) => !entersAnyBox(points, nearbyBounds)) ??
    patterns.find((points) => !entersAnyBox(points, endBounds)) ??
    simplifyOrthogonalPolyline([from.point, { x: from.point.x, y: to.point.y }, to.point])
  );
}
