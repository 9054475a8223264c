import { createStore } from "zustand/vanilla";
import { addForegroundListener, type BillingServices } from "@/services/billing-services";
import { type BillingScript, createFakeBilling, type FakeBilling } from "./fake-billing";

declare global {
  /** A browser test sets this before the page loads. */
  var initialBillingScript: Partial<BillingScript> | undefined;
  /** Scripts the running fake from a browser test or a debugger console. */
  var billingScript: FakeBilling["billingScript"] | undefined;
}

export const fakeBilling = createFakeBilling(globalThis.initialBillingScript);
export const controlPanelStore = createStore(() => ({ isOpen: false }));

export function createDevBillingServices(): BillingServices {
  globalThis.billingScript = fakeBilling.billingScript;
  return {
    entitlementService: {
      ...fakeBilling.entitlementService,
      // The control panel is the fake store's management page, so it needs no button of its own.
      openManagementPage() {
        controlPanelStore.setState({ isOpen: true });
        return Promise.resolve();
      },
    },
    networkService: fakeBilling.networkService,
    addForegroundListener,
  };
}
