import { buildConnection, buildProject } from "@test/builders";
import { buildPumpCircuit } from "@test/pump-circuit";
import { repairRoutes } from "@/routing/repair-routes";
import { findConnection } from "../lookup";
import { addConnection, setBends, setLineType } from "./connections";

const circuit = buildPumpCircuit();
const pumpOutlet = { symbolId: "pump", portId: "P" };
const valveInlet = { symbolId: "valve", portId: "P" };
const parameters = {
  sheetId: "sheet-1",
  connectionId: "new",
  fromPort: pumpOutlet,
  toPort: { symbolId: "cylinder", portId: "A" },
  lineType: "pilot",
  bends: [],
};

test("a port takes several connections", () => {
  const { project } = addConnection(circuit, parameters);

  expect(findConnection(project.sheets[0], "new")).toEqual(
    buildConnection("pump.P", "cylinder.A", { id: "new", lineType: "pilot" }),
  );
});

test("two different ports of one symbol may be joined", () => {
  expect(addConnection(circuit, { ...parameters, toPort: { symbolId: "pump", portId: "S" } }).ok).toBe(true);
});

test.each([
  ["a port to itself", { toPort: pumpOutlet }, "samePort"],
  ["a port pair that is joined", { toPort: valveInlet }, "duplicateConnection"],
  ["a joined port pair in reverse order", { fromPort: valveInlet, toPort: pumpOutlet }, "duplicateConnection"],
  ["an unknown port", { toPort: { symbolId: "pump", portId: "X" } }, "portNotFound"],
  ["51 bends", { bends: Array(51).fill({ x: 0, y: 0 }) }, "maximumBendCount"],
  ["a bend past the coordinate limits", { bends: [{ x: 0, y: -2010 }] }, "coordinateOutOfRange"],
])("addConnection rejects %s", (_description, overrides, errorCode) => {
  expect(addConnection(circuit, { ...parameters, ...overrides })).toEqual({ ok: false, errorCode });
});

test("addConnection rejects connection 1,501 of a sheet", () => {
  const [sheet] = circuit.sheets;
  const project = buildProject({ sheets: [{ ...sheet, connections: Array(1500).fill(sheet.connections[0]) }] });

  expect(addConnection(project, parameters)).toEqual({ ok: false, errorCode: "maximumConnectionCount" });
});

test("setting the current line type changes nothing", () => {
  expect(setLineType(circuit, { sheetId: "sheet-1", connectionId: "pressure", lineType: "working" }).project).toBe(
    circuit,
  );
});

test("removing a bend discards the stored route", () => {
  const routedProject = buildProject({ sheets: [repairRoutes(circuit.sheets[0])] });

  const { project } = setBends(routedProject, { sheetId: "sheet-1", connectionId: "retract", bends: [] });

  expect(findConnection(project.sheets[0], "retract")).toStrictEqual(
    buildConnection("valve.B", "cylinder.B", { id: "retract" }),
  );
});
