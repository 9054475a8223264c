import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { Pressable, View } from "react-native";
import { Typography } from "@/components/Typography";
import { colors } from "@/theme/tokens";
import { FloatingGroup } from "../bars/FloatingGroup";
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

  const findingCount = findings?.length ?? 0;
  const Icon = findings?.length === 0 ? ClipboardCheck : ClipboardList;
  const color = getFindingsTone(findings ?? []) === "warning" ? "statusWarning" : "foregroundSecondary";
  return (
    <View className="absolute right-2 top-2">
      <FloatingGroup>
        <Pressable
          role="button"
          aria-label={`Circuit check, ${formatFindingCount(findings)}`}
          aria-expanded={isPanelOpen}
          onPress={() => (isPanelOpen ? closePanel() : showPanel("findings"))}
          className={`min-h-11 flex-row items-center gap-1.5 rounded-full px-3 active:opacity-60 ${isPanelOpen ? "bg-accent/25" : "bg-transparent"}`}
        >
          <Icon size={20} color={colors[color]} />
          {findingCount > 0 && (
            <Typography variant="label" color={color}>
              {findingCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : findingCount}
            </Typography>
          )}
        </Pressable>
      </FloatingGroup>
    </View>
  );
}
