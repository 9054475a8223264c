import { type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { colors } from "@/theme/tokens";
import { FormField } from "./FormField";
import { MAX_FONT_SCALE } from "./Typography";

export const TEXT_INPUT_APPEARANCE = {
  keyboardAppearance: "dark",
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.foregroundTertiary,
  cursorColor: colors.accentForeground,
  // In landscape, Android otherwise replaces the screen with its own full-screen text editor.
  disableFullscreenUI: true,
} satisfies TextInputProps;

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly errorMessage?: string;
  readonly ref?: Ref<TextInput>;
}

export function TextField({ label, errorMessage, className, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? "border-accentForeground" : "border-outlineStrong";
  const borderClass = errorMessage === undefined ? validBorderClass : "border-statusError";
  const multilineHeightClass = useScreenLayout().isShort ? "min-h-[72px]" : "min-h-24";
  const heightClass = inputProps.multiline ? multilineHeightClass : "min-h-12";
  return (
    <FormField label={label} errorMessage={errorMessage} className={className}>
      <TextInput
        {...TEXT_INPUT_APPEARANCE}
        accessibilityLabel={label}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={`rounded-field border bg-inputBackground px-3.5 py-3 font-interfaceRegular text-[16px] text-foreground outline-none ${borderClass} ${heightClass}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FormField>
  );
}
