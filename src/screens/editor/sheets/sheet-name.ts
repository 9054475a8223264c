import type { Sheet } from "@/project/types";
import type { EditorState } from "@/store/editor-store";

/** Returns "2 Clamp", or "Sheet 2" for a sheet with no title. */
export function formatSheetName({ title }: Sheet, sheetIndex: number): string {
  if (title === "") return `Sheet ${sheetIndex + 1}`;
  // "1 25 ton press" would read as one number.
  const separator = /^\d/.test(title) ? " · " : " ";
  return `${sheetIndex + 1}${separator}${title}`;
}

export function getActiveSheetIndex({ project, activeSheetId }: EditorState): number {
  return project.sheets.findIndex((sheet) => sheet.id === activeSheetId);
}
