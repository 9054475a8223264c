import Trash2 from "lucide-react-native/icons/trash-2";
import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { NO_SELECTION } from "@/editor/selection";
import { deleteConnection, setBends, setLineType } from "@/project/commands/connections";
import { findConnection } from "@/project/lookup";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import type { LineType } from "@/symbols/types";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { BarLayout } from "./BarLayout";
import { LineTypePicker } from "./LineTypePicker";
import { formatPortName } from "./port-name";

/** Edits the selected line. */
export function LineBar() {
  const editorState = useEditorStore((state) => state);
  const selection = useInteractionStore((state) => state.selection);
  const setSelection = useInteractionStore((state) => state.setSelection);
  if (selection.kind !== "connection") return null;

  const { connectionId, bendIndex } = selection;
  const connection = findConnection(getActiveSheet(editorState), connectionId);
  if (!connection) return null;

  const { applyEdit } = editorState;
  const { bends } = connection;
  const fromName = formatPortName(editorState, { symbolId: connection.fromSymbolId, portId: connection.fromPortId });
  const toName = formatPortName(editorState, { symbolId: connection.toSymbolId, portId: connection.toPortId });

  function changeLineType(lineType: LineType) {
    applyEdit("changeLineType", (project, { sheetId }) => setLineType(project, { sheetId, connectionId, lineType }));
  }

  function removeSelectedBend() {
    const remainingBends = bends.filter((_bend, index) => index !== bendIndex);
    applyEdit("editBends", (project, { sheetId }) =>
      setBends(project, { sheetId, connectionId, bends: remainingBends }),
    );
  }

  function deleteLine() {
    applyEdit("delete", (project, { sheetId }) => deleteConnection(project, { sheetId, connectionId }));
  }

  const actions = (
    <>
      {bendIndex === undefined ? (
        <IconButton icon={Trash2} label="Delete line" color="statusError" onPress={deleteLine} />
      ) : (
        <ActionButton variant="text" label="Remove bend" onPress={removeSelectedBend} />
      )}
      <ActionButton variant="text" label="Done" onPress={() => setSelection(NO_SELECTION)} />
    </>
  );
  const hint = bends.length > 0 && bendIndex === undefined ? "Drag or tap a bend" : undefined;
  return (
    <BarLayout title={`${fromName} to ${toName}`} hint={hint} actions={actions}>
      <LineTypePicker value={connection.lineType} onChange={changeLineType} />
    </BarLayout>
  );
}
