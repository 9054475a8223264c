import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/services/services";

/** Handles Android's back button while the screen is focused. The handler that was enabled last wins. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { subscribeToBackButton } = useServices();
  const isFocused = useIsFocused();
  // Subscribing again for each new `onBack` would move this handler ahead of an overlay that opened later.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    return subscribeToBackButton(() => handleBack());
  }, [isEnabled, isFocused, subscribeToBackButton]);
}
