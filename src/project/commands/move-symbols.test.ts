import { createIdGenerator } from "@test/builders";
import { buildPumpCircuit } from "@test/pump-circuit";
import { findConnection } from "../lookup";
import { deleteConnection } from "./connections";
import { moveSymbols } from "./move-symbols";

const circuit = buildPumpCircuit();
const parameters = { sheetId: "sheet-1", offset: { x: 50, y: 0 }, createId: createIdGenerator() };
const pumpOntoValve = { ...parameters, symbolIds: ["pump"], offset: { x: 0, y: -110 } };

test("bends move when both ends of their connection move", () => {
  const { project } = moveSymbols(circuit, { ...parameters, symbolIds: ["valve", "cylinder"] });

  expect(findConnection(project.sheets[0], "retract").bends).toEqual([{ x: 390, y: 160 }]);
});

test("bends stay when one end of their connection moves", () => {
  const { project } = moveSymbols(circuit, { ...parameters, symbolIds: ["cylinder"] });

  expect(findConnection(project.sheets[0], "retract").bends).toEqual([{ x: 340, y: 160 }]);
});

test("an offset below half a grid step changes nothing", () => {
  const { project } = moveSymbols(circuit, { ...parameters, symbolIds: ["pump"], offset: { x: 4, y: -4 } });

  expect(project).toBe(circuit);
});

test("moving a port onto another port connects them", () => {
  const disconnected = deleteConnection(circuit, { sheetId: "sheet-1", connectionId: "pressure" });

  const { project } = moveSymbols(disconnected.project, pumpOntoValve);

  expect(project.sheets[0].connections.at(-1)).toMatchObject({ fromSymbolId: "pump", fromPortId: "P", toPortId: "P" });
});

test("moving connected ports together adds no second connection", () => {
  const { project } = moveSymbols(circuit, pumpOntoValve);

  expect(project.sheets[0].connections).toHaveLength(4);
});

test("moveSymbols rejects an offset past the coordinate limits", () => {
  const result = moveSymbols(circuit, { ...parameters, symbolIds: ["pump"], offset: { x: -3000, y: 0 } });

  expect(result).toEqual({ ok: false, errorCode: "coordinateOutOfRange" });
});
