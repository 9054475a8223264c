import { useNavigation } from "expo-router";
import { useState } from "react";
import { useEntitlementStore, useNotificationStore } from "@/store/AppStoresProvider";
import type { Toast } from "@/store/notification-store";
import { PURCHASE_MESSAGES } from "./outcome-messages";
import type { PaywallState } from "./paywall-state";

const LAPSED_MESSAGE: Toast = {
  tone: "info",
  message: "You have no active subscription. Subscribe to edit and export your projects.",
};

/** Chooses the message above the plan card. `showOutcome` reports the end of a purchase or restore. */
export function usePaywallNotice(paywallState: PaywallState) {
  const navigation = useNavigation();
  const showToast = useNotificationStore((state) => state.showToast);
  const hasPendingPurchase = useEntitlementStore((state) => state.entitlement?.hasPendingPurchase);
  const isLapsed = useEntitlementStore((state) => state.status === "lapsed");
  const isBusy = useEntitlementStore((state) => state.activeOperation !== undefined);
  const [outcomeMessage, setOutcomeMessage] = useState<Toast>();

  function showOutcome(outcome: Toast) {
    // A success can close the Paywall, and the user can close it before the store answers.
    if (outcome.tone === "success" || !navigation.isFocused()) showToast(outcome);
    else setOutcomeMessage(outcome);
  }

  function getNotice(): Toast | undefined {
    if (paywallState.kind === "subscribed") return undefined;
    if (outcomeMessage && !isBusy) return outcomeMessage;
    if (hasPendingPurchase) return PURCHASE_MESSAGES.pending;
    return isLapsed && paywallState.kind === "offer" && !paywallState.offer.trialPeriod ? LAPSED_MESSAGE : undefined;
  }

  return { notice: getNotice(), showOutcome };
}
