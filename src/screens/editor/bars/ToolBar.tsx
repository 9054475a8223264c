import List from "lucide-react-native/icons/list";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import PanelBottom from "lucide-react-native/icons/panel-bottom";
import Shapes from "lucide-react-native/icons/shapes";
import Spline from "lucide-react-native/icons/spline";
import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Tool } from "@/editor/interaction";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useCanShowPanelWithModeBar, useEndMode, useShowPanel, useVisiblePanel } from "../use-panels";
import type { Panel } from "../workspace-store";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { ToolButton } from "./ToolButton";

export const ToolBar = memo(function ToolBar({ isVertical }: { readonly isVertical: boolean }) {
  const insets = useSafeAreaInsets();
  const isPanelIndependent = useCanShowPanelWithModeBar();
  const tool = useInteractionStore((state) => state.tool);
  const setTool = useInteractionStore((state) => state.setTool);
  const closePanel = useWorkspaceStore((state) => state.closePanel);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const requireAccess = useEntitlementStore((state) => state.requireAccess);
  const visiblePanel = useVisiblePanel();
  const endMode = useEndMode();
  const showPanel = useShowPanel();

  const highlightedTool = isPanelIndependent || !visiblePanel ? tool : undefined;

  function activateTool(nextTool: Tool) {
    if (nextTool === "connect" && !requireAccess(() => activateTool(nextTool))) return;
    if (nextTool === "select") endMode();
    else setTool(nextTool);
    if (!isPanelIndependent) closePanel();
  }

  function getToolProps(buttonTool: Tool) {
    return { isSelected: highlightedTool === buttonTool, onPress: () => activateTool(buttonTool) };
  }

  function getPanelProps(panel: Panel) {
    const isSelected = panel === visiblePanel;
    return { isSelected, onPress: isSelected ? closePanel : () => showPanel(panel) };
  }

  const symbolsButton = <ToolButton icon={Shapes} label="Symbols" {...getPanelProps("palette")} />;
  return (
    <View
      className={`items-center border-outline ${isVertical ? "w-20 border-r pt-1" : "w-full border-t"}`}
      style={{ paddingBottom: isVertical ? insets.bottom : 0 }}
    >
      <View
        role="toolbar"
        aria-label="Tools"
        className={`w-full ${isVertical ? "max-h-[340px] flex-1 flex-col" : "min-h-[54px] max-w-form flex-row px-0.5"}`}
      >
        <ToolButton icon={MousePointer2} label="Select" {...getToolProps("select")} />
        {!isPanelIndependent && symbolsButton}
        <ToolButton icon={Spline} label="Connect" {...getToolProps("connect")} />
        {/* Where a tool and a panel are highlighted together, they form two groups. */}
        {isPanelIndependent && <View className="mx-4 my-1 h-px bg-outline" />}
        {isPanelIndependent && symbolsButton}
        <ToolButton icon={List} label="Legend" {...getPanelProps("legend")} />
        <ToolButton icon={PanelBottom} label="Title block" onPress={() => openOverlay({ kind: "titleBlock" })} />
      </View>
    </View>
  );
});
