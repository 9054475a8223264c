import fc from "fast-check";
import { MAX_COORDINATE, MIN_COORDINATE } from "@/project/limits";
import { buildSheet, buildSymbol } from "@test/builders";
import { buildPumpGrid, buildSheetScene, PAPERS } from "@test/scene-builders";
import { findPageViolations } from "@test/scene-rules";

const buildPumpsAt = (positions) =>
  buildPumpGrid(positions.length).map((pump, index) => ({ ...pump, ...positions[index] }));

test("an empty A4 landscape page has a 10 mm margin and a title block of 90 by 35 mm", () => {
  expect(buildSheetScene({})).toMatchObject({
    scale: 1,
    page: { x: -40, y: -40, width: 1188, height: 840 },
    frame: { x: 0, y: 0, width: 1108, height: 760 },
    legend: { x: 748, y: 0, width: 360 },
    titleBlock: { x: 748, y: 620, width: 360, height: 140 },
    drawingBounds: undefined,
  });
});

test("a drawing may extend between the legend and the title block at 100%", () => {
  const symbols = buildPumpsAt([
    { x: 100, y: 70 },
    { x: 100, y: 690 },
    { x: 1000, y: 400 },
  ]);

  expect(buildSheetScene({ symbols }).scale).toBe(1);
});

test.each([
  ["leaves the frame", { x: 0, y: 300 }],
  ["meets the legend", { x: 900, y: 70 }],
  ["meets the title block", { x: 900, y: 600 }],
  ["is far from the origin", { x: -2000, y: 9000 }],
])("the page grows by one step around a single symbol that %s", (_description, position) => {
  expect(buildSheetScene({ symbols: [buildSymbol(position)] }).scale).toBe(0.95);
});

test("the legend and the title block keep their size on paper when the page grows", () => {
  const { scale, legend, titleBlock } = buildSheetScene({ symbols: buildPumpGrid(10) });

  expect(scale).toBeLessThan(0.5);
  expect(legend.width * scale).toBeCloseTo(360);
  expect(titleBlock.height * scale).toBeCloseTo(140);
});

test("moving a symbol inside the drawing leaves a grown page in place", () => {
  const buildFrame = (x) =>
    buildSheetScene({
      symbols: buildPumpsAt([
        { x: 100, y: 100 },
        { x: 1200, y: 1200 },
        { x, y: 500 },
      ]),
    }).frame;

  expect(buildFrame(700)).toEqual(buildFrame(400));
});

test.each([
  [-100, 1800],
  [MIN_COORDINATE, MAX_COORDINATE],
])("no drawing with coordinates from %d to %d is clipped or covered", (min, max) => {
  const coordinate = fc.integer({ min: min / 10, max: max / 10 }).map((value) => value * 10);
  const positionList = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 40, size: "max" });

  const property = fc.property(positionList, fc.constantFrom(...PAPERS), (positions, paper) => {
    const sheet = buildSheet({ symbols: buildPumpsAt(positions) });
    expect(findPageViolations(sheet, buildSheetScene(sheet, paper))).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});
