import { selectSymbols } from "@/editor/selection";
import { copySymbols } from "@/project/commands/copy-symbols";
import { deleteSymbols } from "@/project/commands/delete-symbols";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { useInteractionStoreApi } from "./canvas/InteractionStoreProvider";
import { bindTargetSheet, type TargetSheet } from "./sheets/target-sheet";
import { useCanvasRef } from "./WorkspaceProvider";

/** Edits that the context menu applies to one symbol and the multi-select bar to several. */
export function useSymbolCommands(symbolIds: readonly string[]) {
  const canvasRef = useCanvasRef();
  const interactionStore = useInteractionStoreApi();
  const applyEdit = useEditorStore((state) => state.applyEdit);

  /** Leaves the copies selected and in view, ready to be dragged. */
  function showCopies(copyIds: readonly string[]) {
    const { setMultiSelect, setSelection } = interactionStore.getState();
    if (copyIds[0]) canvasRef.current?.revealSymbol(copyIds[0]);
    setMultiSelect(copyIds.length > 1);
    setSelection(selectSymbols(copyIds));
  }

  function duplicateSymbols() {
    applyEdit(
      "copy",
      (project, { sheetId, createId }) =>
        copySymbols(project, { sheetId, symbolIds, targetSheetId: sheetId, createId }),
      (result) => showCopies(result.symbolIds),
    );
  }

  function copySymbolsToSheet(targetSheet: TargetSheet) {
    applyEdit(
      "copy",
      bindTargetSheet(targetSheet, (project, context) => copySymbols(project, { ...context, symbolIds })),
      (result) => showCopies(result.symbolIds),
    );
  }

  function removeSymbols() {
    applyEdit(
      "delete",
      (project, { sheetId }) => deleteSymbols(project, { sheetId, symbolIds }),
      () => interactionStore.getState().setMultiSelect(false),
    );
  }

  return { duplicateSymbols, copySymbolsToSheet, removeSymbols };
}
