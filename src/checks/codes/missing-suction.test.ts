import { editNetlist, insertSymbol, swapPorts } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { OPEN_CENTER } from "@test/valid-circuits";

const EXPECTED_FINDING = "missingSuction: P1 cannot draw oil from a reservoir";

test.each([
  ["strainer", ["OUT", "IN"]],
  ["check", ["OUT", "IN"]],
  ["valve-shutoff", ["A", "P"]],
  ["hose", ["P", "A1"]],
  ["generic-block-2", ["P", "A1"]],
])("a pump draws through a %s", (defKey, portIds) => {
  expect(listFindings(insertSymbol(OPEN_CENTER, "P1.S", defKey, portIds))).toEqual([]);
});

test("a pump draws from a small tank symbol", () => {
  const netlist = editNetlist(OPEN_CENTER, { remove: ["P1.S"], symbols: { T2: "tank-return" }, lines: ["P1.S T2.IN"] });

  expect(listFindings(netlist)).toEqual([]);
});

test("a pump cannot draw through a reversed check", () => {
  expect(listFindings(insertSymbol(OPEN_CENTER, "P1.S", "check", ["IN", "OUT"]))).toEqual([EXPECTED_FINDING]);
});

test("a pump whose inlet and outlet are exchanged is reported", () => {
  expect(listFindings(swapPorts(OPEN_CENTER, "P1.S", "P1.P"))).toEqual([EXPECTED_FINDING]);
});

test("a pump whose inlet is teed into its own outlet is reported", () => {
  const netlist = editNetlist(OPEN_CENTER, { remove: ["P1.S"], lines: ["P1.S P1.P"] });

  expect(listFindings(netlist)).toEqual([EXPECTED_FINDING]);
});

test("a cylinder circuit that returns straight to the pump inlet is reported", () => {
  const netlist = editNetlist(OPEN_CENTER, { remove: ["T1"], lines: ["V2.T P1.S"] });

  expect(listFindings(netlist)).toEqual([EXPECTED_FINDING]);
});

test("a motor that returns to the pump inlet is a closed loop", () => {
  const netlist = { symbols: { P1: "pump-relief", M1: "motor-fixed" }, lines: ["P1.P M1.A", "M1.B P1.S"] };

  expect(listFindings(netlist)).toEqual([]);
});

test("an inlet without a line is also an unconnected port", () => {
  expect(listFindings(editNetlist(OPEN_CENTER, { remove: ["P1.S"] }))).toEqual([
    EXPECTED_FINDING,
    "unconnectedPort: P1 port S has no line",
  ]);
});
