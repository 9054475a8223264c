import { getSymbolDefinition } from "@/symbols/library";
import { sortByDesignator } from "./designators";
import { findSymbolLocation, type SymbolLocation } from "./lookup";
import type { Project, SymbolInstance } from "./types";

export function isOffSheetConnector(symbol: SymbolInstance): boolean {
  const { notation } = getSymbolDefinition(symbol.defKey);
  return notation === "outgoingConnector" || notation === "incomingConnector";
}

export function isFreeConnector(symbol: SymbolInstance): boolean {
  return symbol.linkedSymbolId === undefined && isOffSheetConnector(symbol);
}

/** Returns the unlinked connectors of every sheet except `excludedSheetId`. */
export function findFreeConnectors(project: Project, excludedSheetId: string): SymbolLocation[] {
  return project.sheets.flatMap((sheet, index) => {
    if (sheet.id === excludedSheetId) return [];
    const connectors = sortByDesignator(sheet.symbols.filter(isFreeConnector));
    return connectors.map((symbol) => ({ sheetId: sheet.id, sheetNumber: index + 1, symbol }));
  });
}

export function getLinkDestination(project: Project, symbol: SymbolInstance): SymbolLocation | undefined {
  return symbol.linkedSymbolId === undefined ? undefined : findSymbolLocation(project, symbol.linkedSymbolId);
}

export function formatLinkDestination({ sheetNumber, symbol }: SymbolLocation): string {
  return `Sheet ${sheetNumber} · ${symbol.designator}`;
}
