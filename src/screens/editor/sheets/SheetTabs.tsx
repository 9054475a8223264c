import ChevronDown from "lucide-react-native/icons/chevron-down";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Chip } from "@/components/Chip";
import { addSheet } from "@/project/commands/sheets";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { type ChipItem, ChipRow } from "../ChipRow";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { formatSheetName } from "./sheet-name";

/** From this many sheets, a list is faster than scrolling the tabs. */
const MIN_SHEET_COUNT_FOR_LIST = 5;

export function SheetTabs() {
  // Selecting ids and names, not sheets, keeps 50 tabs from rendering again after every edit.
  const sheetIds = useEditorStore(useShallow((state) => state.project.sheets.map((sheet) => sheet.id)));
  const sheetNames = useEditorStore(useShallow((state) => state.project.sheets.map(formatSheetName)));
  const activeSheetId = useEditorStore((state) => state.activeSheetId);
  const selectSheet = useEditorStore((state) => state.selectSheet);
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);

  function openSheetActions(sheetId: string) {
    selectSheet(sheetId);
    openOverlay({ kind: "sheetActions" });
  }

  const tabs = sheetIds.map((id, index): ChipItem => {
    const tab = { label: sheetNames[index] ?? "", onLongPress: () => openSheetActions(id) };
    if (id !== activeSheetId) return { ...tab, onPress: () => selectSheet(id) };
    const accessibilityHint = "Rename, move or delete this sheet";
    return { ...tab, isSelected: true, icon: ChevronDown, accessibilityHint, onPress: tab.onLongPress };
  });

  return (
    <View className="flex-1 flex-row items-center gap-1 pl-2 pr-1.5">
      <ChipRow label="Sheets" items={tabs} />
      <Chip
        role="button"
        icon={Plus}
        label="Add sheet"
        isLabelHidden
        onPress={() => applyEdit("addSheet", addSheet, ({ sheetId }) => selectSheet(sheetId))}
      />
      {sheetIds.length >= MIN_SHEET_COUNT_FOR_LIST && (
        <Chip
          role="button"
          icon={Layers}
          label="All sheets"
          isLabelHidden
          onPress={() => openOverlay({ kind: "sheetList" })}
        />
      )}
    </View>
  );
}
