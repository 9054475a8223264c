import { addConnection } from "@/project/commands/connections";
import { linkConnectors } from "@/project/commands/links";
import { placeSymbol } from "@/project/commands/place-symbol";
import { addSheet, renameSheet } from "@/project/commands/sheets";
import { mirrorSymbol, rotateSymbol, setSymbolNote } from "@/project/commands/symbol-properties";
import type { SymbolTarget } from "@/project/commands/update";
import { createProject, type CreationContext, type NewProjectFields } from "@/project/create-project";
import type { EditFailure } from "@/project/edit-result";
import type { PortReference, Project } from "@/project/types";
import { routeProject } from "@/routing/repair-routes";
import type { PortPath, Starter, StarterSheet, StarterSymbol } from "./types";

type SymbolIdsByName = ReadonlyMap<string, string>;

interface BuildState {
  readonly project: Project;
  /** The symbols of the last sheet of `project`. */
  readonly symbolIds: SymbolIdsByName;
}

function unwrapResult<Success extends { readonly ok: true }>(result: Success | EditFailure): Success {
  if (!result.ok) throw new Error(`An edit command rejected the starter with errorCode "${result.errorCode}".`);
  return result;
}

function getSymbolId(symbolIds: SymbolIdsByName, symbolName: string): string {
  const symbolId = symbolIds.get(symbolName);
  if (symbolId === undefined) throw new Error(`The starter sheet has no symbol named "${symbolName}".`);
  return symbolId;
}

function resolvePort(symbolIds: SymbolIdsByName, portPath: PortPath): PortReference {
  const [symbolName = "", portId = ""] = portPath.split(".");
  return { symbolId: getSymbolId(symbolIds, symbolName), portId };
}

function applySymbolProperties(project: Project, target: SymbolTarget, symbol: StarterSymbol): Project {
  const { note = "", rotation = 0, isMirrored } = symbol;
  let result = unwrapResult(setSymbolNote(project, { ...target, note }));
  if (isMirrored) result = unwrapResult(mirrorSymbol(result.project, target));
  for (let angle = 0; angle < rotation; angle += 90) result = unwrapResult(rotateSymbol(result.project, target));
  return result.project;
}

function appendSheet(previousState: BuildState, sheet: StarterSheet, context: CreationContext): BuildState {
  const { createId } = context;
  const { sheetId, project: extendedProject } = unwrapResult(addSheet(previousState.project, context));
  let { project } = unwrapResult(renameSheet(extendedProject, { sheetId, title: sheet.title }));

  const symbolIds = new Map<string, string>();
  for (const [symbolName, symbol] of Object.entries(sheet.symbols)) {
    const placement = unwrapResult(
      placeSymbol(project, { sheetId, defKey: symbol.defKey, position: symbol, createId }),
    );
    const { symbolId } = placement;
    symbolIds.set(symbolName, symbolId);
    project = applySymbolProperties(placement.project, { sheetId, symbolId }, symbol);
    if (symbol.partnerName !== undefined) {
      const partnerSymbolId = getSymbolId(previousState.symbolIds, symbol.partnerName);
      project = unwrapResult(linkConnectors(project, { symbolId, partnerSymbolId })).project;
    }
  }

  for (const [from, to, lineType = "working"] of sheet.connections) {
    const ports = { fromPort: resolvePort(symbolIds, from), toPort: resolvePort(symbolIds, to) };
    const result = addConnection(project, { sheetId, connectionId: createId(), ...ports, lineType, bends: [] });
    project = unwrapResult(result).project;
  }
  return { project, symbolIds };
}

/** Draws `starter` with the editor's commands and router, so the project obeys the rules of one that a user drew. */
export function createStarterProject(starter: Starter, fields: NewProjectFields, context: CreationContext): Project {
  let state: BuildState = { project: { ...createProject(fields, context), sheets: [] }, symbolIds: new Map() };
  for (const sheet of starter.sheets) state = appendSheet(state, sheet, context);
  return routeProject(state.project);
}
