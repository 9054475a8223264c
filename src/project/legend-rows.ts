import { getSymbolDefinition } from "@/symbols/library";
import { sortByDesignator } from "./designators";
import type { Sheet } from "./types";

export interface LegendRow {
  readonly symbolId: string;
  readonly designator: string;
  readonly name: string;
  readonly note: string;
}

/** One row per symbol, sorted by prefix and then number. */
export function buildLegendRows(sheet: Pick<Sheet, "symbols">): LegendRow[] {
  return sortByDesignator(sheet.symbols).map(({ id, designator, defKey, note }) => ({
    symbolId: id,
    designator,
    name: getSymbolDefinition(defKey).name,
    note,
  }));
}
