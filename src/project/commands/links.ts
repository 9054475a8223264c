import { omit } from "es-toolkit";
import { addPoints } from "@/geometry/point";
import { getSymbolDefinition } from "@/symbols/library";
import { type EditResult, rejectEdit } from "../edit-result";
import { findFreeOffset } from "../free-position";
import { findSheet, findSymbolLocation } from "../lookup";
import { isFreeConnector, isOffSheetConnector } from "../sheet-links";
import { getSymbolGeometry } from "../symbol-geometry";
import type { Project, SymbolInstance } from "../types";
import { placeSymbol, type PlaceSymbolResult } from "./place-symbol";

const OUTGOING_CONNECTOR_KEY = "off-sheet-connector-outgoing";
const INCOMING_CONNECTOR_KEY = "off-sheet-connector-incoming";

/** `partnerIds` maps a symbol id to its new `linkedSymbolId`, or to undefined to remove it. */
function setPartnerIds(project: Project, partnerIds: ReadonlyMap<string, string | undefined>): Project {
  if (partnerIds.size === 0) return project;

  const sheets = project.sheets.map((sheet) => {
    if (!sheet.symbols.some((symbol) => partnerIds.has(symbol.id))) return sheet;
    const symbols = sheet.symbols.map((symbol) => {
      if (!partnerIds.has(symbol.id)) return symbol;
      const linkedSymbolId = partnerIds.get(symbol.id);
      return linkedSymbolId === undefined ? omit(symbol, ["linkedSymbolId"]) : { ...symbol, linkedSymbolId };
    });
    return { ...sheet, symbols };
  });
  return { ...project, sheets };
}

/** Removes both ends of the link of each of `symbols`, whether or not the symbol is still in the project. */
export function removeLinks(project: Project, symbols: readonly SymbolInstance[]): Project {
  const linkedIds = symbols.flatMap(({ id, linkedSymbolId }) => (linkedSymbolId ? [id, linkedSymbolId] : []));
  return setPartnerIds(project, new Map(linkedIds.map((id) => [id, undefined])));
}

/** Links a connector to a free connector on another sheet, and frees its previous partner. */
export function linkConnectors(
  project: Project,
  parameters: { symbolId: string; partnerSymbolId: string },
): EditResult {
  const { symbolId, partnerSymbolId } = parameters;
  const source = findSymbolLocation(project, symbolId);
  const partner = findSymbolLocation(project, partnerSymbolId);
  if (!source || !partner) return rejectEdit("symbolNotFound");
  if (source.sheetId === partner.sheetId || !isOffSheetConnector(source.symbol) || !isFreeConnector(partner.symbol)) {
    return rejectEdit("invalidLink");
  }

  const partnerIds = new Map([
    [symbolId, partnerSymbolId],
    [partnerSymbolId, symbolId],
  ]);
  return { ok: true, project: setPartnerIds(removeLinks(project, [source.symbol]), partnerIds) };
}

export function unlinkConnector(project: Project, { symbolId }: { symbolId: string }): EditResult {
  const source = findSymbolLocation(project, symbolId);
  return source ? { ok: true, project: removeLinks(project, [source.symbol]) } : rejectEdit("symbolNotFound");
}

/** Places a connector of the opposite direction on the target sheet and links the two. `symbolId` in the result is the new one. */
export function createConnectorPartner(
  project: Project,
  { symbolId, targetSheetId, createId }: { symbolId: string; targetSheetId: string; createId: () => string },
): PlaceSymbolResult {
  const symbol = findSymbolLocation(project, symbolId)?.symbol;
  const targetSheet = findSheet(project, targetSheetId);
  if (!symbol) return rejectEdit("symbolNotFound");
  if (!targetSheet) return rejectEdit("sheetNotFound");

  const isOutgoing = getSymbolDefinition(symbol.defKey).notation === "outgoingConnector";
  const defKey = isOutgoing ? INCOMING_CONNECTOR_KEY : OUTGOING_CONNECTOR_KEY;
  const { bounds } = getSymbolGeometry({ defKey, x: symbol.x, y: symbol.y, rotation: 0 });
  const position = addPoints(symbol, findFreeOffset(targetSheet, bounds));
  const placeResult = placeSymbol(project, { sheetId: targetSheetId, defKey, position, createId });
  if (!placeResult.ok) return placeResult;

  const linkResult = linkConnectors(placeResult.project, { symbolId, partnerSymbolId: placeResult.symbolId });
  return linkResult.ok ? { ...linkResult, symbolId: placeResult.symbolId } : linkResult;
}
