import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { View } from "react-native";
import type { Finding } from "@/checks/finding";
import { IconButton } from "@/components/IconButton";
import { Typography } from "@/components/Typography";
import { useShowPanel, useVisiblePanel } from "../use-panels";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { formatFindingCount, getFindingsTone } from "./finding-text";
import { useFindings } from "./FindingsProvider";

const MAX_DISPLAYED_COUNT = 99;

export function FindingsButton() {
  const findings = useFindings();
  const isPanelOpen = useVisiblePanel() === "findings";
  const showPanel = useShowPanel();
  const closePanel = useWorkspaceStore((state) => state.closePanel);

  return (
    <IconButton
      icon={findings?.length === 0 ? ClipboardCheck : ClipboardList}
      label={`Circuit check, ${formatFindingCount(findings)}`}
      isSelected={isPanelOpen}
      onPress={() => (isPanelOpen ? closePanel() : showPanel("findings"))}
    >
      {findings && findings.length > 0 && <CountBadge findings={findings} />}
    </IconButton>
  );
}

/** Larger text would hide the icon. The panel shows the count at the system text size. */
function CountBadge({ findings }: { readonly findings: readonly Finding[] }) {
  const hasFault = getFindingsTone(findings) === "warning";
  return (
    <View
      className={`absolute -right-0.5 top-0 min-w-5 items-center rounded-full border-2 border-background px-1 py-px ${hasFault ? "bg-statusWarning" : "bg-accent"}`}
    >
      <Typography variant="iconLabel" allowFontScaling={false} color={hasFault ? "background" : "foreground"}>
        {findings.length > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : findings.length}
      </Typography>
    </View>
  );
}
