import { buildPumpCircuit } from "@test/pump-circuit";
import { setConvention, updateTitleBlock } from "./project-properties";

const circuit = buildPumpCircuit();
const formValues = {
  sheetId: "sheet-2",
  sheetTitle: "",
  titleBlock: { ...circuit.titleBlock },
  paperSize: "A4",
  orientation: "landscape",
};

test("setConvention changes only the convention", () => {
  expect(setConvention(circuit, "ANSI").project).toEqual({ ...circuit, convention: "ANSI" });
});

test("submitting an unchanged title block changes nothing", () => {
  expect(updateTitleBlock(circuit, formValues).project).toBe(circuit);
});

test("updateTitleBlock gives the sheet title to one sheet", () => {
  const { project } = updateTitleBlock(circuit, { ...formValues, sheetTitle: "Clamp" });

  expect(project.sheets.map((sheet) => sheet.title)).toEqual(["", "Clamp"]);
});
