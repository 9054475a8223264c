import { uniqBy } from "es-toolkit";
import type { SymbolCategory } from "./categories";
import { SYMBOL_LIBRARY } from "./library";
import type { SymbolDefinition } from "./types";

/** Directional valves that differ only in their operator share this key. Every other symbol has its own. */
export function getVariantGroupKey(definition: SymbolDefinition): string {
  return definition.combination?.spoolKey ?? definition.key;
}

/** Keeps the first valve of each spool, and every other symbol. */
export function collapseVariants(definitions: readonly SymbolDefinition[]): SymbolDefinition[] {
  return uniqBy(definitions, getVariantGroupKey);
}

/** Returns the category's symbols, commonest first. Each spool appears once, with its commonest operator. */
export function getCategorySymbols(category: SymbolCategory): SymbolDefinition[] {
  return collapseVariants(SYMBOL_LIBRARY.symbols.filter((definition) => definition.category === category));
}
