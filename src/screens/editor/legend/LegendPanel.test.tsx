import { fireEvent, screen, within } from "@testing-library/react-native";
import { toScreenPoint } from "@/editor/camera";
import { colors } from "@/theme/tokens";
import { CANVAS_SIZE, getRenderedCamera } from "@test/canvas-driver";
import { fillField, openEditor, pressButton, pressControl } from "@test/editor-driver";
import { PUMP } from "@test/pump-circuit";
import { advanceTime } from "@test/render-app";
import { getSymbolCenter } from "@test/symbol-points";

async function openLegend() {
  const editor = await openEditor();
  await pressButton("Legend");
  return editor;
}

test("the panel lists the sheet's symbols in designator order", async () => {
  await openLegend();

  const rows = within(screen.getByTestId("legend-panel")).getAllByLabelText(/ – /);
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "A1 – cylinder, double acting",
    "P1 – pump",
    "V1 – valve, 4/3 tandem center, lever, spring centered",
  ]);
});

test("a row centers and selects its symbol", async () => {
  await openLegend();

  await pressButton("P1 – pump");
  await advanceTime(500);

  expect(screen.getByLabelText("P1 – pump")).toBeSelected();
  expect(toScreenPoint(getRenderedCamera(), getSymbolCenter(PUMP)).x).toBeCloseTo(CANVAS_SIZE.width / 2, 0);
});

test("a symbol's actions are reachable without touching the canvas", async () => {
  await openLegend();

  await pressButton("Actions for P1");
  await pressControl("menuitem", "Notes");
  await fillField("Note", "5 GPM");
  await pressButton("Save note");

  expect(screen.getByLabelText("P1 – pump, 5 GPM")).toBeOnTheScreen();
});

test("each row opens the actions of its own symbol", async () => {
  const { services } = await openLegend();

  for (const designator of ["A1", "P1", "V1"]) {
    await pressButton(`Actions for ${designator}`);
    expect(within(screen.getByLabelText(new RegExp(`^${designator} · `))).getAllByRole("menuitem")).toHaveLength(6);
    await services.pressBackButton();
  }
});

test("a screen reader's escape gesture returns from the actions to the legend", async () => {
  await openLegend();
  await pressButton("Actions for P1");
  expect(screen.queryByRole("button", { name: "P1 – pump" })).toBeNull();

  fireEvent(screen.getByLabelText("P1 · pump"), "accessibilityEscape");

  expect(screen.getByRole("button", { name: "P1 – pump" })).toBeOnTheScreen();
});

test("the back button collapses the drawer, then closes it", async () => {
  const { services } = await openLegend();
  await pressButton("Expand panel");

  await services.pressBackButton();
  expect(screen.getByLabelText("Expand panel")).toBeOnTheScreen();
  await services.pressBackButton();

  expect(screen.queryByTestId("legend-panel")).toBeNull();
});

test("the drawer's content has a background, which keeps Android's touches from the canvas", async () => {
  await openLegend();

  expect(screen.getByTestId("drawer-content")).toHaveStyle({ backgroundColor: colors.panelBackground });
});
