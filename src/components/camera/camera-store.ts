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

interface CameraState {
  /** Undefined until the canvas has a layout. */
  readonly view?: RenderedView;
  /**
   * A reset reaches React and the UI thread in different frames. While this differs from `values.liveResetCount`, the
   * live camera belongs to another sheet than the layers do, and they ignore it.
   */
  readonly resetCount: number;
  readonly values: CameraValues;
  readonly getLiveCamera: () => Camera;
  readonly setViewport: (viewport: Viewport) => void;
  /** Draws the layers for the latest camera that a gesture has requested, so queued calls cost one render. */
  readonly renderRequestedCamera: () => void;
  /** Fits a scene that has just replaced another, without animation. */
  readonly resetCamera: () => void;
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
  const { liveCamera, liveResetCount, requestedCamera, constraints } = values;
  // A shared value is set asynchronously, so reading liveCamera back during a scroll could return an earlier camera.
  let scrolledCamera: Camera | undefined;

  return createStore<CameraState>()((set, get) => {
    function updateLimits(viewport: Viewport) {
      const limits = getCameraLimits(getScene(), viewport);
      constraints.set({ limits, viewport });
      return limits;
    }

    function renderView(view: RenderedView) {
      requestedCamera.set(view.camera);
      set({ view });
    }

    function resetView(viewport: Viewport) {
      const camera = getFitCamera(getScene(), viewport);
      const resetCount = get().resetCount + 1;
      updateLimits(viewport);
      liveCamera.set(camera);
      liveResetCount.set(resetCount);
      set({ resetCount });
      renderView({ camera, viewport });
    }

    function animateView(targetCamera: Camera, viewport: Viewport) {
      const camera = clampCamera(targetCamera, updateLimits(viewport));
      if (isEqual({ camera, viewport }, get().view)) return;
      liveCamera.set(withTiming({ ...camera }, { duration: motionDuration }));
      renderView({ camera, viewport });
    }

    return {
      resetCount: 0,
      values,
      getLiveCamera: () => scrolledCamera ?? liveCamera.get(),

      setViewport(viewport) {
        const { view } = get();
        if (!view) {
          resetView(viewport);
        } else if (!isEqual(viewport, view.viewport)) {
          const scene = getScene();
          const change = { previousViewport: view.viewport, viewport, scene, focusBounds: getFocusBounds?.() };
          animateView(getResizedCamera(view.camera, change), viewport);
        }
      },

      renderRequestedCamera() {
        const { view } = get();
        const camera = requestedCamera.get();
        if (view && !isEqual(camera, view.camera)) set({ view: { ...view, camera } });
      },

      resetCamera() {
        const { view } = get();
        if (view) resetView(view.viewport);
      },

      animateCamera(getTargetCamera) {
        const { view } = get();
        if (view) animateView(getTargetCamera(view), view.viewport);
      },

      scrollCamera(offset) {
        const { view, getLiveCamera } = get();
        if (!view) return;
        const camera = panCamera(getLiveCamera(), offset, getCameraLimits(getScene(), view.viewport));
        scrolledCamera = camera;
        liveCamera.set(camera);
        if (!isWithinOverscan(camera, view.camera, view.viewport)) renderView({ ...view, camera });
      },

      endScroll() {
        const { view } = get();
        if (view && scrolledCamera) renderView({ ...view, camera: scrolledCamera });
        scrolledCamera = undefined;
      },
    };
  });
}
