import { findSymbol } from "@/project/lookup";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { NotesForm } from "./forms/NotesForm";
import { RenameSheetForm } from "./forms/RenameSheetForm";
import { TitleBlockForm } from "./forms/TitleBlockForm";
import { ContextMenu } from "./menu/ContextMenu";
import { ReplacePicker } from "./palette/ReplacePicker";
import { LinkPicker } from "./sheets/LinkPicker";
import { SheetActions } from "./sheets/SheetActions";
import { CopyTargetPicker, SheetPositionPicker, SheetSwitcher } from "./sheets/SheetPickers";
import type { Overlay } from "./workspace-store";
import { useWorkspaceStore } from "./WorkspaceProvider";

export function OverlayHost() {
  const overlay = useWorkspaceStore((state) => state.overlay);
  const closeOverlay = useWorkspaceStore((state) => state.closeOverlay);
  if (!overlay) return null;

  switch (overlay.kind) {
    case "titleBlock":
      return <TitleBlockForm onClose={closeOverlay} />;
    case "sheetActions":
      return <SheetActions onClose={closeOverlay} />;
    case "sheetList":
      return <SheetSwitcher onClose={closeOverlay} />;
    case "renameSheet":
      return <RenameSheetForm onClose={closeOverlay} />;
    case "moveSheet":
      return <SheetPositionPicker onClose={closeOverlay} />;
    case "copyToSheet":
      return <CopyTargetPicker symbolIds={overlay.symbolIds} onClose={closeOverlay} />;
    default:
      return <SymbolOverlay overlay={overlay} onClose={closeOverlay} />;
  }
}

interface SymbolOverlayProps {
  readonly overlay: Extract<Overlay, { symbolId: string }>;
  readonly onClose: () => void;
}

function SymbolOverlay({ overlay, onClose }: SymbolOverlayProps) {
  const symbol = useEditorStore((state) => findSymbol(getActiveSheet(state), overlay.symbolId));
  if (!symbol) return null;

  switch (overlay.kind) {
    case "contextMenu":
      return <ContextMenu symbol={symbol} anchorBox={overlay.anchorBox} onClose={onClose} />;
    case "notes":
      return <NotesForm symbol={symbol} onClose={onClose} />;
    case "replace":
      return <ReplacePicker symbol={symbol} onClose={onClose} />;
    case "link":
      return <LinkPicker symbol={symbol} onClose={onClose} />;
  }
}
