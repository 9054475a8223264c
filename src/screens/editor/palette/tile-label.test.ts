import { getTileLabel } from "./tile-label";

test.each([
  ["pump", "Pump", ""],
  ["cylinder, single acting, spring return", "Cylinder", "single acting, spring return"],
  ["valve, relief, pilot operated", "Relief valve", "pilot operated"],
  ["valve, 4/3 tandem center, lever, 3 detents", "4/3 tandem center", "lever, 3 detents"],
])("the tile of %j reads %j above %j", (name, title, qualifiers) => {
  expect(getTileLabel(name)).toEqual({ title, qualifiers });
});
