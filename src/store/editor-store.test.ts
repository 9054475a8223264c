import { createStore } from "zustand/vanilla";
import { createIdGenerator } from "@test/builders";
import { getBlockedIds } from "@test/line-rules";
import { buildPumpCircuit } from "@test/pump-circuit";
import { copySymbols } from "@/project/commands/copy-symbols";
import { deleteSymbols } from "@/project/commands/delete-symbols";
import { createConnectorPartner } from "@/project/commands/links";
import { moveSymbols } from "@/project/commands/move-symbols";
import { placeSymbol } from "@/project/commands/place-symbol";
import { setConvention } from "@/project/commands/project-properties";
import { addSheet, deleteSheet, moveSheet, renameSheet } from "@/project/commands/sheets";
import { findConnection } from "@/project/lookup";
import { routeProject } from "@/routing/repair-routes";
import { createEditorStore, getActiveSheet } from "./editor-store";
import { createNotificationStore } from "./notification-store";

function createEditor() {
  const circuit = buildPumpCircuit();
  const project = routeProject(circuit);
  const requireAccess = jest.fn(() => true);
  const scheduleSave = jest.fn();
  const notifications = createNotificationStore();
  const store = createEditorStore(project, {
    notifications,
    entitlement: createStore(() => ({ requireAccess })),
    projects: createStore(() => ({ scheduleSave })),
    createId: createIdGenerator(),
  });
  const { applyEdit, undo, redo, selectSheet } = store.getState();

  return {
    initialProject: project,
    requireAccess,
    scheduleSave,
    notifications,
    undo,
    redo,
    selectSheet,
    applyEdit,
    getState: store.getState,
    getSheet: () => getActiveSheet(store.getState()),
    runCommand: (op, command, parameters = {}) =>
      applyEdit(op, (current, context) => command(current, { ...context, ...parameters })),
  };
}

function placeRelief(editor) {
  return editor.runCommand("place", placeSymbol, { defKey: "relief", position: { x: 600, y: 300 } });
}

test("an edit schedules a save of the new project", () => {
  const editor = createEditor();

  placeRelief(editor);

  expect(editor.scheduleSave.mock.calls).toEqual([[editor.getState().project]]);
});

test("an edit repairs the routes that it invalidates", () => {
  const editor = createEditor();

  editor.runCommand("move", moveSymbols, { symbolIds: ["pump"], offset: { x: -100, y: 0 } });

  expect(findConnection(editor.getSheet(), "pressure").route[0]).toEqual({ x: 190, y: 390 });
});

test("an edit that changes nothing records no step", () => {
  const editor = createEditor();

  editor.applyEdit("changeConvention", (project) => setConvention(project, project.convention));

  expect(editor.getState().history.undoStack).toEqual([]);
});

test("a rejected edit shows its reason", () => {
  const editor = createEditor();
  editor.runCommand("deleteSheet", deleteSheet);

  editor.runCommand("deleteSheet", deleteSheet);

  expect(editor.notifications.getState().toast.message).toBe("A project must keep at least 1 sheet.");
});

test("one undo restores a deleted symbol with its connections and routes", () => {
  const editor = createEditor();
  editor.runCommand("delete", deleteSymbols, { symbolIds: ["valve"] });

  editor.undo();

  expect(editor.getSheet()).toBe(editor.initialProject.sheets[0]);
});

test("undo does not lower the designator counters", () => {
  const editor = createEditor();
  placeRelief(editor);
  editor.undo();

  placeRelief(editor);

  expect(editor.getSheet().symbols.at(-1).designator).toBe("V3");
});

test("redo restores a placed symbol with its own designator", () => {
  const editor = createEditor();
  placeRelief(editor);
  editor.undo();

  editor.redo();

  expect(editor.getSheet().symbols.at(-1).designator).toBe("V2");
});

test("a new edit clears redo", () => {
  const editor = createEditor();
  placeRelief(editor);
  editor.undo();

  editor.runCommand("addSheet", addSheet);

  expect(editor.getState().history.redoStack).toEqual([]);
});

test("history holds the latest 100 steps", () => {
  const editor = createEditor();
  for (let step = 1; step <= 105; step++) editor.runCommand("renameSheet", renameSheet, { title: `Step ${step}` });

  for (let step = 1; step <= 105; step++) editor.undo();

  expect(editor.getSheet().title).toBe("Step 5");
});

test("undo shows the sheet that it changes", () => {
  const editor = createEditor();
  placeRelief(editor);
  editor.selectSheet("sheet-2");

  editor.undo();

  expect(editor.getState().activeSheetId).toBe("sheet-1");
});

test("undoing a reorder shows the sheet that was moved", () => {
  const editor = createEditor();
  editor.runCommand("moveSheet", moveSheet, { targetIndex: 1 });
  editor.selectSheet("sheet-2");

  editor.undo();

  expect(editor.getState().activeSheetId).toBe("sheet-1");
});

test("undoing the addition of a sheet returns to the sheet that was active", () => {
  const editor = createEditor();
  editor.applyEdit("addSheet", addSheet, ({ sheetId }) => editor.selectSheet(sheetId));

  editor.undo();

  expect(editor.getState().activeSheetId).toBe("sheet-1");
});

test("undoing the deletion of a linked connector shows its own sheet, not its partner's", () => {
  const editor = createEditor();
  editor.runCommand("place", placeSymbol, { defKey: "off-sheet-connector-outgoing", position: { x: 600, y: 300 } });
  const symbolId = editor.getSheet().symbols.at(-1).id;
  editor.runCommand("link", createConnectorPartner, { symbolId, targetSheetId: "sheet-2" });
  editor.selectSheet("sheet-2");
  editor.runCommand("delete", deleteSymbols, { symbolIds: [editor.getSheet().symbols[0].id] });
  editor.selectSheet("sheet-1");

  editor.undo();

  expect(editor.getState().activeSheetId).toBe("sheet-2");
});

test("undoing a change of convention keeps the active sheet", () => {
  const editor = createEditor();
  editor.applyEdit("changeConvention", (project) => setConvention(project, "ANSI"));
  editor.selectSheet("sheet-2");

  editor.undo();

  expect(editor.getState().activeSheetId).toBe("sheet-2");
});

test("a blocked line that is copied to a new sheet without its obstacle is routed", () => {
  const editor = createEditor();
  editor.runCommand("place", placeSymbol, { defKey: "gauge-pressure", position: { x: 300, y: 370 } });
  expect(findConnection(editor.getSheet(), "pressure").isRouteBlocked).toBe(true);

  editor.applyEdit("copy", (before, context) => {
    const { project, sheetId: targetSheetId } = addSheet(before, context);
    return copySymbols(project, { ...context, targetSheetId, symbolIds: ["pump", "valve"] });
  });

  expect(getBlockedIds(editor.getState().project.sheets[2])).toEqual([]);
});

test("deleting the active sheet shows its neighbor", () => {
  const editor = createEditor();

  editor.runCommand("deleteSheet", deleteSheet);

  expect(editor.getState().activeSheetId).toBe("sheet-2");
});

test("undoing the deletion of a sheet shows that sheet", () => {
  const editor = createEditor();
  editor.runCommand("deleteSheet", deleteSheet);

  editor.undo();

  expect(editor.getState().activeSheetId).toBe("sheet-1");
});

test("an edit without access changes nothing", () => {
  const editor = createEditor();
  editor.requireAccess.mockReturnValue(false);

  placeRelief(editor);

  expect(editor.getState().project).toBe(editor.initialProject);
});

test("undo without access changes nothing", () => {
  const editor = createEditor();
  placeRelief(editor);
  editor.requireAccess.mockReturnValue(false);

  editor.undo();

  expect(editor.getSheet().symbols).toHaveLength(4);
});

test("the resume action applies the interrupted edit", () => {
  const editor = createEditor();
  editor.requireAccess.mockReturnValueOnce(false);
  placeRelief(editor);
  const [resumeAction] = editor.requireAccess.mock.lastCall;

  resumeAction();

  expect(editor.getSheet().symbols.at(-1).defKey).toBe("relief");
});
