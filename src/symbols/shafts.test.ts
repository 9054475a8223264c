import { GRID_STEP } from "@/geometry/units";
import { convertPathToSegments } from "./definitions/path-data";
import { getSymbolDefinition } from "./library";

const SHAFT_THICKNESS = 10;

/** Returns the y coordinate of the axis of each shaft that ends at `edgeX`. */
function findShaftAxes(artwork, edgeX) {
  return convertPathToSegments(artwork.outline)
    .filter(([start, end]) => start.x === edgeX && end.x === edgeX && Math.abs(end.y - start.y) === SHAFT_THICKNESS)
    .map(([start, end]) => (start.y + end.y) / 2);
}

test.each(["motor-electric", "motor-electric-dc", "engine", "power-take-off"])(
  "the shaft of %s ends at a grid point on the right edge of the bounds",
  (key) => {
    const { artwork, bounds } = getSymbolDefinition(key);

    expect(findShaftAxes(artwork, bounds.x + bounds.width).map((y) => y % GRID_STEP)).toEqual([0]);
  },
);

test.each([
  "pump-fixed",
  "pump-fixed-drain",
  "pump-fixed-reversible",
  "pump-two-stage",
  "pump-double",
  "pump-triple",
  "pump-relief",
  "pump-dump",
  "pump-variable",
  "pump-variable-reversible",
  "pump-pressure-compensated",
  "pump-load-sensing",
  "pump-proportional",
  "pump-hydrostatic",
])("the shaft of %s ends at a grid point on the left edge of the bounds", (key) => {
  const { artwork, bounds } = getSymbolDefinition(key);

  expect(findShaftAxes(artwork, bounds.x).map((y) => y % GRID_STEP)).toEqual([0]);
});
