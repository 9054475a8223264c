import { parse } from "papaparse";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { buildPartsList, formatPartsCsv } from "./parts-list";

/** Each argument lists the symbol overrides of one sheet. */
function buildCsv(...sheetSymbols) {
  const sheets = sheetSymbols.map((symbols) => buildSheet({ symbols: symbols.map(buildSymbol) }));
  return formatPartsCsv(buildPartsList(buildProject({ sheets })));
}

function parseRows(csv) {
  return parse(csv, { header: true }).data;
}

test("equal parts with equal notes are grouped across sheets", () => {
  const csv = buildCsv([{ designator: "P10", note: "6 GPM" }], [], [{ designator: "P2", note: "6 GPM" }]);

  expect(parseRows(csv)).toEqual([
    { Quantity: "2", Name: "pump", Note: "6 GPM", Designators: "P2, P10", Sheets: "1, 3" },
  ]);
});

test("notes that differ only in case and spacing are grouped", () => {
  expect(parseRows(buildCsv([{ note: "6 GPM" }, { designator: "P2", note: "6  gpm" }]))).toHaveLength(1);
});

test("notes that differ only in Unicode normalization form are grouped", () => {
  expect(parseRows(buildCsv([{ note: "\u00d6l" }, { designator: "P2", note: "O\u0308l" }]))).toHaveLength(1);
});

test("equal parts with different notes are separate rows", () => {
  expect(parseRows(buildCsv([{ note: "6 GPM" }, { designator: "P2", note: "9 GPM" }]))).toHaveLength(2);
});

test.each(["tank-return", "tank-return-above-level", "off-sheet-connector-outgoing", "off-sheet-connector-incoming"])(
  "%s is not a part",
  (defKey) => {
    expect(parseRows(buildCsv([{}, { defKey, designator: "T1" }])).map((row) => row.Designators)).toEqual(["P1"]);
  },
);

test("the file starts with a byte-order mark", () => {
  expect(buildCsv([{}])).toMatch(/^\uFEFFQuantity,/);
});

test.each(['4" bore, 24" stroke\nØ63 Насос', "2500", "3/4 NPT"])("the note %j is read back as typed", (note) => {
  expect(parseRows(buildCsv([{ note }]))[0].Note).toBe(note);
});

test.each([
  "=1000 PSI",
  "-8 JIC",
  "+24 V",
  "@ 1800 RPM",
  "=1+1\nsecond line",
  "3/4",
  "3:1",
  "1 1/2",
  "00412",
  "1.5E3",
  "(5)",
  "SEP-10",
])("the note %j is marked as text", (note) => {
  expect(parseRows(buildCsv([{ note }]))[0].Note).toBe(`'${note}`);
});
