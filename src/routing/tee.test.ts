import { buildConnection, buildProject } from "@test/builders";
import { buildRoutedSheet, buildSymbolAt, editSheet, getJunctions, parsePoints } from "@test/routing-builders";
import { repairRoutes } from "./repair-routes";
import { connectToLine } from "./tee";

const mainLine = buildConnection("pump.P", "check.IN");
const symbols = [
  buildSymbolAt("pump", 0, 400),
  buildSymbolAt("check", 0, 0),
  buildSymbolAt("gauge", 200, 0),
  buildSymbolAt("plug1", -300, 200, 180),
  buildSymbolAt("plug2", 300, 200),
];
const sheet = buildRoutedSheet(symbols, [mainLine]);

function tapLine(overrides, targetSheet = sheet) {
  return connectToLine(buildProject({ sheets: [targetSheet] }), {
    sheetId: sheet.id,
    connectionId: "tee",
    fromPort: { symbolId: "gauge", portId: "IN" },
    lineType: "pilot",
    bends: [],
    targetConnectionId: mainLine.id,
    point: { x: 4, y: 118 },
    ...overrides,
  });
}

const getTeeSheet = (overrides, targetSheet) => tapLine(overrides, targetSheet).project.sheets[0];

test("a tee joins the line at the grid point nearest to the tap", () => {
  expect(getTeeSheet().connections[1].route).toEqual(parsePoints("200,40 200,120 0,120 0,30"));
});

test.each([
  [120, { toSymbolId: "check", toPortId: "IN" }],
  [280, { toSymbolId: "pump", toPortId: "P" }],
])("a tee at y = %i is stored as a connection to the nearer port", (y, expectedEnd) => {
  expect(getTeeSheet({ point: { x: 0, y } }).connections[1]).toMatchObject({
    id: "tee",
    lineType: "pilot",
    ...expectedEnd,
  });
});

test("a tee passes through its bends", () => {
  const teeSheet = getTeeSheet({ bends: parsePoints("200,300 100,300") });

  expect(teeSheet.connections[1].route).toEqual(parsePoints("200,40 200,300 100,300 100,120 0,120 0,30"));
});

test("a tap one grid step out of line with the start port gives a straight branch", () => {
  const teeSheet = getTeeSheet({ fromPort: { symbolId: "plug2", portId: "P" }, point: { x: 0, y: 210 } });

  expect(getJunctions(teeSheet)).toEqual(parsePoints("0,200"));
});

test("a tap on a crossing makes the tee beside it", () => {
  const crossedSheet = buildRoutedSheet(symbols, [mainLine, buildConnection("plug1.P", "plug2.P")]);

  const [junction] = getJunctions(getTeeSheet({ point: { x: 0, y: 200 } }, crossedSheet));

  expect(parsePoints("0,180 0,190")).toContainEqual(junction);
});

test("the repair that follows the edit keeps the tee", () => {
  const teeSheet = getTeeSheet();

  expect(repairRoutes(teeSheet, sheet)).toBe(teeSheet);
});

test("deleting the tapped line leaves the branch running to the port", () => {
  const teeSheet = getTeeSheet();
  const branch = teeSheet.connections[1];

  expect(editSheet(teeSheet, { connections: [branch] }).connections).toEqual([branch]);
});

test.each([
  ["sameNet", { fromPort: { symbolId: "pump", portId: "P" } }],
  ["portNotFound", { fromPort: { symbolId: "pump", portId: "X" } }],
  ["connectionNotFound", { targetConnectionId: "missing" }],
  ["sheetNotFound", { sheetId: "missing" }],
])("connectToLine refuses with %s", (errorCode, overrides) => {
  expect(tapLine(overrides)).toEqual({ ok: false, errorCode });
});

test("a tee from a port that reaches the line through another connection is refused", () => {
  expect(tapLine({ connectionId: "second-tee", point: { x: 0, y: 300 } }, getTeeSheet())).toEqual({
    ok: false,
    errorCode: "sameNet",
  });
});
