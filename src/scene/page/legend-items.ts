import { range } from "es-toolkit";
import type { Box } from "@/geometry/box";
import { createMeasuredText } from "@/text/wrap-text";
import { createPagePath, PAGE_STYLES } from "../path-styles";
import { createSceneText, getCenteredBaseline, type TextStyle } from "../scene-text";
import type { SceneItem } from "../types";
import { LEGEND_HEADER_HEIGHT, type LegendCell, type LegendLayout } from "./legend-layout";
import { buildLegendRowTexts, LEGEND_HORIZONTAL_PADDING, LEGEND_LINE_HEIGHT } from "./legend-row-text";
import { type LocalTransform, mapBoxToSheet, mapTextToSheet } from "./local-transform";
import { formatBottomEdge, formatLeftAndBottomEdges, formatLeftAndTopEdges } from "./table-edges";

const HEADER_STYLE: TextStyle = { kind: "legend", fontSize: 12, fontWeight: "bold", color: "sheetForeground" };
const HEADER_TEXT = createSceneText(
  createMeasuredText("LEGEND", HEADER_STYLE),
  HEADER_STYLE,
  LEGEND_HORIZONTAL_PADDING,
  getCenteredBaseline((PAGE_STYLES.frame.width + LEGEND_HEADER_HEIGHT) / 2, HEADER_STYLE.fontSize),
);

function buildBorderItem(columnCount: number, bounds: Box, scale: number): SceneItem {
  const headerHeight = LEGEND_HEADER_HEIGHT / scale;
  const width = bounds.width / columnCount;
  const columnEdges = range(columnCount).map((index) =>
    formatLeftAndTopEdges({
      x: bounds.x + index * width,
      y: bounds.y + headerHeight,
      width,
      height: bounds.height - headerHeight,
    }),
  );
  return {
    bounds,
    paths: [
      createPagePath("table-cell", columnEdges.join(""), scale),
      createPagePath("table-border", formatLeftAndBottomEdges(bounds), scale),
    ],
    texts: [mapTextToSheet(HEADER_TEXT, { x: bounds.x, y: bounds.y, factor: 1 / scale })],
  };
}

function buildRowItem(cell: LegendCell, transform: LocalTransform): SceneItem {
  const bounds = mapBoxToSheet(cell.bounds, transform);
  const padding = (cell.bounds.height - cell.row.lineCount * LEGEND_LINE_HEIGHT) / 2;
  const lineTransform = { x: bounds.x, y: bounds.y + padding * transform.factor, factor: transform.factor };
  return {
    bounds,
    // The rule thins with the font.
    paths: [createPagePath("table-row", formatBottomEdge(bounds), 1 / transform.factor)],
    texts: buildLegendRowTexts(cell.row, lineTransform),
  };
}

/** `bounds` is in sheet units. */
export function buildLegendItems(layout: LegendLayout, bounds: Box, scale: number): SceneItem[] {
  const transform = { x: bounds.x, y: bounds.y + LEGEND_HEADER_HEIGHT / scale, factor: layout.fontScale / scale };
  const rowItems = layout.cells.map((cell) => buildRowItem(cell, transform));
  return [buildBorderItem(layout.columnCount, bounds, scale), ...rowItems];
}
