import { deburr, windowed } from "es-toolkit";

/** The library has one symbol for every size of a part, so its ratings and dimensions are ignored. */
const SIZE_PATTERNS = [
  // "3000 psi", "2.5in", '4" bore' and "1/4 npt"
  /\d[\d./]*[\s-]*(["”]|(psi|bar|gpm|lpm|hp|kw|rpm|cc|gal|gallon|liter|litre|micron|ton|in|inch|mm|npt)(es|s)?\b)/g,
  // "4x24" and "3.5 x 8", but not "4x3"
  /\d[\d./]*\s*[x×]\s*(\d{2,}|[5-9])/g,
  // "1/2", "3/4" and "5/16", none of which is a valve's ports and positions
  /\b(1\/[24]|3\/4|\d+\/(8|16))\b/g,
];

/** Applied in order to lowercase text, so that each spelling of a term yields the same token. */
const SPELLING_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // "n.c." and "p/o"
  [/\b([a-z])[./]([a-z])\b/g, "$1$2"],
  [/\bw\//g, "with "],
  // As separate terms, the first two of "p to t" would be joined and match "pto".
  [/\bp to\b/g, "pressure to"],
  [/\bone\b/g, "1"],
  [/\btwo\b/g, "2"],
  [/\bthree\b/g, "3"],
  [/\bfour\b/g, "4"],
  // "4-way 3-position" and "3 position 4 way"
  [/(\d)\W*(?:way|port)s?\W*(\d)\W*pos[a-z]*/g, "$1/$2"],
  [/(\d)\W*pos[a-z]*\W*(\d)\W*(?:way|port)s?/g, "$2/$1"],
  [/\b3\W*pos[a-z]*/g, "4/3"],
  // "4-3", "4 3", "4x3" and "43"
  [/(^|[^\d/])([2-6])\s*[/\\x×–-]?\s*([2-4])(?![\d/])/g, "$1$2/$3"],
  [/\bgu?age/g, "gauge"],
  [/\bdcv\b|directional control/g, "directional"],
  [/\bdbl\b/g, "double"],
  // At the end of a query these two are more often the start of "damper" or "sandwich".
  [/\bda\b(?=\W+\w)/g, "double acting"],
  [/\bsa\b(?=\W+\w)/g, "single acting"],
  [/\bcoupling/g, "coupler"],
  [/\bcetop\W*0?([35])\b/g, "d0$1"],
  [/(\d)\s*vdc\b/g, "$1 volt"],
  // British spellings
  [/(cent|met)red/g, "$1ered"],
  [/(cent|met)re/g, "$1er"],
  [/is(ed|er|ing)/g, "iz$1"],
];

const TERM_PATTERN = /\d\/\d(?!\d)|\d+|\p{L}+/gu;

/** Words that people add to a part's name, or leave out, without changing its meaning. */
const STOP_WORDS = new Set(["hydraulic", "hyd", "with", "and", "for", "the", "of", "x", "bore", "npt"]);

function getSingular(term: string): string {
  if (term.length <= 3) return term;
  return term
    .replace(/ies$/, "y")
    .replace(/(ch|sh|ss|x)es$/, "$1")
    .replace(/([^s])s$/, "$1");
}

/** Splits a name, an alias or a query into terms that are independent of case, punctuation and plurals. */
export function splitTerms(text: string): string[] {
  const normalizedText = SPELLING_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    deburr(text).toLowerCase(),
  );
  return (normalizedText.match(TERM_PATTERN) ?? []).map(getSingular);
}

export function removeSizes(query: string): string {
  return SIZE_PATTERNS.reduce((result, pattern) => result.replace(pattern, " "), query.toLowerCase());
}

/** Returns `terms` itself when it holds only stop words. */
export function removeStopWords(terms: readonly string[]): readonly string[] {
  const remainingTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

/** Returns the concatenation of each two adjacent terms: "logsplitter" for "log" and "splitter". */
export function joinAdjacentTerms(terms: readonly string[]): string[] {
  return windowed(terms, 2).map((pair) => pair.join(""));
}

/** Merges each two adjacent terms whose concatenation satisfies `isCompound`, such as "counter" and "balance". */
export function mergeCompoundTerms(terms: readonly string[], isCompound: (term: string) => boolean): string[] {
  const mergedTerms: string[] = [];
  for (const term of terms) {
    const previousTerm = mergedTerms.at(-1);
    if (previousTerm && isCompound(previousTerm + term)) mergedTerms.splice(-1, 1, previousTerm + term);
    else mergedTerms.push(term);
  }
  return mergedTerms;
}
