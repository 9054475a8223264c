import { Gesture } from "react-native-gesture-handler";
import type { Point } from "@/geometry/point";
import type { CameraStore } from "./camera-store";
import { createCameraWorklets } from "./camera-worklets";

/** Movement in screen points that turns a tap or long-press into a drag. */
export const TOUCH_SLOP = 8;

interface CameraGestureOptions {
  readonly testIdPrefix: string;
  readonly minPanPointerCount: 1 | 2;
  /** A worklet, called when a finger lands and no other is down. */
  readonly onFirstTouch?: (screenPoint: Point) => void;
  /** A worklet, called at least once while several fingers are down. */
  readonly onMultiTouch?: () => void;
}

/** Returns a pinch and a pan that move the camera on the UI thread. Run them simultaneously. */
export function createCameraGestures(cameraStore: CameraStore, options: CameraGestureOptions) {
  // A worklet copies each object that it captures, so it captures the members instead.
  const { testIdPrefix, minPanPointerCount, onFirstTouch, onMultiTouch } = options;
  const { focalPoint } = cameraStore.getState().values;
  const { requestRender, panLiveCamera, zoomLiveCamera } = createCameraWorklets(cameraStore);

  /** Moving both together makes the result independent of whether the pan or the pinch handles an event first. */
  function panWithFocalPoint(offset: Point) {
    "worklet";
    panLiveCamera(offset);
    focalPoint.set({ x: focalPoint.get().x + offset.x, y: focalPoint.get().y + offset.y });
  }

  const pinch = Gesture.Pinch()
    .withTestId(`${testIdPrefix}-pinch`)
    // The pinch tracks every finger. A one-finger recognizer restarts for a finger that lands during a pinch.
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (first && second) {
        focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
        onMultiTouch?.();
      } else if (first) {
        onFirstTouch?.({ x: first.x, y: first.y });
      }
    })
    .onChange(({ numberOfPointers, focalX, focalY, scaleChange }) => {
      // A trackpad has no touches.
      if (numberOfPointers === 0) zoomLiveCamera({ x: focalX, y: focalY }, scaleChange);
      if (numberOfPointers >= 2) zoomLiveCamera(focalPoint.get(), scaleChange);
    })
    .onEnd(requestRender);

  const pan = Gesture.Pan()
    .withTestId(`${testIdPrefix}-pan`)
    .minPointers(minPanPointerCount)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .minDistance(minPanPointerCount === 1 ? TOUCH_SLOP : 1)
    .onStart(({ numberOfPointers, x, y, translationX, translationY }) => {
      // The translation can omit the movement before activation, which would shift the sheet under the fingers.
      const start = focalPoint.get();
      if (numberOfPointers === 2) panWithFocalPoint({ x: x - translationX - start.x, y: y - translationY - start.y });
    })
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      // A pinch that has ended no longer tracks the finger that stayed down.
      if (numberOfPointers >= 2) onMultiTouch?.();
      panWithFocalPoint({ x: changeX, y: changeY });
    })
    .onEnd(requestRender);

  return [pinch, pan];
}
