import { useSharedValue } from "react-native-reanimated";
import type { Camera, CameraLimits } from "@/editor/camera";
import type { Viewport } from "@/editor/viewport";
import type { Point } from "@/geometry/point";

const INITIAL_CAMERA: Camera = { x: 0, y: 0, zoom: 1 };

export type CameraValues = ReturnType<typeof useCameraValues>;

/** State that gestures read and write on the UI thread. */
export function useCameraValues() {
  return {
    /** The camera that the user sees. */
    liveCamera: useSharedValue(INITIAL_CAMERA),
    /** The camera store's `resetCount`, once the reset has reached `liveCamera`. */
    liveResetCount: useSharedValue(0),
    /** The camera of the latest render, which may still be pending. */
    requestedCamera: useSharedValue(INITIAL_CAMERA),
    /** Undefined until the canvas has a layout. */
    constraints: useSharedValue<{ limits: CameraLimits; viewport: Viewport } | undefined>(undefined),
    /** The point between the fingers of a pinch, as far as the pan has followed them. */
    focalPoint: useSharedValue<Point>({ x: 0, y: 0 }),
  };
}
