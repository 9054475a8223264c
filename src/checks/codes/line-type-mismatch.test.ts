import { editNetlist } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { LOAD_HOLDING, MOTOR_DRIVE, OPEN_CENTER } from "@test/valid-circuits";

test.each(["working", "drain"])("a pilot port with only a %s line is reported", (lineType) => {
  const netlist = editNetlist(LOAD_HOLDING, { remove: ["V3.X"], lines: [`V3.X V2.A ${lineType}`] });

  expect(listFindings(netlist)).toEqual(["lineTypeMismatch: V3 port X needs a pilot line"]);
});

test("a working line from a case drain to the reservoir is reported at the case only", () => {
  const netlist = editNetlist(MOTOR_DRIVE, { remove: ["A1.L"], lines: ["A1.L T1.L"] });

  expect(listFindings(netlist)).toEqual(["lineTypeMismatch: A1 port L needs a drain line"]);
});

test("a pilot port that has a pilot line may also have a working line", () => {
  const netlist = editNetlist(LOAD_HOLDING, { symbols: { G1: "gauge-pressure" }, lines: ["G1.IN V3.X"] });

  expect(listFindings(netlist)).toEqual([]);
});

test("a gauge port accepts a working line", () => {
  const netlist = editNetlist(OPEN_CENTER, {
    symbols: { T2: "accumulator-safety-block", T3: "accumulator-bladder", G1: "gauge-pressure" },
    lines: ["P1.P T2.IN", "T2.OUT T3.IN", "T2.T T1.IN", "T2.M G1.IN"],
  });

  expect(listFindings(netlist)).toEqual([]);
});

test("the type of a connection between touching ports is ignored", () => {
  const netlist = editNetlist(MOTOR_DRIVE, {
    remove: ["A1.L"],
    symbols: { A1: { defKey: "motor-reversible-drain", x: 0, y: 0 }, T2: { defKey: "tank-return", x: 40, y: 80 } },
    lines: ["A1.L T2.IN"],
  });

  expect(listFindings(netlist)).toEqual([]);
});
