import { memo, useEffect, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { Drawer } from "../panels/Drawer";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { OPERATOR_ROW_HEIGHT } from "./OperatorRow";
import type { PaletteFilter } from "./palette-contents";
import { PaletteBody } from "./PaletteBody";
import { COMPACT_HEADER_HEIGHT, CompactPaletteHeader } from "./PaletteHeader";
import { TILE_MARGIN, useMinTileSize } from "./SymbolTile";
import { usePaletteContents, usePlacementHandlers } from "./use-palette";

const BOTTOM_PADDING = 4;

/** Depends on the tab alone, so that typing a query never changes the canvas's inset. */
function hasCollapsedOperatorRow({ tab }: PaletteFilter): boolean {
  return tab === "directionalValve";
}

export function useCollapsedPaletteHeight(): number {
  const hasOperatorRow = useWorkspaceStore((state) => hasCollapsedOperatorRow(state.paletteFilter));
  const tileRowHeight = useMinTileSize().height + 2 * TILE_MARGIN;
  return COMPACT_HEADER_HEIGHT + tileRowHeight + (hasOperatorRow ? OPERATOR_ROW_HEIGHT : 0) + BOTTOM_PADDING;
}

interface DrawerBodyProps {
  readonly isGrid: boolean;
  readonly onDragChange?: (isDragging: boolean) => void;
}

/** Separate from PaletteDrawer, so that a new tab or query does not render the bottom sheet. */
const DrawerBody = memo(function DrawerBody({ isGrid, onDragChange }: DrawerBodyProps) {
  const { width } = useWindowDimensions();
  const setExpanded = useWorkspaceStore((state) => state.setDrawerExpanded);
  const contents = usePaletteContents();
  const handlers = usePlacementHandlers({ hasCompactHeader: true, onDragChange });
  const hasOperatorRow = isGrid || hasCollapsedOperatorRow(contents.filter);
  return (
    <>
      <CompactPaletteHeader onSearchFocus={() => setExpanded(true)} />
      <PaletteBody
        {...contents}
        operatorGroups={hasOperatorRow ? contents.operatorGroups : []}
        layout={isGrid ? "grid" : "row"}
        width={width}
        handlers={handlers}
      />
    </>
  );
});

export function PaletteDrawer({ collapsedHeight }: { readonly collapsedHeight: number }) {
  const isExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  const [isDragging, setIsDragging] = useState(false);

  // A drag collapses the drawer, but the grid stays until the drop: unmounting the tile would cancel its gesture.
  const [isGrid, setIsGrid] = useState(isExpanded);
  if (!isDragging && isGrid !== isExpanded) setIsGrid(isExpanded);

  // The keyboard would cover the search field of a collapsed drawer.
  useEffect(() => (isExpanded ? () => Keyboard.dismiss() : undefined), [isExpanded]);

  return (
    <Drawer collapsedHeight={collapsedHeight} isContentExpanded={isGrid}>
      <DrawerBody isGrid={isGrid} onDragChange={isGrid ? setIsDragging : undefined} />
    </Drawer>
  );
}
