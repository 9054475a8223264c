import { screen } from "@testing-library/react-native";
import { buildProject, buildSheet, buildSymbol } from "../builders";
import { getCanvasQueries } from "../canvas-driver";
import { chooseMenuItem, fillField, openEditor, pressButton } from "../editor-driver";
import { VALVE } from "../pump-circuit";
import { getSceneTexts } from "../scene-queries";

test("acceptance 6: a note added by long press appears beside M1 and in the legend", async () => {
  // At this position the docked legend is in view too.
  const motor = buildSymbol({ defKey: "motor-fixed", designator: "M1", x: 660, y: 120 });
  await openEditor({ project: buildProject({ sheets: [buildSheet({ symbols: [motor] })] }) });

  await chooseMenuItem(motor, "Notes");
  await fillField("Note", "2500 PSI, 15 HP");
  await pressButton("Save note");

  expect(getSceneTexts("designator", getCanvasQueries())).toEqual(["M1"]);
  expect(getSceneTexts("note", getCanvasQueries())).toEqual(["2500 PSI, 15 HP"]);
  expect(getSceneTexts("legend", getCanvasQueries())).toEqual(
    expect.arrayContaining(["M1 – motor", "2500 PSI, 15 HP"]),
  );
});

test("acceptance 7: replacing a 4-port valve with a 2-port valve keeps V1 and removes 2 connections", async () => {
  const { readSavedSheet } = await openEditor();

  await chooseMenuItem(VALVE, "Replace");
  await pressButton("valve, 2/2 normally closed, solenoid");

  expect(screen.getByText("2 connections removed")).toBeOnTheScreen();
  const { symbols, connections } = await readSavedSheet();
  expect(symbols).toContainEqual({ ...VALVE, designator: "V1", defKey: "valve-2-2-normally-closed-solenoid-spring" });
  expect(connections).toHaveLength(2);
});
