import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { MessageView } from "@/components/MessageView";
import { SymbolPreview } from "@/components/scene/SymbolPreview";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { ImportButton } from "./ImportButton";
import { ProjectListSkeleton } from "./ProjectListSkeleton";
import { ProjectsHeading } from "./ProjectsHeading";

/** The symbol's box includes its port stubs, so it needs more room than an icon. */
const PUMP_ICON_SCALE = 1.7;

function PumpIcon({ size, color }: { readonly size: number; readonly color: string }) {
  const symbolSize = Math.round(size * PUMP_ICON_SCALE);
  return <SymbolPreview defKey="pump-fixed" width={symbolSize} height={symbolSize} color={color} />;
}

/** The loading, failed and empty states of the list. */
export function ProjectsPlaceholder({ newProjectButton }: { readonly newProjectButton: ReactNode }) {
  const listStatus = useProjectsStore((state) => state.listStatus);
  const loadList = useProjectsStore((state) => state.loadList);
  const { screenPadding } = useScreenLayout();
  return (
    <View className="flex-1 gap-3 overflow-hidden" style={{ paddingHorizontal: screenPadding }}>
      <ProjectsHeading />
      {listStatus === "loading" && <ProjectListSkeleton rowCount={4} />}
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
