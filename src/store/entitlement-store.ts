import { millisecondsInMinute } from "date-fns/constants";
import { withTimeout } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { grantsAccess } from "@/entitlement/access-policy";
import { type BillingErrorCode, getBillingErrorCode } from "@/entitlement/billing-error";
import { type AccessSnapshot, createEntitlementMonitor, STORE_TIMEOUT } from "@/entitlement/entitlement-monitor";
import type { Entitlement, EntitlementStorage, Offer } from "@/entitlement/types";
import type { BillingServices } from "@/services/billing-services";

/** An interval, unlike one 7-day timeout, also detects a changed clock and time that passed while the device slept. */
const CACHE_AGE_CHECK_INTERVAL = millisecondsInMinute;

export type OfferState =
  { readonly kind: "loading" } | { readonly kind: "unavailable" } | { readonly kind: "loaded"; readonly offer: Offer };

export type BillingOperation = "purchase" | "restore";

/** "notGranted" means that the store answered without an error and without a subscription. */
export type BillingOutcome = "granted" | "notGranted" | BillingErrorCode;

export interface EntitlementState extends AccessSnapshot {
  /** True once the cache has been read. */
  readonly isLoaded: boolean;
  readonly offerState: OfferState;
  readonly activeOperation: BillingOperation | undefined;
  /** True from a refused `requireAccess` call until `resolvePaywallRequest`. */
  readonly isPaywallRequested: boolean;
  /** Reads the cache, checks the status and subscribes to the refresh triggers. Returns the cleanup function. */
  readonly startStatusChecks: () => () => void;
  /** Checks the status and, for a user without access, loads the offer. */
  readonly refreshStatus: () => Promise<void>;
  /** Returns false and opens the Paywall when the user has no access. `resumeAction` then runs after a purchase. */
  readonly requireAccess: (resumeAction?: () => void) => boolean;
  /** Called once the Paywall has closed, so `resumeAction` may navigate. Without access the action is dropped. */
  readonly resolvePaywallRequest: () => void;
  readonly purchaseOffer: (offer: Offer) => Promise<BillingOutcome>;
  readonly restorePurchases: () => Promise<BillingOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

interface EntitlementDependencies {
  readonly services: BillingServices & { readonly keyValueStore: EntitlementStorage };
}

export function createEntitlementStore({ services }: EntitlementDependencies): EntitlementStore {
  const { entitlementService, networkService, addForegroundListener } = services;

  return createStore<EntitlementState>()((set, get) => {
    const monitor = createEntitlementMonitor(services, applySnapshot);
    let pendingResumeAction: (() => void) | undefined;
    let latestOfferRequestNumber = 0;

    async function loadOffer() {
      const requestNumber = ++latestOfferRequestNumber;
      if (get().offerState.kind === "unavailable") set({ offerState: { kind: "loading" } });
      const offers = await withTimeout(entitlementService.getOffers, STORE_TIMEOUT).catch(() => []);
      if (requestNumber < latestOfferRequestNumber) return;
      const offer = offers.find(({ trialPeriod }) => trialPeriod !== null) ?? offers[0];
      set({ offerState: offer ? { kind: "loaded", offer } : { kind: "unavailable" } });
    }

    function applySnapshot(snapshot: AccessSnapshot) {
      const hasLostAccess = get().hasAccess && !snapshot.hasAccess;
      set(snapshot);
      if (!hasLostAccess) return;
      // An offer that was loaded before the subscription began can include a trial that is now used.
      set({ offerState: { kind: "loading" } });
      void loadOffer();
    }

    async function refreshStatus() {
      await Promise.all([monitor.checkStatus(), get().hasAccess ? Promise.resolve() : loadOffer()]);
    }

    async function runOperation(
      activeOperation: BillingOperation,
      requestEntitlement: () => Promise<Entitlement>,
    ): Promise<BillingOutcome> {
      set({ activeOperation });
      try {
        // There is no timeout, because the user can take any time in the store's payment or sign-in dialog.
        const entitlement = await requestEntitlement();
        if (!grantsAccess(entitlement.status)) return "notGranted";
        monitor.recordPurchase(entitlement);
        return "granted";
      } catch (error) {
        return getBillingErrorCode(error);
      } finally {
        set({ activeOperation: undefined });
      }
    }

    return {
      ...monitor.getSnapshot(),
      isLoaded: false,
      offerState: { kind: "loading" },
      activeOperation: undefined,
      isPaywallRequested: false,
      refreshStatus,

      startStatusChecks() {
        const requestRefresh = () => void refreshStatus();
        requestRefresh();
        void monitor.loadCache().then(() => set({ isLoaded: true }));

        const intervalId = setInterval(monitor.checkCacheAge, CACHE_AGE_CHECK_INTERVAL);
        const listenerRemovers = [
          addForegroundListener(requestRefresh),
          networkService.addChangeListener(requestRefresh),
          entitlementService.addChangeListener(requestRefresh),
        ];
        return () => {
          clearInterval(intervalId);
          for (const removeListener of listenerRemovers) removeListener();
        };
      },

      requireAccess(resumeAction) {
        monitor.checkCacheAge();
        if (get().hasAccess) return true;
        pendingResumeAction = resumeAction;
        set({ isPaywallRequested: true });
        return false;
      },

      resolvePaywallRequest() {
        const resumeAction = pendingResumeAction;
        pendingResumeAction = undefined;
        set({ isPaywallRequested: false });
        if (get().hasAccess) resumeAction?.();
      },

      purchaseOffer: (offer) =>
        runOperation("purchase", offer.trialPeriod ? entitlementService.startTrial : entitlementService.subscribe),
      restorePurchases: () => runOperation("restore", entitlementService.restore),
    };
  });
}
