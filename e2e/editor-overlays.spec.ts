import { expect } from "@playwright/test";
import { toScreenBox } from "@/editor/camera";
import { getBoxCenter, hasOverlap } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { getSettledCamera, openProjectCanvas } from "./support/canvas";
import { getControl } from "./support/editor-controls";
import { test } from "./support/fixtures";

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [844, 390],
]) {
  test(`at ${width}×${height} the context menu is on screen and clear of a large symbol`, async ({ page, touch }) => {
    const valve = buildSymbol({ defKey: "valve-monoblock-4", designator: "V1", x: 400, y: 400 });
    await page.setViewportSize({ width, height });
    await openProjectCanvas(page, buildProject({ sheets: [buildSheet({ symbols: [valve] })] }));
    const symbolBox = toScreenBox(await getSettledCamera(page), getSymbolGeometry(valve).bounds);

    await touch.longPressTarget(getBoxCenter(symbolBox));

    await expect(page.getByRole("menu")).toBeInViewport({ ratio: 1 });
    expect(hasOverlap(await page.getByRole("menu").boundingBox(), symbolBox)).toBe(false);
  });
}

test("the last field of the title block and its button stay in view above a keyboard", async ({ page, touch }) => {
  await openProjectCanvas(page, buildProject());
  await touch.tapTarget(getControl(page, "Title block"));
  await touch.tapTarget(page.getByLabel("Sheet title"));

  // Chromium shows no keyboard, so the viewport loses a keyboard's height instead.
  await page.setViewportSize({ width: 390, height: 844 - 380 });

  await expect(page.getByLabel("Sheet title")).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, "Save title block")).toBeInViewport({ ratio: 1 });
});
