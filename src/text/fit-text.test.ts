import { fitText } from "./fit-text";

const MAX_FONT = { fontSize: 13, fontWeight: "bold" };

test("text that fits keeps the maximum font size", () => {
  expect(fitText("Shop", MAX_FONT, { width: 100, height: 20 }).font).toEqual(MAX_FONT);
});

test("text wraps before it shrinks", () => {
  const { font, lines } = fitText("Sample Fabrication", MAX_FONT, { width: 70, height: 40 });

  expect(font).toEqual(MAX_FONT);
  expect(lines.map((line) => line.text)).toEqual(["Sample", "Fabrication"]);
});

test("text that is too long shrinks until all of it fits", () => {
  const text = "W".repeat(80);

  const { lineHeight, lines } = fitText(text, MAX_FONT, { width: 100, height: 20 });

  expect(lines.map((line) => line.text).join("")).toBe(text);
  expect(lines.length * lineHeight).toBeLessThanOrEqual(20);
  expect(Math.max(...lines.map((line) => line.width))).toBeLessThanOrEqual(100);
});
