import { createFakeKeyValueStore } from "@test/fakes/storage-services";
import { buildPlayPurchase, buildStoreOffer, createMockBillingModule } from "@test/fakes/store-billing-module";
import { createStoreEntitlementService, PRODUCT_ID } from "./store-entitlement-service";

function createService(overrides = {}) {
  const dependencies = {
    billingModule: createMockBillingModule(),
    keyValueStore: createFakeKeyValueStore(),
    getIsOnline: async () => true,
    openManagementPage: async () => undefined,
    ...overrides,
  };
  return { ...dependencies, service: createStoreEntitlementService(dependencies) };
}

function createStoreError(code) {
  return Object.assign(new Error("The store call failed."), { code });
}

test.each(["getStatus", "getOffers", "startTrial", "subscribe", "restore"])(
  "%s reports storeUnavailable when the native module is missing",
  async (methodName) => {
    const { service } = createService({ billingModule: null });

    await expect(service[methodName]()).rejects.toMatchObject({ code: "storeUnavailable" });
  },
);

test.each(["getStatus", "startTrial", "subscribe", "restore"])(
  "%s reports offline although the store would answer",
  async (methodName) => {
    const { service } = createService({ getIsOnline: async () => false });

    await expect(service[methodName]()).rejects.toMatchObject({ code: "offline" });
  },
);

describe("getStatus", () => {
  test("ignores a purchase of another product", async () => {
    const { service, billingModule } = createService();
    billingModule.getPurchases.mockResolvedValue([buildPlayPurchase({ productId: "other_product" })]);

    expect((await service.getStatus()).status).toBe("lapsed");
  });

  test("rejects a failed query instead of reporting lapsed", async () => {
    const { service, billingModule } = createService();
    billingModule.getPurchases.mockRejectedValue(createStoreError("PLAY_2"));

    await expect(service.getStatus()).rejects.toMatchObject({ code: "storeUnavailable" });
  });

  test("acknowledges only purchases that are completed and unacknowledged", async () => {
    const { service, billingModule } = createService();
    billingModule.getPurchases.mockResolvedValue([
      buildPlayPurchase({ purchaseToken: "acknowledged" }),
      buildPlayPurchase({ purchaseToken: "pending", state: "pending", isAcknowledged: false }),
      buildPlayPurchase({ purchaseToken: "unacknowledged", isAcknowledged: false }),
    ]);

    await service.getStatus();

    expect(billingModule.acknowledgePurchase.mock.calls).toEqual([["unacknowledged"]]);
  });

  test("keeps access and retries after a failed acknowledgement", async () => {
    const { service, billingModule } = createService();
    billingModule.getPurchases.mockResolvedValue([buildPlayPurchase({ isAcknowledged: false })]);
    billingModule.acknowledgePurchase.mockRejectedValue(createStoreError("PLAY_12"));

    await service.getStatus();

    expect((await service.getStatus()).status).toBe("active");
    expect(billingModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe("a purchase", () => {
  test.each([
    ["startTrial", "trial-offer", "trial"],
    ["subscribe", "regular-offer", "active"],
  ])("through %s buys %s and returns %s", async (methodName, offerToken, expectedStatus) => {
    const { service, billingModule } = createService();

    expect((await service[methodName]()).status).toBe(expectedStatus);
    expect(billingModule.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID, offerToken);
  });

  test("of a trial is acknowledged at once", async () => {
    const { service, billingModule } = createService();

    await service.startTrial();

    expect(billingModule.acknowledgePurchase).toHaveBeenCalledWith("purchase-1");
  });

  test("of a Play trial is still a trial after a restart", async () => {
    const { service, billingModule, keyValueStore } = createService();
    const { expiresAt } = await service.startTrial();
    billingModule.getPurchases.mockResolvedValue([buildPlayPurchase()]);

    const entitlement = await createService({ billingModule, keyValueStore }).service.getStatus();

    expect(entitlement).toMatchObject({ status: "trial", expiresAt });
  });

  test("of a trial never falls back to the paid offer", async () => {
    const { service, billingModule } = createService();
    billingModule.getOffers.mockResolvedValue([buildStoreOffer()]);

    await expect(service.startTrial()).rejects.toMatchObject({ code: "failed" });
    expect(billingModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test.each([
    ["cancelled", { outcome: "cancelled", purchases: [] }],
    ["pending", { outcome: "pending", purchases: [] }],
    ["pending", { outcome: "completed", purchases: [buildPlayPurchase({ state: "pending" })] }],
  ])("rejects with %s for store result %#", async (code, result) => {
    const { service, billingModule } = createService();
    billingModule.purchaseProduct.mockResolvedValue(result);

    await expect(service.subscribe()).rejects.toMatchObject({ code });
  });

  test.each([
    ["cancelled", "PLAY_1"],
    ["cancelled", "STOREKIT_USER_CANCELLED"],
    ["storeUnavailable", "PLAY_-1"],
    ["storeUnavailable", "STOREKIT_NETWORK_ERROR"],
    ["failed", "PLAY_3"],
    ["failed", undefined],
  ])("rejects with %s for store error code %s", async (code, storeErrorCode) => {
    const { service, billingModule } = createService();
    billingModule.purchaseProduct.mockRejectedValue(createStoreError(storeErrorCode));

    await expect(service.subscribe()).rejects.toMatchObject({ code });
  });

  test("of an item that is already owned returns the current status", async () => {
    const { service, billingModule } = createService();
    billingModule.purchaseProduct.mockRejectedValue(createStoreError("PLAY_7"));
    billingModule.getPurchases.mockResolvedValue([buildPlayPurchase()]);

    expect((await service.subscribe()).status).toBe("active");
  });
});

test("restore reads the purchases after synchronizing them", async () => {
  const { service, billingModule } = createService();
  billingModule.syncPurchases.mockImplementation(async () => {
    billingModule.getPurchases.mockResolvedValue([buildPlayPurchase()]);
  });

  expect((await service.restore()).status).toBe("active");
});

test("a status check never calls syncPurchases, which can prompt for sign-in", async () => {
  const { service, billingModule } = createService();

  await service.getStatus();

  expect(billingModule.syncPurchases).not.toHaveBeenCalled();
});

test("a change listener is subscribed to the native event until it is removed", () => {
  const { service, billingModule } = createService();
  const listener = jest.fn();

  const removeListener = service.addChangeListener(listener);
  removeListener();

  expect(billingModule.addListener).toHaveBeenCalledWith("onPurchasesChanged", listener);
  expect(billingModule.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
