import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import type { Stroke } from "@/symbols/strokes";
import type { FontWeight } from "@/text/measure-text";

// Every coordinate and length in a scene is in sheet units.

export type SceneColor = "sheetForeground" | "sheetForegroundSecondary";

export interface ScenePath {
  /** Paths of one scene with equal `styleName` have equal `stroke` and `color`, so a renderer may merge them. */
  readonly styleName: string;
  readonly pathData: string;
  /** Absent on a filled path. */
  readonly stroke?: Stroke;
  /** Absent for butt caps. Joins are always round. */
  readonly lineCap?: "round";
  readonly color: SceneColor;
}

/** One line of upright text. (x, y) is the left end of its baseline. */
export interface SceneText extends Point {
  readonly kind: "designator" | "note" | "portLabel" | "letter" | "legend" | "titleBlock";
  readonly text: string;
  readonly fontSize: number;
  readonly fontWeight: FontWeight;
  /** Number of leading UTF-16 code units that are bold whatever `fontWeight` is. */
  readonly boldPrefixLength?: number;
  /** Measured advance width. */
  readonly width: number;
  readonly color: SceneColor;
}

/** The unit of culling: a symbol, a label, a net, a legend row, the title block or the frame. */
export interface SceneItem {
  readonly bounds: Box;
  /** Set on a symbol's artwork and on its labels. */
  readonly symbolId?: string;
  /** Set on the lines and junction dots of a net. */
  readonly connectionIds?: readonly string[];
  readonly paths: readonly ScenePath[];
  readonly texts: readonly SceneText[];
}

/** A designator with its note. */
export interface SceneLabel {
  readonly symbolId: string;
  readonly bounds: Box;
}

/** One sheet as it prints. The canvas, thumbnails, preview, PNG and PDF all draw `items`. */
export interface Scene {
  /** Print scale, at most 1. */
  readonly scale: number;
  /** The whole paper, including the margin. */
  readonly page: Box;
  readonly frame: Box;
  readonly legend: Box;
  readonly titleBlock: Box;
  /** Encloses all symbols, lines and labels. Absent on a sheet with no symbols. */
  readonly drawingBounds?: Box;
  readonly items: readonly SceneItem[];
  readonly labels: readonly SceneLabel[];
}
