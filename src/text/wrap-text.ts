import { type FontWeight, measureText } from "./measure-text";

export interface Font {
  readonly fontSize: number;
  readonly fontWeight: FontWeight;
}

/** A word or a line with its advance width. */
export interface MeasuredText {
  readonly text: string;
  readonly width: number;
}

const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters, unpaired surrogates and noncharacters have no glyph and are not valid in XML. */
const SEPARATOR_PATTERN = /[ \p{Cc}\p{Cs}\ufffe\uffff]+/gu;
/** A flag, or a code point with its combining marks and joined code points. Hermes lacks Intl.Segmenter. */
const GRAPHEME_PATTERN = /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}]|\u200d.?)*/gu;

export function createMeasuredText(text: string, font: Font): MeasuredText {
  return { text, width: measureText(text, font.fontSize, font.fontWeight) };
}

/** Joins consecutive `parts` with `separator` for as long as the result fits in `maxWidth`. */
function joinParts(parts: readonly MeasuredText[], separator: MeasuredText, maxWidth: number): MeasuredText[] {
  const lines: { text: string; width: number }[] = [];
  let line: (typeof lines)[number] | undefined;
  for (const { text, width } of parts) {
    if (line && line.width + separator.width + width <= maxWidth) {
      line.text += separator.text + text;
      line.width += separator.width + width;
    } else {
      line = { text, width };
      lines.push(line);
    }
  }
  return lines;
}

function splitWord(word: MeasuredText, font: Font, maxWidth: number): MeasuredText[] {
  if (word.width <= maxWidth) return [word];
  const graphemes = (word.text.match(GRAPHEME_PATTERN) ?? []).map((grapheme) => createMeasuredText(grapheme, font));
  return joinParts(graphemes, createMeasuredText("", font), maxWidth);
}

/** Reduces each run of spaces and unprintable characters to one space, and trims both ends. */
export function normalizeSpaces(text: string): string {
  return text.replace(SEPARATOR_PATTERN, " ").trim();
}

/** Splits `text` at line breaks, normalizes spaces and omits blank lines. */
export function measureParagraphs(text: string, font: Font): MeasuredText[] {
  if (text === "") return [];
  return text
    .split(LINE_BREAK_PATTERN)
    .map((paragraph) => createMeasuredText(normalizeSpaces(paragraph), font))
    .filter((paragraph) => paragraph.text !== "");
}

/** Breaks at spaces, and between graphemes in a word that is wider than `maxWidth`. */
export function wrapParagraphs(
  paragraphs: readonly MeasuredText[],
  font: Font,
  maxWidth: number,
): readonly MeasuredText[] {
  if (paragraphs.every((paragraph) => paragraph.width <= maxWidth)) return paragraphs;
  return paragraphs.flatMap((paragraph) => {
    const words = paragraph.text
      .split(" ")
      .flatMap((word) => splitWord(createMeasuredText(word, font), font, maxWidth));
    return joinParts(words, createMeasuredText(" ", font), maxWidth);
  });
}
