import { fireEvent, screen, within } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { MAX_SYMBOLS_PER_SHEET } from "@/project/limits";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { dropPaletteSymbol, hoverPaletteSymbol, pressTwoFingers } from "@test/canvas-driver";
import { fillField, openEditor, pressButton, pressControl } from "@test/editor-driver";
import { emitStateChanges } from "@test/gesture-events";
import { TABLET_SIZE } from "@test/render-app";

function openEmptyEditor(options = {}) {
  return openEditor({ project: buildProject(), ...options });
}

async function searchPalette(query) {
  await pressButton("Search symbols");
  fireEvent(screen.getByLabelText("Search symbols"), "focus");
  await fillField("Search symbols", query);
}

test("an empty sheet opens with the palette and its nine tabs", async () => {
  await openEmptyEditor();

  const tabs = within(screen.getByLabelText("Symbol categories")).getAllByRole("tab");
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
    "Pumps",
    "Motors",
    "Actuators",
    "Directional valves",
    "Pressure/Flow",
    "Check valves",
    "Conditioning/Storage",
    "Instrumentation",
    "Manifolds",
  ]);
});

test("on a phone, a sheet with symbols opens without the palette", async () => {
  await openEditor();

  expect(screen.queryByLabelText("Symbol categories")).toBeNull();
});

test("a tablet opens with the palette as a grid beside the canvas", async () => {
  await openEditor({ windowSize: TABLET_SIZE });

  expect(screen.getByTestId("palette-grid")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Expand panel")).toBeNull();
});

test("tapping a spool places it with the chosen operator", async () => {
  const { readSavedSheet } = await openEmptyEditor();

  await pressControl("tab", "Directional valves");
  await pressControl("tab", "Solenoid");
  await pressButton("valve, 4/3 tandem center, double solenoid");

  expect((await readSavedSheet()).symbols).toMatchObject([{ defKey: "valve-4-3-tandem-solenoid-centered" }]);
});

test("placing a search result collapses the drawer and restores the tabs", async () => {
  const { readSavedSheet } = await openEmptyEditor();
  await searchPalette("ram");
  expect(screen.getByTestId("palette-grid")).toBeOnTheScreen();

  await pressButton("cylinder, double acting");

  expect(screen.getByTestId("palette-row")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Pumps" })).toBeSelected();
  expect((await readSavedSheet()).symbols).toMatchObject([{ designator: "A1" }]);
});

test("a search with no result says so", async () => {
  await openEmptyEditor();

  await searchPalette("sprocket");

  expect(screen.getByText("No symbols found")).toBeOnTheScreen();
});

test("one tap shows the recently placed symbols, newest first", async () => {
  await openEmptyEditor();
  await pressButton("pump");
  await pressControl("tab", "Motors");
  await pressButton("motor");

  await pressButton("Recent");

  expect(screen.getAllByTestId(/^palette-tile-/).map((tile) => tile.props.accessibilityLabel)).toEqual([
    "motor",
    "pump",
  ]);
});

test("the palette reopens on the tab that it was closed on", async () => {
  await openEmptyEditor();
  await pressControl("tab", "Actuators");

  await pressButton("Connect");
  await pressButton("Symbols");

  expect(screen.getByRole("tab", { name: "Actuators" })).toBeSelected();
});

test("a drag collapses the expanded drawer and keeps its tile mounted until the drop", async () => {
  const { readSavedSheet } = await openEmptyEditor();
  await pressButton("Expand panel");
  const sourceTile = screen.getByTestId("palette-tile-pump-fixed");

  const dropSymbol = await hoverPaletteSymbol("pump-fixed", { x: 300, y: 300 });
  expect(screen.getByLabelText("Expand panel")).toBeOnTheScreen();
  expect(sourceTile).toBeOnTheScreen();
  await dropSymbol();

  expect(screen.getByTestId("palette-row")).toBeOnTheScreen();
  expect((await readSavedSheet()).symbols).toMatchObject([{ x: 300, y: 300 }]);
});

test("a second finger that changes the tab cancels a drag from the palette", async () => {
  await openEmptyEditor();
  await hoverPaletteSymbol("pump-fixed", { x: 300, y: 300 });

  await pressButton("Recent");

  expect(screen.queryByTestId("canvas-drag-layer")).toBeNull();
});

test("two fingers that land on the canvas do not lose a drop from the palette", async () => {
  const { readSavedSheet } = await openEmptyEditor();
  const dropSymbol = await hoverPaletteSymbol("pump-fixed", { x: 300, y: 300 });

  await pressTwoFingers({ x: 195, y: 100 });
  await dropSymbol();

  expect((await readSavedSheet()).symbols).toMatchObject([{ x: 300, y: 300 }]);
});

test("a new tab reuses the mounted tiles, which then drag its symbols", async () => {
  const { readSavedSheet } = await openEmptyEditor();
  const firstTile = screen.getByTestId("palette-tile-pump-fixed");

  await pressControl("tab", "Motors");
  await dropPaletteSymbol("motor-fixed", { x: 300, y: 300 });

  expect(firstTile).toHaveAccessibleName("motor");
  expect((await readSavedSheet()).symbols).toMatchObject([{ defKey: "motor-fixed" }]);
});

test("holding a tile and releasing it without moving places the symbol once", async () => {
  const { readSavedSheet } = await openEmptyEditor();
  const touch = { absoluteX: 60, absoluteY: 600, translationX: 1, translationY: 0 };

  await emitStateChanges("palette-hold-pump-fixed", ["UNDETERMINED", "BEGAN", "ACTIVE", "END"], touch);

  expect((await readSavedSheet()).symbols).toHaveLength(1);
});

test("the 301st symbol of a sheet is refused with a message", async () => {
  const symbols = range(MAX_SYMBOLS_PER_SHEET).map((index) =>
    buildSymbol({
      id: `pump-${index}`,
      designator: `P${index + 1}`,
      x: (index % 20) * 200,
      y: Math.floor(index / 20) * 200,
    }),
  );
  const { readSavedSheet } = await openEditor({ project: buildProject({ sheets: [buildSheet({ symbols })] }) });

  await pressButton("Symbols");
  await pressButton("pump");

  expect(screen.getByText(/A sheet holds up to 300 symbols/)).toBeOnTheScreen();
  expect((await readSavedSheet()).symbols).toHaveLength(MAX_SYMBOLS_PER_SHEET);
});
