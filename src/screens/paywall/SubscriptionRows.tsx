import { useRouter } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import ExternalLink from "lucide-react-native/icons/external-link";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { ActivityIndicator } from "react-native";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { useEntitlementStore, useNotificationStore } from "@/store/AppStoresProvider";
import { colors } from "@/theme/tokens";
import { RESTORE_MESSAGES } from "./outcome-messages";
import { getStatusPill } from "./status-pill";
import { useOpenManagementPage } from "./use-open-management-page";

/** The rows of the Subscription group in Settings. They go inside a ListGroup. */
export function SubscriptionRows() {
  const router = useRouter();
  const pill = useEntitlementStore(getStatusPill);
  const activeOperation = useEntitlementStore((state) => state.activeOperation);
  const restorePurchases = useEntitlementStore((state) => state.restorePurchases);
  const showToast = useNotificationStore((state) => state.showToast);
  const openManagementPage = useOpenManagementPage();

  return (
    <>
      <ListRow
        icon={BadgeCheck}
        label="Your plan"
        accessory={pill && <Pill {...pill} />}
        accessoryLabel={pill?.label}
        onPress={() => router.navigate("/paywall")}
      />
      {/* A lapsed user needs this row too: the store's page is where a declined card is replaced. */}
      <ListRow
        icon={CreditCard}
        label="Manage subscription"
        accessory={<ExternalLink size={18} color={colors.foregroundTertiary} />}
        onPress={openManagementPage}
      />
      <ListRow
        icon={RefreshCw}
        label="Restore purchases"
        accessory={activeOperation === "restore" ? <ActivityIndicator color={colors.accentForeground} /> : null}
        isDisabled={activeOperation !== undefined}
        onPress={() => void restorePurchases().then((outcome) => showToast(RESTORE_MESSAGES[outcome]))}
      />
    </>
  );
}
