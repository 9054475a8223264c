import { differenceBy, uniq } from "es-toolkit";
import type { Box } from "@/geometry/box";
import { getSegmentBoxes } from "@/geometry/polyline";
import { findSymbol } from "@/project/lookup";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Connection, Sheet, SymbolInstance } from "@/project/types";
import { findNets, type Net } from "./nets";

/** What an edit changed, as far as routes depend on it. */
export interface SheetChanges {
  /** Symbols that were added, moved, rotated, mirrored or replaced, by id. */
  readonly placedSymbols: ReadonlyMap<string, SymbolInstance>;
  /** Connections that were added, or whose route the edit replaced or dropped. */
  readonly changedConnections: ReadonlySet<Connection>;
  /** The areas of the symbols and lines that were removed or changed, before the edit. */
  readonly vacatedAreas: readonly Box[];
  /** The net of each connection before the edit, by connection id. */
  readonly previousNets: ReadonlyMap<string, Net>;
  /** The previous nets from which the edit deleted a connection. */
  readonly reducedNets: readonly Net[];
}

function hasSameGeometry(symbol: SymbolInstance, other: SymbolInstance | undefined): boolean {
  return (
    symbol.defKey === other?.defKey &&
    symbol.x === other.x &&
    symbol.y === other.y &&
    symbol.rotation === other.rotation &&
    symbol.isMirrored === other.isMirrored
  );
}

/** Returns the symbols of `sheet` that `otherSheet` lacks or has in another position or shape. */
function getDifferentSymbols(sheet: Sheet, otherSheet: Sheet): Map<string, SymbolInstance> {
  const symbols = sheet.symbols.filter(
    (symbol, index) =>
      symbol !== otherSheet.symbols[index] && !hasSameGeometry(symbol, findSymbol(otherSheet, symbol.id)),
  );
  return new Map(symbols.map((symbol) => [symbol.id, symbol]));
}

/** Returns the connections of `sheet` that have no route, or a route that `otherSheet` lacks. */
function getDifferentConnections(sheet: Sheet, otherSheet: Sheet): Set<Connection> {
  const otherRoutes = new Set(otherSheet.connections.map(({ route }) => route));
  return new Set(sheet.connections.filter(({ route }) => !route || !otherRoutes.has(route)));
}

/** Returns whether the edit carried the route of `connection` along with both of its symbols. */
export function isTranslated({ fromSymbolId, toSymbolId }: Connection, { placedSymbols }: SheetChanges): boolean {
  return placedSymbols.has(fromSymbolId) && placedSymbols.has(toSymbolId);
}

export function getSheetChanges(sheet: Sheet, previousSheet: Sheet): SheetChanges {
  const removedSymbols = getDifferentSymbols(previousSheet, sheet);
  const removedConnections = getDifferentConnections(previousSheet, sheet);
  const vacatedAreas = [...removedSymbols.values()].map((symbol) => getSymbolGeometry(symbol).bounds);
  const previousNets = new Map<string, Net>();
  for (const net of findNets(previousSheet)) {
    for (const connection of net.connections) {
      const { id, fromSymbolId, toSymbolId, route = [] } = connection;
      previousNets.set(id, net);
      if (removedConnections.has(connection) || removedSymbols.has(fromSymbolId) || removedSymbols.has(toSymbolId)) {
        vacatedAreas.push(...getSegmentBoxes(route));
      }
    }
  }
  const changedConnections = getDifferentConnections(sheet, previousSheet);
  const deletedConnections = differenceBy([...removedConnections], [...changedConnections], ({ id }) => id);
  return {
    placedSymbols: getDifferentSymbols(sheet, previousSheet),
    changedConnections,
    vacatedAreas,
    previousNets,
    reducedNets: uniq(deletedConnections.flatMap(({ id }) => previousNets.get(id) ?? [])),
  };
}
