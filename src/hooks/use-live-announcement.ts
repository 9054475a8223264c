import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Reads `message` aloud when it changes. Use it together with `aria-live`, which only Android implements. */
export function useLiveAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === "ios" && message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
