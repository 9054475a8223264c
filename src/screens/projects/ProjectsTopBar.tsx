import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppMark } from "@/components/AppMark";
import { IconButton } from "@/components/IconButton";
import { Typography } from "@/components/Typography";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { SubscriptionBadge } from "@/screens/paywall/SubscriptionBadge";

/** `children` are actions at the end of the bar. */
export function ProjectsTopBar({ children }: PropsWithChildren) {
  const router = useRouter();
  const { isNarrow, screenPadding } = useScreenLayout();
  return (
    <View className="min-h-16 flex-row items-center gap-3 py-1.5" style={{ paddingHorizontal: screenPadding }}>
      <AppMark size={34} />
      {!isNarrow && <Typography variant="heading">Portline</Typography>}
      <View className="flex-1 flex-row justify-end">
        <SubscriptionBadge />
      </View>
      <IconButton icon={Settings} label="Settings" variant="filled" onPress={() => router.navigate("/settings")} />
      {children}
    </View>
  );
}
