import type { Point } from "@/geometry/point";
import { ARTWORK_STROKES, CONNECTION_STROKES, JUNCTION_RADIUS, type Stroke } from "@/symbols/strokes";
import type { ArtworkStyle, LineType } from "@/symbols/types";
import { formatCircles } from "./path-data";
import type { ScenePath } from "./types";

/** Below this print scale, lines of exact weight on adjacent grid lines would merge. */
const MIN_EXACT_WEIGHT_SCALE = 0.4;

export const MAX_JUNCTION_RADIUS = JUNCTION_RADIUS / MIN_EXACT_WEIGHT_SCALE;

/** Widths are in paper units. */
export const PAGE_STYLES = {
  frame: { width: 2.8, color: "sheetForeground" },
  "table-border": { width: 1.4, color: "sheetForeground" },
  "table-cell": { width: 0.8, color: "sheetForeground" },
  "table-row": { width: 0.4, color: "sheetForegroundSecondary" },
} as const;

/** Returns the factor by which a line widens in sheet units to keep its weight on paper at print scale `scale`. */
export function getLineWeightFactor(scale: number): number {
  return 1 / Math.max(scale, MIN_EXACT_WEIGHT_SCALE);
}

export function scaleStroke(stroke: Stroke, factor: number): Stroke {
  return { width: stroke.width * factor, dashArray: stroke.dashArray?.map((length) => length * factor) };
}

function getArtworkStroke(style: ArtworkStyle, scale: number): Stroke | undefined {
  if (style === "solid") return undefined;
  const factor = getLineWeightFactor(scale);
  // At the full factor, the outline of a small detail such as a spring would fill it in.
  const isOutline = style === "outline" || style === "enclosure";
  return scaleStroke(ARTWORK_STROKES[style], isOutline ? Math.sqrt(factor) : factor);
}

export function createArtworkPath(style: ArtworkStyle, pathData: string, scale: number): ScenePath {
  return { styleName: `symbol-${style}`, pathData, stroke: getArtworkStroke(style, scale), color: "sheetForeground" };
}

export function createConnectionPath(lineType: LineType, pathData: string, scale: number): ScenePath {
  const stroke = scaleStroke(CONNECTION_STROKES[lineType], getLineWeightFactor(scale));
  // A round cap overlaps the stub and hides the antialiasing seam at a port. It would lengthen dashes.
  const lineCap = stroke.dashArray ? undefined : "round";
  return { styleName: `connection-${lineType}`, pathData, stroke, lineCap, color: "sheetForeground" };
}

/** Returns one path with a dot at each of `centers`. */
export function createJunctionPath(styleName: string, centers: readonly Point[], scale: number): ScenePath {
  const radius = JUNCTION_RADIUS * getLineWeightFactor(scale);
  return { styleName, pathData: formatCircles(centers, radius), color: "sheetForeground" };
}

/** Returns a path of the frame, legend or title block. It has the same width on paper at every print scale. */
export function createPagePath(styleName: keyof typeof PAGE_STYLES, pathData: string, scale: number): ScenePath {
  const { width, color } = PAGE_STYLES[styleName];
  return { styleName, pathData, stroke: { width: width / scale }, color };
}
