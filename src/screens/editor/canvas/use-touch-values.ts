import { useSharedValue } from "react-native-reanimated";
import type { Point } from "@/geometry/point";

export type TouchValues = ReturnType<typeof useTouchValues>;

/** State of the current touch that gestures read on the UI thread. */
export function useTouchValues() {
  return {
    /** False once the hit test has found a drag target, or the context menu has opened. */
    isPanTouch: useSharedValue(true),
    /** True from the time that a second finger lands until the next touch begins. */
    isMultiTouch: useSharedValue(false),
    /** The finger position up to which a one-finger pan has been applied. */
    panPoint: useSharedValue<Point>({ x: 0, y: 0 }),
  };
}
