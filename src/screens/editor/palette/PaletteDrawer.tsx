import { useEffect, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { Drawer } from "../panels/Drawer";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { OPERATOR_ROW_HEIGHT, OperatorRow } from "./OperatorRow";
import type { PaletteFilter } from "./palette-contents";
import { COMPACT_HEADER_HEIGHT, CompactPaletteHeader } from "./PaletteHeader";
import { TILE_MARGIN, useMinTileSize } from "./SymbolTile";
import { TileList } from "./TileList";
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

export function PaletteDrawer({ collapsedHeight }: { readonly collapsedHeight: number }) {
  const { width } = useWindowDimensions();
  const { definitions, operatorGroups, filter, setFilter } = usePaletteContents();
  const isExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  const setExpanded = useWorkspaceStore((state) => state.setDrawerExpanded);
  const [isDragging, setIsDragging] = useState(false);

  // A drag collapses the drawer, but the grid stays until the drop: unmounting the tile would cancel its gesture.
  const [isGrid, setIsGrid] = useState(isExpanded);
  if (!isDragging && isGrid !== isExpanded) setIsGrid(isExpanded);
  const handlers = usePlacementHandlers(isGrid ? setIsDragging : undefined);

  // The keyboard would cover the search field of a collapsed drawer.
  useEffect(() => (isExpanded ? () => Keyboard.dismiss() : undefined), [isExpanded]);

  return (
    <Drawer collapsedHeight={collapsedHeight} isContentExpanded={isGrid}>
      <CompactPaletteHeader onSearchFocus={() => setExpanded(true)} />
      {(isGrid || hasCollapsedOperatorRow(filter)) && (
        <OperatorRow
          groups={operatorGroups}
          value={filter.operatorGroup}
          onChange={(operatorGroup) => setFilter({ ...filter, operatorGroup })}
        />
      )}
      <TileList
        definitions={definitions}
        query={filter.query}
        layout={isGrid ? "grid" : "row"}
        width={width}
        handlers={handlers}
      />
    </Drawer>
  );
}
