import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { ActivityIndicator, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { ScreenFrame } from "@/components/ScreenFrame";
import { Typography } from "@/components/Typography";
import { useNavigateBack } from "@/hooks/use-navigate-back";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { colors } from "@/theme/tokens";

/** An outline of the Editor's header above a spinner. */
export function LoadingScreen() {
  const { isTablet } = useScreenLayout();
  const navigateBack = useNavigateBack();
  return (
    <ScreenFrame>
      <View className={`flex-row items-center ${isTablet ? "gap-3 p-3" : "gap-1 p-1"}`}>
        <IconButton icon={ArrowLeft} label="Back" onPress={navigateBack} />
        <View className="gap-2">
          <View className="h-4 w-32 rounded-full bg-outline" />
          <View className="h-2.5 w-14 rounded-full bg-inputBackground" />
        </View>
      </View>
      <View accessible aria-busy className="flex-1 items-center justify-center gap-3">
        <ActivityIndicator size="large" color={colors.accentForeground} />
        <Typography color="foregroundSecondary">Opening project…</Typography>
      </View>
    </ScreenFrame>
  );
}
