import { screen, within } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { readReferenceCircuit } from "@test/reference-circuits";
import { advanceTime, PHONE_SIZE, TABLET_SIZE } from "@test/render-app";

const CHECK_TIMEOUT = 400;

/** Has four findings: no relief, no suction and two unconnected ports. */
const UNCONNECTED_PUMP_PROJECT = buildProject({
  designatorCounters: { P: 1, M: 1 },
  sheets: [
    buildSheet({ symbols: [buildSymbol({ id: "engine", defKey: "engine", designator: "M1" })] }),
    buildSheet({ id: "sheet-2", symbols: [buildSymbol()] }),
  ],
});

async function openFindings(options) {
  const app = await openEditor(options);
  await advanceTime(CHECK_TIMEOUT);
  await pressButton(/^Circuit check/);
  return app;
}

function getPanel() {
  return within(screen.getByTestId("findings-panel"));
}

test("the count follows an edit and its undo", async () => {
  await openEditor({ project: UNCONNECTED_PUMP_PROJECT });
  await pressControl("tab", "Sheet 2");
  await pressButton("Legend");
  await pressButton("Actions for P1");

  await pressControl("menuitem", "Delete");
  await advanceTime(CHECK_TIMEOUT);
  expect(screen.getByRole("button", { name: "Circuit check, No findings" })).toBeOnTheScreen();

  await pressButton("Undo");
  await advanceTime(CHECK_TIMEOUT);
  expect(screen.getByRole("button", { name: "Circuit check, 4 findings" })).toHaveTextContent("4");
});

test.each([PHONE_SIZE, TABLET_SIZE])(
  "at width $width, a finding opens its sheet and selects its symbol",
  async (windowSize) => {
    await openFindings({ project: UNCONNECTED_PUMP_PROJECT, windowSize });

    await pressButton(/^P1 has no relief valve.*Sheet 2/);

    expect(screen.getByRole("tab", { name: "Sheet 2" })).toBeSelected();
    expect(screen.getByRole("button", { name: /^P1 has no relief valve/ })).toBeSelected();
  },
);

test.each([/^Circuit check/, "Close circuit check"])("the button %s closes the panel", async (name) => {
  await openFindings({ project: UNCONNECTED_PUMP_PROJECT });

  await pressButton(name);

  expect(screen.queryByTestId("findings-panel")).toBeNull();
});

test("with no findings, the panel lists what was checked and does not call the circuit safe", async () => {
  await openFindings({ project: readReferenceCircuit("log-splitter") });

  expect(getPanel().getByText("Reliefs on fixed-displacement pumps")).toBeOnTheScreen();
  expect(getPanel().getByText(/are not checked/)).toBeOnTheScreen();
  expect(getPanel().queryByText(/safe/i)).toBeNull();
});

test("an empty project has nothing to check", async () => {
  await openFindings({ project: buildProject() });

  expect(getPanel().getByText("Nothing to check yet")).toBeOnTheScreen();
});

test("a long list is virtualized and its count is abbreviated", async () => {
  const symbols = range(1, 151).map((number) =>
    buildSymbol({ id: `gauge-${number}`, defKey: "gauge-pressure", designator: `G${number}`, x: number * 60 }),
  );
  await openFindings({ project: buildProject({ designatorCounters: { G: 150 }, sheets: [buildSheet({ symbols })] }) });

  expect(screen.getByLabelText("Circuit check, 150 findings")).toHaveTextContent("99+");
  expect(getPanel().getAllByText(/has no line/).length).toBeLessThan(30);
});

test("the Export screen shows the count, and exports a PDF that does not contain the findings", async () => {
  const { services } = await openEditor({ project: UNCONNECTED_PUMP_PROJECT });
  await pressButton("Export");
  await advanceTime(CHECK_TIMEOUT);
  expect(screen.getByText("4 findings")).toBeOnTheScreen();

  await pressButton("Share");
  await advanceTime(CHECK_TIMEOUT);

  expect(services.sharedFiles).toMatchObject([{ text: expect.not.stringContaining("relief valve") }]);
});
