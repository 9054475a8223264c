import { Platform } from "react-native";
import { Gesture, type GestureTouchEvent, MouseButton, PointerType } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { type Camera, toSheetPoint } from "@/editor/camera";
import { createCameraWorklets } from "./camera-worklets";
import type { TouchHandlers } from "./touch-handlers";
import type { CanvasValues } from "./use-canvas-values";

/** Movement in screen points that turns a tap or long-press into a drag. */
const TOUCH_SLOP = 8;
const LONG_PRESS_DURATION = 500;
/** A slow press is still a tap unless it opens the context menu. */
const MAX_TAP_DURATION = 3000;

/**
 * All gestures run simultaneously, so a second finger can take over from a drag that is already active. They call
 * `handlers` through one queue, scheduleOnRN, so that a cancellation arrives before the tap that it must suppress.
 */
export function createCanvasGesture(
  values: CanvasValues,
  handlers: TouchHandlers,
  renderCamera: (camera: Camera) => void,
) {
  // A worklet copies each object that it captures, so it captures the members instead.
  const { liveCamera, isPanTouch, isMultiTouch, panPoint, focalPoint } = values;
  const { beginTouch, moveTouch, commitDrag, cancelTouch, handleTap, handleLongPress, handleRightClick } = handlers;
  const { requestRender, panLiveCamera, zoomLiveCamera } = createCameraWorklets(values, renderCamera);

  function trackPointerCount(pointerCount: number) {
    "worklet";
    if (pointerCount < 2 || isMultiTouch.get()) return;
    isMultiTouch.set(true);
    scheduleOnRN(cancelTouch);
  }

  function trackTouches({ allTouches }: GestureTouchEvent) {
    "worklet";
    trackPointerCount(allTouches.length);
    const [first, second] = allTouches;
    if (first && second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
  }

  const pinch = Gesture.Pinch()
    .withTestId("canvas-pinch")
    .onTouchesDown(trackTouches)
    .onTouchesMove(trackTouches)
    .onChange(({ numberOfPointers, focalX, focalY, scaleChange }) => {
      // Touch positions are relative to the view on every platform; focalX and focalY are not. A trackpad has no touches.
      if (numberOfPointers === 0) zoomLiveCamera({ x: focalX, y: focalY }, scaleChange);
      if (numberOfPointers >= 2) zoomLiveCamera(focalPoint.get(), scaleChange);
    })
    .onEnd(requestRender);

  const twoFingerPan = Gesture.Pan()
    .withTestId("canvas-two-finger-pan")
    .minPointers(2)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    // Movement before activation is lost, which would let the sheet slip under the fingers.
    .minDistance(1)
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      trackPointerCount(numberOfPointers);
      panLiveCamera({ x: changeX, y: changeY });
    })
    .onEnd(requestRender);

  const drag = Gesture.Pan()
    .withTestId("canvas-drag")
    .maxPointers(1)
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y }) => {
      isPanTouch.set(false);
      isMultiTouch.set(false);
      panPoint.set({ x, y });
      scheduleOnRN(beginTouch, toSheetPoint(liveCamera.get(), { x, y }));
    })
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
      if (isPanTouch.get()) requestRender();
      scheduleOnRN(isReleased ? commitDrag : cancelTouch);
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

  return Gesture.Simultaneous(Gesture.Race(drag, tap), longPress, rightClick, pinch, twoFingerPan);
}
