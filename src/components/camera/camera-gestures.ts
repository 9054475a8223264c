import { Gesture, type GestureTouchEvent } from "react-native-gesture-handler";
import type { CameraStore } from "./camera-store";
import { createCameraWorklets } from "./camera-worklets";

interface CameraGestureOptions {
  readonly testIdPrefix: string;
  readonly minPanPointerCount: 1 | 2;
  /** Must be a worklet. */
  readonly onPointerCount?: (pointerCount: number) => void;
}

/** Returns a pinch and a pan that move the camera on the UI thread. Run them simultaneously. */
export function createCameraGestures(cameraStore: CameraStore, options: CameraGestureOptions) {
  // A worklet copies each object that it captures, so it captures the members instead.
  const { testIdPrefix, minPanPointerCount, onPointerCount } = options;
  const { focalPoint, initialFocalPoint } = cameraStore.getState().values;
  const { requestRender, panLiveCamera, zoomLiveCamera } = createCameraWorklets(cameraStore);

  function trackTouches({ allTouches }: GestureTouchEvent) {
    "worklet";
    onPointerCount?.(allTouches.length);
    const [first, second] = allTouches;
    if (first && second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
  }

  const pinch = Gesture.Pinch()
    .withTestId(`${testIdPrefix}-pinch`)
    .onTouchesDown((event) => {
      trackTouches(event);
      initialFocalPoint.set(focalPoint.get());
    })
    .onTouchesMove(trackTouches)
    .onChange(({ numberOfPointers, focalX, focalY, scaleChange }) => {
      // Unlike focalX and focalY, touches are relative to the view on every platform. A trackpad has no touches.
      if (numberOfPointers === 0) zoomLiveCamera({ x: focalX, y: focalY }, scaleChange);
      if (numberOfPointers >= 2) zoomLiveCamera(focalPoint.get(), scaleChange);
    })
    .onEnd(requestRender);

  const pan = Gesture.Pan()
    .withTestId(`${testIdPrefix}-pan`)
    .minPointers(minPanPointerCount)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .minDistance(1)
    .onStart(({ numberOfPointers, x, y, translationX, translationY }) => {
      // The translation can omit the movement before activation, which would shift the sheet under the fingers.
      const start = initialFocalPoint.get();
      if (numberOfPointers === 2) panLiveCamera({ x: x - translationX - start.x, y: y - translationY - start.y });
    })
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      onPointerCount?.(numberOfPointers);
      panLiveCamera({ x: changeX, y: changeY });
    })
    .onEnd(requestRender);

  return [pinch, pan];
}
