import fc from "fast-check";
import { hasOverlap } from "./box";
import { BoxIndex } from "./box-index";

const coordinate = fc.integer({ min: -600, max: 600 });
const length = fc.integer({ min: 0, max: 700 });
const box = fc.record({ x: coordinate, y: coordinate, width: length, height: length });

test("search returns each overlapping box once, and no removed box", () => {
  const property = fc.property(fc.array(box), fc.array(box), box, (keptBoxes, removedBoxes, area) => {
    const index = new BoxIndex();
    [...keptBoxes, ...removedBoxes].forEach((entry) => index.insert(entry));
    removedBoxes.forEach((entry) => index.remove(entry));

    const foundBoxes = index.search(area).sort((first, second) => keptBoxes.indexOf(first) - keptBoxes.indexOf(second));

    expect(foundBoxes).toEqual(keptBoxes.filter((entry) => hasOverlap(entry, area)));
  });
  fc.assert(property, { seed: 1 });
});
