import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useEntranceProgress } from "@/hooks/use-entrance-progress";
import { useNotificationStore } from "@/store/AppStoresProvider";
import type { DialogRequest, Toast } from "@/store/notification-store";
import { colors, overlayShadow } from "@/theme/tokens";
import { ActionButton } from "./ActionButton";
import { IconTile } from "./IconTile";
import { ModalDialog } from "./ModalDialog";
import { TONE_ICONS } from "./tone-icons";
import { TONE_STYLES } from "./tones";
import { Typography } from "./Typography";

const MIN_TOAST_DURATION = 3000;
const TOAST_DURATION_PER_CHARACTER = 60;
const TOAST_ENTRANCE_DISTANCE = 16;

/** Shows the notification store's dialog and toast above every screen. */
export function NotificationHost() {
  const dialog = useNotificationStore((state) => state.dialog);
  const toast = useNotificationStore((state) => state.toast);
  return (
    <>
      {dialog && <DialogView dialog={dialog} />}
      {toast && <ToastView toast={toast} />}
    </>
  );
}

function DialogView({ dialog: { title, message, tone = "info", actions } }: { readonly dialog: DialogRequest }) {
  const dismissDialog = useNotificationStore((state) => state.dismissDialog);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalDialog label={title} onDismiss={dismissDialog}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={TONE_ICONS[tone]} tone={tone} />
        <Typography variant="heading" role="heading" className="flex-1">
          {title}
        </Typography>
      </View>
      <Typography color="foregroundSecondary">{message}</Typography>
      <View className="gap-2">
        {actions.map(({ label, variant, onPress }, index) => (
          <ActionButton
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? "primary" : "secondary")}
            onPress={() => {
              dismissDialog();
              onPress?.();
            }}
          />
        ))}
      </View>
    </ModalDialog>
  );
}

/** Touches pass through a toast, so it never blocks the header beneath it. */
function ToastView({ toast }: { readonly toast: Toast }) {
  const dismissToast = useNotificationStore((state) => state.dismissToast);
  const { top, left, right } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * TOAST_ENTRANCE_DISTANCE }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = Math.max(MIN_TOAST_DURATION, toast.message.length * TOAST_DURATION_PER_CHARACTER);
    const timeoutId = setTimeout(dismissToast, duration);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  const Icon = TONE_ICONS[toast.tone];
  return (
    <Animated.View pointerEvents="none" style={[{ position: "absolute", top, left, right }, entranceStyle]}>
      <View className="items-center px-3 pt-1">
        <View
          testID="toast"
          className="min-h-[52px] w-full max-w-[420px] flex-row items-center gap-3 rounded-card border border-outlineStrong bg-inputBackground px-4 py-3"
          style={{ boxShadow: overlayShadow }}
        >
          <Icon size={20} color={colors[TONE_STYLES[toast.tone].color]} />
          <Typography variant="label" className="flex-1">
            {toast.message}
          </Typography>
        </View>
      </View>
    </Animated.View>
  );
}
