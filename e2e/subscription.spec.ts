import { expect } from "@playwright/test";
import { seedBillingScript } from "./support/billing";
import { test } from "./support/fixtures";

test("a new user starts the trial from New project and continues to the form", async ({ page }) => {
  await seedBillingScript(page, { subscription: "none" });
  await page.goto("/");

  await page.getByRole("button", { name: "New project" }).tap();
  await page.getByRole("button", { name: "Start trial" }).tap();

  await expect(page.getByRole("button", { name: "Create project" })).toBeVisible();
});

test("the control panel is hidden until Manage subscription opens it, and scripts the fake store", async ({ page }) => {
  await page.goto("/settings");
  const planRow = page.getByRole("button", { name: "Your plan" });
  await expect(planRow).toContainText("Trial");
  await expect(page.getByText("Fake store")).toBeHidden();

  await page.getByRole("button", { name: "Manage subscription" }).tap();
  await page.getByRole("radio", { name: "Lapsed" }).tap();
  await page.getByRole("button", { name: "Done" }).tap();

  await expect(planRow).toContainText("View only");
});
