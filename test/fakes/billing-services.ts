import { type BillingScript, createFakeBilling } from "../../dev/billing/fake-billing";

/** Starts online and in a trial. `billingScript.setState` changes the script later. */
export function createFakeBillingServices(initialScript: Partial<BillingScript> = {}) {
  const foregroundListeners = new Set<() => void>();
  return {
    ...createFakeBilling(initialScript),
    addForegroundListener(listener: () => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    emitForegroundEvent() {
      for (const listener of foregroundListeners) listener();
    },
  };
}
