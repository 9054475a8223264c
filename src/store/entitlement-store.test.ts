import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { createEntitlementCache, ENTITLEMENT_CACHE_KEY } from "@/entitlement/entitlement-cache";
import { STORE_TIMEOUT } from "@/entitlement/entitlement-monitor";
import { buildEntitlement, createServicesWithCache } from "@test/entitlement-builders";
import { createFakeBillingServices } from "@test/fakes/billing-services";
import { createFakeKeyValueStore } from "@test/fakes/storage-services";
import { createEntitlementStore } from "./entitlement-store";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createServices(script = {}) {
  return { ...createFakeBillingServices(script), keyValueStore: createFakeKeyValueStore() };
}

async function startStore(services) {
  const { getState } = createEntitlementStore({ services });
  const stopStore = getState().startStatusChecks();
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, getState, stopStore };
}

async function startWithActiveCache(ageInDays, script) {
  return startStore(await createServicesWithCache(buildEntitlement("active", { ageInDays }), script));
}

describe("start-up", () => {
  test("caches the store's answer", async () => {
    const { keyValueStore } = await startStore(createServices({ subscription: "active" }));

    const cache = await createEntitlementCache(keyValueStore).readValue();

    expect(cache).toMatchObject({ status: "active", checkedAt: new Date().toISOString() });
  });

  test("uses an old cache while a slow check is under way", async () => {
    const { getState } = await startWithActiveCache(30, { responseDelay: 5000 });

    expect(getState()).toMatchObject({ isLoaded: true, checkState: "checking", hasAccess: true });
  });

  test.each(["{", '{"status":"active"}'])("treats the damaged cache %s as absent", async (text) => {
    const services = createServices({ isOnline: false });
    await services.keyValueStore.setItem(ENTITLEMENT_CACHE_KEY, text);

    const { getState } = await startStore(services);

    expect(getState()).toMatchObject({ isLoaded: true, status: "unknown" });
  });

  test("grants access when the cache cannot be written", async () => {
    const services = createServices();
    jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("The disk is full."));

    expect((await startStore(services)).getState().hasAccess).toBe(true);
  });
});

describe.each([
  ["offline", { isOnline: false }],
  ["with an unreachable store", { isStoreReachable: false }],
])("%s", (_description, script) => {
  test("access ends when the 7-day limit passes while the app stays open", async () => {
    const { getState } = await startWithActiveCache(6.875, script);

    await jest.advanceTimersByTimeAsync(3 * millisecondsInHour);
    expect(getState().status).toBe("active");

    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(getState()).toMatchObject({ status: "unknown", hasAccess: false });
  });

  test("requireAccess applies the 7-day limit to the millisecond", async () => {
    const { getState } = await startWithActiveCache(7, script);
    expect(getState().requireAccess()).toBe(true);

    jest.setSystemTime(Date.now() + 1);

    expect(getState().requireAccess()).toBe(false);
  });
});

test("an online app that stays open for 8 days keeps access", async () => {
  const { getState } = await startStore(createServices({ subscription: "active" }));

  for (let dayIndex = 0; dayIndex < 8; dayIndex++) {
    jest.setSystemTime(Date.now() + millisecondsInDay);
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(getState().hasAccess).toBe(true);
  }
});

test("an online app that resumes after 8 days in the background never loses access", async () => {
  const { getState, emitForegroundEvent } = await startStore(createServices({ subscription: "active" }));

  jest.setSystemTime(Date.now() + 8 * millisecondsInDay);
  // The overdue interval can fire before the foreground event.
  jest.advanceTimersByTime(millisecondsInMinute);
  expect(getState().hasAccess).toBe(true);

  emitForegroundEvent();
  expect(getState().requireAccess()).toBe(true);
});

describe("a check that times out", () => {
  test.each([
    [6, "active"],
    [8, "unknown"],
  ])("leaves a cache of %i days %s", async (ageInDays, status) => {
    const { getState } = await startWithActiveCache(ageInDays, { responseDelay: 2 * STORE_TIMEOUT });

    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT);

    expect(getState()).toMatchObject({ checkState: "failed", status });
  });

  test("still applies its answer when that arrives", async () => {
    const { getState } = await startStore(createServices({ responseDelay: 2 * STORE_TIMEOUT }));

    await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT);

    expect(getState()).toMatchObject({ checkState: "verified", status: "trial" });
  });
});

describe("a late answer", () => {
  test("does not overwrite a newer check", async () => {
    const { getState, billingScript } = await startStore(createServices({ responseDelay: 2 * STORE_TIMEOUT }));

    billingScript.setState({ subscription: "lapsed", responseDelay: 0 });
    await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT);

    expect(getState()).toMatchObject({ checkState: "verified", status: "lapsed", offerState: { kind: "loaded" } });
  });

  test("does not overwrite a purchase that completed after the check began", async () => {
    const { getState, entitlementService } = await startStore(
      createServices({ subscription: "lapsed", responseDelay: 5000 }),
    );
    jest.spyOn(entitlementService, "subscribe").mockResolvedValue(buildEntitlement("active"));

    await getState().purchaseOffer({ trialPeriod: null });
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().status).toBe("active");
  });

  test("from the cache does not overwrite the store's", async () => {
    const services = createServices({ subscription: "active" });
    const cacheText = JSON.stringify(buildEntitlement("lapsed"));
    services.keyValueStore.getItem = () => new Promise((resolve) => setTimeout(resolve, 100, cacheText));
    const { getState } = await startStore(services);

    await jest.advanceTimersByTimeAsync(100);

    expect(getState()).toMatchObject({ isLoaded: true, status: "active" });
  });
});

describe.each([
  ["returning to the foreground", {}, (services) => services.emitForegroundEvent()],
  ["reconnecting", { isOnline: false }, (services) => services.billingScript.setState({ isOnline: true })],
  ["a store event", {}, (services) => services.billingScript.setState({ subscription: "active" })],
])("%s", (_description, script, emitEvent) => {
  test("refreshes the status", async () => {
    const store = await startStore(createServices(script));
    jest.spyOn(store.entitlementService, "getStatus").mockResolvedValue(buildEntitlement("active"));

    emitEvent(store);
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().status).toBe("active");
  });

  test("is ignored after the cleanup", async () => {
    const store = await startStore(createServices(script));
    const getStatus = jest.spyOn(store.entitlementService, "getStatus");

    store.stopStore();
    emitEvent(store);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  ["pending", "pending"],
  ["cancelled", "cancelled"],
  ["failed", "failed"],
  ["refused", "notGranted"],
])("a %s purchase returns %s and leaves the status unchanged", async (purchaseResult, expectedOutcome) => {
  const { getState } = await startStore(createServices({ subscription: "trial", purchaseResult }));

  expect(await getState().purchaseOffer({ trialPeriod: null })).toBe(expectedOutcome);
  expect(getState()).toMatchObject({ status: "trial", activeOperation: undefined });
});

test("a used trial is not offered again after a lapse", async () => {
  const { getState, billingScript } = await startStore(createServices({ subscription: "none" }));
  await getState().purchaseOffer(getState().offerState.offer);

  billingScript.setState({ subscription: "lapsed" });
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().offerState.offer.trialPeriod).toBeNull();
});

describe("resumeAction", () => {
  test("runs once when the Paywall closes after a purchase", async () => {
    const { getState } = await startStore(createServices({ subscription: "none" }));
    const resumeAction = jest.fn();
    getState().requireAccess(resumeAction);

    await getState().purchaseOffer(getState().offerState.offer);
    getState().resolvePaywallRequest();
    getState().resolvePaywallRequest();

    expect(resumeAction).toHaveBeenCalledTimes(1);
  });

  test("is dropped when the Paywall closes without a purchase", async () => {
    const { getState } = await startStore(createServices({ subscription: "none" }));
    const resumeAction = jest.fn();
    getState().requireAccess(resumeAction);

    getState().resolvePaywallRequest();
    await getState().purchaseOffer(getState().offerState.offer);
    getState().resolvePaywallRequest();

    expect(resumeAction).not.toHaveBeenCalled();
  });
});
