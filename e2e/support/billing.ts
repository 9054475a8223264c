import type { Page } from "@playwright/test";
import type { BillingScript } from "../../dev/billing/fake-billing";

/** Call before the first navigation. Without it the fake store is online and reports a trial. */
export async function seedBillingScript(page: Page, script: Partial<BillingScript>) {
  await page.addInitScript((initialScript) => {
    globalThis.initialBillingScript = initialScript;
  }, script);
}

/** Changes the fake store of a running app. */
export async function updateBillingScript(page: Page, changes: Partial<BillingScript>) {
  await page.evaluate((scriptChanges) => globalThis.billingScript.setState(scriptChanges), changes);
}
