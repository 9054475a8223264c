import BadgeCheck from "lucide-react-native/icons/badge-check";
import Store from "lucide-react-native/icons/store";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { MessageRow, type MessageRowProps } from "@/components/MessageRow";
import { Pill } from "@/components/Pill";
import { Surface } from "@/components/Surface";
import { Typography } from "@/components/Typography";
import { OFFLINE_TRUST_DAY_COUNT } from "@/entitlement/access-policy";
import { formatPeriod } from "@/entitlement/period";
import type { Offer } from "@/entitlement/types";
import type { PaywallState, UnavailableReason } from "./paywall-state";
import { STORE_NAME } from "./store-name";
import { formatExpiry } from "./subscription-text";

const UNAVAILABLE_CARDS: Record<UnavailableReason, MessageRowProps> = {
  notVerified: {
    icon: WifiOff,
    title: "Subscription not verified",
    message: `Portline needs to reach ${STORE_NAME} once every ${OFFLINE_TRUST_DAY_COUNT} days. Go online to keep editing.`,
  },
  offline: { icon: WifiOff, title: "You're offline", message: "Go online to subscribe or restore a purchase." },
  storeUnavailable: {
    icon: Store,
    title: "Store unavailable",
    message: `Couldn't reach ${STORE_NAME}. Check that you're signed in, then try again.`,
  },
};

export function PlanCard({ paywallState }: { readonly paywallState: PaywallState }) {
  switch (paywallState.kind) {
    case "loading":
      return <SkeletonCard />;
    case "offer":
      return <OfferCard offer={paywallState.offer} />;
    case "unavailable":
      return <StatusCard tone="warning" {...UNAVAILABLE_CARDS[paywallState.reason]} />;
    case "subscribed": {
      const { entitlement } = paywallState;
      const title = entitlement.status === "trial" ? "Your free trial is active" : "You're subscribed";
      return <StatusCard icon={BadgeCheck} tone="success" title={title} message={formatExpiry(entitlement)} />;
    }
  }
}

function SkeletonCard() {
  return (
    <Surface aria-hidden className="min-h-20 justify-center gap-2.5 px-4">
      <View className="h-4 w-32 rounded-full bg-outline" />
      <View className="h-3 w-44 rounded-full bg-inputBackground" />
    </Surface>
  );
}

/** App Review requires the billed amount to be more prominent than the trial. */
function OfferCard({ offer: { formattedPrice, trialPeriod } }: { readonly offer: Offer }) {
  return (
    <View
      accessible
      className="min-h-20 justify-center gap-0.5 rounded-card border-2 border-accent bg-cardBackground px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Typography variant="heading">{formattedPrice} a year</Typography>
        {trialPeriod && <Pill tone="success" label={`${formatPeriod(trialPeriod)} free`} />}
      </View>
      <Typography variant="detail" color="foregroundSecondary">
        {trialPeriod ? "Yearly plan, billed after the trial" : "Yearly plan, billed today"}
      </Typography>
    </View>
  );
}

function StatusCard(props: MessageRowProps) {
  return (
    <Surface className="min-h-20 justify-center px-4 py-3">
      <MessageRow {...props} aria-live="polite" />
    </Surface>
  );
}
