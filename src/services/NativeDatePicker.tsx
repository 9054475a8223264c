import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { Platform, Pressable, View } from "react-native";
import { FormField } from "@/components/FormField";
import { Typography } from "@/components/Typography";
import { formatCalendarDate } from "@/project/create-project";
import { colors } from "@/theme/tokens";

export interface DatePickerProps {
  readonly label: string;
  /** Local calendar date, formatted yyyy-MM-dd. */
  readonly value: string;
  readonly errorMessage?: string;
  readonly onChange: (value: string) => void;
}

/** iOS shows its compact picker in place. Android opens its dialog from a field. */
export function NativeDatePicker({ label, value, errorMessage, onChange }: DatePickerProps) {
  // parseISO reads a date without a time as local midnight, whereas `new Date` reads it as UTC.
  const date = parseISO(value);

  function handleValueChange(_event: unknown, selectedDate: Date) {
    onChange(formatCalendarDate(selectedDate));
  }

  return (
    <FormField label={label} errorMessage={errorMessage}>
      {Platform.OS === "android" ? (
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={value}
          onPress={() => DateTimePickerAndroid.open({ mode: "date", value: date, onValueChange: handleValueChange })}
          className="min-h-12 flex-row items-center justify-between gap-2 rounded-field border border-outlineStrong bg-inputBackground px-3.5 active:opacity-70"
        >
          <Typography>{value}</Typography>
          <Calendar size={18} color={colors.accentForeground} />
        </Pressable>
      ) : (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            accessibilityLabel={label}
            mode="date"
            display="compact"
            themeVariant="dark"
            accentColor={colors.accentForeground}
            value={date}
            onValueChange={handleValueChange}
          />
        </View>
      )}
    </FormField>
  );
}
