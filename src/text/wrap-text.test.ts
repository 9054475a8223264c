import fc from "fast-check";
import { measureText } from "./measure-text";
import { wrapText } from "./wrap-text";

const FONT = { fontSize: 10, fontWeight: "regular" };

const getLineTexts = (text, maxWidth = 1000) => wrapText(text, FONT, maxWidth).map((line) => line.text);

test("a line breaks at the last space that fits", () => {
  expect(getLineTexts("2500 PSI at 6 GPM", 50)).toEqual(["2500 PSI at", "6 GPM"]);
});

test.each(["\n", "\r\n", "\r", "\u2028", "\n \n"])("%j is one line break", (lineBreak) => {
  expect(getLineTexts(`6 GPM${lineBreak}15 HP`)).toEqual(["6 GPM", "15 HP"]);
});

test.each(["\t", "   ", "\u0000", "\u001b", "\ud83d", "\uffff"])("%j prints as one space", (separator) => {
  expect(getLineTexts(`6${separator}GPM`)).toEqual(["6 GPM"]);
});

test.each(["", " \n "])("%j has no lines", (text) => {
  expect(getLineTexts(text)).toEqual([]);
});

test("text without spaces breaks between characters", () => {
  expect(getLineTexts("液压泵最大压力", 30)).toEqual(["液压泵", "最大压", "力"]);
});

test.each(["𠮷", "e\u0301", "👍🏽", "👩‍🔧", "🇩🇪"])("the grapheme %s is never split", (grapheme) => {
  expect(getLineTexts(grapheme.repeat(2), 1)).toEqual([grapheme, grapheme]);
});

describe("for any printable text", () => {
  const assertWrapping = (assertLines) =>
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(..."Wil0 \nØД泵𠮷😀"), maxLength: 200, size: "max" }),
        fc.integer({ min: 15, max: 300 }),
        (text, maxWidth) => assertLines({ text, maxWidth, lines: wrapText(text, FONT, maxWidth) }),
      ),
      { seed: 1 },
    );

  test("no character other than white space is lost", () => {
    assertWrapping(({ text, lines }) => {
      expect(lines.map((line) => line.text.replaceAll(" ", "")).join("")).toBe(text.replace(/\s/g, ""));
    });
  });

  test("no line is wider than maxWidth", () => {
    assertWrapping(({ maxWidth, lines }) => {
      expect(lines.filter((line) => measureText(line.text, 10, "regular") > maxWidth)).toEqual([]);
    });
  });
});
