import type { EditErrorCode } from "@/project/edit-result";
import { COORDINATE_RANGE_TEXT, LIMIT_MESSAGES } from "@/project/limit-messages";

export const EDIT_ERROR_MESSAGES: Record<EditErrorCode, string> = {
  sheetNotFound: "That sheet is no longer in the project.",
  symbolNotFound: "That symbol is no longer on the sheet.",
  connectionNotFound: "That line is no longer on the sheet.",
  portNotFound: "That port is no longer on the sheet.",
  ...LIMIT_MESSAGES,
  maximumSymbolCount: `${LIMIT_MESSAGES.maximumSymbolCount} Continue on another sheet.`,
  maximumConnectionCount: `${LIMIT_MESSAGES.maximumConnectionCount} Continue on another sheet.`,
  coordinateOutOfRange: `That is past the edge of the drawing area (${COORDINATE_RANGE_TEXT} units).`,
  samePort: "A line needs two different ports.",
  duplicateConnection: "Those two ports are already joined.",
  sameNet: "That port is already joined to this line.",
  invalidLink: "A connector links to a free connector on another sheet.",
};
