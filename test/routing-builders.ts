import type { Connection, Sheet, SymbolInstance } from "@/project/types";
import { getNetGeometries } from "@/routing/net-geometry";
import { repairRoutes } from "@/routing/repair-routes";
import { buildSheet, buildSymbol } from "./builders";

/** Symbols for routing tests, by id without its digits. The comments give the ports relative to the origin. */
const DEF_KEYS = {
  pump: "pump-fixed", // P (0, -50), S (0, 50)
  check: "check", // OUT (0, -30), IN (0, 30)
  gauge: "gauge-pressure", // IN (0, 40)
  plug: "plug", // P (-20, 0)
  valve: "valve-4-3-tandem-lever-centered", // A (-10, -40), B (10, -40), P (-10, 40), T (10, 40)
  cylinder: "cylinder-double-acting", // A (-40, 40), B (40, 40)
  engine: "engine", // No port. The bounds reach from (-30, -30) to (60, 30).
};

export function buildSymbolAt(id: string, x: number, y: number, rotation = 0): SymbolInstance {
  return buildSymbol({ id, defKey: DEF_KEYS[id.replace(/\d+$/, "")], x, y, rotation });
}

/** Parses a list of the form "0,0 10,0". */
export function parsePoints(text: string) {
  return text.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return { x, y };
  });
}

export function buildRoutedSheet(symbols: SymbolInstance[], connections: Connection[]): Sheet {
  return repairRoutes(buildSheet({ symbols, connections }));
}

/** Applies `changes` as one edit. */
export function editSheet(sheet: Sheet, changes: Partial<Sheet>): Sheet {
  return repairRoutes({ ...sheet, ...changes }, sheet);
}

export function getJunctions(sheet: Sheet) {
  return getNetGeometries(sheet).flatMap(({ junctions }) => junctions);
}
