import { useEffect, useState } from "react";
import { useServices } from "@/services/services";
import { useAppStores } from "@/store/AppStoresProvider";
import { useEditorStoreApi } from "@/store/EditorStoreProvider";
import { createCameraStore } from "./camera-store";
import type { CanvasDependencies } from "./canvas-dependencies";
import { createCanvasEdits } from "./canvas-edits";
import { createDragStore } from "./drag-store";
import { useInteractionStoreApi } from "./InteractionStoreProvider";
import { type CanvasValues, useCanvasValues } from "./use-canvas-values";

export type CanvasModel = ReturnType<typeof createCanvasModel>;

function createCanvasModel(dependencies: CanvasDependencies, values: CanvasValues) {
  const cameraStore = createCameraStore(dependencies, values);
  const edits = createCanvasEdits(dependencies, cameraStore);
  const dragStore = createDragStore(dependencies, cameraStore, edits);
  return { ...dependencies, values, cameraStore, edits, dragStore };
}

/** Returns the stores and commands of one canvas. The result keeps its identity. */
export function useCanvasModel(): CanvasModel {
  const appStores = useAppStores();
  const { playHaptic } = useServices();
  const editor = useEditorStoreApi();
  const interaction = useInteractionStoreApi();
  const values = useCanvasValues();
  const [model] = useState(() => createCanvasModel({ ...appStores, editor, interaction, playHaptic }, values));

  useEffect(() => {
    const { cancelDrag } = model.dragStore.getState();
    const unsubscribe = editor.subscribe((state, previousState) => {
      // Another finger can press Undo or a sheet tab during a drag, which invalidates its target.
      cancelDrag();
      model.cameraStore.getState().followEditorChange(state, previousState);
    });
    return () => {
      unsubscribe();
      cancelDrag();
    };
  }, [editor, model]);

  return model;
}
