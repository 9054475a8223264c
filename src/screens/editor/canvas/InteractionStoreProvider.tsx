import { createContext, type PropsWithChildren, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/hooks/use-required-context";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStoreApi } from "@/store/EditorStoreProvider";
import { createInteractionStore, type InteractionState, type InteractionStore } from "./interaction-store";

const InteractionStoreContext = createContext<InteractionStore | undefined>(undefined);

/** Mount it inside `EditorStoreProvider`. */
export function InteractionStoreProvider({ children }: PropsWithChildren) {
  const editorStore = useEditorStoreApi();
  const [store] = useState(createInteractionStore);
  useEffect(
    () =>
      editorStore.subscribe((state, previousState) =>
        store.getState().reconcileSheet(getActiveSheet(state), getActiveSheet(previousState)),
      ),
    [editorStore, store],
  );
  return <InteractionStoreContext value={store}>{children}</InteractionStoreContext>;
}

export function useInteractionStoreApi(): InteractionStore {
  return useRequiredContext(InteractionStoreContext, "InteractionStoreProvider");
}

export function useInteractionStore<Value>(selectValue: (state: InteractionState) => Value): Value {
  return useStore(useInteractionStoreApi(), selectValue);
}
