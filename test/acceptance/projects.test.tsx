import { fireEvent, screen } from "@testing-library/react-native";
import { emitAppState, killAndRestartApp } from "../app-lifecycle";
import { dropPaletteSymbol, getCanvasQueries, layOutCanvas } from "../canvas-driver";
import { pressButton } from "../editor-driver";
import { createFakeBillingServices } from "../fakes/billing-services";
import { advanceTime, renderApp, TABLET_SIZE } from "../render-app";
import { getSceneTexts } from "../scene-queries";

test('acceptance 1: a fresh install shows "No projects yet"', async () => {
  await renderApp({ services: createFakeBillingServices({ subscription: "none" }) });

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New project" })).toBeEnabled();
});

test.each([
  ["one second later", () => advanceTime(1000)],
  ["from the app switcher", () => emitAppState("inactive")],
  ["in the background", () => emitAppState("background")],
])("acceptance 10: an edit is present after the app is force-closed %s", async (_description, triggerSave) => {
  const app = await renderApp({ windowSize: TABLET_SIZE });
  await pressButton("New project");
  fireEvent.changeText(screen.getByLabelText("Name"), "Scissor lift");
  await pressButton("Create project");
  await advanceTime();
  await layOutCanvas();
  await dropPaletteSymbol("pump-fixed", { x: 300, y: 300 });
  await triggerSave();

  await killAndRestartApp(app);
  await pressButton("Open Scissor lift");
  await layOutCanvas();

  expect(getSceneTexts("designator", getCanvasQueries())).toEqual(["P1"]);
});
