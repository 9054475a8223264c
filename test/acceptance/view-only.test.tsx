import { act, screen } from "@testing-library/react-native";
import { selectSymbols } from "@/editor/selection";
import { getRotateHandle } from "@/editor/selection-geometry";
import { getBoxCenter } from "@/geometry/box";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { dragOnCanvas, getRenderedCamera, longPressSymbol, tapCanvas, tapPort, tapSymbol } from "@test/canvas-driver";
import { AUTOSAVE_TIMEOUT, openEditor, pressButton, pressControl } from "@test/editor-driver";
import { createFakeBillingServices } from "@test/fakes/billing-services";
import { buildPumpCircuit, PUMP } from "@test/pump-circuit";
import { advanceTime, createFakeServices, renderApp } from "@test/render-app";
import { readSavedProjects, saveProjects } from "@test/saved-projects";
import { getSymbolCenter } from "@test/symbol-points";
import { buildTouchContext, EMPTY_POINT, getDesignatorBounds, RETRACT_BEND } from "@test/touch-context";

const PROJECT = buildPumpCircuit();
const EXPORT_URL = `/project/${PROJECT.id}/export`;

function renderSavedProject(initialUrl, subscription) {
  const services = { ...createFakeServices(), ...createFakeBillingServices({ subscription }) };
  return renderApp({ initialUrl, services: saveProjects(services, [PROJECT]) });
}

function openLapsedEditor(project = PROJECT) {
  return openEditor({ project, services: createFakeBillingServices({ subscription: "lapsed" }) });
}

function endSubscription({ services }) {
  return act(async () => services.billingScript.setState({ subscription: "lapsed" }));
}

/** Asserts that `attemptAction` opens the Paywall, changes no project and exports no file. */
async function expectPaywall({ services, getPathname }, attemptAction) {
  await advanceTime(AUTOSAVE_TIMEOUT);
  const expectedProjects = readSavedProjects(services);
  expect(getPathname()).not.toBe("/paywall");

  await attemptAction();
  await advanceTime(AUTOSAVE_TIMEOUT);

  expect(getPathname()).toBe("/paywall");
  expect(readSavedProjects(services)).toEqual(expectedProjects);
  expect([...services.sharedFiles, ...services.savedFiles, ...services.printedFiles]).toEqual([]);
}

describe("in the Projects list, the Paywall opens from", () => {
  test.each(["New project", "Import project"])("%s", async (name) => {
    await expectPaywall(await renderSavedProject("/", "lapsed"), () => pressButton(name));
  });

  test.each(["Rename", "Duplicate", "Share project file", "Delete"])("%s in a project's menu", async (name) => {
    const app = await renderSavedProject("/", "lapsed");
    await pressButton(`Actions for ${PROJECT.name}`);

    await expectPaywall(app, () => pressButton(name));
  });
});

describe("in the Editor, the Paywall opens from", () => {
  test.each([
    ["Connect", () => pressButton("Connect")],
    ["Title block", () => pressButton("Title block")],
    ["Add sheet", () => pressButton("Add sheet")],
    ["Export", () => pressButton("Export")],
    ["the convention toggle", () => pressControl("radio", "ANSI/JIC")],
    ["dragging a symbol", () => dragOnCanvas(getSymbolCenter(PUMP), EMPTY_POINT)],
    ["dragging a designator", () => dragOnCanvas(getBoxCenter(getDesignatorBounds(PUMP.id)), EMPTY_POINT)],
    ["tapping the drawn title block", () => tapCanvas(getBoxCenter(buildTouchContext().scene.titleBlock))],
  ])("%s", async (_description, attemptEdit) => {
    await expectPaywall(await openLapsedEditor(), attemptEdit);
  });

  test("the rotate handle", async () => {
    const app = await openLapsedEditor();
    await tapSymbol(PUMP);
    const handle = getRotateHandle(
      buildTouchContext({ selection: selectSymbols([PUMP.id]) }, getRenderedCamera().zoom),
    );

    await expectPaywall(app, () => tapCanvas(handle.center));
  });

  test("linking an off-sheet connector", async () => {
    const connector = buildSymbol({ defKey: "off-sheet-connector-outgoing", designator: "MF1" });
    const app = await openLapsedEditor(buildProject({ sheets: [buildSheet({ symbols: [connector] })] }));
    await longPressSymbol(connector);

    await expectPaywall(app, () => pressControl("menuitem", "Link to sheet"));
  });

  test("unlinking an off-sheet connector", async () => {
    const connectors = [
      buildSymbol({ id: "out", defKey: "off-sheet-connector-outgoing", designator: "MF1", linkedSymbolId: "in" }),
      buildSymbol({ id: "in", defKey: "off-sheet-connector-incoming", designator: "MF2", linkedSymbolId: "out" }),
    ];
    const sheets = connectors.map((symbol, index) => buildSheet({ id: `sheet-${index}`, symbols: [symbol] }));
    const app = await openLapsedEditor(buildProject({ sheets }));
    await longPressSymbol(connectors[0]);

    await expectPaywall(app, () => pressControl("menuitem", "Unlink"));
  });

  test("tapping a palette tile", async () => {
    const app = await openLapsedEditor();
    await pressButton("Symbols");

    await expectPaywall(app, () => pressButton("pump"));
  });

  test.each(["Replace", "Notes", "Rotate", "Mirror", "Duplicate", "Delete"])("%s in the context menu", async (name) => {
    const app = await openLapsedEditor();
    await longPressSymbol(PUMP);

    await expectPaywall(app, () => pressControl("menuitem", name));
  });

  test.each(["Duplicate", "Copy to sheet", "Delete"])("%s for a multiple selection", async (name) => {
    const app = await openLapsedEditor();
    await tapSymbol(PUMP);
    await pressButton("Select several");

    await expectPaywall(app, () => pressButton(name));
  });

  test.each([
    ["changing the type of", () => pressControl("radio", "Drain")],
    ["moving a bend of", () => dragOnCanvas(RETRACT_BEND, EMPTY_POINT)],
    ["deleting", () => pressButton("Delete line")],
  ])("%s a line", async (_description, attemptEdit) => {
    const app = await openLapsedEditor();
    await tapCanvas(RETRACT_BEND);

    await expectPaywall(app, attemptEdit);
  });

  test("removing a bend", async () => {
    const app = await openLapsedEditor();
    await tapCanvas(RETRACT_BEND);
    await tapCanvas(RETRACT_BEND);

    await expectPaywall(app, () => pressButton("Remove bend"));
  });

  test.each(["Rename", "Reorder", "Tidy lines", "Delete"])("%s in a sheet's menu", async (name) => {
    const app = await openLapsedEditor();
    await pressControl("tab", "Sheet 1");

    await expectPaywall(app, () => pressButton(name));
  });
});

test("a direct link to Export opens the Paywall, and offers no export after it closes", async () => {
  const { getPathname } = await renderSavedProject(EXPORT_URL, "lapsed");
  expect(getPathname()).toBe("/paywall");

  await pressButton("Close");

  expect(getPathname()).toBe(EXPORT_URL);
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

describe("after a lapse while the project is open", () => {
  test.each(["Undo", "Redo"])("%s opens the Paywall", async (name) => {
    const app = await openEditor();
    await pressControl("radio", "ANSI/JIC");
    await pressControl("radio", "ISO 1219");
    await pressButton("Undo");
    await endSubscription(app);

    await expectPaywall(app, () => pressButton(name));
  });

  test("tapping a port opens the Paywall", async () => {
    const app = await openEditor();
    await pressButton("Connect");
    await endSubscription(app);

    await expectPaywall(app, () => tapPort(PUMP, "P"));
  });

  test("the Export screen leads only to the Paywall", async () => {
    const app = await renderSavedProject(EXPORT_URL, "trial");
    await endSubscription(app);

    expect(screen.queryByRole("button", { name: /^(Share|Save|Print)/ })).toBeNull();
    await expectPaywall(app, () => pressButton("See subscription"));
  });

  test("an edit made just before it is saved", async () => {
    const app = await openEditor();
    await pressControl("radio", "ANSI/JIC");

    await endSubscription(app);

    expect((await app.readSavedProject()).convention).toBe("ANSI");
  });
});

describe("a lapsed user", () => {
  test("can read the legend", async () => {
    await openLapsedEditor();

    await pressButton("Legend");

    expect(screen.getByRole("button", { name: "P1 – pump" })).toBeOnTheScreen();
  });

  test("can switch sheets", async () => {
    await openLapsedEditor();

    await pressControl("tab", "Sheet 2");

    expect(screen.getByRole("tab", { name: "Sheet 2" })).toBeSelected();
  });

  test("can change settings", async () => {
    await renderSavedProject("/settings", "lapsed");

    await pressControl("radio", "Tabloid");

    expect(screen.getByRole("radio", { name: "Tabloid" })).toBeChecked();
  });
});
