import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { ActionButton } from "@/components/ActionButton";
import { MessageView } from "@/components/MessageView";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { ImportButton } from "./ImportButton";
import { ProjectListSkeleton } from "./ProjectListSkeleton";
import { ProjectsHeading } from "./ProjectsHeading";

function PumpIcon({ size, color }: { readonly size: number; readonly color: string }) {
  // The circle has the nominal icon size, and the ports and shaft extend beyond it.
  const outerSize = Math.round(size * 1.5);
  return (
    <Svg width={outerSize} height={outerSize} viewBox="0 0 36 36">
      <Circle cx={18} cy={18} r={11} fill="none" stroke={color} strokeWidth={1.4} />
      <Path d="M18 1V7M18 29V35M1 16.5H7M1 19.5H7" stroke={color} strokeWidth={1.4} />
      <Path d="M18 7L22 14H14Z" fill={color} />
    </Svg>
  );
}

/** The loading, failed and empty states of the list. */
export function ProjectsPlaceholder({ newProjectButton }: { readonly newProjectButton: ReactNode }) {
  const listStatus = useProjectsStore((state) => state.listStatus);
  const loadList = useProjectsStore((state) => state.loadList);
  const { screenPadding, isShort, isLandscape } = useScreenLayout();
  return (
    <View className="flex-1 gap-3 overflow-hidden" style={{ paddingHorizontal: screenPadding }}>
      {/* A phone in landscape has room for the title or for both buttons. */}
      {!(isShort && isLandscape) && <ProjectsHeading />}
      {listStatus === "loading" && (
        <>
          {/* Stands in for the search field, so that the cards do not move when the list loads. */}
          <View className="h-12 rounded-field border border-outline bg-cardBackground" />
          <ProjectListSkeleton rowCount={4} />
        </>
      )}
      {listStatus === "failed" && (
        <MessageView
          icon={HardDrive}
          tone="error"
          title="Couldn't load your projects"
          message="This device's storage couldn't be read just now. Nothing has been changed."
        >
          <ActionButton label="Try again" onPress={() => void loadList()} />
        </MessageView>
      )}
      {listStatus === "ready" && (
        <MessageView
          icon={PumpIcon}
          title="No projects yet"
          message="Start a project for a job and drag in your first pump."
        >
          {newProjectButton}
          <ImportButton />
        </MessageView>
      )}
    </View>
  );
}
