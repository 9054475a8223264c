import { formatLastEdit } from "./format-last-edit";

// Times without an offset are local, so the cases hold in every time zone.
test.each([
  ["2027-01-09T13:59:30", "Edited just now"],
  ["2027-01-09T14:00:20", "Edited just now"],
  ["2027-01-09T13:58:00", "Edited 2 minutes ago"],
  ["2027-01-09T12:10:00", "Edited 1 hour ago"],
  ["2027-01-08T23:00:00", "Edited yesterday"],
  ["2027-01-05T20:00:00", "Edited 4 days ago"],
  ["2026-12-12T09:00:00", "Edited Dec 12, 2026"],
  ["2027-03-01T09:00:00", "Edited Mar 1, 2027"],
])("an edit at %s reads %j", (updatedAt, expectedText) => {
  expect(formatLastEdit(updatedAt, Date.parse("2027-01-09T14:00:00"))).toBe(expectedText);
});
