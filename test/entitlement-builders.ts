import { millisecondsInDay } from "date-fns/constants";
import type { Entitlement, EntitlementStatus } from "@/entitlement/types";

/** `ageInDays` is the time since `checkedAt`. */
export function buildEntitlement(status: EntitlementStatus, { ageInDays = 0, ...overrides } = {}): Entitlement {
  const checkedAt = new Date(Date.now() - ageInDays * millisecondsInDay).toISOString();
  return { status, expiresAt: null, checkedAt, ...overrides };
}
