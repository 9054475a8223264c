import { range, zip } from "es-toolkit";
import svgpath from "svgpath";
import type { Point } from "@/geometry/point";

/** 0.1 units is 0.025 mm on paper. */
const COORDINATE_PRECISION = 1;
const SEGMENTS_PER_CURVE = 8;

export type Segment = readonly [start: Point, end: Point];

export function roundCoordinate(value: number): number {
  // Adding 0 converts -0 to 0, which is the value that JSON serialization returns.
  return Number(value.toFixed(COORDINATE_PRECISION)) + 0;
}

/** Rewrites SVG path data with rounded, absolute M, L, C and Z commands. */
export function normalizePathData(data: string): string {
  const commands: string[] = [];
  const appendCommand = (name: string, values: readonly number[]) =>
    commands.push(name + values.map(roundCoordinate).join(" "));

  svgpath(data)
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _index, x, y) => {
      const [name, ...values] = segment;
      if (segment[0] === "H") appendCommand("L", [segment[1], y]);
      else if (segment[0] === "V") appendCommand("L", [x, segment[1]]);
      else appendCommand(name, values);
    });
  return commands.join("");
}

/** Rewrites normalized path data with relative commands, of which the first starts at (0, 0). */
export function convertToRelativePathData(data: string): string {
  const commands: string[] = [];
  svgpath(data)
    .rel()
    .iterate(([name, ...values]) => {
      // svgpath leaves the first M absolute.
      commands.push(name.toLowerCase() + values.map(roundCoordinate).join(" "));
    });
  return commands.join("");
}

function evaluateCubic(start: number, control1: number, control2: number, end: number, fraction: number): number {
  const remainder = 1 - fraction;
  return (
    remainder ** 3 * start +
    3 * remainder * fraction * (remainder * control1 + fraction * control2) +
    fraction ** 3 * end
  );
}

/** Approximates normalized path data by one polyline per subpath. */
function convertPathToPolylines(data: string): Point[][] {
  const polylines: Point[][] = [];
  let polyline: Point[] = [];
  svgpath(data)
    .abs()
    .round(COORDINATE_PRECISION)
    .iterate((segment, _index, startX, startY) => {
      if (segment[0] === "M") {
        polyline = [{ x: segment[1], y: segment[2] }];
        polylines.push(polyline);
      } else if (segment[0] === "L") {
        polyline.push({ x: segment[1], y: segment[2] });
      } else if (segment[0] === "C") {
        for (const step of range(1, SEGMENTS_PER_CURVE + 1)) {
          polyline.push({
            x: evaluateCubic(startX, segment[1], segment[3], segment[5], step / SEGMENTS_PER_CURVE),
            y: evaluateCubic(startY, segment[2], segment[4], segment[6], step / SEGMENTS_PER_CURVE),
          });
        }
      } else if (segment[0] === "Z") {
        polyline.push(...polyline.slice(0, 1));
      } else {
        throw new Error(`Path command ${segment[0]} is not one of M, L, C and Z.`);
      }
    });
  return polylines;
}

/** Approximates normalized path data by straight segments. */
export function convertPathToSegments(data: string): Segment[] {
  return convertPathToPolylines(data).flatMap((points) => zip(points.slice(0, -1), points.slice(1)));
}
