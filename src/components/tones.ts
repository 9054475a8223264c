import type { NotificationTone } from "@/store/notification-store";
import type { ColorName } from "@/theme/tokens";

export type Tone = NotificationTone;

/** Foreground color and matching translucent background. */
export const TONE_STYLES: Record<Tone, { color: ColorName; backgroundClass: string }> = {
  info: { color: "accentForeground", backgroundClass: "bg-accent/20" },
  success: { color: "statusSuccess", backgroundClass: "bg-statusSuccess/15" },
  warning: { color: "statusWarning", backgroundClass: "bg-statusWarning/15" },
  error: { color: "statusError", backgroundClass: "bg-statusError/15" },
};
