import ChevronDown from "lucide-react-native/icons/chevron-down";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton } from "@/components/IconButton";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { addSheet } from "@/project/commands/sheets";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { type ChipItem, ChipRow } from "../ChipRow";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { formatSheetName } from "./sheet-name";

/** From this many sheets, a list is faster than scrolling the tabs. */
const MIN_SHEET_COUNT_FOR_LIST = 5;
const MAX_TAB_WIDTH = 190;
const MAX_NARROW_TAB_WIDTH = 136;

/** Where few titles would fit, an inactive tab shows only its number. */
export function SheetTabs() {
  const { isNarrow, isTablet } = useScreenLayout();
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

  const hasManySheets = sheetIds.length >= MIN_SHEET_COUNT_FOR_LIST;
  const areTitlesHidden = isNarrow || (hasManySheets && !isTablet);
  const maxWidth = isNarrow ? MAX_NARROW_TAB_WIDTH : MAX_TAB_WIDTH;
  const tabs = sheetIds.map((id, index): ChipItem => {
    const tab = { label: sheetNames[index] ?? "", maxWidth, onLongPress: () => openSheetActions(id) };
    if (id !== activeSheetId) {
      return { ...tab, visibleLabel: areTitlesHidden ? String(index + 1) : tab.label, onPress: () => selectSheet(id) };
    }
    const accessibilityHint = "Rename, move or delete this sheet";
    return { ...tab, isSelected: true, icon: ChevronDown, accessibilityHint, onPress: tab.onLongPress };
  });
  const addButton = {
    icon: Plus,
    label: "Add sheet",
    onPress: () => applyEdit("addSheet", addSheet, ({ sheetId }) => selectSheet(sheetId)),
  };

  return (
    <View className="flex-1 flex-row items-center">
      <ChipRow
        label="Sheets"
        items={isNarrow ? [...tabs, { ...addButton, role: "button", visibleLabel: "" }] : tabs}
        backgroundColor="background"
      />
      {!isNarrow && (
        <View className="-ml-2 flex-row">
          <IconButton {...addButton} />
          {hasManySheets && (
            <IconButton icon={Layers} label="All sheets" onPress={() => openOverlay({ kind: "sheetList" })} />
          )}
        </View>
      )}
    </View>
  );
}
