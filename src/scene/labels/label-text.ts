import type { Box, Size } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import { createMeasuredText, type MeasuredText, wrapText } from "@/text/wrap-text";
import { getOrientation } from "../orientation";
import { createSceneText, type TextStyle } from "../scene-text";
import type { SceneItem } from "../types";
import type { OccupiedArea } from "./obstacles";

const DESIGNATOR_STYLE: TextStyle = { kind: "designator", fontSize: 14, fontWeight: "bold", color: "sheetForeground" };
const NOTE_STYLE: TextStyle = { kind: "note", fontSize: 11, fontWeight: "regular", color: "sheetForeground" };

const DESIGNATOR_BASELINE = 11;
const NOTE_LINE_HEIGHT = 13;
const DESCENT = 3;
const WIDE_NOTE_WIDTH = 160;
const NARROW_NOTE_WIDTH = 85;
/** More lines between a designator and its symbol make it read as the designator of another symbol. */
const MAX_SEPARATING_LINE_COUNT = 3;

/** A designator with the lines of its note. */
export interface LabelText extends Size {
  readonly designator: MeasuredText;
  readonly noteLines: readonly MeasuredText[];
}

export interface PlacedLabel {
  readonly symbol: SymbolInstance;
  readonly text: LabelText;
  readonly bounds: Box;
  readonly area: OccupiedArea;
}

function createLabelText(designator: MeasuredText, noteLines: readonly MeasuredText[]): LabelText {
  const width = Math.ceil(noteLines.reduce((maxWidth, line) => Math.max(maxWidth, line.width), designator.width));
  return { designator, noteLines, width, height: DESIGNATOR_BASELINE + noteLines.length * NOTE_LINE_HEIGHT + DESCENT };
}

/** Returns the label with its whole note, then a narrower layout of it if there is one. */
export function layOutFullTexts(symbol: SymbolInstance, note: string): [LabelText, ...LabelText[]] {
  const designator = createMeasuredText(symbol.designator, DESIGNATOR_STYLE);
  const wideText = createLabelText(designator, wrapText(note, NOTE_STYLE, WIDE_NOTE_WIDTH));
  if (wideText.width <= NARROW_NOTE_WIDTH) return [wideText];
  return [wideText, createLabelText(designator, wrapText(note, NOTE_STYLE, NARROW_NOTE_WIDTH))];
}

/**
 * Returns ever shorter forms of `fullText` for a note that would otherwise cover the drawing: its first two lines and
 * an ellipsis, then only an ellipsis. The legend always has the whole note.
 */
export function layOutTruncatedTexts(symbol: SymbolInstance, fullText: LabelText): LabelText[] {
  const [firstLine, secondLine, thirdLine] = fullText.noteLines;
  const texts: LabelText[] = [];
  if (firstLine && secondLine && thirdLine) {
    texts.push(
      createLabelText(fullText.designator, [firstLine, createMeasuredText(`${secondLine.text} …`, NOTE_STYLE)]),
    );
  }
  // The first line of a linked connector is its destination, which the legend lacks.
  if (firstLine && symbol.linkedSymbolId === undefined) {
    texts.push(createLabelText(createMeasuredText(`${symbol.designator} …`, DESIGNATOR_STYLE), []));
  }
  return texts;
}

/** Returns 1 for right-aligned lines left of the symbol, 0.5 for lines centered on it, and otherwise 0. */
function getAlignmentFraction({ symbol, bounds }: PlacedLabel): number {
  if (bounds.x + bounds.width <= symbol.x + getSymbolGeometry(getOrientation(symbol)).bounds.x) return 1;
  return Math.abs(bounds.x + bounds.width / 2 - symbol.x) < 1 ? 0.5 : 0;
}

/** Returns the lines from top to bottom. The designator follows a tall note that is above its symbol. */
function orderLines({ symbol, text: { designator, noteLines }, bounds }: PlacedLabel): MeasuredText[] {
  const isDesignatorLast = noteLines.length > MAX_SEPARATING_LINE_COUNT && bounds.y + bounds.height <= symbol.y;
  return isDesignatorLast ? [...noteLines, designator] : [designator, ...noteLines];
}

export function buildLabelItem(label: PlacedLabel): SceneItem {
  const { symbol, text, bounds } = label;
  const alignmentFraction = getAlignmentFraction(label);
  const texts = orderLines(label).map((line, index) =>
    createSceneText(
      line,
      line === text.designator ? DESIGNATOR_STYLE : NOTE_STYLE,
      bounds.x + (bounds.width - line.width) * alignmentFraction,
      bounds.y + DESIGNATOR_BASELINE + index * NOTE_LINE_HEIGHT,
    ),
  );
  return { bounds, symbolId: symbol.id, paths: [], texts };
}
