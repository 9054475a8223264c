import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import type { SymbolDefinition } from "@/symbols/types";
import { EmptyPaletteMessage } from "./EmptyPaletteMessage";
import type { PaletteFilter } from "./palette-contents";
import { SymbolTile, TILE_MARGIN, useMinTileSize } from "./SymbolTile";
import type { TileHandlers } from "./tile-gesture";

const LIST_PADDING = 8;
const CONTENT_STYLE = { paddingHorizontal: LIST_PADDING };
const NO_POSITION_MAINTENANCE = { disabled: true };
/** A row ends with this fraction of a tile, which shows that it scrolls. */
const PARTIAL_TILE_FRACTION = 0.6;

interface TileListProps {
  readonly definitions: readonly SymbolDefinition[];
  /** The list scrolls to its start when this changes. */
  readonly filter: Omit<PaletteFilter, "tab">;
  readonly layout: "row" | "grid";
  readonly width: number;
  readonly handlers: TileHandlers;
  readonly selectedKey?: string;
}

export function TileList({ definitions, filter, layout, width, handlers, selectedKey }: TileListProps) {
  const listRef = useRef<FlashListRef<SymbolDefinition>>(null);
  const minTileSize = useMinTileSize();
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);
  if (definitions.length === 0) return <EmptyPaletteMessage query={filter.query} />;

  const isRow = layout === "row";
  const contentWidth = width - 2 * LIST_PADDING;
  const partialCount = isRow ? PARTIAL_TILE_FRACTION : 0;
  const columnCount = Math.max(1, Math.floor(contentWidth / (minTileSize.width + 2 * TILE_MARGIN) - partialCount));
  const tileWidth = Math.floor(contentWidth / (columnCount + partialCount)) - 2 * TILE_MARGIN;

  return (
    <View className="flex-1">
      <FlashList
        // FlashList cannot change its direction while mounted.
        key={layout}
        ref={listRef}
        testID={`palette-${layout}`}
        data={definitions}
        horizontal={isRow}
        numColumns={isRow ? 1 : columnCount}
        keyExtractor={(definition) => definition.key}
        renderItem={({ item }) => (
          <SymbolTile
            definition={item}
            {...minTileSize}
            width={tileWidth}
            scrollAxis={isRow ? "horizontal" : "vertical"}
            handlers={handlers}
            isSelected={item.key === selectedKey}
          />
        )}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
    </View>
  );
}
