import { type Box, containsBox, expandBox, getBoxFromCorners, getUnionBox } from "@/geometry/box";
import { SIDE_DIRECTIONS } from "@/geometry/placement";
import { getSegmentBoxes } from "@/geometry/polyline";
import { GRID_STEP } from "@/geometry/units";
import { getSymbolGeometry, type PortGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import type { NetGeometry } from "@/routing/net-geometry";
import { MAX_JUNCTION_RADIUS } from "../path-styles";

/** Minimum distance from a label to a symbol's bounds, a port label or the center of a line. */
export const LABEL_CLEARANCE = 4;
/** Larger than LABEL_CLEARANCE, so that two labels do not read as one. */
const LABEL_SEPARATION = 7;

/** An area that a label must not overlap. It includes the clearance. */
export interface Obstacle extends Box {
  /** Set on the bounds of a symbol. */
  readonly symbolId?: string;
}

/** The space that one symbol or net occupies, in either convention and at any print scale. */
export interface OccupiedArea {
  /** Boxes that must be on the page. */
  readonly boxes: readonly Box[];
  /** The union of `boxes`. */
  readonly bounds: Box;
  readonly obstacles: readonly Obstacle[];
}

/** A label stays out of the first grid step of a line from `port`, even before the port is connected. */
export function getPortExitObstacle(port: PortGeometry): Obstacle {
  const direction = SIDE_DIRECTIONS[port.side];
  const end = { x: port.x + direction.x * GRID_STEP, y: port.y + direction.y * GRID_STEP };
  return expandBox(getBoxFromCorners(port, end), LABEL_CLEARANCE);
}

export function getSymbolArea(symbol: SymbolInstance): OccupiedArea {
  const { bounds, ports } = getSymbolGeometry(symbol);
  const boxes = [bounds];
  const obstacles: Obstacle[] = [{ ...expandBox(bounds, LABEL_CLEARANCE), symbolId: symbol.id }];
  for (const port of ports) {
    if (port.labelBounds && !containsBox(bounds, port.labelBounds)) {
      boxes.push(port.labelBounds);
      obstacles.push(expandBox(port.labelBounds, LABEL_CLEARANCE));
    }
  }
  return { boxes, bounds: getUnionBox(boxes) ?? bounds, obstacles };
}

export function getNetArea({ bounds, polylines, junctions }: NetGeometry): OccupiedArea {
  const boxes = polylines.flatMap(({ points }) => getSegmentBoxes(points));
  const dotObstacles = junctions.map((center) => expandBox(getBoxFromCorners(center, center), MAX_JUNCTION_RADIUS + 1));
  return { boxes, bounds, obstacles: boxes.map((box) => expandBox(box, LABEL_CLEARANCE)).concat(dotObstacles) };
}

export function getLabelObstacle(labelBounds: Box): Obstacle {
  return expandBox(labelBounds, LABEL_SEPARATION);
}
