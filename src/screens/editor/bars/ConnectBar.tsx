import Delete from "lucide-react-native/icons/delete";
import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useEndMode } from "../use-panels";
import { BarLayout } from "./BarLayout";
import { LineTypePicker } from "./LineTypePicker";
import { formatPortName } from "./port-name";

export function ConnectBar() {
  const { connectState, lineType, setLineType, cancelConnection, removeLastBend } = useInteractionStore(
    (state) => state,
  );
  const startPortName = useEditorStore((state) =>
    connectState.kind === "drawing" ? formatPortName(state, connectState.fromPort) : "",
  );
  const endMode = useEndMode();
  const lineTypePicker = <LineTypePicker value={lineType} onChange={setLineType} />;

  if (connectState.kind === "idle") {
    return (
      <BarLayout
        title="Connect"
        hint="Tap a port to start"
        actions={<ActionButton variant="text" label="Done" onPress={endMode} />}
      >
        {lineTypePicker}
      </BarLayout>
    );
  }

  const actions = (
    <>
      {connectState.bends.length > 0 && (
        <IconButton icon={Delete} label="Remove last bend" color="accentForeground" onPress={removeLastBend} />
      )}
      <ActionButton variant="text" label="Cancel" onPress={cancelConnection} />
    </>
  );
  return (
    <BarLayout title={`From ${startPortName}`} hint="Tap a port or a line" actions={actions}>
      {lineTypePicker}
    </BarLayout>
  );
}
