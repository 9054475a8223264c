import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, View } from "react-native";
import type { Finding } from "@/checks/finding";
import { colors } from "@/theme/tokens";
import { PanelHeader } from "../panels/PanelHeader";
import { getFindingsTone } from "./finding-text";
import { FindingCard } from "./FindingCard";
import { useFindings } from "./FindingsProvider";
import { NoFindingsSummary } from "./NoFindingsSummary";

export function FindingsPanel() {
  const findings = useFindings();
  return (
    <View testID="findings-panel" className="flex-1">
      <PanelHeader title="Circuit check" rowCount={findings?.length ?? 0} tone={getFindingsTone(findings ?? [])} />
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
