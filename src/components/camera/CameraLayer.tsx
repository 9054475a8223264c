import type { PropsWithChildren } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { type Camera, getRelativeCamera } from "@/editor/camera";
import type { RenderedView } from "@/editor/viewport";

interface CameraLayerProps extends PropsWithChildren {
  readonly view: RenderedView;
  readonly liveCamera: SharedValue<Camera>;
}

function TransformedView({ view, liveCamera, children }: CameraLayerProps) {
  const { camera } = view;
  const { width, height } = view.viewport;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = getRelativeCamera(liveCamera.get(), camera);
    // A view scales around its center, and a camera around the top-left corner.
    const translateX = x + ((zoom - 1) * width) / 2;
    const translateY = y + ((zoom - 1) * height) / 2;
    return { transform: [{ translateX }, { translateY }, { scale: zoom }] };
  });

  return (
    <Animated.View
      testID="camera-layer"
      style={[{ position: "absolute", width, height, pointerEvents: "none" }, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Moves content that was drawn for `view` to where the live camera shows it, without a React render. */
export function CameraLayer(props: CameraLayerProps) {
  // The key replaces the content and its transform in one commit. An update in place would apply them in different
  // frames, and the drawing would jump.
  return <TransformedView key={JSON.stringify(props.view.camera)} {...props} />;
}
