import { Keyboard, Platform } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

/** `height` is in points, and is 0 while the keyboard is closed. */
export type KeyboardStore = StoreApi<{ readonly height: number }>;

/**
 * Listens for as long as the app runs. KeyboardAvoidingView listens only while it is mounted, so it would leave a
 * sheet behind a keyboard that was already open.
 */
export function createKeyboardStore(): KeyboardStore {
  const store = createStore(() => ({ height: 0 }));
  // Android emits no event before the keyboard moves.
  const phase = Platform.OS === "android" ? "Did" : "Will";
  Keyboard.addListener(`keyboard${phase}Show`, (event) => store.setState({ height: event.endCoordinates.height }));
  Keyboard.addListener(`keyboard${phase}Hide`, () => store.setState({ height: 0 }));
  return store;
}
