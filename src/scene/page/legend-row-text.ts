import { memoize } from "es-toolkit";
import type { LegendRow } from "@/project/legend-rows";
import { measureText } from "@/text/measure-text";
import { createMeasuredText, type MeasuredText, wrapText } from "@/text/wrap-text";
import type { TextStyle } from "../scene-text";
import type { SceneText } from "../types";
import type { LocalTransform } from "./local-transform";

// Lengths in this module are in legend units, which equal paper units until the legend reduces its font size.

const NAME_STYLE: TextStyle = { kind: "legend", fontSize: 12, fontWeight: "regular", color: "sheetForeground" };
const NOTE_STYLE: TextStyle = { ...NAME_STYLE, fontSize: 11, color: "sheetForegroundSecondary" };

const NAME_SEPARATOR = createMeasuredText(" – ", NAME_STYLE);
const BASELINE = 11;

export const LEGEND_LINE_HEIGHT = 14;
export const LEGEND_HORIZONTAL_PADDING = 10;

/** The first line reads "P1 – pump". Further lines of the name and the note are aligned with the name. */
export interface WrappedLegendRow {
  readonly designator: string;
  /** Width of the designator and NAME_SEPARATOR. */
  readonly indent: number;
  readonly nameLines: readonly MeasuredText[];
  readonly noteLines: readonly MeasuredText[];
  readonly lineCount: number;
}

export type WrapLegendRow = (columnWidth: number) => WrappedLegendRow;

/** The returned function caches its result for each `columnWidth`. */
export function createLegendRowWrapper({ designator, name, note }: LegendRow): WrapLegendRow {
  const indent = measureText(designator, NAME_STYLE.fontSize, "bold") + NAME_SEPARATOR.width;
  return memoize((columnWidth: number) => {
    const maxWidth = columnWidth - 2 * LEGEND_HORIZONTAL_PADDING - indent;
    const nameLines = wrapText(name, NAME_STYLE, maxWidth);
    const noteLines = wrapText(note, NOTE_STYLE, maxWidth);
    return { designator, indent, nameLines, noteLines, lineCount: nameLines.length + noteLines.length };
  });
}

/** The origin of `transform` is the top-left corner of the row's first line. */
export function buildLegendRowTexts(row: WrappedLegendRow, { x, y, factor }: LocalTransform): SceneText[] {
  const { designator, indent, nameLines, noteLines } = row;
  return nameLines.concat(noteLines).map(({ text, width }, index) => {
    const { kind, fontSize, fontWeight, color } = index < nameLines.length ? NAME_STYLE : NOTE_STYLE;
    const hasDesignator = index === 0;
    return {
      kind,
      text: hasDesignator ? designator + NAME_SEPARATOR.text + text : text,
      width: (hasDesignator ? indent + width : width) * factor,
      x: x + (LEGEND_HORIZONTAL_PADDING + (hasDesignator ? 0 : indent)) * factor,
      y: y + (BASELINE + index * LEGEND_LINE_HEIGHT) * factor,
      fontSize: fontSize * factor,
      fontWeight,
      color,
      boldPrefixLength: hasDesignator ? designator.length : undefined,
    };
  });
}
