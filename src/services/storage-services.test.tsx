import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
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

test("pickFile returns the size and text of the picked file", async () => {
  const file = new File(Paths.cache, "picked.json");
  file.write("{}");
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

  const { size, readText } = await createStorageServices().pickFile();

  expect([size, await readText()]).toEqual([2, "{}"]);
});

test("pickFile returns undefined when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createStorageServices().pickFile()).toBeUndefined();
});
