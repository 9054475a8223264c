import { useMemo } from "react";
import { Keyboard } from "react-native";
import type { Point } from "@/geometry/point";
import { useSettingsStore } from "@/store/AppStoresProvider";
import type { OperatorGroup } from "@/symbols/operator-groups";
import { useCanvasRef, useWorkspaceStore } from "../WorkspaceProvider";
import { getPaletteContents } from "./palette-contents";
import type { TileHandlers } from "./tile-gesture";

export function usePaletteContents() {
  const filter = useWorkspaceStore((state) => state.paletteFilter);
  const setFilter = useWorkspaceStore((state) => state.setPaletteFilter);
  // Every placement changes `recentSymbolKeys`, which would otherwise render the other tabs again.
  const recentSymbolKeys = useSettingsStore((state) => (filter.tab === "recent" ? state.recentSymbolKeys : undefined));
  const contents = useMemo(() => getPaletteContents(filter, recentSymbolKeys ?? []), [filter, recentSymbolKeys]);
  const onOperatorChange = (operatorGroup: OperatorGroup | undefined) => setFilter({ ...filter, operatorGroup });
  return { ...contents, filter, onOperatorChange };
}

interface PlacementOptions {
  readonly hasCompactHeader: boolean;
  /** A change of its identity cancels the drag in progress. */
  readonly onDragChange?: (isDragging: boolean) => void;
}

/** Returns handlers that place a tile's symbol on the canvas. */
export function usePlacementHandlers({ hasCompactHeader, onDragChange }: PlacementOptions): TileHandlers {
  const canvasRef = useCanvasRef();
  const setDrawerExpanded = useWorkspaceStore((state) => state.setDrawerExpanded);
  const closeSearch = useWorkspaceStore((state) => state.closePaletteSearch);

  return useMemo(() => {
    function uncoverCanvas() {
      Keyboard.dismiss();
      setDrawerExpanded(false);
    }

    function finishPlacement() {
      // The compact header's search field replaces the tabs. Closing it leaves a tab or a new search one tap away.
      if (hasCompactHeader) closeSearch();
    }

    return {
      onPress(defKey: string) {
        uncoverCanvas();
        canvasRef.current?.placeSymbolInView(defKey);
        finishPlacement();
      },
      drag: {
        onStart() {
          onDragChange?.(true);
          uncoverCanvas();
        },
        onMove: (defKey: string, windowPoint: Point) => canvasRef.current?.updatePaletteDrag(defKey, windowPoint),
        onEnd(isDropped: boolean) {
          canvasRef.current?.endPaletteDrag(isDropped);
          onDragChange?.(false);
          if (isDropped) finishPlacement();
        },
      },
    };
  }, [canvasRef, hasCompactHeader, setDrawerExpanded, closeSearch, onDragChange]);
}
