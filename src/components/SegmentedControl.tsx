import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Typography } from "./Typography";

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  /** Replaces `label` for screen readers. */
  readonly accessibilityLabel?: string;
  /** Shown above the label. */
  readonly illustration?: ReactNode;
}

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Takes the width of the labels. Required in a row, where Yoga gives growing segments the whole row. */
  readonly isInline?: boolean;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isInline = false } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field border border-outline bg-panelBackground px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink px-px py-[3px] active:opacity-70"
            style={{ flexGrow: isInline ? 0 : 1 }}
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-2 py-1 ${isSelected ? "bg-accent" : "bg-transparent"}`}
            >
              {option.illustration}
              <Typography
                variant="label"
                color={isSelected ? "foreground" : "foregroundSecondary"}
                className="text-center"
              >
                {option.label}
              </Typography>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
