import { noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import type { ComponentType } from "react";
import { BackHandler, Platform } from "react-native";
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

const IOS_HAPTICS: Record<HapticEvent, () => Promise<void>> = {
  snap: () => Haptics.selectionAsync(),
  connect: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  rotate: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

/** On Android, the calls above run the motor for 50 ms and ignore the system's setting. These exist on every version. */
const ANDROID_HAPTICS: Record<HapticEvent, Haptics.AndroidHaptics> = {
  snap: Haptics.AndroidHaptics.Clock_Tick,
  connect: Haptics.AndroidHaptics.Virtual_Key,
  rotate: Haptics.AndroidHaptics.Context_Click,
};

function playHaptic(event: HapticEvent): void {
  const result =
    Platform.OS === "android" ? Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[event]) : IOS_HAPTICS[event]();
  // The call can reject on a device with no vibration motor.
  result.catch(noop);
}

export function createDeviceServices(): DeviceServices {
  return {
    createId: () => randomUUID(),
    playHaptic,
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
