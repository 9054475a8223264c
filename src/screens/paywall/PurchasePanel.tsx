import { noop } from "es-toolkit";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { TONE_ICONS } from "@/components/tone-icons";
import type { Offer } from "@/entitlement/types";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { PURCHASE_MESSAGES, RESTORE_MESSAGES } from "./outcome-messages";
import type { PaywallState } from "./paywall-state";
import { PlanCard } from "./PlanCard";
import { STORE_NAME } from "./store-name";
import { useOpenManagementPage } from "./use-open-management-page";
import { usePaywallNotice } from "./use-paywall-notice";

interface PurchasePanelProps {
  readonly paywallState: PaywallState;
  readonly onClose: () => void;
}

function getPurchaseLabel(offer: Offer, isPurchasing: boolean): string {
  if (isPurchasing) return `Waiting for ${STORE_NAME}…`;
  return offer.trialPeriod ? "Start trial" : "Subscribe";
}

export function PurchasePanel({ paywallState, onClose }: PurchasePanelProps) {
  const activeOperation = useEntitlementStore((state) => state.activeOperation);
  const purchaseOffer = useEntitlementStore((state) => state.purchaseOffer);
  const restorePurchases = useEntitlementStore((state) => state.restorePurchases);
  const refreshStatus = useEntitlementStore((state) => state.refreshStatus);
  const openManagementPage = useOpenManagementPage();
  const { notice, showOutcome } = usePaywallNotice(paywallState);

  return (
    <View className="gap-3">
      {notice && <Notice icon={TONE_ICONS[notice.tone]} {...notice} />}
      <PlanCard paywallState={paywallState} />
      <View className="gap-1">
        {paywallState.kind === "loading" && (
          <ActionButton label={`Contacting ${STORE_NAME}…`} variant="secondary" isBusy onPress={noop} />
        )}
        {paywallState.kind === "unavailable" && <ActionButton label="Try again" onPress={() => void refreshStatus()} />}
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
