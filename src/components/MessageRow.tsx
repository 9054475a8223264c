import type { LucideIcon } from "lucide-react-native";
import { View, type ViewProps } from "react-native";
import { IconTile } from "./IconTile";
import type { Tone } from "./tones";
import { Typography } from "./Typography";

export interface MessageRowProps extends Pick<ViewProps, "aria-live" | "className"> {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly tone?: Tone;
}

/** An icon beside a title and one sentence. A screen reader reads them as one element. */
export function MessageRow({ icon, title, message, tone, className = "", ...viewProps }: MessageRowProps) {
  return (
    <View accessible className={`flex-row items-center gap-3 ${className}`} {...viewProps}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="detail" color="foregroundSecondary">
          {message}
        </Typography>
      </View>
    </View>
  );
}
