import { FlashList } from "@shopify/flash-list";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import List from "lucide-react-native/icons/list";
import { memo, useMemo } from "react";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { MessageRow } from "@/components/MessageRow";
import { Typography } from "@/components/Typography";
import { getSelectedSymbolIds } from "@/editor/selection";
import { buildLegendRows, type LegendRow } from "@/project/legend-rows";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useOpenContextMenu } from "../menu/use-open-context-menu";
import { PanelHeader } from "../panels/PanelHeader";
import { useRevealSymbol } from "../use-reveal-symbol";

/** Lists the sheet's symbols. It is also how a screen reader reaches each symbol and its actions. */
export function LegendPanel() {
  const sheetId = useEditorStore((state) => state.activeSheetId);
  const symbols = useEditorStore((state) => getActiveSheet(state).symbols);
  const rows = useMemo(() => buildLegendRows({ symbols }), [symbols]);

  return (
    <View testID="legend-panel" className="flex-1">
      <PanelHeader title="Legend" rowCount={rows.length} />
      <FlashList
        key={sheetId}
        data={rows}
        keyExtractor={(row) => row.symbolId}
        renderItem={({ item }) => <LegendPanelRow {...item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <MessageRow
            icon={List}
            title="No symbols yet"
            message="Each symbol on this sheet will be listed here."
            className="p-4"
          />
        }
      />
    </View>
  );
}

const LegendPanelRow = memo(function LegendPanelRow({ symbolId, designator, name, note }: LegendRow) {
  const showSymbol = useRevealSymbol(symbolId);
  const isSelected = useInteractionStore((state) => getSelectedSymbolIds(state.selection).includes(symbolId));
  const openContextMenu = useOpenContextMenu();

  function showActions() {
    showSymbol();
    openContextMenu(symbolId);
  }

  return (
    <View
      className={`flex-row items-center border-b border-outline/50 pr-1 ${isSelected ? "bg-accent/20" : "bg-transparent"}`}
    >
      <Pressable
        role="button"
        aria-label={[`${designator} – ${name}`, note].filter(Boolean).join(", ")}
        aria-selected={isSelected}
        accessibilityHint="Shows the symbol on the sheet"
        onPress={showSymbol}
        className="min-h-12 flex-1 flex-row items-center gap-2 py-1.5 pl-4 active:opacity-60"
      >
        <Typography variant="label" color="accentForeground" className="min-w-10">
          {designator}
        </Typography>
        <View className="flex-1">
          <Typography variant="detail">{name}</Typography>
          {note !== "" && (
            <Typography variant="caption" color="foregroundSecondary">
              {note}
            </Typography>
          )}
        </View>
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={`Actions for ${designator}`}
        color="foregroundSecondary"
        onPress={showActions}
      />
    </View>
  );
});
