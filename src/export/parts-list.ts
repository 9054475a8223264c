import { groupBy, uniq } from "es-toolkit";
import { unparse } from "papaparse";
import { sortByDesignator } from "@/project/designators";
import type { Project } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";

const COLUMN_TITLES = ["Quantity", "Name", "Note", "Designators", "Sheets"];

/** Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Text that a spreadsheet would convert. Papa Parse prefixes a match with an apostrophe. */
const CONVERTIBLE_TEXT = new RegExp(
  [
    /^[=+\-@\t\r]/, // a formula: =1000 PSI, -8 JIC
    /^\d[\d ]*([/:-][\d.]+)+$/, // a date, time or fraction: 3/4, 3:1, 1 1/2, 7-16
    /^(0\d+|\d{12,}|[\d.]+e[+-]?\d+)$/, // a part number that would lose digits: 00412, 12E4
    /^\([\d.,]+\)$/, // a negative number in accounting format: (5)
    /^(\d+[ /-]?)?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)([ /-]?\d+)?$/, // a date: SEP-10, 10 Mar
  ]
    .map((pattern) => pattern.source)
    .join("|"),
  "i",
);

interface PartsListRow {
  readonly name: string;
  readonly note: string;
  /** One per unit to order. */
  readonly designators: readonly string[];
  readonly sheetNumbers: readonly number[];
}

/** Groups parts with the same symbol and note, ignoring the note's case, Unicode normalization form and repeated spaces. */
export function buildPartsList(project: Project): PartsListRow[] {
  const parts = project.sheets.flatMap((sheet, index) =>
    sheet.symbols
      .filter((symbol) => getSymbolDefinition(symbol.defKey).notation === undefined)
      .map(({ defKey, designator, note }) => ({ defKey, designator, note, sheetNumber: index + 1 })),
  );
  const groups = groupBy(
    sortByDesignator(parts),
    ({ defKey, note }) => `${defKey} ${note.normalize().toLowerCase().replace(/\s+/g, " ")}`,
  );

  return Object.values(groups).flatMap((group) => {
    const [firstPart] = group;
    if (!firstPart) return [];
    return {
      name: getSymbolDefinition(firstPart.defKey).name,
      note: firstPart.note,
      designators: group.map((part) => part.designator),
      sheetNumbers: uniq(group.map((part) => part.sheetNumber)).sort((first, second) => first - second),
    };
  });
}

export function formatPartsCsv(rows: readonly PartsListRow[]): string {
  const data = rows.map(({ name, note, designators, sheetNumbers }) => [
    designators.length,
    name,
    note,
    designators.join(", "),
    sheetNumbers.join(", "),
  ]);
  return BYTE_ORDER_MARK + unparse({ fields: COLUMN_TITLES, data }, { escapeFormulae: CONVERTIBLE_TEXT });
}
