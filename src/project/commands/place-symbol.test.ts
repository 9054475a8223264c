import { buildProject, buildSheet, buildSymbol, createIdGenerator } from "@test/builders";
import { SYMBOL_LIBRARY } from "@/symbols/library";
import { deleteSymbols } from "./delete-symbols";
import { placeSymbol } from "./place-symbol";

const createId = createIdGenerator();
const parameters = { sheetId: "sheet-1", defKey: "pump-fixed", position: { x: 200, y: 200 }, createId };

test.each([
  ["pump", "P1"],
  ["motor", "M1"],
  ["actuator", "A1"],
  ["directionalValve", "V1"],
  ["pressureFlowValve", "V1"],
  ["checkValve", "V1"],
  ["conditioningStorage", "T1"],
  ["instrumentation", "G1"],
  ["manifold", "MF1"],
])("the first symbol of category %s is %s", (category, expectedDesignator) => {
  const defKey = SYMBOL_LIBRARY.symbols.find((symbol) => symbol.category === category).key;

  const { project } = placeSymbol(buildProject(), { ...parameters, defKey });

  expect(project.sheets[0].symbols[0].designator).toBe(expectedDesignator);
});

test("placeSymbol snaps the position to the grid", () => {
  const { project } = placeSymbol(buildProject(), { ...parameters, position: { x: -3, y: 206 } });

  expect(project.sheets[0].symbols[0]).toMatchObject({ x: 0, y: 210 });
});

test("placeSymbol does not reuse the designator of a deleted symbol", () => {
  const placed = placeSymbol(buildProject(), parameters);
  const deleted = deleteSymbols(placed.project, { sheetId: "sheet-1", symbolIds: [placed.symbolId] });

  const { project } = placeSymbol(deleted.project, parameters);

  expect(project.sheets[0].symbols[0].designator).toBe("P2");
});

test("numbering continues across sheets", () => {
  const placed = placeSymbol(buildProject({ sheets: [buildSheet(), buildSheet({ id: "sheet-2" })] }), parameters);

  const { project } = placeSymbol(placed.project, { ...parameters, sheetId: "sheet-2" });

  expect(project.sheets[1].symbols[0].designator).toBe("P2");
});

test("a port dropped on another port is connected to it", () => {
  const lower = placeSymbol(buildProject(), parameters);

  const upper = placeSymbol(lower.project, { ...parameters, position: { x: 200, y: 100 } });

  expect(upper.project.sheets[0].connections).toMatchObject([
    { fromSymbolId: upper.symbolId, fromPortId: "S", toSymbolId: lower.symbolId, toPortId: "P", lineType: "working" },
  ]);
});

test("placeSymbol rejects symbol 301 of a sheet", () => {
  const symbols = Array.from({ length: 300 }, (_, index) => buildSymbol({ id: `symbol-${index}` }));

  const result = placeSymbol(buildProject({ sheets: [buildSheet({ symbols })] }), parameters);

  expect(result).toEqual({ ok: false, errorCode: "maximumSymbolCount" });
});

test("placeSymbol rejects a position past the coordinate limits", () => {
  const result = placeSymbol(buildProject(), { ...parameters, position: { x: 10_010, y: 0 } });

  expect(result).toEqual({ ok: false, errorCode: "coordinateOutOfRange" });
});
