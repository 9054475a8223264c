import { expect, type Page } from "@playwright/test";
import { toScreenPoint, toSheetPoint } from "@/editor/camera";
import { hasOverlap } from "@/geometry/box";
import { addPoints, getDistance } from "@/geometry/point";
import { buildPumpCircuit, CYLINDER, PUMP, VALVE } from "@test/pump-circuit";
import { getPortPoint } from "@test/symbol-points";
import { EMPTY_POINT } from "@test/touch-context";
import { getLiveCamera, getSettledCamera, getWindowPoint, openProjectCanvas } from "./support/canvas";
import { getControl, tapControls } from "./support/editor-controls";
import { test } from "./support/fixtures";
import { readBrowserProjects } from "./support/saved-projects";
import { getFingerPair } from "./support/touch";

test.beforeEach(({ page }) => openProjectCanvas(page, buildPumpCircuit()));

async function readSavedSheet(page: Page) {
  const [project] = await readBrowserProjects(page);
  return project.sheets[0];
}

function getOutlinePathData(page: Page) {
  return page.getByTestId("canvas-static-layer").getByTestId("scene-path-symbol-outline").getAttribute("d");
}

test("a drag moves a symbol and leaves the camera in place", async ({ page, touch }) => {
  const camera = await getSettledCamera(page);

  await touch.dragFinger(toScreenPoint(camera, PUMP), toScreenPoint(camera, { x: 230, y: 420 }));

  await expect.poll(async () => (await readSavedSheet(page)).symbols).toContainEqual({ ...PUMP, x: 230, y: 420 });
  expect(await getSettledCamera(page)).toEqual(camera);
});

test("a pinch that starts on a symbol, with the second finger 100 ms late, makes no edit", async ({ page, touch }) => {
  const outlinePathData = await getOutlinePathData(page);
  const camera = await getSettledCamera(page);
  const start = toScreenPoint(camera, VALVE);

  await touch.addFinger(start);
  await touch.moveFingers(addPoints(start, { x: 0, y: -30 }));
  await page.waitForTimeout(100);
  await expect(page.getByTestId("canvas-drag-layer")).toBeVisible();
  await touch.addFinger(addPoints(start, { x: 0, y: 50 }));
  await touch.moveFingers(...getFingerPair(start, 260));
  await touch.releaseFingers();

  expect((await getSettledCamera(page)).zoom).toBeGreaterThan(1.3 * camera.zoom);
  expect(await getOutlinePathData(page)).toBe(outlinePathData);
  await expect(getControl(page, "Undo")).toBeDisabled();
});

test("panning and pinching during a connection add no bend and keep the start port", async ({ page, touch }) => {
  await tapControls({ page, touch }, "Connect");
  await touch.tapTarget(await getWindowPoint(page, getPortPoint(CYLINDER, "A")));
  const center = await getWindowPoint(page, EMPTY_POINT);

  await touch.dragFinger(center, addPoints(center, { x: 30, y: 0 }));
  await touch.dragTwoFingers(getFingerPair(center, 80), getFingerPair(addPoints(center, { x: -30, y: 0 }), 80));
  await touch.dragTwoFingers(getFingerPair(center, 80), getFingerPair(center, 170));
  await touch.dragTwoFingers(getFingerPair(center, 80), getFingerPair(center, 80));
  await touch.tapTarget(await getWindowPoint(page, getPortPoint(VALVE, "P")));

  await expect
    .poll(async () => (await readSavedSheet(page)).connections[4])
    .toMatchObject({ fromSymbolId: "cylinder", fromPortId: "A", toPortId: "P", bends: [] });
});

test("the point between the fingers stays fixed during a pinch, and nothing jumps on release", async ({
  page,
  touch,
}) => {
  const startCenter = { x: 120, y: 420 };
  const endCenter = { x: 170, y: 380 };
  const startCamera = await getSettledCamera(page);
  for (const finger of getFingerPair(startCenter, 80)) await touch.addFinger(finger);

  await touch.moveFingers(...getFingerPair(endCenter, 280));
  await touch.waitForRender();

  const pinchCamera = await getLiveCamera(page);
  expect(pinchCamera.zoom).toBeGreaterThan(1.5 * startCamera.zoom);
  expect(getDistance(toScreenPoint(pinchCamera, toSheetPoint(startCamera, startCenter)), endCenter)).toBeLessThan(2);

  const pageCorners = await page.evaluateHandle(() => {
    const corners = [];
    requestAnimationFrame(function recordFrame() {
      const { x, y } = document.querySelector('[data-testid="page-background"]').getBoundingClientRect();
      corners.push({ x, y });
      requestAnimationFrame(recordFrame);
    });
    return corners;
  });
  await touch.releaseFingers();
  await getSettledCamera(page);

  const [firstCorner, ...laterCorners] = await pageCorners.jsonValue();
  expect(laterCorners.length).toBeGreaterThan(3);
  expect(Math.max(...laterCorners.map((corner) => getDistance(corner, firstCorner)))).toBeLessThan(0.5);
});

test("panning cannot move the page out of view", async ({ page, touch }) => {
  for (let panCount = 0; panCount < 4; panCount++) {
    await touch.dragTwoFingers(getFingerPair({ x: 30, y: 200 }, 60), getFingerPair({ x: 360, y: 640 }, 60));
  }

  const pageBox = await page.getByTestId("page-background").boundingBox();
  expect(pageBox.x).toBeGreaterThan(200);
  expect(hasOverlap(pageBox, await page.getByTestId("editor-canvas").boundingBox())).toBe(true);
});

test("a long-press opens the context menu", async ({ page, touch }) => {
  await touch.longPressTarget(await getWindowPoint(page, VALVE));

  await expect(getControl(page, "Replace")).toBeVisible();
});

test("a right-click opens the context menu, and a finger tap does not", async ({ page, touch }) => {
  const { x, y } = await getWindowPoint(page, VALVE);
  await touch.tapTarget({ x, y });
  await expect(page.getByTestId("canvas-rotate-handle")).toBeVisible();
  await expect(getControl(page, "Replace")).toBeHidden();

  await page.mouse.click(x, y, { button: "right" });

  await expect(getControl(page, "Replace")).toBeVisible();
});
