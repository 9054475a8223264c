import { screen } from "@testing-library/react-native";
import { buildConnection, buildProject, buildSheet } from "@test/builders";
import { openEditor, pressButton, pressControl } from "@test/editor-driver";
import { buildSymbolAt, parsePoints } from "@test/routing-builders";

const DIRECT_ROUTE = parsePoints("100,450 100,130");
const DETOUR_ROUTE = parsePoints("100,450 100,400 300,400 300,200 100,200 100,130");

async function rerouteSheetWithRoute(route) {
  const sheet = buildSheet({
    symbols: [buildSymbolAt("pump", 100, 500), { ...buildSymbolAt("check", 100, 100), designator: "V1" }],
    connections: [buildConnection("pump.P", "check.IN", { route })],
  });
  const editor = await openEditor({ project: buildProject({ sheets: [sheet], designatorCounters: { P: 1, V: 1 } }) });
  await pressControl("tab", "Sheet 1");
  await pressButton("Tidy lines");
  return editor;
}

test("Tidy lines removes a detour", async () => {
  const { readSavedSheet } = await rerouteSheetWithRoute(DETOUR_ROUTE);

  expect((await readSavedSheet()).connections[0].route).toEqual(DIRECT_ROUTE);
});

test("one undo restores the routes that Tidy lines changed", async () => {
  const { readSavedSheet } = await rerouteSheetWithRoute(DETOUR_ROUTE);

  await pressButton("Undo");

  expect((await readSavedSheet()).connections[0].route).toEqual(DETOUR_ROUTE);
});

test("Tidy lines shows a message when it changes no route", async () => {
  await rerouteSheetWithRoute(DIRECT_ROUTE);

  expect(screen.getByText("No tidier layout was found.")).toBeOnTheScreen();
});
