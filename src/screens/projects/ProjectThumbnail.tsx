import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { DisplayListView } from "@/components/scene/DisplayListView";
import { TONE_STYLES } from "@/components/tones";
import type { ProjectSummary } from "@/persistence/project-summary";
import { THUMBNAIL_SIZE } from "@/persistence/thumbnail";
import { formatViewBox } from "@/scene/path-data";
import { LOAD_FAILURE_STYLES } from "@/screens/project/load-failure-styles";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { colors } from "@/theme/tokens";

const FRAME_CLASS = "items-center justify-center overflow-hidden rounded-field";

/** Reads the thumbnail file once per `summary`, which is replaced whenever that file is rewritten. */
export const ProjectThumbnail = memo(function ProjectThumbnail({ summary }: { readonly summary: ProjectSummary }) {
  const readThumbnail = useProjectsStore((state) => state.readThumbnail);

  if (summary.status !== "readable") {
    const { icon: Icon, tone } = LOAD_FAILURE_STYLES[summary.status];
    return (
      <View className={`${FRAME_CLASS} ${TONE_STYLES[tone].backgroundClass}`} style={THUMBNAIL_SIZE}>
        <Icon size={28} color={colors[TONE_STYLES[tone].color]} />
      </View>
    );
  }

  const thumbnail = readThumbnail(summary.id);
  return (
    <View testID="project-thumbnail" className={`${FRAME_CLASS} bg-sheetBackground`} style={THUMBNAIL_SIZE}>
      {thumbnail ? (
        <Svg {...THUMBNAIL_SIZE} viewBox={formatViewBox(thumbnail.viewBox)} pointerEvents="none">
          <DisplayListView displayList={{ paths: thumbnail.paths, texts: [] }} />
        </Svg>
      ) : (
        <PencilRuler size={28} color={colors.sheetGrid} />
      )}
    </View>
  );
});
