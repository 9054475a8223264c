import { grantsAccess, isCacheTrusted } from "@/entitlement/access-policy";
import type { Entitlement, Offer } from "@/entitlement/types";
import type { EntitlementState } from "@/store/entitlement-store";

/** "notVerified" is a subscriber whose cached status has expired. */
export type UnavailableReason = "notVerified" | "offline" | "storeUnavailable";

export type PaywallState =
  | { readonly kind: "loading" }
  | { readonly kind: "offer"; readonly offer: Offer }
  | { readonly kind: "subscribed"; readonly entitlement: Entitlement }
  | { readonly kind: "unavailable"; readonly reason: UnavailableReason };

export type ViewOnlyReason = "trialAvailable" | "lapsed" | "notVerified";

/** False for the provisional access that an expired cache gives during a check, which ends if the check fails. */
export function hasConfirmedAccess({ hasAccess, entitlement }: EntitlementState): boolean {
  return hasAccess && entitlement !== undefined && isCacheTrusted(entitlement, Date.now());
}

function hasExpiredCache({ status, entitlement }: EntitlementState): boolean {
  return status === "unknown" && entitlement !== undefined && grantsAccess(entitlement.status);
}

function isFirstCheckRunning({ entitlement, checkState }: EntitlementState): boolean {
  return entitlement === undefined && checkState === "checking";
}

export function getPaywallState(state: EntitlementState): PaywallState {
  const { entitlement, hasAccess, isPaywallRequested, checkState, offerState } = state;
  if (hasAccess && entitlement) {
    return isPaywallRequested && !hasConfirmedAccess(state) ? { kind: "loading" } : { kind: "subscribed", entitlement };
  }
  if (hasExpiredCache(state)) return { kind: "unavailable", reason: "notVerified" };
  if (checkState === "offline") return { kind: "unavailable", reason: "offline" };
  if (isFirstCheckRunning(state) || offerState.kind === "loading") return { kind: "loading" };
  if (offerState.kind === "unavailable") return { kind: "unavailable", reason: "storeUnavailable" };
  return { kind: "offer", offer: offerState.offer };
}

/** Undefined with access, and during the first check, so a subscriber who reinstalls sees no view-only message. */
export function getViewOnlyReason(state: EntitlementState): ViewOnlyReason | undefined {
  const { entitlement, hasAccess, offerState } = state;
  if (hasAccess || isFirstCheckRunning(state)) return undefined;
  if (hasExpiredCache(state)) return "notVerified";
  if (offerState.kind === "loaded" && offerState.offer.trialPeriod) return "trialAvailable";
  return entitlement ? "lapsed" : "notVerified";
}
