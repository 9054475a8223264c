import { memo } from "react";
import { Pressable, View } from "react-native";
import type { Finding } from "@/checks/finding";
import { Pill } from "@/components/Pill";
import { Typography } from "@/components/Typography";
import { getSelectedSymbolIds } from "@/editor/selection";
import { findSymbolLocation } from "@/project/lookup";
import type { Project } from "@/project/types";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { getSymbolDefinition } from "@/symbols/library";
import { useInteractionStore } from "../canvas/InteractionStoreProvider";
import { useRevealSymbol } from "../use-reveal-symbol";
import { FINDING_DETAILS } from "./finding-text";

/** Returns "Sheet 2 · valve, relief", or "" for a symbol that was deleted after the check. */
function formatLocation(project: Project, symbolId: string): string {
  const location = findSymbolLocation(project, symbolId);
  if (!location) return "";
  const { name } = getSymbolDefinition(location.symbol.defKey);
  return project.sheets.length === 1 ? name : `Sheet ${location.sheetNumber} · ${name}`;
}

export const FindingCard = memo(function FindingCard({ code, symbolId, message }: Finding) {
  const showSymbol = useRevealSymbol(symbolId);
  const isSelected = useInteractionStore((state) => getSelectedSymbolIds(state.selection).includes(symbolId));
  const location = useEditorStore((state) => formatLocation(state.project, symbolId));
  const { badge, advice } = FINDING_DETAILS[code];

  return (
    <View className="px-3 pt-2">
      <Pressable
        role="button"
        aria-label={`${message}. ${advice} ${badge.label}, ${location}`}
        aria-selected={isSelected}
        accessibilityHint="Shows the symbol on the sheet"
        onPress={showSymbol}
        className={`rounded-card border bg-cardBackground px-3.5 py-2.5 active:opacity-70 ${isSelected ? "border-accentForeground" : "border-outline"}`}
      >
        <Typography variant="label">{message}</Typography>
        <Typography variant="caption" color="foregroundSecondary" className="mt-0.5">
          {advice}
        </Typography>
        <View className="mt-2 flex-row items-center gap-2">
          <Pill {...badge} />
          <Typography variant="caption" color="foregroundTertiary" numberOfLines={2} className="flex-1">
            {location}
          </Typography>
        </View>
      </Pressable>
    </View>
  );
});
