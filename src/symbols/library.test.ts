import { SYMBOL_CATEGORIES } from "./categories";
import { buildLibrary } from "./definitions/build-library";
import { OPERATORS } from "./definitions/spools/operator-list";
import { SPOOLS } from "./definitions/spools/spool-list";
import { findSymbolDefinition, getSymbolDefinition, SYMBOL_LIBRARY } from "./library";

const { symbols } = SYMBOL_LIBRARY;

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test("symbols.json equals the output of `npm run generate:symbols`", () => {
  expect(SYMBOL_LIBRARY).toEqual(JSON.parse(JSON.stringify(buildLibrary())));
});

test("getSymbolDefinition returns the definition that has the key", () => {
  expect(getSymbolDefinition("pump-fixed")).toMatchObject({ key: "pump-fixed", name: "pump", prefix: "P" });
});

test("getSymbolDefinition throws an error that names an unknown key", () => {
  expect(() => getSymbolDefinition("pump-unknown")).toThrow('"pump-unknown"');
});

test.each(["pump-unknown", "constructor", ""])("findSymbolDefinition returns undefined for the key %j", (key) => {
  expect(findSymbolDefinition(key)).toBeUndefined();
});

test.each(["key", "name"])("no two symbols have the same %s", (field) => {
  expect(findDuplicates(symbols.map((symbol) => symbol[field]))).toEqual([]);
});

test("symbols are grouped by category in the order of the palette's tabs", () => {
  const categoryIndexes = symbols.map(({ category }) => SYMBOL_CATEGORIES.indexOf(category));

  expect(categoryIndexes).toEqual(categoryIndexes.toSorted((first, second) => first - second));
});

test("each spool has one symbol for each of its operators", () => {
  const expectedCombinations = SPOOLS.flatMap((spool) =>
    spool.operatorKeys.map((operatorKey) => ({ spoolKey: spool.key, operatorKey })),
  );

  expect(symbols.flatMap((symbol) => symbol.combination ?? [])).toEqual(expectedCombinations);
});

test("the operators are exactly those that the spools refer to", () => {
  expect(new Set(OPERATORS.map(({ key }) => key))).toEqual(new Set(SPOOLS.flatMap((spool) => spool.operatorKeys)));
});
