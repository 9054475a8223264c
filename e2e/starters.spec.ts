import { expect } from "@playwright/test";
import { getBoxCenter } from "@/geometry/box";
import { getControl } from "./support/editor-controls";
import { test } from "./support/fixtures";

test("a log splitter goes from the Projects list to the PDF preview in at most 8 gestures", async ({ page, touch }) => {
  await page.goto("/");

  for (const name of ["New project", "Log splitter", "Create project", "Export"]) {
    await touch.tapTarget(getControl(page, name));
  }

  const previewPage = getControl(page, "Zoom in on Sheet 1 of 1");
  await expect(previewPage).toBeInViewport();
  await expect(previewPage).toContainText("Log splitter");
  await expect(previewPage).toContainText("pump, two-stage hi-lo");
  expect(touch.gestureCount).toBeLessThanOrEqual(8);
});

test("swipes scroll the row to the last starter without selecting one", async ({ page, touch }) => {
  await page.goto("/");
  await touch.tapTarget(getControl(page, "New project"));
  await touch.tapTarget(getControl(page, "Blank"));
  const { y } = getBoxCenter(await getControl(page, "Blank").boundingBox());

  await touch.dragFinger({ x: 370, y }, { x: 20, y });
  await touch.dragFinger({ x: 370, y }, { x: 20, y });

  await expect(getControl(page, "Power unit")).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, "Blank")).toBeChecked();
});
