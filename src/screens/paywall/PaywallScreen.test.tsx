import { router } from "expo-router";
import { act, screen } from "@testing-library/react-native";
import { STORE_TIMEOUT } from "@/entitlement/entitlement-monitor";
import { pressButton } from "@test/editor-driver";
import { buildEntitlement, createServicesWithCache } from "@test/entitlement-builders";
import { createFakeBillingServices } from "@test/fakes/billing-services";
import { advanceTime, renderApp } from "@test/render-app";

function renderPaywall(services) {
  return renderApp({ initialUrl: "/paywall", services });
}

/** Opens the Paywall through an action that it interrupts. */
async function requestNewProject(services) {
  const app = await renderApp({ services });
  await pressButton("New project");
  expect(app.getPathname()).toBe("/paywall");
  return app;
}

function queryNewProjectSheet() {
  return screen.queryByRole("button", { name: "Create project" });
}

test("the price and trial length come from the store", async () => {
  const services = createFakeBillingServices({ subscription: "none" });
  const offer = { formattedPrice: "¥8,800", trialPeriod: { count: 1, unit: "month" } };
  jest.spyOn(services.entitlementService, "getOffers").mockResolvedValue([offer]);

  await renderPaywall(services);

  expect(screen.getByText("¥8,800 a year")).toBeOnTheScreen();
  expect(screen.getByText("1 month free")).toBeOnTheScreen();
  expect(screen.getByText(/^Free for 1 month, then renews at ¥8,800 a year unless you cancel/)).toBeOnTheScreen();
});

test.each([
  ["trial", "Your free trial is active"],
  ["active", "You're subscribed"],
])("a subscription with status %s is shown without a purchase button", async (subscription, expectedTitle) => {
  await renderPaywall(createFakeBillingServices({ subscription }));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Start trial|Subscribe)$/ })).toBeNull();
});

test.each([
  ["Start trial", "none"],
  ["Subscribe", "lapsed"],
])("%s closes the Paywall and continues the interrupted action", async (buttonName, subscription) => {
  const { getPathname } = await requestNewProject(createFakeBillingServices({ subscription }));

  await pressButton(buttonName);

  expect(getPathname()).toBe("/");
  expect(queryNewProjectSheet()).toBeOnTheScreen();
});

test("Close drops the interrupted action", async () => {
  const { getPathname } = await requestNewProject(createFakeBillingServices({ subscription: "none" }));

  await pressButton("Close");

  expect(getPathname()).toBe("/");
  expect(queryNewProjectSheet()).toBeNull();
});

test("the Paywall opens again after back navigation closed it", async () => {
  const { getPathname } = await requestNewProject(createFakeBillingServices({ subscription: "none" }));
  act(() => router.back());
  await advanceTime();

  await pressButton("New project");

  expect(getPathname()).toBe("/paywall");
});

test.each([
  ["pending", /waiting for approval/],
  ["cancelled", /Purchase cancelled/],
  ["failed", /didn't go through/],
  ["refused", /wasn't confirmed/],
])("a %s purchase keeps the offer and shows a message", async (purchaseResult, expectedMessage) => {
  await requestNewProject(createFakeBillingServices({ subscription: "none", purchaseResult }));

  await pressButton("Start trial");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByRole("button", { name: "Start trial" })).toBeEnabled();
});

test("the approval of a pending purchase continues the interrupted action", async () => {
  const services = createFakeBillingServices({ subscription: "none", purchaseResult: "pending" });
  await requestNewProject(services);
  await pressButton("Start trial");

  act(() => services.billingScript.setState({ subscription: "trial" }));
  await advanceTime();

  expect(queryNewProjectSheet()).toBeOnTheScreen();
});

test("both store buttons are disabled during a purchase", async () => {
  const { services } = await renderPaywall(createFakeBillingServices({ subscription: "none" }));
  services.billingScript.setState({ responseDelay: 5000 });

  await pressButton("Start trial");

  expect(screen.getByRole("button", { name: /^Waiting for/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
});

test("a purchase that fails after the Paywall has closed shows a toast", async () => {
  const services = createFakeBillingServices({ subscription: "none", purchaseResult: "failed" });
  await requestNewProject(services);
  services.billingScript.setState({ responseDelay: 1000 });
  await pressButton("Start trial");
  await pressButton("Close");

  await advanceTime(1000);

  expect(screen.getByTestId("toast")).toHaveTextContent(/didn't go through/);
});

test("a subscriber without a cache leaves the Paywall when the first check succeeds", async () => {
  await requestNewProject(createFakeBillingServices({ subscription: "active", responseDelay: 5000 }));

  await advanceTime(5000);

  expect(queryNewProjectSheet()).toBeOnTheScreen();
});

test("a store that does not answer is shown as loading, then as unavailable", async () => {
  await renderPaywall(createFakeBillingServices({ subscription: "none", responseDelay: 10 * STORE_TIMEOUT }));
  expect(screen.getByRole("button", { name: "Checking the store…" })).toBeBusy();

  await advanceTime(STORE_TIMEOUT);

  expect(screen.getByText("Store unavailable")).toBeOnTheScreen();
});

test("Try again loads the offer once the store is reachable", async () => {
  const { services } = await renderPaywall(
    createFakeBillingServices({ subscription: "none", isStoreReachable: false }),
  );
  services.billingScript.setState({ isStoreReachable: true });

  await pressButton("Try again");

  expect(screen.getByRole("button", { name: "Start trial" })).toBeOnTheScreen();
});

test("Try again reports that an offline device still cannot reach the store", async () => {
  await renderPaywall(createFakeBillingServices({ subscription: "none", isOnline: false }));

  await pressButton("Try again");

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByTestId("toast")).toHaveTextContent(/^Still can't reach/);
});

describe("after 8 days offline", () => {
  async function openUnverifiedPaywall() {
    const cache = buildEntitlement("active", { ageInDays: 8 });
    return requestNewProject(await createServicesWithCache(cache, { subscription: "active", isOnline: false }));
  }

  test("reconnecting continues the interrupted action", async () => {
    const { services } = await openUnverifiedPaywall();
    expect(screen.getByText("Subscription not verified")).toBeOnTheScreen();

    act(() => services.billingScript.setState({ isOnline: true }));
    await advanceTime();

    expect(queryNewProjectSheet()).toBeOnTheScreen();
  });

  test("a slow check that fails leaves the Paywall open", async () => {
    const { services } = await openUnverifiedPaywall();

    act(() => services.billingScript.setState({ isOnline: true, isStoreReachable: false, responseDelay: 5000 }));
    await advanceTime();
    await advanceTime(5000);

    expect(screen.getByText("Subscription not verified")).toBeOnTheScreen();
  });
});

test("Restore purchases reports when there is nothing to restore", async () => {
  await renderPaywall(createFakeBillingServices({ subscription: "none" }));

  await pressButton("Restore purchases");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Nothing to restore/);
});

test("a restored subscription continues the interrupted action", async () => {
  const { services } = await requestNewProject(createFakeBillingServices({ subscription: "lapsed" }));
  jest.spyOn(services.entitlementService, "restore").mockResolvedValue(buildEntitlement("active"));

  await pressButton("Restore purchases");

  expect(queryNewProjectSheet()).toBeOnTheScreen();
});

test.each([
  ["Terms of use", "Renewal and cancellation"],
  ["Privacy policy", "Nothing is collected"],
])("%s is readable offline", async (buttonName, expectedHeading) => {
  await renderPaywall(createFakeBillingServices({ isOnline: false }));

  await pressButton(buttonName);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
