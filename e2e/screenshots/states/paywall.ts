import type { Page } from "@playwright/test";
import { ENTITLEMENT_CACHE_KEY } from "@/entitlement/entitlement-cache";
import { buildEntitlement } from "@test/entitlement-builders";
import type { BillingScript } from "../../../dev/billing/fake-billing";
import { seedBillingScript, updateBillingScript } from "../../support/billing";
import type { ScreenState } from "../screen-state";

const LONG_RESPONSE_DELAY = 60_000;

async function openPaywall(page: Page, script: Partial<BillingScript>) {
  await seedBillingScript(page, script);
  await page.goto("/paywall");
  await page.getByRole("button", { name: "Terms of use" }).waitFor();
}

function createInitialState(name: string, script: Partial<BillingScript>): ScreenState {
  return { name, openState: ({ page }) => openPaywall(page, script) };
}

/** The state after a new user taps `buttonName`, with the store answering as `script` says. */
function createStateAfterTap(name: string, buttonName: string, script: Partial<BillingScript> = {}): ScreenState {
  return {
    name,
    async openState({ page }) {
      await openPaywall(page, { subscription: "none" });
      await page.getByRole("button", { name: "Start trial" }).waitFor();
      await updateBillingScript(page, script);
      await page.getByRole("button", { name: buttonName }).tap();
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  createInitialState("paywall-trial-available", { subscription: "none" }),
  createInitialState("paywall-in-trial", { subscription: "trial" }),
  createInitialState("paywall-subscribed", { subscription: "active" }),
  createInitialState("paywall-lapsed", { subscription: "lapsed" }),
  createInitialState("paywall-loading", { subscription: "none", responseDelay: LONG_RESPONSE_DELAY }),
  createInitialState("paywall-store-unavailable", { subscription: "none", isStoreReachable: false }),
  createInitialState("paywall-offline", { subscription: "none", isOnline: false }),
  {
    name: "paywall-not-verified",
    async openState({ page }) {
      const cacheText = JSON.stringify(buildEntitlement("active", { ageInDays: 8 }));
      await page.addInitScript(([key, text]) => localStorage.setItem(key, text), [ENTITLEMENT_CACHE_KEY, cacheText]);
      await openPaywall(page, { subscription: "active", isOnline: false });
    },
  },
  createStateAfterTap("paywall-purchasing", "Start trial", { responseDelay: LONG_RESPONSE_DELAY }),
  createStateAfterTap("paywall-pending", "Start trial", { purchaseResult: "pending" }),
  createStateAfterTap("paywall-cancelled", "Start trial", { purchaseResult: "cancelled" }),
  createStateAfterTap("paywall-failed", "Start trial", { purchaseResult: "failed" }),
  createStateAfterTap("paywall-nothing-to-restore", "Restore purchases"),
  createStateAfterTap("paywall-terms", "Terms of use"),
  createStateAfterTap("paywall-privacy", "Privacy policy"),
];
