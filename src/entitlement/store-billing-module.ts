/** The interface of the native module in modules/store-billing. It reports store data and makes no decisions. */
export interface StoreBillingModule {
  /** Resolves with an empty list when the store does not know `productId`. */
  getOffers(productId: string): Promise<StoreOffer[]>;
  purchaseProduct(productId: string, offerToken: string): Promise<StorePurchaseResult>;
  /** Lists current subscriptions, including those in a grace period. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Can prompt for sign-in, so only a restore calls it. */
  syncPurchases(): Promise<void>;
  addListener(eventName: "onPurchasesChanged", listener: () => void): { remove(): void };
}

interface StorePricingPhase {
  readonly formattedPrice: string;
  readonly isFree: boolean;
  /** The length of one billing cycle as an ISO 8601 period, such as "P2W". */
  readonly isoPeriod: string;
  /** 0 for the phase that repeats until cancellation. */
  readonly cycleCount: number;
}

export interface StoreOffer {
  /** Empty on iOS, where the store applies the introductory offer itself. */
  readonly offerToken: string;
  readonly isEligible: boolean;
  /** In billing order. The last phase is the regular price. */
  readonly phases: readonly StorePricingPhase[];
}

/** Times are Unix milliseconds. Google Play reports null for the last three fields. */
export interface StorePurchase {
  readonly productId: string;
  readonly purchaseToken: string;
  readonly state: "purchased" | "pending" | "unspecified";
  readonly purchasedAt: number;
  readonly isAcknowledged: boolean;
  readonly isVerified: boolean | null;
  readonly expiresAt: number | null;
  readonly isTrial: boolean | null;
}

export interface StorePurchaseResult {
  /** Google Play reports a pending payment as "completed", with a purchase whose `state` is "pending". */
  readonly outcome: "completed" | "pending" | "cancelled";
  readonly purchases: readonly StorePurchase[];
}
