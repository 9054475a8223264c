export const ENTITLEMENT_STATUSES = ["trial", "active", "lapsed", "unknown"] as const;

/** "lapsed" means that the store lists no current subscription, which includes a user who never had one. */
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

/** Timestamps are ISO 8601 strings. */
export interface Entitlement {
  readonly status: EntitlementStatus;
  /** For display only: it is in the past during a grace period, and null when the store gives no date. */
  readonly expiresAt: string | null;
  readonly checkedAt: string;
  /** True when `expiresAt` was computed from the trial length instead of reported by the store. */
  readonly isExpiryEstimated?: boolean;
  /** True when a purchase awaits payment or approval. It grants no access. */
  readonly hasPendingPurchase?: boolean;
}

export interface Period {
  readonly count: number;
  readonly unit: "day" | "month" | "year";
}

/** A way to buy the yearly subscription that the user is eligible for. */
export interface Offer {
  /** The yearly price, formatted by the store in the user's currency. */
  readonly formattedPrice: string;
  readonly trialPeriod: Period | null;
}

/** Every promise rejects with a BillingError. */
export interface EntitlementService {
  readonly getStatus: () => Promise<Entitlement>;
  readonly getOffers: () => Promise<readonly Offer[]>;
  readonly startTrial: () => Promise<Entitlement>;
  readonly subscribe: () => Promise<Entitlement>;
  readonly restore: () => Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  readonly openManagementPage: () => Promise<void>;
  /** `listener` runs on a store event, such as a renewal or an approved payment. Returns a function that removes it. */
  readonly addChangeListener: (listener: () => void) => () => void;
}

export interface NetworkService {
  readonly getIsOnline: () => Promise<boolean>;
  /** `listener` runs when the device goes online or offline. Returns a function that removes it. */
  readonly addChangeListener: (listener: () => void) => () => void;
}

export interface EntitlementStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
}
