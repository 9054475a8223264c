import { useRouter } from "expo-router";
import { Pressable } from "react-native";
import { Pill } from "@/components/Pill";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { getStatusPill } from "./status-pill";
import { formatTrialLabel } from "./subscription-text";

/** Opens the Paywall. A paying subscriber sees no badge. */
export function SubscriptionBadge() {
  const router = useRouter();
  const pill = useEntitlementStore((state) => (state.status === "active" ? undefined : getStatusPill(state)));
  const trialLabel = useEntitlementStore(({ status, entitlement }) =>
    status === "trial" && entitlement ? formatTrialLabel(entitlement) : undefined,
  );
  if (!pill) return null;

  const label = trialLabel ?? pill.label;
  return (
    <Pressable
      role="button"
      aria-label={`Subscription: ${label}`}
      onPress={() => router.navigate("/paywall")}
      className="min-h-11 min-w-11 shrink flex-row items-center active:opacity-70"
    >
      <Pill label={label} tone={pill.tone} />
    </Pressable>
  );
}
