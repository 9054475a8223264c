import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { readReferenceCircuit } from "@test/reference-circuits";
import { test } from "./support/fixtures";
import { seedProjects } from "./support/saved-projects";

const project = { ...readReferenceCircuit("power-unit"), paperSize: "Letter", orientation: "landscape" };

test.beforeEach(async ({ page }) => {
  await seedProjects(page, [project]);
  await page.goto(`/project/${project.id}/export`);
});

test("a swipe moves the preview to the next page", async ({ page, touch }) => {
  const { y } = await page.getByTestId("page-preview").boundingBox();

  await touch.dragFinger({ x: 350, y: y + 100 }, { x: 30, y: y + 100 });

  await expect(page.getByText(`Sheet 2 of 3 · ${project.sheets[1].title}`)).toBeVisible();
});

test("a pinch enlarges a tapped page", async ({ page, touch }) => {
  await touch.tapTarget(page.getByRole("button", { name: "Zoom in on Sheet 1 of 3" }));
  const paper = page.getByRole("img", { name: "Sheet 1 of 3" }).getByTestId("page-background");
  const initialWidth = (await paper.boundingBox()).width;

  await touch.dragTwoFingers(
    [
      { x: 160, y: 450 },
      { x: 230, y: 450 },
    ],
    [
      { x: 40, y: 450 },
      { x: 350, y: 450 },
    ],
  );

  await expect.poll(async () => (await paper.boundingBox())?.width).toBeGreaterThan(2 * initialWidth);
});

test("a double tap enlarges a tapped page", async ({ page, touch }) => {
  await touch.tapTarget(page.getByRole("button", { name: "Zoom in on Sheet 1 of 3" }));
  const sheet = page.getByRole("img", { name: "Sheet 1 of 3" });
  const paper = sheet.getByTestId("page-background");
  const initialWidth = (await paper.boundingBox()).width;

  await sheet.dblclick();

  await expect.poll(async () => (await paper.boundingBox())?.width).toBeGreaterThan(1.9 * initialWidth);
});

test("the shared PNG has the pixel size that the screen shows", async ({ page, touch }) => {
  await touch.tapTarget(page.getByRole("radio", { name: "PNG, current sheet" }));
  await expect(page.getByText("1320 × 1020 px")).toBeVisible();
  const download = page.waitForEvent("download");

  await touch.tapTarget(page.getByRole("button", { name: "Share" }));

  const png = await readFile(await (await download).path());
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({ width: 1320, height: 1020 });
});
