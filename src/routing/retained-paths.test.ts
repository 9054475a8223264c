import { range } from "es-toolkit";
import { replaceById } from "@/project/commands/update";
import { buildConnection } from "@test/builders";
import { buildRoutedSheet, buildSymbolAt, editSheet, parsePoints } from "@test/routing-builders";

/** Its detour near the pump shows whether a new route started from it. */
const DETOUR_ROUTE = parsePoints("0,950 0,900 100,900 100,800 0,800 0,30");

function getRouteAfterMove({ otherLineCount, checkX }) {
  const pumps = range(otherLineCount).map((index) =>
    buildSymbolAt(`pump${index}`, -200 - 120 * (index % 8), 200 * Math.floor(index / 8)),
  );
  const sheet = buildRoutedSheet(
    [buildSymbolAt("pump", 0, 1000), buildSymbolAt("check", 0, 0), ...pumps],
    [
      { ...buildConnection("pump.P", "check.IN"), route: DETOUR_ROUTE },
      ...pumps.map(({ id }) => buildConnection(`${id}.P`, `${id}.S`)),
    ],
  );
  return editSheet(sheet, { symbols: replaceById(sheet.symbols, buildSymbolAt("check", checkX, 0)) }).connections[0]
    .route;
}

test("on a large sheet, a short move changes only the near end of a line", () => {
  expect(getRouteAfterMove({ otherLineCount: 40, checkX: 30 })).toEqual(
    parsePoints("0,950 0,900 100,900 100,800 30,800 30,30"),
  );
});

test("on a large sheet, a long move re-routes the whole line", () => {
  expect(getRouteAfterMove({ otherLineCount: 40, checkX: 400 })).toEqual(parsePoints("0,950 0,490 400,490 400,30"));
});

test("on a small sheet, a short move re-routes the whole line", () => {
  expect(getRouteAfterMove({ otherLineCount: 0, checkX: 30 })).toEqual(parsePoints("0,950 0,490 30,490 30,30"));
});
