import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { getReferenceCircuitPath } from "@test/reference-circuits";
import { getControl, tapControls } from "./support/editor-controls";
import { test } from "./support/fixtures";
import { importFile, readBrowserProjects, seedProjects } from "./support/saved-projects";

test("an imported project is edited and reopens after a reload", async ({ page, touch }) => {
  const text = readFileSync(getReferenceCircuitPath("log-splitter"), "utf8");
  await page.goto("/");

  await importFile(page, `\uFEFF${text.replaceAll("\n", "\r\n")}`);
  await tapControls({ page, touch }, "Open Log splitter", "ISO 1219");
  await expect.poll(() => readBrowserProjects(page)).toMatchObject([{ convention: "ISO" }]);
  await page.reload();

  await expect(getControl(page, "ISO 1219")).toBeChecked();
});

test.describe("with 500 projects", () => {
  test.beforeEach(async ({ page }) => {
    const sheets = [buildSheet({ symbols: [buildSymbol()] })];
    const projects = range(1, 501).map((number) =>
      buildProject({
        id: `press-${number}`,
        name: `Press ${number}`,
        sheets,
        updatedAt: new Date(2020, 0, number).toISOString(),
      }),
    );
    await seedProjects(page, projects);
    await page.goto("/");
    await getControl(page, "Open Press 500").waitFor();
    await page.getByLabel("Loading projects").waitFor({ state: "detached" });
  });

  test("the list recycles its cards, and returns to the top to show a duplicate", async ({ page, touch }) => {
    await page.getByTestId("project-card").first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await expect(getControl(page, "Open Press 1")).toBeInViewport({ timeout: 1000 });
    }).toPass();
    expect(await page.getByTestId("project-card").count()).toBeLessThan(30);

    await tapControls({ page, touch }, "Actions for Press 1", "Duplicate");

    await expect(getControl(page, "Open Press 1 copy")).toBeInViewport();
  });

  test("the search field keeps the focus while the results change", async ({ page }) => {
    await page.getByRole("searchbox").tap();

    await page.keyboard.type("press 4177");
    await page.keyboard.press("Backspace");

    await expect(page.getByTestId("project-card")).toHaveText([/Press 417/]);
  });
});
