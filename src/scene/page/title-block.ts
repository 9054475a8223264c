import type { Box, Size } from "@/geometry/box";
import { UNITS_PER_MILLIMETER } from "@/geometry/units";
import { CONVENTION_NAMES, type Project, type Sheet } from "@/project/types";
import { fitText } from "@/text/fit-text";
import { createMeasuredText, type Font } from "@/text/wrap-text";
import { createPagePath } from "../path-styles";
import { createSceneText, getCenteredBaseline, type TextStyle } from "../scene-text";
import type { SceneItem, SceneText } from "../types";
import { mapBoxToSheet, mapTextToSheet } from "./local-transform";
import { formatLeftAndTopEdges } from "./table-edges";

// Lengths in this module are in paper units, from the top-left corner of the title block.

export const TITLE_BLOCK_SIZE: Size = { width: 90 * UNITS_PER_MILLIMETER, height: 35 * UNITS_PER_MILLIMETER };

const CAPTION_STYLE: TextStyle = {
  kind: "titleBlock",
  fontSize: 8,
  fontWeight: "regular",
  color: "sheetForegroundSecondary",
};
const VALUE_FONT: Font = { fontSize: 13, fontWeight: "bold" };
const JOB_NAME_FONT: Font = { fontSize: 19, fontWeight: "bold" };

const HORIZONTAL_PADDING = 7;
const CAPTION_BASELINE = 10;
const VALUE_TOP = 11;
const BOTTOM_PADDING = 3;

interface TitleBlockCell {
  readonly caption: string;
  readonly value: string;
  readonly bounds: Box;
  readonly maxFont?: Font;
}

function formatSheetTitle({ title, symbols }: Sheet): string {
  return symbols.length === 0 ? `${title} (blank)` : title;
}

export function listTitleBlockCells(project: Project, sheet: Sheet): TitleBlockCell[] {
  const { jobName, jobNumber, customer, drawnBy, date, revision } = project.titleBlock;
  const paperName = `${project.paperSize} ${project.orientation}`.toUpperCase();
  const sheetPosition = `Sheet ${project.sheets.indexOf(sheet) + 1} of ${project.sheets.length}`;
  const conventionName = CONVENTION_NAMES[project.convention];
  return [
    { caption: "JOB NAME", value: jobName, bounds: { x: 0, y: 0, width: 360, height: 40 }, maxFont: JOB_NAME_FONT },
    { caption: "SHEET TITLE", value: formatSheetTitle(sheet), bounds: { x: 0, y: 40, width: 260, height: 33 } },
    { caption: "JOB NO.", value: jobNumber, bounds: { x: 260, y: 40, width: 100, height: 33 } },
    { caption: "CUSTOMER", value: customer, bounds: { x: 0, y: 73, width: 260, height: 33 } },
    { caption: "STANDARD", value: conventionName, bounds: { x: 260, y: 73, width: 100, height: 33 } },
    { caption: "DRAWN BY", value: drawnBy, bounds: { x: 0, y: 106, width: 140, height: 34 } },
    { caption: "DATE", value: date, bounds: { x: 140, y: 106, width: 78, height: 34 } },
    { caption: "REV", value: revision, bounds: { x: 218, y: 106, width: 42, height: 34 } },
    { caption: paperName, value: sheetPosition, bounds: { x: 260, y: 106, width: 100, height: 34 } },
  ];
}

function layOutCell({ caption, value, bounds, maxFont = VALUE_FONT }: TitleBlockCell): SceneText[] {
  const x = bounds.x + HORIZONTAL_PADDING;
  const size = { width: bounds.width - 2 * HORIZONTAL_PADDING, height: bounds.height - VALUE_TOP - BOTTOM_PADDING };
  const { font, lineHeight, lines } = fitText(value, maxFont, size);
  const valueStyle: TextStyle = { ...font, kind: "titleBlock", color: "sheetForeground" };
  const firstCenterY = bounds.y + VALUE_TOP + (size.height - (lines.length - 1) * lineHeight) / 2;
  return [
    createSceneText(createMeasuredText(caption, CAPTION_STYLE), CAPTION_STYLE, x, bounds.y + CAPTION_BASELINE),
    ...lines.map((line, index) =>
      createSceneText(line, valueStyle, x, getCenteredBaseline(firstCenterY + index * lineHeight, font.fontSize)),
    ),
  ];
}

/** `bounds` is in sheet units. */
export function buildTitleBlockItem(cells: readonly TitleBlockCell[], bounds: Box, scale: number): SceneItem {
  const transform = { x: bounds.x, y: bounds.y, factor: 1 / scale };
  const cellEdges = cells.map((cell) => formatLeftAndTopEdges(mapBoxToSheet(cell.bounds, transform)));
  return {
    bounds,
    paths: [
      createPagePath("table-cell", cellEdges.join(""), scale),
      createPagePath("table-border", formatLeftAndTopEdges(bounds), scale),
    ],
    texts: cells.flatMap(layOutCell).map((text) => mapTextToSheet(text, transform)),
  };
}
