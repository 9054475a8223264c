import { millisecondsInDay } from "date-fns/constants";
import { createEntitlementCache } from "@/entitlement/entitlement-cache";
import type { Entitlement, EntitlementStatus } from "@/entitlement/types";
import type { BillingScript } from "../dev/billing/fake-billing";
import { createFakeBillingServices } from "./fakes/billing-services";
import { createFakeKeyValueStore } from "./fakes/storage-services";

/** `ageInDays` is the time since `checkedAt`. */
export function buildEntitlement(status: EntitlementStatus, { ageInDays = 0, ...overrides } = {}): Entitlement {
  const checkedAt = new Date(Date.now() - ageInDays * millisecondsInDay).toISOString();
  return { status, expiresAt: null, checkedAt, ...overrides };
}

/** Billing fakes and a key-value store in which an earlier launch cached `entitlement`. */
export async function createServicesWithCache(entitlement: Entitlement, script: Partial<BillingScript> = {}) {
  const keyValueStore = createFakeKeyValueStore();
  await createEntitlementCache(keyValueStore).writeValue(entitlement);
  return { ...createFakeBillingServices(script), keyValueStore };
}
