import { getSegments } from "@/geometry/polyline";
import { UNITS_PER_MILLIMETER } from "@/geometry/units";
import { getNetGeometries } from "@/routing/net-geometry";
import { repairRoutes } from "@/routing/repair-routes";
import { buildConnection, buildProject, buildSheet, buildSymbol } from "@test/builders";
import { buildPumpGrid, findPaths } from "@test/scene-builders";
import { buildScene } from "./build-scene";
import { buildNetItem, buildPolylineItem, getBlockedCurve } from "./line-items";
import { formatCircle, formatPolyline } from "./path-data";
import { buildSymbolItem } from "./symbol-item";

const POINTS = [
  { x: 100, y: 50 },
  { x: 400, y: 50 },
];

const getStroke = (lineType, scale) => buildPolylineItem({ lineType, points: POINTS }, scale).paths[0].stroke;

describe.each([1, 0.7, 0.4])("at print scale %d", (scale) => {
  test.each([
    ["working", 0.5, undefined],
    ["pilot", 0.35, [4, 1.25]],
    ["drain", 0.35, [1, 1]],
  ])("a %s line is %d mm wide with dashes of %j mm", (lineType, expectedWidth, expectedDashes) => {
    const convertToMillimeters = (length) => Number(((length * scale) / UNITS_PER_MILLIMETER).toFixed(6));

    const { width, dashArray } = getStroke(lineType, scale);

    expect(convertToMillimeters(width)).toBe(expectedWidth);
    expect(dashArray?.map(convertToMillimeters)).toEqual(expectedDashes);
  });

  test("a port stub is as wide as a working line", () => {
    const stubs = buildSymbolItem(buildSymbol(), "ISO", scale).paths.find(
      (path) => path.styleName === "symbol-working",
    );

    expect(stubs.stroke.width).toBe(getStroke("working", scale).width);
  });
});

test("below 40% print scale a line thins in proportion", () => {
  expect((getStroke("working", 0.2).width * 0.2) / UNITS_PER_MILLIMETER).toBeCloseTo(0.25);
});

test("a tee has one dot", () => {
  const connections = [buildConnection("pump-1.P", "pump-2.P"), buildConnection("pump-1.P", "pump-3.P")];
  const [net] = getNetGeometries(repairRoutes(buildSheet({ symbols: buildPumpGrid(3), connections })));

  const { paths } = buildNetItem(net, 1);

  expect(paths.filter(({ styleName }) => styleName === "junction")).toMatchObject([
    { pathData: formatCircle(net.junctions[0], 3) },
  ]);
});

test("the curve of a blocked connection joins its ports without a horizontal or vertical segment", () => {
  const curve = getBlockedCurve(POINTS);

  expect([curve[0], curve.at(-1)]).toEqual(POINTS);
  expect(getSegments(curve).filter(({ start, end }) => start.x === end.x || start.y === end.y)).toEqual([]);
});

test("the curve between two ports at one position has finite coordinates", () => {
  expect(formatPolyline(getBlockedCurve([POINTS[0], POINTS[0]]))).toMatch(/^M100 50(L100 50)+$/);
});

test("a scene draws a blocked connection as its curve", () => {
  const connection = buildConnection("pump-1.P", "pump-2.P", {
    lineType: "pilot",
    route: POINTS,
    isRouteBlocked: true,
  });
  const sheet = buildSheet({ symbols: buildPumpGrid(2), connections: [connection] });

  const scene = buildScene(buildProject({ sheets: [sheet] }), sheet.id);

  expect(findPaths(scene, "connection-pilot")).toMatchObject([{ pathData: formatPolyline(getBlockedCurve(POINTS)) }]);
});
