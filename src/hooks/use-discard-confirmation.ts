import { useNotificationStore } from "@/store/AppStoresProvider";

/** Returns a form's dismiss handler, which asks before it discards typed text. */
export function useDiscardConfirmation(hasChanges: boolean, onDiscard: () => void): () => void {
  const showDialog = useNotificationStore((state) => state.showDialog);
  if (!hasChanges) return onDiscard;
  return () =>
    showDialog({
      title: "Discard changes?",
      message: "What you typed hasn't been saved.",
      tone: "warning",
      actions: [{ label: "Keep editing" }, { label: "Discard", onPress: onDiscard }],
    });
}
