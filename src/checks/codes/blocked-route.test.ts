import { repairRoutes } from "@/routing/repair-routes";
import { buildCircuit } from "@test/circuit-builder";
import { findCircuitFindings } from "../find-circuit-findings";

function checkRoutedCircuit(obstacles) {
  const project = buildCircuit({
    symbols: {
      P1: { defKey: "pump-hand-reservoir", x: 200, y: 500 },
      A1: { defKey: "cylinder-plunger", x: 600, y: 100 },
      ...obstacles,
    },
    lines: ["P1.P A1.A"],
  });
  return findCircuitFindings({ ...project, sheets: [repairRoutes(project.sheets[0])] });
}

test("a line that detours around a symbol is not reported", () => {
  expect(checkRoutedCircuit({ M1: { defKey: "engine", x: 200, y: 300 } })).toEqual([]);
});

test("a line whose port is covered by another symbol is reported", () => {
  expect(checkRoutedCircuit({ M1: { defKey: "engine", x: 200, y: 360 } })).toMatchObject([
    { code: "blockedRoute", designator: "P1", portId: "P", message: "The line from P1 to A1 has no clear route" },
  ]);
});
