import { useEffect, useState } from "react";
import { type CameraStore, createCameraStore } from "@/components/camera/camera-store";
import { type CameraValues, useCameraValues } from "@/components/camera/use-camera-values";
import { getFocusBounds } from "@/editor/selection-geometry";
import { useServices } from "@/services/services";
import { useAppStores } from "@/store/AppStoresProvider";
import { type EditorState, getActiveSheet } from "@/store/editor-store";
import { useEditorStoreApi } from "@/store/EditorStoreProvider";
import { type CanvasDependencies, getActiveScene } from "./canvas-dependencies";
import { createCanvasEdits } from "./canvas-edits";
import { createDragStore } from "./drag-store";
import { useInteractionStoreApi } from "./InteractionStoreProvider";
import { type TouchValues, useTouchValues } from "./use-touch-values";

export type CanvasModel = ReturnType<typeof createCanvasModel>;

function createCanvasModel(dependencies: CanvasDependencies, cameraValues: CameraValues, touchValues: TouchValues) {
  const { editor, interaction } = dependencies;
  const cameraStore = createCameraStore(cameraValues, {
    getScene: () => getActiveScene(editor.getState()),
    getFocusBounds: () => getFocusBounds(getActiveSheet(editor.getState()), interaction.getState()),
  });
  const edits = createCanvasEdits(dependencies, cameraStore);
  const dragStore = createDragStore(dependencies, cameraStore, edits);
  return { ...dependencies, touchValues, cameraStore, edits, dragStore };
}

/** Fits a sheet that has just opened, and keeps a page that has changed size in view. */
function followEditorChange(cameraStore: CameraStore, state: EditorState, previousState: EditorState) {
  const { resetCamera, animateCamera } = cameraStore.getState();
  const hasSheetChanged = state.activeSheetId !== previousState.activeSheetId;
  const hasPaperChanged =
    state.project.paperSize !== previousState.project.paperSize ||
    state.project.orientation !== previousState.project.orientation;
  if (hasSheetChanged || (hasPaperChanged && getActiveSheet(state).symbols.length === 0)) resetCamera();
  else animateCamera(({ camera }) => camera);
}

/** Returns the stores and commands of one canvas. The result keeps its identity. */
export function useCanvasModel(): CanvasModel {
  const appStores = useAppStores();
  const { playHaptic } = useServices();
  const editor = useEditorStoreApi();
  const interaction = useInteractionStoreApi();
  const cameraValues = useCameraValues();
  const touchValues = useTouchValues();
  const [model] = useState(() =>
    createCanvasModel({ ...appStores, editor, interaction, playHaptic }, cameraValues, touchValues),
  );

  useEffect(() => {
    const { cancelDrag } = model.dragStore.getState();
    const unsubscribe = editor.subscribe((state, previousState) => {
      // Another finger can press Undo or a sheet tab during a drag, which invalidates its target.
      cancelDrag();
      followEditorChange(model.cameraStore, state, previousState);
    });
    return () => {
      unsubscribe();
      cancelDrag();
    };
  }, [editor, model]);

  return model;
}
