import type { CSSProperties } from "react";
import { FormField } from "@/components/FormField";
import type { DatePickerProps } from "@/services/NativeDatePicker";
import { colors, fontFamilies, radii } from "@/theme/tokens";

const INPUT_STYLE: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  height: 48,
  padding: "0 14px",
  border: `1px solid ${colors.outlineStrong}`,
  borderRadius: radii.field,
  background: colors.inputBackground,
  color: colors.foreground,
  colorScheme: "dark",
  font: `16px ${fontFamilies.interfaceRegular}`,
};

export function BrowserDatePicker({ label, value, errorMessage, onChange }: DatePickerProps) {
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value || value)}
        style={INPUT_STYLE}
      />
    </FormField>
  );
}
