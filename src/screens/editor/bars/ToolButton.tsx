import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { Typography } from "@/components/Typography";
import { type ColorName, colors } from "@/theme/tokens";

interface ToolButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  /** Shown instead of `label`, which screen readers still read. */
  readonly visibleLabel?: string;
  readonly onPress: () => void;
  readonly role?: "button" | "menuitem";
  readonly color?: ColorName;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

/** An icon above its label. Buttons in a row share its width. */
export function ToolButton(props: ToolButtonProps) {
  const { icon: Icon, label, visibleLabel = label, onPress, role = "button", isSelected, isDisabled = false } = props;
  const color = isSelected ? "accentForeground" : (props.color ?? "foregroundSecondary");
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 shrink grow items-center justify-center gap-0.5 px-0.5 active:opacity-60 ${isDisabled ? "opacity-40" : "opacity-100"}`}
    >
      <View
        className={`h-7 w-10 items-center justify-center rounded-field ${isSelected ? "bg-accent/25" : "bg-transparent"}`}
      >
        <Icon size={20} color={colors[color]} />
      </View>
      <Typography variant="iconLabel" color={color} numberOfLines={1}>
        {visibleLabel}
      </Typography>
    </Pressable>
  );
}
