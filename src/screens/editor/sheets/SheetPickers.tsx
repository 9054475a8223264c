import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import File from "lucide-react-native/icons/file";
import FilePlus from "lucide-react-native/icons/file-plus";
import { moveSheet } from "@/project/commands/sheets";
import type { Sheet } from "@/project/types";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { formatCount } from "@/text/format-count";
import { useSymbolCommands } from "../use-symbol-commands";
import { OptionPicker } from "./OptionPicker";
import { formatSheetName, getActiveSheetIndex } from "./sheet-name";

interface PickerProps {
  readonly onClose: () => void;
}

function describeSheet(sheet: Sheet, index: number) {
  const description = formatCount(sheet.symbols.length, "symbol");
  return { id: sheet.id, icon: File, label: formatSheetName(sheet, index), description };
}

export function SheetSwitcher({ onClose }: PickerProps) {
  const { project, activeSheetId, selectSheet } = useEditorStore((state) => state);
  const options = project.sheets.map(describeSheet).map((option) => ({
    ...option,
    isCurrent: option.id === activeSheetId,
    onPress: () => selectSheet(option.id),
  }));
  return <OptionPicker title="All sheets" options={options} onClose={onClose} />;
}

/** Moves the active sheet to any position in one step. */
export function SheetPositionPicker({ onClose }: PickerProps) {
  const sheets = useEditorStore((state) => state.project.sheets);
  const activeIndex = useEditorStore(getActiveSheetIndex);
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const options = sheets.map((sheet, targetIndex) => ({
    id: sheet.id,
    icon: targetIndex < activeIndex ? ArrowLeft : ArrowRight,
    label: `${targetIndex < activeIndex ? "Before" : "After"} sheet ${targetIndex + 1}`,
    description: sheet.title || undefined,
    onPress: () => applyEdit("moveSheet", (project, { sheetId }) => moveSheet(project, { sheetId, targetIndex })),
  }));
  return (
    <OptionPicker
      title={`Move sheet ${activeIndex + 1}`}
      options={options.toSpliced(activeIndex, 1)}
      onClose={onClose}
    />
  );
}

export function CopyTargetPicker({ symbolIds, onClose }: PickerProps & { readonly symbolIds: readonly string[] }) {
  const sheets = useEditorStore((state) => state.project.sheets);
  const activeIndex = useEditorStore(getActiveSheetIndex);
  const { copySymbolsToSheet } = useSymbolCommands(symbolIds);
  const sheetOptions = sheets
    .map(describeSheet)
    .toSpliced(activeIndex, 1)
    .map((option) => ({ ...option, onPress: () => copySymbolsToSheet({ kind: "existing", sheetId: option.id }) }));
  const newSheetOption = {
    id: "new",
    icon: FilePlus,
    label: "New sheet",
    onPress: () => copySymbolsToSheet({ kind: "new" }),
  };

  const title = `Copy ${formatCount(symbolIds.length, "symbol")} to`;
  return <OptionPicker title={title} options={[...sheetOptions, newSheetOption]} onClose={onClose} />;
}
