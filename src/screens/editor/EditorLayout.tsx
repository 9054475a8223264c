import { View } from "react-native";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { ViewOnlyBanner } from "@/screens/paywall/ViewOnlyBanner";
import { ToolBar } from "./bars/ToolBar";
import { CanvasArea } from "./CanvasArea";
import { EditorHeader } from "./header/EditorHeader";
import { SidePanel } from "./panels/SidePanel";
import { useEmptySheetPalette } from "./use-panels";
import { useWorkspaceStore } from "./WorkspaceProvider";

export function EditorLayout() {
  const { isLandscape } = useScreenLayout();
  const hasOverlay = useWorkspaceStore((state) => state.overlay !== undefined);
  useEmptySheetPalette();

  return (
    <ScreenFrame hasOverlay={hasOverlay} extendsToBottom={isLandscape}>
      <EditorHeader />
      <ViewOnlyBanner />
      <View className="flex-1 flex-row">
        {isLandscape && <ToolBar isVertical />}
        {isLandscape && <SidePanel />}
        <CanvasArea />
      </View>
      {!isLandscape && <ToolBar isVertical={false} />}
    </ScreenFrame>
  );
}
