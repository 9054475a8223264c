import { useBackButton } from "@/hooks/use-back-button";
import { getModeBarKind } from "./bars/mode-bar-kind";
import { useInteractionStore, useInteractionStoreApi } from "./canvas/InteractionStoreProvider";
import { useEndMode } from "./use-panels";

/** Back cancels a line in progress, then ends the mode. Overlays and drawers register their own handlers. */
export function useEditorBackButton(): void {
  const interactionStore = useInteractionStoreApi();
  const hasMode = useInteractionStore((state) => getModeBarKind(state) !== undefined);
  const endMode = useEndMode();

  useBackButton(() => {
    const { connectState, cancelConnection } = interactionStore.getState();
    if (connectState.kind === "drawing") cancelConnection();
    else endMode();
  }, hasMode);
}
