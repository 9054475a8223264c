import fc from "fast-check";
import { addConnection } from "@/project/commands/connections";
import { copySymbols } from "@/project/commands/copy-symbols";
import { deleteSymbols } from "@/project/commands/delete-symbols";
import { createConnectorPartner } from "@/project/commands/links";
import { moveSymbols } from "@/project/commands/move-symbols";
import { placeSymbol } from "@/project/commands/place-symbol";
import { replaceSymbol } from "@/project/commands/replace-symbol";
import { addSheet, deleteSheet, renameSheet } from "@/project/commands/sheets";
import { mirrorSymbol, rotateSymbol, setLabelOffset, setSymbolNote } from "@/project/commands/symbol-properties";
import { noteSchema, sheetTitleSchema } from "@/project/field-schemas";
import { isOffSheetConnector } from "@/project/sheet-links";
import type { Project } from "@/project/types";
import { repairRoutes } from "@/routing/repair-routes";
import { getSymbolDefinition, SYMBOL_LIBRARY } from "@/symbols/library";
import { LINE_TYPES } from "@/symbols/types";
import { createIdGenerator, TIMESTAMP } from "./builders";

// Each command reads the parameters that it needs from one shared object.
const COMMANDS = {
  placeSymbol,
  addConnection,
  moveSymbols,
  rotateSymbol,
  mirrorSymbol,
  replaceSymbol,
  copySymbols,
  deleteSymbols,
  setSymbolNote,
  setLabelOffset,
  addSheet,
  renameSheet,
  deleteSheet,
  placeConnector: (project, parameters) =>
    placeSymbol(project, { ...parameters, defKey: "off-sheet-connector-outgoing" }),
  linkConnector: (project, parameters) =>
    createConnectorPartner(project, { ...parameters, symbolId: parameters.connectorId }),
};

const pointArbitrary = fc.tuple(fc.nat(80), fc.nat(60)).map(([column, row]) => ({ x: column * 10, y: row * 10 }));

export const editArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  firstIndex: fc.nat(1000),
  secondIndex: fc.nat(1000),
  position: pointArbitrary,
  bends: fc.array(pointArbitrary, { maxLength: 1 }),
  text: fc.string({ unit: "binary", maxLength: 20 }),
});

const createId = createIdGenerator();

function pickItem(items, index) {
  return items[index % items.length];
}

function pickPort(sheet, index) {
  const symbol = pickItem(sheet.symbols, index);
  return { symbolId: symbol?.id, portId: symbol && pickItem(getSymbolDefinition(symbol.defKey).ports, index)?.id };
}

/** Applies a value of `editArbitrary` and repairs the routes. Returns `project` when the command refuses the edit. */
export function applyGeneratedEdit(project: Project, edit): Project {
  const { commandName, firstIndex, secondIndex, position, bends, text } = edit;
  const sheet = pickItem(project.sheets, firstIndex);
  const fromPort = pickPort(sheet, firstIndex);
  const result = COMMANDS[commandName](project, {
    createId,
    timestamp: TIMESTAMP,
    sheetId: sheet.id,
    targetSheetId: pickItem(project.sheets, secondIndex).id,
    symbolId: fromPort.symbolId,
    symbolIds: [fromPort.symbolId],
    connectorId: sheet.symbols.find(isOffSheetConnector)?.id,
    defKey: pickItem(SYMBOL_LIBRARY.symbols, secondIndex).key,
    connectionId: createId(),
    fromPort,
    toPort: pickPort(sheet, secondIndex),
    lineType: pickItem(LINE_TYPES, secondIndex),
    bends,
    position,
    offset: position,
    labelOffset: { x: position.x / 7, y: position.y / 7 },
    note: noteSchema.parse(text),
    title: sheetTitleSchema.parse(text),
  });
  if (!result.ok) return project;
  return { ...result.project, sheets: result.project.sheets.map((editedSheet) => repairRoutes(editedSheet)) };
}
