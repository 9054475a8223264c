import { z } from "zod";
import { BillingError, type BillingErrorCode } from "./billing-error";

/** The native module rejects with a StoreKit error case, or with "PLAY_" and a Play `BillingResponseCode`. */
const STORE_ERROR_CODES: Partial<Record<string, BillingErrorCode>> = {
  STOREKIT_USER_CANCELLED: "cancelled",
  STOREKIT_NETWORK_ERROR: "storeUnavailable",
  STOREKIT_NOT_AVAILABLE_IN_STOREFRONT: "storeUnavailable",
  STOREKIT_PRODUCT_UNAVAILABLE: "storeUnavailable",
  STOREKIT_PURCHASE_NOT_ALLOWED: "storeUnavailable",
  "PLAY_-2": "storeUnavailable", // FEATURE_NOT_SUPPORTED
  "PLAY_-1": "storeUnavailable", // SERVICE_DISCONNECTED
  PLAY_1: "cancelled", // USER_CANCELED
  PLAY_2: "storeUnavailable", // SERVICE_UNAVAILABLE
  PLAY_4: "storeUnavailable", // ITEM_UNAVAILABLE
  PLAY_12: "storeUnavailable", // NETWORK_ERROR
};
const PLAY_ITEM_ALREADY_OWNED = "PLAY_7";

const codedErrorSchema = z.object({ code: z.string() });

function getStoreErrorCode(error: unknown): string {
  return codedErrorSchema.safeParse(error).data?.code ?? "UNKNOWN";
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getStoreErrorCode(error) === PLAY_ITEM_ALREADY_OWNED;
}

export function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) throw error;
  const storeErrorCode = getStoreErrorCode(error);
  const message = `StoreBilling rejected with code ${storeErrorCode}: ${String(error)}`;
  throw new BillingError(STORE_ERROR_CODES[storeErrorCode] ?? "failed", message);
}
