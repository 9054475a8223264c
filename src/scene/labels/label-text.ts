import { uniqBy } from "es-toolkit";
import type { Box, Size } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import { createMeasuredText, type MeasuredText, measureParagraphs, wrapParagraphs } from "@/text/wrap-text";
import { createSceneText, type TextStyle } from "../scene-text";
import type { SceneItem } from "../types";

const DESIGNATOR_STYLE: TextStyle = { kind: "designator", fontSize: 14, fontWeight: "bold", color: "sheetForeground" };
const NOTE_STYLE: TextStyle = { kind: "note", fontSize: 11, fontWeight: "regular", color: "sheetForeground" };

const DESIGNATOR_BASELINE = 11;
const NOTE_LINE_HEIGHT = 13;
const DESCENT = 3;
/** The preferred width, then a narrower one for a crowded area. */
const NOTE_WRAP_WIDTHS = [160, 80];

/** A designator above the lines of its note. */
export interface LabelText extends Size {
  readonly designator: MeasuredText;
  readonly noteLines: readonly MeasuredText[];
}

export interface PlacedLabel {
  readonly symbol: SymbolInstance;
  readonly text: LabelText;
  readonly bounds: Box;
}

/** Returns each distinct way to wrap a label, the preferred one first. */
export function layOutLabelTexts(designatorText: string, note: string): LabelText[] {
  const designator = createMeasuredText(designatorText, DESIGNATOR_STYLE);
  const paragraphs = measureParagraphs(note, NOTE_STYLE);
  const texts = NOTE_WRAP_WIDTHS.map((wrapWidth) => {
    const noteLines = wrapParagraphs(paragraphs, NOTE_STYLE, wrapWidth);
    const width = Math.ceil(Math.max(designator.width, ...noteLines.map((line) => line.width)));
    return {
      designator,
      noteLines,
      width,
      height: DESIGNATOR_BASELINE + noteLines.length * NOTE_LINE_HEIGHT + DESCENT,
    };
  });
  return uniqBy(texts, (text) => text.width);
}

/** Returns 1 for right-aligned lines left of the symbol, 0.5 for lines centered on it, and otherwise 0. */
function getAlignmentFraction({ symbol, bounds }: PlacedLabel): number {
  if (bounds.x + bounds.width <= getSymbolGeometry(symbol).bounds.x) return 1;
  return Math.abs(bounds.x + bounds.width / 2 - symbol.x) < 1 ? 0.5 : 0;
}

export function buildLabelItem(label: PlacedLabel): SceneItem {
  const { symbol, text, bounds } = label;
  const alignmentFraction = getAlignmentFraction(label);
  const texts = [text.designator, ...text.noteLines].map((line, index) =>
    createSceneText(
      line,
      index === 0 ? DESIGNATOR_STYLE : NOTE_STYLE,
      bounds.x + (bounds.width - line.width) * alignmentFraction,
      bounds.y + DESIGNATOR_BASELINE + index * NOTE_LINE_HEIGHT,
    ),
  );
  return { bounds, symbolId: symbol.id, paths: [], texts };
}
