import { getBlockedCurve } from "@/scene/line-items";
import { buildConnection, buildSheet, buildSymbol } from "@test/builders";
import { getSymbolCenter } from "@test/symbol-points";
import { findNearestConnection, findNearestSymbol } from "./hit-test";

test("each of two overlapping symbols is hit at its own center", () => {
  const symbols = [
    buildSymbol({ id: "check", defKey: "check", x: 230 }),
    buildSymbol({ id: "tank", defKey: "reservoir" }),
  ];
  const sheet = buildSheet({ symbols });

  expect(symbols.map((symbol) => findNearestSymbol(sheet, getSymbolCenter(symbol), 0))).toEqual(symbols);
});

test("the oldest connection wins on a shared stretch", () => {
  const oldest = buildConnection("pump.P", "valve.P", {
    route: [
      { x: 0, y: 0 },
      { x: 0, y: 300 },
    ],
  });
  const newest = buildConnection("gauge.IN", "valve.P", {
    route: [
      { x: 0, y: 70 },
      { x: 0, y: 300 },
    ],
  });

  expect(findNearestConnection([oldest, newest], { x: 3.3, y: 123.7 }, 10)).toBe(oldest);
});

test("a blocked connection is hit on its curve, not on its chord", () => {
  const route = [
    { x: 0, y: 0 },
    { x: 400, y: 0 },
  ];
  const connection = buildConnection("pump.P", "valve.P", { route, isRouteBlocked: true });
  const curveMiddle = getBlockedCurve(route).find(({ x }) => x === 200);

  expect(findNearestConnection([connection], curveMiddle, 10)).toBe(connection);
  expect(findNearestConnection([connection], { x: 200, y: 0 }, 10)).toBeUndefined();
});
