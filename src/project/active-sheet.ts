import { findSheet } from "./lookup";
import type { Project } from "./types";

/** Returns `sheetId` when `after` still has that sheet, and otherwise the id of the sheet now nearest its index. */
export function getRemainingSheetId(before: Project, after: Project, sheetId: string): string {
  const previousIndex = before.sheets.findIndex((sheet) => sheet.id === sheetId);
  const sheet = findSheet(after, sheetId) ?? after.sheets[previousIndex] ?? after.sheets.at(-1);
  if (!sheet) throw new Error(`Project ${after.id} has no sheets.`);
  return sheet.id;
}

/** Returns the id of the sheet that shows the difference: a restored sheet, or else an edited one, or else `sheetId`. */
export function getChangedSheetId(before: Project, after: Project, sheetId: string): string {
  const changedSheets = after.sheets.filter((sheet) => !before.sheets.includes(sheet));
  const changedSheet =
    changedSheets.find((sheet) => !findSheet(before, sheet.id)) ??
    changedSheets.find((sheet) => sheet.id === sheetId) ??
    changedSheets[0];
  return changedSheet?.id ?? getRemainingSheetId(before, after, sheetId);
}
