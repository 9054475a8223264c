import { useEffect, useEffectEvent } from "react";
import { NO_SELECTION } from "@/editor/selection";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { type EditorState, getActiveSheet } from "@/store/editor-store";
import { useEditorStoreApi } from "@/store/EditorStoreProvider";
import { getModeBarKind } from "./bars/mode-bar-kind";
import { useInteractionStore, useInteractionStoreApi } from "./canvas/InteractionStoreProvider";
import type { Panel } from "./workspace-store";
import { useWorkspaceStore } from "./WorkspaceProvider";

/** Only a tablet in landscape has room for both. Other screens hide the panel until the mode ends. */
export function useCanShowPanelWithModeBar(): boolean {
  const { isTablet, isLandscape } = useScreenLayout();
  return isTablet && isLandscape;
}

export function useVisiblePanel(): Panel | undefined {
  const canShowPanelWithModeBar = useCanShowPanelWithModeBar();
  const hasModeBar = useInteractionStore((state) => getModeBarKind(state) !== undefined);
  const panel = useWorkspaceStore((state) => state.panel);
  return hasModeBar && !canShowPanelWithModeBar ? undefined : panel;
}

/** The returned function ends connect mode, multi-select and a line's selection. */
export function useEndMode(): () => void {
  const interactionStore = useInteractionStoreApi();
  return () => {
    const { selection, setTool, setMultiSelect, setSelection } = interactionStore.getState();
    setTool("select");
    setMultiSelect(false);
    if (selection.kind === "connection") setSelection(NO_SELECTION);
  };
}

export function useShowPanel(): (panel: Panel) => void {
  const endMode = useEndMode();
  const openPanel = useWorkspaceStore((state) => state.openPanel);
  return (panel) => {
    endMode();
    openPanel(panel);
  };
}

/** Opens the palette when an empty sheet becomes active, because placing a symbol is the only next step there. */
export function useEmptySheetPalette(): void {
  const editorStore = useEditorStoreApi();
  const hasAccess = useEntitlementStore((state) => state.hasAccess);
  const showPanel = useShowPanel();
  const handleEditorChange = useEffectEvent((state: EditorState, previousState: EditorState) => {
    const hasSheetChanged = state.activeSheetId !== previousState.activeSheetId;
    if (hasAccess && hasSheetChanged && getActiveSheet(state).symbols.length === 0) showPanel("palette");
  });
  useEffect(
    () => editorStore.subscribe((state, previousState) => handleEditorChange(state, previousState)),
    [editorStore],
  );
}
