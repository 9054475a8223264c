import { range } from "es-toolkit";
import { translateConnection } from "@/project/commands/move-symbols";
import { MAX_COORDINATE, MIN_COORDINATE } from "@/project/limits";
import { buildConnection, buildSheet } from "@test/builders";
import { countCrossings, countLoopedNets, findLineViolations, getBlockedIds } from "@test/line-rules";
import { buildRoutedSheet, buildSymbolAt, editSheet, getJunctions, parsePoints } from "@test/routing-builders";
import { repairRoutes } from "./repair-routes";

const symbols = [buildSymbolAt("pump", 0, 400), buildSymbolAt("check", 0, 0)];
const mainLine = buildConnection("pump.P", "check.IN");
const directRoute = parsePoints("0,350 0,30");
const detourLine = { ...mainLine, route: parsePoints("0,350 0,300 200,300 200,100 0,100 0,30") };

/** Returns a plug inside a closed ring of engines. */
function buildEnclosedPlug(index, x, y) {
  const ringOffsets = parsePoints("-90,-60 0,-60 90,-60 -90,0 90,0 -90,60 0,60 90,60");
  const engines = ringOffsets.map((offset, engineIndex) =>
    buildSymbolAt(`engine${index}${engineIndex}`, x + offset.x, y + offset.y),
  );
  return [buildSymbolAt(`plug${index}`, x + 30, y), ...engines];
}

describe("on load", () => {
  test("a valid stored route is kept, even where a shorter one exists", () => {
    const sheet = buildSheet({ symbols, connections: [detourLine] });

    expect(repairRoutes(sheet)).toBe(sheet);
  });

  test("a blocked line stays blocked", () => {
    const sheet = buildSheet({ symbols, connections: [{ ...mainLine, route: directRoute, isRouteBlocked: true }] });

    expect(repairRoutes(sheet)).toBe(sheet);
  });

  test.each([
    ["has one point", "0,350"],
    ["misses a port", "0,350 0,50"],
    ["has a diagonal", "0,350 50,200 0,30"],
    ["is off the grid", "0,350 0,305 50,305 50,100 0,100 0,30"],
    ["doubles back", "0,350 0,100 0,200 0,30"],
    ["runs along a symbol", "0,350 100,350 100,100 0,100 0,30"],
    ["enters a symbol", "0,350 0,300 10,300 10,-100 -50,-100 -50,100 0,100 0,30"],
    ["leaves the sheet", "0,350 0,300 1e12,300 1e12,100 0,100 0,30"],
  ])("a stored route that %s is replaced", (_, route) => {
    const sheet = buildRoutedSheet(symbols, [{ ...mainLine, route: parsePoints(route) }]);

    expect(sheet.connections[0].route).toEqual(directRoute);
  });

  test("a stored route that passes its bends out of order is replaced", () => {
    const sheet = buildRoutedSheet(symbols, [{ ...detourLine, bends: parsePoints("200,150 200,250") }]);

    expect([...getBlockedIds(sheet), ...findLineViolations(sheet)]).toEqual([]);
  });

  test("a line spans the whole coordinate range", () => {
    const farSymbols = [
      buildSymbolAt("pump", MIN_COORDINATE, MIN_COORDINATE),
      buildSymbolAt("check", MAX_COORDINATE, MAX_COORDINATE),
    ];

    const sheet = buildRoutedSheet(farSymbols, [mainLine]);

    expect(sheet.connections[0].route).toHaveLength(6);
    expect(findLineViolations(sheet)).toEqual([]);
  });
});

describe("after an edit", () => {
  const sheet = buildSheet({ symbols, connections: [detourLine] });

  test("a symbol that is placed beside a line leaves it unchanged", () => {
    const editedSheet = { ...sheet, symbols: [...symbols, buildSymbolAt("engine", 240, 200)] };

    expect(repairRoutes(editedSheet, sheet)).toBe(editedSheet);
  });

  test("a symbol that is placed on a line re-routes it", () => {
    const editedSheet = editSheet(sheet, { symbols: [...symbols, buildSymbolAt("engine", 200, 200)] });

    expect(editedSheet.connections[0].route).toEqual(directRoute);
  });

  test("a re-routed main line stays straight instead of following its pilot branch", () => {
    const plug = buildSymbolAt("plug", 200, 200);
    const connections = [
      buildConnection("pump.P", "plug2.P"),
      buildConnection("plug.P", "pump.P", { lineType: "pilot" }),
    ];
    const before = buildRoutedSheet([symbols[0], plug, buildSymbolAt("plug2", 100, 0)], connections);

    const after = editSheet(before, { symbols: [symbols[0], plug, buildSymbolAt("plug2", 100, -20)] });

    expect(after.connections[0].route).toEqual(parsePoints("0,350 0,-20 80,-20"));
  });

  test("a stationary line is kept when a moved line lands on it", () => {
    const buildPlugs = (y) => [buildSymbolAt("plug1", -200, y, 180), buildSymbolAt("plug2", 400, y)];
    const before = buildRoutedSheet(
      [...symbols, ...buildPlugs(200)],
      [buildConnection("plug1.P", "plug2.P"), detourLine],
    );

    const after = editSheet(before, {
      symbols: [...symbols, ...buildPlugs(300)],
      connections: [translateConnection(before.connections[0], { x: 0, y: 100 }), detourLine],
    });

    expect(after.connections[1]).toBe(detourLine);
    expect([...getBlockedIds(after), ...findLineViolations(after)]).toEqual([]);
  });

  test("a deletion that splits a net separates the stretch that its parts shared", () => {
    const plugs = [buildSymbolAt("plug1", -200, 100, 180), buildSymbolAt("plug2", 200, 250)];
    const sharingLine = buildConnection("plug1.P", "plug2.P", { route: parsePoints("-180,100 0,100 0,250 180,250") });
    const before = buildRoutedSheet(
      [...symbols, ...plugs],
      [{ ...mainLine, route: directRoute }, sharingLine, buildConnection("plug1.P", "pump.P")],
    );

    const after = editSheet(before, { connections: before.connections.slice(0, 2) });

    expect(getJunctions(before)).toHaveLength(2);
    expect(after.connections[0]).toBe(before.connections[0]);
    expect([...getBlockedIds(after), ...findLineViolations(after)]).toEqual([]);
  });

  test("a deletion that splits a net re-routes the line that closes a port of the other part", () => {
    const plugs = [buildSymbolAt("plug1", 230, 300), buildSymbolAt("plug2", 400, 200)];
    const sharingLine = buildConnection("plug1.P", "plug2.P", {
      route: parsePoints("210,300 200,300 200,200 380,200"),
    });
    const before = buildRoutedSheet(
      [...symbols, ...plugs],
      [detourLine, sharingLine, buildConnection("plug1.P", "pump.P")],
    );

    const after = editSheet(before, { connections: before.connections.slice(0, 2) });

    expect(after.connections.map(({ route }) => route)).toEqual([directRoute, sharingLine.route]);
  });

  test("joining two nets that cross twice leaves no loop", () => {
    const plugs = [buildSymbolAt("plug1", 100, 0, 270), buildSymbolAt("plug2", 100, 400, 90)];
    const crossingLine = buildConnection("plug1.P", "plug2.P", { route: parsePoints("100,20 100,380") });
    const before = buildRoutedSheet([...symbols, ...plugs], [detourLine, crossingLine]);

    const after = editSheet(before, { connections: [...before.connections, buildConnection("plug1.P", "pump.P")] });

    expect(countCrossings(before)).toBe(2);
    expect(countLoopedNets(after)).toBe(0);
  });

  test("a line whose corner closes the exit of a port is re-routed for a new line from that port", () => {
    const before = { ...sheet, symbols: [...symbols, buildSymbolAt("plug", 230, 300), buildSymbolAt("gauge", 400, 0)] };

    const after = editSheet(before, { connections: [detourLine, buildConnection("gauge.IN", "plug.P")] });

    expect([...getBlockedIds(after), ...findLineViolations(after)]).toEqual([]);
  });
});

describe("a line without a valid route", () => {
  const sheet = buildRoutedSheet([...symbols, buildSymbolAt("engine", 0, 60)], [mainLine]);

  test("is kept and flagged, with its two ports as its route", () => {
    expect(sheet.connections).toEqual([{ ...mainLine, route: directRoute, isRouteBlocked: true }]);
  });

  test("is routed when an edit makes room", () => {
    expect(editSheet(sheet, { symbols }).connections).toStrictEqual([{ ...mainLine, route: directRoute }]);
  });

  test("keeps its identity when a retry fails", () => {
    const editedSheet = editSheet(sheet, { symbols: [...symbols, buildSymbolAt("engine", 10, 60)] });

    expect(editedSheet.connections).toBe(sheet.connections);
  });

  test("results from a bend under a symbol", () => {
    const bentLine = { ...mainLine, bends: parsePoints("200,200") };

    expect(getBlockedIds(buildRoutedSheet([...symbols, buildSymbolAt("engine", 200, 200)], [bentLine]))).toEqual([
      mainLine.id,
    ]);
  });

  test("does not block the lines that are routed after it", () => {
    const indexes = range(20);
    const enclosures = indexes.flatMap((index) => buildEnclosedPlug(index, 400 + 400 * index, 0));
    const impossibleLines = indexes.map((index) => buildConnection("pump.P", `plug${index}.P`));

    const editedSheet = editSheet(buildSheet({ symbols: [...symbols, ...enclosures] }), {
      connections: [...impossibleLines, mainLine],
    });

    expect(getBlockedIds(editedSheet)).toEqual(impossibleLines.map(({ id }) => id));
  });
});
