import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { openEditor, pressButton } from "@test/editor-driver";
import { advanceTime } from "@test/render-app";

test("each toast is announced, even when it repeats the previous message", async () => {
  await openEditor();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton("Save");
  await pressButton("Save");

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["Saved on this device"],
    ["Saved on this device"],
  ]);
});

test("a toast closes by itself", async () => {
  await openEditor();
  await pressButton("Save");
  expect(screen.getByTestId("toast")).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.queryByTestId("toast")).toBeNull();
});
