import { View, type ViewProps } from "react-native";

/** A bordered, rounded container. */
export function Surface({ className = "", ...props }: ViewProps) {
  return <View className={`rounded-card border border-outline bg-cardBackground ${className}`} {...props} />;
}
