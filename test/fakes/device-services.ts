import { act } from "@testing-library/react-native";
import { pull } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { NativeDatePicker } from "@/services/NativeDatePicker";

// Shared by all instances, so that an app restarted within a test creates no id twice.
let idCount = 0;

export function createFakeDeviceServices() {
  const backHandlers = [];
  return {
    createId: () => `11111111-1111-4111-8111-${String(++idCount).padStart(12, "0")}`,
    playHaptic: jest.fn(),
    keyboardStore: createStore(() => ({ height: 0 })),
    DatePicker: NativeDatePicker,
    subscribeToBackButton(onBack) {
      backHandlers.push(onBack);
      return () => void pull(backHandlers, [onBack]);
    },
    /** Resolves to false when no handler takes the press, which leaves it to the navigator. */
    async pressBackButton() {
      const onBack = backHandlers.at(-1);
      await act(async () => onBack?.());
      return onBack !== undefined;
    },
  };
}
