import { createViewport, getRenderArea, getVisibleArea, isWithinOverscan } from "./viewport";

const PHONE = createViewport({ width: 390, height: 640 }, 0, 3);
const CAMERA = { x: 0, y: 0, zoom: 1 };

test.each([
  { width: 390, height: 640, pixelRatio: 3 },
  { width: 412, height: 780, pixelRatio: 3.5 },
  { width: 1376, height: 950, pixelRatio: 2 },
])("the render area of $width × $height at density $pixelRatio has overscan within 10 megapixels", (screen) => {
  const viewport = createViewport(screen, 0, screen.pixelRatio);
  const { width, height } = getRenderArea(viewport);

  expect(viewport.overscan).toBeGreaterThan(100);
  expect(width * height * screen.pixelRatio ** 2).toBeLessThanOrEqual(10_000_000);
});

test("the visible area excludes bottomInset", () => {
  expect(getVisibleArea({ ...PHONE, bottomInset: 200 })).toEqual({ x: 0, y: 0, width: 390, height: 440 });
});

test("the visible area keeps a positive height under a panel that covers the canvas", () => {
  expect(getVisibleArea({ ...PHONE, bottomInset: 700 }).height).toBeGreaterThan(0);
});

test.each([
  ["a pan as long as the overscan", { ...CAMERA, x: PHONE.overscan }, true],
  ["a longer pan", { ...CAMERA, y: -PHONE.overscan - 1 }, false],
  ["zooming in", { ...CAMERA, zoom: 4 }, true],
  ["zooming far out", { ...CAMERA, zoom: 0.5 }, false],
])("isWithinOverscan after %s", (_name, liveCamera, expected) => {
  expect(isWithinOverscan(liveCamera, CAMERA, PHONE)).toBe(expected);
});
