import type { Locator, Page } from "@playwright/test";
import { type Camera, toScreenPoint } from "@/editor/camera";
import { getPaletteGrabPoint } from "@/editor/new-symbol-position";
import { addPoints, type Point } from "@/geometry/point";
import type { Project } from "@/project/types";
import { seedProjects } from "./saved-projects";
import type { TouchScreen } from "./touch";

/** Call instead of the first navigation. */
export async function openProjectCanvas(page: Page, project: Project) {
  await seedProjects(page, [project]);
  await page.goto(`/project/${project.id}`);
  await page.getByTestId("canvas-static-layer").waitFor();
}

/** Returns the transform from sheet units to window coordinates that is on screen now, even during a gesture. */
export function getLiveCamera(page: Page): Promise<Camera> {
  return page.evaluate(() => {
    const matrix = document.querySelector('[data-testid="canvas-static-layer"] g[transform]').getScreenCTM();
    return { x: matrix.e, y: matrix.f, zoom: matrix.a };
  });
}

/** Waits until the layers have coincided with the canvas for a few frames, which means that no animation is running. */
export async function getSettledCamera(page: Page): Promise<Camera> {
  await page.evaluate(async () => {
    for (let stillFrameCount = 0; stillFrameCount < 3;) {
      await new Promise(requestAnimationFrame);
      const canvas = document.querySelector('[data-testid="editor-canvas"]');
      const canvasBox = canvas?.getBoundingClientRect();
      const box = canvas?.querySelector('[data-testid="camera-content"]')?.getBoundingClientRect();
      const isStill = box && ["x", "y", "width"].every((key) => Math.abs(box[key] - canvasBox[key]) < 0.02);
      stillFrameCount = isStill ? stillFrameCount + 1 : 0;
    }
  });
  return getLiveCamera(page);
}

export async function getWindowPoint(page: Page, sheetPoint: Point): Promise<Point> {
  return toScreenPoint(await getSettledCamera(page), sheetPoint);
}

export function getPaletteTile(page: Page, defKey: string): Locator {
  return page.getByTestId(`palette-tile-${defKey}`);
}

/** Drags a visible tile until its preview is at `position`, in sheet units, and leaves the finger down. */
export async function hoverPaletteSymbol(page: Page, touch: TouchScreen, defKey: string, position: Point) {
  await touch.addFinger(getPaletteTile(page, defKey));
  // A movement along the list would scroll it, so the drag starts across it.
  const exitOffset = (await page.getByTestId("palette-row").isVisible()) ? { x: 0, y: -40 } : { x: 40, y: 0 };
  await touch.moveFingersBy(exitOffset);
  const camera = await getSettledCamera(page);
  await touch.moveFingers(toScreenPoint(camera, addPoints(position, getPaletteGrabPoint(defKey, camera.zoom))));
}
