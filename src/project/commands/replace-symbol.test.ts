import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { buildPumpCircuit, VALVE } from "@test/pump-circuit";
import { findSymbol } from "../lookup";
import { replaceSymbol } from "./replace-symbol";

const circuit = buildPumpCircuit();
const target = { sheetId: "sheet-1", symbolId: "valve" };

test("a replacement with the same prefix keeps the designator", () => {
  const { project } = replaceSymbol(circuit, { ...target, defKey: "relief" });

  expect(findSymbol(project.sheets[0], "valve").designator).toBe("V1");
});

test("a replacement with another prefix gets the next designator of that prefix", () => {
  const { project } = replaceSymbol(circuit, { ...target, defKey: "pump-variable" });

  expect(findSymbol(project.sheets[0], "valve").designator).toBe("P2");
});

test("a replacement keeps the note, position and rotation", () => {
  const symbol = buildSymbol({ note: "6 GPM", x: 50, y: 70, rotation: 270 });
  const original = buildProject({ sheets: [buildSheet({ symbols: [symbol] })] });

  const { project } = replaceSymbol(original, { sheetId: "sheet-1", symbolId: symbol.id, defKey: "pump-variable" });

  expect(project.sheets[0].symbols).toEqual([{ ...symbol, defKey: "pump-variable" }]);
});

test("connections to port ids that the replacement lacks are removed and counted", () => {
  const { project, removedConnectionCount } = replaceSymbol(circuit, { ...target, defKey: "valve-shutoff" });

  expect(project.sheets[0].connections.map(({ id }) => id)).toEqual(["pressure", "extend"]);
  expect(removedConnectionCount).toBe(2);
});

test("replacing a symbol with its own definition changes nothing", () => {
  expect(replaceSymbol(circuit, { ...target, defKey: VALVE.defKey }).project).toBe(circuit);
});
