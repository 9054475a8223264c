import FilePlus from "lucide-react-native/icons/file-plus";
import Link from "lucide-react-native/icons/link";
import Plus from "lucide-react-native/icons/plus";
import { createConnectorPartner, linkConnectors } from "@/project/commands/links";
import { findFreeConnectors, formatLinkDestination } from "@/project/sheet-links";
import type { SymbolInstance } from "@/project/types";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { getSymbolDefinition } from "@/symbols/library";
import { useCanvasRef } from "../WorkspaceProvider";
import { OptionPicker, type PickerOption } from "./OptionPicker";
import { bindTargetSheet, type TargetSheet } from "./target-sheet";

interface LinkPickerProps {
  /** An off-sheet connector on the active sheet. */
  readonly symbol: SymbolInstance;
  readonly onClose: () => void;
}

export function LinkPicker({ symbol: { id: symbolId, designator }, onClose }: LinkPickerProps) {
  const canvasRef = useCanvasRef();
  const { project: currentProject, activeSheetId, applyEdit } = useEditorStore((state) => state);

  function linkPartner(partnerSymbolId: string) {
    applyEdit("link", (project) => linkConnectors(project, { symbolId, partnerSymbolId }));
  }

  function createPartner(targetSheet: TargetSheet) {
    applyEdit(
      "link",
      bindTargetSheet(targetSheet, (project, context) => createConnectorPartner(project, { ...context, symbolId })),
      (result) => canvasRef.current?.revealSymbol(result.symbolId),
    );
  }

  const connectorOptions = findFreeConnectors(currentProject, activeSheetId).map((location): PickerOption => ({
    id: location.symbol.id,
    icon: Link,
    label: formatLinkDestination(location),
    description: location.symbol.note || getSymbolDefinition(location.symbol.defKey).name,
    onPress: () => linkPartner(location.symbol.id),
  }));
  const sheetOptions = currentProject.sheets
    .map(({ id, title }, index): PickerOption => ({
      id,
      icon: Plus,
      label: `New connector on sheet ${index + 1}`,
      description: title || undefined,
      onPress: () => createPartner({ kind: "existing", sheetId: id }),
    }))
    .filter((option) => option.id !== activeSheetId);
  const newSheetOption = {
    id: "new",
    icon: FilePlus,
    label: "New connector on a new sheet",
    onPress: () => createPartner({ kind: "new" }),
  };

  const options = [...connectorOptions, ...sheetOptions, newSheetOption];
  return <OptionPicker title={`Link ${designator} to`} options={options} onClose={onClose} />;
}
