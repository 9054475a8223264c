import { scheduleOnRN } from "react-native-worklets";
import { type Camera, panCamera, zoomCamera } from "@/editor/camera";
import { isWithinOverscan, type Viewport } from "@/editor/viewport";
import type { Point } from "@/geometry/point";
import type { CameraStore } from "./camera-store";

/** Moves the live camera on the UI thread. */
export function createCameraWorklets(cameraStore: CameraStore) {
  const { values, renderRequestedCamera } = cameraStore.getState();
  const { liveCamera, requestedCamera, constraints } = values;

  function requestRender() {
    "worklet";
    requestedCamera.set(liveCamera.get());
    scheduleOnRN(renderRequestedCamera);
  }

  function setLiveCamera(camera: Camera, viewport: Viewport) {
    "worklet";
    liveCamera.set(camera);
    if (!isWithinOverscan(camera, requestedCamera.get(), viewport)) requestRender();
  }

  function panLiveCamera(offset: Point) {
    "worklet";
    const current = constraints.get();
    if (current) setLiveCamera(panCamera(liveCamera.get(), offset, current.limits), current.viewport);
  }

  function zoomLiveCamera(focalPoint: Point, factor: number) {
    "worklet";
    const current = constraints.get();
    if (current) setLiveCamera(zoomCamera(liveCamera.get(), focalPoint, factor, current.limits), current.viewport);
  }

  return { requestRender, panLiveCamera, zoomLiveCamera };
}
