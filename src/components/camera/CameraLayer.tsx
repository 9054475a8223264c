import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import type { RenderedView } from "@/editor/viewport";
import type { CameraStore } from "./camera-store";

interface CameraLayerProps extends PropsWithChildren {
  readonly view: RenderedView;
  readonly cameraStore: CameraStore;
}

/**
 * The UI thread adds the live camera's position, and React subtracts the rendered camera's in the commit that changes
 * the content. A render during a pan therefore neither moves the drawing nor recreates its native views.
 */
function TransformedView({ view, cameraStore, resetCount, children }: CameraLayerProps & { resetCount: number }) {
  const { camera } = view;
  const { width, height } = view.viewport;
  const { liveCamera, liveResetCount } = cameraStore.getState().values;
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveResetCount.get() === resetCount ? liveCamera.get() : camera;
    const scale = zoom / camera.zoom;
    // A view scales around its center, and a camera around the top-left corner.
    const translateX = x + ((scale - 1) * width) / 2;
    const translateY = y + ((scale - 1) * height) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <Animated.View
      testID="camera-layer"
      style={[{ position: "absolute", width, height, pointerEvents: "none" }, liveStyle]}
    >
      <View
        testID="camera-content"
        style={{ width, height, transform: [{ translateX: -camera.x }, { translateY: -camera.y }] }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

/** Moves content that was drawn for `view` to where the live camera shows it, without a React render. */
export function CameraLayer(props: CameraLayerProps) {
  const resetCount = useStore(props.cameraStore, (state) => state.resetCount);
  // The key replaces the content and its animated scale in one commit. An update in place would apply them in
  // different frames, and the drawing would jump.
  return <TransformedView key={`${resetCount} ${props.view.camera.zoom}`} resetCount={resetCount} {...props} />;
}
