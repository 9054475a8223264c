import { editNetlist } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { MOTOR_DRIVE } from "@test/valid-circuits";

test.each([
  ["a relief", "V1", "MF1.P P1.P"],
  ["a suction line", "P1.S", "MF1.P P1.S"],
  ["a drain line", "A1.L", "MF1.P A1.L drain"],
])("an unlinked connector in place of %s is the only finding", (_name, removedName, line) => {
  const netlist = editNetlist(MOTOR_DRIVE, {
    remove: [removedName],
    symbols: { MF1: "off-sheet-connector-outgoing" },
    lines: [line],
  });

  expect(listFindings(netlist)).toEqual(["unlinkedConnector: MF1 is not linked to another sheet"]);
});
