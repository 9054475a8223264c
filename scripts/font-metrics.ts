import { create, type Font } from "fontkit";
import type { FontWeight } from "@/text/measure-text";
import { readSheetFont } from "./sheet-fonts";

function parseSheetFont(fontWeight: FontWeight): Font {
  const font = create(readSheetFont(fontWeight));
  if ("fonts" in font) throw new Error(`The file for fontWeight "${fontWeight}" is a font collection.`);
  return font;
}

function getAdvanceWidths(font: Font): Record<number, number> {
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return Object.fromEntries(codePoints.map((codePoint) => [codePoint, font.glyphForCodePoint(codePoint).advanceWidth]));
}

/** Returns the contents of src/text/font-metrics.json. Lengths are in font units; widths are keyed by code point. */
export function buildFontMetrics() {
  const regularFont = parseSheetFont("regular");
  return {
    unitsPerEm: regularFont.unitsPerEm,
    capHeight: regularFont.capHeight,
    advanceWidths: { regular: getAdvanceWidths(regularFont), bold: getAdvanceWidths(parseSheetFont("bold")) },
  };
}
