import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { colors } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { TEXT_INPUT_APPEARANCE } from "./TextField";

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "onFocus" | "onBlur" | "className"> {
  /** Also the placeholder. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (value: string) => void;
  readonly ref?: Ref<TextInput>;
}

export function SearchField({ label, className = "", ...inputProps }: SearchFieldProps) {
  return (
    <View
      className={`flex-row items-center rounded-field border border-outlineStrong bg-inputBackground pl-3.5 ${className}`}
    >
      <Search size={18} color={colors.foregroundTertiary} />
      <TextInput
        {...TEXT_INPUT_APPEARANCE}
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] min-w-0 flex-1 px-3 py-2 font-interfaceRegular text-[16px] text-foreground outline-none"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          color="foregroundSecondary"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
