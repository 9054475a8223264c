import type { LucideIcon } from "lucide-react-native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Copy from "lucide-react-native/icons/copy";
import FlipHorizontal2 from "lucide-react-native/icons/flip-horizontal-2";
import Link from "lucide-react-native/icons/link";
import Replace from "lucide-react-native/icons/replace";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Trash2 from "lucide-react-native/icons/trash-2";
import Unlink from "lucide-react-native/icons/unlink";
import { unlinkConnector } from "@/project/commands/links";
import { mirrorSymbol, rotateSymbol } from "@/project/commands/symbol-properties";
import { formatLinkDestination, getLinkDestination, isOffSheetConnector } from "@/project/sheet-links";
import type { SymbolInstance } from "@/project/types";
import { useServices } from "@/services/services";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { useSymbolCommands } from "../use-symbol-commands";
import { useCanvasRef, useWorkspaceStore } from "../WorkspaceProvider";

export interface MenuItem {
  readonly label: string;
  /** Replaces a label that is too long to show beneath the icon. */
  readonly shortLabel?: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly isDestructive?: boolean;
}

function useLinkItems(symbol: SymbolInstance): MenuItem[] {
  const canvasRef = useCanvasRef();
  const destination = getLinkDestination(
    useEditorStore((state) => state.project),
    symbol,
  );
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const symbolId = symbol.id;

  if (!isOffSheetConnector(symbol)) return [];
  if (!destination) {
    return [
      {
        label: "Link to sheet",
        shortLabel: "Link",
        icon: Link,
        onPress: () => openOverlay({ kind: "link", symbolId }),
      },
    ];
  }
  return [
    {
      label: `Go to ${formatLinkDestination(destination)}`,
      shortLabel: `Sheet ${destination.sheetNumber}`,
      icon: ArrowRight,
      onPress: () => canvasRef.current?.revealSymbol(destination.symbol.id),
    },
    {
      label: "Unlink",
      icon: Unlink,
      onPress: () => applyEdit("link", (project) => unlinkConnector(project, { symbolId })),
    },
  ];
}

export function useMenuItems(symbol: SymbolInstance): MenuItem[] {
  const symbolId = symbol.id;
  const { playHaptic } = useServices();
  const applyEdit = useEditorStore((state) => state.applyEdit);
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const { duplicateSymbols, removeSymbols } = useSymbolCommands([symbolId]);
  const linkItems = useLinkItems(symbol);

  function applyRotation() {
    applyEdit(
      "rotate",
      (project, { sheetId }) => rotateSymbol(project, { sheetId, symbolId }),
      () => playHaptic("rotate"),
    );
  }

  function applyMirror() {
    applyEdit("mirror", (project, { sheetId }) => mirrorSymbol(project, { sheetId, symbolId }));
  }

  return [
    { label: "Replace", icon: Replace, onPress: () => openOverlay({ kind: "replace", symbolId }) },
    { label: "Notes", icon: StickyNote, onPress: () => openOverlay({ kind: "notes", symbolId }) },
    { label: "Rotate", icon: RotateCw, onPress: applyRotation },
    { label: "Mirror", icon: FlipHorizontal2, onPress: applyMirror },
    { label: "Duplicate", icon: Copy, onPress: duplicateSymbols },
    ...linkItems,
    { label: "Delete", icon: Trash2, onPress: removeSymbols, isDestructive: true },
  ];
}
