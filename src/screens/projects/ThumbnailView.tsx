import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import Svg from "react-native-svg";
import { DisplayListView } from "@/components/scene/DisplayListView";
import { type Thumbnail } from "@/persistence/thumbnail";
import { formatViewBox } from "@/scene/path-data";
import { colors } from "@/theme/tokens";
import { getThumbnailSize, ThumbnailFrame } from "./ThumbnailFrame";

interface ThumbnailViewProps {
  readonly thumbnail: Thumbnail | undefined;
  /** Shown when `thumbnail` is undefined. */
  readonly placeholderIcon?: LucideIcon;
  readonly scale?: number;
}

export const ThumbnailView = memo(function ThumbnailView(props: ThumbnailViewProps) {
  const { thumbnail, placeholderIcon: Icon, scale = 1 } = props;
  return (
    <ThumbnailFrame testID="project-thumbnail" scale={scale} className="bg-sheetBackground">
      {thumbnail ? (
        <Svg {...getThumbnailSize(scale)} viewBox={formatViewBox(thumbnail.viewBox)} pointerEvents="none">
          <DisplayListView displayList={{ paths: thumbnail.paths, texts: [] }} />
        </Svg>
      ) : (
        Icon && <Icon size={28} color={colors.outlineStrong} />
      )}
    </ThumbnailFrame>
  );
});
