import Copy from "lucide-react-native/icons/copy";
import FileInput from "lucide-react-native/icons/file-input";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import Trash2 from "lucide-react-native/icons/trash-2";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { getSelectedSymbolIds, selectSymbols } from "@/editor/selection";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useEndMode } from "../use-panels";
import { useSymbolCommands } from "../use-symbol-commands";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { BarLayout } from "./BarLayout";
import { ToolButton } from "./ToolButton";

export function MultiSelectBar() {
  const symbolIds = getSelectedSymbolIds(useInteractionStore((state) => state.selection));
  const setSelection = useInteractionStore((state) => state.setSelection);
  const sheetSymbols = useEditorStore((state) => getActiveSheet(state).symbols);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const { duplicateSymbols, removeSymbols } = useSymbolCommands(symbolIds);
  const endMode = useEndMode();
  const isEmpty = symbolIds.length === 0;

  return (
    <BarLayout
      title={`${symbolIds.length} selected`}
      hint="Tap to add, drag to move"
      actions={<ActionButton variant="text" label="Done" onPress={endMode} />}
    >
      <View className="min-h-[52px] flex-row">
        <ToolButton
          icon={SquareDashed}
          label="Select all"
          onPress={() => setSelection(selectSymbols(sheetSymbols.map(({ id }) => id)))}
        />
        <ToolButton icon={Copy} label="Duplicate" isDisabled={isEmpty} onPress={duplicateSymbols} />
        <ToolButton
          icon={FileInput}
          label="Copy to sheet"
          visibleLabel="Copy to…"
          isDisabled={isEmpty}
          onPress={() => openOverlay({ kind: "copyToSheet", symbolIds })}
        />
        <ToolButton icon={Trash2} label="Delete" color="statusError" isDisabled={isEmpty} onPress={removeSymbols} />
      </View>
    </BarLayout>
  );
}
