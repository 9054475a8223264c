import { buildProject } from "@test/builders";
import { createFakeFileStore, throwIoError } from "@test/fakes/storage-services";
import { buildPumpCircuit } from "@test/pump-circuit";
import { serializeProjectFile } from "./project-file";
import { createProjectRepository } from "./project-repository";

const buildVersion = (versionNumber) => buildProject({ id: "press", name: `Version ${versionNumber} – 2½″` });

/** Slot a holds version 1 and slot b version 2. */
function createRepositoryWithTwoSaves() {
  const files = createFakeFileStore();
  const repository = createProjectRepository(files);
  repository.saveProject(buildVersion(1));
  repository.saveProject(buildVersion(2));
  return {
    files,
    repository,
    loadAfterRestart: (options) => createProjectRepository(files).loadProject("press", options),
  };
}

test("a save after a restart overwrites the older slot", () => {
  const { files, loadAfterRestart } = createRepositoryWithTwoSaves();
  const repository = createProjectRepository(files);

  repository.loadProject("press");
  repository.saveProject(buildVersion(3));

  expect(files.readFile("press.a.json")).toBe(serializeProjectFile(buildVersion(3), 3));
  expect(files.readFile("press.b.json")).toBe(serializeProjectFile(buildVersion(2), 2));
  expect(loadAfterRestart()).toEqual({ status: "loaded", project: buildVersion(3), isRecovered: false });
});

test.each([
  ["cut off", (text, length) => text.slice(0, length)],
  ["zero-filled", (text, length) => text.slice(0, length).padEnd(text.length, "\0")],
])("a write that is %s from any byte loads the last good save as recovered", (_description, damageText) => {
  const { files, loadAfterRestart } = createRepositoryWithTwoSaves();
  const text = serializeProjectFile(buildVersion(3), 3);

  for (let length = 0; length < text.length; length++) {
    files.writeFile("press.a.json", damageText(text, length));
    expect(loadAfterRestart()).toEqual({ status: "loaded", project: buildVersion(2), isRecovered: true });
  }
});

test("a complete save that fails validation loads the older save as recovered", () => {
  const { files, loadAfterRestart } = createRepositoryWithTwoSaves();

  files.writeFile("press.b.json", files.readFile("press.b.json").replace('"A4"', '"A5"'));

  expect(loadAfterRestart()).toEqual({ status: "loaded", project: buildVersion(1), isRecovered: true });
});

test("repeated short writes are detected and leave the last good save", () => {
  const { files, repository, loadAfterRestart } = createRepositoryWithTwoSaves();
  const { writeFile } = files;
  jest
    .spyOn(files, "writeFile")
    .mockImplementation((fileName, firstChunk) => writeFile(fileName, firstChunk.slice(0, 100)));

  expect(() => repository.saveProject(buildVersion(3))).toThrow("has 100 bytes");
  expect(() => repository.saveProject(buildVersion(4))).toThrow("has 100 bytes");

  expect(loadAfterRestart().project).toEqual(buildVersion(2));
});

test("an I/O error falls back to the older save only on request", () => {
  const { files, loadAfterRestart } = createRepositoryWithTwoSaves();
  const { readFile } = files;
  jest
    .spyOn(files, "readFile")
    .mockImplementation((fileName) => (fileName === "press.b.json" ? throwIoError() : readFile(fileName)));

  expect(loadAfterRestart()).toEqual({ status: "readFailed", hasReadableSave: true });
  expect(loadAfterRestart({ ignoreReadErrors: true })).toEqual({
    status: "loaded",
    project: buildVersion(1),
    isRecovered: true,
  });
});

test("a newer schemaVersion in one slot blocks loading and saving", () => {
  const { files } = createRepositoryWithTwoSaves();
  files.writeFile("press.a.json", '{"schemaVersion":2}');
  const repository = createProjectRepository(files);

  expect(repository.loadProject("press")).toEqual({ status: "newerVersion" });
  expect(() => repository.saveProject(buildVersion(3))).toThrow("must be loaded");
});

test("the id in a file's name replaces the id in its contents", () => {
  const files = createFakeFileStore();
  files.writeFile("press.a.json", serializeProjectFile(buildProject({ id: "../other" })));

  expect(createProjectRepository(files).loadProject("press").project.id).toBe("press");
});

test("a projectId that is not a plain file name never reaches the file store", () => {
  const { files, repository } = createRepositoryWithTwoSaves();
  const getFileInfo = jest.spyOn(files, "getFileInfo");

  expect(repository.loadProject("../press")).toEqual({ status: "notFound" });
  expect(() => repository.saveProject(buildProject({ id: "../press" }))).toThrow("not a valid file name");
  expect(getFileInfo).not.toHaveBeenCalled();
});

test("a connection without a route is routed on load", () => {
  const repository = createProjectRepository(createFakeFileStore());
  repository.saveProject({ ...buildPumpCircuit(), id: "press" });

  const [{ connections }] = repository.loadProject("press").project.sheets;

  expect(connections.filter((connection) => connection.route)).toHaveLength(4);
});

test("deleting a project leaves one whose id starts with the same characters", () => {
  const { files, repository } = createRepositoryWithTwoSaves();
  repository.saveProject(buildProject({ id: "press-2" }));

  repository.deleteProject("press");

  expect(files.listFileNames()).toEqual(["press-2.a.json"]);
});

test("an interrupted deletion hides the project and is completed by the next listing", () => {
  const { files, repository, loadAfterRestart } = createRepositoryWithTwoSaves();
  jest.spyOn(files, "deleteFile").mockImplementationOnce(throwIoError);

  repository.deleteProject("press");

  expect(loadAfterRestart()).toEqual({ status: "notFound" });
  expect(createProjectRepository(files).listProjectIds()).toEqual([]);
  expect(files.listFileNames()).toEqual([]);
});
