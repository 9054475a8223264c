import { buildProject, buildSheet, buildSymbol, createIdGenerator } from "@test/builders";
import { findSymbolLocation } from "../lookup";
import { findFreeConnectors, formatLinkDestination, getLinkDestination } from "../sheet-links";
import { copySymbols } from "./copy-symbols";
import { deleteSymbols } from "./delete-symbols";
import { createConnectorPartner, linkConnectors, unlinkConnector } from "./links";
import { replaceSymbol } from "./replace-symbol";
import { deleteSheet, moveSheet } from "./sheets";

const createId = createIdGenerator();

function buildConnector(designator, y) {
  return buildSymbol({ id: designator, designator, defKey: "off-sheet-connector-outgoing", y });
}

const unlinkedProject = buildProject({
  designatorCounters: { MF: 3, P: 1 },
  sheets: [
    buildSheet({ symbols: [buildConnector("MF1", 200)] }),
    buildSheet({
      id: "sheet-2",
      symbols: [buildConnector("MF2", 200), buildConnector("MF3", 400), buildSymbol({ id: "P1", y: 600 })],
    }),
  ],
});
const linkedProject = linkConnectors(unlinkedProject, { symbolId: "MF1", partnerSymbolId: "MF2" }).project;

function listLinks(project) {
  return project.sheets
    .flatMap((sheet) => sheet.symbols)
    .filter((symbol) => "linkedSymbolId" in symbol)
    .map((symbol) => [symbol.id, symbol.linkedSymbolId]);
}

test("a link is stored on both connectors", () => {
  expect(listLinks(linkedProject)).toEqual([
    ["MF1", "MF2"],
    ["MF2", "MF1"],
  ]);
});

test("linking to another connector frees the previous partner", () => {
  const { project } = linkConnectors(linkedProject, { symbolId: "MF1", partnerSymbolId: "MF3" });

  expect(listLinks(project)).toEqual([
    ["MF1", "MF3"],
    ["MF3", "MF1"],
  ]);
});

test.each([
  ["on the same sheet", "MF2", "MF3"],
  ["that is linked", "MF3", "MF1"],
  ["that is not a connector", "MF1", "P1"],
])("linkConnectors rejects a partner %s", (_description, symbolId, partnerSymbolId) => {
  expect(linkConnectors(linkedProject, { symbolId, partnerSymbolId })).toEqual({ ok: false, errorCode: "invalidLink" });
});

test.each([
  ["unlinking one end", (project) => unlinkConnector(project, { symbolId: "MF1" })],
  ["deleting one end", (project) => deleteSymbols(project, { sheetId: "sheet-1", symbolIds: ["MF1"] })],
  [
    "replacing one end with a plug",
    (project) => replaceSymbol(project, { sheetId: "sheet-1", symbolId: "MF1", defKey: "plug" }),
  ],
  ["deleting the sheet of one end", (project) => deleteSheet(project, { sheetId: "sheet-1" })],
])("%s unlinks the other end", (_description, runCommand) => {
  expect(listLinks(runCommand(linkedProject).project)).toEqual([]);
});

test("replacing a connector with one of the other direction keeps its link", () => {
  const parameters = { sheetId: "sheet-1", symbolId: "MF1", defKey: "off-sheet-connector-incoming" };

  expect(listLinks(replaceSymbol(linkedProject, parameters).project)).toEqual(listLinks(linkedProject));
});

test("a copy of a linked connector is unlinked", () => {
  const { project } = copySymbols(linkedProject, {
    sheetId: "sheet-1",
    targetSheetId: "sheet-1",
    symbolIds: ["MF1"],
    createId,
  });

  expect(listLinks(project)).toEqual(listLinks(linkedProject));
});

test("createConnectorPartner places a linked connector of the opposite direction", () => {
  const { project, symbolId } = createConnectorPartner(unlinkedProject, {
    symbolId: "MF1",
    targetSheetId: "sheet-2",
    createId,
  });

  expect(findSymbolLocation(project, symbolId)).toMatchObject({
    sheetId: "sheet-2",
    symbol: { defKey: "off-sheet-connector-incoming", designator: "MF4", linkedSymbolId: "MF1" },
  });
});

test("a link's destination follows its sheet when sheets are reordered", () => {
  const { project } = moveSheet(linkedProject, { sheetId: "sheet-2", targetIndex: 0 });

  const destination = getLinkDestination(project, findSymbolLocation(project, "MF1").symbol);

  expect(formatLinkDestination(destination)).toBe("Sheet 1 · MF2");
});

test("findFreeConnectors lists the unlinked connectors of the other sheets", () => {
  expect(findFreeConnectors(linkedProject, "sheet-1").map(({ symbol }) => symbol.id)).toEqual(["MF3"]);
});
