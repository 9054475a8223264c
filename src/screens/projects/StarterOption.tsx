import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { Pressable, View } from "react-native";
import { Typography } from "@/components/Typography";
import { type Thumbnail, THUMBNAIL_SIZE } from "@/persistence/thumbnail";
import type { Starter } from "@/starters/types";
import { colors } from "@/theme/tokens";
import { ThumbnailView } from "./ThumbnailView";

/** In screen points: the thumbnail and its selection border. */
export const OPTION_WIDTH = THUMBNAIL_SIZE.width + 8;

interface StarterOptionProps {
  /** Undefined for the blank project. */
  readonly starter: Starter | undefined;
  readonly thumbnail: Thumbnail | undefined;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function StarterOption({ starter, thumbnail, isSelected, onPress }: StarterOptionProps) {
  const label = starter?.name ?? "Blank";
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={starter?.description}
      onPress={onPress}
      className="items-center gap-1 active:opacity-70"
      style={{ width: OPTION_WIDTH }}
    >
      <View className={`rounded-[16px] border-2 p-0.5 ${isSelected ? "border-accent" : "border-transparent"}`}>
        <ThumbnailView thumbnail={thumbnail} placeholderIcon={starter ? undefined : Plus} />
        {isSelected && (
          <View className="absolute right-1.5 top-1.5 rounded-full bg-accent p-1">
            <Check size={12} strokeWidth={3} color={colors.foreground} />
          </View>
        )}
      </View>
      <Typography
        variant="captionStrong"
        color={isSelected ? "foreground" : "foregroundSecondary"}
        className="text-center"
      >
        {label}
      </Typography>
    </Pressable>
  );
}
