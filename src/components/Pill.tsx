import { View } from "react-native";
import { type Tone, TONE_STYLES } from "./tones";
import { Typography } from "./Typography";

export function Pill({ label, tone }: { readonly label: string; readonly tone: Tone }) {
  const { color, backgroundClass } = TONE_STYLES[tone];
  return (
    <View className={`shrink rounded-full px-2.5 py-1 ${backgroundClass}`}>
      <Typography variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}
