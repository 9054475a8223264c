import { SYMBOL_CATEGORIES } from "@/symbols/categories";
import type { SymbolDefinition, SymbolLibrary } from "@/symbols/types";
import { ACTUATORS } from "./families/actuators";
import { HEADERS, PARALLEL_MANIFOLDS, SERIES_MANIFOLDS } from "./families/bar-manifolds";
import { CHECK_VALVES } from "./families/check-valves";
import { CONDITIONING_STORAGE } from "./families/conditioning-storage";
import { FITTINGS, OFF_SHEET_CONNECTORS, SWIVEL } from "./families/fittings";
import { GENERIC_BLOCKS } from "./families/generic-blocks";
import { INSTRUMENTS } from "./families/instruments";
import { MONOBLOCK_VALVES } from "./families/monoblock-valves";
import { MOTORS } from "./families/motors";
import { PILOT_AND_LOGIC_VALVES } from "./families/pilot-and-logic-valves";
import { COVER_PLATES, RELIEF_SUBPLATE, SUBPLATE } from "./families/plates";
import { PRESSURE_FLOW_VALVES } from "./families/pressure-flow-valves";
import { PUMPS } from "./families/pumps";
import { SANDWICH_VALVES } from "./families/sandwich-valves";
import { SHUTOFF_VALVES } from "./families/shutoff-valves";
import { AUTO_CYCLE_VALVE, LOG_SPLITTER_VALVE } from "./families/splitter-valves";
import { SPOOL_VALVES } from "./families/spool-valves";
import { STEERING_UNITS } from "./families/steering-units";

/** The palette lists the symbols of a category in this order, so the commonest come first. */
const FAMILIES: readonly (SymbolDefinition | readonly SymbolDefinition[])[] = [
  PUMPS,
  MOTORS,
  ACTUATORS,
  PRESSURE_FLOW_VALVES,
  CHECK_VALVES,
  CONDITIONING_STORAGE,
  INSTRUMENTS,
  SPOOL_VALVES,
  LOG_SPLITTER_VALVE,
  MONOBLOCK_VALVES,
  SHUTOFF_VALVES,
  AUTO_CYCLE_VALVE,
  STEERING_UNITS,
  PILOT_AND_LOGIC_VALVES,
  SUBPLATE,
  PARALLEL_MANIFOLDS,
  FITTINGS,
  OFF_SHEET_CONNECTORS,
  SERIES_MANIFOLDS,
  HEADERS,
  RELIEF_SUBPLATE,
  SANDWICH_VALVES,
  COVER_PLATES,
  SWIVEL,
  GENERIC_BLOCKS,
];

export function buildLibrary(): SymbolLibrary {
  const symbols = FAMILIES.flat();
  return {
    symbols: SYMBOL_CATEGORIES.flatMap((category) => symbols.filter((symbol) => symbol.category === category)),
  };
}
