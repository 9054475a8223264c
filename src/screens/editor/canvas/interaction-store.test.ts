import { IDLE_CONNECT_STATE } from "@/editor/connect-state";
import { NO_SELECTION, selectSymbols } from "@/editor/selection";
import { buildPumpCircuit, VALVE } from "@test/pump-circuit";
import { createInteractionStore } from "./interaction-store";

const [SHEET, OTHER_SHEET] = buildPumpCircuit().sheets;
const VALVE_ONLY_SHEET = { ...SHEET, symbols: [VALVE], connections: [] };
const DRAWING = { kind: "drawing", fromPort: { symbolId: "pump", portId: "P" }, bends: [] };
const LINE_SELECTION = { kind: "connection", connectionId: "retract" };

function getNextState(initialState, runAction) {
  const store = createInteractionStore();
  store.setState(initialState);
  runAction(store.getState());
  return store.getState();
}

function getReconciledState(initialState, sheet) {
  return getNextState(initialState, ({ reconcileSheet }) => reconcileSheet(sheet, SHEET));
}

test("changing the tool cancels the connection in progress", () => {
  const state = getNextState({ tool: "connect", connectState: DRAWING }, ({ setTool }) => setTool("select"));

  expect(state.connectState).toEqual(IDLE_CONNECT_STATE);
});

test("enabling multi-select keeps the selected symbol", () => {
  const selection = selectSymbols(["pump"]);

  expect(getNextState({ selection }, ({ setMultiSelect }) => setMultiSelect(true)).selection).toEqual(selection);
});

test("a deleted symbol leaves the selection", () => {
  const state = getReconciledState({ selection: selectSymbols(["pump", "valve"]) }, VALVE_ONLY_SHEET);

  expect(state.selection).toEqual(selectSymbols(["valve"]));
});

test("a deleted line leaves the selection", () => {
  expect(getReconciledState({ selection: LINE_SELECTION }, VALVE_ONLY_SHEET).selection).toEqual(NO_SELECTION);
});

test("removing the selected bend keeps its line selected", () => {
  const sheet = { ...SHEET, connections: SHEET.connections.map((connection) => ({ ...connection, bends: [] })) };

  expect(getReconciledState({ selection: { ...LINE_SELECTION, bendIndex: 0 } }, sheet).selection).toEqual(
    LINE_SELECTION,
  );
});

test("deleting the start port's symbol cancels the connection", () => {
  expect(getReconciledState({ connectState: DRAWING }, VALVE_ONLY_SHEET).connectState).toEqual(IDLE_CONNECT_STATE);
});

test("an unrelated edit keeps the connection in progress", () => {
  expect(getReconciledState({ connectState: DRAWING }, { ...SHEET, title: "Main" }).connectState).toBe(DRAWING);
});

test("switching sheets ends multi-select", () => {
  const state = getReconciledState({ isMultiSelect: true, selection: selectSymbols(["pump"]) }, OTHER_SHEET);

  expect(state).toMatchObject({ isMultiSelect: false, selection: NO_SELECTION });
});
