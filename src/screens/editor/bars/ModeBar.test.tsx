import { screen } from "@testing-library/react-native";
import { tapCanvas, tapPort, tapSymbol } from "@test/canvas-driver";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { CYLINDER, PUMP, VALVE } from "@test/pump-circuit";
import { EMPTY_POINT, PRESSURE_LINE_POINT, RETRACT_BEND } from "@test/touch-context";

describe("connect bar", () => {
  async function startLine() {
    const editor = await openEditor();
    await pressButton("Connect");
    await tapPort(PUMP, "P");
    return editor;
  }

  test("it names the start port in the project's convention", async () => {
    await startLine();
    expect(screen.getByText("From P1 · P")).toBeOnTheScreen();

    await pressControl("radio", "ANSI/JIC");

    expect(screen.getByText("From P1 · OUT")).toBeOnTheScreen();
  });

  test("a removed bend is not part of the finished line", async () => {
    const { readSavedSheet } = await startLine();
    await tapCanvas(EMPTY_POINT);

    await pressButton("Remove last bend");
    await tapPort(CYLINDER, "A");

    expect((await readSavedSheet()).connections[4]).toMatchObject({ fromSymbolId: PUMP.id, bends: [] });
  });

  test("Cancel drops the start port and stays in connect mode", async () => {
    await startLine();

    await pressButton("Cancel");

    expect(screen.getByText("Tap a port to start")).toBeOnTheScreen();
  });

  test("the back button closes an overlay, then the line in progress, then connect mode, then the screen", async () => {
    const { services } = await startLine();
    await pressButton("Title block");

    await services.pressBackButton();
    expect(screen.getByText("From P1 · P")).toBeOnTheScreen();
    await services.pressBackButton();
    expect(screen.getByText("Tap a port to start")).toBeOnTheScreen();
    await services.pressBackButton();
    expect(screen.getByRole("button", { name: "Select" })).toBeSelected();
    expect(await services.pressBackButton()).toBe(false);
  });
});

describe("line bar", () => {
  test("it changes the selected line's type", async () => {
    const { readSavedSheet } = await openEditor();
    await tapCanvas(PRESSURE_LINE_POINT);

    await pressControl("radio", "Pilot");

    expect(screen.getByText("P1 · P to V1 · P")).toBeOnTheScreen();
    expect((await readSavedSheet()).connections[0]).toMatchObject({ id: "pressure", lineType: "pilot" });
  });

  test("it deletes the selected line and closes", async () => {
    const { readSavedSheet } = await openEditor();
    await tapCanvas(PRESSURE_LINE_POINT);

    await pressButton("Delete line");

    expect(screen.queryByLabelText("Line type")).toBeNull();
    expect((await readSavedSheet()).connections.map(({ id }) => id)).toEqual(["return", "extend", "retract"]);
  });

  test("it removes the selected bend", async () => {
    const { readSavedSheet } = await openEditor();
    await tapCanvas(RETRACT_BEND);
    await tapCanvas(RETRACT_BEND);

    await pressButton("Remove bend");

    expect((await readSavedSheet()).connections[3]).toMatchObject({ id: "retract", bends: [] });
  });
});

describe("multi-select bar", () => {
  async function selectValveAndCylinder() {
    const editor = await openEditor();
    await tapSymbol(VALVE);
    await pressButton("Select several");
    await tapSymbol(CYLINDER);
    return editor;
  }

  test("Duplicate copies the symbols and the lines between them, and selects the copies", async () => {
    const { readSavedSheet } = await selectValveAndCylinder();

    await pressButton("Duplicate");

    const { symbols, connections } = await readSavedSheet();
    expect(symbols.map(({ designator }) => designator)).toEqual(["P1", "V1", "A1", "A2", "V2"]);
    expect(connections).toHaveLength(6);
    expect(screen.getByText("2 selected")).toBeOnTheScreen();
  });

  test.each([
    ["Sheet 2", 1],
    ["New sheet", 2],
  ])("copying to %j opens that sheet with the copies selected", async (target, expectedIndex) => {
    const { readSavedProject } = await selectValveAndCylinder();

    await pressButton("Copy to sheet");
    await pressButton(target);

    expect(screen.getByRole("tab", { name: `Sheet ${expectedIndex + 1}` })).toBeSelected();
    expect(screen.getByText("2 selected")).toBeOnTheScreen();
    expect((await readSavedProject()).sheets[expectedIndex].connections).toHaveLength(2);
  });

  test("Delete removes the symbols in one history step", async () => {
    const { readSavedSheet } = await selectValveAndCylinder();

    await pressButton("Delete");
    expect((await readSavedSheet()).symbols).toEqual([PUMP]);
    await pressButton("Undo");

    expect((await readSavedSheet()).symbols).toEqual([PUMP, VALVE, CYLINDER]);
  });

  test("Select all selects every symbol of the sheet", async () => {
    await selectValveAndCylinder();

    await pressButton("Select all");

    expect(screen.getByText("3 selected")).toBeOnTheScreen();
  });
});
