import fc from "fast-check";
import { getBoxEdges, hasEdgesOverlap } from "./box-edges";
import { BoxIndex } from "./box-index";

const LARGE_AREA = { left: -600, top: -600, right: 600, bottom: 600 };

const coordinate = fc.integer({ min: -600, max: 600 });
const length = fc.integer({ min: 0, max: 700 });
const edges = fc.record({ x: coordinate, y: coordinate, width: length, height: length }).map(getBoxEdges);

function buildIndex(entries) {
  const index = new BoxIndex();
  entries.forEach((entry) => index.insert(entry));
  return index;
}

test("find can return an entry exactly when it overlaps the area", () => {
  const property = fc.property(fc.array(edges), edges, (entries, area) => {
    const index = buildIndex(entries);

    const foundEntries = entries.filter((expectedEntry) => index.find(area, (entry) => entry === expectedEntry));

    expect(foundEntries).toEqual(entries.filter((entry) => hasEdgesOverlap(entry, area)));
  });
  fc.assert(property, { seed: 1 });
});

test("filter returns an entry that spans several cells once", () => {
  expect(buildIndex([LARGE_AREA]).filter(LARGE_AREA, () => true, Infinity)).toEqual([LARGE_AREA]);
});

test("filter returns at most maxCount entries", () => {
  const index = buildIndex([{ ...LARGE_AREA }, { ...LARGE_AREA }, { ...LARGE_AREA }]);

  expect(index.filter(LARGE_AREA, () => true, 2)).toHaveLength(2);
});

test("remove deletes only its entry from every cell", () => {
  const removedEntry = { ...LARGE_AREA };
  const keptEntry = { ...LARGE_AREA };
  const index = buildIndex([removedEntry, keptEntry]);

  index.remove(removedEntry);

  expect(index.find(removedEntry)).toBe(keptEntry);
  expect(index.find(removedEntry, (entry) => entry === removedEntry)).toBeUndefined();
});
