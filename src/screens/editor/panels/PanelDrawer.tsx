import { useWindowDimensions } from "react-native";
import { FindingsPanel } from "../findings/FindingsPanel";
import { LegendPanel } from "../legend/LegendPanel";
import { PaletteDrawer, useCollapsedPaletteHeight } from "../palette/PaletteDrawer";
import type { Panel } from "../workspace-store";
import { Drawer, DRAWER_HANDLE_HEIGHT } from "./Drawer";

/** Fraction of the window's height that a collapsed list takes. */
const LIST_HEIGHT_RATIO = 0.36;

/** Returns 0 when `panel` is undefined. */
export function useCollapsedDrawerHeight(panel: Panel | undefined): number {
  const { height } = useWindowDimensions();
  const paletteHeight = useCollapsedPaletteHeight();
  if (!panel) return 0;
  return panel === "palette" ? DRAWER_HANDLE_HEIGHT + paletteHeight : Math.round(height * LIST_HEIGHT_RATIO);
}

export function PanelDrawer({ panel, collapsedHeight }: { readonly panel: Panel; readonly collapsedHeight: number }) {
  if (panel === "palette") return <PaletteDrawer collapsedHeight={collapsedHeight} />;
  return <Drawer collapsedHeight={collapsedHeight}>{panel === "legend" ? <LegendPanel /> : <FindingsPanel />}</Drawer>;
}
