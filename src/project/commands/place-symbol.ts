import { type Point, snapPoint } from "@/geometry/point";
import { getSymbolDefinition } from "@/symbols/library";
import { allocateDesignator } from "../designators";
import { type EditFailure, rejectEdit } from "../edit-result";
import { isWithinCoordinateLimits, MAX_SYMBOLS_PER_SHEET } from "../limits";
import { findSheet } from "../lookup";
import type { Project, SymbolInstance } from "../types";
import { completeDrop } from "./touching-ports";
import type { SheetTarget } from "./update";

interface PlaceSymbolParameters extends SheetTarget {
  readonly defKey: string;
  readonly position: Point;
  readonly createId: () => string;
}

export type PlaceSymbolResult = { ok: true; project: Project; symbolId: string } | EditFailure;

export function placeSymbol(project: Project, parameters: PlaceSymbolParameters): PlaceSymbolResult {
  const { sheetId, defKey, createId } = parameters;
  const position = snapPoint(parameters.position);
  const sheet = findSheet(project, sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");
  if (sheet.symbols.length >= MAX_SYMBOLS_PER_SHEET) return rejectEdit("maximumSymbolCount");
  if (!isWithinCoordinateLimits(position)) return rejectEdit("coordinateOutOfRange");

  const allocation = allocateDesignator(project, getSymbolDefinition(defKey).prefix);
  const symbol: SymbolInstance = {
    id: createId(),
    defKey,
    designator: allocation.designator,
    ...position,
    rotation: 0,
    note: "",
  };
  const updatedSheet = { ...sheet, symbols: [...sheet.symbols, symbol] };
  const result = completeDrop(allocation.project, updatedSheet, new Set([symbol.id]), createId);
  return result.ok ? { ...result, symbolId: symbol.id } : result;
}
