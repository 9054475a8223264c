import { buildConnection } from "@test/builders";
import { parsePoints } from "@test/routing-builders";
import { getNetGeometries } from "./net-geometry";

/** Every connection that this returns is in one net. */
function buildLine(symbolId, lineType, route) {
  return buildConnection(`${symbolId}.P`, "common.P", { lineType, route: parsePoints(route) });
}

const workingLine = buildLine("a", "working", "0,100 0,0");

test("a pilot line that tees off a working line is dashed from the dot on", () => {
  const [geometry] = getNetGeometries({ connections: [buildLine("b", "pilot", "80,90 80,50 0,50 0,0"), workingLine] });

  expect(geometry.junctions).toEqual(parsePoints("0,50"));
  expect(geometry.polylines).toEqual([
    { lineType: "working", points: parsePoints("0,100 0,0") },
    { lineType: "pilot", points: parsePoints("80,90 80,50 0,50") },
  ]);
});

test("a stretch that a pilot and a drain line share is drawn as a pilot line", () => {
  const [geometry] = getNetGeometries({
    connections: [buildLine("a", "drain", "0,100 0,0"), buildLine("b", "pilot", "80,50 0,50 0,0")],
  });

  expect(geometry.polylines).toEqual([
    { lineType: "pilot", points: parsePoints("80,50 0,50 0,0") },
    { lineType: "drain", points: parsePoints("0,100 0,50") },
  ]);
});

test("a polyline runs straight through a junction", () => {
  const [geometry] = getNetGeometries({ connections: [buildLine("b", "working", "80,50 0,50 0,0"), workingLine] });

  expect(geometry.polylines.map(({ points }) => points)).toEqual([parsePoints("80,50 0,50"), parsePoints("0,0 0,100")]);
});

test("a line that crosses itself has a dot there", () => {
  const [geometry] = getNetGeometries({ connections: [buildLine("a", "working", "-50,50 50,50 50,100 0,100 0,0")] });

  expect(geometry.junctions).toEqual(parsePoints("0,50"));
});

test("a blocked connection is left out", () => {
  const blockedLine = { ...buildLine("b", "working", "300,300 0,0"), isRouteBlocked: true };

  expect(getNetGeometries({ connections: [blockedLine, workingLine] })).toMatchObject([
    { connectionIds: [workingLine.id], bounds: { x: 0, y: 0, width: 0, height: 100 } },
  ]);
});

test("an unchanged net keeps the identity of its geometry", () => {
  const otherNetLine = buildConnection("c.P", "d.P", { route: parsePoints("50,0 50,100") });
  const cache = new WeakMap();
  const [geometry] = getNetGeometries({ connections: [workingLine] }, cache);

  expect(getNetGeometries({ connections: [workingLine, otherNetLine] }, cache)[0]).toBe(geometry);
});
