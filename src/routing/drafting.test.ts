import { getDistance } from "@/geometry/point";
import { buildConnection } from "@test/builders";
import { countCrossings, countLoopedNets, findLineViolations, getBlockedIds } from "@test/line-rules";
import { readReferenceCircuit, REFERENCE_CIRCUIT_NAMES } from "@test/reference-circuits";
import { buildRoutedSheet, buildSymbolAt, editSheet, getJunctions, parsePoints } from "@test/routing-builders";
import { getNetGeometries } from "./net-geometry";
import { repairRoutes } from "./repair-routes";

const pump = buildSymbolAt("pump", 0, 400);
const check = buildSymbolAt("check", 0, 0);
const mainLine = buildConnection("pump.P", "check.IN");

function getMainRoute(symbols, bends = []) {
  return buildRoutedSheet(symbols, [{ ...mainLine, bends }]).connections[0].route;
}

test("ports that face each other are joined by a straight line", () => {
  expect(getMainRoute([pump, check])).toEqual(parsePoints("0,350 0,30"));
});

test("a jog lies in the middle of the gap", () => {
  expect(getMainRoute([pump, buildSymbolAt("check", 100, 0)])).toEqual(parsePoints("0,350 0,190 100,190 100,30"));
});

test("ports that touch are connected without a visible line", () => {
  const sheet = buildRoutedSheet([pump, buildSymbolAt("check", 0, 320)], [mainLine]);

  expect(getNetGeometries(sheet)).toMatchObject([{ connectionIds: [mainLine.id], polylines: [], junctions: [] }]);
});

test("a line passes a symbol on its nearer side, two grid steps away", () => {
  const route = getMainRoute([pump, check, buildSymbolAt("engine", 0, 200)]);

  expect(route.map(({ x }) => x)).toEqual([0, 0, -50, -50, 0, 0]);
});

test("a line uses a gap that has room for exactly one line", () => {
  const route = getMainRoute([pump, check, buildSymbolAt("engine1", -70, 200), buildSymbolAt("engine2", 40, 200)]);

  expect(route).toEqual(parsePoints("0,350 0,30"));
});

test("two ports of one symbol are joined around it", () => {
  const sheet = buildRoutedSheet([pump], [buildConnection("pump.P", "pump.S")]);

  expect(sheet.connections[0].route).toEqual(parsePoints("0,350 0,330 50,330 50,470 0,470 0,450"));
});

test("facing ports that are two grid steps apart are joined with one jog", () => {
  expect(getMainRoute([pump, buildSymbolAt("check", 150, 300)])).toEqual(parsePoints("0,350 0,340 150,340 150,330"));
});

test("a jog leaves room for the line of an unconnected port to turn", () => {
  const route = getMainRoute([pump, buildSymbolAt("check", 200, 0), buildSymbolAt("gauge", 100, 130)]);

  expect(route).toEqual(parsePoints("0,350 0,210 200,210 200,30"));
});

describe("the two lines from a valve to a cylinder", () => {
  const valve = buildSymbolAt("valve", 0, 310);
  const connections = [buildConnection("valve.A", "cylinder.A"), buildConnection("cylinder.B", "valve.B")];

  test("are symmetric, whichever end each was drawn from", () => {
    const sheet = buildRoutedSheet([valve, buildSymbolAt("cylinder", 0, 0)], connections);

    expect(sheet.connections.map(({ route }) => route)).toEqual([
      parsePoints("-10,270 -10,150 -40,150 -40,40"),
      parsePoints("40,40 40,150 10,150 10,270"),
    ]);
  });

  test("jog at the same height when one leads through a check valve", () => {
    const symbols = [valve, buildSymbolAt("cylinder", 0, 0), buildSymbolAt("check", 40, 140)];

    const sheet = buildRoutedSheet(symbols, [connections[0], buildConnection("valve.B", "check.IN")]);

    expect(sheet.connections.map(({ route }) => route[1].y)).toEqual([220, 220]);
  });

  test.each([-400, 400])("do not cross when the cylinder is offset by %i", (x) => {
    expect(countCrossings(buildRoutedSheet([valve, buildSymbolAt("cylinder", x, 0)], connections))).toBe(0);
  });
});

describe("bends", () => {
  test("become the corners of the route", () => {
    const route = getMainRoute([pump, check], parsePoints("200,300 200,100"));

    expect(route).toEqual(parsePoints("0,350 0,300 200,300 200,100 0,100 0,30"));
  });

  test.each([
    ["in reverse order along the direct line", "0,100 0,300"],
    ["repeated", "100,200 100,200"],
    ["on a port", "0,350 100,200"],
    ["behind both ports", "0,600 0,-200"],
  ])("are followed when they are %s", (_, bends) => {
    const sheet = buildRoutedSheet([pump, check], [{ ...mainLine, bends: parsePoints(bends) }]);

    expect([...getBlockedIds(sheet), ...findLineViolations(sheet)]).toEqual([]);
  });
});

describe("a second line to a port", () => {
  test("merges into the first at the nearest point", () => {
    const sheet = buildRoutedSheet(
      [pump, check, buildSymbolAt("plug", 200, 150)],
      [mainLine, buildConnection("plug.P", "pump.P")],
    );

    expect(getJunctions(sheet)).toEqual(parsePoints("0,150"));
  });

  test("merges away from the port itself", () => {
    const sheet = buildRoutedSheet(
      [pump, check, buildSymbolAt("pump2", 200, 400)],
      [mainLine, buildConnection("pump2.P", "pump.P")],
    );

    expect(getJunctions(sheet)).toEqual(parsePoints("0,330"));
  });

  test("merges one grid step from the port when that saves a jog", () => {
    const sheet = buildRoutedSheet(
      [pump, check, buildSymbolAt("gauge", 200, 290)],
      [mainLine, buildConnection("gauge.IN", "pump.P")],
    );

    expect(sheet.connections[1].route).toEqual(parsePoints("200,330 200,340 0,340 0,350"));
  });

  test("extends an arm of a nearby corner instead of joining beside it", () => {
    const cornerLine = { ...buildConnection("pump.P", "plug.P"), route: parsePoints("0,350 0,200 180,200") };
    const sheet = buildRoutedSheet(
      [pump, buildSymbolAt("plug", 200, 200), buildSymbolAt("plug2", 60, 100)],
      [cornerLine],
    );

    const editedSheet = editSheet(sheet, { connections: [...sheet.connections, buildConnection("plug2.P", "plug.P")] });

    expect(getJunctions(editedSheet)).toEqual(parsePoints("0,200"));
  });

  test("makes a separate three-way junction opposite another branch", () => {
    const symbols = [pump, check, buildSymbolAt("gauge1", -200, 100), buildSymbolAt("gauge2", 200, 100)];
    const branches = [buildConnection("gauge1.IN", "pump.P"), buildConnection("gauge2.IN", "pump.P")];

    const junctions = getJunctions(buildRoutedSheet(symbols, [mainLine, ...branches]));

    expect(junctions).toHaveLength(2);
    expect(getDistance(...junctions)).toBeGreaterThanOrEqual(20);
  });

  test("adds no line when its ports are already joined", () => {
    const sheet = buildRoutedSheet(
      [pump, check, buildSymbolAt("plug", 200, 150)],
      [mainLine, buildConnection("plug.P", "pump.P")],
    );

    const editedSheet = editSheet(sheet, {
      connections: [...sheet.connections, buildConnection("plug.P", "check.IN")],
    });

    expect(getNetGeometries(editedSheet)[0].polylines).toEqual(getNetGeometries(sheet)[0].polylines);
  });
});

test("a main line clears all of its branches with no step", () => {
  const symbols = [
    pump,
    buildSymbolAt("check1", 200, 280),
    buildSymbolAt("check2", 400, 400),
    buildSymbolAt("pump2", 800, 400),
  ];
  const connections = ["pump2.P", "check1.OUT", "check2.OUT"].map((port) => buildConnection("pump.P", port));

  expect(buildRoutedSheet(symbols, connections).connections[0].route).toEqual(
    parsePoints("0,350 0,230 800,230 800,350"),
  );
});

describe.each(REFERENCE_CIRCUIT_NAMES)("%s", (name) => {
  const { sheets } = readReferenceCircuit(name);

  function drawInOrder(sheet, connections) {
    const addConnection = (current, connection) =>
      editSheet(current, { connections: [...current.connections, connection] });
    return connections.reduce(addConnection, { ...sheet, connections: [] });
  }

  test.each([
    ["at once", (sheet) => repairRoutes(sheet)],
    ["one line at a time", (sheet) => drawInOrder(sheet, sheet.connections)],
    ["in reverse order", (sheet) => drawInOrder(sheet, sheet.connections.toReversed())],
  ])("obeys the line rules when it is routed %s", (_, routeSheet) => {
    for (const sheet of sheets.map(routeSheet)) {
      expect([...getBlockedIds(sheet), ...findLineViolations(sheet)]).toEqual([]);
      expect(countLoopedNets(sheet)).toBe(0);
    }
  });
});
