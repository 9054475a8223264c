import { View } from "react-native";
import { useStore } from "zustand";
import { Typography } from "@/components/Typography";
import { useEntitlementStore } from "@/store/AppStoresProvider";
import { useVisiblePanel } from "../use-panels";
import type { DragStore } from "./drag-store";

interface EmptySheetHintProps {
  readonly dragStore: DragStore;
  readonly bottomInset: number;
}

export function EmptySheetHint({ dragStore, bottomInset }: EmptySheetHintProps) {
  const hasAccess = useEntitlementStore((state) => state.hasAccess);
  const isPaletteOpen = useVisiblePanel() === "palette";
  const isDragging = useStore(dragStore, ({ drag }) => drag !== undefined);
  // The hint would cover the preview of a symbol that is dragged to it.
  if (isDragging) return null;

  const instruction = isPaletteOpen ? "Drag a symbol here to start" : "Open Symbols to start";
  return (
    <View
      className="absolute inset-x-0 top-0 items-center justify-center px-3"
      style={{ bottom: bottomInset, pointerEvents: "none" }}
    >
      <View className="rounded-full border border-outline bg-cardBackground px-4 py-2">
        <Typography variant="label" color="foregroundSecondary" numberOfLines={1}>
          {hasAccess ? instruction : "This sheet is blank"}
        </Typography>
      </View>
    </View>
  );
}
