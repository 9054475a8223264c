import { FlashList } from "@shopify/flash-list";
import X from "lucide-react-native/icons/x";
import { ActivityIndicator, View } from "react-native";
import type { Finding } from "@/checks/finding";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import { Typography } from "@/components/Typography";
import { colors } from "@/theme/tokens";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { getFindingsTone } from "./finding-text";
import { FindingCard } from "./FindingCard";
import { useFindings } from "./FindingsProvider";
import { NoFindingsSummary } from "./NoFindingsSummary";

export function FindingsPanel() {
  const findings = useFindings();
  const closePanel = useWorkspaceStore((state) => state.closePanel);

  return (
    <View testID="findings-panel" className="flex-1">
      <View className="flex-row items-center justify-between border-b border-outline pl-4 pr-1">
        <View className="shrink flex-row items-center gap-2">
          <Typography variant="bodyStrong" role="heading">
            Circuit check
          </Typography>
          {findings && findings.length > 0 && <Pill label={String(findings.length)} tone={getFindingsTone(findings)} />}
        </View>
        <IconButton icon={X} label="Close circuit check" color="foregroundSecondary" onPress={closePanel} />
      </View>
      <FindingList findings={findings} />
    </View>
  );
}

function FindingList({ findings }: { readonly findings: readonly Finding[] | undefined }) {
  if (!findings) return <ActivityIndicator aria-label="Checking" color={colors.accentForeground} className="p-8" />;
  if (findings.length === 0) return <NoFindingsSummary />;
  return (
    <FlashList
      data={findings}
      renderItem={({ item }) => <FindingCard {...item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<View className="h-3" />}
    />
  );
}
