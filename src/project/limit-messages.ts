import {
  MAX_BENDS_PER_CONNECTION,
  MAX_CONNECTIONS_PER_SHEET,
  MAX_COORDINATE,
  MAX_SHEET_COUNT,
  MAX_SYMBOLS_PER_SHEET,
  MIN_COORDINATE,
} from "./limits";

/** Inserts thousands separators. `toLocaleString` would initialize Intl while the app launches. */
export function formatLimit(limit: number): string {
  return String(limit).replace(/\B(?=(\d{3})+$)/g, ",");
}

export const COORDINATE_RANGE_TEXT = `${formatLimit(MIN_COORDINATE)} to ${formatLimit(MAX_COORDINATE)}`;

/** Users read these when an edit or an imported file is refused. */
export const LIMIT_MESSAGES = {
  minimumSheetCount: "A project must keep at least 1 sheet.",
  maximumSheetCount: `A project holds up to ${MAX_SHEET_COUNT} sheets.`,
  maximumSymbolCount: `A sheet holds up to ${MAX_SYMBOLS_PER_SHEET} symbols.`,
  maximumConnectionCount: `A sheet holds up to ${formatLimit(MAX_CONNECTIONS_PER_SHEET)} lines.`,
  maximumBendCount: `A line can have up to ${MAX_BENDS_PER_CONNECTION} bends.`,
};
