import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import { memo } from "react";
import { TONE_STYLES } from "@/components/tones";
import type { ProjectSummary } from "@/persistence/project-summary";
import { LOAD_FAILURE_STYLES } from "@/screens/project/load-failure-styles";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { colors } from "@/theme/tokens";
import { ThumbnailFrame } from "./ThumbnailFrame";
import { ThumbnailView } from "./ThumbnailView";

interface ProjectThumbnailProps {
  readonly summary: ProjectSummary;
  readonly scale: number;
}

/** Reads the thumbnail file once per `summary`, which is replaced whenever that file is rewritten. */
export const ProjectThumbnail = memo(function ProjectThumbnail({ summary, scale }: ProjectThumbnailProps) {
  const readThumbnail = useProjectsStore((state) => state.readThumbnail);

  if (summary.status !== "readable") {
    const { icon: Icon, tone } = LOAD_FAILURE_STYLES[summary.status];
    return (
      <ThumbnailFrame scale={scale} className={TONE_STYLES[tone].backgroundClass}>
        <Icon size={28} color={colors[TONE_STYLES[tone].color]} />
      </ThumbnailFrame>
    );
  }

  return <ThumbnailView thumbnail={readThumbnail(summary.id)} placeholderIcon={PencilRuler} scale={scale} />;
});
