import { memoize } from "es-toolkit";
import { measureText } from "@/text/measure-text";
import { type MeasuredText, measureParagraphs, wrapParagraphs } from "@/text/wrap-text";
import { createSceneText, type TextStyle } from "../scene-text";
import type { SceneText } from "../types";

// Lengths in this module are in legend units, which equal paper units until the legend reduces its font size.

const NAME_STYLE: TextStyle = { kind: "legend", fontSize: 12, fontWeight: "regular", color: "sheetForeground" };
const NOTE_STYLE: TextStyle = { ...NAME_STYLE, fontSize: 11, color: "sheetForegroundSecondary" };

const NAME_SEPARATOR = " – ";
const BASELINE = 11;

export const LEGEND_LINE_HEIGHT = 14;
export const LEGEND_HORIZONTAL_PADDING = 10;

// Holds at most one entry per symbol definition.
const measureName = memoize((name: string) => measureParagraphs(name, NAME_STYLE));

/** Returns the lines of one row in a column of `columnWidth`, relative to the top-left corner of its first line. */
export type WrapLegendRow = (columnWidth: number) => readonly SceneText[];

/** The first line reads "P1 – pump". Further lines of the name and the note are aligned with the name. */
export function createLegendRowWrapper(designator: string, name: string, note: string): WrapLegendRow {
  const nameParagraphs = measureName(name);
  const noteParagraphs = measureParagraphs(note, NOTE_STYLE);
  const indent =
    measureText(designator, NAME_STYLE.fontSize, "bold") + measureText(NAME_SEPARATOR, NAME_STYLE.fontSize, "regular");

  function createLine(line: MeasuredText, style: TextStyle, index: number): SceneText {
    const baselineY = BASELINE + index * LEGEND_LINE_HEIGHT;
    if (index > 0) return createSceneText(line, style, LEGEND_HORIZONTAL_PADDING + indent, baselineY);
    const firstLine = { text: designator + NAME_SEPARATOR + line.text, width: indent + line.width };
    return {
      ...createSceneText(firstLine, style, LEGEND_HORIZONTAL_PADDING, baselineY),
      boldPrefixLength: designator.length,
    };
  }

  function wrapRow(columnWidth: number): SceneText[] {
    const maxWidth = columnWidth - 2 * LEGEND_HORIZONTAL_PADDING - indent;
    const nameLines = wrapParagraphs(nameParagraphs, NAME_STYLE, maxWidth);
    const lines = nameLines.concat(wrapParagraphs(noteParagraphs, NOTE_STYLE, maxWidth));
    return lines.map((line, index) => createLine(line, index < nameLines.length ? NAME_STYLE : NOTE_STYLE, index));
  }

  return memoize(wrapRow);
}
