import { delay } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { BillingError } from "@/entitlement/billing-error";
import { addPeriod } from "@/entitlement/period";
import type { Entitlement, EntitlementService, NetworkService, Offer, Period } from "@/entitlement/types";

const FORMATTED_PRICE = "$59.99";
const TRIAL_PERIOD: Period = { count: 14, unit: "day" };
const SUBSCRIPTION_PERIOD: Period = { count: 1, unit: "year" };

export interface BillingScript {
  /** "none" is an account that has never subscribed, and the only one that is eligible for the trial. */
  readonly subscription: "none" | "trial" | "active" | "lapsed";
  /** "refused" resolves with a lapsed entitlement. "pending", "cancelled" and "failed" reject. */
  readonly purchaseResult: "purchased" | "pending" | "cancelled" | "refused" | "failed";
  /** In milliseconds. */
  readonly responseDelay: number;
  readonly isStoreReachable: boolean;
  readonly isOnline: boolean;
}

export interface FakeBilling {
  readonly entitlementService: EntitlementService;
  readonly networkService: NetworkService;
  /** `setState` scripts the fake. A new `subscription` emits a store event, and a new `isOnline` a network event. */
  readonly billingScript: StoreApi<BillingScript>;
}

const DEFAULT_SCRIPT: BillingScript = {
  subscription: "trial",
  purchaseResult: "purchased",
  responseDelay: 0,
  isStoreReachable: true,
  isOnline: true,
};

function createEntitlement(subscription: BillingScript["subscription"]): Entitlement {
  const checkedAt = new Date().toISOString();
  if (subscription === "none" || subscription === "lapsed") return { status: "lapsed", expiresAt: null, checkedAt };
  const period = subscription === "trial" ? TRIAL_PERIOD : SUBSCRIPTION_PERIOD;
  return { status: subscription, expiresAt: addPeriod(Date.now(), period).toISOString(), checkedAt };
}

/** The scriptable store and network of development builds and tests. */
export function createFakeBilling(initialScript: Partial<BillingScript> = {}): FakeBilling {
  const billingScript = createStore<BillingScript>()(() => ({ ...DEFAULT_SCRIPT, ...initialScript }));

  /** Resolves with the script as it was at the time of the request, so a slow answer can be out of date. */
  async function simulateRequest(): Promise<BillingScript> {
    const script = billingScript.getState();
    if (!script.isOnline) throw new BillingError("offline", "billingScript.isOnline is false.");
    if (script.responseDelay > 0) await delay(script.responseDelay);
    if (!script.isStoreReachable)
      throw new BillingError("storeUnavailable", "billingScript.isStoreReachable is false.");
    return script;
  }

  async function getStatus(): Promise<Entitlement> {
    return createEntitlement((await simulateRequest()).subscription);
  }

  async function getOffers(): Promise<Offer[]> {
    const { subscription } = await simulateRequest();
    const regularOffer = { formattedPrice: FORMATTED_PRICE, trialPeriod: null };
    return subscription === "none" ? [regularOffer, { ...regularOffer, trialPeriod: TRIAL_PERIOD }] : [regularOffer];
  }

  async function purchaseSubscription(subscription: "trial" | "active"): Promise<Entitlement> {
    const { purchaseResult } = await simulateRequest();
    if (purchaseResult === "refused") return createEntitlement("lapsed");
    if (purchaseResult !== "purchased") {
      throw new BillingError(purchaseResult, `billingScript.purchaseResult is "${purchaseResult}".`);
    }
    billingScript.setState({ subscription });
    return createEntitlement(subscription);
  }

  function addFieldListener(field: keyof BillingScript, listener: () => void): () => void {
    return billingScript.subscribe((script, previousScript) => {
      if (script[field] !== previousScript[field]) listener();
    });
  }

  return {
    billingScript,
    entitlementService: {
      getStatus,
      getOffers,
      startTrial: () => purchaseSubscription("trial"),
      subscribe: () => purchaseSubscription("active"),
      restore: getStatus,
      openManagementPage: () => Promise.resolve(),
      addChangeListener: (listener) => addFieldListener("subscription", listener),
    },
    networkService: {
      getIsOnline: () => Promise.resolve(billingScript.getState().isOnline),
      addChangeListener: (listener) => addFieldListener("isOnline", listener),
    },
  };
}
