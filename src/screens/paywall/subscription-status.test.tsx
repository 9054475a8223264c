import { screen } from "@testing-library/react-native";
import { buildProject } from "@test/builders";
import { pressButton } from "@test/editor-driver";
import { buildEntitlement, createServicesWithCache } from "@test/entitlement-builders";
import { createFakeBillingServices } from "@test/fakes/billing-services";
import { createFakeServices, renderApp } from "@test/render-app";
import { saveProjects } from "@test/saved-projects";

function renderProjectList(billingServices) {
  return renderApp({ services: saveProjects({ ...createFakeServices(), ...billingServices }, [buildProject()]) });
}

describe("the Projects list", () => {
  test("shows the days left in a trial, and opens the Paywall from them", async () => {
    const { getPathname } = await renderProjectList(createFakeBillingServices({ subscription: "trial" }));

    await pressButton("Subscription: Trial · 14 days left");

    expect(getPathname()).toBe("/paywall");
  });

  test.each([
    ["for a subscriber", { subscription: "active" }],
    ["during the first check", { subscription: "lapsed", responseDelay: 5000 }],
  ])("shows no badge or banner %s", async (_description, script) => {
    await renderProjectList(createFakeBillingServices(script));

    expect(screen.getByRole("heading", { name: "Projects" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Subscription:|View only)/ })).toBeNull();
  });

  test("removes the view-only banner after a purchase made through it", async () => {
    const { getPathname } = await renderProjectList(createFakeBillingServices({ subscription: "lapsed" }));

    await pressButton(/^View only\. No subscription/);
    await pressButton("Subscribe");

    expect(getPathname()).toBe("/");
    expect(screen.queryByText(/^View only/)).toBeNull();
  });

  test("tells an offline subscriber with an expired cache to verify, not to subscribe", async () => {
    const cache = buildEntitlement("active", { ageInDays: 8 });

    await renderProjectList(await createServicesWithCache(cache, { isOnline: false }));

    expect(screen.getByText("View only. Subscription not verified.")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test.each([
    [{ subscription: "active" }, /is restored/],
    [{ subscription: "lapsed" }, /Nothing to restore/],
    [{ isStoreReachable: false }, /Couldn't reach/],
  ])("reports the result of a restore with the script %j", async (script, expectedMessage) => {
    await renderApp({ initialUrl: "/settings", services: createFakeBillingServices(script) });

    await pressButton("Restore purchases");

    expect(screen.getByTestId("toast")).toHaveTextContent(expectedMessage);
  });

  test("opens the store's management page", async () => {
    const { services } = await renderApp({ initialUrl: "/settings" });
    const openManagementPage = jest.spyOn(services.entitlementService, "openManagementPage");

    await pressButton("Manage subscription");

    expect(openManagementPage).toHaveBeenCalledTimes(1);
  });

  test("reports a management page that does not open", async () => {
    const { services } = await renderApp({ initialUrl: "/settings" });
    jest.spyOn(services.entitlementService, "openManagementPage").mockRejectedValue(new Error("No URL handler."));

    await pressButton("Manage subscription");

    expect(screen.getByTestId("toast")).toHaveTextContent(/^Couldn't open/);
  });
});
