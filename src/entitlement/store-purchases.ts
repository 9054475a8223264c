import type { StorePurchase } from "./store-billing-module";
import type { Entitlement } from "./types";

/** Google Play tells a client neither that a purchase is a trial nor when it ends, so the app records both. */
export interface TrialRecord {
  readonly purchaseToken: string;
  /** Unix milliseconds. */
  readonly endsAt: number;
}

/** `expiresAt` is not compared with the clock: the stores also list a subscription during its grace period. */
export function isCompletedPurchase({ state, isVerified }: StorePurchase): boolean {
  return state === "purchased" && isVerified !== false;
}

export function deriveEntitlement(
  purchases: readonly StorePurchase[],
  trialRecord: TrialRecord | undefined,
  now: number,
): Entitlement {
  const checkedAt = new Date(now).toISOString();
  const purchase = purchases.find(isCompletedPurchase);
  if (!purchase) {
    const hasPendingPurchase = purchases.some(({ state }) => state === "pending");
    return { status: "lapsed", expiresAt: null, checkedAt, hasPendingPurchase };
  }
  if (purchase.isTrial === null && trialRecord?.purchaseToken === purchase.purchaseToken && now < trialRecord.endsAt) {
    return {
      status: "trial",
      expiresAt: new Date(trialRecord.endsAt).toISOString(),
      checkedAt,
      isExpiryEstimated: true,
    };
  }
  const expiresAt = purchase.expiresAt === null ? null : new Date(purchase.expiresAt).toISOString();
  return { status: purchase.isTrial ? "trial" : "active", expiresAt, checkedAt };
}
