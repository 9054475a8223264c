import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ActionButton";
import { ScreenFooter } from "@/components/ScreenFooter";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import type { ProjectSummary } from "@/persistence/project-summary";
import { useAppStores, useProjectsStore } from "@/store/AppStoresProvider";
import { runWithAccess } from "@/store/run-with-access";
import { NewProjectSheet } from "./NewProjectSheet";
import { ProjectList } from "./ProjectList";
import { ProjectMenuSheet } from "./ProjectMenuSheet";
import { ProjectsPlaceholder } from "./ProjectsPlaceholder";
import { ProjectsTopBar } from "./ProjectsTopBar";
import { RenameProjectSheet } from "./RenameProjectSheet";

type Overlay = { readonly kind: "newProject" } | { readonly kind: "menu" | "rename"; readonly summary: ProjectSummary };

function openProject(projectId: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: "/project/[projectId]", params: { projectId } });
}

export function ProjectsScreen() {
  const { entitlement } = useAppStores();
  const isListVisible = useProjectsStore((state) => state.summaries.length > 0 && state.listStatus !== "failed");
  const { isTablet, isLandscape } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const hasFooter = isListVisible && !isTablet && !isLandscape;

  const [overlay, setOverlay] = useState<Overlay>();
  const closeOverlay = () => setOverlay(undefined);
  const openNewProjectSheet = () => runWithAccess(entitlement, () => setOverlay({ kind: "newProject" }));
  const openMenu = useCallback((summary: ProjectSummary) => {
    Keyboard.dismiss();
    setOverlay({ kind: "menu", summary });
  }, []);

  const newProjectButton = <ActionButton label="New project" icon={Plus} onPress={openNewProjectSheet} />;
  return (
    <>
      <ScreenFrame hasOverlay={overlay !== undefined} extendsToBottom={isListVisible && !hasFooter}>
        <ProjectsTopBar>{isListVisible && !hasFooter && newProjectButton}</ProjectsTopBar>
        {isListVisible ? (
          <ProjectList bottomPadding={hasFooter ? 0 : insets.bottom} onOpen={openProject} onOpenMenu={openMenu} />
        ) : (
          <ProjectsPlaceholder newProjectButton={newProjectButton} />
        )}
        {hasFooter && (
          <ScreenFooter>
            <View className="flex-1">{newProjectButton}</View>
          </ScreenFooter>
        )}
      </ScreenFrame>
      {overlay?.kind === "newProject" && <NewProjectSheet onCreated={openProject} onClose={closeOverlay} />}
      {overlay?.kind === "menu" && (
        <ProjectMenuSheet
          summary={overlay.summary}
          onRename={() => setOverlay({ ...overlay, kind: "rename" })}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === "rename" && <RenameProjectSheet summary={overlay.summary} onClose={closeOverlay} />}
    </>
  );
}
