import { millisecondsInDay } from "date-fns/constants";
import { buildEntitlement } from "@test/entitlement-builders";
import { getEffectiveStatus, grantsAccess } from "./access-policy";

const CHECKED_AT = "2027-03-10T12:00:00.000Z";
const CHECK_TIME = Date.parse(CHECKED_AT);
const TRIAL_CACHE = buildEntitlement("trial", { checkedAt: CHECKED_AT });

test.each([
  ["trial", true],
  ["active", true],
  ["lapsed", false],
  ["unknown", false],
])("grantsAccess(%s) is %s", (status, expected) => {
  expect(grantsAccess(status)).toBe(expected);
});

test.each(["checking", "offline", "failed"])(
  "the status is unknown without a cache when checkState is %s",
  (checkState) => {
    expect(getEffectiveStatus(undefined, CHECK_TIME, checkState)).toBe("unknown");
  },
);

describe.each(["offline", "failed", "verified"])("when checkState is %s", (checkState) => {
  test("the cache is trusted exactly 7 days after checkedAt", () => {
    expect(getEffectiveStatus(TRIAL_CACHE, CHECK_TIME + 7 * millisecondsInDay, checkState)).toBe("trial");
  });

  test("the cache expires 7 days and 1 ms after checkedAt", () => {
    expect(getEffectiveStatus(TRIAL_CACHE, CHECK_TIME + 7 * millisecondsInDay + 1, checkState)).toBe("unknown");
  });

  test("a checkedAt exactly 1 day in the future is trusted", () => {
    expect(getEffectiveStatus(TRIAL_CACHE, CHECK_TIME - millisecondsInDay, checkState)).toBe("trial");
  });

  test("a checkedAt more than 1 day in the future counts as expired", () => {
    expect(getEffectiveStatus(TRIAL_CACHE, CHECK_TIME - millisecondsInDay - 1, checkState)).toBe("unknown");
  });
});

test.each(["trial", "active", "lapsed"])("a cached %s status of any age stands during a check", (status) => {
  const cache = buildEntitlement(status, { checkedAt: CHECKED_AT });

  expect(getEffectiveStatus(cache, CHECK_TIME + 400 * millisecondsInDay, "checking")).toBe(status);
});

test("a past expiresAt does not end access, because the subscription may have renewed", () => {
  const cache = buildEntitlement("active", { checkedAt: CHECKED_AT, expiresAt: CHECKED_AT });

  expect(getEffectiveStatus(cache, CHECK_TIME + millisecondsInDay, "offline")).toBe("active");
});
