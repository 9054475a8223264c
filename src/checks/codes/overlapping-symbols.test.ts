import { editNetlist } from "@test/circuit-builder";
import { listFindings } from "@test/circuit-findings";
import { OPEN_CENTER } from "@test/valid-circuits";

function addSymbols(symbols) {
  return editNetlist(OPEN_CENTER, {
    symbols: { P1: { defKey: "pump-fixed", x: 0, y: 0 }, T1: { defKey: "reservoir", x: 0, y: 300 }, ...symbols },
  });
}

test("an engine whose shaft touches the pump's does not overlap it", () => {
  expect(listFindings(addSymbols({ M1: { defKey: "engine", x: -120, y: 0 } }))).toEqual([]);
});

test("the newer of two overlapping symbols is reported", () => {
  expect(listFindings(addSymbols({ M1: { defKey: "engine", x: -110, y: 0 } }))).toEqual([
    "overlappingSymbols: M1 overlaps P1",
  ]);
});

test("each symbol of a stack is reported once", () => {
  const engine = { defKey: "engine", x: 500, y: 0 };

  expect(listFindings(addSymbols({ M1: engine, M2: engine, M3: engine }))).toEqual([
    "overlappingSymbols: M2 overlaps M1",
    "overlappingSymbols: M3 overlaps M1",
  ]);
});

test.each(["breather", "gauge-level", "heater"])("a %s may overlap the reservoir", (defKey) => {
  expect(listFindings(addSymbols({ X1: { defKey, x: 70, y: 260 } }))).toEqual([]);
});

test("a tank accessory may not overlap other symbols", () => {
  expect(listFindings(addSymbols({ T2: { defKey: "breather", x: 20, y: 0 } }))).toEqual([
    "overlappingSymbols: T2 overlaps P1",
  ]);
});
