import { FlashList } from "@shopify/flash-list";
import { Keyboard, View } from "react-native";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import type { SymbolDefinition } from "@/symbols/types";
import { EmptyPaletteMessage } from "./EmptyPaletteMessage";
import { SymbolTile, TILE_MARGIN, useMinTileSize } from "./SymbolTile";
import type { TileHandlers } from "./tile-gesture";

const LIST_PADDING = 8;
const NO_POSITION_MAINTENANCE = { disabled: true };
/** A row ends with this fraction of a tile, which shows that it scrolls. */
const PARTIAL_TILE_FRACTION = 0.5;

interface TileListProps {
  readonly definitions: readonly SymbolDefinition[];
  /** Selects the message that is shown when `definitions` is empty. */
  readonly query: string | undefined;
  readonly layout: "row" | "grid";
  readonly width: number;
  readonly handlers: TileHandlers;
  readonly selectedKey?: string;
}

export function TileList({ definitions, query, layout, width, handlers, selectedKey }: TileListProps) {
  const keyboardHeight = useKeyboardHeight();
  const minTileSize = useMinTileSize();
  if (definitions.length === 0) return <EmptyPaletteMessage query={query} />;

  const isRow = layout === "row";
  const contentWidth = width - 2 * LIST_PADDING;
  const partialCount = isRow ? PARTIAL_TILE_FRACTION : 0;
  const columnCount = Math.max(1, Math.floor(contentWidth / (minTileSize.width + 2 * TILE_MARGIN) - partialCount));
  const tileWidth = Math.floor(contentWidth / (columnCount + partialCount)) - 2 * TILE_MARGIN;

  return (
    <View className="flex-1">
      <FlashList
        // A mounted FlashList cannot change its direction, and throws on a late layout event after `data` shrinks.
        key={[layout, ...definitions.map((definition) => definition.key)].join()}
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
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: isRow ? 0 : keyboardHeight }}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
    </View>
  );
}
