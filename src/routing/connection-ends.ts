import { getSymbolGeometry, type PortGeometry, type SymbolGeometry } from "@/project/symbol-geometry";
import type { Connection, Sheet, SymbolInstance } from "@/project/types";

export interface ConnectionEnd {
  readonly port: PortGeometry;
  readonly symbol: SymbolGeometry;
}

export interface ConnectionEnds {
  readonly from: ConnectionEnd;
  readonly to: ConnectionEnd;
}

export type SymbolIndex = ReadonlyMap<string, SymbolInstance>;

export function indexSymbols(sheet: Sheet): SymbolIndex {
  const symbolsById = new Map<string, SymbolInstance>();
  for (const symbol of sheet.symbols) symbolsById.set(symbol.id, symbol);
  return symbolsById;
}

function getConnectionEnd(symbolsById: SymbolIndex, symbolId: string, portId: string): ConnectionEnd {
  const instance = symbolsById.get(symbolId);
  const symbol = instance && getSymbolGeometry(instance);
  const port = symbol?.ports.find(({ id }) => id === portId);
  if (!symbol || !port) throw new Error(`The sheet has no port with symbolId "${symbolId}" and portId "${portId}".`);
  return { port, symbol };
}

export function getConnectionEnds(symbolsById: SymbolIndex, connection: Connection): ConnectionEnds {
  return {
    from: getConnectionEnd(symbolsById, connection.fromSymbolId, connection.fromPortId),
    to: getConnectionEnd(symbolsById, connection.toSymbolId, connection.toPortId),
  };
}
