import { noop } from "es-toolkit";
import type { DeviceServices } from "@/services/device-services";
import { BrowserDatePicker } from "./BrowserDatePicker";

export function createBrowserDeviceServices(): DeviceServices {
  return {
    createId: () => crypto.randomUUID(),
    playHaptic: noop,
    subscribeToBackButton: () => noop,
    DatePicker: BrowserDatePicker,
  };
}
