import { z } from "zod";
import { createJsonCache } from "./json-cache";
import { type Entitlement, ENTITLEMENT_STATUSES, type EntitlementStorage } from "./types";

export const ENTITLEMENT_CACHE_KEY = "entitlement";

const entitlementSchema = z.object({
  status: z.enum(ENTITLEMENT_STATUSES),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
  isExpiryEstimated: z.boolean().optional(),
  hasPendingPurchase: z.boolean().optional(),
});

export function createEntitlementCache(storage: EntitlementStorage) {
  return createJsonCache<Entitlement>(storage, ENTITLEMENT_CACHE_KEY, entitlementSchema);
}
