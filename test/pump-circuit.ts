import { buildConnection, buildProject, buildSheet, buildSymbol } from "./builders";

export const PUMP = buildSymbol({ id: "pump", x: 290, y: 440 });
export const VALVE = buildSymbol({
  id: "valve",
  defKey: "valve-4-3-tandem-lever-centered",
  designator: "V1",
  x: 300,
  y: 240,
});
export const CYLINDER = buildSymbol({
  id: "cylinder",
  defKey: "cylinder-double-acting",
  designator: "A1",
  x: 300,
  y: 80,
});

/** A pump, a 4-port valve with four connections, and a cylinder on "sheet-1", then the empty "sheet-2". */
export function buildPumpCircuit() {
  const connections = [
    buildConnection("pump.P", "valve.P", { id: "pressure" }),
    buildConnection("valve.T", "pump.S", { id: "return" }),
    buildConnection("valve.A", "cylinder.A", { id: "extend" }),
    buildConnection("valve.B", "cylinder.B", { id: "retract", bends: [{ x: 340, y: 160 }] }),
  ];
  return buildProject({
    designatorCounters: { P: 1, V: 1, A: 1 },
    sheets: [buildSheet({ symbols: [PUMP, VALVE, CYLINDER], connections }), buildSheet({ id: "sheet-2" })],
  });
}
