import { isEqual } from "es-toolkit";
import { withTiming } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Camera, clampCamera, panCamera } from "@/editor/camera";
import { getCameraLimits, getFitCamera, getResizedCamera, type SceneBounds } from "@/editor/camera-framing";
import { isWithinOverscan, type RenderedView, type Viewport } from "@/editor/viewport";
import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { motionDuration } from "@/theme/tokens";
import type { CameraValues } from "./use-camera-values";

type Transition = "animated" | "immediate";

interface CameraState {
  /** Undefined until the canvas has a layout. */
  readonly view?: RenderedView;
  readonly values: CameraValues;
  readonly getLiveCamera: () => Camera;
  readonly setViewport: (viewport: Viewport) => void;
  /** Draws the layers for `camera` without moving the live camera. */
  readonly renderCamera: (camera: Camera) => void;
  readonly fitCamera: (transition: Transition) => void;
  /** The target is limited so that part of the page stays in view. */
  readonly animateCamera: (getTargetCamera: (view: RenderedView) => Camera) => void;
  /** Pans by `offset` screen points, and renders only on leaving the overscan. */
  readonly scrollCamera: (offset: Point) => void;
  /** Renders the camera that `scrollCamera` has reached. */
  readonly endScroll: () => void;
}

export type CameraStore = StoreApi<CameraState>;

interface CameraSubject {
  readonly getScene: () => SceneBounds;
  /** Returns what must stay visible when the viewport changes. */
  readonly getFocusBounds?: () => Box | undefined;
}

export function createCameraStore(values: CameraValues, { getScene, getFocusBounds }: CameraSubject): CameraStore {
  const { liveCamera, requestedCamera, constraints } = values;
  // A shared value is set asynchronously, so reading liveCamera back during a scroll could return an earlier camera.
  let scrolledCamera: Camera | undefined;

  return createStore<CameraState>()((set, get) => {
    function showCamera(targetCamera: Camera, viewport: Viewport, transition: Transition) {
      const limits = getCameraLimits(getScene(), viewport);
      const camera = clampCamera(targetCamera, limits);
      constraints.set({ limits, viewport });
      if (isEqual({ camera, viewport }, get().view)) return;

      const { x, y, zoom } = camera;
      liveCamera.set(transition === "animated" ? withTiming({ x, y, zoom }, { duration: motionDuration }) : camera);
      requestedCamera.set(camera);
      set({ view: { camera, viewport } });
    }

    return {
      values,
      getLiveCamera: () => scrolledCamera ?? liveCamera.get(),

      setViewport(viewport) {
        const { view } = get();
        const scene = getScene();
        if (!view) {
          showCamera(getFitCamera(scene, viewport), viewport, "immediate");
        } else if (!isEqual(viewport, view.viewport)) {
          const change = { previousViewport: view.viewport, viewport, scene, focusBounds: getFocusBounds?.() };
          showCamera(getResizedCamera(view.camera, change), viewport, "animated");
        }
      },

      renderCamera(camera) {
        const { view } = get();
        if (view && !isEqual(camera, view.camera)) set({ view: { ...view, camera } });
      },

      fitCamera(transition) {
        const { view } = get();
        if (view) showCamera(getFitCamera(getScene(), view.viewport), view.viewport, transition);
      },

      animateCamera(getTargetCamera) {
        const { view } = get();
        if (view) showCamera(getTargetCamera(view), view.viewport, "animated");
      },

      scrollCamera(offset) {
        const { view, getLiveCamera } = get();
        if (!view) return;
        scrolledCamera = panCamera(getLiveCamera(), offset, getCameraLimits(getScene(), view.viewport));
        if (isWithinOverscan(scrolledCamera, view.camera, view.viewport)) liveCamera.set(scrolledCamera);
        else showCamera(scrolledCamera, view.viewport, "immediate");
      },

      endScroll() {
        const { view } = get();
        if (view && scrolledCamera) showCamera(scrolledCamera, view.viewport, "immediate");
        scrolledCamera = undefined;
      },
    };
  });
}
