import { range } from "es-toolkit";
import { getDistance, type Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import type { Connection } from "@/project/types";
import type { LinePolyline } from "@/routing/merge-routes";
import type { NetGeometry } from "@/routing/net-geometry";
import { formatPolyline } from "./path-data";
import { createConnectionPath, createJunctionPath } from "./path-styles";
import type { SceneItem, ScenePath } from "./types";

const CURVE_SEGMENT_COUNT = 32;
/** Distance from the middle of a blocked connection's chord to its curve, as a fraction of the chord. */
const CURVE_OFFSET_RATIO = 0.15;
const MAX_CURVE_OFFSET = 80;

/** Returns the curve that stands for a blocked connection. It joins the first and last points of `route`. */
export function getBlockedCurve(route: readonly Point[]): Point[] {
  const start = route[0];
  const end = route.at(-1);
  if (!start || !end) return [];
  const chord = { x: end.x - start.x, y: end.y - start.y };
  const offsetRatio = Math.min(CURVE_OFFSET_RATIO, MAX_CURVE_OFFSET / getDistance(start, end));
  return range(CURVE_SEGMENT_COUNT + 1).map((index) => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    const offset = 4 * fraction * (1 - fraction) * offsetRatio;
    return { x: start.x + chord.x * fraction + chord.y * offset, y: start.y + chord.y * fraction - chord.x * offset };
  });
}

function buildPolylinePath({ lineType, points }: LinePolyline, scale: number): ScenePath {
  return createConnectionPath(lineType, formatPolyline(points), scale);
}

/** Returns one line in the style of a connection at print scale `scale`. */
export function buildPolylineItem(polyline: LinePolyline, scale: number): SceneItem {
  return { bounds: getPolylineBounds(polyline.points), paths: [buildPolylinePath(polyline, scale)], texts: [] };
}

export function buildBlockedConnectionItem({ id, lineType, route = [] }: Connection, scale: number): SceneItem {
  return { ...buildPolylineItem({ lineType, points: getBlockedCurve(route) }, scale), connectionIds: [id] };
}

export function buildNetItem({ bounds, connectionIds, polylines, junctions }: NetGeometry, scale: number): SceneItem {
  const paths = polylines.map((polyline) => buildPolylinePath(polyline, scale));
  if (junctions.length > 0) paths.push(createJunctionPath("junction", junctions, scale));
  return { bounds, connectionIds, paths, texts: [] };
}
