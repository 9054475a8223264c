import type { ComponentType, PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { colors } from "@/theme/tokens";
import { type Tone, TONE_STYLES } from "./tones";
import { Typography } from "./Typography";

interface MessageViewProps extends PropsWithChildren {
  readonly icon: ComponentType<{ size: number; color: string }>;
  readonly title: string;
  readonly message: string;
  readonly tone?: Tone;
  /** Uses a smaller icon and title, for panels. Short screens always do. */
  readonly isCompact?: boolean;
}

/** An empty or error state that fills its parent. `children` are its action buttons. */
export function MessageView({
  icon: Icon,
  title,
  message,
  tone = "info",
  isCompact = false,
  children,
}: MessageViewProps) {
  const isSmall = useScreenLayout().isShort || isCompact;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-5 py-4"
    >
      <View
        className={`items-center justify-center rounded-full border border-outline bg-cardBackground ${isSmall ? "mb-3 h-16 w-16" : "mb-5 h-[120px] w-[120px]"}`}
      >
        <Icon size={isSmall ? 28 : 52} color={colors[TONE_STYLES[tone].color]} />
      </View>
      <Typography variant={isSmall ? "heading" : "title"} role="heading" className="text-center">
        {title}
      </Typography>
      <Typography color="foregroundSecondary" className="mt-2 max-w-[280px] text-center">
        {message}
      </Typography>
      {children !== undefined && <View className="mt-5 w-full max-w-[260px] gap-2">{children}</View>}
    </ScrollView>
  );
}
