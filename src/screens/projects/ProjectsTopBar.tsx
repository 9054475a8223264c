import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppMark } from "@/components/AppMark";
import { IconButton } from "@/components/IconButton";
import { Typography } from "@/components/Typography";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { SubscriptionBadge } from "@/screens/paywall/SubscriptionBadge";

/** On a narrower screen the app's name would truncate the subscription badge. */
const MIN_WIDTH_WITH_APP_NAME = 360;

/** `children` are actions at the end of the bar. */
export function ProjectsTopBar({ children }: PropsWithChildren) {
  const router = useRouter();
  const { width, screenPadding } = useScreenLayout();
  return (
    <View className="flex-row items-center gap-3 py-2" style={{ paddingHorizontal: screenPadding }}>
      <AppMark size={34} />
      {width >= MIN_WIDTH_WITH_APP_NAME && <Typography variant="heading">Portline</Typography>}
      <View className="flex-1 flex-row justify-end">
        <SubscriptionBadge />
      </View>
      <IconButton icon={Settings} label="Settings" variant="filled" onPress={() => router.navigate("/settings")} />
      {children}
    </View>
  );
}
