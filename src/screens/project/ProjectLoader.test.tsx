import { screen } from "@testing-library/react-native";
import { buildProject } from "@test/builders";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { throwIoError } from "@test/fakes/storage-services";
import { advanceTime, createFakeServices, renderApp } from "@test/render-app";
import { readSavedProjects, saveProjects } from "@test/saved-projects";

const createServicesWithProject = () => saveProjects(createFakeServices(), [buildProject({ id: "press" })]);

test("leaving the Editor saves at once and updates the card", async () => {
  const { services } = await openEditor();
  await pressControl("radio", "ANSI/JIC");

  await pressButton("Back");

  expect(readSavedProjects(services)).toMatchObject([{ convention: "ANSI" }]);
  expect(screen.getByText("Edited just now")).toBeOnTheScreen();
});

test("a failed save is reported, and reopening shows the unsaved edit", async () => {
  const { services } = await openEditor();
  jest.spyOn(services.projectFiles, "writeFile").mockImplementation(throwIoError);
  await pressControl("radio", "ANSI/JIC");

  await pressButton("Back");
  expect(screen.getByTestId("toast")).toHaveTextContent("Couldn't save — retrying");

  await pressButton("Open Shop press");
  expect(screen.getByRole("radio", { name: "ANSI/JIC" })).toBeChecked();
});

test("the card shows a failed save until a retry succeeds", async () => {
  const { services } = await openEditor();
  const writeFile = jest.spyOn(services.projectFiles, "writeFile").mockImplementation(throwIoError);
  await pressControl("radio", "ANSI/JIC");
  await pressButton("Back");
  await advanceTime(10_000);
  expect(screen.getByTestId("project-card")).toHaveTextContent(/Couldn't save — retrying/);

  writeFile.mockRestore();
  await advanceTime(10_000);

  expect(readSavedProjects(services)).toMatchObject([{ convention: "ANSI" }]);
  expect(screen.queryByText("Couldn't save — retrying")).toBeNull();
});

test("an interrupted save opens the last good one and tells the user", async () => {
  const services = createServicesWithProject();
  services.projectFiles.writeFile("press.b.json", '{"schemaVersion":1,"sequ');

  await renderApp({ initialUrl: "/project/press", services });
  expect(screen.getByText("Recovered the last good save")).toBeOnTheScreen();

  await pressButton("OK");
  expect(screen.getByTestId("editor-canvas")).toBeOnTheScreen();
});

test.each([
  ["Project not found", "other.a.json", ""],
  ["This project can't be read", "press.a.json", "\0\0\0"],
  ["Update Portline to open this project", "press.a.json", '{"schemaVersion":2}'],
])("the state %j leads back to the list", async (expectedTitle, fileName, text) => {
  const services = createFakeServices();
  services.projectFiles.writeFile(fileName, text);

  const { getPathname } = await renderApp({ initialUrl: "/project/press", services });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton("Back to projects");
  expect(getPathname()).toBe("/");
});

test("a read error can be retried", async () => {
  const services = createServicesWithProject();
  const readFile = jest.spyOn(services.projectFiles, "readFile").mockImplementation(throwIoError);
  await renderApp({ initialUrl: "/project/press", services });
  readFile.mockRestore();

  await pressButton("Try again");

  expect(screen.getByTestId("editor-canvas")).toBeOnTheScreen();
});

test("a link to the Export screen stays on it after the project loads", async () => {
  const { getPathname } = await renderApp({
    initialUrl: "/project/press/export",
    services: createServicesWithProject(),
  });

  expect(screen.queryByText("Opening project…")).toBeNull();
  expect(getPathname()).toBe("/project/press/export");
});
