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
const WIDE_NOTE_WIDTH = 160;
const NARROW_NOTE_WIDTH = 85;

/** A designator above the lines of its note. */
export interface LabelText extends Size {
  readonly variant: "wide" | "narrow" | "abbreviated";
  readonly designator: MeasuredText;
  readonly noteLines: readonly MeasuredText[];
}

export interface PlacedLabel {
  readonly symbol: SymbolInstance;
  readonly text: LabelText;
  readonly bounds: Box;
}

function createLabelText(
  variant: LabelText["variant"],
  designator: MeasuredText,
  noteLines: readonly MeasuredText[],
): LabelText {
  const width = Math.ceil(noteLines.reduce((maxWidth, line) => Math.max(maxWidth, line.width), designator.width));
  return {
    variant,
    designator,
    noteLines,
    width,
    height: DESIGNATOR_BASELINE + noteLines.length * NOTE_LINE_HEIGHT + DESCENT,
  };
}

/**
 * Returns the layouts of a label in order of preference: wide, narrow and abbreviated.
 * The last is for a note that would otherwise cover the drawing; the legend always has the whole note.
 */
export function layOutLabelTexts(designatorText: string, note: string): LabelText[] {
  const designator = createMeasuredText(designatorText, DESIGNATOR_STYLE);
  const paragraphs = measureParagraphs(note, NOTE_STYLE);
  const wideText = createLabelText("wide", designator, wrapParagraphs(paragraphs, NOTE_STYLE, WIDE_NOTE_WIDTH));
  const texts = [wideText];

  const narrowLines = wrapParagraphs(paragraphs, NOTE_STYLE, NARROW_NOTE_WIDTH);
  if (wideText.width > NARROW_NOTE_WIDTH) texts.push(createLabelText("narrow", designator, narrowLines));

  const [firstLine, secondLine, thirdLine] = narrowLines;
  if (firstLine && secondLine && thirdLine) {
    const abbreviatedLines = [firstLine, createMeasuredText(`${secondLine.text} …`, NOTE_STYLE)];
    texts.push(createLabelText("abbreviated", designator, abbreviatedLines));
  }
  return texts;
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
