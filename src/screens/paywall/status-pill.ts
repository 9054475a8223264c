import type { Tone } from "@/components/tones";
import type { EntitlementState } from "@/store/entitlement-store";
import { getViewOnlyReason, type ViewOnlyReason } from "./paywall-state";

interface StatusPill {
  readonly label: string;
  readonly tone: Tone;
}

const STATUS_PILLS: Record<ViewOnlyReason | "trial" | "active", StatusPill> = {
  trial: { label: "Trial", tone: "success" },
  active: { label: "Active", tone: "success" },
  trialAvailable: { label: "Try it free", tone: "info" },
  lapsed: { label: "View only", tone: "warning" },
  notVerified: { label: "Not verified", tone: "warning" },
};

/** Undefined until the first check ends. */
export function getStatusPill(state: EntitlementState): StatusPill | undefined {
  if (state.status === "trial" || state.status === "active") return STATUS_PILLS[state.status];
  const reason = getViewOnlyReason(state);
  return reason && STATUS_PILLS[reason];
}
