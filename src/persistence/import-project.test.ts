import { readFileSync } from "node:fs";
import { range } from "es-toolkit";
import { set } from "es-toolkit/compat";
import { buildConnection, buildProject, buildSheet, buildSymbol } from "@test/builders";
import { findLineViolations } from "@test/line-rules";
import { buildPumpCircuit } from "@test/pump-circuit";
import { getReferenceCircuitPath, REFERENCE_CIRCUIT_NAMES } from "@test/reference-circuits";
import { findImportSizeFailure, parseImportedProject } from "./import-project";
import { serializeProjectFile } from "./project-file";

const CLEAN_TEXT = serializeProjectFile(buildPumpCircuit());

function importWithValue(path, value) {
  return parseImportedProject(JSON.stringify(set(JSON.parse(CLEAN_TEXT), `project.${path}`, value)));
}

function reverseKeys(_key, value) {
  const isObject = typeof value === "object" && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each(REFERENCE_CIRCUIT_NAMES)("%s imports with valid routes", async (name) => {
  const result = await parseImportedProject(readFileSync(getReferenceCircuitPath(name), "utf8"));

  expect(result.project.sheets.flatMap(findLineViolations)).toEqual([]);
});

test.each([
  ["a byte-order mark", `\uFEFF${CLEAN_TEXT}`],
  ["CRLF and indentation", `${JSON.stringify(JSON.parse(CLEAN_TEXT), null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["reordered keys", JSON.stringify(JSON.parse(CLEAN_TEXT), reverseKeys)],
  ["an unknown key", CLEAN_TEXT.replace('"name"', '"comment":"Checked","name"')],
  ["a __proto__ key", CLEAN_TEXT.replace('"name"', '"__proto__":{"isPolluted":true},"name"')],
])("a file with %s imports like the clean file", async (_description, text) => {
  const { project } = await parseImportedProject(CLEAN_TEXT);

  const result = await parseImportedProject(text);

  expect(result).toEqual({ ok: true, project });
  expect(result.project.isPolluted).toBeUndefined();
});

test.each(["%PDF-1.7\n%\uFFFD\0", "null", "[]", "{}", '{"schemaVersion":1}', '{"schemaVersion":0,"project":{}}'])(
  "%j is refused as not a project",
  async (text) => {
    expect(await parseImportedProject(text)).toMatchObject({
      ok: false,
      reason: expect.stringContaining("The file isn't a Portline project."),
    });
  },
);

test.each(["", "\uFEFF\r\n"])("%j is refused as empty", async (text) => {
  expect(await parseImportedProject(text)).toMatchObject({ reason: expect.stringContaining("The file is empty.") });
});

test.each([
  ["UTF-16", Buffer.from(`\uFEFF${CLEAN_TEXT}`, "utf16le")],
  ["UTF-16 without a byte-order mark", Buffer.from(CLEAN_TEXT, "utf16le")],
  ["Windows-1252", Buffer.from(CLEAN_TEXT.replace("Shop press", "Müller press"), "latin1")],
])("a file in %s is refused for its encoding", async (_encoding, bytes) => {
  expect(await parseImportedProject(bytes.toString("utf8"))).toMatchObject({
    reason: expect.stringContaining("isn't saved as UTF-8"),
  });
});

test.each(["🔧 👩‍🔧", "مكبس ٢٥ طن", "מכבש \u200f25", '</text> &amp; "\\" $&', "NUL"])(
  "the name and note %j are imported unchanged",
  async (text) => {
    const sheets = [buildSheet({ symbols: [buildSymbol({ note: text })] })];

    const { project } = await parseImportedProject(serializeProjectFile(buildProject({ name: text, sheets })));

    expect(project).toMatchObject({ name: text, sheets });
  },
);

test("a truncated file is refused as incomplete", async () => {
  expect(await parseImportedProject(CLEAN_TEXT.slice(0, 300))).toMatchObject({
    reason: "The file is incomplete or damaged: it isn't valid JSON.",
  });
});

test("a newer schemaVersion is reported whatever else the file holds", async () => {
  expect(await parseImportedProject('{"schemaVersion":2}')).toMatchObject({ ok: false, errorCode: "newerVersion" });
});

test("the size limit is 50 MB inclusive", () => {
  expect(findImportSizeFailure(50 * 2 ** 20)).toBeUndefined();
  expect(findImportSizeFailure(50 * 2 ** 20 + 1).reason).toBe("The file is larger than the 50 MB limit.");
});

test.each([
  ["name", " ", "Name: Enter a name."],
  ["name", null, "Name: Use text in quotes."],
  ["createdAt", "2027-01-09 12:00", "Created at: Use a time in the form 2027-01-31T14:30:00Z."],
  ["sheets.0.symbols.0.x", "290", "Sheet 1, symbol 1, x: Use a number."],
  ["paperSize", "A0", "Paper size: Use one of A4, A3, Letter, Tabloid."],
  ["titleBlock.date", "2027-02-30", "Title block, date: Use a date in the form 2027-01-31."],
  ["titleBlock.customer", undefined, "Title block, customer: This value is missing."],
  ["designatorCounters", { constructor: 1 }, "Designator counters, constructor: Use a prefix in capital letters"],
  ["designatorCounters.MF", -1, "Designator counters, MF: Use a whole number from 0."],
  ["sheets", {}, "Sheets: Use a list in square brackets."],
  ["sheets.0.id", "", "Sheet 1, id: Use 1 to 100 characters."],
  ["sheets.0.symbols.0", null, "Sheet 1, symbol 1: Use fields in curly brackets."],
  ["sheets.0.symbols.0.isMirrored", "true", "Sheet 1, symbol 1, is mirrored: Use true or false."],
  ["sheets.0.symbols.0.labelOffset", { x: 1e6, y: 0 }, "label offset, x: A label can be up to 12,000 units from"],
  ["sheets.0.symbols.0.defKey", `x${"🔧".repeat(70)}`, `“x${"🔧".repeat(59)}…”`],
  ["designatorCounters.V", 1e6, "Designator numbers can go up to 999,999."],
  ["sheets", [], "Sheets: A project must keep at least 1 sheet."],
  ["sheets", range(51), "Sheets: A project holds up to 50 sheets."],
  ["sheets.1.id", "sheet-1", "Two sheets have the same id, “sheet-1”."],
  ["sheets.1.symbols", range(301), "Sheet 2, symbols: A sheet holds up to 300 symbols."],
  ["sheets.1.connections", range(1501), "Sheet 2, connections: A sheet holds up to 1,500 lines."],
  ["sheets.1.symbols", [buildSymbol({ id: "pump", designator: "P2" })], "Two symbols have the same id, “pump”."],
  ["sheets.1.symbols", [buildSymbol()], "Two symbols have the same designator, P1."],
  ["sheets.0.symbols.0.id", "__proto__", "Sheet 1, symbol 1, id: This id is reserved. Use another."],
  ["sheets.0.symbols.0.x", 295, "Sheet 1, symbol 1, x: Positions must be on the 10-unit grid."],
  ["sheets.0.symbols.0.x", 290.00000000000006, "Sheet 1, symbol 1, x: Positions must be on the 10-unit grid."],
  ["sheets.0.symbols.0.y", 10_010, "Sheet 1, symbol 1, y: Positions run from -2,000 to 10,000."],
  ["sheets.0.symbols.0.rotation", 45, "Sheet 1, symbol 1, rotation: Use one of 0, 90, 180, 270."],
  ["sheets.0.symbols.2.note", "x".repeat(201), "Sheet 1, symbol 3, note: Use 200 characters or fewer."],
  ["sheets.0.symbols.0.designator", "P01", "Use capital letters and a number, such as V3."],
  ["sheets.0.symbols.0.designator", "M1", "Sheet 1: M1 (pump) needs a designator with the prefix P."],
  ["sheets.0.symbols.0.defKey", "pump-x", "P1 is a symbol that this version of Portline doesn't have: “pump-x”."],
  ["sheets.0.connections.1.id", "pressure", "Two lines have the same id, “pressure”."],
  ["sheets.0.connections.0.toPortId", "Z", "Sheet 1: A line ends at a port that V1 doesn't have: “Z”."],
  ["sheets.0.connections.0.toSymbolId", "constructor", "Sheet 1: A line ends at a symbol that isn't on this sheet."],
  ["sheets.0.connections.0.bends", range(51), "Sheet 1, line 1, bends: A line can have up to 50 bends."],
  ["sheets.0.connections.3.bends.0.x", 1, "Sheet 1, line 4, bend 1, x: Positions must be on the 10-unit grid."],
  ["sheets.0.connections.4", buildConnection("pump.P", "pump.P"), "Sheet 1: A line joins a port to itself."],
  ["sheets.0.connections.4", buildConnection("valve.P", "pump.P"), "Two lines at V1 join the same pair of ports."],
  ["sheets.1.connections.0", buildConnection("valve.A", "pump.P"), "Sheet 2: A line ends at a symbol that isn't"],
])("an invalid %s is refused with the cause (case %#)", async (path, value, expectedReason) => {
  expect(await importWithValue(path, value)).toMatchObject({
    ok: false,
    reason: expect.stringContaining(expectedReason),
  });
});

describe("sheet links", () => {
  const buildConnector = (designator, linkedSymbolId) =>
    buildSymbol({ id: designator, defKey: "off-sheet-connector-outgoing", designator, linkedSymbolId });

  function importSheets(...symbolLists) {
    const sheets = symbolLists.map((symbols, index) => buildSheet({ id: `sheet-${index}`, symbols }));
    return parseImportedProject(serializeProjectFile(buildProject({ sheets })));
  }

  test("a mutual link between two sheets is accepted", async () => {
    expect(await importSheets([buildConnector("MF1", "MF2")], [buildConnector("MF2", "MF1")])).toMatchObject({
      ok: true,
    });
  });

  test.each([
    ["MF1 links to a connector that isn't in the project.", [buildConnector("MF1", "MF2")], []],
    ["MF1 links to MF2, which doesn't link back.", [buildConnector("MF1", "MF2")], [buildConnector("MF2")]],
    ["MF1 links to a connector on its own sheet.", [buildConnector("MF1", "MF1")], []],
    [
      "P1 has a sheet link but isn't an off-sheet connector.",
      [buildSymbol({ linkedSymbolId: "MF1" })],
      [buildConnector("MF1", "symbol-1")],
    ],
  ])("refused: %s", async (expectedReason, firstSymbols, secondSymbols) => {
    expect(await importSheets(firstSymbols, secondSymbols)).toMatchObject({ reason: `Sheet 1: ${expectedReason}` });
  });
});

test("counters are raised to the designators in use and never lowered", async () => {
  const { project } = await importWithValue("designatorCounters", { P: 0, V: 9 });

  expect(project.designatorCounters).toEqual({ P: 1, V: 9, A: 1 });
});

describe("stored routes", () => {
  test("valid routes are kept", async () => {
    const { project } = await parseImportedProject(CLEAN_TEXT);

    expect(await parseImportedProject(serializeProjectFile(project))).toEqual({ ok: true, project });
  });

  test.each([
    ["is not an array", () => "route"],
    ["holds null", ([start]) => [start, null]],
    ["misses its ports", (route) => route.map(({ x, y }) => ({ x: x + 500, y }))],
    ["has a diagonal segment", (route) => [route[0], { x: 700, y: 700 }, route.at(-1)]],
    ["leaves the coordinate range", (route) => [route[0], { x: 1e12, y: 0 }, route.at(-1)]],
  ])("a route that %s is replaced", async (_description, damageRoute) => {
    const { project } = await parseImportedProject(CLEAN_TEXT);
    const damagedRoute = damageRoute(project.sheets[0].connections[0].route);

    const result = await importWithValue("sheets.0.connections.0.route", damagedRoute);

    expect(result.project.sheets[0].connections[0].route).not.toEqual(damagedRoute);
    expect(findLineViolations(result.project.sheets[0])).toEqual([]);
  });
});
