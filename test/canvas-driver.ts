import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { PointerType } from "react-native-gesture-handler";
import { G } from "react-native-svg";
import { type Camera, toScreenPoint } from "@/editor/camera";
import { getPaletteGrabPoint } from "@/editor/new-symbol-position";
import type { Size } from "@/geometry/box";
import { addPoints, type Point } from "@/geometry/point";
import type { SymbolPlacement } from "@/project/symbol-geometry";
import { emitStateChanges, emitTouchesDown, emitUpdate } from "./gesture-events";
import { advanceTime } from "./render-app";
import { getPortPoint, getSymbolCenter } from "./symbol-points";

// Touches the editor's canvas in screen tests. Points are in sheet units unless they are named otherwise.

export const CANVAS_SIZE = { width: 390, height: 640 };
const SETTLE_DURATION = 260;

/** Jest performs no layout, and the canvas draws nothing without a size. Call this once the editor is open. */
export async function layOutCanvas(size: Size = CANVAS_SIZE) {
  fireEvent(screen.getByTestId("editor-canvas"), "layout", { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  await advanceTime(SETTLE_DURATION);
}

function getStaticLayer() {
  return screen.getByTestId("canvas-static-layer", { includeHiddenElements: true });
}

/** Pass the result to `getSceneTexts` or `getScenePaths`, which otherwise also find the palette's symbols. */
export function getCanvasQueries() {
  return within(getStaticLayer());
}

/** Reads the camera from the position and transform of the drawn page. */
export function getRenderedCamera(): Camera {
  const layer = getStaticLayer();
  const { left, top } = StyleSheet.flatten(layer.props.style);
  const [x, y, zoom] = layer
    .find((node) => node.type === G && node.props.transform)
    .props.transform.match(/-?\d[\d.e-]*/g)
    .map(Number);
  return { x: x + left, y: y + top, zoom };
}

function getScreenPoint(point: Point): Point {
  return toScreenPoint(getRenderedCamera(), point);
}

/** The last of `screenPoints` is the finger that lands. */
async function emitFingerDown(screenPoints: Point[]) {
  await emitTouchesDown("canvas-pinch", screenPoints);
  await emitStateChanges("canvas-drag", ["UNDETERMINED", "BEGAN"], screenPoints.at(-1));
}

/** Puts one finger down, and returns the functions that continue the touch. `otherFingers` are in screen points. */
export async function pressCanvas(point: Point, otherFingers: Point[] = []) {
  // Any camera animation ends first, so that the live camera equals the rendered one.
  await advanceTime(SETTLE_DURATION);
  const camera = getRenderedCamera();
  let screenPoint = toScreenPoint(camera, point);
  let isDragging = false;
  await emitFingerDown([...otherFingers, screenPoint]);

  async function moveToScreenPoint(nextScreenPoint: Point) {
    screenPoint = nextScreenPoint;
    if (!isDragging) await emitStateChanges("canvas-drag", ["BEGAN", "ACTIVE"], screenPoint);
    isDragging = true;
    await emitUpdate("canvas-drag", screenPoint);
  }

  return {
    moveToScreenPoint,
    moveToPoint: (nextPoint: Point) => moveToScreenPoint(toScreenPoint(camera, nextPoint)),
    holdFinger: () => emitStateChanges("canvas-long-press", ["BEGAN", "ACTIVE", "END"], screenPoint),
    async releaseFinger() {
      if (isDragging) await emitStateChanges("canvas-drag", ["ACTIVE", "END"], screenPoint);
      else await emitStateChanges("canvas-tap", ["BEGAN", "ACTIVE", "END"], screenPoint);
      await advanceTime(SETTLE_DURATION);
    },
  };
}

export async function tapCanvas(point: Point) {
  const finger = await pressCanvas(point);
  await finger.releaseFinger();
}

export async function doubleTapCanvas(point: Point) {
  const finger = await pressCanvas(point);
  await emitStateChanges("canvas-tap", ["BEGAN", "ACTIVE", "END"], getScreenPoint(point));
  await emitFingerDown([getScreenPoint(point)]);
  await finger.releaseFinger();
}

export function tapSymbol(symbol: SymbolPlacement) {
  return tapCanvas(getSymbolCenter(symbol));
}

export function tapPort(symbol: SymbolPlacement, portId: string) {
  return tapCanvas(getPortPoint(symbol, portId));
}

export async function longPressSymbol(symbol: SymbolPlacement) {
  const finger = await pressCanvas(getSymbolCenter(symbol));
  await finger.holdFinger();
  await finger.releaseFinger();
}

/** Android also activates the right-click recognizer for a finger, which `pointerType` simulates. */
export async function rightClickCanvas(point: Point, pointerType = PointerType.MOUSE) {
  await advanceTime(SETTLE_DURATION);
  await emitStateChanges("canvas-right-click", ["BEGAN", "ACTIVE", "END"], { ...getScreenPoint(point), pointerType });
}

export async function dragOnCanvas(startPoint: Point, endPoint: Point) {
  const finger = await pressCanvas(startPoint);
  await finger.moveToPoint(endPoint);
  await finger.releaseFinger();
}

/** Puts two fingers down around `screenCenter`, and returns the functions that continue the gesture. */
export async function pressTwoFingers(screenCenter: Point) {
  const fingers = [-40, 40].map((x) => addPoints(screenCenter, { x, y: 0 }));
  const startPayload = { ...screenCenter, numberOfPointers: 2, scale: 1, translationX: 0, translationY: 0 };
  await emitTouchesDown("canvas-pinch", fingers);
  await emitStateChanges("canvas-pinch", ["BEGAN", "ACTIVE"], startPayload);
  await emitStateChanges("canvas-pan", ["BEGAN", "ACTIVE"], startPayload);

  return {
    /** `scale` and `translation` are totals since the fingers landed. */
    async moveFingers({ scale = 1, translation = { x: 0, y: 0 } }) {
      const payload = { numberOfPointers: 2, scale, translationX: translation.x, translationY: translation.y };
      // Android delivers an event first to the recognizer that activated last.
      const testIds = Platform.OS === "android" ? ["canvas-pinch", "canvas-pan"] : ["canvas-pan", "canvas-pinch"];
      for (const testId of testIds) await emitUpdate(testId, payload);
      await advanceTime();
    },
    async releaseFingers() {
      await emitStateChanges("canvas-pinch", ["ACTIVE", "END"], {});
      await emitStateChanges("canvas-pan", ["ACTIVE", "END"], {});
      await advanceTime();
    },
  };
}

/** Drags a tile of the open palette until its preview is at `position`, and returns the function that drops it. */
export async function hoverPaletteSymbol(defKey: string, position: Point) {
  await advanceTime(SETTLE_DURATION);
  const testId = `palette-drag-${defKey}`;
  const { x, y } = getScreenPoint(addPoints(position, getPaletteGrabPoint(defKey, getRenderedCamera().zoom)));
  const payload = { absoluteX: x, absoluteY: y };
  await emitStateChanges(testId, ["UNDETERMINED", "BEGAN", "ACTIVE"], payload);
  await emitUpdate(testId, payload);

  return async function dropSymbol() {
    await emitStateChanges(testId, ["ACTIVE", "END"], payload);
    await advanceTime(SETTLE_DURATION);
  };
}

/** Returns the placement that was requested, for use with `tapPort` and `tapSymbol`. */
export async function dropPaletteSymbol(defKey: string, position: Point): Promise<SymbolPlacement> {
  const dropSymbol = await hoverPaletteSymbol(defKey, position);
  await dropSymbol();
  return { defKey, ...position, rotation: 0 };
}
