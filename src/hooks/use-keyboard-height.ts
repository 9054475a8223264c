import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useServices } from "@/services/services";

/** Returns the distance from the bottom of the window to the top of the keyboard, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  const height = useStore(useServices().keyboardStore, (state) => state.height);
  const insets = useSafeAreaInsets();
  // Android subtracts the navigation bar from the height that it reports.
  return Platform.OS === "android" && height > 0 ? height + insets.bottom : height;
}
