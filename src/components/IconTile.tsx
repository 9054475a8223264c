import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { colors } from "@/theme/tokens";
import { type Tone, TONE_STYLES } from "./tones";

export function IconTile({ icon: Icon, tone = "info" }: { readonly icon: LucideIcon; readonly tone?: Tone }) {
  const { color, backgroundClass } = TONE_STYLES[tone];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-field ${backgroundClass}`}>
      <Icon size={22} color={colors[color]} />
    </View>
  );
}
