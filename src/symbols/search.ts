import { memoize, once, sumBy, uniq } from "es-toolkit";
import MiniSearch, { type SearchOptions } from "minisearch";
import { CATEGORY_DETAILS, SYMBOL_CATEGORIES } from "./categories";
import { SYMBOL_LIBRARY } from "./library";
import { joinAdjacentTerms, mergeCompoundTerms, removeSizes, removeStopWords, splitTerms } from "./search-terms";
import type { SymbolDefinition } from "./types";
import { collapseVariants, getCategorySymbols, getVariantGroupKey } from "./variants";

/** A name or an alias. */
interface Phrase {
  readonly terms: readonly string[];
  /** `terms` and each adjacent pair joined, so that "logsplitter" matches "log splitter". */
  readonly indexedTerms: readonly string[];
  readonly letterCount: number;
}

interface SearchEntry {
  /** Index in the library. */
  readonly id: number;
  readonly definition: SymbolDefinition;
  readonly name: Phrase;
  /** `name` without its accessories: "gauge, pressure" for "gauge, pressure, with shutoff". */
  readonly baseName: Phrase;
  readonly aliases: readonly Phrase[];
  readonly category: Phrase;
  /** Index of the symbol's tile in its category, which lists the commonest first. */
  readonly tileIndex: number;
}

const MATCH_RANKS = {
  wholeName: 0,
  baseNameTermsOrWholeAlias: 1,
  baseNamePrefixes: 2,
  namePrefixes: 3,
  aliasPrefixes: 4,
  other: 5,
};

const MIN_CORRECTED_TERM_LENGTH = 4;
/** Allows one typing error in a term of up to 7 letters, and two in a longer term. */
const CORRECTION_OPTIONS: SearchOptions = { fuzzy: 0.2, maxFuzzy: 2 };

/** Skips "valve", so that "sequence" counts as the whole of the name "valve, sequence". */
function countLetters(terms: readonly string[]): number {
  return sumBy(removeStopWords(terms), (term) => (term === "valve" ? 0 : term.length));
}

const parsePhrase = memoize((text: string): Phrase => {
  const terms = splitTerms(text);
  return { terms, indexedTerms: [...terms, ...joinAdjacentTerms(terms)], letterCount: countLetters(terms) };
});

function getPhrases({ name, aliases, category }: SearchEntry): Phrase[] {
  return [name, ...aliases, category];
}

function buildEntries(): SearchEntry[] {
  const tileIndexes = new Map(
    SYMBOL_CATEGORIES.flatMap((category) =>
      getCategorySymbols(category).map((definition, index) => [getVariantGroupKey(definition), index] as const),
    ),
  );
  return SYMBOL_LIBRARY.symbols.map((definition, id) => ({
    id,
    definition,
    name: parsePhrase(definition.name),
    baseName: parsePhrase(definition.name.replace(/, with .*/, "")),
    aliases: definition.aliases.map((alias) => parsePhrase(alias)),
    category: parsePhrase(CATEGORY_DETAILS[definition.category].title),
    tileIndex: tileIndexes.get(getVariantGroupKey(definition)) ?? 0,
  }));
}

/** The index is built for the first query, which keeps it out of the app's start-up. */
const getSearchIndex = once(() => {
  const entries = buildEntries();
  const termIndex = new MiniSearch({
    fields: ["text"],
    tokenize: (text) => text.split(" "),
  });
  for (const entry of entries) {
    termIndex.add({ id: entry.id, text: uniq(getPhrases(entry).flatMap((phrase) => phrase.indexedTerms)).join(" ") });
  }
  const vocabulary = new Set(entries.flatMap(getPhrases).flatMap((phrase) => phrase.terms));
  return { entries, termIndex, vocabulary };
});

// MiniSearch's own score favors rare terms and short texts, which ranks special parts above the common ones.
function getMatchRank({ name, baseName, aliases }: SearchEntry, terms: readonly string[], letterCount: number): number {
  const hasTerms = ({ indexedTerms }: Phrase) => terms.every((term) => indexedTerms.includes(term));
  const isWholeMatch = (phrase: Phrase) => phrase.letterCount === letterCount && hasTerms(phrase);
  const hasPrefixes = ({ indexedTerms }: Phrase) =>
    terms.every((term) => indexedTerms.some((indexedTerm) => indexedTerm.startsWith(term)));

  if (isWholeMatch(name)) return MATCH_RANKS.wholeName;
  if (hasTerms(baseName) || aliases.some(isWholeMatch)) return MATCH_RANKS.baseNameTermsOrWholeAlias;
  if (hasPrefixes(baseName)) return MATCH_RANKS.baseNamePrefixes;
  if (hasPrefixes(name)) return MATCH_RANKS.namePrefixes;
  return aliases.some(hasPrefixes) ? MATCH_RANKS.aliasPrefixes : MATCH_RANKS.other;
}

/** Memoized, because each keystroke repeats every term of the query except the last. */
const findEntryIds = memoize((prefix: string): ReadonlySet<unknown> => {
  const results = getSearchIndex().termIndex.search(prefix, { prefix: true });
  return new Set(results.map((result): unknown => result.id));
});

function findEntries(terms: readonly string[]): SearchEntry[] {
  const idSets = terms.map((term) => findEntryIds(term));
  return getSearchIndex().entries.filter((entry) => idSets.every((ids) => ids.has(entry.id)));
}

function rankEntries(terms: readonly string[]): SearchEntry[] {
  const letterCount = countLetters(terms);
  return findEntries(terms)
    .map((entry) => ({ entry, rank: getMatchRank(entry, terms, letterCount) }))
    .sort((first, second) => first.rank - second.rank || first.entry.tileIndex - second.entry.tileIndex)
    .map((match) => match.entry);
}

/** A count forms a compound with its noun, so that "3 way" does not match a 4-way valve with 3 detents. */
function isCompound(term: string): boolean {
  return getSearchIndex().vocabulary.has(term) || (/^\d\p{L}/u.test(term) && findEntryIds(term).size > 0);
}

function correctSpelling(term: string): string {
  if (term.length < MIN_CORRECTED_TERM_LENGTH || findEntryIds(term).size > 0) return term;
  return getSearchIndex().termIndex.search(term, CORRECTION_OPTIONS)[0]?.terms[0] ?? term;
}

function parseQuery(query: string): readonly string[] {
  const terms = mergeCompoundTerms(removeStopWords(splitTerms(removeSizes(query))), isCompound);
  // A correction can yield a stop word, as "hydralic" does.
  return removeStopWords(terms.map(correctSpelling));
}

/** The last word names the part. Each other term is kept only if a match remains: "honda engine 200" is "engine". */
function omitUnmatchedModifiers(terms: readonly string[]): readonly string[] {
  const nounIndex = terms.findLastIndex((term) => /\p{L}/u.test(term));
  if (nounIndex === -1) return terms;
  const keptTerms = terms.slice(nounIndex, nounIndex + 1);
  for (const modifier of terms.toSpliced(nounIndex, 1).reverse()) {
    if (findEntries([modifier, ...keptTerms]).length > 0) keptTerms.push(modifier);
  }
  return keptTerms;
}

/** Returns the symbols that match `query`, best first. Each spool appears once, with its best operator. */
export function searchSymbols(query: string): SymbolDefinition[] {
  const terms = omitUnmatchedModifiers(parseQuery(query));
  if (terms.length === 0) return [];
  return collapseVariants(rankEntries(terms).map((entry) => entry.definition));
}
