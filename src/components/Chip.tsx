import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Typography } from "./Typography";

interface ChipProps extends Pick<PressableProps, "onLongPress" | "onLayout" | "accessibilityHint"> {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: "tab" | "button";
  readonly isSelected?: boolean;
  /** Shown instead of `label`, which screen readers still read. It may be empty. */
  readonly visibleLabel?: string;
  /** Shown after the label. */
  readonly icon?: LucideIcon;
  readonly maxWidth?: number;
}

/** The visible shape is 36 points high inside a 44-point touch target. */
export function Chip(props: ChipProps) {
  const {
    label,
    onPress,
    role = "tab",
    isSelected = false,
    visibleLabel = label,
    icon: Icon,
    maxWidth,
    ...pressableProps
  } = props;
  const color = isSelected ? "foreground" : "foregroundSecondary";
  const selectionClass = isSelected ? "border-accent bg-accent/25" : "border-cardBackground bg-cardBackground";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
      style={{ maxWidth }}
      {...pressableProps}
    >
      <View className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-3 ${selectionClass}`}>
        {visibleLabel !== "" && (
          <Typography variant="label" color={color} numberOfLines={1} className="shrink">
            {visibleLabel}
          </Typography>
        )}
        {Icon && (
          <View>
            <Icon size={16} color={colors[color]} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
