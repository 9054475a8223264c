import { isEqual } from "es-toolkit";
import { withTiming } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Camera, clampCamera, panCamera } from "@/editor/camera";
import { getCameraLimits, getFitCamera, getResizedCamera } from "@/editor/camera-framing";
import { getFocusBounds } from "@/editor/selection-geometry";
import { isWithinOverscan, type RenderedView, type Viewport } from "@/editor/viewport";
import type { Point } from "@/geometry/point";
import { type EditorState, getActiveSheet } from "@/store/editor-store";
import { motionDuration } from "@/theme/tokens";
import { type CanvasDependencies, getActiveScene } from "./canvas-dependencies";
import type { CanvasValues } from "./use-canvas-values";

interface CameraState {
  /** Undefined until the canvas has a layout. */
  readonly view?: RenderedView;
  readonly getLiveCamera: () => Camera;
  readonly setViewport: (viewport: Viewport) => void;
  /** Draws the layers for `camera` without moving the live camera. */
  readonly renderCamera: (camera: Camera) => void;
  readonly animateCamera: (getTargetCamera: (view: RenderedView) => Camera) => void;
  /** Pans by `offset` screen points, and renders only on leaving the overscan. */
  readonly scrollCamera: (offset: Point) => void;
  /** Fits a sheet that has just opened, and keeps a page that has changed size in view. */
  readonly followEditorChange: (state: EditorState, previousState: EditorState) => void;
}

export type CameraStore = StoreApi<CameraState>;

export function createCameraStore({ editor, interaction }: CanvasDependencies, values: CanvasValues): CameraStore {
  const { liveCamera, requestedCamera, constraints } = values;
  const getScene = () => getActiveScene(editor.getState());

  return createStore<CameraState>()((set, get) => {
    function showCamera(targetCamera: Camera, viewport: Viewport, transition: "animated" | "immediate") {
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
      getLiveCamera: () => liveCamera.get(),

      setViewport(viewport) {
        const { view } = get();
        const scene = getScene();
        if (!view) {
          showCamera(getFitCamera(scene, viewport), viewport, "immediate");
        } else if (!isEqual(viewport, view.viewport)) {
          const focusBounds = getFocusBounds(getActiveSheet(editor.getState()), interaction.getState());
          const change = { previousViewport: view.viewport, viewport, scene, focusBounds };
          showCamera(getResizedCamera(view.camera, change), viewport, "animated");
        }
      },

      renderCamera(camera) {
        const { view } = get();
        if (view && !isEqual(camera, view.camera)) set({ view: { ...view, camera } });
      },

      animateCamera(getTargetCamera) {
        const { view } = get();
        if (view) showCamera(getTargetCamera(view), view.viewport, "animated");
      },

      scrollCamera(offset) {
        const { view } = get();
        if (!view) return;
        const camera = panCamera(liveCamera.get(), offset, getCameraLimits(getScene(), view.viewport));
        if (isWithinOverscan(camera, view.camera, view.viewport)) liveCamera.set(camera);
        else showCamera(camera, view.viewport, "immediate");
      },

      followEditorChange(state, previousState) {
        const { view } = get();
        if (!view) return;
        const hasPaperChanged =
          state.project.paperSize !== previousState.project.paperSize ||
          state.project.orientation !== previousState.project.orientation;
        if (state.activeSheetId !== previousState.activeSheetId || (hasPaperChanged && !getScene().drawingBounds)) {
          showCamera(getFitCamera(getScene(), view.viewport), view.viewport, "immediate");
        } else {
          showCamera(view.camera, view.viewport, "animated");
        }
      },
    };
  });
}
