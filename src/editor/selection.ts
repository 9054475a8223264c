import { xor } from "es-toolkit";
import { findConnection, findSymbol } from "@/project/lookup";
import type { Connection, Sheet, SymbolInstance } from "@/project/types";

export type Selection =
  | { readonly kind: "none" }
  /** `symbolIds` is never empty. */
  | { readonly kind: "symbols"; readonly symbolIds: readonly string[] }
  | { readonly kind: "connection"; readonly connectionId: string; readonly bendIndex?: number };

export const NO_SELECTION: Selection = { kind: "none" };

export function selectSymbols(symbolIds: readonly string[]): Selection {
  return symbolIds.length === 0 ? NO_SELECTION : { kind: "symbols", symbolIds };
}

export function getSelectedSymbolIds(selection: Selection): readonly string[] {
  return selection.kind === "symbols" ? selection.symbolIds : [];
}

export function getSelectedSymbols(sheet: Sheet, selection: Selection): SymbolInstance[] {
  return getSelectedSymbolIds(selection).flatMap((symbolId) => findSymbol(sheet, symbolId) ?? []);
}

export function getSelectedConnection(sheet: Sheet, selection: Selection): Connection | undefined {
  return selection.kind === "connection" ? findConnection(sheet, selection.connectionId) : undefined;
}

export function toggleSymbol(selection: Selection, symbolId: string): Selection {
  return selectSymbols(xor(getSelectedSymbolIds(selection), [symbolId]));
}

/** Removes what an edit from `previousSheet` to `sheet` has deleted. Returns `selection` itself when it is valid. */
export function pruneSelection(selection: Selection, sheet: Sheet, previousSheet: Sheet): Selection {
  switch (selection.kind) {
    case "none":
      return selection;
    case "symbols": {
      const symbolIds = selection.symbolIds.filter((symbolId) => findSymbol(sheet, symbolId));
      return symbolIds.length === selection.symbolIds.length ? selection : selectSymbols(symbolIds);
    }
    case "connection": {
      const { connectionId, bendIndex } = selection;
      const connection = findConnection(sheet, connectionId);
      if (!connection) return NO_SELECTION;
      // After a bend is added or removed, bendIndex may refer to a different bend.
      const hasSameBendCount = connection.bends.length === findConnection(previousSheet, connectionId)?.bends.length;
      return bendIndex === undefined || hasSameBendCount ? selection : { kind: "connection", connectionId };
    }
  }
}
