import { isSamePoint, type Point } from "@/geometry/point";
import { getSegments, type Segment } from "@/geometry/polyline";
import { LINE_TYPES, type LineType } from "@/symbols/types";
import { hasSelfContact } from "./contact";
import { type Direction, getBranchDirections, getDirection, isStraightMask, OPPOSITE_DIRECTIONS } from "./directions";

export interface LinePolyline {
  readonly lineType: LineType;
  readonly points: readonly Point[];
}

export interface MergedRoutes {
  /** Each stretch occurs once, in the heaviest line type on it. */
  readonly polylines: readonly LinePolyline[];
  /** Points where three or more branches meet. */
  readonly junctions: readonly Point[];
}

/** Branch masks by point key. */
type BranchMap = Map<number, number>;

/** The distinct coordinates of a net's vertices, in ascending order. Every corner and junction lies on this lattice. */
interface Lattice {
  readonly columns: readonly number[];
  readonly rows: readonly number[];
}

// A point key packs a lattice column and row into one integer. No net has more columns than KEY_ROW_LENGTH.
const KEY_ROW_LENGTH = 4096;
const KEY_STEPS = [1, KEY_ROW_LENGTH, -1, -KEY_ROW_LENGTH] as const;

function createLattice(routes: readonly LinePolyline[]): Lattice {
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (const { points } of routes) {
    for (const { x, y } of points) {
      columns.add(x);
      rows.add(y);
    }
  }
  const compareNumbers = (first: number, second: number) => first - second;
  return { columns: [...columns].sort(compareNumbers), rows: [...rows].sort(compareNumbers) };
}

function encodePoint({ columns, rows }: Lattice, { x, y }: Point): number {
  return rows.indexOf(y) * KEY_ROW_LENGTH + columns.indexOf(x);
}

function decodePoint({ columns, rows }: Lattice, key: number): Point {
  return { x: columns[key % KEY_ROW_LENGTH] ?? 0, y: rows[Math.floor(key / KEY_ROW_LENGTH)] ?? 0 };
}

/** Adds each lattice step of `routes` that `netBranches` lacks to both maps. */
function addNewSteps(
  lattice: Lattice,
  routes: readonly LinePolyline[],
  netBranches: BranchMap,
  newBranches: BranchMap,
): void {
  // The routes of a large net share most of their segments.
  const addedStepCounts = new Map<number, number>();
  const segments: Segment[] = [];
  for (const { points } of routes) segments.push(...getSegments(points));
  for (const { start, end } of segments) {
    const direction = getDirection(start, end);
    const keyStep = KEY_STEPS[direction];
    const startKey = encodePoint(lattice, start);
    const stepCount = (encodePoint(lattice, end) - startKey) / keyStep;
    if (stepCount <= (addedStepCounts.get(4 * startKey + direction) ?? 0)) continue;
    addedStepCounts.set(4 * startKey + direction, stepCount);

    const forwardBit = 1 << direction;
    const backwardBit = 1 << OPPOSITE_DIRECTIONS[direction];
    for (let index = 0, key = startKey; index <= stepCount; index++, key += keyStep) {
      const netMask = netBranches.get(key) ?? 0;
      const newMask = ((index < stepCount ? forwardBit : 0) | (index > 0 ? backwardBit : 0)) & ~netMask;
      if (newMask === 0) continue;
      netBranches.set(key, netMask | newMask);
      newBranches.set(key, netMask === 0 ? newMask : (newBranches.get(key) ?? 0) | newMask);
    }
  }
}

/** Follows a line around corners and straight through junctions, and removes it from `branches`. */
function extractPolyline(branches: BranchMap, startKey: number, startDirection: Direction): number[] {
  const keys = [startKey];
  branches.set(startKey, (branches.get(startKey) ?? 0) & ~(1 << startDirection));
  let key = startKey;
  let direction: Direction | undefined = startDirection;
  while (direction !== undefined) {
    key += KEY_STEPS[direction];
    const onwardMask: number = (branches.get(key) ?? 0) & ~(1 << OPPOSITE_DIRECTIONS[direction]);
    if (!(onwardMask & (1 << direction))) {
      keys.push(key);
      const turnDirections = getBranchDirections(onwardMask);
      direction = turnDirections.length === 1 ? turnDirections[0] : undefined;
    }
    branches.set(key, direction === undefined ? onwardMask : onwardMask & ~(1 << direction));
  }
  return keys;
}

/** Returns the keys of the ends, corners and junctions. */
function getVertexKeys(branches: BranchMap): number[] {
  const keys: number[] = [];
  branches.forEach((mask, key) => {
    if (!isStraightMask(mask)) keys.push(key);
  });
  return keys;
}

/** Polylines are as long as possible, so that a dash pattern continues around corners. */
function extractPolylines(branches: BranchMap): number[][] {
  const polylines: number[][] = [];
  const vertexKeys = getVertexKeys(branches);
  // Free ends come first, then the stems of tees. Whatever still has a corner after that is a closed loop.
  for (const branchCounts of [[1], [1, 3], [2]]) {
    for (const key of vertexKeys) {
      const directions = getBranchDirections(branches.get(key) ?? 0);
      if (!branchCounts.includes(directions.length)) continue;
      const direction = directions.find((candidate) => !directions.includes(OPPOSITE_DIRECTIONS[candidate]));
      if (direction !== undefined) polylines.push(extractPolyline(branches, key, direction));
    }
  }
  return polylines;
}

function mergeOnLattice(routes: readonly LinePolyline[]): MergedRoutes {
  const lattice = createLattice(routes);
  const decodePoints = (keys: readonly number[]) => keys.map((key) => decodePoint(lattice, key));
  const netBranches: BranchMap = new Map();
  const polylines: LinePolyline[] = [];
  // LINE_TYPES is ordered heaviest first, so the heaviest type claims a shared stretch.
  for (const lineType of LINE_TYPES) {
    const typeRoutes = routes.filter((route) => route.lineType === lineType);
    if (typeRoutes.length === 0) continue;
    const typeBranches: BranchMap = new Map();
    addNewSteps(lattice, typeRoutes, netBranches, typeBranches);
    for (const keys of extractPolylines(typeBranches)) polylines.push({ lineType, points: decodePoints(keys) });
  }
  const junctionKeys = getVertexKeys(netBranches).filter(
    (key) => getBranchDirections(netBranches.get(key) ?? 0).length >= 3,
  );
  return { polylines, junctions: decodePoints(junctionKeys) };
}

function hasDistinctEnds(points: readonly Point[]): boolean {
  const start = points[0];
  const end = points.at(-1);
  return start !== undefined && end !== undefined && !isSamePoint(start, end);
}

/** `routes` are the valid routes of one net. */
export function mergeRoutes(routes: readonly LinePolyline[]): MergedRoutes {
  const [route, secondRoute] = routes;
  // Most nets are one line. Its route has no length when its ports touch, and bends can make it meet itself.
  const isSimpleLine = route && !secondRoute && hasDistinctEnds(route.points) && !hasSelfContact(route.points);
  return isSimpleLine ? { polylines: routes, junctions: [] } : mergeOnLattice(routes);
}
