import { fireEvent, screen, within } from "@testing-library/react-native";
import { STARTERS } from "@/starters/starters";
import { fillField, pressButton, pressControl } from "@test/editor-driver";
import { advanceTime, renderApp } from "@test/render-app";
import { readSavedProjects } from "@test/saved-projects";
import { getScenePaths } from "@test/scene-queries";

const getNameField = () => screen.getByLabelText("Name");
const getOption = (name) => screen.getByRole("radio", { name });

async function openNewProjectSheet() {
  const app = await renderApp();
  await pressButton("New project");
  return app;
}

async function selectOptions(...names) {
  for (const name of names) await pressControl("radio", name);
}

test("Blank is selected by default", async () => {
  await openNewProjectSheet();

  expect(getOption("Blank")).toBeChecked();
});

test("each starter has a thumbnail of its circuit after the row scrolls", async () => {
  await openNewProjectSheet();

  fireEvent.scroll(getOption("Blank"));

  for (const { name } of STARTERS) {
    await advanceTime();
    expect(getScenePaths("connection-working", within(getOption(name)))).toHaveLength(1);
  }
});

test("the name and description follow the selected starter", async () => {
  await openNewProjectSheet();

  await selectOptions("Log splitter", "Dump trailer");

  expect(getOption("Dump trailer")).toBeChecked();
  expect(getNameField()).toHaveDisplayValue("Dump trailer");
  expect(screen.getByText("Battery hoist: power up, gravity down")).toBeOnTheScreen();
});

test("a typed name is kept", async () => {
  await openNewProjectSheet();
  await selectOptions("Winch");
  await fillField("Name", "Winch for Dale");

  await selectOptions("Loader", "Blank");

  expect(getNameField()).toHaveDisplayValue("Winch for Dale");
});

test("a starter replaces a name of only spaces and clears its error", async () => {
  await openNewProjectSheet();
  await fillField("Name", "  ");
  await pressButton("Create project");

  await selectOptions("Winch");

  expect(getNameField()).toHaveDisplayValue("Winch");
  expect(screen.queryByText("Enter a name.")).toBeNull();
});

test("returning to Blank clears the suggested name and creates an empty project", async () => {
  const { services } = await openNewProjectSheet();

  await selectOptions("Winch", "Blank");
  expect(getNameField()).toHaveDisplayValue("");
  await fillField("Name", "Baler");
  await pressButton("Create project");

  expect(readSavedProjects(services)).toMatchObject([{ name: "Baler", sheets: [{ symbols: [] }] }]);
});

test("closing with only a suggested name needs no confirmation", async () => {
  await openNewProjectSheet();
  await selectOptions("Winch");

  await pressButton("Close");

  expect(screen.queryByText("Start from")).toBeNull();
});

test("Create project saves the starter with the form's values and opens it", async () => {
  const { services, getPathname } = await openNewProjectSheet();
  await selectOptions("Power unit", "ANSI/JIC", /A3/, "Portrait");

  await pressButton("Create project");

  const [project] = readSavedProjects(services);
  expect(project).toMatchObject({ name: "Power unit", convention: "ANSI", paperSize: "A3", orientation: "portrait" });
  expect(project.sheets).toHaveLength(3);
  expect(getPathname()).toBe(`/project/${project.id}`);
});
