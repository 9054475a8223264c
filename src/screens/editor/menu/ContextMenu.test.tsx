import { screen } from "@testing-library/react-native";
import { colors } from "@/theme/tokens";
import { longPressSymbol, tapSymbol } from "@test/canvas-driver";
import { chooseMenuItem, openEditor, pressButton } from "@test/editor-driver";
import { CYLINDER, PUMP, VALVE } from "@test/pump-circuit";

test("a long press lists the symbol's actions, with Delete last", async () => {
  await openEditor();

  await longPressSymbol(PUMP);

  expect(screen.getByText("P1 · pump")).toBeOnTheScreen();
  expect(screen.getAllByRole("menuitem").map((item) => item.props.accessibilityLabel)).toEqual([
    "Replace",
    "Notes",
    "Rotate",
    "Mirror",
    "Duplicate",
    "Delete",
  ]);
});

test("the selection bar opens the same menu", async () => {
  await openEditor();
  await tapSymbol(PUMP);

  await pressButton("More actions for P1");

  expect(screen.getByText("P1 · pump")).toBeOnTheScreen();
});

test("Rotate turns the symbol by 90° with a haptic", async () => {
  const { readSavedSheet, services } = await openEditor();

  await chooseMenuItem(PUMP, "Rotate");

  expect((await readSavedSheet()).symbols).toContainEqual({ ...PUMP, rotation: 90 });
  expect(services.playHaptic).toHaveBeenLastCalledWith("rotate");
});

test("Mirror flips the symbol", async () => {
  const { readSavedSheet } = await openEditor();

  await chooseMenuItem(PUMP, "Mirror");

  expect((await readSavedSheet()).symbols).toContainEqual({ ...PUMP, isMirrored: true });
});

test("Duplicate selects a copy that has the next designator", async () => {
  await openEditor();

  await chooseMenuItem(PUMP, "Duplicate");

  expect(screen.getByLabelText("More actions for P2")).toBeOnTheScreen();
});

test("Delete removes the symbol and its lines", async () => {
  const { readSavedSheet } = await openEditor();

  await chooseMenuItem(VALVE, "Delete");

  expect(await readSavedSheet()).toMatchObject({ symbols: [PUMP, CYLINDER], connections: [] });
});

test("Replace offers only the symbol's category and marks the current symbol", async () => {
  await openEditor();

  await chooseMenuItem(PUMP, "Replace");

  expect(screen.getByRole("button", { name: "pump" })).toBeSelected();
  for (const tile of screen.getAllByTestId(/^palette-tile-/)) expect(tile).toHaveAccessibleName(/^(pump|power unit)/);
});

test("a replacement with the same ports keeps every line and shows no message", async () => {
  const { readSavedSheet } = await openEditor();

  await chooseMenuItem(VALVE, "Replace");
  await pressButton("valve, 4/3 closed center, double solenoid");

  expect(screen.queryByTestId("toast")).toBeNull();
  expect((await readSavedSheet()).connections).toHaveLength(4);
});

test("a replacement that loses one line says so in the singular", async () => {
  await openEditor();

  await chooseMenuItem(CYLINDER, "Replace");
  await pressButton("cylinder, single acting");

  expect(screen.getByText("1 connection removed")).toBeOnTheScreen();
});

test("the backdrop has a background, which keeps Android's touches from the canvas", async () => {
  await openEditor();

  await longPressSymbol(PUMP);

  expect(screen.getByTestId("modal-backdrop", { includeHiddenElements: true })).toHaveStyle({
    backgroundColor: colors.background,
  });
});
