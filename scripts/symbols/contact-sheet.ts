import { Resvg } from "@resvg/resvg-js";
import { sumBy } from "es-toolkit";
import { formatSceneSvg } from "@/export/scene-svg";
import { type Box, getBoxCenter } from "@/geometry/box";
import type { Rotation } from "@/geometry/placement";
import { subtractPoints } from "@/geometry/point";
import { getSymbolGeometry, type SymbolPlacement } from "@/project/symbol-geometry";
import type { Convention } from "@/project/types";
import { createSceneText, type TextStyle } from "@/scene/scene-text";
import { buildSymbolItem } from "@/scene/symbol-item";
import type { SceneItem } from "@/scene/types";
import { createMeasuredText } from "@/text/wrap-text";
import { getSheetFontPath } from "../sheet-fonts";

const PAGE_WIDTH = 1000;
const PAGE_HEIGHT = 800;
const COLUMN_WIDTH = 50;
const CELL_PADDING = 16;
const CAPTION_HEIGHT = 14;
const CAPTION_STYLE: TextStyle = { kind: "note", fontSize: 9, fontWeight: "regular", color: "sheetForeground" };

export interface ContactSheetOptions {
  readonly convention: Convention;
  readonly rotation: Rotation;
  /** Pixels per sheet unit. */
  readonly scale: number;
}

type Row = readonly SymbolPlacement[];

function getCellWidth(symbol: SymbolPlacement): number {
  const captionWidth = createMeasuredText(symbol.defKey, CAPTION_STYLE).width;
  const contentWidth = Math.max(getSymbolGeometry(symbol).bounds.width, captionWidth);
  return Math.ceil((contentWidth + CELL_PADDING) / COLUMN_WIDTH) * COLUMN_WIDTH;
}

function getRowHeight(row: Row): number {
  return Math.max(...row.map((symbol) => getSymbolGeometry(symbol).bounds.height)) + 2 * CELL_PADDING + CAPTION_HEIGHT;
}

/** Splits `items` into consecutive groups whose sizes total at most `limit`. A larger item has its own group. */
function splitBySize<Item>(items: readonly Item[], getSize: (item: Item) => number, limit: number): Item[][] {
  const groups: Item[][] = [];
  let total = Infinity;
  for (const item of items) {
    if (total + getSize(item) > limit) {
      groups.push([]);
      total = 0;
    }
    groups.at(-1)?.push(item);
    total += getSize(item);
  }
  return groups;
}

function buildCellItem(symbol: SymbolPlacement, cell: Box, convention: Convention): SceneItem {
  const center = getBoxCenter({ ...cell, height: cell.height - CAPTION_HEIGHT });
  const position = subtractPoints(center, getBoxCenter(getSymbolGeometry(symbol).bounds));
  const { paths, texts } = buildSymbolItem({ ...symbol, ...position }, convention, 1);
  const line = createMeasuredText(symbol.defKey, CAPTION_STYLE);
  const caption = createSceneText(
    line,
    CAPTION_STYLE,
    center.x - line.width / 2,
    cell.y + cell.height - CAPTION_HEIGHT,
  );
  return { bounds: cell, paths, texts: [...texts, caption] };
}

function buildPageItems(rows: readonly Row[], convention: Convention): SceneItem[] {
  return rows.flatMap((row, rowIndex) => {
    const y = sumBy(rows.slice(0, rowIndex), getRowHeight);
    return row.map((symbol, columnIndex) => {
      const x = sumBy(row.slice(0, columnIndex), getCellWidth);
      return buildCellItem(symbol, { x, y, width: getCellWidth(symbol), height: getRowHeight(row) }, convention);
    });
  });
}

function renderPage(rows: readonly Row[], { convention, scale }: ContactSheetOptions): Buffer {
  const width = Math.max(PAGE_WIDTH, ...rows.map((row) => sumBy(row, getCellWidth)));
  const viewBox = { x: 0, y: 0, width, height: sumBy(rows, getRowHeight) };
  const renderer = new Resvg(formatSceneSvg({ items: buildPageItems(rows, convention) }, viewBox), {
    background: "white",
    fitTo: { mode: "zoom", value: scale },
    font: {
      fontFiles: [getSheetFontPath("regular"), getSheetFontPath("bold")],
      loadSystemFonts: false,
      defaultFontFamily: "Roboto Condensed",
    },
  });
  return renderer.render().asPng();
}

/** Draws the symbols as a sheet prints them, captioned with their keys. Returns one PNG image per page. */
export function renderContactSheets(keys: readonly string[], options: ContactSheetOptions): Buffer[] {
  const symbols = keys.map((defKey) => ({ defKey, x: 0, y: 0, rotation: options.rotation }));
  const rows = splitBySize(symbols, getCellWidth, PAGE_WIDTH);
  return splitBySize(rows, getRowHeight, PAGE_HEIGHT).map((pageRows) => renderPage(pageRows, options));
}
