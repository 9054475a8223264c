import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { RobotoCondensed_400Regular } from "@expo-google-fonts/roboto-condensed/400Regular";
import { RobotoCondensed_700Bold } from "@expo-google-fonts/roboto-condensed/700Bold";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { NotificationHost } from "@/components/NotificationHost";
import { PaywallHost } from "@/screens/paywall/PaywallHost";
import {
  AppStoresProvider,
  useEntitlementStore,
  useNotificationStore,
  useSettingsStore,
} from "@/store/AppStoresProvider";
import { colors, fontFamilies } from "@/theme/tokens";
import { RenderErrorBoundary } from "./RenderErrorBoundary";
import { NO_BACK_SWIPE_OPTIONS, STACK_OPTIONS } from "./stack-options";

const FONT_ASSETS = {
  [fontFamilies.interfaceRegular]: Inter_400Regular,
  [fontFamilies.interfaceSemibold]: Inter_600SemiBold,
  [fontFamilies.interfaceBold]: Inter_700Bold,
  [fontFamilies.sheetRegular]: RobotoCondensed_400Regular,
  [fontFamilies.sheetBold]: RobotoCondensed_700Bold,
};

export function AppShell() {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      {/* The stores are outside the error boundary, so unsaved edits outlive a render error. */}
      <AppStoresProvider>
        <AppNavigator />
      </AppStoresProvider>
    </GestureHandlerRootView>
  );
}

function AppNavigator() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useSettingsStore((state) => state.isLoaded);
  const isEntitlementLoaded = useEntitlementStore((state) => state.isLoaded);
  const hasDialog = useNotificationStore((state) => state.dialog !== undefined);
  const isReady = (areFontsLoaded || fontError !== null) && areSettingsLoaded && isEntitlementLoaded;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RenderErrorBoundary>
      <View aria-hidden={hasDialog} collapsable={false} className="flex-1">
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="index" />
          <Stack.Screen name="project/[projectId]" options={NO_BACK_SWIPE_OPTIONS} />
          {/* A native modal presentation would cover NotificationHost. */}
          <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
        </Stack>
      </View>
      <PaywallHost />
      <NotificationHost />
    </RenderErrorBoundary>
  );
}
