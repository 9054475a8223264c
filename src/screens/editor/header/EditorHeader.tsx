import { useRouter } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Share from "lucide-react-native/icons/share";
import { memo } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { Typography } from "@/components/Typography";
import { useNavigateBack } from "@/hooks/use-navigate-back";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { SheetTabs } from "../sheets/SheetTabs";
import { ConventionToggle } from "./ConventionToggle";
import { SaveButton, SaveStatus } from "./SaveControls";

export const EditorHeader = memo(function EditorHeader() {
  const { isNarrow, isTablet, isLandscape } = useScreenLayout();
  const projectName = useEditorStore((state) => state.project.name);
  const navigateBack = useNavigateBack();

  return (
    <View className="border-b border-outline">
      <View className={`flex-row items-center ${isTablet ? "gap-2 px-3 py-2" : "px-1 py-0.5"}`}>
        <IconButton icon={ArrowLeft} label="Back" onPress={navigateBack} />
        <View className={`pl-1 pr-2 ${isLandscape ? "min-w-28 max-w-[26%]" : "flex-1"}`}>
          <Typography variant={isTablet ? "heading" : "bodyStrong"} role="heading" numberOfLines={1}>
            {projectName}
          </Typography>
          <SaveStatus />
        </View>
        {isLandscape && <SheetTabs />}
        {(isLandscape || !isNarrow) && <ConventionToggle />}
        <SaveButton />
        <ExportButton />
      </View>
      {!isLandscape && (
        <View className={`flex-row items-center pb-1 ${isNarrow ? "pr-2" : "pr-0"}`}>
          <SheetTabs />
          {/* In the first row it would leave no room for the project's name. */}
          {isNarrow && <ConventionToggle />}
        </View>
      )}
    </View>
  );
});

function ExportButton() {
  const router = useRouter();
  const { isTablet } = useScreenLayout();
  const projectId = useEditorStore((state) => state.project.id);
  const requireAccess = useEntitlementStore((state) => state.requireAccess);

  function openExport() {
    if (requireAccess(openExport)) router.navigate({ pathname: "/project/[projectId]/export", params: { projectId } });
  }

  const Button = isTablet ? ActionButton : IconButton;
  return <Button icon={Share} label="Export" onPress={openExport} />;
}
