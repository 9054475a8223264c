import { clamp } from "es-toolkit";
import { memo, useMemo } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { SymbolPreview } from "@/components/scene/SymbolPreview";
import { MAX_FONT_SCALE, Typography } from "@/components/Typography";
import type { Size } from "@/geometry/box";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import type { SymbolDefinition } from "@/symbols/types";
import { colors } from "@/theme/tokens";
import { createTileGesture, type ScrollAxis, type TileHandlers } from "./tile-gesture";
import { getTileLabel } from "./tile-label";

/** Half of the gap between two tiles. */
export const TILE_MARGIN = 4;
const MIN_TILE_WIDTH = 112;
const PREVIEW_HEIGHTS = { regular: 64, short: 48 };
const PREVIEW_MARGIN = 6;
const TOP_PADDING = 8;
/** The label has the larger padding once the tile is wide enough for it. */
const MIN_LABEL_PADDING = 2;
const MAX_LABEL_PADDING = 8;
const LABEL_LINE_COUNT = 3;
const LABEL_LINE_HEIGHT = 16;

interface TileSize extends Size {
  readonly previewHeight: number;
}

/** Returns the smallest tile that holds the longest name at the system's text size. */
export function useMinTileSize(): TileSize {
  const previewHeight = PREVIEW_HEIGHTS[useScreenLayout().isShort ? "short" : "regular"];
  const textScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return {
    width: Math.ceil(MIN_TILE_WIDTH * textScale),
    previewHeight,
    height: previewHeight + 2 * PREVIEW_MARGIN + Math.ceil(LABEL_LINE_COUNT * LABEL_LINE_HEIGHT * textScale),
  };
}

interface SymbolTileProps extends TileSize {
  readonly minWidth: number;
  readonly definition: SymbolDefinition;
  readonly scrollAxis: ScrollAxis;
  readonly handlers: TileHandlers;
  readonly isSelected: boolean;
}

export const SymbolTile = memo(function SymbolTile(props: SymbolTileProps) {
  const { definition, width, minWidth, height, previewHeight, scrollAxis, handlers, isSelected } = props;
  const { key: defKey } = definition;
  const { title, suffix } = getTileLabel(definition.name);
  const gesture = useMemo(() => createTileGesture(defKey, scrollAxis, handlers), [defKey, scrollAxis, handlers]);
  const labelPadding = clamp((width - minWidth) / 2, MIN_LABEL_PADDING, MAX_LABEL_PADDING);
  const selectionClass = isSelected ? "border-accentForeground bg-accent/25" : "border-outline bg-cardBackground";

  return (
    <GestureDetector gesture={gesture} touchAction={scrollAxis === "horizontal" ? "pan-x" : "pan-y"}>
      <View collapsable={false} style={{ padding: TILE_MARGIN }}>
        <Pressable
          role="button"
          aria-label={definition.name}
          aria-selected={isSelected}
          testID={`palette-tile-${defKey}`}
          onPress={() => handlers.onPress(defKey)}
          className={`items-center rounded-card border active:opacity-60 ${selectionClass}`}
          style={{ width, height, paddingTop: TOP_PADDING }}
        >
          <SymbolPreview
            defKey={defKey}
            width={width - 2 * PREVIEW_MARGIN}
            height={previewHeight}
            color={colors.foreground}
          />
          <View className="flex-1 justify-center" style={{ paddingHorizontal: labelPadding }}>
            <Typography
              variant="caption"
              color="foregroundSecondary"
              numberOfLines={LABEL_LINE_COUNT}
              className="text-center"
            >
              <Typography variant="caption">{title}</Typography>
              {suffix}
            </Typography>
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
});
