import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ModalSheet } from "@/components/ModalSheet";
import { SearchField } from "@/components/SearchField";
import { replaceSymbol } from "@/project/commands/replace-symbol";
import type { SymbolInstance } from "@/project/types";
import { useNotificationStore } from "@/store/AppStoresProvider";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { CATEGORY_DETAILS } from "@/symbols/categories";
import { getSymbolDefinition } from "@/symbols/library";
import { formatCount } from "@/text/format-count";
import { formMaxWidth } from "@/theme/tokens";
import { getReplacementContents, type PaletteFilter } from "./palette-contents";
import { PaletteBody } from "./PaletteBody";

interface ReplacePickerProps {
  readonly symbol: SymbolInstance;
  readonly onClose: () => void;
}

export function ReplacePicker({ symbol, onClose }: ReplacePickerProps) {
  const { width } = useWindowDimensions();
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const showToast = useNotificationStore((state) => state.showToast);
  const [filter, setFilter] = useState<Omit<PaletteFilter, "tab">>({});
  const { category } = getSymbolDefinition(symbol.defKey);
  const contents = useMemo(() => getReplacementContents(category, filter), [category, filter]);

  function applyReplacement(defKey: string) {
    onClose();
    applyEdit(
      "replace",
      (project, { sheetId }) => replaceSymbol(project, { sheetId, symbolId: symbol.id, defKey }),
      ({ removedConnectionCount }) => {
        if (removedConnectionCount === 0) return;
        showToast({ message: `${formatCount(removedConnectionCount, "connection")} removed`, tone: "warning" });
      },
    );
  }

  return (
    <ModalSheet title={`Replace ${symbol.designator}`} isFullHeight onDismiss={onClose}>
      <View className="px-3 py-1">
        <SearchField
          label={`Search ${CATEGORY_DETAILS[category].title.toLowerCase()}`}
          value={filter.query ?? ""}
          onChangeText={(query) => setFilter({ query })}
        />
      </View>
      <PaletteBody
        {...contents}
        filter={filter}
        onOperatorChange={(operatorGroup) => setFilter({ ...filter, operatorGroup })}
        layout="grid"
        width={Math.min(width, formMaxWidth)}
        handlers={{ onPress: applyReplacement }}
        selectedKey={symbol.defKey}
      />
    </ModalSheet>
  );
}
