import Ellipsis from "lucide-react-native/icons/ellipsis";
import SquareDashedMousePointer from "lucide-react-native/icons/square-dashed-mouse-pointer";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Typography } from "@/components/Typography";
import { getSelectedSymbols } from "@/editor/selection";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { colors } from "@/theme/tokens";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useOpenContextMenu } from "../menu/use-open-context-menu";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { FloatingGroup } from "./FloatingGroup";

/** Offers the selected symbol's actions to a user who does not know about the long press. */
export function SelectionBar() {
  const { selection, isMultiSelect, setMultiSelect } = useInteractionStore((state) => state);
  const symbol = useEditorStore((state) => getSelectedSymbols(getActiveSheet(state), selection)[0]);
  const { isNarrow } = useScreenLayout();
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  const openContextMenu = useOpenContextMenu();
  if (!symbol || isMultiSelect) return null;

  return (
    <FloatingGroup>
      <Pressable
        role="button"
        aria-label={`More actions for ${symbol.designator}`}
        onPress={() => openContextMenu(symbol.id)}
        className="h-11 flex-row items-center gap-1.5 pl-4 pr-2.5 active:opacity-60"
      >
        <Typography variant="label" numberOfLines={1} className="max-w-14">
          {symbol.designator}
        </Typography>
        <Ellipsis size={20} color={colors.foreground} />
      </Pressable>
      <View className="h-6 w-px bg-outline" />
      {!isNarrow && (
        <IconButton
          icon={StickyNote}
          label={`Notes for ${symbol.designator}`}
          onPress={() => openOverlay({ kind: "notes", symbolId: symbol.id })}
        />
      )}
      <IconButton icon={SquareDashedMousePointer} label="Select several" onPress={() => setMultiSelect(true)} />
    </FloatingGroup>
  );
}
