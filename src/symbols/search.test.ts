import { uniq } from "es-toolkit";
import { assert, property, string } from "fast-check";
import { SYMBOL_LIBRARY } from "./library";
import { searchSymbols } from "./search";
import { getVariantGroupKey } from "./variants";

const TANDEM_LEVER_VALVE = "valve-4-3-tandem-lever-centered";

function searchKeys(query) {
  return searchSymbols(query).map(({ key }) => key);
}

test.each([
  ["ram", "cylinder-double-acting"],
  ["PO check", "check-pilot-operated"],
  ["4/3 tandem", TANDEM_LEVER_VALVE],
  ["4/3 tandem solenoid", "valve-4-3-tandem-solenoid-centered"],
  ["log splitter", "valve-log-splitter"],
  ["log splitter pump", "pump-two-stage"],
  ["hose", "hose"],
  ["open centre", "valve-4-3-open-lever-centered"],
  ["relief", "relief"],
  ["tank", "reservoir"],
  ["shutoff", "valve-shutoff"],
  ["ball valve", "valve-shutoff"],
  ["return filter", "filter-bypass"],
  ["cyl", "cylinder-double-acting"],
  ["press gau", "gauge-pressure"],
  ["pump motor", "pump-electric-motor"],
  ["control valve", TANDEM_LEVER_VALVE],
  ["suction filter", "strainer"],
  ["sight glass", "gauge-level"],
])("the first result for %j is %s", (query, expectedKey) => {
  expect(searchKeys(query)[0]).toBe(expectedKey);
});

test.each([
  ["4-3 Tandem", "4/3 tandem"],
  ["  TANDEM   4 / 3 ", "4/3 tandem"],
  ["4/3tandem", "4/3 tandem"],
  ["four-way three-position", "4/3"],
  ["p.o. check", "po check"],
  ["check PO", "po check"],
  ["logsplitter", "log splitter"],
  ["counter balance", "counterbalance"],
  ["rams", "ram"],
  ["switches", "switch"],
  ["pressurised", "pressurized"],
  ["hydraulic cylinder", "cylinder"],
  ["accumalator", "accumulator"],
  ["guage", "gauge"],
  ["hydralic pump", "pump"],
  ["hyd pump w/ engine", "pump engine"],
  ["DA cylinder", "double acting cylinder"],
  ["dbl acting cylinder", "double acting cylinder"],
  ["3 position valve", "4/3 valve"],
  ["CETOP 3", "d03"],
  ["24VDC motor", "24 volt motor"],
])("%j finds the same symbols as %j", (query, cleanQuery) => {
  expect(searchKeys(cleanQuery)).not.toEqual([]);
  expect(searchKeys(query)).toEqual(searchKeys(cleanQuery));
});

test.each([
  ["1/2 check valve", "check valve"],
  ['hose 3/8"', "hose"],
  ["hose 1/2 x 60", "hose"],
  ['cylinder 4" x 24"', "cylinder"],
  ["22 GPM pump", "pump"],
  ["5hp motor", "motor"],
  ["tank 10 gallons", "tank"],
  ["cylinder 3.5 x 24", "cylinder"],
])("the size in %j is ignored", (query, partName) => {
  expect(searchKeys(query)).toEqual(searchKeys(partName));
});

test.each([
  ["honda engine", "engine"],
  ["relief 2500", "relief"],
  ["return line filter", "return filter"],
])("a modifier in %j that leaves no match is ignored", (query, matchedQuery) => {
  expect(searchKeys(query)).toEqual(searchKeys(matchedQuery));
});

test("a count matches only together with its noun", () => {
  expect(searchKeys("2 spool")).toEqual(["valve-monoblock-2", "valve-loader"]);
});

test('"pto" does not match "p to t"', () => {
  expect(searchKeys("pto")).toEqual(["power-take-off", "pump-fixed"]);
});

test("every symbol is the first result for its own name", () => {
  const missedNames = SYMBOL_LIBRARY.symbols
    .filter(({ key, name }) => searchKeys(name)[0] !== key)
    .map(({ name }) => name);

  expect(missedNames).toEqual([]);
});

test("every alias finds its symbol, or a valve with the same spool", () => {
  const missedAliases = SYMBOL_LIBRARY.symbols.flatMap((definition) =>
    definition.aliases.filter(
      (alias) => !searchSymbols(alias).map(getVariantGroupKey).includes(getVariantGroupKey(definition)),
    ),
  );

  expect(missedAliases).toEqual([]);
});

test("results come from every category that has a match", () => {
  expect(searchKeys("log splitter").sort()).toEqual(["cylinder-double-acting", "pump-two-stage", "valve-log-splitter"]);
});

test.each(["valve", "solenoid", "4/3", "v"])("%j lists each spool once", (query) => {
  const spoolKeys = searchSymbols(query).flatMap(({ combination }) => combination?.spoolKey ?? []);

  expect(spoolKeys.length).toBeGreaterThan(1);
  expect(spoolKeys).toEqual(uniq(spoolKeys));
});

test.each(["", "   ", "sprocket", "pump sprocket", "(*[", "__proto__", "泵"])("%j has no result", (query) => {
  expect(searchSymbols(query)).toEqual([]);
});

test("surrounding spaces never change the results", () => {
  assert(
    property(string({ unit: "grapheme" }), (query) => {
      expect(searchKeys(` ${query} `)).toEqual(searchKeys(query));
    }),
    { seed: 1 },
  );
});
