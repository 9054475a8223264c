import { render, renderHook, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { createViewport } from "@/editor/viewport";
import { CameraLayer } from "./CameraLayer";
import { createCameraStore } from "./camera-store";
import { useCameraValues } from "./use-camera-values";

const PAGE = { x: 0, y: 0, width: 1188, height: 840 };

/** On a device, a write from the JavaScript thread takes effect later, on the UI thread. */
function ignoreWrites(sharedValue) {
  return { get: () => sharedValue.get(), set: jest.fn() };
}

test("the first frame shows the fitted camera before that camera has reached the UI thread", () => {
  const { liveCamera, liveResetCount, ...otherValues } = renderHook(useCameraValues).result.current;
  const values = { ...otherValues, liveCamera: ignoreWrites(liveCamera), liveResetCount: ignoreWrites(liveResetCount) };
  const cameraStore = createCameraStore(values, { getScene: () => ({ page: PAGE }) });
  cameraStore.getState().setViewport(createViewport({ width: 390, height: 640 }, 0, 3));
  const { view } = cameraStore.getState();

  render(<CameraLayer view={view} cameraStore={cameraStore} />);

  const { transform } = getAnimatedStyle(screen.getByTestId("camera-layer"));
  expect(transform).toEqual([{ translateX: view.camera.x }, { translateY: view.camera.y }, { scale: 1 }]);
});
