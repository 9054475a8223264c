import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useLiveAnnouncement } from "@/hooks/use-live-announcement";
import { colors } from "@/theme/tokens";
import { type Tone, TONE_STYLES } from "./tones";
import { Typography } from "./Typography";

interface NoticeProps {
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly message: string;
}

/** A message that stays in the layout, unlike a toast. */
export function Notice({ icon: Icon, tone, message }: NoticeProps) {
  useLiveAnnouncement(message);
  const { color, backgroundClass } = TONE_STYLES[tone];
  return (
    <View role="alert" aria-live="polite" accessible className={`flex-row gap-3 rounded-field p-3 ${backgroundClass}`}>
      <Icon size={20} color={colors[color]} />
      <Typography variant="detail" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
