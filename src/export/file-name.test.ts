import { buildProject } from "@test/builders";
import { addFileNameSuffix, getExportFileName, getUnusedFileName } from "./file-name";

function getPdfName(jobNumber, name) {
  return getExportFileName({ name, titleBlock: { ...buildProject().titleBlock, jobNumber } }, "pdf");
}

test.each([
  ["J-2041", "25-ton shop press", "J-2041 25-ton shop press.pdf"],
  ["", "Насос Ø63", "Насос Ø63.pdf"],
  ["#12/27", '3/4" hose: [50%]?', "12-27 3-4 hose 50.pdf"],
  ["", "../../index", "-..-index.pdf"],
  ["", ".hidden.", "hidden.pdf"],
  ["", "two\nlines\u0000", "two lines.pdf"],
  ["\u0001", ".hidden", "hidden.pdf"],
  ["", "unpaired \ud83d surrogate", "unpaired surrogate.pdf"],
  ["", "???", "Schematic.pdf"],
  ["", "Aux. hydraulics", "Aux hydraulics.pdf"],
  ["", "Con.rod press", "Con rod press.pdf"],
  ["", "Aux.", "Schematic.pdf"],
  ["", "press\u202Eexe", "pressexe.pdf"],
  ["", "AUX", "Schematic.pdf"],
])("job number %j and name %j give %j", (jobNumber, name, expectedFileName) => {
  expect(getPdfName(jobNumber, name)).toBe(expectedFileName);
});

test("the longest name with a suffix fits in 255 bytes", () => {
  const fileName = addFileNameSuffix(getPdfName("油".repeat(30), "圧".repeat(80)), "sheet 50 (100)");

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test("an unused name is kept", () => {
  expect(getUnusedFileName("Press.pdf", ["Winch.pdf"])).toBe("Press.pdf");
});

test("a used name gets the lowest free number, ignoring case", () => {
  expect(getUnusedFileName("Press 2.5.pdf", ["PRESS 2.5.pdf", "Press 2.5 (2).pdf"])).toBe("Press 2.5 (3).pdf");
});
