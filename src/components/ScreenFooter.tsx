import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** A row of buttons beneath scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return (
    <View className="items-center border-t border-outline/60">
      <View className="w-full max-w-form flex-row gap-3 px-5 py-3">{children}</View>
    </View>
  );
}
