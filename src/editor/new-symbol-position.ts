import { type Box, expandBox, getBoxCenter, getIntersectionBox, translateBox } from "@/geometry/box";
import { addPoints, type Point, snapPoint, subtractPoints } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import { findFreeOffset } from "@/project/free-position";
import type { Sheet } from "@/project/types";
import type { Scene } from "@/scene/types";
import { getSymbolDefinition } from "@/symbols/library";

/** Distance from the touch point up to the bottom of a symbol dragged from the palette, in screen points. */
const FINGER_CLEARANCE = 32;
/** Leaves room for the designator between a placed symbol and the edge of the view or frame. */
const EDGE_MARGIN = 3 * GRID_STEP;

/** Returns the point, in symbol coordinates, that is under the finger during a drag from the palette. */
export function getPaletteGrabPoint(defKey: string, zoom: number): Point {
  const { bounds } = getSymbolDefinition(defKey);
  return { x: getBoxCenter(bounds).x, y: bounds.y + bounds.height + FINGER_CLEARANCE / zoom };
}

/**
 * Returns a free position for a tapped palette tile, near the middle of `visibleBounds`. It prefers the part of the
 * frame to the left of the legend and title block, where the symbol does not reduce the print scale.
 */
export function findPositionInView(sheet: Sheet, scene: Scene, defKey: string, visibleBounds: Box): Point {
  const { bounds } = getSymbolDefinition(defKey);
  const { frame, legend, titleBlock } = scene;
  const drawingArea = { ...frame, width: Math.min(legend.x, titleBlock.x) - frame.x };
  const overlap = getIntersectionBox(drawingArea, visibleBounds);
  const area = overlap && overlap.width >= bounds.width && overlap.height >= bounds.height ? overlap : visibleBounds;

  const centeredPosition = snapPoint(subtractPoints(getBoxCenter(area), getBoxCenter(bounds)));
  const freeOffset = findFreeOffset(sheet, translateBox(bounds, centeredPosition), expandBox(area, -EDGE_MARGIN));
  return addPoints(centeredPosition, freeOffset);
}
