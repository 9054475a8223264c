import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";

/** Rounds to 0.01 units, which keeps SVG attributes short and free of exponents. */
export function roundLength(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${roundLength(x)} ${roundLength(y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return points.length === 0 ? "" : `M${points.map(formatPoint).join("L")}`;
}

export function formatBox(box: Box): string {
  return `M${formatPoint(box)}h${roundLength(box.width)}v${roundLength(box.height)}h${roundLength(-box.width)}z`;
}

export function formatCircle(center: Point, radius: number): string {
  const arc = `a${roundLength(radius)} ${roundLength(radius)} 0 0 1`;
  const diameter = 2 * roundLength(radius);
  return `M${formatPoint({ x: center.x - radius, y: center.y })}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
}

export function formatViewBox(box: Box): string {
  return `${formatPoint(box)} ${roundLength(box.width)} ${roundLength(box.height)}`;
}
