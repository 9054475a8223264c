import { createContext, type PropsWithChildren, useState } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/hooks/use-required-context";
import type { Project } from "@/project/types";
import { useServices } from "@/services/services";
import { useAppStores } from "./AppStoresProvider";
import { createEditorStore, type EditorState, type EditorStore } from "./editor-store";

const EditorStoreContext = createContext<EditorStore | undefined>(undefined);

/** `project` is read once, on mount. */
export function EditorStoreProvider({ project, children }: PropsWithChildren<{ readonly project: Project }>) {
  const stores = useAppStores();
  const { createId } = useServices();
  const [store] = useState(() => createEditorStore(project, { ...stores, createId }));
  return <EditorStoreContext value={store}>{children}</EditorStoreContext>;
}

export function useEditorStoreApi(): EditorStore {
  return useRequiredContext(EditorStoreContext, "EditorStoreProvider");
}

export function useEditorStore<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditorStoreApi(), selectValue);
}
