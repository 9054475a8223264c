import { memoize, omit } from "es-toolkit";
import { getUnionBox } from "@/geometry/box";
import { addPoints } from "@/geometry/point";
import { getSymbolDefinition } from "@/symbols/library";
import { allocateDesignator, sortByDesignator } from "../designators";
import { type EditFailure, rejectEdit } from "../edit-result";
import { findFreeOffset } from "../free-position";
import { MAX_CONNECTIONS_PER_SHEET, MAX_SYMBOLS_PER_SHEET } from "../limits";
import { findSheet } from "../lookup";
import { getSymbolGeometry } from "../symbol-geometry";
import type { Connection, Project, SymbolInstance } from "../types";
import { removeRoute } from "./connections";
import { hasValidCoordinates, isConnectionWithin, translateConnection } from "./move-symbols";
import { replaceSheet, type SymbolsTarget } from "./update";

interface CopySymbolsParameters extends SymbolsTarget {
  /** Equal to `sheetId` for a duplicate on the same sheet. */
  readonly targetSheetId: string;
  readonly createId: () => string;
}

type CopySymbolsResult = { ok: true; project: Project; symbolIds: string[] } | EditFailure;

/** Copies symbols and the connections between them to the nearest free position. Copied connectors are unlinked. */
export function copySymbols(project: Project, parameters: CopySymbolsParameters): CopySymbolsResult {
  const sourceSheet = findSheet(project, parameters.sheetId);
  const targetSheet = findSheet(project, parameters.targetSheetId);
  if (!sourceSheet || !targetSheet) return rejectEdit("sheetNotFound");

  const sourceIds = new Set(parameters.symbolIds);
  const sourceSymbols = sortByDesignator(sourceSheet.symbols.filter((symbol) => sourceIds.has(symbol.id)));
  const sourceConnections = sourceSheet.connections.filter((connection) => isConnectionWithin(connection, sourceIds));
  const sourceBounds = getGroupBounds(sourceSymbols, sourceConnections);
  if (!sourceBounds) return rejectEdit("symbolNotFound");
  if (targetSheet.symbols.length + sourceSymbols.length > MAX_SYMBOLS_PER_SHEET)
    return rejectEdit("maximumSymbolCount");
  if (targetSheet.connections.length + sourceConnections.length > MAX_CONNECTIONS_PER_SHEET) {
    return rejectEdit("maximumConnectionCount");
  }

  const offset = findFreeOffset(targetSheet, sourceBounds);
  // Without room for the group, a duplicate would lie exactly on its source, where it cannot be seen.
  if (targetSheet === sourceSheet && offset.x === 0 && offset.y === 0) return rejectEdit("coordinateOutOfRange");

  const getCopyId = memoize<(sourceId: string) => string>(() => parameters.createId());
  let updatedProject = project;
  const symbols: SymbolInstance[] = [];
  for (const symbol of sourceSymbols) {
    const allocation = allocateDesignator(updatedProject, getSymbolDefinition(symbol.defKey).prefix);
    updatedProject = allocation.project;
    symbols.push({
      ...omit(symbol, ["linkedSymbolId"]),
      ...addPoints(symbol, offset),
      id: getCopyId(symbol.id),
      designator: allocation.designator,
    });
  }
  const connections = sourceConnections.map((connection) => ({
    // The symbol that blocks a connection may not be among the copies.
    ...translateConnection(connection.isRouteBlocked ? removeRoute(connection) : connection, offset),
    id: parameters.createId(),
    fromSymbolId: getCopyId(connection.fromSymbolId),
    toSymbolId: getCopyId(connection.toSymbolId),
  }));
  if (!hasValidCoordinates({ symbols, connections })) return rejectEdit("coordinateOutOfRange");

  const updatedSheet = {
    ...targetSheet,
    symbols: [...targetSheet.symbols, ...symbols],
    connections: [...targetSheet.connections, ...connections],
  };
  return { ok: true, project: replaceSheet(updatedProject, updatedSheet), symbolIds: symbols.map(({ id }) => id) };
}

function getGroupBounds(symbols: readonly SymbolInstance[], connections: readonly Connection[]) {
  const routePoints = connections.flatMap((connection) => connection.route ?? []);
  return getUnionBox([
    ...symbols.map((symbol) => getSymbolGeometry(symbol).bounds),
    ...routePoints.map((point) => ({ ...point, width: 0, height: 0 })),
  ]);
}
