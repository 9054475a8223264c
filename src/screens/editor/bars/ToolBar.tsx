import List from "lucide-react-native/icons/list";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import PanelBottom from "lucide-react-native/icons/panel-bottom";
import Shapes from "lucide-react-native/icons/shapes";
import Spline from "lucide-react-native/icons/spline";
import { View } from "react-native";
import type { Tool } from "@/editor/interaction";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useEndMode, useShowPanel, useVisiblePanel } from "../use-panels";
import type { Panel } from "../workspace-store";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { ToolButton } from "./ToolButton";

export function ToolBar({ isVertical }: { readonly isVertical: boolean }) {
  const { isTablet } = useScreenLayout();
  const tool = useInteractionStore((state) => state.tool);
  const setTool = useInteractionStore((state) => state.setTool);
  const closePanel = useWorkspaceStore((state) => state.closePanel);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const requireAccess = useEntitlementStore((state) => state.requireAccess);
  const visiblePanel = useVisiblePanel();
  const endMode = useEndMode();
  const showPanel = useShowPanel();

  // A phone has room for a panel or a tool, and a tablet for both.
  const highlightedTool = isTablet || !visiblePanel ? tool : undefined;

  function activateTool(nextTool: Tool) {
    if (nextTool === "connect" && !requireAccess(() => activateTool(nextTool))) return;
    if (nextTool === "select") endMode();
    else setTool(nextTool);
    if (!isTablet) closePanel();
  }

  function togglePanel(panel: Panel) {
    if (panel === visiblePanel) closePanel();
    else showPanel(panel);
  }

  return (
    <View className={`items-center border-outline ${isVertical ? "w-[72px] border-r" : "w-full border-t"}`}>
      <View
        role="toolbar"
        aria-label="Tools"
        className={`w-full ${isVertical ? "max-h-[340px] flex-1 flex-col" : "min-h-[52px] max-w-form flex-row"}`}
      >
        <ToolButton
          icon={MousePointer2}
          label="Select"
          isSelected={highlightedTool === "select"}
          onPress={() => activateTool("select")}
        />
        <ToolButton
          icon={Shapes}
          label="Symbols"
          isSelected={visiblePanel === "palette"}
          onPress={() => togglePanel("palette")}
        />
        <ToolButton
          icon={Spline}
          label="Connect"
          isSelected={highlightedTool === "connect"}
          onPress={() => activateTool("connect")}
        />
        <ToolButton
          icon={List}
          label="Legend"
          isSelected={visiblePanel === "legend"}
          onPress={() => togglePanel("legend")}
        />
        <ToolButton icon={PanelBottom} label="Title block" onPress={() => openOverlay({ kind: "titleBlock" })} />
      </View>
    </View>
  );
}
