import { screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { toScreenBox, toScreenPoint, toSheetPoint } from "@/editor/camera";
import { containsBox, getBoxCenter } from "@/geometry/box";
import { addPoints, getDistance } from "@/geometry/point";
import { buildProject } from "@test/builders";
import {
  CANVAS_SIZE,
  doubleTapCanvas,
  dragOnCanvas,
  dropPaletteSymbol,
  getRenderedCamera,
  hoverPaletteSymbol,
  layOutCanvas,
  pressCanvas,
  pressTwoFingers,
  tapSymbol,
} from "@test/canvas-driver";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { createFakeBillingServices } from "@test/fakes/billing-services";
import { PUMP } from "@test/pump-circuit";
import { advanceTime } from "@test/render-app";
import { buildTouchContext, EMPTY_POINT } from "@test/touch-context";

const CANVAS_BOX = { x: 0, y: 0, ...CANVAS_SIZE };
const FOCAL_POINT = { x: 120, y: 400 };
const { page: PAGE, drawingBounds: DRAWING_BOUNDS } = buildTouchContext().scene;

/** Applies the layer's transforms to the rendered position, as the native views do. */
function getShownPoint(sheetPoint) {
  const [{ translateX }, { translateY }, { scale }] = getAnimatedStyle(screen.getByTestId("camera-layer")).transform;
  const [horizontal, vertical] = screen.getByTestId("camera-content").props.style.transform;
  const contentOffset = { x: horizontal.translateX, y: vertical.translateY };
  const { x, y } = addPoints(toScreenPoint(getRenderedCamera(), sheetPoint), contentOffset);
  const center = getBoxCenter(CANVAS_BOX);
  return { x: center.x + translateX + (x - center.x) * scale, y: center.y + translateY + (y - center.y) * scale };
}

test("a sheet opens fitted to its drawing, and stays fitted when the device rotates", async () => {
  const landscapeBox = { x: 0, y: 0, width: 750, height: 300 };
  await openEditor();
  expect(containsBox(CANVAS_BOX, toScreenBox(getRenderedCamera(), DRAWING_BOUNDS))).toBe(true);

  await layOutCanvas(landscapeBox);

  expect(containsBox(landscapeBox, toScreenBox(getRenderedCamera(), DRAWING_BOUNDS))).toBe(true);
});

test("returning to a sheet fits it again", async () => {
  await openEditor();
  const fitCamera = getRenderedCamera();
  await dragOnCanvas(EMPTY_POINT, addPoints(EMPTY_POINT, { x: 50, y: 0 }));

  await pressControl("tab", /Sheet 2/);
  await pressButton("Select");
  await pressControl("tab", /Sheet 1/);

  expect(getRenderedCamera()).toEqual(fitCamera);
});

test("an empty sheet shows the whole page and a hint until the first drop zooms in", async () => {
  await openEditor({ project: buildProject() });
  expect(containsBox(CANVAS_BOX, toScreenBox(getRenderedCamera(), PAGE))).toBe(true);
  expect(screen.getByText("Drag a symbol here to start")).toBeOnTheScreen();

  await dropPaletteSymbol("pump-fixed", { x: 300, y: 300 });

  expect(getRenderedCamera().zoom).toBeGreaterThanOrEqual(0.75);
  expect(screen.queryByText("Drag a symbol here to start")).toBeNull();
});

test("the hint points to the palette while it is closed", async () => {
  await openEditor({ project: buildProject() });

  await pressButton("Legend");

  expect(screen.getByText("Open Symbols to start")).toBeOnTheScreen();
});

test("the hint does not cover the first symbol while it is dragged", async () => {
  await openEditor({ project: buildProject() });

  await hoverPaletteSymbol("pump-fixed", { x: 550, y: 380 });

  expect(screen.queryByText("Drag a symbol here to start")).toBeNull();
});

test("the point between the fingers stays between them, and does not move on release", async () => {
  await openEditor();
  const sheetPoint = toSheetPoint(getRenderedCamera(), FOCAL_POINT);
  const { zoom } = getRenderedCamera();
  const translation = { x: 30, y: -50 };

  const fingers = await pressTwoFingers(FOCAL_POINT);
  await fingers.moveFingers({ scale: 1.8, translation });
  expect(getDistance(getShownPoint(sheetPoint), addPoints(FOCAL_POINT, translation))).toBeCloseTo(0);
  const pumpPointBeforeRelease = getShownPoint(PUMP);
  await fingers.releaseFingers();

  expect(getRenderedCamera().zoom).toBeCloseTo(zoom * 1.8);
  expect(getDistance(getShownPoint(PUMP), pumpPointBeforeRelease)).toBeCloseTo(0);
});

test("a pinch that starts on a symbol, with a late second finger, changes neither the document nor the history", async () => {
  const { readSavedSheet } = await openEditor();

  const firstFinger = await pressCanvas(PUMP);
  await firstFinger.moveToPoint(addPoints(PUMP, { x: -30, y: 0 }));
  const fingers = await pressTwoFingers(FOCAL_POINT);
  await fingers.moveFingers({ scale: 1.5 });
  // As on iOS, the one-finger recognizer stays active and ends successfully.
  await firstFinger.moveToPoint(addPoints(PUMP, { x: -60, y: 0 }));
  await fingers.releaseFingers();
  await firstFinger.releaseFinger();

  expect((await readSavedSheet()).symbols).toContainEqual(PUMP);
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  expect(screen.queryByTestId("canvas-drag-layer")).toBeNull();
});

test("a finger that lands again during a pinch does not tap", async () => {
  await openEditor();
  await pressTwoFingers(FOCAL_POINT);

  const finger = await pressCanvas(PUMP, [FOCAL_POINT]);
  await finger.releaseFinger();

  expect(screen.queryByTestId("canvas-selected-symbols")).toBeNull();
});

test("a swipe pans even if it ends before the JavaScript thread has run its hit test", async () => {
  await openEditor();
  const camera = getRenderedCamera();
  const start = toScreenPoint(camera, EMPTY_POINT);
  const { onUpdate, onEnd } = getByGestureTestId("canvas-drag").handlers;

  // Without an await between the worklets, no call that they schedule can run.
  getByGestureTestId("canvas-pinch").handlers.onTouchesDown({ allTouches: [start] });
  onUpdate(addPoints(start, { x: 50, y: 0 }));
  onEnd({}, true);
  await advanceTime();

  expect(getRenderedCamera().x).toBeCloseTo(camera.x + 50);
});

test("a double tap zooms in around the finger", async () => {
  await openEditor();
  const camera = getRenderedCamera();

  await doubleTapCanvas(EMPTY_POINT);

  expect(getRenderedCamera().zoom).toBeCloseTo(2 * camera.zoom);
  expect(getDistance(getShownPoint(EMPTY_POINT), toScreenPoint(camera, EMPTY_POINT))).toBeCloseTo(0);
});

describe("a view-only user", () => {
  const openViewOnlyEditor = () => openEditor({ services: createFakeBillingServices({ subscription: "lapsed" }) });

  test("can pan with one finger and select", async () => {
    const { getPathname } = await openViewOnlyEditor();
    const { x, zoom } = getRenderedCamera();

    await dragOnCanvas(EMPTY_POINT, addPoints(EMPTY_POINT, { x: 50, y: 0 }));
    await tapSymbol(PUMP);

    expect(getRenderedCamera().x).toBeCloseTo(x + 50 * zoom);
    expect(screen.getByTestId("canvas-selected-symbols")).toBeOnTheScreen();
    expect(getPathname()).not.toBe("/paywall");
  });

  test("who moves a symbol gets the Paywall, and no preview remains", async () => {
    const { getPathname } = await openViewOnlyEditor();

    await dragOnCanvas(PUMP, EMPTY_POINT);

    expect(getPathname()).toBe("/paywall");
    expect(screen.queryByTestId("canvas-drag-layer", { includeHiddenElements: true })).toBeNull();
  });
});
