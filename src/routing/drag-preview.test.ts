import { buildConnection } from "@test/builders";
import { buildRoutedSheet, buildSymbolAt, parsePoints } from "@test/routing-builders";
import { createRoutePreview } from "./drag-preview";

const symbols = [buildSymbolAt("pump", 0, 400), buildSymbolAt("check", 0, 0), buildSymbolAt("plug", 300, 200)];
const mainLine = buildConnection("pump.P", "check.IN");

function getPreviewRoutes(connections, movedSymbolIds, offset) {
  return createRoutePreview(buildRoutedSheet(symbols, connections), movedSymbolIds)(offset).map(({ route }) => route);
}

test("a symbol without lines has no preview routes", () => {
  expect(getPreviewRoutes([mainLine], ["plug"], { x: 10, y: 0 })).toEqual([]);
});

test.each([
  ["check", "0,350 0,190 100,190 100,30"],
  ["pump", "100,350 100,190 0,190 0,30"],
])("a line follows the dragged %s with a jog in the middle", (symbolId, expectedRoute) => {
  expect(getPreviewRoutes([mainLine], [symbolId], { x: 100, y: 0 })).toEqual([parsePoints(expectedRoute)]);
});

test("a line whose ends both move is translated", () => {
  expect(getPreviewRoutes([mainLine], ["pump", "check"], { x: 50, y: 10 })).toEqual([parsePoints("50,360 50,40")]);
});

test("a line leaves both ports outward when they face away from each other", () => {
  expect(getPreviewRoutes([mainLine], ["check"], { x: 200, y: 500 })).toEqual([
    parsePoints("0,350 0,330 100,330 100,550 200,550 200,530"),
  ]);
});

test("a line avoids a stationary symbol", () => {
  const [route] = getPreviewRoutes([mainLine], ["check"], { x: 600, y: 20 });

  expect(Math.abs(route[1].y - 200)).toBeGreaterThan(10);
});

test("a line keeps its bends", () => {
  const bentLine = { ...mainLine, bends: parsePoints("200,300 200,100") };

  expect(getPreviewRoutes([bentLine], ["pump"], { x: 50, y: 0 })).toEqual([
    parsePoints("50,350 50,300 200,300 200,100 0,100 0,30"),
  ]);
});

test("a branch slides along the line that it tees into", () => {
  const connections = [mainLine, buildConnection("plug.P", "pump.P")];

  expect(getPreviewRoutes(connections, ["plug"], { x: 0, y: -50 })).toEqual([parsePoints("280,150 0,150 0,350")]);
});
