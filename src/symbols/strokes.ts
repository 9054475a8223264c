import type { ArtworkStyle, LineType } from "./types";

/** Width and dash pattern in sheet units at 100% print scale. */
export interface Stroke {
  readonly width: number;
  readonly dashArray?: readonly number[];
}

export const ARTWORK_STROKES: Record<Exclude<ArtworkStyle, "solid">, Stroke> = {
  outline: { width: 1.4 },
  working: { width: 2 },
  pilot: { width: 1.4, dashArray: [6, 3] },
  drain: { width: 1.4, dashArray: [3, 3] },
  enclosure: { width: 1, dashArray: [16, 3, 2, 3] },
};

/** Lines between symbols: 0.5 mm solid, 0.35 mm long dash and 0.35 mm short dash. */
export const CONNECTION_STROKES: Record<LineType, Stroke> = {
  working: { width: 2 },
  pilot: { width: 1.4, dashArray: [16, 5] },
  drain: { width: 1.4, dashArray: [4, 4] },
};

export const JUNCTION_RADIUS = 3;
