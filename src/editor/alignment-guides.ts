import { groupBy, minBy } from "es-toolkit";
import { getDistance, type Point } from "@/geometry/point";
import type { Segment } from "@/geometry/polyline";

/** Ports farther apart than this, in sheet units, are aligned by coincidence. */
const MAX_GUIDE_LENGTH = 600;
const MAX_GUIDES_PER_AXIS = 2;

function findAxisGuides(movedPorts: readonly Point[], getAlignedPorts: (port: Point) => readonly Point[]): Segment[] {
  return movedPorts
    .flatMap((start) => {
      const end = minBy(getAlignedPorts(start), (port) => getDistance(start, port));
      return end ? { start, end, length: getDistance(start, end) } : [];
    })
    .filter(({ length }) => length <= MAX_GUIDE_LENGTH)
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_GUIDES_PER_AXIS)
    .map(({ start, end }) => ({ start, end }));
}

/** Returns a function that finds the shortest vertical and horizontal segments from a moved port to a fixed port. */
export function createGuideFinder(fixedPorts: readonly Point[]): (movedPorts: readonly Point[]) => Segment[] {
  const portsByX = groupBy(fixedPorts, (port) => port.x);
  const portsByY = groupBy(fixedPorts, (port) => port.y);
  return (movedPorts) => [
    ...findAxisGuides(movedPorts, (port) => portsByX[port.x] ?? []),
    ...findAxisGuides(movedPorts, (port) => portsByY[port.y] ?? []),
  ];
}
