import type { Href } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useNavigateBack } from "@/hooks/use-navigate-back";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

interface TitleBarProps extends PropsWithChildren {
  readonly title: string;
  /** Where Back leads when a link opened this screen directly. */
  readonly parentHref?: Href;
}

/** A back button and a title. `children` are actions at the end of the bar. */
export function TitleBar({ title, parentHref, children }: TitleBarProps) {
  const navigateBack = useNavigateBack(parentHref);
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton icon={ArrowLeft} label="Back" onPress={navigateBack} />
      <Typography variant="title" role="heading" numberOfLines={1} className="flex-1">
        {title}
      </Typography>
      {children}
    </View>
  );
}
