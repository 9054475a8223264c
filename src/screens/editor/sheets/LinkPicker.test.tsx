import { screen } from "@testing-library/react-native";
import { buildProject, buildSheet, buildSymbol } from "@test/builders";
import { chooseMenuItem, openEditor, pressButton } from "@test/editor-driver";

const OUTGOING = buildSymbol({ id: "outgoing", defKey: "off-sheet-connector-outgoing", designator: "MF1" });
const INCOMING = buildSymbol({ id: "incoming", defKey: "off-sheet-connector-incoming", designator: "MF2" });
const FREE_CONNECTORS = [OUTGOING, INCOMING];
const LINKED_CONNECTORS = [
  { ...OUTGOING, linkedSymbolId: INCOMING.id },
  { ...INCOMING, linkedSymbolId: OUTGOING.id },
];

/** Puts each connector on its own sheet. */
async function openConnectors(connectors) {
  const sheets = connectors.map((symbol, index) => buildSheet({ id: `sheet-${index}`, symbols: [symbol] }));
  const { readSavedProject } = await openEditor({ project: buildProject({ sheets }) });
  return {
    readSavedProject,
    readSavedSymbols: async () => (await readSavedProject()).sheets.flatMap((sheet) => sheet.symbols),
  };
}

test("a connector links to a free connector on another sheet", async () => {
  const { readSavedSymbols } = await openConnectors(FREE_CONNECTORS);

  await chooseMenuItem(OUTGOING, "Link to sheet");
  await pressButton("Sheet 2 · MF2");

  expect(await readSavedSymbols()).toEqual(LINKED_CONNECTORS);
});

test("creating a partner links it and shows it on its sheet", async () => {
  const { readSavedSymbols } = await openConnectors(FREE_CONNECTORS);

  await chooseMenuItem(OUTGOING, "Link to sheet");
  await pressButton("New connector on sheet 2");

  expect(screen.getByRole("tab", { name: "Sheet 2" })).toBeSelected();
  expect((await readSavedSymbols()).at(-1)).toMatchObject({ designator: "MF3", linkedSymbolId: OUTGOING.id });
});

test("creating a partner on a new sheet is one history step", async () => {
  const { readSavedProject } = await openConnectors([OUTGOING]);
  await chooseMenuItem(OUTGOING, "Link to sheet");
  await pressButton("New connector on a new sheet");
  expect((await readSavedProject()).sheets[1].symbols).toMatchObject([{ linkedSymbolId: OUTGOING.id }]);

  await pressButton("Undo");

  expect((await readSavedProject()).sheets.map((sheet) => sheet.symbols)).toEqual([[OUTGOING]]);
});

test("a linked connector jumps to its partner", async () => {
  await openConnectors(LINKED_CONNECTORS);

  await chooseMenuItem(OUTGOING, "Go to Sheet 2 · MF2");

  expect(screen.getByRole("tab", { name: "Sheet 2" })).toBeSelected();
  expect(screen.getByLabelText("More actions for MF2")).toBeOnTheScreen();
});

test("Unlink frees both ends", async () => {
  const { readSavedSymbols } = await openConnectors(LINKED_CONNECTORS);

  await chooseMenuItem(OUTGOING, "Unlink");

  expect(await readSavedSymbols()).toEqual(FREE_CONNECTORS);
});
