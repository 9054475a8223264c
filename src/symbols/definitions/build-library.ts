import { SYMBOL_CATEGORIES } from "@/symbols/categories";
import type { SymbolDefinition, SymbolLibrary } from "@/symbols/types";
import { PUMPS } from "./families/pumps";
import { SPOOL_VALVES } from "./families/spool-valves";

/** The palette lists the symbols of a category in this order, so the commonest come first. */
const FAMILIES: readonly (readonly SymbolDefinition[])[] = [PUMPS, SPOOL_VALVES];

export function buildLibrary(): SymbolLibrary {
  const symbols = FAMILIES.flat();
  return {
    symbols: SYMBOL_CATEGORIES.flatMap((category) => symbols.filter((symbol) => symbol.category === category)),
    spools: [{ key: "4-3-tandem", name: "valve, 4/3 tandem center", operatorKeys: ["lever-centered"] }],
    operators: [{ key: "lever-centered", name: "lever, spring centered" }],
  };
}
