import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { type ColorName, colors } from "@/theme/tokens";

const VARIANT_CLASSES = {
  plain: "",
  filled: "bg-inputBackground",
  outlined: "border border-outline bg-cardBackground",
};

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_CLASSES;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon: Icon, label, onPress, variant = "plain", color = "foreground", isDisabled = false } = props;
  const opacityClass = isDisabled ? "opacity-40" : "opacity-100";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${opacityClass}`}
    >
      <Icon size={22} color={colors[color]} />
    </Pressable>
  );
}
