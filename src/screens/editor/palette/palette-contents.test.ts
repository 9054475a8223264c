import { SYMBOL_CATEGORIES } from "@/symbols/categories";
import { SPOOLS } from "@/symbols/definitions/spools/spool-list";
import { SYMBOL_LIBRARY } from "@/symbols/library";
import { getPaletteContents, getReplacementContents } from "./palette-contents";

function getTileKeys(filter, recentSymbolKeys = []) {
  return getPaletteContents(filter, recentSymbolKeys).definitions.map(({ key }) => key);
}

function getOperatorGroup(title) {
  return getPaletteContents({ tab: "directionalValve" }, []).operatorGroups.find((group) => group.title === title);
}

test("every symbol has a tile under some tab and operator", () => {
  const tileKeys = SYMBOL_CATEGORIES.flatMap((tab) =>
    [undefined, ...getPaletteContents({ tab }, []).operatorGroups].flatMap((operatorGroup) =>
      getTileKeys({ tab, operatorGroup }),
    ),
  );

  expect(new Set(tileKeys)).toEqual(new Set(SYMBOL_LIBRARY.symbols.map(({ key }) => key)));
});

test("the directional valves tab shows each spool once, with its commonest operator", () => {
  const { definitions } = getPaletteContents({ tab: "directionalValve" }, []);

  expect(definitions.flatMap(({ combination }) => combination ?? [])).toEqual(
    SPOOLS.map(({ key, operatorKeys }) => ({ spoolKey: key, operatorKey: operatorKeys[0] })),
  );
});

test("an operator applies to spools of every position count", () => {
  const tileKeys = getTileKeys({ tab: "directionalValve", operatorGroup: getOperatorGroup("Solenoid") });

  expect(tileKeys).toEqual(
    expect.arrayContaining(["valve-4-3-tandem-solenoid-centered", "valve-4-2-parallel-solenoid-spring"]),
  );
});

test("an operator hides the spools that do not exist with it", () => {
  expect(getTileKeys({ tab: "directionalValve", operatorGroup: getOperatorGroup("Servo") })).toEqual([
    "valve-4-3-closed-servo",
  ]);
});

test("a search offers only the operators of the spools that it found", () => {
  const { operatorGroups } = getPaletteContents({ tab: "pump", query: "3/3 tandem" }, []);

  expect(operatorGroups.map(({ title }) => title)).toEqual(["Lever", "Air", "Lever, 1 detent"]);
});

test.each(["tank", "motor", "electric motor", "cylinder"])("%j finds a few spools and offers no operator", (query) => {
  const { definitions, operatorGroups } = getPaletteContents({ tab: "pump", query }, []);

  expect(definitions.some(({ combination }) => combination)).toBe(true);
  expect(operatorGroups).toEqual([]);
});

test("a search that finds mostly spools offers operators although another symbol is first", () => {
  const { definitions, operatorGroups } = getPaletteContents({ tab: "pump", query: "3 way valve" }, []);

  expect(definitions[0].combination).toBeUndefined();
  expect(operatorGroups).not.toEqual([]);
});

test("a tab without spools offers no operator", () => {
  expect(getPaletteContents({ tab: "pump" }, []).operatorGroups).toEqual([]);
});

test("a blank query shows the tab", () => {
  expect(getTileKeys({ tab: "motor", query: "  " })).toEqual(getTileKeys({ tab: "motor" }));
});

test("recent symbols keep their order and their operators", () => {
  const recentSymbolKeys = ["valve-4-3-closed-servo", "hose", "valve-4-3-closed-lever-centered"];

  expect(getTileKeys({ tab: "recent" }, recentSymbolKeys)).toEqual(recentSymbolKeys);
});

test("a search for a replacement stays within the category", () => {
  const { definitions } = getReplacementContents("pump", { query: "log splitter" });

  expect(definitions.map(({ key }) => key)).toEqual(["pump-two-stage"]);
});
