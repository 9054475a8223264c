import { containsBox, getBoxCenter } from "@/geometry/box";
import { toScreenBox, toScreenPoint, toSheetPoint } from "./camera";
import { getCenteredCamera, getFitCamera, getResizedCamera, getRevealCamera, getWorkingCamera } from "./camera-framing";
import { createViewport, getVisibleArea } from "./viewport";

const PORTRAIT = createViewport({ width: 390, height: 640 }, 0, 3);
const LANDSCAPE = createViewport({ width: 750, height: 300 }, 0, 3);
const WITH_PANEL = { ...PORTRAIT, bottomInset: 260 };
const PAGE = { x: -40, y: -40, width: 1188, height: 840 };
const SCENE = { page: PAGE, drawingBounds: { x: 100, y: 50, width: 500, height: 650 } };
const SYMBOL_BOUNDS = { x: 160, y: 460, width: 80, height: 80 };
const CAMERA = { x: 0, y: 0, zoom: 1 };

function isVisible(camera, bounds, viewport) {
  return containsBox(getVisibleArea(viewport), toScreenBox(camera, bounds));
}

describe("getFitCamera", () => {
  test("shows the drawing rather than the page", () => {
    const camera = getFitCamera(SCENE, WITH_PANEL);

    expect(isVisible(camera, SCENE.drawingBounds, WITH_PANEL)).toBe(true);
    expect(isVisible(camera, PAGE, WITH_PANEL)).toBe(false);
  });

  test("shows the whole page of an empty sheet", () => {
    expect(isVisible(getFitCamera({ page: PAGE }, PORTRAIT), PAGE, PORTRAIT)).toBe(true);
  });

  test("shows the whole width of the page when it fits beside a drawing at its edge", () => {
    const camera = getFitCamera({ page: PAGE, drawingBounds: { x: 20, y: 100, width: 100, height: 400 } }, LANDSCAPE);

    expect(isVisible(camera, { ...PAGE, y: 100, height: 400 }, LANDSCAPE)).toBe(true);
  });

  test("does not magnify a single symbol to fill the canvas", () => {
    expect(getFitCamera({ page: PAGE, drawingBounds: SYMBOL_BOUNDS }, PORTRAIT).zoom).toBe(1.25);
  });
});

test("getRevealCamera does not move for bounds that are in view", () => {
  expect(getRevealCamera(CAMERA, SYMBOL_BOUNDS, PORTRAIT)).toEqual(CAMERA);
});

test("getWorkingCamera zooms in while the symbol keeps its screen position", () => {
  const pageCamera = { x: 100, y: 150, zoom: 0.25 };
  const center = getBoxCenter(SYMBOL_BOUNDS);

  const camera = getWorkingCamera(pageCamera, SYMBOL_BOUNDS, PORTRAIT);

  expect(camera.zoom).toBeGreaterThanOrEqual(0.75);
  expect(toScreenPoint(camera, center)).toEqual(toScreenPoint(pageCamera, center));
});

test("getCenteredCamera centers the symbol above the panel", () => {
  const camera = getCenteredCamera(CAMERA, SYMBOL_BOUNDS, WITH_PANEL);

  expect(toScreenPoint(camera, getBoxCenter(SYMBOL_BOUNDS))).toEqual({ x: 195, y: 190 });
});

describe("getResizedCamera", () => {
  const panelOpening = { previousViewport: PORTRAIT, viewport: WITH_PANEL, scene: SCENE };
  const rotation = { previousViewport: PORTRAIT, viewport: LANDSCAPE, scene: SCENE };

  test.each([
    ["a drawing through a rotation", rotation],
    ["a small drawing when a panel opens", { ...panelOpening, scene: { page: PAGE, drawingBounds: SYMBOL_BOUNDS } }],
    ["an empty page when a panel opens", { ...panelOpening, scene: { page: PAGE } }],
  ])("keeps fitting %s", (_name, change) => {
    const { scene, viewport } = change;

    expect(getResizedCamera(getFitCamera(scene, PORTRAIT), change)).toEqual(getFitCamera(scene, viewport));
  });

  test("centers a large drawing above a panel without making it smaller", () => {
    const fitCamera = getFitCamera(SCENE, PORTRAIT);

    const camera = getResizedCamera(fitCamera, panelOpening);

    expect(camera.zoom).toBe(fitCamera.zoom);
    expect(toScreenPoint(camera, getBoxCenter(SCENE.drawingBounds)).y).toBeCloseTo(190);
  });

  test("leaves the user's own view in place when a panel opens", () => {
    expect(getResizedCamera(CAMERA, panelOpening)).toEqual(CAMERA);
  });

  test("pans a selection out from under the panel without zooming", () => {
    const camera = getResizedCamera(CAMERA, { ...panelOpening, focusBounds: SYMBOL_BOUNDS });

    expect(isVisible(camera, SYMBOL_BOUNDS, WITH_PANEL)).toBe(true);
    expect(camera).toMatchObject({ x: 0, zoom: 1 });
  });

  test("keeps the center of the user's own view through a rotation", () => {
    expect(toSheetPoint(getResizedCamera(CAMERA, rotation), { x: 375, y: 150 })).toEqual({ x: 195, y: 320 });
  });
});
