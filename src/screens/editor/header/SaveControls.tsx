import Check from "lucide-react-native/icons/check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Save from "lucide-react-native/icons/save";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Typography } from "@/components/Typography";
import { useAppStores, useProjectsStore } from "@/store/AppStoresProvider";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { SAVE_FAILURE_MESSAGE } from "@/store/storage-messages";
import { colors } from "@/theme/tokens";

const STATUS_STYLES = {
  saved: { text: "Saved", icon: Check, iconColor: "statusSuccess", textColor: "foregroundTertiary" },
  pending: { text: "Saving…", icon: RefreshCw, iconColor: "foregroundTertiary", textColor: "foregroundTertiary" },
  failed: {
    text: SAVE_FAILURE_MESSAGE,
    icon: TriangleAlert,
    iconColor: "statusWarning",
    textColor: "statusWarning",
  },
} as const;

export function SaveStatus() {
  const projectId = useEditorStore((state) => state.project.id);
  const status = useProjectsStore((state) => state.saveStatuses[projectId] ?? "saved");
  const { text, icon: Icon, iconColor, textColor } = STATUS_STYLES[status];
  return (
    <View testID="save-status" className="flex-row items-center gap-1">
      <View>
        <Icon size={12} color={colors[iconColor]} />
      </View>
      <Typography variant="caption" color={textColor} className="shrink">
        {text}
      </Typography>
    </View>
  );
}

export function SaveButton() {
  const { projects, notifications } = useAppStores();
  const projectId = useEditorStore((state) => state.project.id);

  function saveProject() {
    projects.getState().flushSaves();
    const isSaved = projects.getState().saveStatuses[projectId] === undefined;
    const { showToast } = notifications.getState();
    if (isSaved) showToast({ message: "Saved on this device", tone: "success" });
    else showToast({ message: SAVE_FAILURE_MESSAGE, tone: "error" });
  }

  return <IconButton icon={Save} label="Save" onPress={saveProject} />;
}
