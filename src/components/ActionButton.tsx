import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";
import { type ColorName, colors } from "@/theme/tokens";
import { Typography } from "./Typography";

const VARIANT_STYLES = {
  primary: { containerClass: "min-h-[52px] px-5 bg-accent", color: "foreground" },
  secondary: {
    containerClass: "min-h-[52px] px-5 border border-outlineStrong bg-inputBackground",
    color: "foreground",
  },
  destructive: { containerClass: "min-h-[52px] px-5 bg-statusError", color: "background" },
  text: { containerClass: "min-h-11 min-w-11 px-3", color: "accentForeground" },
} satisfies Record<string, { containerClass: string; color: ColorName }>;

interface ActionButtonProps {
  readonly label: string;
  /** Shown instead of `label`, which screen readers still read. */
  readonly visibleLabel?: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_STYLES;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly className?: string;
}

export function ActionButton(props: ActionButtonProps) {
  const { label, onPress, variant = "primary", icon: Icon, isDisabled = false, isBusy = false, className = "" } = props;
  const { containerClass, color } = VARIANT_STYLES[variant];
  const opacityClass = isDisabled ? "opacity-40" : "opacity-100";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card py-2 active:opacity-70 ${containerClass} ${opacityClass} ${className}`}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : Icon && <Icon size={20} color={colors[color]} />}
      <Typography variant="bodyStrong" color={color} className="shrink text-center">
        {props.visibleLabel ?? label}
      </Typography>
    </Pressable>
  );
}
