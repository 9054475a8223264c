import { memo, useState } from "react";
import { View } from "react-native";
import { FloatingControls } from "./bars/FloatingControls";
import { getModeBarKind } from "./bars/mode-bar-kind";
import { ModeBar } from "./bars/ModeBar";
import { EditorCanvas } from "./canvas/EditorCanvas";
import { useInteractionStore } from "./canvas/InteractionStoreProvider";
import { FindingsButton } from "./findings/FindingsButton";
import { PanelDrawer, useCollapsedDrawerHeight } from "./panels/PanelDrawer";
import { useHasSidePanel, useShowPanel, useVisiblePanel } from "./use-panels";
import { useCanvasRef, useWorkspaceStore } from "./WorkspaceProvider";

/** Bars and drawers lie over the canvas, so opening one never resizes or redraws it. */
export const CanvasArea = memo(function CanvasArea() {
  const canvasRef = useCanvasRef();
  const hasSidePanel = useHasSidePanel();
  const visiblePanel = useVisiblePanel();
  const showPanel = useShowPanel();
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const isDrawerExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  const modeBarKind = useInteractionStore(getModeBarKind);
  const [modeBarHeight, setModeBarHeight] = useState(0);

  const drawerPanel = hasSidePanel ? undefined : visiblePanel;
  const drawerHeight = useCollapsedDrawerHeight(drawerPanel);
  const bottomInset = modeBarKind ? modeBarHeight : drawerHeight;

  return (
    <View className="flex-1 overflow-hidden bg-panelBackground">
      <EditorCanvas
        ref={canvasRef}
        bottomInset={bottomInset}
        onOpenContextMenu={(symbolId, anchorBox) => openOverlay({ kind: "contextMenu", symbolId, anchorBox })}
        onOpenTitleBlock={() => openOverlay({ kind: "titleBlock" })}
        onOpenLegend={() => showPanel("legend")}
      />
      <FindingsButton />
      {modeBarKind && <ModeBar kind={modeBarKind} onHeightChange={setModeBarHeight} />}
      {drawerPanel && <PanelDrawer panel={drawerPanel} collapsedHeight={drawerHeight} />}
      {!(drawerPanel && isDrawerExpanded) && <FloatingControls bottomInset={bottomInset} />}
    </View>
  );
});
