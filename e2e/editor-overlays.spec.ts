import { expect } from "@playwright/test";
import { toScreenBox } from "@/editor/camera";
import { getBoxCenter, hasOverlap } from "@/geometry/box";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { getSettledCamera, openProjectCanvas } from "./support/canvas";
import { getControl } from "./support/editor-controls";
import { test } from "./support/fixtures";

const KEYBOARD_HEIGHT = 380;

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

  // Chromium shows no keyboard. As on a phone, the window keeps its size.
  await page.evaluate((height) => globalThis.keyboardStore.setState({ height }), KEYBOARD_HEIGHT);

  const keyboardTop = page.viewportSize().height - KEYBOARD_HEIGHT;
  for (const control of [getControl(page, "Save title block"), page.getByLabel("Sheet title")]) {
    const getBottom = () => control.evaluate((element) => element.getBoundingClientRect().bottom);
    await expect.poll(getBottom).toBeLessThanOrEqual(keyboardTop);
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});
