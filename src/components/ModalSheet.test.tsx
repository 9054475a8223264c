import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { createKeyboardStore } from "@/services/keyboard-store";
import { motionDuration } from "@/theme/tokens";
import { pressButton } from "@test/editor-driver";
import { advanceTime, PHONE_SIZE, renderApp } from "@test/render-app";

const KEYBOARD_HEIGHT = 200;
const SHOW_EVENT = Platform.select({ ios: "keyboardWillShow", android: "keyboardDidShow" });
const HIDE_EVENT = Platform.select({ ios: "keyboardWillHide", android: "keyboardDidHide" });

async function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
  await advanceTime(2 * motionDuration);
}

async function openSheetAfterKeyboard(windowSize = PHONE_SIZE) {
  await renderApp({ services: { keyboardStore: createKeyboardStore() }, windowSize });
  await emitKeyboardEvent(SHOW_EVENT);
  await pressButton("New project");
}

test("a sheet opens above a keyboard that is already open", async () => {
  await openSheetAfterKeyboard();

  expect(screen.getByTestId("sheet-bottom-spacer")).toHaveAnimatedStyle({ height: KEYBOARD_HEIGHT });
});

test("a sheet returns to the bottom when the keyboard closes", async () => {
  await openSheetAfterKeyboard();

  await emitKeyboardEvent(HIDE_EVENT);

  expect(screen.getByTestId("sheet-bottom-spacer")).toHaveAnimatedStyle({ height: 0 });
});

test("a sheet omits its header above a phone's landscape keyboard", async () => {
  await openSheetAfterKeyboard({ width: 844, height: 390 });

  expect(screen.queryByRole("heading", { name: "New project" })).toBeNull();
  expect(screen.getByRole("button", { name: "Create project" })).toBeOnTheScreen();
});

test("on a phone in landscape the action is in the header, before Close", async () => {
  await renderApp({ windowSize: { width: 844, height: 390 } });

  await pressButton("New project");

  const buttonNames = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
  expect(buttonNames).toEqual(["Create project", "Close"]);
});

test("a narrow split-screen window keeps the portrait layout", async () => {
  await openSheetAfterKeyboard({ width: 390, height: 380 });

  expect(screen.getByRole("heading", { name: "New project" })).toBeOnTheScreen();
});

test("a validation message is announced where the platform has no live regions", async () => {
  await renderApp();
  await pressButton("New project");
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton("Create project");

  const expectedCalls = Platform.select({ ios: [[screen.getByRole("alert").props.children]], android: [] });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
