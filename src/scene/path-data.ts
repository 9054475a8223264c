import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";

/** Rounds to 0.01 units, which keeps SVG attributes short and free of exponents. */
export function roundLength(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint({ x, y }: Point): string {
  return `${roundLength(x)} ${roundLength(y)}`;
}

export function formatMove(point: Point): string {
  return `M${formatPoint(point)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return points.length === 0 ? "" : `M${points.map(formatPoint).join("L")}`;
}

export function formatBox(box: Box): string {
  return `M${formatPoint(box)}h${roundLength(box.width)}v${roundLength(box.height)}h${roundLength(-box.width)}z`;
}

export function formatCircles(centers: readonly Point[], radius: number): string {
  const roundedRadius = roundLength(radius);
  const arc = `a${roundedRadius} ${roundedRadius} 0 0 1`;
  const circle = `m${-roundedRadius} 0${arc} ${2 * roundedRadius} 0${arc} ${-2 * roundedRadius} 0z`;
  return centers.map((center) => formatMove(center) + circle).join("");
}

export function formatCircle(center: Point, radius: number): string {
  return formatCircles([center], radius);
}

export function formatViewBox(box: Box): string {
  return `${formatPoint(box)} ${roundLength(box.width)} ${roundLength(box.height)}`;
}
