import { useBackButton } from "@/hooks/use-back-button";
import { getModeBarKind } from "./bars/mode-bar-kind";
import { useInteractionStore, useInteractionStoreApi } from "./canvas/InteractionStoreProvider";
import { useEndMode } from "./use-panels";

/**
 * Back cancels a line in progress, then ends the mode. Overlays and drawers register their own handlers.
 * As a hook, it would render the whole Editor again whenever the screen's focus changes.
 */
export function ModeBackHandler() {
  const interactionStore = useInteractionStoreApi();
  const hasMode = useInteractionStore((state) => getModeBarKind(state) !== undefined);
  const endMode = useEndMode();

  useBackButton(() => {
    const { connectState, cancelConnection } = interactionStore.getState();
    if (connectState.kind === "drawing") cancelConnection();
    else endMode();
  }, hasMode);

  return null;
}
