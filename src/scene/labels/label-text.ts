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

/** Returns the first two lines of the note with an ellipsis, or undefined when the note has no more lines. */
export function truncateNote({ designator, noteLines }: LabelText): LabelText | undefined {
  const [firstLine, secondLine, thirdLine] = noteLines;
  if (!firstLine || !secondLine || !thirdLine) return undefined;
  return createLabelText(designator, [firstLine, createMeasuredText(`${secondLine.text} …`, NOTE_STYLE)]);
}

/** Returns the designator with an ellipsis in place of the note, or undefined when there is no note to omit. */
export function omitNote(symbol: SymbolInstance, { noteLines }: LabelText): LabelText | undefined {
  // The first line of a linked connector is its destination, which the legend lacks.
  if (noteLines.length === 0 || symbol.linkedSymbolId !== undefined) return undefined;
  return createLabelText(createMeasuredText(`${symbol.designator} …`, DESIGNATOR_STYLE), []);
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
