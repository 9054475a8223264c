import { noop } from "es-toolkit";
import { z } from "zod";
import { BillingError } from "./billing-error";
import { createJsonCache } from "./json-cache";
import { addPeriod } from "./period";
import type { StoreBillingModule, StorePurchase } from "./store-billing-module";
import { isAlreadyOwnedError, throwBillingError } from "./store-errors";
import { type PurchasableOffer, selectOffers } from "./store-offers";
import { deriveEntitlement, isCompletedPurchase, type TrialRecord } from "./store-purchases";
import type { Entitlement, EntitlementService, EntitlementStorage } from "./types";

/** The subscription's product ID in App Store Connect and in the Play Console. */
export const PRODUCT_ID = "portline_yearly";

const TRIAL_RECORD_KEY = "trialRecord";
const trialRecordSchema = z.object({ purchaseToken: z.string(), endsAt: z.number() });

interface StoreServiceDependencies {
  /** Null in a build that lacks the native module. */
  readonly billingModule: StoreBillingModule | null;
  readonly keyValueStore: EntitlementStorage;
  readonly getIsOnline: () => Promise<boolean>;
  readonly openManagementPage: () => Promise<void>;
}

/** The EntitlementService of release builds, on StoreKit 2 and Google Play Billing. */
export function createStoreEntitlementService(dependencies: StoreServiceDependencies): EntitlementService {
  const { billingModule, keyValueStore, getIsOnline, openManagementPage } = dependencies;
  const trialRecordCache = createJsonCache<TrialRecord>(keyValueStore, TRIAL_RECORD_KEY, trialRecordSchema);

  function requireModule(): StoreBillingModule {
    if (!billingModule) throw new BillingError("storeUnavailable", "The StoreBilling native module is not linked.");
    return billingModule;
  }

  async function requireNetwork() {
    if (!(await getIsOnline())) throw new BillingError("offline", "getIsOnline returned false.");
  }

  async function processPurchases(allPurchases: readonly StorePurchase[]): Promise<Entitlement> {
    const purchases = allPurchases.filter(({ productId }) => productId === PRODUCT_ID);
    for (const { purchaseToken, isAcknowledged } of purchases.filter(isCompletedPurchase)) {
      // Google Play refunds a purchase that stays unacknowledged for three days. The next check retries a failure.
      if (!isAcknowledged) requireModule().acknowledgePurchase(purchaseToken).catch(noop);
    }
    return deriveEntitlement(purchases, await trialRecordCache.readValue(), Date.now());
  }

  async function getStatus(): Promise<Entitlement> {
    const entitlement = await processPurchases(await requireModule().getPurchases());
    // Offline, the stores answer from their own cache, which can be stale or empty.
    await requireNetwork();
    return entitlement;
  }

  async function getOffers(): Promise<PurchasableOffer[]> {
    return selectOffers(await requireModule().getOffers(PRODUCT_ID));
  }

  async function purchaseOffer({ offerToken, trialPeriod }: PurchasableOffer): Promise<Entitlement> {
    const { outcome, purchases } = await requireModule().purchaseProduct(PRODUCT_ID, offerToken);
    if (outcome !== "completed") throw new BillingError(outcome, `purchaseProduct returned outcome "${outcome}".`);

    const purchase = purchases.find(isCompletedPurchase);
    if (purchase && trialPeriod) {
      const endsAt = addPeriod(purchase.purchasedAt, trialPeriod).getTime();
      await trialRecordCache.writeValue({ purchaseToken: purchase.purchaseToken, endsAt });
    }
    // A second query could fail or lag, which would report a paid purchase as failed.
    return processPurchases(purchases);
  }

  async function purchaseSubscription({ hasTrial }: { readonly hasTrial: boolean }): Promise<Entitlement> {
    await requireNetwork();
    const offer = (await getOffers()).find(({ trialPeriod }) => (trialPeriod !== null) === hasTrial);
    if (!offer) throw new BillingError("failed", `${PRODUCT_ID} has no offer with hasTrial=${String(hasTrial)}.`);

    const entitlement = await purchaseOffer(offer).catch((error: unknown) => {
      if (isAlreadyOwnedError(error)) return getStatus();
      throw error;
    });
    if (entitlement.hasPendingPurchase) throw new BillingError("pending", `The purchase of ${PRODUCT_ID} is pending.`);
    return entitlement;
  }

  async function restorePurchases(): Promise<Entitlement> {
    await requireNetwork();
    await requireModule().syncPurchases();
    return getStatus();
  }

  return {
    getStatus: () => getStatus().catch(throwBillingError),
    getOffers: () => getOffers().catch(throwBillingError),
    startTrial: () => purchaseSubscription({ hasTrial: true }).catch(throwBillingError),
    subscribe: () => purchaseSubscription({ hasTrial: false }).catch(throwBillingError),
    restore: () => restorePurchases().catch(throwBillingError),
    openManagementPage: () => openManagementPage().catch(throwBillingError),
    addChangeListener(listener) {
      const subscription = billingModule?.addListener("onPurchasesChanged", listener);
      return () => subscription?.remove();
    },
  };
}
