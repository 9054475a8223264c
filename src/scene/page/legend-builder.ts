import type { Box, Size } from "@/geometry/box";
import { buildLegendRows, type LegendRow } from "@/project/legend-rows";
import type { Sheet } from "@/project/types";
import { createMemo } from "../memoize";
import type { SceneItem } from "../types";
import { buildLegendItems } from "./legend-items";
import { layOutLegend, type LegendLayout } from "./legend-layout";
import { createLegendRowWrapper, type WrapLegendRow } from "./legend-row-text";

function hasSameText(first: LegendRow, second: LegendRow): boolean {
  return first.designator === second.designator && first.name === second.name && first.note === second.note;
}

/** Builds the legend of one sheet. It is laid out again only when a row changes, and only that row is wrapped again. */
export function createLegendBuilder() {
  const wrappersBySymbolId = new Map<string, { row: LegendRow; wrapRow: WrapLegendRow }>();
  const memoizeLayout = createMemo<LegendLayout>();
  const memoizeItems = createMemo<SceneItem[]>();

  function getRowWrapper(row: LegendRow): WrapLegendRow {
    const entry = wrappersBySymbolId.get(row.symbolId);
    if (entry && hasSameText(entry.row, row)) return entry.wrapRow;
    const wrapRow = createLegendRowWrapper(row);
    wrappersBySymbolId.set(row.symbolId, { row, wrapRow });
    return wrapRow;
  }

  function getLegendLayout(sheet: Sheet, frameSize: Size): LegendLayout {
    const rowFields = sheet.symbols.map(({ designator, defKey, note }) => [designator, defKey, note]);
    const inputs = [rowFields, frameSize.width, frameSize.height];
    return memoizeLayout(() => layOutLegend(buildLegendRows(sheet).map(getRowWrapper), frameSize), inputs);
  }

  function getLegendItems(layout: LegendLayout, bounds: Box, scale: number): readonly SceneItem[] {
    return memoizeItems(() => buildLegendItems(layout, bounds, scale), [layout, bounds.x, bounds.y, scale]);
  }

  return { getLegendLayout, getLegendItems };
}
