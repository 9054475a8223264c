import { useLayoutEffect, useState } from "react";
import { type LayoutChangeEvent, PixelRatio } from "react-native";
import { createViewport } from "@/editor/viewport";
import type { Size } from "@/geometry/box";
import type { CameraStore } from "./camera-store";

/** Returns the `onLayout` handler of the view that shows the camera's layers. */
export function useViewportLayout(cameraStore: CameraStore, bottomInset = 0) {
  const [size, setSize] = useState<Size>();
  useLayoutEffect(() => {
    if (size) cameraStore.getState().setViewport(createViewport(size, bottomInset, PixelRatio.get()));
  }, [cameraStore, size, bottomInset]);

  return ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another screen covers can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  };
}
