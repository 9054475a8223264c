import { millisecondsInDay } from "date-fns/constants";
import type { Entitlement, EntitlementStatus } from "./types";

export const OFFLINE_TRUST_DAY_COUNT = 7;

const MAX_CACHE_AGE = OFFLINE_TRUST_DAY_COUNT * millisecondsInDay;
/** A `checkedAt` further in the future means that the clock was set back, which must not extend MAX_CACHE_AGE. */
const MAX_CLOCK_SKEW = millisecondsInDay;

/** The state of the latest status check. "failed" includes a timeout. */
export type CheckState = "checking" | "verified" | "offline" | "failed";

export function grantsAccess(status: EntitlementStatus): boolean {
  return status === "trial" || status === "active";
}

/** `now` and the result are in milliseconds. */
export function getCacheAge(cache: Entitlement, now: number): number {
  return now - Date.parse(cache.checkedAt);
}

export function isCacheTrusted(cache: Entitlement, now: number): boolean {
  const cacheAge = getCacheAge(cache, now);
  return cacheAge >= -MAX_CLOCK_SKEW && cacheAge <= MAX_CACHE_AGE;
}

export function getEffectiveStatus(
  cache: Entitlement | undefined,
  now: number,
  checkState: CheckState,
): EntitlementStatus {
  if (!cache) return "unknown";
  // Start-up and editing never wait for the store.
  if (checkState === "checking") return cache.status;
  return isCacheTrusted(cache, now) ? cache.status : "unknown";
}
