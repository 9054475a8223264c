import { getSymbolGeometry, type PortGeometry } from "./symbol-geometry";
import type { Connection, PortReference, Project, Sheet, SymbolInstance } from "./types";

export interface SymbolLocation {
  readonly sheetId: string;
  /** One-based position of the sheet in the project. */
  readonly sheetNumber: number;
  readonly symbol: SymbolInstance;
}

export function findSheet(project: Project, sheetId: string): Sheet | undefined {
  return project.sheets.find((sheet) => sheet.id === sheetId);
}

const symbolIndexCache = new WeakMap<readonly SymbolInstance[], Map<string, SymbolInstance>>();

export function findSymbol({ symbols }: Sheet, symbolId: string): SymbolInstance | undefined {
  let symbolsById = symbolIndexCache.get(symbols);
  if (!symbolsById) {
    symbolsById = new Map(symbols.map((symbol) => [symbol.id, symbol]));
    symbolIndexCache.set(symbols, symbolsById);
  }
  return symbolsById.get(symbolId);
}

export function findConnection(sheet: Sheet, connectionId: string): Connection | undefined {
  return sheet.connections.find((connection) => connection.id === connectionId);
}

export function findPort(sheet: Sheet, { symbolId, portId }: PortReference): PortGeometry | undefined {
  const symbol = findSymbol(sheet, symbolId);
  return symbol && getSymbolGeometry(symbol).ports.find((port) => port.id === portId);
}

export function findSymbolLocation(project: Project, symbolId: string): SymbolLocation | undefined {
  for (const [index, sheet] of project.sheets.entries()) {
    const symbol = findSymbol(sheet, symbolId);
    if (symbol) return { sheetId: sheet.id, sheetNumber: index + 1, symbol };
  }
  return undefined;
}
