import type { EntitlementStore } from "./entitlement-store";

/** Runs `action` now, or opens the Paywall and runs it after a completed purchase. */
export function runWithAccess(entitlement: EntitlementStore, action: () => void): void {
  if (entitlement.getState().requireAccess(action)) action();
}
