import { range } from "es-toolkit";
import { createGuideFinder } from "./alignment-guides";

const MOVED_PORT = { x: 100, y: 100 };

test("a guide runs to the nearest aligned port on each axis", () => {
  const findGuides = createGuideFinder([
    { x: 100, y: 400 },
    { x: 100, y: 20 },
    { x: 250, y: 100 },
    { x: 110, y: 110 },
  ]);

  expect(findGuides([MOVED_PORT]).map(({ end }) => end)).toEqual([
    { x: 100, y: 20 },
    { x: 250, y: 100 },
  ]);
});

test("a distant port gives no guide", () => {
  expect(createGuideFinder([{ x: 100, y: 2000 }])([MOVED_PORT])).toEqual([]);
});

test("a large group shows only its shortest guides", () => {
  const findGuides = createGuideFinder(range(20).map((index) => ({ x: index * 20, y: 300 - index * 10 })));

  const guides = findGuides(range(20).map((index) => ({ x: index * 20, y: 0 })));

  expect(guides.map(({ end }) => end.y)).toEqual([110, 120]);
});
