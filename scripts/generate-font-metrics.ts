import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { create, type Font } from "fontkit";
import type { FontWeight } from "@/text/measure-text";
import { readSheetFont } from "./sheet-fonts";

const OUTPUT_PATH = join(__dirname, "../src/text/font-metrics.json");

function parseSheetFont(fontWeight: FontWeight): Font {
  const font = create(readSheetFont(fontWeight));
  if ("fonts" in font) throw new Error(`The file for fontWeight "${fontWeight}" is a font collection.`);
  return font;
}

function getAdvanceWidths(font: Font): Record<number, number> {
  const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
  return Object.fromEntries(codePoints.map((codePoint) => [codePoint, font.glyphForCodePoint(codePoint).advanceWidth]));
}

const regularFont = parseSheetFont("regular");
/** Lengths are in font units. Widths are keyed by code point. */
const fontMetrics = {
  unitsPerEm: regularFont.unitsPerEm,
  capHeight: regularFont.capHeight,
  advanceWidths: { regular: getAdvanceWidths(regularFont), bold: getAdvanceWidths(parseSheetFont("bold")) },
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(fontMetrics)}\n`);
