import { type Box, getBoxFromCorners } from "./box";
import type { Point } from "./point";

export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

export type Side = "top" | "right" | "bottom" | "left";

/** Maps symbol coordinates to sheet coordinates: left-right mirror, then clockwise rotation, then translation. */
export interface Placement extends Point {
  readonly rotation: Rotation;
  readonly isMirrored?: boolean;
}

/** Unit vector that points out of a box through each side. */
export const SIDE_DIRECTIONS: Record<Side, Point> = {
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

const MIRRORED_SIDES: Record<Side, Side> = { top: "top", right: "left", bottom: "bottom", left: "right" };

const ROTATED_SIDES: Record<Rotation, Record<Side, Side>> = {
  0: { top: "top", right: "right", bottom: "bottom", left: "left" },
  90: { top: "right", right: "bottom", bottom: "left", left: "top" },
  180: { top: "bottom", right: "left", bottom: "top", left: "right" },
  270: { top: "left", right: "top", bottom: "right", left: "bottom" },
};

const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function getNextRotation(rotation: Rotation): Rotation {
  return NEXT_ROTATIONS[rotation];
}

export function transformPoint(point: Point, placement: Placement): Point {
  const x = placement.isMirrored ? -point.x : point.x;
  const { y } = point;
  switch (placement.rotation) {
    case 0:
      return { x: placement.x + x, y: placement.y + y };
    case 90:
      return { x: placement.x - y, y: placement.y + x };
    case 180:
      return { x: placement.x - x, y: placement.y - y };
    case 270:
      return { x: placement.x + y, y: placement.y - x };
  }
}

export function transformBox(box: Box, placement: Placement): Box {
  const oppositeCorner = { x: box.x + box.width, y: box.y + box.height };
  return getBoxFromCorners(transformPoint(box, placement), transformPoint(oppositeCorner, placement));
}

export function transformSide(side: Side, placement: Placement): Side {
  return ROTATED_SIDES[placement.rotation][placement.isMirrored ? MIRRORED_SIDES[side] : side];
}

export function translateTowardSide({ x, y }: Point, side: Side, distance: number): Point {
  return { x: x + SIDE_DIRECTIONS[side].x * distance, y: y + SIDE_DIRECTIONS[side].y * distance };
}
