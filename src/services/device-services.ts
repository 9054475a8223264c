import { noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import type { ComponentType } from "react";
import { BackHandler } from "react-native";
import { createKeyboardStore, type KeyboardStore } from "./keyboard-store";
import { type DatePickerProps, NativeDatePicker } from "./NativeDatePicker";

export type HapticEvent = "snap" | "connect" | "rotate";

export interface DeviceServices {
  readonly createId: () => string;
  readonly playHaptic: (event: HapticEvent) => void;
  /** The latest subscriber alone receives each press. Returns a function that unsubscribes. */
  readonly subscribeToBackButton: (onBack: () => void) => () => void;
  readonly keyboardStore: KeyboardStore;
  readonly DatePicker: ComponentType<DatePickerProps>;
}

const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  snap: () => Haptics.selectionAsync(),
  connect: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  rotate: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

export function createDeviceServices(): DeviceServices {
  return {
    createId: () => randomUUID(),
    playHaptic(event) {
      // The call rejects on a device with no vibration motor.
      HAPTIC_EFFECTS[event]().catch(noop);
    },
    subscribeToBackButton(onBack) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    },
    keyboardStore: createKeyboardStore(),
    DatePicker: NativeDatePicker,
  };
}
