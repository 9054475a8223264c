import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { type ColorName, colors } from "@/theme/tokens";

export const EDGE_FADE_WIDTH = 12;

/** Blends content that scrolls past one side of its parent into the background `color`. */
export function EdgeFade({ side, color }: { readonly side: "left" | "right"; readonly color: ColorName }) {
  const gradientId = `fade-${side}-${color}`;
  return (
    <View pointerEvents="none" className="absolute inset-y-0" style={{ [side]: 0, width: EDGE_FADE_WIDTH }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={side === "left" ? 1 : 0} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={side === "left" ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
