import fc from "fast-check";
import { getBoxEdges, hasEdgesOverlap } from "./box-edges";
import { BoxIndex } from "./box-index";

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

test("remove deletes only its entry from every cell", () => {
  const removedEntry = { left: -600, top: -600, right: 600, bottom: 600 };
  const keptEntry = { ...removedEntry };
  const index = buildIndex([removedEntry, keptEntry]);

  index.remove(removedEntry);

  expect(index.find(removedEntry)).toBe(keptEntry);
  expect(index.find(removedEntry, (entry) => entry === removedEntry)).toBeUndefined();
});
