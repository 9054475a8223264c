import { partition } from "es-toolkit";
import { getDistance } from "@/geometry/point";

const TOLERANCE = 1;

export function isNear(first, second) {
  return getDistance(first, second) < TOLERANCE;
}

export function passesThrough([start, end], point) {
  return getDistance(start, point) + getDistance(point, end) - getDistance(start, end) < 0.01;
}

/** Lines join where their ends meet and at junction dots. Lines that only cross do not. */
function areJoined(first, second, junctions) {
  return (
    first.some((point) => second.some((other) => isNear(point, other))) ||
    junctions.some((junction) => passesThrough(first, junction) && passesThrough(second, junction))
  );
}

export function formatPortGroups(groups) {
  return groups.map((ids) => ids.toSorted().join(" ")).toSorted();
}

/** Returns each group of two or more `ports` that `segments` connect, as formatted by `formatPortGroups`. */
export function traceConnectedPorts(ports, segments, junctions) {
  let components = [];
  for (const segment of segments) {
    const [joined, separate] = partition(components, (component) =>
      component.some((other) => areJoined(segment, other, junctions)),
    );
    components = [...separate, [segment, ...joined.flat()]];
  }
  const groups = components.map((component) =>
    ports.filter((port) => component.flat().some((point) => isNear(point, port))).map(({ id }) => id),
  );
  return formatPortGroups(groups.filter((ids) => ids.length > 1));
}
