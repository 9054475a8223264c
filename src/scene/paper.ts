import type { Size } from "@/geometry/box";
import { UNITS_PER_INCH, UNITS_PER_MILLIMETER, UNITS_PER_POINT } from "@/geometry/units";
import type { Paper, PaperSize } from "@/project/types";

const PORTRAIT_SIZES: Record<PaperSize, Size> = {
  A4: { width: 210 * UNITS_PER_MILLIMETER, height: 297 * UNITS_PER_MILLIMETER },
  A3: { width: 297 * UNITS_PER_MILLIMETER, height: 420 * UNITS_PER_MILLIMETER },
  Letter: { width: 8.5 * UNITS_PER_INCH, height: 11 * UNITS_PER_INCH },
  Tabloid: { width: 11 * UNITS_PER_INCH, height: 17 * UNITS_PER_INCH },
};

/** Distance from the edge of the paper to the frame, in paper units. */
export const PAGE_MARGIN = 10 * UNITS_PER_MILLIMETER;

/** Returns the size of the paper in paper units, which equal sheet units at 100% print scale. */
export function getPageSize({ paperSize, orientation }: Paper): Size {
  const { width, height } = PORTRAIT_SIZES[paperSize];
  return orientation === "portrait" ? { width, height } : { width: height, height: width };
}

/** Returns the size to pass to expo-print, which accepts only whole points on Android. */
export function getPageSizeInPoints(paper: Paper): Size {
  const { width, height } = getPageSize(paper);
  return { width: Math.round(width / UNITS_PER_POINT), height: Math.round(height / UNITS_PER_POINT) };
}

/** Returns the size of the frame in paper units. */
export function getFrameSize(paper: Paper): Size {
  const { width, height } = getPageSize(paper);
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}
