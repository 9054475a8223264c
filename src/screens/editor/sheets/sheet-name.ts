import type { Sheet } from "@/project/types";
import type { EditorState } from "@/store/editor-store";

/** Returns "2 Clamp", or "Sheet 2" for a sheet with no title. */
export function formatSheetName({ title }: Sheet, sheetIndex: number): string {
  return title === "" ? `Sheet ${sheetIndex + 1}` : `${sheetIndex + 1} ${title}`;
}

export function getActiveSheetIndex({ project, activeSheetId }: EditorState): number {
  return project.sheets.findIndex((sheet) => sheet.id === activeSheetId);
}
