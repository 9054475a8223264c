import { screen, within } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { MAX_SHEET_COUNT } from "@/project/limits";
import { buildProject, buildSheet } from "@test/builders";
import { fillField, openEditor, pressButton, pressControl } from "@test/editor-driver";
import { PHONE_SIZE } from "@test/render-app";

const NARROW_SIZE = { width: 320, height: 568 };
const THREE_TITLES = ["Supply", "Clamp", "Cooling"];

function openSheets(titles, windowSize = PHONE_SIZE) {
  const sheets = titles.map((title, index) => buildSheet({ id: `sheet-${index}`, title }));
  return openEditor({ project: buildProject({ sheets }), windowSize });
}

function getTabNames(options = {}) {
  return within(screen.getByLabelText("Sheets"))
    .getAllByRole("tab", options)
    .map((tab) => tab.props.accessibilityLabel);
}

test("a new sheet becomes active, with the palette open", async () => {
  await openEditor();
  await pressButton("Connect");

  await pressButton("Add sheet");

  expect(getTabNames({ selected: true })).toEqual(["Sheet 3"]);
  expect(screen.getByTestId("palette-row")).toBeOnTheScreen();
});

test("the 51st sheet is refused with a message", async () => {
  await openSheets(range(MAX_SHEET_COUNT).map(() => ""));

  await pressButton("Add sheet");

  expect(screen.getByText("A project holds up to 50 sheets.")).toBeOnTheScreen();
  expect(getTabNames()).toHaveLength(MAX_SHEET_COUNT);
});

test("the list of all sheets opens the chosen one", async () => {
  await openSheets(range(12).map(() => ""));

  await pressButton("All sheets");
  await pressButton("Sheet 7");

  expect(getTabNames({ selected: true })).toEqual(["Sheet 7"]);
});

test("a narrow screen shows an inactive tab's number and reads its whole name", async () => {
  await openSheets(THREE_TITLES, NARROW_SIZE);

  expect(screen.getByRole("tab", { name: "2 Clamp" })).toHaveTextContent("2");
});

test("a narrow screen reaches the list of all sheets through the active tab", async () => {
  await openSheets(THREE_TITLES, NARROW_SIZE);

  await pressControl("tab", "1 Supply");
  await pressButton("All sheets");

  expect(screen.getByRole("button", { name: "1 Supply" })).toHaveAccessibilityValue({ text: "0 symbols, Current" });
});

test("a title that starts with a digit is separated from the sheet number", async () => {
  await openSheets(["25 ton press"]);

  expect(getTabNames()).toEqual(["1 · 25 ton press"]);
});

test("renaming a sheet changes its tab", async () => {
  await openSheets(THREE_TITLES);

  await pressControl("tab", "1 Supply");
  await pressButton("Rename");
  await fillField("Sheet title", "Power unit");
  await pressButton("Save title");

  expect(getTabNames()).toEqual(["1 Power unit", "2 Clamp", "3 Cooling"]);
});

test.each([
  ["Before sheet 1", ["1 Clamp", "2 Supply", "3 Cooling"]],
  ["After sheet 3", ["1 Supply", "2 Cooling", "3 Clamp"]],
])("moving the second sheet to %j renumbers the tabs", async (position, expectedNames) => {
  await openSheets(THREE_TITLES);
  await pressControl("tab", "2 Clamp");

  await pressControl("tab", "2 Clamp");
  await pressButton("Reorder");
  await pressButton(position);

  expect(getTabNames()).toEqual(expectedNames);
});

test.each([
  ["Delete sheet", ["1 Clamp", "2 Cooling"]],
  ["Cancel", ["1 Supply", "2 Clamp", "3 Cooling"]],
])("answering the delete confirmation with %j leaves %j", async (answer, expectedNames) => {
  await openSheets(THREE_TITLES);

  await pressControl("tab", "1 Supply");
  await pressButton("Delete");
  await pressButton(answer);

  expect(getTabNames()).toEqual(expectedNames);
});

test("the only sheet cannot be deleted", async () => {
  await openSheets([""]);

  await pressControl("tab", "Sheet 1");

  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  expect(screen.getByText("A project must keep at least 1 sheet.")).toBeOnTheScreen();
});
