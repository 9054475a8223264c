import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren } from "react";
import { Pressable } from "react-native";
import { type ColorName, colors } from "@/theme/tokens";

const VARIANT_CLASSES = { plain: "bg-transparent", filled: "bg-inputBackground" };

interface IconButtonProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_CLASSES;
  readonly color?: ColorName;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

/** `children` is a badge over the icon. */
export function IconButton(props: IconButtonProps) {
  const { icon: Icon, label, onPress, variant = "plain", color = "foreground", isSelected, isDisabled = false } = props;
  const backgroundClass = isSelected ? "bg-accent/25" : VARIANT_CLASSES[variant];
  const opacityClass = isDisabled ? "opacity-40" : "opacity-100";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${backgroundClass} ${opacityClass}`}
    >
      <Icon size={22} color={isSelected ? colors.accentForeground : colors[color]} />
      {props.children}
    </Pressable>
  );
}
