import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { DisplayListView } from "@/components/scene/DisplayListView";
import { type Thumbnail, THUMBNAIL_SIZE } from "@/persistence/thumbnail";
import { formatViewBox } from "@/scene/path-data";
import { colors } from "@/theme/tokens";

export const THUMBNAIL_FRAME_CLASS = "items-center justify-center overflow-hidden rounded-field";

interface ThumbnailViewProps {
  readonly thumbnail: Thumbnail | undefined;
  /** Shown when `thumbnail` is undefined. */
  readonly placeholderIcon?: LucideIcon;
}

export const ThumbnailView = memo(function ThumbnailView({ thumbnail, placeholderIcon: Icon }: ThumbnailViewProps) {
  return (
    <View testID="project-thumbnail" className={`${THUMBNAIL_FRAME_CLASS} bg-sheetBackground`} style={THUMBNAIL_SIZE}>
      {thumbnail ? (
        <Svg {...THUMBNAIL_SIZE} viewBox={formatViewBox(thumbnail.viewBox)} pointerEvents="none">
          <DisplayListView displayList={{ paths: thumbnail.paths, texts: [] }} />
        </Svg>
      ) : (
        Icon && <Icon size={28} color={colors.sheetGrid} />
      )}
    </View>
  );
});
