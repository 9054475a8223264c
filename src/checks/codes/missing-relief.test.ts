import { range } from "es-toolkit";
import { editNetlist, insertSymbol } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import {
  CLOSED_LOOP,
  createSplitCircuit,
  FILTRATION_LOOP,
  HI_LO,
  MANIFOLD_WITH_SPARE_STATION,
  OPEN_CENTER,
} from "@test/valid-circuits";

const WITHOUT_RELIEF = editNetlist(OPEN_CENTER, { remove: ["V1"] });
const EXPECTED_FINDINGS = ["missingRelief: P1 has no relief valve"];

test.each(["pump-fixed", "pump-engine", "pump-electric-motor", "pump-two-stage"])("%s needs a relief", (defKey) => {
  expect(listFindings(editNetlist(WITHOUT_RELIEF, { symbols: { P1: defKey } }))).toEqual(EXPECTED_FINDINGS);
});

test.each(["pump-relief", "pump-hand", "pump-air-driven"])("%s needs no relief", (defKey) => {
  expect(listFindings(editNetlist(WITHOUT_RELIEF, { symbols: { P1: defKey } }))).toEqual([]);
});

test.each([
  ["filter", ["IN", "OUT"]],
  ["check", ["IN", "OUT"]],
  ["flow-meter", ["IN", "OUT"]],
  ["hose", ["P", "A1"]],
  ["quick-coupler", ["A1", "P"]],
])("a relief behind a %s protects the pump", (defKey, portIds) => {
  expect(listFindings(insertSymbol(OPEN_CENTER, "P1.P", defKey, portIds))).toEqual([]);
});

test.each([
  ["valve-shutoff", ["P", "A"]],
  ["valve-2-2-normally-open-solenoid-spring", ["P", "A"]],
  ["needle-valve", ["IN", "OUT"]],
])("a relief behind a %s does not protect the pump", (defKey, portIds) => {
  expect(listFindings(insertSymbol(OPEN_CENTER, "P1.P", defKey, portIds))).toEqual(EXPECTED_FINDINGS);
});

test("a relief on a work line does not protect the pump", () => {
  const netlist = editNetlist(OPEN_CENTER, { remove: ["V1.IN"], lines: ["V1.IN V2.A"] });

  expect(listFindings(netlist)).toEqual(EXPECTED_FINDINGS);
});

describe.each([
  ["flow-divider", ["IN", "OUT", "OUT2"]],
  ["flow-divider-gear-2", ["IN", "OUT", "OUT2"]],
  ["flow-control-priority", ["IN", "OUT", "OUT2"]],
  ["valve-ball-three-way", ["P", "A", "B"]],
  ["valve-3-2-selector-solenoid-spring", ["P", "A", "B"]],
])("a pump that feeds a %s", (defKey, portIds) => {
  const netlist = createSplitCircuit(defKey, portIds);

  test("is protected by reliefs downstream", () => {
    expect(listFindings(netlist)).toEqual([]);
  });

  test("is reported when no branch has a relief", () => {
    const symbols = { V2: "valve-4-3-tandem-lever-centered", V3: "valve-4-3-tandem-lever-centered" };

    expect(listFindings(editNetlist(netlist, { symbols }))).toEqual(EXPECTED_FINDINGS);
  });
});

test("a manifold needs a relief in its stack", () => {
  const netlist = editNetlist(MANIFOLD_WITH_SPARE_STATION, { symbols: { MF3: "sandwich-meter-out" } });

  expect(listFindings(netlist)).toEqual(EXPECTED_FINDINGS);
});

test("the unloading valve of a hi-lo circuit does not protect the small pump", () => {
  expect(listFindings(editNetlist(HI_LO, { remove: ["V1"] }))).toEqual(EXPECTED_FINDINGS);
});

test("crossover reliefs do not protect a charge pump", () => {
  expect(listFindings(editNetlist(CLOSED_LOOP, { remove: ["V1"] }))).toEqual(["missingRelief: P2 has no relief valve"]);
});

test("a filtration loop with a shutoff needs a relief", () => {
  expect(listFindings(insertSymbol(FILTRATION_LOOP, "T3.OUT", "valve-shutoff", ["P", "A"]))).toEqual(EXPECTED_FINDINGS);
});

test("a coupler half does not protect the pump", () => {
  const netlist = editNetlist(WITHOUT_RELIEF, { symbols: { MF1: "quick-coupler-half" }, lines: ["P1.P MF1.P"] });

  expect(listFindings(netlist)).toEqual(EXPECTED_FINDINGS);
});

test("the unprotected section of a double pump is named", () => {
  const netlist = editNetlist(OPEN_CENTER, {
    symbols: { P1: "pump-double", M1: "motor-fixed" },
    lines: ["P1.P2 M1.A", "M1.B T1.IN"],
  });

  expect(listFindings(netlist)).toEqual(["missingRelief: P1 port P2 has no relief valve"]);
});

test("a fixed reversible pump needs a relief on each side of its loop", () => {
  const netlist = editNetlist(CLOSED_LOOP, {
    remove: ["V3"],
    symbols: { P1: "pump-fixed-reversible", V3: "relief" },
    lines: ["P1.P M1.A V3.IN", "P1.B M1.B V3.OUT"],
  });

  expect(listFindings(netlist)).toEqual(["missingRelief: P1 port B has no relief valve"]);
});

test("a generic block may contain the relief", () => {
  expect(listFindings(insertSymbol(WITHOUT_RELIEF, "P1.P", "generic-block-2", ["P", "A1"]))).toEqual([]);
});

test("a line too long to trace may end in a relief", () => {
  const hoseNumbers = range(1, 400);
  const netlist = editNetlist(WITHOUT_RELIEF, {
    symbols: { ...Object.fromEntries(hoseNumbers.map((number) => [`MF${number}`, "hose"])), MF400: "plug" },
    lines: ["P1.P MF1.P", ...hoseNumbers.map((number) => `MF${number}.A1 MF${number + 1}.P`)],
  });

  expect(listFindings(netlist)).toEqual([]);
});
