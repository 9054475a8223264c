import { Platform } from "react-native";
import { Gesture, MouseButton, PointerType } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { createCameraGestures, TOUCH_SLOP } from "@/components/camera/camera-gestures";
import { createCameraWorklets } from "@/components/camera/camera-worklets";
import { toSheetPoint } from "@/editor/camera";
import type { Point } from "@/geometry/point";
import type { TouchHandlers } from "./touch-handlers";
import type { CanvasModel } from "./use-canvas-model";

const LONG_PRESS_DURATION = 500;
/** A slow press is still a tap unless it opens the context menu. */
const MAX_TAP_DURATION = 3000;

/**
 * The gestures run simultaneously, so a second finger can take over from a drag that is already active. They call
 * `handlers` through one queue, scheduleOnRN, so that a cancellation arrives before the tap that it must suppress.
 */
export function createCanvasGesture({ cameraStore, touchValues }: CanvasModel, handlers: TouchHandlers) {
  const { liveCamera } = cameraStore.getState().values;
  const { isPanTouch, isMultiTouch, panPoint } = touchValues;
  const { beginTouch, moveTouch, endTouch, cancelTouch, handleTap, handleLongPress, handleRightClick } = handlers;
  const { requestRender, panLiveCamera } = createCameraWorklets(cameraStore);

  function handleFirstTouch(screenPoint: Point) {
    "worklet";
    // The hit test can wait behind the render of the previous swipe, so a touch pans until it finds a target. A pan
    // keeps the target under the finger, and the drag continues from there.
    isPanTouch.set(true);
    isMultiTouch.set(false);
    panPoint.set(screenPoint);
    scheduleOnRN(beginTouch, toSheetPoint(liveCamera.get(), screenPoint));
  }

  function handleMultiTouch() {
    "worklet";
    if (isMultiTouch.get()) return;
    isMultiTouch.set(true);
    scheduleOnRN(cancelTouch);
  }

  const cameraGestures = createCameraGestures(cameraStore, {
    testIdPrefix: "canvas",
    minPanPointerCount: 2,
    onFirstTouch: handleFirstTouch,
    onMultiTouch: handleMultiTouch,
  });

  const drag = Gesture.Pan()
    .withTestId("canvas-drag")
    .maxPointers(1)
    .minDistance(TOUCH_SLOP)
    .onUpdate(({ x, y }) => {
      // On iOS, a second finger does not cancel a Pan with maxPointers(1).
      if (isMultiTouch.get()) return;
      if (isPanTouch.get()) {
        panLiveCamera({ x: x - panPoint.get().x, y: y - panPoint.get().y });
        panPoint.set({ x, y });
      } else {
        scheduleOnRN(moveTouch, { x, y });
      }
    })
    .onEnd((_event, isReleased) => {
      requestRender();
      scheduleOnRN(isReleased ? endTouch : cancelTouch);
    });

  const tap = Gesture.Tap()
    .withTestId("canvas-tap")
    .maxDistance(TOUCH_SLOP)
    .maxDuration(MAX_TAP_DURATION)
    .onStart(() => scheduleOnRN(handleTap));

  const longPress = Gesture.LongPress()
    .withTestId("canvas-long-press")
    .maxDistance(TOUCH_SLOP)
    .minDuration(LONG_PRESS_DURATION)
    .onStart(() => scheduleOnRN(handleLongPress));

  // iOS ignores mouseButton, and Android applies it only to a mouse.
  const rightClick = Gesture.Tap()
    .withTestId("canvas-right-click")
    .enabled(Platform.OS !== "ios")
    .mouseButton(MouseButton.RIGHT)
    .runOnJS(true)
    .onStart(({ pointerType, x, y }) => {
      if (pointerType === PointerType.MOUSE) handleRightClick(toSheetPoint(liveCamera.get(), { x, y }));
    });

  return Gesture.Simultaneous(Gesture.Race(drag, tap), longPress, rightClick, ...cameraGestures);
}
