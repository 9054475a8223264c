import type { EditErrorCode } from "@/project/edit-result";
import {
  MAX_BENDS_PER_CONNECTION,
  MAX_CONNECTIONS_PER_SHEET,
  MAX_COORDINATE,
  MAX_SHEET_COUNT,
  MAX_SYMBOLS_PER_SHEET,
  MIN_COORDINATE,
} from "@/project/limits";

function formatLimit(limit: number): string {
  return limit.toLocaleString("en-US");
}

export const EDIT_ERROR_MESSAGES: Record<EditErrorCode, string> = {
  sheetNotFound: "That sheet is no longer in the project.",
  symbolNotFound: "That symbol is no longer on the sheet.",
  connectionNotFound: "That line is no longer on the sheet.",
  portNotFound: "That port is no longer on the sheet.",
  minimumSheetCount: "A project must keep at least 1 sheet.",
  maximumSheetCount: `A project holds up to ${MAX_SHEET_COUNT} sheets.`,
  maximumSymbolCount: `A sheet holds up to ${MAX_SYMBOLS_PER_SHEET} symbols. Continue on another sheet.`,
  maximumConnectionCount: `A sheet holds up to ${formatLimit(MAX_CONNECTIONS_PER_SHEET)} lines. Continue on another sheet.`,
  maximumBendCount: `A line can have up to ${MAX_BENDS_PER_CONNECTION} bends.`,
  coordinateOutOfRange: `That is past the edge of the drawing area (${formatLimit(MIN_COORDINATE)} to ${formatLimit(MAX_COORDINATE)} units).`,
  samePort: "A line needs two different ports.",
  duplicateConnection: "Those two ports are already joined.",
  sameNet: "That port is already joined to this line.",
  invalidLink: "A connector links to a free connector on another sheet.",
};
