import { buildSheet, buildSymbol } from "@test/builders";
import { buildLegendRows } from "./legend-rows";

test("a row holds the designator, the symbol's name and the note", () => {
  const rows = buildLegendRows(buildSheet({ symbols: [buildSymbol({ note: "6 GPM" })] }));

  expect(rows).toEqual([{ symbolId: "symbol-1", designator: "P1", name: "pump", note: "6 GPM" }]);
});

test("rows are sorted by prefix and then by number", () => {
  const symbols = ["V10", "MF1", "V2", "M3", "A1"].map((designator) => buildSymbol({ id: designator, designator }));

  const rows = buildLegendRows(buildSheet({ symbols }));

  expect(rows.map((row) => row.designator)).toEqual(["A1", "M3", "MF1", "V2", "V10"]);
});
