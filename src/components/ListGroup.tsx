import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Surface } from "./Surface";

/** A card of ListRow elements. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Surface className="overflow-hidden">
      {/* The negative margin hides the first row's separator. */}
      <View className="-mt-px">{children}</View>
    </Surface>
  );
}
