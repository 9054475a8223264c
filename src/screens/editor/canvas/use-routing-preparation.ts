import { useEffect } from "react";
import { repairRoutes } from "@/routing/repair-routes";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore, useEditorStoreApi } from "@/store/EditorStoreProvider";

/** In milliseconds. By then the sheet is drawn, and a user who is paging through sheets has left it. */
const PREPARATION_DELAY = 800;

/** Fills the router's caches for the active sheet, which would otherwise double the duration of its first edit. */
export function useRoutingPreparation(): void {
  const editorStore = useEditorStoreApi();
  const activeSheetId = useEditorStore((state) => state.activeSheetId);

  useEffect(() => {
    const timeoutId = setTimeout(() => repairRoutes(getActiveSheet(editorStore.getState())), PREPARATION_DELAY);
    return () => clearTimeout(timeoutId);
  }, [editorStore, activeSheetId]);
}
