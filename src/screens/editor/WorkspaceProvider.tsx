import { createContext, createRef, type PropsWithChildren, type RefObject, useState } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useAppStores } from "@/store/AppStoresProvider";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStoreApi } from "@/store/EditorStoreProvider";
import type { CanvasController } from "./canvas/canvas-controller";
import { createWorkspaceStore, type WorkspaceState, type WorkspaceStore } from "./workspace-store";

interface Workspace {
  readonly store: WorkspaceStore;
  readonly canvasRef: RefObject<CanvasController | null>;
}

const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function WorkspaceProvider({ children }: PropsWithChildren) {
  const { entitlement } = useAppStores();
  const editorStore = useEditorStoreApi();
  const { isTablet } = useScreenLayout();
  const [workspace] = useState((): Workspace => {
    const isSheetEmpty = getActiveSheet(editorStore.getState()).symbols.length === 0;
    const isPaletteOpen = entitlement.getState().hasAccess && (isTablet || isSheetEmpty);
    return { store: createWorkspaceStore(entitlement, isPaletteOpen ? "palette" : undefined), canvasRef: createRef() };
  });
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, "WorkspaceProvider");
}

export function useWorkspaceStore<Value>(selectValue: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace().store, selectValue);
}

export function useCanvasRef(): Workspace["canvasRef"] {
  return useWorkspace().canvasRef;
}
