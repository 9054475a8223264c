import { range } from "es-toolkit";
import { routeProject } from "@/routing/repair-routes";
import { buildCircuit, editNetlist } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { readReferenceCircuit, REFERENCE_CIRCUIT_NAMES } from "@test/reference-circuits";
import { OPEN_CENTER, VALID_CIRCUITS } from "@test/valid-circuits";
import { checkCircuitInSteps, findCircuitFindings } from "./find-circuit-findings";

const PUMP_SHEET = editNetlist(OPEN_CENTER, {
  remove: ["V1"],
  symbols: { MF1: { defKey: "off-sheet-connector-outgoing", linkedSymbolId: "MF2" } },
  lines: ["P1.P MF1.P"],
});
const RELIEF_SHEET = {
  symbols: { MF2: { defKey: "off-sheet-connector-incoming", linkedSymbolId: "MF1" }, V1: "relief", T2: "tank-return" },
  lines: ["MF2.P V1.IN", "V1.OUT T2.IN"],
};
const GAUGE_SHEET = editNetlist(RELIEF_SHEET, {
  remove: ["V1", "T2"],
  symbols: { G1: "gauge-pressure" },
  lines: ["MF2.P G1.IN"],
});

test.each(REFERENCE_CIRCUIT_NAMES)("the routed reference circuit %s has no findings", (name) => {
  const project = readReferenceCircuit(name);

  expect(findCircuitFindings(routeProject(project))).toEqual([]);
});

test.each(Object.entries(VALID_CIRCUITS))("there are no findings for %s", (_name, netlist) => {
  expect(listFindings(netlist)).toEqual([]);
});

test("an empty project has no findings", () => {
  expect(listFindings({ symbols: {}, lines: [] })).toEqual([]);
});

test("a finding identifies its symbol and port", () => {
  expect(findCircuitFindings(buildCircuit(editNetlist(OPEN_CENTER, { remove: ["V1"] })))).toEqual([
    { code: "missingRelief", symbolId: "P1", designator: "P1", portId: "P", message: "P1 has no relief valve" },
  ]);
});

test("hydraulic faults on any sheet are listed before gaps in the drawing", () => {
  const unconnectedGaugeSheet = { symbols: { G1: "gauge-pressure" }, lines: [] };

  expect(listFindings(unconnectedGaugeSheet, editNetlist(OPEN_CENTER, { remove: ["V1"] }))).toEqual([
    "missingRelief: P1 has no relief valve",
    "unconnectedPort: G1 has no line",
  ]);
});

test("a relief on a linked sheet protects the pump", () => {
  expect(listFindings(PUMP_SHEET, RELIEF_SHEET)).toEqual([]);
});

test("a linked sheet without a relief does not protect the pump", () => {
  expect(listFindings(PUMP_SHEET, GAUGE_SHEET)).toEqual(["missingRelief: P1 has no relief valve"]);
});

describe("with a cache", () => {
  test("an unchanged sheet is not analyzed again", () => {
    const cache = new Map();
    const project = buildCircuit({ symbols: { G1: "gauge-pressure" }, lines: [] });
    const [finding] = findCircuitFindings(project, cache);

    expect(findCircuitFindings({ ...project, name: "Renamed" }, cache)[0]).toBe(finding);
  });

  test("an edit to one sheet changes the findings of an unchanged linked sheet", () => {
    const cache = new Map();
    const project = buildCircuit(PUMP_SHEET, RELIEF_SHEET);
    findCircuitFindings(project, cache);
    const sheets = [project.sheets[0], buildCircuit(PUMP_SHEET, GAUGE_SHEET).sheets[1]];

    expect(findCircuitFindings({ ...project, sheets }, cache)).toMatchObject([{ code: "missingRelief" }]);
  });

  test("an edit to a sheet that no trace reaches repeats no trace", () => {
    const cache = new Map();
    const project = buildCircuit(PUMP_SHEET, GAUGE_SHEET, { symbols: {}, lines: [] });
    const [finding] = findCircuitFindings(project, cache);
    const sheets = project.sheets.with(2, { ...project.sheets[2], title: "Edited" });

    expect(findCircuitFindings({ ...project, sheets }, cache)[0]).toBe(finding);
  });

  test("a check that is abandoned at any step does not change the findings of the next", () => {
    const project = buildCircuit(PUMP_SHEET, RELIEF_SHEET);
    const editedProject = { ...project, sheets: [project.sheets[0], buildCircuit(PUMP_SHEET, GAUGE_SHEET).sheets[1]] };
    const stepCount = [...checkCircuitInSteps(project, new Map())].length;

    for (const completedStepCount of range(stepCount + 1)) {
      const cache = new Map();
      const steps = checkCircuitInSteps(project, cache);
      range(completedStepCount).forEach(() => steps.next());

      expect(findCircuitFindings(editedProject, cache)).toEqual(findCircuitFindings(editedProject));
    }
  });

  test("a change of convention changes the port labels in the messages", () => {
    const cache = new Map();
    const project = buildCircuit(editNetlist(OPEN_CENTER, { remove: ["V1.OUT"] }));
    findCircuitFindings(project, cache);

    expect(findCircuitFindings({ ...project, convention: "ANSI" }, cache)).toMatchObject([
      { message: "V1 port TANK has no line" },
    ]);
  });
});
