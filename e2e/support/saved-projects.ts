import type { Page } from "@playwright/test";
import type { Project } from "@/project/types";
import { createFakeFileStore } from "@test/fakes/storage-services";
import { readSavedProjects, saveProjects } from "@test/saved-projects";

/** The browser's file store keeps each project file in localStorage under this prefix. */
const KEY_PREFIX = "projects/";

/** Call before the first navigation. The files are written once, so a reload keeps later saves and deletions. */
export async function seedProjectFiles(page: Page, textsByFileName: Record<string, string>) {
  await page.addInitScript(
    ({ keyPrefix, files }) => {
      for (const [fileName, text] of Object.entries(files)) {
        if (sessionStorage.getItem(keyPrefix + fileName)) continue;
        sessionStorage.setItem(keyPrefix + fileName, "seeded");
        localStorage.setItem(keyPrefix + fileName, text);
      }
    },
    { keyPrefix: KEY_PREFIX, files: textsByFileName },
  );
}

/** Call before the first navigation. Each project then opens at /project/<id>. */
export async function seedProjects(page: Page, projects: readonly Project[]) {
  const { projectFiles } = saveProjects({ projectFiles: createFakeFileStore() }, projects);
  const entries = projectFiles.listFileNames().map((fileName) => [fileName, projectFiles.readFile(fileName)]);
  await seedProjectFiles(page, Object.fromEntries(entries));
}

/** Returns the latest save of each project. The app saves one second after an edit, so use it with `expect.poll`. */
export async function readBrowserProjects(page: Page): Promise<Project[]> {
  const projectFiles = createFakeFileStore();
  for (const [key, text] of await page.evaluate(() => Object.entries(localStorage))) {
    if (key.startsWith(KEY_PREFIX)) projectFiles.writeFile(key.slice(KEY_PREFIX.length), text);
  }
  return readSavedProjects({ projectFiles });
}

/** Taps "Import project" and picks a file that holds `text`. */
export async function importFile(page: Page, text: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Import project" }).tap(),
  ]);
  await fileChooser.setFiles({ name: "project.json", mimeType: "application/json", buffer: Buffer.from(text) });
}
