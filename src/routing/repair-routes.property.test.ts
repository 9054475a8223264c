import { difference, intersection } from "es-toolkit";
import fc from "fast-check";
import { addConnection, deleteConnection, setBends, setLineType } from "@/project/commands/connections";
import { deleteSymbols } from "@/project/commands/delete-symbols";
import { moveSymbols } from "@/project/commands/move-symbols";
import { placeSymbol } from "@/project/commands/place-symbol";
import { replaceSymbol } from "@/project/commands/replace-symbol";
import { mirrorSymbol, rotateSymbol } from "@/project/commands/symbol-properties";
import { replaceById } from "@/project/commands/update";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { SYMBOL_LIBRARY } from "@/symbols/library";
import { LINE_TYPES } from "@/symbols/types";
import { buildConnection, createIdGenerator } from "@test/builders";
import { countLoopedNets, findLineViolations, getBlockedIds, getGridPoints } from "@test/line-rules";
import { buildRoutedSheet, buildSymbolAt } from "@test/routing-builders";
import { generateProject } from "../../scripts/benchmark/generate-project";
import { createRandom } from "../../scripts/benchmark/random";
import { findNets } from "./nets";
import { repairRoutes } from "./repair-routes";
import { connectToLine } from "./tee";

const SEED = 2027;
/** Has enough connections for an edit to retain the distant segments of a line. */
const LARGE_SHEET_OPTIONS = { symbolCount: 36, numRuns: 3 };

/** Returns one command of each kind, with random arguments. Symbols may land on lines and on each other. */
function createCommands(project, seed, createId) {
  const { getInteger, pickItem } = createRandom(seed);
  const [{ id: sheetId, symbols, connections }] = project.sheets;
  const symbol = pickItem(symbols);
  const connection = pickItem(connections);
  const pickOffset = () => ({ x: getInteger(-12, 12) * 10, y: getInteger(-12, 12) * 10 });
  const pickPoint = () => ({ x: getInteger(0, 100) * 10, y: getInteger(0, 100) * 10 });
  const ports = symbols.flatMap((owner) =>
    getSymbolGeometry(owner).ports.map(({ id }) => ({ symbolId: owner.id, portId: id })),
  );
  const parameters = {
    sheetId,
    createId,
    symbolId: symbol.id,
    symbolIds: [symbol.id],
    connectionId: connection.id,
    defKey: pickItem(SYMBOL_LIBRARY.symbols).key,
    position: pickPoint(),
    offset: pickOffset(),
    lineType: pickItem(LINE_TYPES),
    fromPort: pickItem(ports),
    toPort: pickItem(ports),
    bends: [],
  };
  const pickLinePoint = () => pickItem(connection.isRouteBlocked ? connection.route : getGridPoints(connection.route));
  const bends = Array.from({ length: getInteger(1, 3) }, () => pickItem([pickPoint, pickPoint, pickLinePoint])());
  const tee = { connectionId: createId(), targetConnectionId: connection.id, point: pickLinePoint() };
  return {
    place: () => placeSymbol(project, parameters),
    move: () => moveSymbols(project, parameters),
    movePair: () =>
      moveSymbols(project, { ...parameters, symbolIds: [connection.fromSymbolId, connection.toSymbolId] }),
    rotate: () => rotateSymbol(project, parameters),
    mirror: () => mirrorSymbol(project, parameters),
    replace: () => replaceSymbol(project, parameters),
    deleteSymbol: () => deleteSymbols(project, parameters),
    connect: () => addConnection(project, { ...parameters, connectionId: createId() }),
    tee: () => connectToLine(project, { ...parameters, ...tee }),
    deleteConnection: () => deleteConnection(project, parameters),
    setLineType: () => setLineType(project, parameters),
    setBends: () => setBends(project, { ...parameters, bends }),
    teeWithBends: () => connectToLine(project, { ...parameters, ...tee, bends }),
  };
}

const COMMANDS_WITHOUT_BENDS = [
  "place",
  "move",
  "movePair",
  "rotate",
  "mirror",
  "replace",
  "deleteSymbol",
  "connect",
  "tee",
  "deleteConnection",
  "setLineType",
];
const ALL_COMMANDS = [...COMMANDS_WITHOUT_BENDS, "setBends", "teeWithBends"];

/** Calls `assertEdit` with the sheet before each edit, as the command left it, and after repairRoutes. */
function assertForRandomEdits(commandNames, assertEdit, { symbolCount = 12, numRuns = 15 } = {}) {
  const edits = fc.array(fc.tuple(fc.constantFrom(...commandNames), fc.nat()), { maxLength: 30, size: "max" });
  const property = fc.property(fc.nat(), edits, (projectSeed, commands) => {
    const createId = createIdGenerator();
    const project = generateProject({ seed: projectSeed, sheetCount: 1, symbolCount });
    let before = repairRoutes(project.sheets[0], { ...project.sheets[0], connections: [] });
    for (const [name, seed] of commands) {
      if (before.connections.length === 0) return;
      const result = createCommands({ ...project, sheets: [before] }, seed, createId)[name]();
      if (!result.ok) continue;
      const [edited] = result.project.sheets;
      const after = repairRoutes(edited, before);
      assertEdit({ before, edited, after });
      before = after;
    }
  });
  fc.assert(property, { seed: SEED, numRuns });
}

test("every edit leaves a sheet that obeys the line rules", () => {
  assertForRandomEdits(ALL_COMMANDS, ({ after }) => expect(findLineViolations(after)).toEqual([]));
});

test("a net without bends never has a loop", () => {
  assertForRandomEdits(COMMANDS_WITHOUT_BENDS, ({ after }) => expect(countLoopedNets(after)).toBe(0));
});

test("retained segments break no line rule and close no loop", () => {
  const assertEdit = ({ after }) => expect([findLineViolations(after), countLoopedNets(after)]).toEqual([[], 0]);

  assertForRandomEdits(COMMANDS_WITHOUT_BENDS, assertEdit, LARGE_SHEET_OPTIONS);
});

test("the routes of an edit do not depend on earlier calls", () => {
  const edits = [];
  assertForRandomEdits(ALL_COMMANDS, (edit) => edits.push(edit));

  for (const { before, edited, after } of edits.map((edit) => structuredClone(edit))) {
    // A distant sheet has no cell in common with the cached grid, so it leaves none of them.
    buildRoutedSheet([buildSymbolAt("pump", 3000, 3000)], [buildConnection("pump.P", "pump.S")]);

    expect(repairRoutes(edited, before)).toEqual(after);
  }
});

test("a saved sheet reopens unchanged after every edit", () => {
  assertForRandomEdits(ALL_COMMANDS, ({ after }) => {
    const savedSheet = JSON.parse(JSON.stringify(after));

    expect(repairRoutes(savedSheet)).toBe(savedSheet);
  });
});

test("a route changes only if keeping it would break a rule, or if its net was joined to another", () => {
  const countNetPorts = (sheet, connection) =>
    findNets(sheet).find((net) => net.connections.includes(connection)).ports.length;

  assertForRandomEdits(ALL_COMMANDS, ({ before, edited, after }) => {
    const needlessChanges = difference(intersection(before.connections, edited.connections), after.connections)
      .filter((connection) => !connection.isRouteBlocked)
      .filter((connection) => countNetPorts(edited, connection) <= countNetPorts(before, connection))
      .filter(
        (connection) =>
          findLineViolations({ ...after, connections: replaceById(after.connections, connection) }).length === 0,
      );

    expect(needlessChanges).toEqual([]);
  });
});

test.each([
  { symbolCount: 60, seed: 11 },
  { symbolCount: 60, seed: 12 },
  { symbolCount: 300, seed: 13 },
])("a generated sheet of $symbolCount symbols (seed $seed) is routed completely", (options) => {
  const sheet = repairRoutes(generateProject({ ...options, sheetCount: 1 }).sheets[0]);

  expect([...getBlockedIds(sheet), ...findLineViolations(sheet)]).toEqual([]);
});
