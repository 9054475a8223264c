import { type ComponentProps, useCallback, useEffect, useRef } from "react";
import { type LayoutChangeEvent, type LayoutRectangle, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip } from "@/components/Chip";
import type { ColorName } from "@/theme/tokens";
import { EDGE_FADE_WIDTH, EdgeFade } from "./EdgeFade";

/** The padding keeps the first and last chips clear of the fades. */
const CONTENT_STYLE = { alignItems: "center", gap: 6, paddingHorizontal: EDGE_FADE_WIDTH } as const;

export type ChipItem = Omit<ComponentProps<typeof Chip>, "onLayout">;

interface ChipRowProps {
  readonly label: string;
  /** Each has a unique label. */
  readonly items: readonly ChipItem[];
  /** The color behind the row. */
  readonly backgroundColor?: ColorName;
}

/** Scrolling tabs. The selected tab is centered, which also brings both of its neighbors within reach. */
export function ChipRow({ label, items, backgroundColor = "panelBackground" }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  // As state, each layout event would render every chip again.
  const rowWidth = useRef(0);
  const layoutsByLabel = useRef(new Map<string, LayoutRectangle>());
  const selectedLabel = items.find((item) => item.isSelected)?.label;

  const centerSelectedChip = useCallback(() => {
    const layout = selectedLabel === undefined ? undefined : layoutsByLabel.current.get(selectedLabel);
    if (!layout) return;
    const margin = Math.max(0, (rowWidth.current - layout.width) / 2);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - margin), animated: !isMotionReduced });
  }, [selectedLabel, isMotionReduced]);
  useEffect(centerSelectedChip, [centerSelectedChip]);

  function handleRowLayout({ nativeEvent }: LayoutChangeEvent) {
    rowWidth.current = nativeEvent.layout.width;
    centerSelectedChip();
  }

  function handleChipLayout(item: ChipItem, { nativeEvent }: LayoutChangeEvent) {
    layoutsByLabel.current.set(item.label, nativeEvent.layout);
    if (item.isSelected) centerSelectedChip();
  }

  return (
    <View className="shrink">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={handleRowLayout}
        className="grow-0"
        contentContainerStyle={CONTENT_STYLE}
      >
        {items.map((item) => (
          <Chip key={item.label} {...item} onLayout={(event) => handleChipLayout(item, event)} />
        ))}
      </ScrollView>
      <EdgeFade side="left" color={backgroundColor} />
      <EdgeFade side="right" color={backgroundColor} />
    </View>
  );
}
