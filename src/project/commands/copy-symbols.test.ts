import { buildProject, buildSheet, buildSymbol, createIdGenerator } from "@test/builders";
import { buildPumpCircuit, CYLINDER } from "@test/pump-circuit";
import { hasOverlap } from "@/geometry/box";
import { getSymbolGeometry } from "../symbol-geometry";
import { copySymbols } from "./copy-symbols";

const circuit = buildPumpCircuit();
const parameters = {
  sheetId: "sheet-1",
  targetSheetId: "sheet-2",
  symbolIds: ["valve", "cylinder"],
  createId: createIdGenerator(),
};

test("copies get new designators", () => {
  const { project } = copySymbols(circuit, parameters);

  expect(project.sheets[1].symbols.map((symbol) => symbol.designator)).toEqual(["A2", "V2"]);
});

test("only the connections between the copied symbols are copied", () => {
  const { project, symbolIds } = copySymbols(circuit, parameters);

  const [toSymbolId, fromSymbolId] = symbolIds;
  expect(project.sheets[1].connections).toMatchObject([
    { fromSymbolId, fromPortId: "A", toSymbolId },
    { fromSymbolId, fromPortId: "B", toSymbolId },
  ]);
});

test("a copy on an empty sheet keeps its position", () => {
  const { project } = copySymbols(circuit, parameters);

  expect(project.sheets[1].symbols[0]).toMatchObject({ x: CYLINDER.x, y: CYLINDER.y });
});

test("a duplicate overlaps no symbol of its sheet", () => {
  const { project } = copySymbols(circuit, { ...parameters, symbolIds: ["valve"], targetSheetId: "sheet-1" });

  const boxes = project.sheets[0].symbols.map((symbol) => getSymbolGeometry(symbol).bounds);
  expect(boxes.slice(0, -1).filter((box) => hasOverlap(box, boxes.at(-1)))).toEqual([]);
});

test("copySymbols rejects a group that would exceed 300 symbols", () => {
  const symbols = Array.from({ length: 299 }, (_, index) => buildSymbol({ id: `symbol-${index}` }));
  const project = buildProject({ sheets: [circuit.sheets[0], buildSheet({ id: "sheet-2", symbols })] });

  expect(copySymbols(project, parameters)).toEqual({ ok: false, errorCode: "maximumSymbolCount" });
});

test("copySymbols rejects a duplicate that has no room within the coordinate limits", () => {
  const symbols = [buildSymbol({ id: "first", x: -1900, y: -1900 }), buildSymbol({ id: "second", x: 9900, y: 9900 })];
  const project = buildProject({ sheets: [buildSheet({ symbols })] });

  const result = copySymbols(project, { ...parameters, symbolIds: ["first", "second"], targetSheetId: "sheet-1" });

  expect(result).toEqual({ ok: false, errorCode: "coordinateOutOfRange" });
});
