import type { BillingOutcome } from "@/store/entitlement-store";
import type { Toast } from "@/store/notification-store";
import { STORE_ACCOUNT_NAME, STORE_NAME } from "./store-name";

export const PURCHASE_MESSAGES: Record<BillingOutcome, Toast> = {
  granted: { tone: "success", message: "You're all set. Editing and export are unlocked." },
  notGranted: {
    tone: "error",
    message: "The purchase wasn't confirmed. If you were charged, choose Restore purchases.",
  },
  cancelled: { tone: "info", message: "Purchase cancelled. You weren't charged." },
  pending: {
    tone: "warning",
    message: "Your payment is waiting for approval. Portline unlocks once it clears.",
  },
  offline: { tone: "warning", message: "Couldn't connect. Check that you're online and try again." },
  storeUnavailable: { tone: "error", message: `Couldn't reach ${STORE_NAME}. Try again in a moment.` },
  failed: { tone: "error", message: "The purchase didn't go through. Check your payment method and try again." },
};

export const RESTORE_MESSAGES: Record<BillingOutcome, Toast> = {
  ...PURCHASE_MESSAGES,
  granted: { tone: "success", message: "Your subscription is restored." },
  notGranted: { tone: "info", message: `Nothing to restore. This ${STORE_ACCOUNT_NAME} has no active subscription.` },
  cancelled: { tone: "info", message: "Restore cancelled." },
  failed: { tone: "error", message: `Couldn't restore. Check that you're signed in to ${STORE_NAME} and try again.` },
};
