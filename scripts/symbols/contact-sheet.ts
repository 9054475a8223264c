import { Resvg } from "@resvg/resvg-js";
import { escape } from "es-toolkit";
import { getBoxCenter } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { ARTWORK_STROKES, JUNCTION_RADIUS } from "@/symbols/strokes";
import {
  type Artwork,
  ARTWORK_STYLES,
  type ArtworkStyle,
  PORT_LABEL_FONT_SIZE,
  type SymbolDefinition,
} from "@/symbols/types";

const FONT_FILES = ["400Regular/RobotoCondensed_400Regular.ttf", "700Bold/RobotoCondensed_700Bold.ttf"].map((file) =>
  require.resolve(`@expo-google-fonts/roboto-condensed/${file}`),
);
const CAP_HEIGHT_RATIO = 0.711;
const PAGE_WIDTH = 1000;
const PAGE_HEIGHT = 800;
const COLUMN_WIDTH = 50;
const CELL_PADDING = 16;
const CAPTION_FONT_SIZE = 9;
const CAPTION_HEIGHT = 14;

export interface ContactSheetOptions {
  readonly labelField: "isoLabel" | "ansiLabel";
  /** Pixels per sheet unit. */
  readonly scale: number;
  readonly hasBounds: boolean;
}

interface Cell extends Point {
  readonly symbol: SymbolDefinition;
  readonly width: number;
  readonly height: number;
}

function formatText(text: string, center: Point, fontSize: number, attributes = ""): string {
  const baseline = center.y + (fontSize * CAP_HEIGHT_RATIO) / 2;
  return `<text x="${center.x}" y="${baseline}" font-size="${fontSize}" ${attributes}>${escape(text)}</text>`;
}

function formatPath(artwork: Artwork, style: ArtworkStyle): string {
  const data = artwork[style];
  if (!data) return "";
  if (style === "solid") return `<path d="${data}"/>`;
  const { width, dashArray } = ARTWORK_STROKES[style];
  const dashes = dashArray?.join(" ") ?? "none";
  return `<path d="${data}" fill="none" stroke="black" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

function formatSymbol({ artwork, bounds, ports }: SymbolDefinition, options: ContactSheetOptions): string {
  const { x, y, width, height } = bounds;
  return [
    options.hasBounds ? `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#eef4ff"/>` : "",
    ...ARTWORK_STYLES.map((style) => formatPath(artwork, style)),
    ...artwork.junctions.map((center) => `<circle cx="${center.x}" cy="${center.y}" r="${JUNCTION_RADIUS}"/>`),
    ...artwork.letters.map((letter) => formatText(letter.text, letter, letter.fontSize, 'font-weight="700"')),
    ...ports.map((port) =>
      port.labelBounds
        ? formatText(port[options.labelField], getBoxCenter(port.labelBounds.horizontal), PORT_LABEL_FONT_SIZE)
        : "",
    ),
  ].join("");
}

function formatCell(cell: Cell, options: ContactSheetOptions): string {
  const symbolCenter = getBoxCenter(cell.symbol.bounds);
  const { x, y } = getBoxCenter(cell);
  const transform = `translate(${x - symbolCenter.x} ${y - CAPTION_HEIGHT / 2 - symbolCenter.y})`;
  const captionCenter = { x, y: cell.y + cell.height - CAPTION_HEIGHT };
  const caption = formatText(cell.symbol.key, captionCenter, CAPTION_FONT_SIZE, 'fill="#1d4ed8"');
  return `<g transform="${transform}">${formatSymbol(cell.symbol, options)}</g>${caption}`;
}

function getCellWidth(symbol: SymbolDefinition): number {
  const contentWidth = Math.max(symbol.bounds.width, symbol.key.length * CAPTION_FONT_SIZE * 0.42);
  return Math.ceil((contentWidth + CELL_PADDING) / COLUMN_WIDTH) * COLUMN_WIDTH;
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

function getRowHeight(row: readonly SymbolDefinition[]): number {
  return Math.max(...row.map((symbol) => symbol.bounds.height)) + 2 * CELL_PADDING + CAPTION_HEIGHT;
}

function layOutCells(rows: readonly (readonly SymbolDefinition[])[]): Cell[] {
  const cells: Cell[] = [];
  let y = 0;
  for (const row of rows) {
    const height = getRowHeight(row);
    let x = 0;
    for (const symbol of row) {
      const width = getCellWidth(symbol);
      cells.push({ symbol, x, y, width, height });
      x += width;
    }
    y += height;
  }
  return cells;
}

function renderPage(cells: readonly Cell[], options: ContactSheetOptions): Buffer {
  const width = Math.max(PAGE_WIDTH, ...cells.map((cell) => cell.x + cell.width));
  const height = Math.max(...cells.map((cell) => cell.y + cell.height));
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`,
    ' font-family="Roboto Condensed" text-anchor="middle" stroke-linejoin="round">',
    ...cells.map((cell) => formatCell(cell, options)),
    "</svg>",
  ].join("");
  const renderer = new Resvg(svg, {
    background: "white",
    fitTo: { mode: "zoom", value: options.scale },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

/** Returns one PNG image per page. */
export function renderContactSheets(symbols: readonly SymbolDefinition[], options: ContactSheetOptions): Buffer[] {
  const rows = splitBySize(symbols, getCellWidth, PAGE_WIDTH);
  return splitBySize(rows, getRowHeight, PAGE_HEIGHT).map((pageRows) => renderPage(layOutCells(pageRows), options));
}
