import { measureText } from "./measure-text";

test("a line is as wide as the sum of its advance widths", () => {
  // In Roboto Condensed a digit advances 1011 and a space 470 of 2048 font units.
  expect(measureText("25 0", 10, "regular")).toBeCloseTo(((3 * 1011 + 470) * 10) / 2048);
});

test("bold text is wider than regular text", () => {
  expect(measureText("MF12", 10, "bold")).toBeGreaterThan(measureText("MF12", 10, "regular"));
});

test.each([
  ["an ideograph", "泵", 10],
  ["an ideograph of two code units", "𠮷", 10],
  ["an Arabic letter", "م", 6],
  ["an emoji with a skin tone", "👍🏽", 12.5],
  ["a Thai combining mark", "\u0e31", 0],
])("%s, which the font lacks, has an estimated width", (_description, text, expectedWidth) => {
  expect(measureText(text, 10, "regular")).toBeCloseTo(expectedWidth);
});
