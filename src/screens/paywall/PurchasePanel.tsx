import { noop } from "es-toolkit";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { TONE_ICONS } from "@/components/tone-icons";
import type { Offer } from "@/entitlement/types";
import { useAppStores, useEntitlementStore } from "@/store/AppStoresProvider";
import { PURCHASE_MESSAGES, RESTORE_MESSAGES } from "./outcome-messages";
import { getPaywallState, type PaywallState } from "./paywall-state";
import { PlanCard } from "./PlanCard";
import { STORE_NAME } from "./store-name";
import { useOpenManagementPage } from "./use-open-management-page";
import { usePaywallNotice } from "./use-paywall-notice";

interface PurchasePanelProps {
  readonly paywallState: PaywallState;
  readonly onClose: () => void;
}

function getPurchaseLabel(offer: Offer, isPurchasing: boolean): string {
  if (isPurchasing) return "Waiting for the store…";
  return offer.trialPeriod ? "Start trial" : "Subscribe";
}

export function PurchasePanel({ paywallState, onClose }: PurchasePanelProps) {
  const activeOperation = useEntitlementStore((state) => state.activeOperation);
  const { entitlement, notifications } = useAppStores();
  const { purchaseOffer, restorePurchases, refreshStatus } = entitlement.getState();
  const openManagementPage = useOpenManagementPage();
  const { notice, showOutcome } = usePaywallNotice(paywallState);

  async function retryConnection() {
    await refreshStatus();
    // Offline, the check ends at once and would otherwise change nothing on the screen.
    if (getPaywallState(entitlement.getState()).kind === "unavailable") {
      notifications.getState().showToast({ tone: "warning", message: `Still can't reach ${STORE_NAME}.` });
    }
  }

  return (
    <View className="gap-3">
      {notice && <Notice icon={TONE_ICONS[notice.tone]} {...notice} />}
      <PlanCard paywallState={paywallState} />
      <View className="gap-1">
        {paywallState.kind === "loading" && (
          <ActionButton label="Checking the store…" variant="secondary" isBusy onPress={noop} />
        )}
        {paywallState.kind === "unavailable" && (
          <ActionButton label="Try again" onPress={() => void retryConnection()} />
        )}
        {paywallState.kind === "offer" && (
          <ActionButton
            label={getPurchaseLabel(paywallState.offer, activeOperation === "purchase")}
            isBusy={activeOperation === "purchase"}
            isDisabled={activeOperation === "restore"}
            onPress={() =>
              void purchaseOffer(paywallState.offer).then((outcome) => showOutcome(PURCHASE_MESSAGES[outcome]))
            }
          />
        )}
        {paywallState.kind === "subscribed" ? (
          <>
            <ActionButton label="Done" onPress={onClose} />
            <ActionButton label="Manage subscription" variant="text" onPress={openManagementPage} />
          </>
        ) : (
          <ActionButton
            label="Restore purchases"
            variant="text"
            isBusy={activeOperation === "restore"}
            isDisabled={activeOperation === "purchase"}
            onPress={() => void restorePurchases().then((outcome) => showOutcome(RESTORE_MESSAGES[outcome]))}
          />
        )}
      </View>
    </View>
  );
}
