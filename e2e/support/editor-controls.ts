import type { Page } from "@playwright/test";
import type { Project } from "@/project/types";
import { seedProjects } from "./saved-projects";

export async function openEditorPage(page: Page, project: Project) {
  await seedProjects(page, [project]);
  await page.goto(`/project/${project.id}`);
  await page.getByTestId("editor-canvas").locator("svg").first().waitFor();
}

/** Finds a button, tab, radio button or menu item by its whole accessible name. */
export function getControl(page: Page, name: string) {
  const roles = ["button", "tab", "radio", "menuitem"] as const;
  return roles.map((role) => page.getByRole(role, { name, exact: true })).reduce((union, locator) => union.or(locator));
}

/** Scrolls each control into view and taps it. Use `touch` where gestures are counted. */
export async function tapControls(page: Page, ...names: string[]) {
  for (const name of names) await getControl(page, name).tap();
}

export async function searchPalette(page: Page, query: string) {
  const searchField = page.getByRole("searchbox");
  if (!(await searchField.isVisible())) await tapControls(page, "Search symbols");
  await searchField.fill(query);
}
