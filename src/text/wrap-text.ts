import { sum } from "es-toolkit";
import { type FontWeight, getAdvanceWidth, measureText, UNITS_PER_EM } from "./measure-text";

export interface Font {
  readonly fontSize: number;
  readonly fontWeight: FontWeight;
}

/** A line with its width in the unit of its font size. */
export interface MeasuredText {
  readonly text: string;
  readonly width: number;
}

/** The words of a paragraph, or the graphemes of a word. Widths are in font units. */
interface TextRun {
  readonly text: string;
  readonly totalWidth: number;
  readonly parts: readonly string[];
  readonly partWidths: readonly number[];
  readonly separator: string;
  readonly separatorWidth: number;
}

const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters, unpaired surrogates and noncharacters have no glyph and are not valid in XML. */
const SEPARATOR_PATTERN = /[ \p{Cc}\p{Cs}\ufffe\uffff]+/gu;
/** A flag, or a code point with its combining marks and joined code points. Hermes lacks Intl.Segmenter. */
const GRAPHEME_PATTERN = /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}]|\u200d.?)*/gu;

/** More than the notes and symbol names of a full sheet. */
const MAX_CACHED_TEXT_COUNT = 1000;

export function createMeasuredText(text: string, font: Font): MeasuredText {
  return { text, width: measureText(text, font.fontSize, font.fontWeight) };
}

/** Reduces each run of spaces and unprintable characters to one space, and trims both ends. */
export function normalizeSpaces(text: string): string {
  return text.replace(SEPARATOR_PATTERN, " ").trim();
}

function measureParts(parts: readonly string[], separator: string, fontWeight: FontWeight): TextRun {
  const partWidths = parts.map((part) => getAdvanceWidth(part, fontWeight));
  const separatorWidth = getAdvanceWidth(separator, fontWeight);
  const totalWidth = sum(partWidths) + (parts.length - 1) * separatorWidth;
  return { text: parts.join(separator), totalWidth, parts, partWidths, separator, separatorWidth };
}

/** Each note is wrapped at several widths, for its label and for the legend, and is measured only once. */
function memoizeByText<Result extends object>(measure: (text: string, fontWeight: FontWeight) => Result) {
  const caches: Record<FontWeight, Map<string, Result>> = { regular: new Map(), bold: new Map() };
  return (text: string, fontWeight: FontWeight): Result => {
    const cache = caches[fontWeight];
    if (cache.size > MAX_CACHED_TEXT_COUNT) cache.clear();
    const result = cache.get(text) ?? measure(text, fontWeight);
    cache.set(text, result);
    return result;
  };
}

/** Returns the words of each line of `text` that is not blank. */
const measureParagraphs = memoizeByText((text, fontWeight): readonly TextRun[] =>
  text
    .split(LINE_BREAK_PATTERN)
    .map(normalizeSpaces)
    .filter((paragraph) => paragraph !== "")
    .map((paragraph) => measureParts(paragraph.split(" "), " ", fontWeight)),
);

const measureGraphemes = memoizeByText((word, fontWeight) =>
  measureParts(word.match(GRAPHEME_PATTERN) ?? [], "", fontWeight),
);

/** Joins consecutive parts for as long as the result fits in `maxWidth`. A wider part is a line of its own. */
function joinParts(run: TextRun, fontSize: number, maxWidth: number): MeasuredText[] {
  const fontScale = fontSize / UNITS_PER_EM;
  const maxAdvanceWidth = maxWidth / fontScale;
  if (run.totalWidth <= maxAdvanceWidth) return [{ text: run.text, width: run.totalWidth * fontScale }];

  const { parts, partWidths, separator, separatorWidth } = run;
  const lines: MeasuredText[] = [];
  let endIndex = 0;
  while (endIndex < parts.length) {
    const startIndex = endIndex;
    let advanceWidth = partWidths[startIndex] ?? 0;
    for (endIndex = startIndex + 1; endIndex < parts.length; endIndex++) {
      const extendedWidth = advanceWidth + separatorWidth + (partWidths[endIndex] ?? 0);
      if (extendedWidth > maxAdvanceWidth) break;
      advanceWidth = extendedWidth;
    }
    lines.push({ text: parts.slice(startIndex, endIndex).join(separator), width: advanceWidth * fontScale });
  }
  return lines;
}

/**
 * Breaks `text` at line breaks, at spaces, and between graphemes in a word that is wider than `maxWidth`.
 * Normalizes spaces and omits blank lines.
 */
export function wrapText(text: string, font: Font, maxWidth: number): MeasuredText[] {
  if (text === "") return [];
  const lines: MeasuredText[] = [];
  for (const paragraph of measureParagraphs(text, font.fontWeight)) {
    for (const line of joinParts(paragraph, font.fontSize, maxWidth)) {
      if (line.width <= maxWidth) lines.push(line);
      else lines.push(...joinParts(measureGraphemes(line.text, font.fontWeight), font.fontSize, maxWidth));
    }
  }
  return lines;
}
