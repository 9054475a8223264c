import { isEqual } from "es-toolkit";
import type { Point } from "@/geometry/point";
import { simplifyOrthogonalPolyline } from "@/geometry/polyline";
import { getPathCost } from "./costs";
import { getCellSegments, type RoutingGrid } from "./grid";

function getEndDirections(grid: RoutingGrid, path: readonly Point[]) {
  const segments = getCellSegments(grid, path);
  return [segments[0]?.direction, segments.at(-1)?.direction];
}

/** Returns `path` with the four segments from `index` replaced by two, or undefined when that is not cheaper. */
function findShortcut(grid: RoutingGrid, netId: number, path: readonly Point[], index: number): Point[] | undefined {
  const start = path[index];
  const end = path[index + 4];
  if (!start || !end) return undefined;
  return [
    { x: start.x, y: end.y },
    { x: end.x, y: start.y },
  ]
    .filter((corner) => Number.isFinite(getPathCost(grid, netId, [start, corner, end])))
    .map((corner) => simplifyOrthogonalPolyline(path.toSpliced(index + 1, 3, corner)))
    .find(
      (shortcut) =>
        isEqual(getEndDirections(grid, shortcut), getEndDirections(grid, path)) &&
        getPathCost(grid, netId, shortcut) < getPathCost(grid, netId, path),
    );
}

/** A weighted search turns only when it meets an obstacle. This removes the corners that an earlier turn avoids. */
export function removeCorners(grid: RoutingGrid, netId: number, path: readonly Point[]): readonly Point[] {
  let vertices = path;
  let index = 0;
  while (index + 4 < vertices.length) {
    const shortcut = findShortcut(grid, netId, vertices, index);
    if (shortcut) vertices = shortcut;
    else index++;
  }
  return vertices;
}
