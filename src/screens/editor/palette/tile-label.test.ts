import { getTileLabel } from "./tile-label";

test.each([
  ["pump", "Pump", ""],
  ["cylinder, double acting", "Cylinder", "\ndouble acting"],
  ["valve, relief, pilot operated", "Relief valve", "\npilot operated"],
  ["valve, 2/2 normally closed, lever, spring return", "2/2 normally closed", ", lever, spring return"],
])("the tile of %j has the title %j and the suffix %j", (name, title, suffix) => {
  expect(getTileLabel(name)).toEqual({ title, suffix });
});
