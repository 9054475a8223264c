import type { Side } from "@/geometry/placement";
import type { Point } from "@/geometry/point";

const RIGHT = 0;
const DOWN = 1;
const LEFT = 2;
const UP = 3;

export const DIRECTIONS = [RIGHT, DOWN, LEFT, UP] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const HORIZONTAL = 0;
const VERTICAL = 1;

// These tables are indexed by Direction.
export const AXES = [HORIZONTAL, VERTICAL, HORIZONTAL, VERTICAL] as const;
export const OPPOSITE_DIRECTIONS = [LEFT, UP, RIGHT, DOWN] as const;
export const LEFT_TURNS = [UP, RIGHT, DOWN, LEFT] as const;
export const RIGHT_TURNS = [DOWN, LEFT, UP, RIGHT] as const;
export const X_STEPS = [1, 0, -1, 0] as const;
export const Y_STEPS = [0, 1, 0, -1] as const;

export const EXIT_DIRECTIONS: Record<Side, Direction> = { right: RIGHT, bottom: DOWN, left: LEFT, top: UP };

/** `start` and `end` must differ in exactly one coordinate. */
export function getDirection(start: Point, end: Point): Direction {
  if (start.y === end.y) return end.x > start.x ? RIGHT : LEFT;
  return end.y > start.y ? DOWN : UP;
}

// A branch mask has bit `1 << direction` set for each direction in which a line leaves a grid point.
export const HORIZONTAL_BRANCHES = (1 << RIGHT) | (1 << LEFT);
export const VERTICAL_BRANCHES = (1 << DOWN) | (1 << UP);
export const ALL_BRANCHES = HORIZONTAL_BRANCHES | VERTICAL_BRANCHES;

const DIRECTIONS_BY_MASK = Array.from({ length: ALL_BRANCHES + 1 }, (_, branchMask) =>
  DIRECTIONS.filter((direction) => branchMask & (1 << direction)),
);

export function getBranchDirections(branchMask: number): readonly Direction[] {
  return DIRECTIONS_BY_MASK[branchMask] ?? [];
}

export function isStraightMask(branchMask: number): boolean {
  return branchMask === HORIZONTAL_BRANCHES || branchMask === VERTICAL_BRANCHES;
}
