import type { Size } from "@/geometry/box";
import { UNITS_PER_INCH } from "@/geometry/units";
import type { Paper } from "@/project/types";
import { getPageSize } from "@/scene/paper";

export const PNG_SCALES = [1, 2] as const;
export type PngScale = (typeof PNG_SCALES)[number];

/** At 2×, the largest paper is a 43 MB bitmap, which is within Android's drawing limit. */
const PIXELS_PER_INCH = 120;

/** The result is in pixels and does not depend on the device. */
export function getPngSize(paper: Paper, scale: PngScale): Size {
  const { width, height } = getPageSize(paper);
  const pixelsPerUnit = (scale * PIXELS_PER_INCH) / UNITS_PER_INCH;
  return { width: Math.round(width * pixelsPerUnit), height: Math.round(height * pixelsPerUnit) };
}
