import { getSymbolDefinition, SYMBOL_LIBRARY } from "./library";

function listDeclaredPortIds({ paths = {}, roles = {} }) {
  return [...Object.values(paths).flat(2), ...Object.values(roles).flat()];
}

function getPaths(key) {
  return getSymbolDefinition(key).behavior.paths;
}

test("behaviors name only ports that their symbols have", () => {
  const unknownPorts = SYMBOL_LIBRARY.symbols.flatMap(({ key, ports, behavior }) =>
    listDeclaredPortIds(behavior)
      .filter((portId) => !ports.some(({ id }) => id === portId))
      .map((portId) => `${key}.${portId}`),
  );

  expect(unknownPorts).toEqual([]);
});

test("each working port has a path or a role, except on instruments and off-sheet connectors", () => {
  const undeclaredPorts = SYMBOL_LIBRARY.symbols
    .filter(({ category, notation }) => category !== "instrumentation" && !notation?.endsWith("Connector"))
    .flatMap(({ key, ports, behavior }) =>
      ports
        .filter(({ id, kind }) => kind === "working" && !listDeclaredPortIds(behavior).includes(id))
        .map(({ id }) => `${key}.${id}`),
    );

  expect(undeclaredPorts).toEqual([]);
});

test("exactly the pumps have pump outlets", () => {
  expect(SYMBOL_LIBRARY.symbols.filter(({ behavior }) => behavior.roles?.pumpOutlet)).toEqual(
    SYMBOL_LIBRARY.symbols.filter(({ category }) => category === "pump"),
  );
});

test("each symbol that is named after a relief has a relief path", () => {
  const reliefs = SYMBOL_LIBRARY.symbols.filter(({ name }) => name.includes("relief"));

  expect(reliefs.filter(({ behavior }) => !behavior.paths?.relief).map(({ key }) => key)).toEqual([]);
});

test.each([
  ["valve-4-3-tandem-lever-centered", "switched", "P-A B-T P-T P-B A-T"],
  ["valve-4-3-float-lever-centered", "switched", "P-A B-T A-B A-T P-B"],
  ["valve-2-2-normally-open-solenoid-spring", "closable", "P-A"],
  ["valve-3-2-selector-solenoid-spring", "partial", "P-B P-A"],
])("the paths of %s are derived from its spool positions", (key, kind, expectedPaths) => {
  expect(getPaths(key)).toEqual({ [kind]: expectedPaths.split(" ").map((path) => path.split("-")) });
});

test("a series manifold leads from each station's T to the next station's P", () => {
  expect(getPaths("manifold-series-2").open).toEqual(
    expect.arrayContaining([
      ["P", "VALVE_P1"],
      ["VALVE_T1", "VALVE_P2"],
      ["VALVE_T2", "T"],
    ]),
  );
});

test("an open center steering unit connects P to T", () => {
  expect(getPaths("steering-unit").switched).toContainEqual(["P", "T"]);
});

test("the inlet of an accumulator safety block reaches its relief only through a closable path", () => {
  expect(getPaths("accumulator-safety-block")).toEqual({ closable: [["IN", "OUT"]], relief: [["OUT", "T"]] });
});
