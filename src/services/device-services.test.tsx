import * as Haptics from "expo-haptics";
import { Platform } from "react-native";
import { createDeviceServices } from "./device-services";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test("only iOS uses the haptics that would need Android's VIBRATE permission", () => {
  const { playHaptic } = createDeviceServices();

  for (const event of ["snap", "connect", "rotate"]) playHaptic(event);

  const { selectionAsync, impactAsync, performAndroidHapticsAsync } = Haptics;
  const callCounts = [selectionAsync, impactAsync, performAndroidHapticsAsync].map(({ mock }) => mock.calls.length);
  expect(callCounts).toEqual(Platform.select({ ios: [1, 2, 0], android: [0, 0, 3] }));
});
