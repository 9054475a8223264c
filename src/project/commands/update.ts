import { isEqual } from "es-toolkit";
import { type EditResult, rejectEdit } from "../edit-result";
import { findConnection, findSheet, findSymbol } from "../lookup";
import type { Connection, Project, Sheet, SymbolInstance } from "../types";

export interface SheetTarget {
  readonly sheetId: string;
}

export interface SymbolTarget extends SheetTarget {
  readonly symbolId: string;
}

export interface SymbolsTarget extends SheetTarget {
  readonly symbolIds: readonly string[];
}

export interface ConnectionTarget extends SheetTarget {
  readonly connectionId: string;
}

export function replaceById<Item extends { readonly id: string }>(items: readonly Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

export function replaceSheet(project: Project, sheet: Sheet): Project {
  return { ...project, sheets: replaceById(project.sheets, sheet) };
}

/** Returns `project` itself when `getUpdatedSymbol` returns an equal symbol. */
export function updateSymbol(
  project: Project,
  { sheetId, symbolId }: SymbolTarget,
  getUpdatedSymbol: (symbol: SymbolInstance) => SymbolInstance,
): EditResult {
  const sheet = findSheet(project, sheetId);
  const symbol = sheet && findSymbol(sheet, symbolId);
  if (!symbol) return rejectEdit("symbolNotFound");

  const updatedSymbol = getUpdatedSymbol(symbol);
  if (isEqual(updatedSymbol, symbol)) return { ok: true, project };
  return { ok: true, project: replaceSheet(project, { ...sheet, symbols: replaceById(sheet.symbols, updatedSymbol) }) };
}

/** Returns `project` itself when `getUpdatedConnection` returns an equal connection. */
export function updateConnection(
  project: Project,
  { sheetId, connectionId }: ConnectionTarget,
  getUpdatedConnection: (connection: Connection) => Connection,
): EditResult {
  const sheet = findSheet(project, sheetId);
  const connection = sheet && findConnection(sheet, connectionId);
  if (!connection) return rejectEdit("connectionNotFound");

  const updatedConnection = getUpdatedConnection(connection);
  if (isEqual(updatedConnection, connection)) return { ok: true, project };
  const connections = replaceById(sheet.connections, updatedConnection);
  return { ok: true, project: replaceSheet(project, { ...sheet, connections }) };
}
