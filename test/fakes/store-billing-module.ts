import type { StoreOffer, StorePurchase } from "@/entitlement/store-billing-module";
import { PRODUCT_ID } from "@/entitlement/store-entitlement-service";

export const YEARLY_PHASE = { formattedPrice: "49,99 €", isFree: false, isoPeriod: "P1Y", cycleCount: 0 };
export const FREE_PHASE = { formattedPrice: "0,00 €", isFree: true, isoPeriod: "P1W", cycleCount: 1 };

export function buildStoreOffer(overrides: Partial<StoreOffer> = {}): StoreOffer {
  return { offerToken: "regular-offer", isEligible: true, phases: [YEARLY_PHASE], ...overrides };
}

export function buildPlayPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: PRODUCT_ID,
    purchaseToken: "purchase-1",
    state: "purchased",
    purchasedAt: Date.now(),
    isAcknowledged: true,
    isVerified: null,
    expiresAt: null,
    isTrial: null,
    ...overrides,
  };
}

export function buildApplePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return buildPlayPurchase({ isVerified: true, isTrial: false, ...overrides });
}

/** The native module for an account that has no purchase and is eligible for a 7-day trial. */
export function createMockBillingModule() {
  const trialOffer = buildStoreOffer({ offerToken: "trial-offer", phases: [FREE_PHASE, YEARLY_PHASE] });
  return {
    getOffers: jest.fn(async () => [buildStoreOffer(), trialOffer]),
    purchaseProduct: jest.fn(async () => ({
      outcome: "completed",
      purchases: [buildPlayPurchase({ isAcknowledged: false })],
    })),
    getPurchases: jest.fn(async () => []),
    acknowledgePurchase: jest.fn(async () => undefined),
    syncPurchases: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}
