import type { ArtworkStyle } from "@/symbols/types";
import type { Coordinates, Drawing } from "./elements";

const DEFAULT_LETTER_FONT_SIZE = 14;

/** `data` is SVG path data with any command except the quadratic curves Q and T. */
export function drawPath(data: string, style: ArtworkStyle = "outline"): Drawing {
  return { kind: "path", style, data };
}

function formatPolyline(points: readonly Coordinates[]): string {
  return `M${points.map(([x, y]) => `${x} ${y}`).join("L")}`;
}

export function drawLine(start: Coordinates, end: Coordinates, style?: ArtworkStyle): Drawing {
  return drawPath(formatPolyline([start, end]), style);
}

export function drawPolyline(points: readonly Coordinates[], style?: ArtworkStyle): Drawing {
  return drawPath(formatPolyline(points), style);
}

export function drawPolygon(points: readonly Coordinates[], style?: ArtworkStyle): Drawing {
  return drawPath(`${formatPolyline(points)}Z`, style);
}

/** A housing (one body) has the `outline` style, and an assembly has the `enclosure` style. */
export function drawRectangle([left, top]: Coordinates, [right, bottom]: Coordinates, style?: ArtworkStyle): Drawing {
  return drawPath(`M${left} ${top}H${right}V${bottom}H${left}Z`, style);
}

export function drawCircle([x, y]: Coordinates, radius: number, style?: ArtworkStyle): Drawing {
  const arc = `A${radius} ${radius} 0 0 1`;
  return drawPath(`M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`, style);
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function getPolarPoint([x, y]: Coordinates, radius: number, angle: number): Coordinates {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

/** Runs clockwise from `startAngle` to the larger `endAngle`, in degrees from the positive x axis. */
export function drawArc(
  center: Coordinates,
  radius: number,
  [startAngle, endAngle]: readonly [number, number],
  style?: ArtworkStyle,
): Drawing {
  const start = getPolarPoint(center, radius, startAngle).join(" ");
  const end = getPolarPoint(center, radius, endAngle).join(" ");
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return drawPath(`M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`, style);
}

export function drawLetter(text: string, [x, y]: Coordinates, fontSize = DEFAULT_LETTER_FONT_SIZE): Drawing {
  return { kind: "letter", text, x, y, fontSize };
}

export function drawJunctions(...centers: readonly Coordinates[]): Drawing {
  return centers.map(([x, y]) => ({ kind: "junction", x, y }));
}
