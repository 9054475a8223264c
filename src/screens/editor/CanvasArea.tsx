import { memo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { FloatingControls } from "./bars/FloatingControls";
import { getModeBarKind } from "./bars/mode-bar-kind";
import { ModeBar } from "./bars/ModeBar";
import { EditorCanvas } from "./canvas/EditorCanvas";
import { useInteractionStore } from "./canvas/InteractionStoreProvider";
import { PanelDrawer, useCollapsedDrawerHeight } from "./panels/PanelDrawer";
import { useShowPanel, useVisiblePanel } from "./use-panels";
import { useCanvasRef, useWorkspaceStore } from "./WorkspaceProvider";

/** Bars and drawers lie over the canvas, so opening one never resizes or redraws it. */
export const CanvasArea = memo(function CanvasArea() {
  const canvasRef = useCanvasRef();
  const { isLandscape } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const visiblePanel = useVisiblePanel();
  const showPanel = useShowPanel();
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const isDrawerExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  const modeBarKind = useInteractionStore(getModeBarKind);
  const [modeBarHeight, setModeBarHeight] = useState(0);

  // In landscape the panel and the tool bar are beside the canvas, which then reaches the bottom of the window.
  const safeAreaInset = isLandscape ? insets.bottom : 0;
  const drawerPanel = isLandscape ? undefined : visiblePanel;
  const drawerHeight = useCollapsedDrawerHeight(drawerPanel);
  const bottomInset = modeBarKind ? modeBarHeight : drawerHeight + safeAreaInset;

  return (
    <View className="flex-1 overflow-hidden bg-panelBackground">
      <EditorCanvas
        ref={canvasRef}
        bottomInset={bottomInset}
        onOpenContextMenu={(symbolId, anchorBox) => openOverlay({ kind: "contextMenu", symbolId, anchorBox })}
        onOpenTitleBlock={() => openOverlay({ kind: "titleBlock" })}
        onOpenLegend={() => showPanel("legend")}
      />
      {modeBarKind && <ModeBar kind={modeBarKind} bottomPadding={safeAreaInset} onHeightChange={setModeBarHeight} />}
      {drawerPanel && <PanelDrawer panel={drawerPanel} collapsedHeight={drawerHeight} />}
      {!(drawerPanel && isDrawerExpanded) && <FloatingControls bottomInset={bottomInset} />}
    </View>
  );
});
