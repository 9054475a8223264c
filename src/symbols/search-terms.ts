import { deburr } from "es-toolkit";

/** Applied in order to lowercase text, so that each spelling of a term yields the same token. */
const SPELLING_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // "n.c." and "p/o"
  [/\b([a-z])[./]([a-z])\b/g, "$1$2"],
  [/\btwo\b/g, "2"],
  [/\bthree\b/g, "3"],
  [/\bfour\b/g, "4"],
  // "4-way 3-position" and "3 position 4 way"
  [/(\d)\W*(?:way|port)s?\W*(\d)\W*pos[a-z]*/g, "$1/$2"],
  [/(\d)\W*pos[a-z]*\W*(\d)\W*(?:way|port)s?/g, "$2/$1"],
  // "4-3", "4 3", "4x3" and "43"
  [/(^|[^\d/])([2-6])\s*[/\\x×–-]?\s*([2-4])(?![\d/])/g, "$1$2/$3"],
  [/\bgu?age/g, "gauge"],
  [/\bdcv\b|directional control/g, "directional"],
  // British spellings
  [/(cent|met)red/g, "$1ered"],
  [/(cent|met)re/g, "$1er"],
  [/is(ed|er|ing)/g, "iz$1"],
];

const TERM_PATTERN = /\d\/\d(?!\d)|\d+|\p{L}+/gu;

/** Words that people add to a part's name, or leave out, without changing its meaning. */
const STOP_WORDS = new Set(["hydraulic", "with", "and", "for", "the", "of"]);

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

/** Returns `terms` itself when it holds only stop words. */
export function removeStopWords(terms: readonly string[]): readonly string[] {
  const remainingTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

/** Returns the concatenation of each two adjacent terms: "logsplitter" for "log" and "splitter". */
export function joinAdjacentTerms(terms: readonly string[]): string[] {
  return terms.slice(1).map((_term, index) => terms.slice(index, index + 2).join(""));
}

/** Merges two adjacent terms when `vocabulary` has them as one, such as "counter" and "balance". */
export function mergeCompoundTerms(terms: readonly string[], vocabulary: ReadonlySet<string>): string[] {
  const mergedTerms: string[] = [];
  for (const term of terms) {
    const previousTerm = mergedTerms.at(-1);
    if (previousTerm && vocabulary.has(previousTerm + term)) mergedTerms.splice(-1, 1, previousTerm + term);
    else mergedTerms.push(term);
  }
  return mergedTerms;
}
