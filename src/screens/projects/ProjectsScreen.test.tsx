import { screen, within } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { serializeProjectFile } from "@/persistence/project-file";
import { PROJECT_INDEX_KEY } from "@/persistence/project-index";
import { buildProject } from "@test/builders";
import { fillField, pressButton, pressControl } from "@test/editor-driver";
import { throwIoError } from "@test/fakes/storage-services";
import { buildPumpCircuit } from "@test/pump-circuit";
import { createFakeServices, renderApp } from "@test/render-app";
import { readSavedProjects, saveProjects } from "@test/saved-projects";
import { getScenePaths } from "@test/scene-queries";

const PRESS = {
  ...buildPumpCircuit(),
  titleBlock: { ...buildProject().titleBlock, jobNumber: "J-2041" },
  updatedAt: "2020-03-10T12:00:00.000Z",
};
const LIFT = buildProject({ id: "lift", name: "Scissor lift", updatedAt: "2020-04-10T12:00:00.000Z" });

function renderList({ projects = [PRESS, LIFT], services = {} } = {}) {
  return renderApp({ services: saveProjects({ ...createFakeServices(), ...services }, projects) });
}

function getListedNames() {
  return screen.queryAllByTestId("project-card").map((card) => within(card).getAllByText(/./)[0].props.children);
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function createPicker(text) {
  return { pickFile: async () => ({ size: text.length, readText: async () => text }) };
}

describe("list", () => {
  test("cards are ordered by last edit and show the job, sheet count and thumbnail", async () => {
    await renderList();

    const pressCard = within(screen.getAllByTestId("project-card")[1]);
    expect(getListedNames()).toEqual(["Scissor lift", "Shop press"]);
    expect(pressCard.getByText("J-2041 · 2 sheets")).toBeOnTheScreen();
    expect(pressCard.getByText(/^Edited Mar 1\d, 2020$/)).toBeOnTheScreen();
    expect(getScenePaths("connection-working", pressCard)).toHaveLength(1);
  });

  test("with a valid index of 500 projects, it reads no project file and only the mounted thumbnails", async () => {
    const { services, unmount } = await renderList({
      projects: range(500).map((index) => ({ ...LIFT, id: `lift-${index}` })),
    });
    unmount();
    const readProjectFile = jest.spyOn(services.projectFiles, "readFile");
    const readThumbnailFile = jest.spyOn(services.thumbnailFiles, "readFile");

    await renderApp({ services });

    const cardCount = screen.getAllByTestId("project-card").length;
    expect(readProjectFile).not.toHaveBeenCalled();
    expect(cardCount).toBeLessThan(25);
    expect(readThumbnailFile).toHaveBeenCalledTimes(cardCount);
  });

  test("a thumbnail is drawn from its own file, not from the project or the index", async () => {
    const { services, unmount } = await renderList();
    unmount();
    const readProjectFile = jest.spyOn(services.projectFiles, "readFile");

    await renderApp({ services });

    const [{ pathData }] = getScenePaths("connection-working");
    expect(readProjectFile).not.toHaveBeenCalled();
    expect(await services.keyValueStore.getItem(PROJECT_INDEX_KEY)).not.toContain(pathData);
  });

  test("search filters the cards and reports no match", async () => {
    await renderList();

    await fillField("Search name, job or customer", "j2041");
    expect(getListedNames()).toEqual(["Shop press"]);

    await fillField("Search name, job or customer", "baler");
    expect(screen.getByText("No matching projects")).toBeOnTheScreen();
  });

  test("a listing error offers a retry instead of the empty state", async () => {
    const services = createFakeServices();
    jest.spyOn(services.projectFiles, "listFileNames").mockImplementationOnce(throwIoError);
    await renderList({ services });
    expect(screen.getByText("Couldn't load your projects")).toBeOnTheScreen();

    await pressButton("Try again");

    expect(getListedNames()).toHaveLength(2);
  });

  test("unreadable and newer projects are listed as such beside the others", async () => {
    const services = createFakeServices();
    services.projectFiles.writeFile("damaged.a.json", "");
    services.projectFiles.writeFile("newer.a.json", '{"schemaVersion":2}');

    await renderList({ projects: [LIFT], services });

    expect(getListedNames()).toEqual(["Scissor lift", "Unreadable project", "Newer project"]);
  });
});

describe("New project", () => {
  test("saves the trimmed name and the chosen options, and opens the Editor", async () => {
    const { services, getPathname } = await renderApp();
    await pressButton("New project");
    await fillField("Name", "  Baler ");
    for (const name of ["ANSI/JIC", "Tabloid", "Portrait"]) await pressControl("radio", name);

    await pressButton("Create project");

    const [project] = readSavedProjects(services);
    expect(project).toMatchObject({ name: "Baler", convention: "ANSI", paperSize: "Tabloid", orientation: "portrait" });
    expect(getPathname()).toBe(`/project/${project.id}`);
  });

  test.each([
    ["Enter a name.", "   "],
    ["Use 80 characters or fewer.", "x".repeat(81)],
  ])("refuses an invalid name with %j", async (expectedMessage, name) => {
    const { services } = await renderApp();
    await pressButton("New project");
    await fillField("Name", name);

    await pressButton("Create project");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readSavedProjects(services)).toEqual([]);
  });

  test("asks before discarding a typed name", async () => {
    await renderApp();
    await pressButton("New project");
    await fillField("Name", "Baler");

    await pressButtons("Close", "Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Baler");
  });
});

describe("project actions", () => {
  test("Rename saves the name", async () => {
    const { services } = await renderList({ projects: [PRESS] });
    await pressButtons("Actions for Shop press", "Rename");
    await fillField("Name", "25-ton press ");

    await pressButton("Save name");

    expect(getListedNames()).toEqual(["25-ton press"]);
    expect(readSavedProjects(services)).toMatchObject([{ name: "25-ton press" }]);
  });

  test("Duplicate saves a second project with the same sheets", async () => {
    const { services } = await renderList({ projects: [PRESS] });

    await pressButtons("Actions for Shop press", "Duplicate");

    const [original, copy] = readSavedProjects(services);
    expect(screen.getByText("Shop press copy")).toBeOnTheScreen();
    expect(copy.sheets).toEqual(original.sheets);
  });

  test("Delete removes the project only after confirmation", async () => {
    const { services } = await renderList();

    await pressButtons("Actions for Shop press", "Delete", "Cancel");
    expect(readSavedProjects(services)).toHaveLength(2);

    await pressButtons("Actions for Shop press", "Delete", "Delete project");
    expect(getListedNames()).toEqual(["Scissor lift"]);
    expect(readSavedProjects(services)).toEqual([LIFT]);
  });

  test("a failed deletion is reported and keeps the card", async () => {
    const { services } = await renderList();
    jest.spyOn(services.projectFiles, "renameFile").mockImplementation(throwIoError);

    await pressButtons("Actions for Shop press", "Delete", "Delete project");

    expect(screen.getByText("Couldn't delete the project. Try again.")).toBeOnTheScreen();
    expect(getListedNames()).toHaveLength(2);
  });

  test("a failed share is reported", async () => {
    const { services } = await renderList();
    services.shareFile.mockRejectedValue(new Error("Injected share error."));

    await pressButtons("Actions for Shop press", "Share project file");

    expect(screen.getByText("Couldn't share the project. Try again.")).toBeOnTheScreen();
  });
});

describe("import", () => {
  test("a shared file imports as a new project beside its original", async () => {
    const pickFile = jest.fn();
    const { services } = await renderList({ projects: [PRESS], services: { pickFile } });
    const [original] = readSavedProjects(services);
    await pressButtons("Actions for Shop press", "Share project file");
    const [{ fileName, text }] = services.sharedFiles;
    pickFile.mockImplementation(createPicker(text).pickFile);

    await pressButton("Import project");

    expect(fileName).toBe("J-2041 Shop press.json");
    expect(readSavedProjects(services)).toMatchObject([original, { name: "Shop press copy", sheets: original.sheets }]);
  });

  test("the id in an imported file does not become a file name", async () => {
    const { services } = await renderApp({ services: createPicker(serializeProjectFile({ ...LIFT, id: "../lift" })) });

    await pressButton("Import project");

    expect(services.projectFiles.listFileNames()).toEqual([expect.stringMatching(/^[\d-]{36}\.a\.json$/)]);
  });

  test.each([
    ["The file isn't a Portline project.", createPicker("%PDF-1.7").pickFile],
    ["The file is larger than the 50 MB limit.", async () => ({ size: 60e6, readText: throwIoError })],
    [/^The file couldn't be read/, async () => ({ size: 100, readText: throwIoError })],
  ])("a refusal shows its cause: %s", async (expectedMessage, pickFile) => {
    const { services } = await renderApp({ services: { pickFile } });

    await pressButton("Import project");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.projectFiles.listFileNames()).toEqual([]);
  });

  test("cancelling the picker shows no error", async () => {
    await renderApp();

    await pressButton("Import project");

    expect(screen.queryByText("Couldn't import this file")).toBeNull();
    expect(screen.getByRole("button", { name: "Import project" })).toBeEnabled();
  });
});
