import fc from "fast-check";
import { hasOverlap } from "@/geometry/box";
import { MAX_ZOOM, panCamera, toScreenBox, toScreenPoint, toSheetPoint, zoomCamera } from "./camera";

const CAMERA = { x: -100, y: -50, zoom: 1 };
const FOCAL_POINT = { x: 200, y: 300 };
const LIMITS = {
  page: { x: -40, y: -40, width: 1188, height: 840 },
  visibleArea: { x: 0, y: 0, width: 390, height: 600 },
  minZoom: 0.2,
};

test("toSheetPoint inverts toScreenPoint", () => {
  const camera = { x: 30, y: -20, zoom: 2 };

  expect(toScreenPoint(camera, { x: 10, y: 40 })).toEqual({ x: 50, y: 60 });
  expect(toSheetPoint(camera, { x: 50, y: 60 })).toEqual({ x: 10, y: 40 });
});

test("zoomCamera keeps the sheet point under the focal point", () => {
  const zoomedCamera = zoomCamera(CAMERA, FOCAL_POINT, 2, LIMITS);

  expect(zoomedCamera.zoom).toBe(2);
  expect(toSheetPoint(zoomedCamera, FOCAL_POINT)).toEqual(toSheetPoint(CAMERA, FOCAL_POINT));
});

test.each([
  [100, MAX_ZOOM],
  [0.01, LIMITS.minZoom],
])("zoomCamera by a factor of %d stops at zoom %d", (factor, expectedZoom) => {
  expect(zoomCamera(CAMERA, FOCAL_POINT, factor, LIMITS).zoom).toBe(expectedZoom);
});

test("zoomCamera does not jump to minZoom from below it", () => {
  expect(zoomCamera({ x: 100, y: 100, zoom: 0.1 }, FOCAL_POINT, 1.5, LIMITS).zoom).toBeCloseTo(0.15);
});

test("no sequence of pans and zooms moves the page out of view", () => {
  const distance = fc.integer({ min: -5000, max: 5000 });
  const step = fc.record({ x: distance, y: distance, factor: fc.double({ min: 0.1, max: 10, noNaN: true }) });
  const property = fc.property(fc.array(step), (steps) => {
    const camera = steps.reduce(
      (previous, { x, y, factor }) => zoomCamera(panCamera(previous, { x, y }, LIMITS), FOCAL_POINT, factor, LIMITS),
      CAMERA,
    );
    expect(hasOverlap(toScreenBox(camera, LIMITS.page), LIMITS.visibleArea)).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});
