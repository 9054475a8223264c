import { type Box, containsBox, expandBox, getBoxFromCorners, translateBox } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getSegmentBoxes } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import { MAX_COORDINATE, MIN_COORDINATE } from "./limits";
import { getSymbolGeometry } from "./symbol-geometry";
import type { Sheet } from "./types";

/** Leaves room for a line and a short label between two symbols. */
const SYMBOL_CLEARANCE = 4 * GRID_STEP;
const LINE_CLEARANCE = 2 * GRID_STEP;
const ROW_STEP = 2 * GRID_STEP;

const COORDINATE_RANGE = getBoxFromCorners(
  { x: MIN_COORDINATE, y: MIN_COORDINATE },
  { x: MAX_COORDINATE, y: MAX_COORDINATE },
);

/**
 * Returns the shortest grid offset that moves `bounds` clear of the sheet's symbols and lines, inside
 * `preferredArea` when it has room. The offset is zero when the whole coordinate range has no room.
 */
export function findFreeOffset(sheet: Sheet, bounds: Box, preferredArea?: Box): Point {
  const obstacles = getObstacles(sheet);
  const preferredOffset = preferredArea && searchRows(obstacles, bounds, preferredArea);
  return preferredOffset ?? searchRows(obstacles, bounds, COORDINATE_RANGE) ?? { x: 0, y: 0 };
}

function getObstacles(sheet: Sheet): Box[] {
  const symbolBoxes = sheet.symbols.map((symbol) => expandBox(getSymbolGeometry(symbol).bounds, SYMBOL_CLEARANCE));
  const segmentBoxes = sheet.connections.flatMap(({ route = [] }) => getSegmentBoxes(route));
  return symbolBoxes.concat(segmentBoxes.map((box) => expandBox(box, LINE_CLEARANCE)));
}

function searchRows(obstacles: readonly Box[], bounds: Box, area: Box): Point | undefined {
  const maxRowDistance = Math.abs(bounds.y - area.y) + area.height;
  let nearestOffset: Point | undefined;
  let nearestDistance = Infinity;
  for (let rowDistance = 0; rowDistance < Math.min(nearestDistance, maxRowDistance); rowDistance += ROW_STEP) {
    for (const y of rowDistance === 0 ? [0] : [-rowDistance, rowDistance]) {
      const top = bounds.y + y;
      const rowObstacles = obstacles.filter((box) => box.y < top + bounds.height && top < box.y + box.height);
      for (const direction of [1, -1] as const) {
        const offset = { x: findClearOffsetX(rowObstacles, bounds, direction), y };
        const distance = Math.hypot(offset.x, offset.y);
        if (distance >= nearestDistance || !containsBox(area, translateBox(bounds, offset))) continue;
        nearestOffset = offset;
        nearestDistance = distance;
      }
    }
  }
  return nearestOffset;
}

/** Returns the first horizontal offset in `direction` at which `bounds` overlaps none of `rowObstacles`. */
function findClearOffsetX(rowObstacles: readonly Box[], bounds: Box, direction: 1 | -1): number {
  let offsetX = 0;
  for (;;) {
    const left = bounds.x + offsetX;
    const right = left + bounds.width;
    const obstacle = rowObstacles.find((box) => box.x < right && left < box.x + box.width);
    if (!obstacle) return offsetX;
    const overlap = direction === 1 ? obstacle.x + obstacle.width - left : right - obstacle.x;
    offsetX += direction * Math.ceil(overlap / GRID_STEP) * GRID_STEP;
  }
}
