import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatPeriod } from "@/entitlement/period";
import type { Entitlement } from "@/entitlement/types";

/** A past date is not shown: access continues during a grace period and while an offline cache is trusted. */
function getFutureExpiry({ expiresAt }: Entitlement, now: number): Date | undefined {
  return expiresAt !== null && Date.parse(expiresAt) > now ? new Date(expiresAt) : undefined;
}

export function formatTrialLabel(entitlement: Entitlement, now = Date.now()): string {
  const expiry = getFutureExpiry(entitlement, now);
  if (!expiry) return "Trial";
  const count = differenceInCalendarDays(expiry, now);
  if (count === 0) return "Trial · ends today";
  return `Trial · ${entitlement.isExpiryEstimated ? "~" : ""}${formatPeriod({ count, unit: "day" })} left`;
}

export function formatExpiry(entitlement: Entitlement, now = Date.now()): string {
  const expiry = getFutureExpiry(entitlement, now);
  if (!expiry) return "Editing and export are unlocked";
  const date = format(expiry, "MMM d, yyyy");
  if (entitlement.status !== "trial") return `Paid until ${date}`;
  return entitlement.isExpiryEstimated ? `Ends around ${date}` : `Ends ${date}`;
}
