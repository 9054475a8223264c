import { expect } from "@playwright/test";
import { getBoxCenter } from "@/geometry/box";
import { SYMBOL_LIBRARY } from "@/symbols/library";
import { buildProject } from "@test/builders";
import { getPaletteTile, openProjectCanvas } from "./support/canvas";
import { getControl, searchPalette } from "./support/editor-controls";
import { test } from "./support/fixtures";
import { readBrowserProjects } from "./support/saved-projects";

const CANVAS_POINT = { x: 200, y: 350 };

test.beforeEach(({ page }) => openProjectCanvas(page, buildProject()));

async function readPlacedKeys(page) {
  const [project] = await readBrowserProjects(page);
  return project.sheets[0].symbols.map(({ defKey }) => defKey);
}

/** Puts a finger on `target`, moves it by `offset` and leaves it down. */
async function startDrag(touch, target, offset) {
  await touch.addFinger(target);
  await touch.moveFingersBy(offset);
}

function getScrollOffset(list) {
  return list.evaluate((element) => element.scrollLeft + element.scrollTop);
}

test("a swipe along the row scrolls it and places nothing", async ({ page, touch }) => {
  await startDrag(touch, getPaletteTile(page, "pump-two-stage"), { x: -200, y: -30 });
  await touch.releaseFingers();

  expect(await getScrollOffset(page.getByTestId("palette-row"))).toBeGreaterThan(100);
  await expect(getControl(page, "Undo")).toBeDisabled();
});

test("a diagonal drag out of the row places the symbol and does not scroll", async ({ page, touch }) => {
  await touch.dragFinger(getPaletteTile(page, "pump-two-stage"), { ...CANVAS_POINT, x: 60 });

  await expect.poll(() => readPlacedKeys(page)).toEqual(["pump-two-stage"]);
  expect(await getScrollOffset(page.getByTestId("palette-row"))).toBe(0);
});

test("a drag that returns to the palette places nothing", async ({ page, touch }) => {
  const tile = getPaletteTile(page, "pump-fixed");
  await startDrag(touch, tile, { x: 0, y: -300 });

  await touch.moveFingers(getBoxCenter(await tile.boundingBox()));
  await touch.releaseFingers();

  await expect(getControl(page, "Undo")).toBeDisabled();
});

test("a slow tap on a tile places one symbol", async ({ page, touch }) => {
  await touch.addFinger(getPaletteTile(page, "pump-fixed"));
  await page.waitForTimeout(200);
  await touch.releaseFingers();

  await expect.poll(() => readPlacedKeys(page)).toEqual(["pump-fixed"]);
});

test("a drag with a mouse places one symbol", async ({ page }) => {
  await expect(getPaletteTile(page, "pump-fixed")).toBeInViewport({ ratio: 1 });
  const { x, y } = getBoxCenter(await getPaletteTile(page, "pump-fixed").boundingBox());

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(CANVAS_POINT.x, CANVAS_POINT.y, { steps: 20 });
  await page.mouse.up();

  await expect.poll(() => readPlacedKeys(page)).toEqual(["pump-fixed"]);
});

test("dragging the handle up shows a grid, which scrolls without placing", async ({ page, touch }) => {
  await touch.dragFinger(getControl(page, "Expand panel"), { x: 195, y: 160 });
  await page.getByTestId("palette-grid").waitFor();

  await startDrag(touch, getPaletteTile(page, "pump-variable"), { x: 10, y: -240 });
  await touch.releaseFingers();

  expect(await getScrollOffset(page.getByTestId("palette-grid"))).toBeGreaterThan(100);
  await expect(getControl(page, "Collapse panel")).toBeVisible();
});

test("a sideways drag out of the grid uncovers the canvas and places the symbol", async ({ page, touch }) => {
  await touch.tapTarget(getControl(page, "Expand panel"));

  await startDrag(touch, getPaletteTile(page, "pump-variable"), { x: 60, y: 0 });
  await expect(getPaletteTile(page, "pump-variable")).not.toBeInViewport();
  await touch.moveFingers(CANVAS_POINT);
  await touch.releaseFingers();

  await expect.poll(() => readPlacedKeys(page)).toEqual(["pump-variable"]);
  await expect(page.getByTestId("palette-row")).toBeVisible();
});

test("a held tile is dragged along the grid's scroll axis and placed", async ({ page, touch }) => {
  await touch.tapTarget(getControl(page, "Expand panel"));

  await touch.addFinger(getPaletteTile(page, "pump-fixed"));
  await page.getByTestId("canvas-drag-layer").waitFor();
  await touch.moveFingersBy({ x: 0, y: 150 });
  await touch.releaseFingers();

  await expect.poll(() => readPlacedKeys(page)).toEqual(["pump-fixed"]);
});

test("a new tab shows its first tile after the row has scrolled", async ({ page, touch }) => {
  await startDrag(touch, getPaletteTile(page, "pump-two-stage"), { x: -200, y: 0 });
  await touch.releaseFingers();

  await touch.tapTarget(getControl(page, "Motors"));

  await expect(getPaletteTile(page, "motor-fixed")).toBeInViewport({ ratio: 1 });
});

test("dragging the handle down closes the palette", async ({ page, touch }) => {
  await touch.dragFinger(getControl(page, "Expand panel"), { x: 195, y: 780 });

  await expect(page.getByTestId("palette-row")).toBeHidden();
});

test("in landscape a tile is dragged out of the side panel", async ({ page, touch }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByTestId("palette-grid").waitFor();

  await touch.dragFinger(getPaletteTile(page, "pump-fixed"), { x: 600, y: 260 });

  await expect.poll(() => readPlacedKeys(page)).toEqual(["pump-fixed"]);
});

test("placing the first result of a search takes two gestures", async ({ page, touch }) => {
  await searchPalette({ page, touch }, "4-3 closed servo");
  await touch.tapTarget(getPaletteTile(page, "valve-4-3-closed-servo"));

  await expect.poll(() => readPlacedKeys(page)).toEqual(["valve-4-3-closed-servo"]);
  expect(touch.gestureCount).toBe(2);
});

test("a search for any symbol's name shows its tile above the keyboard, with its whole label", async ({
  page,
  touch,
}) => {
  const keyboardTop = 500;
  await searchPalette({ page, touch }, "pump");
  await expect(getPaletteTile(page, "pump-variable")).toBeInViewport({ ratio: 1 });

  const failedKeys = [];
  for (const { key, name } of SYMBOL_LIBRARY.symbols) {
    await page.getByLabel("Search symbols").fill(name);
    const { bottom, isLabelCut } = await getPaletteTile(page, key).evaluate((tile) => {
      const label = tile.querySelector("div[dir]");
      return { bottom: tile.getBoundingClientRect().bottom, isLabelCut: label.scrollHeight > label.clientHeight };
    });
    if (bottom > keyboardTop || isLabelCut) failedKeys.push(key);
  }

  expect(failedKeys).toEqual([]);
});
