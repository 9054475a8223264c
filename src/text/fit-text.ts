import type { Size } from "@/geometry/box";
import { type Font, type MeasuredText, wrapText } from "./wrap-text";

const LINE_HEIGHT_RATIO = 1.1;
const FONT_SIZE_STEP_RATIO = 0.95;

interface FittedText {
  readonly font: Font;
  readonly lineHeight: number;
  readonly lines: readonly MeasuredText[];
}

/** Wraps `text` at the largest font size, up to that of `maxFont`, at which all of it fits in `size`. */
export function fitText(text: string, maxFont: Font, size: Size): FittedText {
  const lines = wrapText(text, maxFont, size.width);
  const lineHeight = maxFont.fontSize * LINE_HEIGHT_RATIO;
  if (lines.length * lineHeight <= size.height && lines.every((line) => line.width <= size.width)) {
    return { font: maxFont, lineHeight, lines };
  }
  return fitText(text, { ...maxFont, fontSize: maxFont.fontSize * FONT_SIZE_STEP_RATIO }, size);
}
