import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import { memo } from "react";
import { View } from "react-native";
import { TONE_STYLES } from "@/components/tones";
import type { ProjectSummary } from "@/persistence/project-summary";
import { THUMBNAIL_SIZE } from "@/persistence/thumbnail";
import { LOAD_FAILURE_STYLES } from "@/screens/project/load-failure-styles";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { colors } from "@/theme/tokens";
import { THUMBNAIL_FRAME_CLASS, ThumbnailView } from "./ThumbnailView";

/** Reads the thumbnail file once per `summary`, which is replaced whenever that file is rewritten. */
export const ProjectThumbnail = memo(function ProjectThumbnail({ summary }: { readonly summary: ProjectSummary }) {
  const readThumbnail = useProjectsStore((state) => state.readThumbnail);

  if (summary.status !== "readable") {
    const { icon: Icon, tone } = LOAD_FAILURE_STYLES[summary.status];
    return (
      <View className={`${THUMBNAIL_FRAME_CLASS} ${TONE_STYLES[tone].backgroundClass}`} style={THUMBNAIL_SIZE}>
        <Icon size={28} color={colors[TONE_STYLES[tone].color]} />
      </View>
    );
  }

  return <ThumbnailView thumbnail={readThumbnail(summary.id)} placeholderIcon={PencilRuler} />;
});
