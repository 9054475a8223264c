import { memoize } from "es-toolkit";
import fontMetrics from "./font-metrics.json";

export type FontWeight = "regular" | "bold";

/** The font size in font units. */
export const UNITS_PER_EM = fontMetrics.unitsPerEm;

/** Height of a capital letter of the sheet font, as a fraction of the font size. */
export const CAP_HEIGHT_RATIO = fontMetrics.capHeight / UNITS_PER_EM;

const ADVANCE_WIDTHS: Record<FontWeight, Partial<Record<number, number>>> = fontMetrics.advanceWidths;

const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}\p{Emoji_Modifier}]/u;
const PICTOGRAPH_PATTERN = /\p{Extended_Pictographic}/u;
/** Alphabetic scripts precede this code point. Symbols and East Asian scripts follow it. */
const FIRST_FULL_WIDTH_CODE_POINT = 0x2000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Returns the width in ems of a character that the sheet font lacks and a system font draws. */
const estimateFallbackWidth = memoize((codePoint: number): number => {
  const character = String.fromCodePoint(codePoint);
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  if (PICTOGRAPH_PATTERN.test(character)) return 1.25;
  return codePoint < FIRST_FULL_WIDTH_CODE_POINT ? 0.6 : 1;
});

/** Returns the width of one line in the sheet font, without kerning, in font units. */
export function getAdvanceWidth(text: string, fontWeight: FontWeight): number {
  const advanceWidths = ADVANCE_WIDTHS[fontWeight];
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index) ?? 0;
    if (codePoint > MAX_SINGLE_UNIT_CODE_POINT) index++;
    width += advanceWidths[codePoint] ?? estimateFallbackWidth(codePoint) * UNITS_PER_EM;
  }
  return width;
}

/** Returns the width of one line in the unit of `fontSize`. */
export function measureText(text: string, fontSize: number, fontWeight: FontWeight): number {
  return (getAdvanceWidth(text, fontWeight) * fontSize) / UNITS_PER_EM;
}
