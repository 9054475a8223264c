import { clamp } from "es-toolkit";
import type { Box, Size } from "@/geometry/box";
import type { Side } from "@/geometry/placement";
import type { Point } from "@/geometry/point";

/** The positions of a label at a fixed gap from one side of a symbol. A position is the label's coordinate on `axis`. */
export interface PositionRange {
  readonly side: Side;
  readonly axis: "x" | "y";
  readonly minPosition: number;
  readonly maxPosition: number;
  /** The label centered on the symbol's origin. */
  readonly preferredBounds: Box;
  /** The union of the label's bounds at every position. */
  readonly area: Box;
}

interface PositionRangeOptions {
  readonly side: Side;
  readonly gap: number;
  /** Along the side, the label must reach the extent of this box. */
  readonly anchorBox: Box;
}

export function createPositionRange(
  symbolBounds: Box,
  origin: Point,
  { width, height }: Size,
  { side, gap, anchorBox }: PositionRangeOptions,
): PositionRange {
  const right = symbolBounds.x + symbolBounds.width;
  const bottom = symbolBounds.y + symbolBounds.height;
  if (side === "left" || side === "right") {
    const x = side === "left" ? symbolBounds.x - gap - width : right + gap;
    const minPosition = anchorBox.y - height;
    const maxPosition = anchorBox.y + anchorBox.height;
    const y = clamp(origin.y - height / 2, minPosition, maxPosition);
    const area = { x, y: minPosition, width, height: maxPosition - minPosition + height };
    return { side, axis: "y", minPosition, maxPosition, preferredBounds: { x, y, width, height }, area };
  }
  const y = side === "top" ? symbolBounds.y - gap - height : bottom + gap;
  const minPosition = anchorBox.x - width;
  const maxPosition = anchorBox.x + anchorBox.width;
  const x = clamp(origin.x - width / 2, minPosition, maxPosition);
  const area = { x: minPosition, y, width: maxPosition - minPosition + width, height };
  return { side, axis: "x", minPosition, maxPosition, preferredBounds: { x, y, width, height }, area };
}

/**
 * Returns the position nearest to the preferred one at which the label overlaps none of `obstacles`,
 * or undefined when there is none. Every obstacle must overlap `range.area`.
 */
export function findFreePosition(range: PositionRange, obstacles: readonly Box[]): number | undefined {
  const { axis, minPosition, maxPosition, preferredBounds } = range;
  const dimension = axis === "x" ? "width" : "height";
  const preferredPosition = preferredBounds[axis];
  const blockedIntervals = obstacles
    .map((box) => ({ start: box[axis] - preferredBounds[dimension], end: box[axis] + box[dimension] }))
    .sort((first, second) => first.start - second.start);

  // Merges overlapping intervals up to the run that contains preferredPosition.
  let runStart = -Infinity;
  let runEnd = -Infinity;
  for (const { start, end } of blockedIntervals) {
    if (start >= runEnd) {
      if (start >= preferredPosition) break;
      runStart = start;
    }
    if (end > runEnd) runEnd = end;
  }

  if (runEnd <= preferredPosition) return preferredPosition;
  if (runStart < minPosition) return runEnd <= maxPosition ? runEnd : undefined;
  return runEnd <= maxPosition && runEnd - preferredPosition <= preferredPosition - runStart ? runEnd : runStart;
}
