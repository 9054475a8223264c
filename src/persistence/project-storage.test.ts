import { range } from "es-toolkit";
import { buildProject } from "@test/builders";
import { createFakeStorageServices, throwIoError } from "@test/fakes/storage-services";
import { buildPumpCircuit } from "@test/pump-circuit";
import { readSavedProjects, saveProjects } from "@test/saved-projects";
import { PROJECT_INDEX_KEY } from "./project-index";
import { createProjectStorage } from "./project-storage";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startStorage(
  services = saveProjects(createFakeStorageServices(), [{ ...buildPumpCircuit(), id: "press" }]),
) {
  const listeners = { onSummariesChange: jest.fn(), onSaved: jest.fn(), onSaveFailed: jest.fn() };
  const storage = createProjectStorage(services, listeners);
  await storage.loadIndex();
  const getSummaries = () => listeners.onSummariesChange.mock.lastCall[0];
  return {
    services,
    storage,
    getSummaries,
    getListedNames: () => getSummaries().map((summary) => summary.details?.name),
    getSavedNames: () => readSavedProjects(services).map((project) => project.name),
    scheduleRename: (name) => storage.scheduleSave({ ...storage.loadProject("press").project, name }),
  };
}

describe("saving", () => {
  test("a project is saved one second after its last edit", async () => {
    const { scheduleRename, getSavedNames } = await startStorage();

    scheduleRename("First");
    jest.advanceTimersByTime(900);
    scheduleRename("Second");
    jest.advanceTimersByTime(999);
    expect(getSavedNames()).toEqual(["Shop press"]);

    jest.advanceTimersByTime(1);
    expect(getSavedNames()).toEqual(["Second"]);
  });

  test("a flush saves synchronously and cancels the timer", async () => {
    const { storage, scheduleRename, getSavedNames, getListedNames } = await startStorage();

    scheduleRename("Flushed");
    // Completes the timers of cacheSheetTexts, which loadProject starts.
    await jest.advanceTimersByTimeAsync(10);
    storage.flushSaves();

    expect(getSavedNames()).toEqual(["Flushed"]);
    expect(getListedNames()).toEqual(["Flushed"]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("an autosave writes neither the thumbnail nor the index", async () => {
    const { services, scheduleRename } = await startStorage();
    const writeThumbnail = jest.spyOn(services.thumbnailFiles, "writeFile");
    const writeIndex = jest.spyOn(services.keyValueStore, "setItem");

    scheduleRename("Edited");
    jest.advanceTimersByTime(1000);

    expect(writeThumbnail).not.toHaveBeenCalled();
    expect(writeIndex).not.toHaveBeenCalled();
  });

  test("a failed write is retried at doubling intervals of at most 30 seconds", async () => {
    const { services, storage, scheduleRename } = await startStorage();
    const startTime = Date.now();
    const attemptSeconds = [];
    jest.spyOn(services.projectFiles, "writeFile").mockImplementation(() => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throwIoError();
    });

    scheduleRename("Unsaved");
    storage.flushSaves();
    jest.advanceTimersByTime(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test("unsaved edits are listed and loaded until a retry saves them", async () => {
    const { services, storage, scheduleRename, getSavedNames, getListedNames } = await startStorage();
    jest.spyOn(services.projectFiles, "writeFile").mockImplementationOnce(throwIoError);

    scheduleRename("Unsaved");
    storage.flushSaves();
    expect(getListedNames()).toEqual(["Unsaved"]);
    expect(storage.loadProject("press").project.name).toBe("Unsaved");

    jest.advanceTimersByTime(1000);
    expect(getSavedNames()).toEqual(["Unsaved"]);
  });

  test("a pending save does not restore a deleted project", async () => {
    const { services, storage, scheduleRename, getSummaries } = await startStorage();

    scheduleRename("Edited");
    storage.deleteProject("press");
    jest.runAllTimers();
    storage.flushSaves();

    expect(getSummaries()).toEqual([]);
    expect([...services.projectFiles.listFileNames(), ...services.thumbnailFiles.listFileNames()]).toEqual([]);
  });

  test("a damaged save is reported once and outlives later saves", async () => {
    const { services, storage, scheduleRename } = await startStorage();
    const { projectFiles } = services;
    projectFiles.writeFile("press.b.json", "damaged");

    expect(storage.loadProject("press").isRecovered).toBe(true);
    expect(storage.loadProject("press").isRecovered).toBe(false);

    scheduleRename("Edited");
    storage.flushSaves();
    expect(projectFiles.listFileNames().map(projectFiles.readFile)).toContain("damaged");
  });
});

describe("index", () => {
  test.each([
    ["missing", (keyValueStore) => jest.spyOn(keyValueStore, "getItem").mockResolvedValue(null)],
    ["truncated", (keyValueStore) => keyValueStore.setItem(PROJECT_INDEX_KEY, '[{"id":"pr')],
    ["malformed", (keyValueStore) => keyValueStore.setItem(PROJECT_INDEX_KEY, '[{"id":7}]')],
    ["unreadable", (keyValueStore) => jest.spyOn(keyValueStore, "getItem").mockRejectedValue(new Error("Injected."))],
  ])("an index that is %s is rebuilt from the files", async (_description, damageIndex) => {
    const { services, getSummaries } = await startStorage();

    await damageIndex(services.keyValueStore);

    expect((await startStorage(services)).getSummaries()).toEqual(getSummaries());
  });

  test("after a kill between a save and the index write, only that project is read", async () => {
    const services = saveProjects(createFakeStorageServices(), [
      buildProject({ id: "press" }),
      buildProject({ id: "lift", name: "Lift" }),
    ]);
    (await startStorage(services)).scheduleRename("Edited");
    jest.advanceTimersByTime(1000);
    const readFile = jest.spyOn(services.projectFiles, "readFile");

    const { getListedNames } = await startStorage(services);

    expect(getListedNames()).toEqual(["Edited", "Lift"]);
    expect(readFile.mock.calls.flat()).toEqual(["press.a.json", "press.b.json"]);
  });

  test("a rebuild leaves a damaged save for the next open to report", async () => {
    const { services } = await startStorage();
    services.projectFiles.writeFile("press.b.json", "");

    expect((await startStorage(services)).storage.loadProject("press").isRecovered).toBe(true);
  });

  test.each([
    ["unreadable", "\0\0\0"],
    ["newerVersion", '{"schemaVersion":2}'],
  ])("a project with status %s keeps its last known name and its file", async (status, text) => {
    const { services } = await startStorage();
    services.projectFiles.writeFile("press.a.json", text);

    const { storage, getSummaries } = await startStorage(services);

    expect(storage.loadProject("press")).toEqual({ status });
    expect(getSummaries()).toMatchObject([{ status, details: { name: "Shop press" } }]);
    expect(services.projectFiles.listFileNames().map(services.projectFiles.readFile)).toEqual([text]);
  });

  test("a thumbnail that could not be written is written at the next start", async () => {
    const services = saveProjects(createFakeStorageServices(), [{ ...buildPumpCircuit(), id: "press" }]);
    jest.spyOn(services.thumbnailFiles, "writeFile").mockImplementationOnce(throwIoError);

    expect((await startStorage(services)).storage.readThumbnail("press")).toBeUndefined();
    expect((await startStorage(services)).storage.readThumbnail("press")).toBeDefined();
  });

  test("a slow rebuild publishes partial lists and keeps changes made meanwhile", async () => {
    const projects = range(5).map((index) => buildProject({ id: `project-${index}`, name: `Project ${index}` }));
    const services = saveProjects(createFakeStorageServices(), projects);
    const { readFile } = services.projectFiles;
    jest.spyOn(services.projectFiles, "readFile").mockImplementation((fileName) => {
      jest.setSystemTime(Date.now() + 100);
      return readFile(fileName);
    });
    const onSummariesChange = jest.fn();
    const storage = createProjectStorage(services, { onSummariesChange, onSaved: jest.fn(), onSaveFailed: jest.fn() });
    onSummariesChange.mockImplementationOnce(() => storage.deleteProject("project-4"));

    await Promise.all([storage.loadIndex(), jest.runAllTimersAsync()]);

    expect(onSummariesChange.mock.calls[0][0]).toHaveLength(1);
    expect(onSummariesChange.mock.lastCall[0]).toHaveLength(4);
  });
});
