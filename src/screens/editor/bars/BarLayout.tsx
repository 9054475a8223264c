import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Typography } from "@/components/Typography";
import { useLiveAnnouncement } from "@/hooks/use-live-announcement";
import { useScreenLayout } from "@/hooks/use-screen-layout";

interface BarLayoutProps extends PropsWithChildren {
  readonly title: string;
  readonly hint?: string;
  /** Buttons after the title. */
  readonly actions: ReactNode;
}

/** `children` are the bar's main control: beneath the title on a phone in portrait, and otherwise before it. */
export function BarLayout({ title, hint, actions, children }: BarLayoutProps) {
  const { isLandscape, isTablet } = useScreenLayout();
  const isSingleRow = isLandscape || isTablet;
  useLiveAnnouncement(title);
  return (
    <View className={isSingleRow ? "flex-row-reverse items-center py-1.5" : "flex-col gap-0.5 pb-2 pt-0.5"}>
      <View className={`min-h-12 flex-row items-center pl-3 pr-1 ${isSingleRow ? "flex-1" : "flex-none"}`}>
        <View accessible aria-live="polite" className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Typography variant="label" numberOfLines={2}>
            {title}
          </Typography>
          {hint !== undefined && (
            <Typography variant="detail" color="foregroundSecondary" numberOfLines={1}>
              {hint}
            </Typography>
          )}
        </View>
        {actions}
      </View>
      <View className={isSingleRow ? "w-80 max-w-[50%] pl-3" : "w-full px-3"}>{children}</View>
    </View>
  );
}
