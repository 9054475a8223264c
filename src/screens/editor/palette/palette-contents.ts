import type { SymbolCategory } from "@/symbols/categories";
import { getSymbolDefinition } from "@/symbols/library";
import { applyOperatorGroup, getAvailableOperatorGroups, type OperatorGroup } from "@/symbols/operator-groups";
import { searchSymbols } from "@/symbols/search";
import type { SymbolDefinition } from "@/symbols/types";
import { getCategorySymbols } from "@/symbols/variants";

export interface PaletteFilter {
  readonly tab: SymbolCategory | "recent";
  /** Absent while the search field is closed. A query that is not blank overrides `tab`. */
  readonly query?: string;
  /** Absent to show each spool with its commonest or best matching operator. */
  readonly operatorGroup?: OperatorGroup;
}

interface PaletteContents {
  readonly definitions: readonly SymbolDefinition[];
  /** Empty when there is no operator to choose. */
  readonly operatorGroups: readonly OperatorGroup[];
}

export function hasQuery({ query = "" }: Pick<PaletteFilter, "query">): boolean {
  return query.trim() !== "";
}

function buildContents(definitions: readonly SymbolDefinition[], operatorGroup?: OperatorGroup): PaletteContents {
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
