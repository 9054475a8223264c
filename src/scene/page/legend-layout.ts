import { memoize, sumBy } from "es-toolkit";
import type { Box, Size } from "@/geometry/box";
import { LEGEND_LINE_HEIGHT, type WrapLegendRow, type WrappedLegendRow } from "./legend-row-text";
import { TITLE_BLOCK_SIZE } from "./title-block";

const MAX_FRAME_WIDTH_FRACTION = 0.4;
/** In paper units. */
export const LEGEND_HEADER_HEIGHT = 26;

// These lengths are in legend units.
const MAX_COLUMN_WIDTH = TITLE_BLOCK_SIZE.width;
const MIN_COLUMN_WIDTH = 200;
/** Rows wrap at one of few widths, so that their cached lines serve most layouts. Ordered widest first. */
const WRAP_WIDTHS = [MAX_COLUMN_WIDTH, 280, MIN_COLUMN_WIDTH];
const REGULAR_ROW_PADDING = 5;
const COMPACT_ROW_PADDING = 2;

const FONT_SCALE_STEP_RATIO = 0.95;

export interface LegendCell {
  /** In legend units, from the bottom-left corner of the header. */
  readonly bounds: Box;
  readonly row: WrappedLegendRow;
}

/** `width` and `height` are in paper units and include the header. */
export interface LegendLayout extends Size {
  /** Paper units per legend unit, at most 1. */
  readonly fontScale: number;
  readonly columnCount: number;
  readonly cells: readonly LegendCell[];
}

interface LegendFormat {
  readonly fontScale: number;
  readonly columnCount: number;
  readonly rowPadding: number;
}

interface WrappedRows {
  readonly rows: readonly WrappedLegendRow[];
  readonly lineCount: number;
}

interface LegendContents {
  readonly rowCount: number;
  readonly wrapRows: (wrapWidth: number) => WrappedRows;
}

/** Yields formats in order of preference: one column, then more columns, then ever smaller fonts. */
function* generateFormats(maxWidth: number): Generator<LegendFormat, never> {
  for (let columnCount = 1; columnCount * MIN_COLUMN_WIDTH <= maxWidth; columnCount++) {
    yield { fontScale: 1, columnCount, rowPadding: REGULAR_ROW_PADDING };
    yield { fontScale: 1, columnCount, rowPadding: COMPACT_ROW_PADDING };
  }
  for (let fontScale = FONT_SCALE_STEP_RATIO; ; fontScale *= FONT_SCALE_STEP_RATIO) {
    for (const wrapWidth of WRAP_WIDTHS) {
      const columnCount = Math.floor(maxWidth / fontScale / wrapWidth);
      if (columnCount > 0) yield { fontScale, columnCount, rowPadding: COMPACT_ROW_PADDING };
    }
  }
}

/** Fills columns from top to bottom. Returns undefined when the rows need more than `maxSize`. */
function layOutColumns(contents: LegendContents, format: LegendFormat, maxSize: Size): LegendLayout | undefined {
  const { fontScale, columnCount, rowPadding } = format;
  const width = Math.min(maxSize.width, columnCount * MAX_COLUMN_WIDTH);
  const columnWidth = width / fontScale / columnCount;
  const maxColumnHeight = (maxSize.height - LEGEND_HEADER_HEIGHT) / fontScale;
  const getHeight = (lineCount: number, rowCount: number) => lineCount * LEGEND_LINE_HEIGHT + rowCount * 2 * rowPadding;
  // Each row has at least one line, which rejects most formats before any text is wrapped.
  if (getHeight(contents.rowCount, contents.rowCount) / columnCount > maxColumnHeight) return undefined;

  const { rows, lineCount } = contents.wrapRows(WRAP_WIDTHS.find((value) => value <= columnWidth) ?? MIN_COLUMN_WIDTH);
  const meanColumnHeight = getHeight(lineCount, rows.length) / columnCount;
  if (meanColumnHeight > maxColumnHeight) return undefined;

  const cells: LegendCell[] = [];
  let columnIndex = 0;
  let y = 0;
  let bottom = 0;
  for (const row of rows) {
    const height = getHeight(row.lineCount, 1);
    // Ending a column at the mean height balances the columns.
    if (y >= meanColumnHeight || y + height > maxColumnHeight) {
      columnIndex++;
      y = 0;
    }
    if (columnIndex === columnCount || height > maxColumnHeight) return undefined;
    cells.push({ bounds: { x: columnIndex * columnWidth, y, width: columnWidth, height }, row });
    y += height;
    bottom = Math.max(bottom, y);
  }
  return { width, height: LEGEND_HEADER_HEIGHT + bottom * fontScale, fontScale, columnCount, cells };
}

/** Fits every row above the title block of a frame of `frameSize` paper units. */
export function layOutLegend(rowWrappers: readonly WrapLegendRow[], frameSize: Size): LegendLayout {
  const maxSize = {
    width: frameSize.width * MAX_FRAME_WIDTH_FRACTION,
    height: frameSize.height - TITLE_BLOCK_SIZE.height,
  };
  const wrapRows = memoize((wrapWidth: number) => {
    const rows = rowWrappers.map((wrapRow) => wrapRow(wrapWidth));
    return { rows, lineCount: sumBy(rows, (row) => row.lineCount) };
  });
  const formats = generateFormats(maxSize.width);
  let layout: LegendLayout | undefined;
  while (!layout) layout = layOutColumns({ rowCount: rowWrappers.length, wrapRows }, formats.next().value, maxSize);
  return layout;
}
