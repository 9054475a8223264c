import { editNetlist } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { CLOSED_LOOP, MOTOR_DRIVE, OPEN_CENTER } from "@test/valid-circuits";

const EXPECTED_FINDINGS = ["drainNotToTank: A1 does not drain to a tank"];

function redrawDrain(lines, symbols = {}) {
  return editNetlist(MOTOR_DRIVE, { remove: ["A1.L"], symbols, lines: lines.map((line) => `${line} drain`) });
}

test.each([
  ["the return line", "V2.T"],
  ["the suction line", "P1.S"],
])("a case drain may join %s", (_name, port) => {
  expect(listFindings(redrawDrain([`A1.L ${port}`]))).toEqual([]);
});

test.each([
  ["the pressure line", "P1.P"],
  ["a work line", "V2.B"],
])("a case drain that joins %s is reported", (_name, port) => {
  expect(listFindings(redrawDrain([`A1.L ${port}`]))).toEqual(EXPECTED_FINDINGS);
});

test.each(["cooler", "filter-bypass", "check-spring"])("a case drain may pass through a %s", (defKey) => {
  expect(listFindings(redrawDrain(["A1.L X1.IN", "X1.OUT T1.L"], { X1: defKey }))).toEqual([]);
});

test("a case drain behind a reversed check is reported", () => {
  expect(listFindings(redrawDrain(["A1.L V3.OUT", "V3.IN T1.L"], { V3: "check" }))).toEqual(EXPECTED_FINDINGS);
});

test("a plugged case drain is reported", () => {
  expect(listFindings(redrawDrain(["A1.L MF1.P"], { MF1: "plug" }))).toEqual(EXPECTED_FINDINGS);
});

test("a generic block may lead to a tank", () => {
  expect(listFindings(redrawDrain(["A1.L MF1.P"], { MF1: "generic-block-6" }))).toEqual([]);
});

test("two cases that drain only into each other are both reported", () => {
  expect(listFindings(editNetlist(CLOSED_LOOP, { remove: ["T1.L"] }))).toEqual([
    "drainNotToTank: M1 does not drain to a tank",
    "drainNotToTank: P1 does not drain to a tank",
  ]);
});

test("a pilot drain that joins the valve's own outlet is reported", () => {
  const netlist = editNetlist(OPEN_CENTER, {
    remove: ["V2.P"],
    symbols: { V3: "reducing" },
    lines: ["P1.P V3.IN", "V3.OUT V2.P", "V3.L V3.OUT drain"],
  });

  expect(listFindings(netlist)).toEqual(["drainNotToTank: V3 does not drain to a tank"]);
});
