import { buildApplePurchase, buildPlayPurchase } from "@test/fakes/store-billing-module";
import { deriveEntitlement } from "./store-purchases";

const CHECKED_AT = "2027-01-10T12:00:00.000Z";
const EXPIRES_AT = "2027-01-17T12:00:00.000Z";
const NOW = Date.parse(CHECKED_AT);
const TRIAL_RECORD = { purchaseToken: "purchase-1", endsAt: Date.parse(EXPIRES_AT) };

test("an account without a purchase is lapsed", () => {
  expect(deriveEntitlement([], TRIAL_RECORD, NOW)).toMatchObject({ status: "lapsed", checkedAt: CHECKED_AT });
});

test.each([
  [true, "trial"],
  [false, "active"],
])("an App Store purchase with isTrial %s is %s, whatever the trial record says", (isTrial, status) => {
  const purchase = buildApplePurchase({ isTrial, expiresAt: Date.parse(EXPIRES_AT) });

  expect(deriveEntitlement([purchase], TRIAL_RECORD, NOW)).toEqual({
    status,
    expiresAt: EXPIRES_AT,
    checkedAt: CHECKED_AT,
  });
});

test("a listed purchase whose expiresAt has passed is in its grace period and stays active", () => {
  expect(deriveEntitlement([buildApplePurchase({ expiresAt: NOW - 1 })], undefined, NOW).status).toBe("active");
});

test("a purchase that fails verification grants nothing", () => {
  expect(deriveEntitlement([buildApplePurchase({ isVerified: false })], undefined, NOW).status).toBe("lapsed");
});

test("a pending purchase is reported and grants nothing", () => {
  const entitlement = deriveEntitlement([buildPlayPurchase({ state: "pending" })], undefined, NOW);

  expect(entitlement).toMatchObject({ status: "lapsed", hasPendingPurchase: true });
});

test("a pending purchase does not hide a completed one", () => {
  const purchases = [buildPlayPurchase({ state: "pending" }), buildPlayPurchase()];

  expect(deriveEntitlement(purchases, undefined, NOW).status).toBe("active");
});

test("a Play purchase with a trial record is a trial with an estimated end", () => {
  const entitlement = deriveEntitlement([buildPlayPurchase()], TRIAL_RECORD, NOW);

  expect(entitlement).toMatchObject({ status: "trial", expiresAt: EXPIRES_AT, isExpiryEstimated: true });
});

test.each([
  ["no trial record", undefined],
  ["a trial record that has ended", { ...TRIAL_RECORD, endsAt: NOW }],
  ["the trial record of another purchase", { ...TRIAL_RECORD, purchaseToken: "purchase-2" }],
])("a Play purchase with %s is active without a date", (_description, trialRecord) => {
  expect(deriveEntitlement([buildPlayPurchase()], trialRecord, NOW)).toMatchObject({
    status: "active",
    expiresAt: null,
  });
});
