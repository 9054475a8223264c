import type { ArtworkStyle } from "@/symbols/types";
import type { Coordinates, Drawing } from "../drawing/elements";
import { drawPolygon, getPolarPoint } from "../drawing/shapes";

/** An equilateral triangle. `angle` is the direction of `apex` in degrees, clockwise from the positive x axis. */
function drawTriangle(apex: Coordinates, side: number, angle: number, style: ArtworkStyle): Drawing {
  return drawPolygon([apex, getPolarPoint(apex, -side, angle - 30), getPolarPoint(apex, -side, angle + 30)], style);
}

const DIRECTION_ANGLES = { right: 0, down: 90, left: 180, up: 270 };
type Direction = keyof typeof DIRECTION_ANGLES;

export function drawOilTriangle(apex: Coordinates, side: number, direction: Direction): Drawing {
  return drawTriangle(apex, side, DIRECTION_ANGLES[direction], "solid");
}

export function drawGasTriangle(apex: Coordinates, side: number, direction: Direction): Drawing {
  return drawTriangle(apex, side, DIRECTION_ANGLES[direction], "outline");
}
