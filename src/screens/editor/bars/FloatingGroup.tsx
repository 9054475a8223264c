import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** A rounded group of buttons that lies over the canvas. */
export function FloatingGroup({ children }: PropsWithChildren) {
  return <View className="flex-row items-center rounded-full border border-outline bg-cardBackground">{children}</View>;
}
