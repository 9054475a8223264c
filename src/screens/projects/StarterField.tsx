import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { FormField } from "@/components/FormField";
import { Typography } from "@/components/Typography";
import { STARTERS } from "@/starters/starters";
import type { Starter } from "@/starters/types";
import { formMaxWidth } from "@/theme/tokens";
import { OPTION_WIDTH, StarterOption } from "./StarterOption";
import { useStarterThumbnails } from "./use-starter-thumbnails";

interface StarterFieldProps {
  /** Undefined selects a blank project. */
  readonly value: Starter | undefined;
  readonly onChange: (starter: Starter | undefined) => void;
}

export function StarterField({ value, onChange }: StarterFieldProps) {
  const [hasScrolled, setHasScrolled] = useState(false);
  const rowWidth = Math.min(useWindowDimensions().width, formMaxWidth);
  // Routing a starter delays typing in the Name field, so those outside the visible row wait for a scroll.
  const thumbnails = useStarterThumbnails(hasScrolled ? STARTERS.length : Math.ceil(rowWidth / OPTION_WIDTH) - 1);
  return (
    <FormField label="Start from">
      <ScrollView
        horizontal
        onScroll={() => setHasScrolled(true)}
        scrollEventThrottle={100}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
      >
        <View role="radiogroup" aria-label="Start from" className="flex-row px-4">
          {[undefined, ...STARTERS].map((starter) => (
            <StarterOption
              key={starter?.name ?? "blank"}
              starter={starter}
              thumbnail={starter && thumbnails.get(starter)}
              isSelected={starter === value}
              onPress={() => onChange(starter)}
            />
          ))}
        </View>
      </ScrollView>
      <Typography variant="caption" color="foregroundSecondary">
        {value?.description ?? "An empty sheet"}
      </Typography>
    </FormField>
  );
}
