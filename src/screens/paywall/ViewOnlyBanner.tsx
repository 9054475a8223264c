import Eye from "lucide-react-native/icons/eye";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { Pressable, View } from "react-native";
import { TONE_STYLES } from "@/components/tones";
import { Typography } from "@/components/Typography";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { colors } from "@/theme/tokens";
import { getViewOnlyReason } from "./paywall-state";

const BANNER_CONTENTS = {
  trialAvailable: { Icon: Eye, message: "View only. Try editing for free.", actionLabel: "See offer" },
  lapsed: { Icon: Eye, message: "View only. No subscription.", actionLabel: "Subscribe" },
  notVerified: { Icon: WifiOff, message: "View only. Subscription not verified.", actionLabel: "Verify" },
};

/** Renders nothing for a user with access. */
export function ViewOnlyBanner({ className = "" }: { readonly className?: string }) {
  const reason = useEntitlementStore(getViewOnlyReason);
  const requireAccess = useEntitlementStore((state) => state.requireAccess);
  if (!reason) return null;

  const { Icon, message, actionLabel } = BANNER_CONTENTS[reason];
  const { color, backgroundClass } = TONE_STYLES.warning;
  return (
    <Pressable
      role="button"
      aria-label={`${message} ${actionLabel}`}
      onPress={() => requireAccess()}
      className={`min-h-11 flex-row items-center gap-2 px-4 py-1.5 active:opacity-70 ${backgroundClass} ${className}`}
    >
      <View>
        <Icon size={18} color={colors[color]} />
      </View>
      <Typography variant="detail" className="flex-1">
        {message}
      </Typography>
      <Typography variant="label" color={color}>
        {actionLabel}
      </Typography>
    </Pressable>
  );
}
