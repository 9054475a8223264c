import { compact } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Typography } from "./Typography";

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 border-t border-outline px-4 py-2";

interface ListRowProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  /** Shown below the label. */
  readonly description?: string;
  /** Shown at the end of the row. */
  readonly value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  readonly accessory?: ReactNode;
  /** The text of `accessory`, for screen readers. */
  readonly accessoryLabel?: string;
  readonly onPress?: () => void;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { label, icon: Icon, description, value, accessory, onPress, isDestructive, isDisabled = false } = props;
  const hasChevron = onPress !== undefined && accessory === undefined;
  const content = (
    <>
      {Icon && (
        <View>
          <Icon size={20} color={isDestructive ? colors.statusError : colors.accentForeground} />
        </View>
      )}
      <View className={value === undefined ? "flex-1" : "max-w-[60%]"}>
        <Typography color={isDestructive ? "statusError" : "foreground"}>{label}</Typography>
        {description !== undefined && (
          <Typography variant="detail" color="foregroundTertiary">
            {description}
          </Typography>
        )}
      </View>
      {value !== undefined && (
        <Typography variant="detail" color="foregroundSecondary" className="flex-1 text-right">
          {value}
        </Typography>
      )}
      {hasChevron ? <ChevronRight size={18} color={colors.foregroundTertiary} /> : accessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={compact([description, value, props.accessoryLabel]).join(", ") || undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-inputBackground ${isDisabled ? "opacity-40" : "opacity-100"}`}
    >
      {content}
    </Pressable>
  );
}
