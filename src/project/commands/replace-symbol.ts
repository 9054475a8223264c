import { omit } from "es-toolkit";
import { getSymbolDefinition } from "@/symbols/library";
import { allocateDesignator } from "../designators";
import { type EditFailure, rejectEdit } from "../edit-result";
import { findSheet, findSymbol } from "../lookup";
import { isOffSheetConnector } from "../sheet-links";
import type { Project } from "../types";
import { removeLinks } from "./links";
import { replaceById, replaceSheet, type SymbolTarget } from "./update";

type ReplaceSymbolResult = { ok: true; project: Project; removedConnectionCount: number } | EditFailure;

export function replaceSymbol(project: Project, parameters: SymbolTarget & { defKey: string }): ReplaceSymbolResult {
  const { sheetId, symbolId, defKey } = parameters;
  const sheet = findSheet(project, sheetId);
  const symbol = sheet && findSymbol(sheet, symbolId);
  if (!symbol) return rejectEdit("symbolNotFound");
  if (symbol.defKey === defKey) return { ok: true, project, removedConnectionCount: 0 };

  const { prefix, ports } = getSymbolDefinition(defKey);
  const hasSamePrefix = prefix === getSymbolDefinition(symbol.defKey).prefix;
  const allocation = hasSamePrefix ? { project, designator: symbol.designator } : allocateDesignator(project, prefix);
  const replacement = { ...omit(symbol, ["labelOffset"]), defKey, designator: allocation.designator };

  const portIds = new Set(ports.map((port) => port.id));
  const connections = sheet.connections.filter(
    ({ fromSymbolId, fromPortId, toSymbolId, toPortId }) =>
      (fromSymbolId !== symbolId || portIds.has(fromPortId)) && (toSymbolId !== symbolId || portIds.has(toPortId)),
  );

  const updatedSheet = { ...sheet, symbols: replaceById(sheet.symbols, replacement), connections };
  const updatedProject = replaceSheet(allocation.project, updatedSheet);
  return {
    ok: true,
    project: isOffSheetConnector(replacement) ? updatedProject : removeLinks(updatedProject, [symbol]),
    removedConnectionCount: sheet.connections.length - connections.length,
  };
}
