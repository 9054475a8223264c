import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Typography } from "./Typography";

interface ChipProps extends Pick<PressableProps, "onLongPress" | "onLayout" | "accessibilityHint"> {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: "tab" | "button";
  readonly isSelected?: boolean;
  /** Shown after the label, or alone when `isLabelHidden` is true. */
  readonly icon?: LucideIcon;
  readonly isLabelHidden?: boolean;
}

/** The visible shape is 36 points high inside a 44-point touch target. */
export function Chip(props: ChipProps) {
  const { label, onPress, role = "tab", isSelected = false, icon: Icon, isLabelHidden, ...pressableProps } = props;
  const color = isSelected ? "foreground" : "foregroundSecondary";
  const selectionClass = isSelected ? "border-accent bg-accent/25" : "border-cardBackground bg-cardBackground";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-[240px] justify-center active:opacity-70"
      {...pressableProps}
    >
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${selectionClass}`}>
        {!isLabelHidden && (
          <Typography variant="label" color={color} numberOfLines={1} className="shrink">
            {label}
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
