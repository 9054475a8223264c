import type { Href } from "expo-router";
import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenFrame } from "./ScreenFrame";
import { TitleBar } from "./TitleBar";

interface ScrollScreenProps extends PropsWithChildren {
  readonly title: string;
  readonly parentHref?: Href;
  readonly hasOverlay?: boolean;
}

/** A title bar above one scrolling column, which is centered on wide screens. */
export function ScrollScreen({ title, parentHref, hasOverlay, children }: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame hasOverlay={hasOverlay} extendsToBottom>
      <View className="w-full max-w-[600px] self-center">
        <TitleBar title={title} parentHref={parentHref} />
      </View>
      <ScrollView contentContainerClassName="items-center px-5 pb-6 pt-2">
        <View className="w-full max-w-form gap-5" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
