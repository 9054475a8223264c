import type { Box } from "@/geometry/box";
import { formatMove, formatPolyline, roundLength } from "../path-data";

// Each edge of a table is drawn once: the remaining edges of a box belong to its neighbors or to the frame.

export function formatLeftAndTopEdges({ x, y, width, height }: Box): string {
  return formatPolyline([
    { x, y: y + height },
    { x, y },
    { x: x + width, y },
  ]);
}

export function formatLeftAndBottomEdges({ x, y, width, height }: Box): string {
  return formatPolyline([
    { x, y },
    { x, y: y + height },
    { x: x + width, y: y + height },
  ]);
}

export function formatBottomEdge({ x, y, width, height }: Box): string {
  return `${formatMove({ x, y: y + height })}h${roundLength(width)}`;
}
