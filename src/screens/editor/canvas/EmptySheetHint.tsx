import { View } from "react-native";
import { Typography } from "@/components/Typography";
import { useEntitlementStore } from "@/store/AppStoresProvider";

export function EmptySheetHint({ bottomInset }: { readonly bottomInset: number }) {
  const hasAccess = useEntitlementStore((state) => state.hasAccess);
  return (
    <View
      className="absolute inset-x-0 top-0 items-center justify-center px-3"
      style={{ bottom: bottomInset, pointerEvents: "none" }}
    >
      <View className="rounded-full border border-outline bg-cardBackground px-4 py-2">
        <Typography variant="label" color="foregroundSecondary" numberOfLines={1}>
          {hasAccess ? "Drag a symbol here to start" : "This sheet is blank"}
        </Typography>
      </View>
    </View>
  );
}
