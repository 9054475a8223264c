import { useCallback, useRef } from "react";
import type { View } from "react-native";
import type { Point } from "@/geometry/point";

/** Tracks the top-left corner of the view that has `viewRef`, in window coordinates. */
export function useWindowOrigin() {
  const viewRef = useRef<View>(null);
  const originRef = useRef<Point>({ x: 0, y: 0 });

  // An ancestor can move the view without a layout event, so each read measures again. On a phone the callback
  // runs before measureInWindow returns; elsewhere the result is that of the previous call.
  const measureWindowOrigin = useCallback(() => {
    viewRef.current?.measureInWindow((x, y) => {
      originRef.current = { x, y };
    });
    return originRef.current;
  }, []);

  return { viewRef, measureWindowOrigin };
}
