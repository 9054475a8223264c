import { partition } from "es-toolkit";
import { type EditResult, rejectEdit } from "../edit-result";
import { findSheet } from "../lookup";
import type { Project } from "../types";
import { removeLinks } from "./links";
import { replaceSheet, type SymbolsTarget } from "./update";

/** Also deletes the symbols' connections and unlinks their partners. */
export function deleteSymbols(project: Project, target: SymbolsTarget): EditResult {
  const sheet = findSheet(project, target.sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");

  const symbolIds = new Set(target.symbolIds);
  const [deletedSymbols, symbols] = partition(sheet.symbols, (symbol) => symbolIds.has(symbol.id));
  if (deletedSymbols.length === 0) return rejectEdit("symbolNotFound");

  const connections = sheet.connections.filter(
    ({ fromSymbolId, toSymbolId }) => !symbolIds.has(fromSymbolId) && !symbolIds.has(toSymbolId),
  );
  return { ok: true, project: removeLinks(replaceSheet(project, { ...sheet, symbols, connections }), deletedSymbols) };
}
