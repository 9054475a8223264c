import { grantsAccess } from "@/entitlement/access-policy";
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

/** Access that rests on the cache during a check is provisional: it ends if the cache is old and the check fails. */
export function hasConfirmedAccess({ hasAccess, checkState }: EntitlementState): boolean {
  return hasAccess && checkState !== "checking";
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
  const { hasAccess, offerState } = state;
  if (hasAccess || isFirstCheckRunning(state)) return undefined;
  if (hasExpiredCache(state)) return "notVerified";
  return offerState.kind === "loaded" && offerState.offer.trialPeriod ? "trialAvailable" : "lapsed";
}
