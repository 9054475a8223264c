import { buildEntitlement } from "@test/entitlement-builders";
import { formatExpiry, formatTrialLabel } from "./subscription-text";

const NOW = new Date(2027, 0, 9, 10).getTime();

function buildExpiringEntitlement(status, dayOfMonth, isExpiryEstimated = false) {
  return buildEntitlement(status, { expiresAt: new Date(2027, 0, dayOfMonth, 18).toISOString(), isExpiryEstimated });
}

test.each([
  ["Trial · 12 days left", buildExpiringEntitlement("trial", 21)],
  ["Trial · ~12 days left", buildExpiringEntitlement("trial", 21, true)],
  ["Trial · 1 day left", buildExpiringEntitlement("trial", 10)],
  ["Trial · ends today", buildExpiringEntitlement("trial", 9)],
  ["Trial", buildExpiringEntitlement("trial", 8)],
])("formatTrialLabel returns %j", (expected, entitlement) => {
  expect(formatTrialLabel(entitlement, NOW)).toBe(expected);
});

test.each([
  ["Ends Jan 21, 2027", buildExpiringEntitlement("trial", 21)],
  ["Ends around Jan 21, 2027", buildExpiringEntitlement("trial", 21, true)],
  ["Paid until Jan 21, 2027", buildExpiringEntitlement("active", 21)],
])("formatExpiry returns %j", (expected, entitlement) => {
  expect(formatExpiry(entitlement, NOW)).toBe(expected);
});

test.each([
  ["null", buildEntitlement("active")],
  ["in the past", buildExpiringEntitlement("active", 8)],
])("formatExpiry shows no date when expiresAt is %s", (_description, entitlement) => {
  expect(formatExpiry(entitlement, NOW)).toBe("Editing and export are unlocked");
});
