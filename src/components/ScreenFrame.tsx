import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenFrameProps extends PropsWithChildren {
  /** Hides the screen from screen readers while a sheet or dialog covers it. Android has no modal view that does so. */
  readonly hasOverlay?: boolean;
  /** Leaves the bottom inset to `children`, so that scrolling content is not cut off above the home indicator. */
  readonly extendsToBottom?: boolean;
}

/** A screen's background, padded by the safe area. Render ModalSheet and ModalDialog after it, as siblings. */
export function ScreenFrame({ hasOverlay = false, extendsToBottom = false, children }: ScreenFrameProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      aria-hidden={hasOverlay}
      // A change of aria-hidden would otherwise move the native children to another parent.
      collapsable={false}
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: extendsToBottom ? 0 : bottom, paddingLeft: left }}
    >
      {children}
    </View>
  );
}
