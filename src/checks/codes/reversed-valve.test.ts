import { editNetlist, insertSymbol, swapPorts } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { HI_LO, OPEN_CENTER } from "@test/valid-circuits";

const REVERSED_RELIEF = swapPorts(OPEN_CENTER, "V1.IN", "V1.OUT");
const EXPECTED_RELIEF_FINDINGS = ["reversedValve: V1 is backward, with its inlet on the tank side"];

test("a reversed check after the relief is reported", () => {
  expect(listFindings(insertSymbol(OPEN_CENTER, "V2.P", "check", ["IN", "OUT"]))).toEqual([
    "reversedValve: X1 is backward and blocks the flow from P1",
  ]);
});

test("a reversed check before the relief also leaves the pump unprotected", () => {
  expect(listFindings(insertSymbol(OPEN_CENTER, "P1.P", "check-spring", ["OUT", "IN"]))).toEqual([
    "missingRelief: P1 has no relief valve",
    "reversedValve: X1 is backward and blocks the flow from P1",
  ]);
});

test("a reversed check between the pumps of a hi-lo circuit is reported", () => {
  expect(listFindings(swapPorts(HI_LO, "V3.IN", "V3.OUT"))).toEqual([
    "reversedValve: V3 is backward and blocks the flow from P2",
  ]);
});

test("a check between two pumps is not reversed while the circuit has no consumer yet", () => {
  const netlist = editNetlist(OPEN_CENTER, {
    remove: ["V2", "A1"],
    symbols: { P2: "pump-fixed", V3: "check" },
    lines: ["T1.OUT P2.S", "P2.P V3.IN", "V3.OUT P1.P"],
  });

  expect(listFindings(netlist)).toEqual([]);
});

test("an anti-cavitation check into the pressure line is not reversed", () => {
  const netlist = editNetlist(OPEN_CENTER, { symbols: { V3: "check" }, lines: ["T1.OUT V3.IN", "V3.OUT P1.P"] });

  expect(listFindings(netlist)).toEqual([]);
});

test("a check that leads from a working pump line to a gauge is not reversed", () => {
  const netlist = editNetlist(OPEN_CENTER, {
    symbols: { V3: "check", G1: "gauge-pressure" },
    lines: ["P1.P V3.IN", "V3.OUT G1.IN"],
  });

  expect(listFindings(netlist)).toEqual([]);
});

test.each(["relief", "relief-pilot-operated", "relief-anti-cavitation"])("a reversed %s is one finding", (defKey) => {
  expect(listFindings(editNetlist(REVERSED_RELIEF, { symbols: { V1: defKey } }))).toEqual(EXPECTED_RELIEF_FINDINGS);
});

test("the tank side extends through a return filter", () => {
  expect(listFindings(insertSymbol(REVERSED_RELIEF, "T1.IN", "filter", ["OUT", "IN"]))).toEqual(
    EXPECTED_RELIEF_FINDINGS,
  );
});

test("a reversed port relief is reported", () => {
  const netlist = editNetlist(OPEN_CENTER, { symbols: { V3: "relief" }, lines: ["V3.OUT A1.A", "V3.IN T1.IN"] });

  expect(listFindings(netlist)).toEqual(["reversedValve: V3 is backward, with its inlet on the tank side"]);
});

test("a monoblock valve whose inlet and outlet are exchanged is reported", () => {
  const netlist = editNetlist(OPEN_CENTER, { remove: ["V1"], symbols: { V2: "valve-monoblock-1" } });

  expect(listFindings(swapPorts(netlist, "V2.P", "V2.T"))).toEqual([
    "reversedValve: V2 is backward, with its inlet on the tank side",
  ]);
});
