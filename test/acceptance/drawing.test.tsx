import { CONNECTION_STROKES } from "@/symbols/strokes";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { dropPaletteSymbol, getCanvasQueries, longPressSymbol, tapPort } from "@test/canvas-driver";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { PUMP, VALVE } from "@test/pump-circuit";
import { getScenePaths, getSceneTexts } from "@test/scene-queries";

function getCanvasTexts(kind) {
  return getSceneTexts(kind, getCanvasQueries());
}

function getDrawnCircuit() {
  return {
    designators: getCanvasTexts("designator").sort(),
    outlines: getScenePaths("symbol-outline", getCanvasQueries()),
    lines: getScenePaths("connection-working", getCanvasQueries()),
  };
}

async function deleteSymbol(symbol) {
  await longPressSymbol(symbol);
  await pressControl("menuitem", "Delete");
}

test("acceptance 2: a pump dragged into a new ISO project is labeled P1 and listed in the legend", async () => {
  await openEditor({ project: buildProject({ convention: "ISO" }) });

  await dropPaletteSymbol("pump-fixed", { x: 600, y: 150 });

  expect(getCanvasTexts("designator")).toEqual(["P1"]);
  expect(getCanvasTexts("legend")).toContain("P1 – pump");
});

test("acceptance 3: after V2 is deleted, the next valve is V3", async () => {
  const secondValve = buildSymbol({ id: "check", defKey: "check", designator: "V2", x: 300, y: 400 });
  const sheet = buildSheet({ symbols: [VALVE, secondValve] });
  await openEditor({ project: buildProject({ designatorCounters: { V: 2 }, sheets: [sheet] }) });

  await deleteSymbol(secondValve);
  await pressButton("Symbols");
  await pressControl("tab", "Pressure/Flow");
  await dropPaletteSymbol("relief", { x: 300, y: 120 });

  expect(getDrawnCircuit().designators).toEqual(["V1", "V3"]);
});

test("acceptance 4: tapping two ports with the drain type joins them with a short-dash line", async () => {
  await openEditor({ project: buildProject({ sheets: [buildSheet({ symbols: [PUMP, VALVE] })] }) });

  await pressButton("Connect");
  await pressControl("radio", "Drain");
  await tapPort(PUMP, "P");
  await tapPort(VALVE, "P");

  const [line] = getScenePaths("connection-drain", getCanvasQueries());
  expect(["M290 390L290 280", "M290 280L290 390"]).toContain(line.pathData);
  expect(line.dashArray).toEqual(CONNECTION_STROKES.drain.dashArray);
});

test("acceptance 5: switching to ANSI/JIC changes the port labels and nothing else", async () => {
  await openEditor();
  const isoCircuit = getDrawnCircuit();
  expect(getCanvasTexts("portLabel").sort()).toEqual(["A", "A", "B", "B", "P", "P", "S", "T"]);

  await pressControl("radio", "ANSI/JIC");

  expect(getCanvasTexts("portLabel").sort()).toEqual(["A", "B", "CAP", "IN", "OUT", "P", "ROD", "T"]);
  expect(getDrawnCircuit()).toEqual(isoCircuit);
});

test("acceptance 8: undo restores a deleted symbol with its lines, and redo removes them again", async () => {
  const circuitWithoutValve = { designators: ["A1", "P1"], lines: [] };
  await openEditor();
  const completeCircuit = getDrawnCircuit();
  await deleteSymbol(VALVE);
  expect(getDrawnCircuit()).toMatchObject(circuitWithoutValve);

  await pressButton("Undo");
  expect(getDrawnCircuit()).toEqual(completeCircuit);
  expect(completeCircuit.lines).not.toEqual([]);

  await pressButton("Redo");
  expect(getDrawnCircuit()).toMatchObject(circuitWithoutValve);
});
