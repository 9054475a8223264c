import { createStore, type StoreApi } from "zustand/vanilla";
import { applyConnectEvent, type ConnectState, IDLE_CONNECT_STATE } from "@/editor/connect-state";
import type { Interaction, Tool } from "@/editor/interaction";
import { getSelectedSymbolIds, NO_SELECTION, pruneSelection, type Selection, selectSymbols } from "@/editor/selection";
import { findPort } from "@/project/lookup";
import type { Sheet } from "@/project/types";
import type { LineType } from "@/symbols/types";

export interface InteractionState extends Interaction {
  /** Changing the tool clears the selection, multi-select and the connection in progress. */
  readonly setTool: (tool: Tool) => void;
  readonly setLineType: (lineType: LineType) => void;
  /** Enabling switches to the select tool and keeps the selected symbols. Disabling clears the selection. */
  readonly setMultiSelect: (isMultiSelect: boolean) => void;
  /** Cancels the connection in progress. */
  readonly setSelection: (selection: Selection) => void;
  /** Clears the selection. */
  readonly setConnectState: (connectState: ConnectState) => void;
  readonly cancelConnection: () => void;
  readonly removeLastBend: () => void;
  /** Drops references to what the active sheet no longer contains. */
  readonly reconcileSheet: (sheet: Sheet, previousSheet: Sheet) => void;
}

export type InteractionStore = StoreApi<InteractionState>;

const CLEARED_STATE = { selection: NO_SELECTION, connectState: IDLE_CONNECT_STATE };

export function createInteractionStore(): InteractionStore {
  return createStore<InteractionState>()((set, get) => ({
    ...CLEARED_STATE,
    tool: "select",
    lineType: "working",
    isMultiSelect: false,

    setTool: (tool) => {
      if (tool !== get().tool) set({ ...CLEARED_STATE, tool, isMultiSelect: false });
    },
    setLineType: (lineType) => set({ lineType }),
    setMultiSelect: (isMultiSelect) => {
      if (isMultiSelect === get().isMultiSelect) return;
      const selection = isMultiSelect ? selectSymbols(getSelectedSymbolIds(get().selection)) : NO_SELECTION;
      set({ ...CLEARED_STATE, tool: "select", isMultiSelect, selection });
    },
    setSelection: (selection) => set({ ...CLEARED_STATE, selection }),
    setConnectState: (connectState) => set({ ...CLEARED_STATE, connectState }),
    cancelConnection: () => set({ connectState: IDLE_CONNECT_STATE }),
    removeLastBend: () =>
      set({ connectState: applyConnectEvent(get().connectState, { kind: "removeLastBend" }).state }),

    reconcileSheet: (sheet, previousSheet) => {
      if (sheet.id !== previousSheet.id) {
        set({ ...CLEARED_STATE, isMultiSelect: false });
        return;
      }
      const { selection, connectState } = get();
      const hasStartPort = connectState.kind === "drawing" && findPort(sheet, connectState.fromPort);
      set({
        selection: pruneSelection(selection, sheet, previousSheet),
        connectState: hasStartPort ? connectState : IDLE_CONNECT_STATE,
      });
    },
  }));
}
