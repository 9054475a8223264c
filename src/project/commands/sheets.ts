import { clamp } from "es-toolkit";
import { createSheet, type CreationContext } from "../create-project";
import { type EditFailure, type EditResult, rejectEdit } from "../edit-result";
import { MAX_SHEET_COUNT } from "../limits";
import { findSheet } from "../lookup";
import type { Project } from "../types";
import { removeLinks } from "./links";
import { replaceSheet, type SheetTarget } from "./update";

type AddSheetResult = { ok: true; project: Project; sheetId: string } | EditFailure;

export function addSheet(project: Project, context: CreationContext): AddSheetResult {
  if (project.sheets.length >= MAX_SHEET_COUNT) return rejectEdit("maximumSheetCount");

  const sheet = createSheet(context);
  return { ok: true, project: { ...project, sheets: [...project.sheets, sheet] }, sheetId: sheet.id };
}

/** `title` has passed `sheetTitleSchema`. */
export function renameSheet(project: Project, { sheetId, title }: SheetTarget & { title: string }): EditResult {
  const sheet = findSheet(project, sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");
  return { ok: true, project: sheet.title === title ? project : replaceSheet(project, { ...sheet, title }) };
}

export function moveSheet(project: Project, parameters: SheetTarget & { targetIndex: number }): EditResult {
  const sheet = findSheet(project, parameters.sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");

  const targetIndex = clamp(parameters.targetIndex, 0, project.sheets.length - 1);
  if (project.sheets[targetIndex] === sheet) return { ok: true, project };
  const sheets = project.sheets.filter((otherSheet) => otherSheet !== sheet).toSpliced(targetIndex, 0, sheet);
  return { ok: true, project: { ...project, sheets } };
}

export function deleteSheet(project: Project, { sheetId }: SheetTarget): EditResult {
  const sheet = findSheet(project, sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");
  if (project.sheets.length === 1) return rejectEdit("minimumSheetCount");

  const sheets = project.sheets.filter((otherSheet) => otherSheet !== sheet);
  return { ok: true, project: removeLinks({ ...project, sheets }, sheet.symbols) };
}
