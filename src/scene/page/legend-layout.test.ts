import { containsBox, hasOverlap } from "@/geometry/box";
import { MAX_NOTE_LENGTH, MAX_SYMBOLS_PER_SHEET } from "@/project/limits";
import { buildSymbol } from "@test/builders";
import { buildPumpGrid, buildSheetScene, findTexts, getTextBounds, PAPERS, readTexts } from "@test/scene-builders";

function measureLegend(rowCount) {
  const scene = buildSheetScene({ symbols: buildPumpGrid(rowCount) }, { paperSize: "A3" });
  const rows = findTexts(scene, "legend").filter((text) => text.boldPrefixLength);
  return { columnCount: new Set(rows.map((row) => row.x)).size, fontSize: rows[0].fontSize * scene.scale };
}

test("a row reads designator, dash and name, with the note beneath", () => {
  const [, name, note] = findTexts(buildSheetScene({ symbols: [buildSymbol({ note: "6 GPM" })] }), "legend");

  expect(name).toMatchObject({ text: "P1 – pump", boldPrefixLength: 2 });
  expect(note.text).toBe("6 GPM");
  expect(note.y).toBeGreaterThan(name.y);
});

test("rows are in designator order", () => {
  const symbols = [
    buildSymbol({ id: "older", designator: "P10" }),
    buildSymbol({ id: "newer", designator: "P2", x: 400 }),
  ];

  expect(readTexts(buildSheetScene({ symbols }), "legend")).toEqual(["LEGEND", "P2 – pump", "P10 – pump"]);
});

test.each([
  [30, 1],
  [70, 2],
  [130, 3],
])("%d rows fill %d columns on A3 at the full font size", (rowCount, columnCount) => {
  expect(measureLegend(rowCount)).toEqual({ columnCount, fontSize: expect.closeTo(12) });
});

test("the font size falls when the columns are full", () => {
  expect(measureLegend(200).fontSize).toBeLessThan(12);
});

describe.each([
  ...PAPERS.map((paper) => ({ ...paper, notePattern: "Set to 2500 PSI, then lock. " })),
  { paperSize: "A4", orientation: "portrait", notePattern: "W" },
  { paperSize: "A4", orientation: "landscape", notePattern: "1\n" },
])("300 rows with notes of $notePattern on $paperSize $orientation", ({ notePattern, ...paper }) => {
  const note = "".padEnd(MAX_NOTE_LENGTH, notePattern);
  const symbols = buildPumpGrid(MAX_SYMBOLS_PER_SHEET, { note });
  const scene = buildSheetScene({ symbols }, paper);

  test("keep every character", () => {
    const expectedText = `LEGEND${symbols.map(({ designator }) => `${designator} – pump ${note}`).join("")}`;

    expect(readTexts(scene, "legend").join("").replace(/\s/g, "")).toBe(expectedText.replace(/\s/g, ""));
  });

  test("stay above the title block, within 40% of the frame's width", () => {
    expect(scene.legend.width / scene.frame.width).toBeLessThan(0.4001);
    expect(hasOverlap(scene.legend, scene.titleBlock)).toBe(false);
  });

  test("have each line inside its row and the legend", () => {
    const overflowingLines = scene.items.flatMap(({ bounds, texts }) =>
      texts
        .filter((text) => text.kind === "legend")
        .filter((text) => ![bounds, scene.legend].every((box) => containsBox(box, getTextBounds(text)))),
    );

    expect(overflowingLines).toEqual([]);
  });
});
