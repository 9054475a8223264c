import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import type { DeviceServices } from "@/services/device-services";
import type { KeyboardStore } from "@/services/keyboard-store";
import { BrowserDatePicker } from "./BrowserDatePicker";

declare global {
  /** A browser test sets its height to emulate the on-screen keyboard. */
  var keyboardStore: KeyboardStore | undefined;
}

export function createBrowserDeviceServices(): DeviceServices {
  globalThis.keyboardStore = createStore(() => ({ height: 0 }));
  return {
    createId: () => crypto.randomUUID(),
    playHaptic: noop,
    subscribeToBackButton: () => noop,
    keyboardStore: globalThis.keyboardStore,
    DatePicker: BrowserDatePicker,
  };
}
