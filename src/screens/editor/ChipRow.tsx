import { type ComponentProps, useCallback, useEffect, useRef } from "react";
import { type LayoutChangeEvent, type LayoutRectangle, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip } from "@/components/Chip";

export type ChipItem = Omit<ComponentProps<typeof Chip>, "onLayout">;

interface ChipRowProps {
  readonly label: string;
  /** Each has a unique label. */
  readonly items: readonly ChipItem[];
  readonly contentClassName?: string;
}

/** Scrolling tabs. The selected tab is centered, which also brings both of its neighbors within reach. */
export function ChipRow({ label, items, contentClassName = "" }: ChipRowProps) {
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
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleRowLayout}
      className="shrink grow-0"
      contentContainerClassName={`items-center gap-1.5 ${contentClassName}`}
    >
      {items.map((item) => (
        <Chip key={item.label} {...item} onLayout={(event) => handleChipLayout(item, event)} />
      ))}
    </ScrollView>
  );
}
