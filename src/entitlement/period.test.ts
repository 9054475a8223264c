import { addPeriod, formatPeriod, parsePeriod } from "./period";

test.each([
  ["P3D", "3 days"],
  ["P2W", "14 days"],
  ["P4W2D", "30 days"],
  ["P1M", "1 month"],
  ["P6M", "6 months"],
  ["P1Y", "1 year"],
])("the period %s reads as %s", (isoPeriod, expected) => {
  expect(formatPeriod(parsePeriod(isoPeriod))).toBe(expected);
});

test.each(["", "P", "P7", "PT5M", "P1M3D"])("parsePeriod rejects %j", (isoPeriod) => {
  expect(parsePeriod(isoPeriod)).toBeUndefined();
});

test("addPeriod adds calendar months", () => {
  expect(addPeriod(new Date(2027, 0, 31).getTime(), { count: 1, unit: "month" })).toEqual(new Date(2027, 1, 28));
});
