import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { createProjectRepository } from "@/persistence/project-repository";
import { buildProject } from "@test/builders";
import { readSavedProjects, saveProjects } from "@test/saved-projects";
import { createStorageServices } from "./storage-services";

// These tests run on the in-memory mock that expo-file-system ships.
jest.mock("expo-document-picker");

test("a project is saved, overwritten by a shorter save, and deleted", () => {
  const services = createStorageServices();
  const versions = ["The longest name", "A long name", "Short"].map((name) => buildProject({ name }));
  expect(services.projectFiles.listFileNames()).toEqual([]);

  saveProjects(services, versions);
  expect(readSavedProjects(services)).toEqual([versions[2]]);

  createProjectRepository(services.projectFiles).deleteProject(versions[2].id);
  expect(services.projectFiles.listFileNames()).toEqual([]);
});

/** As the native pickers do, iOS always copies the document, and Android unless copyToCacheDirectory is false. */
function mockPickedDocument(text) {
  const document = new File(Paths.document, "picked.json");
  document.write(text);
  const copyDirectory = new Directory(Paths.cache, "picker");
  copyDirectory.create({ idempotent: true });
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory = true } = {}) => {
    const file = Platform.OS === "ios" || copyToCacheDirectory ? new File(copyDirectory, document.name) : document;
    file.write(text);
    return { canceled: false, assets: [{ uri: file.uri }] };
  });
  return { document, copyDirectory };
}

test("pickFile returns the size and text of the picked file", async () => {
  mockPickedDocument("{}");

  const { size, readText } = await createStorageServices().pickFile();

  expect([size, await readText()]).toEqual([2, "{}"]);
});

test("reading a picked file keeps the user's document and leaves no copy of it", async () => {
  const { document, copyDirectory } = mockPickedDocument("{}");
  const { readText } = await createStorageServices().pickFile();

  await readText();

  expect(document.exists).toBe(true);
  expect(copyDirectory.list()).toEqual([]);
});

test("pickFile returns undefined when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createStorageServices().pickFile()).toBeUndefined();
});
