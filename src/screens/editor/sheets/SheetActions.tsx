import { compact } from "es-toolkit";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Trash2 from "lucide-react-native/icons/trash-2";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { deleteSheet } from "@/project/commands/sheets";
import { rerouteSheet } from "@/routing/reroute-sheet";
import { useAppStores } from "@/store/AppStoresProvider";
import { EDIT_ERROR_MESSAGES } from "@/store/edit-error-messages";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { runWithAccess } from "@/store/run-with-access";
import { formatCount } from "@/text/format-count";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { getActiveSheetIndex } from "./sheet-name";

export function SheetActions({ onClose }: { readonly onClose: () => void }) {
  const sheet = useEditorStore(getActiveSheet);
  const sheetNumber = useEditorStore(getActiveSheetIndex) + 1;
  const isOnlySheet = useEditorStore((state) => state.project.sheets.length === 1);
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const { entitlement, notifications } = useAppStores();
  const { showDialog, showToast } = notifications.getState();

  function rerouteLines() {
    applyEdit("rerouteSheet", rerouteSheet, ({ project }) => {
      onClose();
      const isUnchanged = project.sheets.includes(sheet);
      showToast({ message: isUnchanged ? "No tidier layout was found." : "Lines tidied.", tone: "success" });
    });
  }

  function applyDeletion() {
    applyEdit("deleteSheet", (project) => deleteSheet(project, { sheetId: sheet.id }));
  }

  function confirmDeletion() {
    onClose();
    const subject = sheet.title === "" ? "It" : `“${sheet.title}”`;
    showDialog({
      title: `Delete sheet ${sheetNumber}?`,
      message: `${subject} has ${formatCount(sheet.symbols.length, "symbol")}. The remaining sheets will be renumbered.`,
      tone: "error",
      actions: [{ label: "Delete sheet", variant: "destructive", onPress: applyDeletion }, { label: "Cancel" }],
    });
  }

  return (
    <ModalSheet title={compact([`Sheet ${sheetNumber}`, sheet.title]).join(" · ")} onDismiss={onClose}>
      <ListGroup>
        <ListRow icon={Pencil} label="Rename" accessory={null} onPress={() => openOverlay({ kind: "renameSheet" })} />
        {!isOnlySheet && (
          <ListRow
            icon={ArrowLeftRight}
            label="Reorder"
            accessory={null}
            onPress={() => openOverlay({ kind: "moveSheet" })}
          />
        )}
        {sheet.connections.length > 0 && (
          <ListRow
            icon={Route}
            label="Tidy lines"
            description="Redraws every line. Your bends stay."
            accessory={null}
            onPress={rerouteLines}
          />
        )}
        <ListRow
          icon={Trash2}
          label="Delete"
          description={isOnlySheet ? EDIT_ERROR_MESSAGES.minimumSheetCount : undefined}
          accessory={null}
          isDestructive
          isDisabled={isOnlySheet}
          onPress={() => runWithAccess(entitlement, confirmDeletion)}
        />
      </ListGroup>
      {!isOnlySheet && (
        <ListGroup>
          <ListRow icon={Layers} label="All sheets" onPress={() => openOverlay({ kind: "sheetList" })} />
        </ListGroup>
      )}
    </ModalSheet>
  );
}
