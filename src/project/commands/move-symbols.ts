import { addPoints, type Point, snapPoint } from "@/geometry/point";
import { type EditResult, rejectEdit } from "../edit-result";
import { isWithinCoordinateLimits } from "../limits";
import { findSheet } from "../lookup";
import type { Connection, Project, Sheet } from "../types";
import { completeDrop } from "./touching-ports";
import type { SymbolsTarget } from "./update";

interface MoveSymbolsParameters extends SymbolsTarget {
  readonly offset: Point;
  readonly createId: () => string;
}

export function isConnectionWithin(connection: Connection, symbolIds: ReadonlySet<string>): boolean {
  return symbolIds.has(connection.fromSymbolId) && symbolIds.has(connection.toSymbolId);
}

export function translateConnection(connection: Connection, offset: Point): Connection {
  const bends = connection.bends.map((bend) => addPoints(bend, offset));
  if (!connection.route) return { ...connection, bends };
  return { ...connection, bends, route: connection.route.map((point) => addPoints(point, offset)) };
}

export function hasValidCoordinates({ symbols, connections }: Pick<Sheet, "symbols" | "connections">): boolean {
  return (
    symbols.every(isWithinCoordinateLimits) && connections.every(({ bends }) => bends.every(isWithinCoordinateLimits))
  );
}

/** A connection whose ends both move keeps its shape. */
export function moveSymbols(project: Project, parameters: MoveSymbolsParameters): EditResult {
  const symbolIds = new Set(parameters.symbolIds);
  const offset = snapPoint(parameters.offset);
  const sheet = findSheet(project, parameters.sheetId);
  if (!sheet?.symbols.some((symbol) => symbolIds.has(symbol.id))) return rejectEdit("symbolNotFound");
  if (offset.x === 0 && offset.y === 0) return { ok: true, project };

  const symbols = sheet.symbols.map((symbol) =>
    symbolIds.has(symbol.id) ? { ...symbol, ...addPoints(symbol, offset) } : symbol,
  );
  const connections = sheet.connections.map((connection) =>
    isConnectionWithin(connection, symbolIds) ? translateConnection(connection, offset) : connection,
  );
  if (!hasValidCoordinates({ symbols, connections })) return rejectEdit("coordinateOutOfRange");
  return completeDrop(project, { ...sheet, symbols, connections }, symbolIds, parameters.createId);
}
