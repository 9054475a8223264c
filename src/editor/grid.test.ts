import { sum } from "es-toolkit";
import { buildGridPath } from "./grid";

const AREA = { x: 3, y: 14, width: 97, height: 25 };

test("each row starts with a dot that is centered on a grid point", () => {
  const { pathData, stroke } = buildGridPath(AREA, 1.5);

  const startX = 10 - stroke.dashArray[0] / 2;
  expect(pathData).toBe(`M${startX} 20L100 20M${startX} 30L100 30`);
});

test.each([
  [4, 10],
  [1.25, 10],
  [0.75, 20],
  [0.1, 160],
])("at zoom %d the dots are %d units apart", (zoom, expectedStep) => {
  expect(sum(buildGridPath(AREA, zoom).stroke.dashArray)).toBeCloseTo(expectedStep);
});
