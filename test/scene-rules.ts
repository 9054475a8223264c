// Checks the drawing rules for labels and pages by comparing every pair of boxes.
import { containsBox, expandBox, getBoxFromCorners, hasOverlap } from "@/geometry/box";
import { getSegments } from "@/geometry/polyline";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Sheet } from "@/project/types";
import type { Scene } from "@/scene/types";

const TOLERANCE = 0.01;

function getDrawingBoxes(sheet: Sheet, scene: Scene) {
  const segments = sheet.connections.flatMap(({ route, isRouteBlocked }) => (isRouteBlocked ? [] : getSegments(route)));
  return [
    ...sheet.symbols.map((symbol) => getSymbolGeometry(symbol).bounds),
    ...sheet.symbols.flatMap((symbol) => getSymbolGeometry(symbol).ports.flatMap((port) => port.labelBounds ?? [])),
    ...segments.map(({ start, end }) => getBoxFromCorners(start, end)),
    ...scene.labels.map((label) => label.bounds),
  ];
}

/** Returns the designator labels that overlap a symbol, a line or another label. */
export function findLabelCollisions(sheet: Sheet, scene: Scene) {
  const boxes = getDrawingBoxes(sheet, scene);
  return scene.labels.filter(({ bounds }) => boxes.some((box) => box !== bounds && hasOverlap(box, bounds)));
}

export function findPageViolations(sheet: Sheet, scene: Scene): string[] {
  const { scale, legend, titleBlock } = scene;
  const frame = expandBox(scene.frame, TOLERANCE);
  const violations = [];
  if (scale > 1) violations.push(`scale is ${scale}`);
  if (!containsBox(frame, legend)) violations.push("legend is outside the frame");
  if (hasOverlap(expandBox(legend, -TOLERANCE), titleBlock)) violations.push("legend overlaps titleBlock");
  for (const box of getDrawingBoxes(sheet, scene)) {
    if (!containsBox(frame, box)) violations.push(`box at ${box.x},${box.y} is outside the frame`);
    if (hasOverlap(box, legend) || hasOverlap(box, titleBlock)) violations.push(`box at ${box.x},${box.y} is covered`);
  }
  return violations;
}
