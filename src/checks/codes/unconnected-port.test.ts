import { editNetlist, swapPorts } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { LOAD_HOLDING, MANIFOLD_WITH_SPARE_STATION, MOTOR_DRIVE, OPEN_CENTER } from "@test/valid-circuits";

test("both ends of a missing line are reported in designator order", () => {
  expect(listFindings(editNetlist(OPEN_CENTER, { remove: ["A1.B"] }))).toEqual([
    "unconnectedPort: A1 port B has no line",
    "unconnectedPort: V2 port B has no line",
  ]);
});

test("a case drain without a line is one finding", () => {
  expect(listFindings(editNetlist(MOTOR_DRIVE, { remove: ["A1.L"] }))).toEqual([
    "unconnectedPort: A1 port L has no line",
  ]);
});

test("a pilot port needs a line", () => {
  expect(listFindings(editNetlist(LOAD_HOLDING, { remove: ["V3.X"] }))).toEqual([
    "unconnectedPort: V3 port X has no line",
  ]);
});

test("the vent of a relief needs no line", () => {
  expect(listFindings(editNetlist(OPEN_CENTER, { symbols: { V1: "relief-pilot-operated" } }))).toEqual([]);
});

test("air pilots need no lines", () => {
  expect(listFindings(editNetlist(OPEN_CENTER, { symbols: { V2: "valve-4-3-tandem-air-centered" } }))).toEqual([]);
});

test("the unlabeled port of a hose is called an open end", () => {
  const netlist = editNetlist(OPEN_CENTER, { symbols: { MF1: "hose" }, lines: ["P1.P MF1.P"] });

  expect(listFindings(netlist)).toEqual(["unconnectedPort: MF1 has an open end"]);
});

test("a manifold may be fed from its far end", () => {
  expect(listFindings(swapPorts(MANIFOLD_WITH_SPARE_STATION, "MF1.P", "MF1.P2"))).toEqual([]);
});

test("a gallery with no line at either end is reported once", () => {
  expect(listFindings(editNetlist(MANIFOLD_WITH_SPARE_STATION, { remove: ["MF1.T"] }))).toEqual([
    "unconnectedPort: MF1 port T has no line",
  ]);
});

test("a plug in the far end of a gallery is not its line", () => {
  const netlist = editNetlist(MANIFOLD_WITH_SPARE_STATION, {
    remove: ["MF1.T"],
    symbols: { MF5: "plug" },
    lines: ["MF1.T2 MF5.P"],
  });

  expect(listFindings(netlist)).toEqual(["unconnectedPort: MF1 port T has no line"]);
});

test("a port of a valve face is named with its station", () => {
  expect(listFindings(editNetlist(MANIFOLD_WITH_SPARE_STATION, { remove: ["MF4.P"] }))).toEqual([
    "unconnectedPort: MF1 port P on valve face 2 has no line",
    "unconnectedPort: MF4 port P has no line",
  ]);
});

test("oil passes between two ports on one point that have no connection", () => {
  const netlist = editNetlist(OPEN_CENTER, {
    remove: ["P1.S"],
    symbols: { T1: { defKey: "reservoir", x: 50, y: 90 }, P1: { defKey: "pump-fixed", x: 0, y: 0 } },
  });

  expect(listFindings(netlist)).toEqual([]);
});
