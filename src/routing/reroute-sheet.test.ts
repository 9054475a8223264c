import { buildConnection, buildProject, buildSheet } from "@test/builders";
import { buildSymbolAt, parsePoints } from "@test/routing-builders";
import { rerouteSheet } from "./reroute-sheet";

const DIRECT_ROUTE = parsePoints("0,350 0,30");
const DETOUR_ROUTE = parsePoints("0,350 0,300 200,300 200,100 0,100 0,30");

function rerouteLine(connectionOverrides) {
  const sheet = buildSheet({
    symbols: [buildSymbolAt("pump", 0, 400), buildSymbolAt("check", 0, 0)],
    connections: [buildConnection("pump.P", "check.IN", connectionOverrides)],
  });
  const before = buildProject({ sheets: [sheet] });
  return { before, after: rerouteSheet(before, { sheetId: sheet.id }).project };
}

test("a detour around nothing is removed", () => {
  const { after } = rerouteLine({ route: DETOUR_ROUTE });

  expect(after.sheets[0].connections[0].route).toEqual(DIRECT_ROUTE);
});

test("a detour through bends is kept", () => {
  const { after } = rerouteLine({ route: DETOUR_ROUTE, bends: parsePoints("200,300 200,100") });

  expect(after.sheets[0].connections[0].route).toEqual(DETOUR_ROUTE);
});

test("a blocked line that has room is routed", () => {
  const { after } = rerouteLine({ route: DIRECT_ROUTE, isRouteBlocked: true });

  expect(after.sheets[0].connections[0].isRouteBlocked).toBeUndefined();
});

test("the project keeps its identity when no route changes", () => {
  const { before, after } = rerouteLine({ route: DIRECT_ROUTE });

  expect(after).toBe(before);
});
