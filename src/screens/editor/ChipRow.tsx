import { type ComponentProps, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip } from "@/components/Chip";

export interface ChipItem extends Omit<ComponentProps<typeof Chip>, "onLayout"> {
  readonly id: string;
}

interface ChipRowProps {
  readonly label: string;
  readonly items: readonly ChipItem[];
}

/** Scrolling tabs. The selected tab is centered, which also brings both of its neighbors within reach. */
export function ChipRow({ label, items }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [selectedLayout, setSelectedLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (!selectedLayout) return;
    const margin = Math.max(0, (rowWidth - selectedLayout.width) / 2);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedLayout.x - margin), animated: !isMotionReduced });
  }, [selectedLayout, rowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      className="shrink grow-0"
      contentContainerClassName="items-center gap-1.5"
    >
      {items.map(({ id, ...chipProps }, index) => (
        <Chip
          // The key remounts a chip that becomes selected or moves, so that it reports its layout.
          key={chipProps.isSelected ? `${id}-${index}` : id}
          {...chipProps}
          onLayout={chipProps.isSelected ? (event) => setSelectedLayout(event.nativeEvent.layout) : undefined}
        />
      ))}
    </ScrollView>
  );
}
