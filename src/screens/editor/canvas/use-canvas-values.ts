import { useSharedValue } from "react-native-reanimated";
import type { Camera, CameraLimits } from "@/editor/camera";
import type { Viewport } from "@/editor/viewport";
import type { Point } from "@/geometry/point";

const INITIAL_CAMERA: Camera = { x: 0, y: 0, zoom: 1 };

export type CanvasValues = ReturnType<typeof useCanvasValues>;

/** State that gestures read and write on the UI thread. */
export function useCanvasValues() {
  return {
    /** The camera that the user sees. */
    liveCamera: useSharedValue(INITIAL_CAMERA),
    /** The camera of the latest render, which may still be pending. */
    requestedCamera: useSharedValue(INITIAL_CAMERA),
    /** Undefined until the canvas has a layout. */
    constraints: useSharedValue<{ limits: CameraLimits; viewport: Viewport } | undefined>(undefined),
    /** True once the hit test has found nothing to drag under the finger. */
    isPanTouch: useSharedValue(false),
    /** True from the time that a second finger lands until the next touch begins. */
    isMultiTouch: useSharedValue(false),
    /** The finger position up to which a one-finger pan has been applied. */
    panPoint: useSharedValue<Point>({ x: 0, y: 0 }),
    /** The point between the fingers of a pinch. */
    focalPoint: useSharedValue<Point>({ x: 0, y: 0 }),
  };
}
