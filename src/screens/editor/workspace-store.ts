import { Keyboard } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Box } from "@/geometry/box";
import type { EntitlementStore } from "@/store/entitlement-store";
import type { PaletteFilter } from "./palette/palette-contents";

export type Panel = "palette" | "legend" | "findings";

/** A menu or form above the Editor. Those without a symbol apply to the active sheet. */
export type Overlay =
  | { readonly kind: "contextMenu"; readonly symbolId: string; readonly anchorBox: Box }
  | { readonly kind: "notes" | "replace" | "link"; readonly symbolId: string }
  | { readonly kind: "copyToSheet"; readonly symbolIds: readonly string[] }
  | { readonly kind: "titleBlock" | "sheetActions" | "sheetList" | "renameSheet" | "moveSheet" };

const VIEW_ONLY_OVERLAY_KINDS: readonly Overlay["kind"][] = ["contextMenu", "sheetActions", "sheetList"];

/** What the Editor shows around the canvas. */
export interface WorkspaceState {
  readonly panel?: Panel;
  /** Applies where the panel is a drawer. */
  readonly isDrawerExpanded: boolean;
  readonly overlay?: Overlay;
  /** Outlives the palette, so that it reopens on the same tab. */
  readonly paletteFilter: PaletteFilter;
  readonly openPanel: (panel: Panel) => void;
  readonly closePanel: () => void;
  readonly setDrawerExpanded: (isDrawerExpanded: boolean) => void;
  /** Without access, an overlay that edits the project opens the Paywall instead, and opens after a purchase. */
  readonly openOverlay: (overlay: Overlay) => void;
  readonly closeOverlay: () => void;
  readonly setPaletteFilter: (paletteFilter: PaletteFilter) => void;
  readonly closePaletteSearch: () => void;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore(entitlement: EntitlementStore, initialPanel: Panel | undefined): WorkspaceStore {
  return createStore<WorkspaceState>()((set, get) => ({
    panel: initialPanel,
    isDrawerExpanded: false,
    paletteFilter: { tab: "pump" },

    openPanel(panel) {
      get().closePaletteSearch();
      set({ panel, isDrawerExpanded: false });
    },
    closePanel: () => set({ panel: undefined, isDrawerExpanded: false }),
    setDrawerExpanded: (isDrawerExpanded) => set({ isDrawerExpanded }),
    openOverlay(overlay) {
      // The palette's search field may still have the focus.
      Keyboard.dismiss();
      const showOverlay = () => set({ overlay });
      if (VIEW_ONLY_OVERLAY_KINDS.includes(overlay.kind) || entitlement.getState().requireAccess(showOverlay)) {
        showOverlay();
      }
    },
    closeOverlay: () => set({ overlay: undefined }),
    setPaletteFilter: (paletteFilter) => set({ paletteFilter }),
    closePaletteSearch() {
      const { tab, query } = get().paletteFilter;
      if (query !== undefined) set({ paletteFilter: { tab } });
    },
  }));
}
