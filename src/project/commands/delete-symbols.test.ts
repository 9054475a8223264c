import { buildPumpCircuit } from "@test/pump-circuit";
import { deleteSymbols } from "./delete-symbols";

test("deleting a symbol deletes its connections and no others", () => {
  const { project } = deleteSymbols(buildPumpCircuit(), { sheetId: "sheet-1", symbolIds: ["pump"] });

  expect(project.sheets[0].connections.map(({ id }) => id)).toEqual(["extend", "retract"]);
});

test("deleteSymbols rejects ids that are not on the sheet", () => {
  const result = deleteSymbols(buildPumpCircuit(), { sheetId: "sheet-2", symbolIds: ["pump"] });

  expect(result).toEqual({ ok: false, errorCode: "symbolNotFound" });
});
