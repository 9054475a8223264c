import type { SymbolCategory } from "@/symbols/categories";
import { getSymbolDefinition } from "@/symbols/library";
import { applyOperatorGroup, getAvailableOperatorGroups, type OperatorGroup } from "@/symbols/operator-groups";
import { searchSymbols } from "@/symbols/search";
import type { SymbolDefinition } from "@/symbols/types";
import { getCategorySymbols } from "@/symbols/variants";

/** A list that does not start with a spool offers operators when at least this fraction of it is spools. */
const MIN_SPOOL_FRACTION = 2 / 3;

export interface PaletteFilter {
  readonly tab: SymbolCategory | "recent";
  /** Absent while the search field is closed. A query that is not blank overrides `tab`. */
  readonly query?: string;
  /** Absent to show each spool with its commonest or best matching operator. */
  readonly operatorGroup?: OperatorGroup;
}

export interface PaletteContents {
  readonly definitions: readonly SymbolDefinition[];
  /** Empty when there is no operator to choose. */
  readonly operatorGroups: readonly OperatorGroup[];
}

export function hasQuery({ query = "" }: Pick<PaletteFilter, "query">): boolean {
  return query.trim() !== "";
}

/** False for "tank", whose results include a few spools with a port to tank. */
function isSpoolList(definitions: readonly SymbolDefinition[]): boolean {
  const spools = definitions.filter((definition) => definition.combination);
  return spools[0] === definitions[0] || spools.length >= MIN_SPOOL_FRACTION * definitions.length;
}

function buildContents(definitions: readonly SymbolDefinition[], operatorGroup?: OperatorGroup): PaletteContents {
  if (!isSpoolList(definitions)) return { definitions, operatorGroups: [] };
  return {
    definitions: operatorGroup ? applyOperatorGroup(definitions, operatorGroup) : definitions,
    operatorGroups: getAvailableOperatorGroups(definitions),
  };
}

export function getPaletteContents(filter: PaletteFilter, recentSymbolKeys: readonly string[]): PaletteContents {
  const { tab, query = "", operatorGroup } = filter;
  if (hasQuery(filter)) return buildContents(searchSymbols(query), operatorGroup);
  if (tab === "recent") return { definitions: recentSymbolKeys.map(getSymbolDefinition), operatorGroups: [] };
  return buildContents(getCategorySymbols(tab), operatorGroup);
}

/** Unlike the palette's search, this one stays within `category`. */
export function getReplacementContents(category: SymbolCategory, filter: Omit<PaletteFilter, "tab">): PaletteContents {
  const { query = "", operatorGroup } = filter;
  const definitions = hasQuery(filter)
    ? searchSymbols(query).filter((definition) => definition.category === category)
    : getCategorySymbols(category);
  return buildContents(definitions, operatorGroup);
}
