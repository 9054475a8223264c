import Maximize from "lucide-react-native/icons/maximize";
import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { useCanvasRef } from "../WorkspaceProvider";
import { FloatingGroup } from "./FloatingGroup";
import { SelectionBar } from "./SelectionBar";

export function FloatingControls({ bottomInset }: { readonly bottomInset: number }) {
  const canvasRef = useCanvasRef();
  const canUndo = useEditorStore((state) => state.history.undoStack.length > 0);
  const canRedo = useEditorStore((state) => state.history.redoStack.length > 0);
  const undo = useEditorStore((state) => state.undo);
  const redo = useEditorStore((state) => state.redo);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 flex-row flex-wrap-reverse justify-between gap-2 p-2"
      style={{ bottom: bottomInset }}
    >
      <FloatingGroup>
        <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undo} />
        <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redo} />
      </FloatingGroup>
      <View pointerEvents="box-none" className="shrink flex-row flex-wrap gap-2">
        <SelectionBar />
        <FloatingGroup>
          <IconButton icon={Maximize} label="Fit to drawing" onPress={() => canvasRef.current?.fitToDrawing()} />
        </FloatingGroup>
      </View>
    </View>
  );
}
