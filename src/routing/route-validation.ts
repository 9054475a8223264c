import { containsPoint, expandBox, getBoxFromCorners } from "@/geometry/box";
import { isSamePoint, type Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import { MAX_COORDINATE, MIN_COORDINATE, ROUTE_MARGIN } from "@/project/limits";
import type { PortPair } from "./connection-ports";

const ROUTE_AREA = expandBox(
  getBoxFromCorners({ x: MIN_COORDINATE, y: MIN_COORDINATE }, { x: MAX_COORDINATE, y: MAX_COORDINATE }),
  ROUTE_MARGIN,
);

/** Bounds the work that one stored route can cause. */
const MAX_ROUTE_LENGTH = 20 * (MAX_COORDINATE - MIN_COORDINATE);

export function endsOnPorts(route: readonly Point[], { from, to }: PortPair): boolean {
  const start = route[0];
  const end = route.at(-1);
  return start !== undefined && end !== undefined && isSamePoint(start, from) && isSamePoint(end, to);
}

function isGridPolyline(route: readonly Point[], start: Point): boolean {
  let length = 0;
  let previous = start;
  for (const point of route) {
    const { x, y } = point;
    if (x % GRID_STEP !== 0 || y % GRID_STEP !== 0 || !containsPoint(ROUTE_AREA, point)) return false;
    if (x !== previous.x && y !== previous.y) return false;
    length += Math.abs(x - previous.x + y - previous.y);
    previous = point;
  }
  return length <= MAX_ROUTE_LENGTH;
}

function passesBendsInOrder(route: readonly Point[], start: Point, bends: readonly Point[]): boolean {
  let position = start;
  let vertexIndex = 1;
  for (const bend of bends) {
    let vertex = route[vertexIndex];
    while (vertex && !containsPoint(getBoxFromCorners(position, vertex), bend)) {
      position = vertex;
      vertex = route[++vertexIndex];
    }
    if (!vertex) return false;
    position = bend;
  }
  return true;
}

/** Checks the rules that do not depend on other symbols and lines. `route` may come from an untrusted file. */
export function isWellFormedRoute(route: readonly Point[], ports: PortPair, bends: readonly Point[]): boolean {
  if (route.length < 2 || !endsOnPorts(route, ports)) return false;
  return isGridPolyline(route, ports.from) && passesBendsInOrder(route, ports.from, bends);
}
