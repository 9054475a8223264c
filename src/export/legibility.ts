import { UNITS_PER_POINT } from "@/geometry/units";
import type { Scene } from "@/scene/types";

/** In points on paper. */
export const MIN_LEGIBLE_PRINT_SIZE = 5;

export function hasIllegibleText({ items, scale }: Scene): boolean {
  const minFontSize = (MIN_LEGIBLE_PRINT_SIZE * UNITS_PER_POINT) / scale;
  return items.some((item) => item.texts.some((text) => text.fontSize < minFontSize));
}
