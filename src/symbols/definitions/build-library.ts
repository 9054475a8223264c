import { SYMBOL_CATEGORIES } from "@/symbols/categories";
import type { SymbolDefinition, SymbolLibrary } from "@/symbols/types";
import { ACTUATORS } from "./families/actuators";
import { CHECK_VALVES } from "./families/check-valves";
import { CONDITIONING_STORAGE } from "./families/conditioning-storage";
import { INSTRUMENTS } from "./families/instruments";
import { MOTORS } from "./families/motors";
import { PRESSURE_FLOW_VALVES } from "./families/pressure-flow-valves";
import { PUMPS } from "./families/pumps";
import { SPOOL_VALVES } from "./families/spool-valves";
import { OPERATORS } from "./spools/operator-list";
import { SPOOLS } from "./spools/spool-list";

/** The palette lists the symbols of a category in this order, so the commonest come first. */
const FAMILIES: readonly (readonly SymbolDefinition[])[] = [
  PUMPS,
  MOTORS,
  ACTUATORS,
  PRESSURE_FLOW_VALVES,
  CHECK_VALVES,
  CONDITIONING_STORAGE,
  INSTRUMENTS,
  SPOOL_VALVES,
];

export function buildLibrary(): SymbolLibrary {
  const symbols = FAMILIES.flat();
  return {
    symbols: SYMBOL_CATEGORIES.flatMap((category) => symbols.filter((symbol) => symbol.category === category)),
    spools: SPOOLS.map(({ key, name, operatorKeys }) => ({ key, name, operatorKeys })),
    operators: OPERATORS.map(({ key, name }) => ({ key, name })),
  };
}
