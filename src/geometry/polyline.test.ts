import { parsePoints } from "@test/routing-builders";
import { findNearestPoint, getPolylineBounds, getPolylineLength, simplifyOrthogonalPolyline } from "./polyline";

const polyline = parsePoints("0,0 100,0 100,50");

test("getPolylineLength adds the lengths of the segments", () => {
  expect(getPolylineLength(polyline)).toBe(150);
});

test("getPolylineBounds encloses every vertex", () => {
  expect(getPolylineBounds(polyline)).toEqual({ x: 0, y: 0, width: 100, height: 50 });
});

test("findNearestPoint projects the target onto the nearest segment", () => {
  expect(findNearestPoint(polyline, { x: 93, y: 30 })).toEqual({
    point: { x: 100, y: 30 },
    distance: 7,
    segmentIndex: 1,
  });
});

test("findNearestPoint stops at the end of the polyline", () => {
  expect(findNearestPoint(polyline, { x: -3, y: 4 })).toEqual({ point: { x: 0, y: 0 }, distance: 5, segmentIndex: 0 });
});

test("simplifyOrthogonalPolyline removes repeated and collinear vertices", () => {
  expect(simplifyOrthogonalPolyline(parsePoints("0,0 0,0 40,0 100,0 100,0 100,50 100,50"))).toEqual(polyline);
});

test("simplifyOrthogonalPolyline keeps two ends that coincide", () => {
  expect(simplifyOrthogonalPolyline(parsePoints("10,10 10,10"))).toHaveLength(2);
});
