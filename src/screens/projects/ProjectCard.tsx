import { compact } from "es-toolkit";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Surface } from "@/components/Surface";
import { Typography } from "@/components/Typography";
import type { ProjectSummary } from "@/persistence/project-summary";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { SAVE_FAILURE_MESSAGE } from "@/store/storage-messages";
import { formatLastEdit } from "./format-last-edit";
import { getProjectDescription, getProjectName } from "./project-labels";
import { ProjectThumbnail } from "./ProjectThumbnail";
import { useCardLayout } from "./use-card-layout";

const DESCRIPTION_COLORS = {
  readable: "foregroundSecondary",
  unreadable: "statusError",
  newerVersion: "statusWarning",
} as const;

interface ProjectCardProps {
  readonly summary: ProjectSummary;
  readonly currentTime: number;
  readonly onOpen: (projectId: string) => void;
  readonly onOpenMenu: (summary: ProjectSummary) => void;
}

export const ProjectCard = memo(function ProjectCard({ summary, currentTime, onOpen, onOpenMenu }: ProjectCardProps) {
  const { isStacked, thumbnailScale } = useCardLayout();
  const name = getProjectName(summary);
  const description = getProjectDescription(summary);
  const lastEdit = summary.details && formatLastEdit(summary.details.updatedAt, currentTime);
  const hasSaveFailed = useProjectsStore((state) => state.saveStatuses[summary.id] === "failed");
  const saveText = hasSaveFailed ? SAVE_FAILURE_MESSAGE : lastEdit;
  return (
    <Surface testID="project-card" className="grow flex-row overflow-hidden">
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        aria-valuetext={compact([description, saveText]).join(", ")}
        onPress={() => onOpen(summary.id)}
        onLongPress={() => onOpenMenu(summary)}
        className={`flex-1 gap-3 p-3 active:bg-inputBackground ${isStacked ? "flex-col" : "flex-row items-center"}`}
      >
        <ProjectThumbnail summary={summary} scale={thumbnailScale} />
        <View className="shrink gap-0.5 pr-6">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="detail" color={DESCRIPTION_COLORS[summary.status]}>
            {description}
          </Typography>
          {saveText !== undefined && (
            <Typography
              variant="caption"
              color={hasSaveFailed ? "statusError" : "foregroundTertiary"}
              className="mt-0.5"
            >
              {saveText}
            </Typography>
          )}
        </View>
      </Pressable>
      {/* A screen reader cannot reach a button inside another button. */}
      <View
        pointerEvents="box-none"
        className={`absolute inset-y-0 right-0 ${isStacked ? "justify-end pb-5" : "justify-center"}`}
      >
        <IconButton
          icon={EllipsisVertical}
          label={`Actions for ${name}`}
          color="foregroundTertiary"
          onPress={() => onOpenMenu(summary)}
        />
      </View>
    </Surface>
  );
});
