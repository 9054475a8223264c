import { useEffect, useRef } from "react";
import { FlatList, Keyboard } from "react-native";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import type { SymbolDefinition } from "@/symbols/types";
import { SymbolTile, TILE_MARGIN, useMinTileSize } from "./SymbolTile";
import type { TileHandlers } from "./tile-gesture";

const LIST_PADDING = 8;

const LAYOUTS = {
  // A row ends with part of a tile, which shows that it scrolls.
  row: { scrollAxis: "horizontal", partialTileCount: 0.35, windowSize: 3 },
  grid: { scrollAxis: "vertical", partialTileCount: 0, windowSize: 2 },
} as const;

export interface TileListProps {
  readonly definitions: readonly SymbolDefinition[];
  readonly layout: keyof typeof LAYOUTS;
  readonly width: number;
  readonly handlers: TileHandlers;
  readonly selectedKey?: string;
}

export function TileList({ definitions, layout, width, handlers, selectedKey }: TileListProps) {
  const listRef = useRef<FlatList<SymbolDefinition>>(null);
  const keyboardHeight = useKeyboardHeight();
  const minTileSize = useMinTileSize();

  const { scrollAxis, partialTileCount, windowSize } = LAYOUTS[layout];
  const isRow = layout === "row";
  const contentWidth = width - 2 * LIST_PADDING;
  const columnCount = Math.max(1, Math.floor(contentWidth / (minTileSize.width + 2 * TILE_MARGIN) - partialTileCount));
  const cellWidth = Math.floor(contentWidth / (columnCount + partialTileCount));
  const cellLength = isRow ? cellWidth : minTileSize.height + 2 * TILE_MARGIN;
  // A mounted FlatList cannot change its direction or its column count.
  const listKey = `${layout} ${columnCount}`;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [definitions]);
  // A tile that is unmounted or reused during its drag receives no end event.
  useEffect(() => () => handlers.drag?.onEnd(false), [handlers, definitions, listKey]);

  return (
    <FlatList
      key={listKey}
      ref={listRef}
      testID={`palette-${layout}`}
      data={definitions}
      horizontal={isRow}
      numColumns={isRow ? 1 : columnCount}
      // With index keys, a new tab or query updates the mounted tiles and their gestures instead of replacing them.
      keyExtractor={(_definition, index) => String(index)}
      renderItem={({ item }) => (
        <SymbolTile
          definition={item}
          {...minTileSize}
          minWidth={minTileSize.width}
          width={cellWidth - 2 * TILE_MARGIN}
          scrollAxis={scrollAxis}
          handlers={handlers}
          isSelected={item.key === selectedKey}
        />
      )}
      getItemLayout={(_definitions, index) => ({ index, length: cellLength, offset: index * cellLength })}
      initialNumToRender={5}
      windowSize={windowSize}
      // Android cancels the gesture of a view that is detached.
      removeClippedSubviews={false}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: isRow ? 0 : keyboardHeight }}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}
