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
import { useAppStores } from "@/store/AppStoresProvider";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { runWithAccess } from "@/store/run-with-access";
import { FindingsButton } from "../findings/FindingsButton";
import { SheetTabs } from "../sheets/SheetTabs";
import { ConventionToggle } from "./ConventionToggle";
import { SaveButton, SaveStatus } from "./SaveControls";

export const EditorHeader = memo(function EditorHeader() {
  const { isNarrow, isTablet, isLandscape } = useScreenLayout();
  const projectName = useEditorStore((state) => state.project.name);
  const navigateBack = useNavigateBack();
  // A phone in portrait moves one control down to leave room for the name. A narrow phone moves the widest.
  const isFindingsButtonInTabRow = !isTablet && !isLandscape && !isNarrow;

  return (
    <View className="border-b border-outline">
      <View className={`flex-row items-center ${isTablet ? "gap-2 px-3 py-2" : "px-1 py-0.5"}`}>
        <IconButton icon={ArrowLeft} label="Back" onPress={navigateBack} />
        <View className={`pl-1 pr-2 ${isLandscape ? "min-w-24 max-w-[24%]" : "flex-1"}`}>
          <Typography variant={isTablet ? "heading" : "bodyStrong"} role="heading" numberOfLines={1}>
            {projectName}
          </Typography>
          <SaveStatus />
        </View>
        {isLandscape && <SheetTabs />}
        {!isNarrow && (
          <View className="pr-0.5">
            <ConventionToggle />
          </View>
        )}
        {!isFindingsButtonInTabRow && <FindingsButton />}
        <SaveButton />
        <ExportButton />
      </View>
      {!isLandscape && (
        <View className={`flex-row items-center pb-1 ${isNarrow ? "pr-2" : "pr-1"}`}>
          <SheetTabs />
          {isNarrow && <ConventionToggle />}
          {isFindingsButtonInTabRow && <FindingsButton />}
        </View>
      )}
    </View>
  );
});

function ExportButton() {
  const router = useRouter();
  const { isTablet } = useScreenLayout();
  const projectId = useEditorStore((state) => state.project.id);
  const { entitlement } = useAppStores();

  function openExport() {
    router.navigate({ pathname: "/project/[projectId]/export", params: { projectId } });
  }

  const Button = isTablet ? ActionButton : IconButton;
  return <Button icon={Share} label="Export" onPress={() => runWithAccess(entitlement, openExport)} />;
}
