import { type ComponentProps, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView } from "react-native";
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
  const [rowWidth, setRowWidth] = useState(0);
  const [layoutsByLabel, setLayoutsByLabel] = useState<Record<string, LayoutRectangle>>({});
  const selectedItem = items.find((item) => item.isSelected);
  const selectedLayout = selectedItem && layoutsByLabel[selectedItem.label];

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
      contentContainerClassName={`items-center gap-1.5 ${contentClassName}`}
    >
      {items.map((item) => (
        <Chip
          key={item.label}
          {...item}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayoutsByLabel((layouts) => ({ ...layouts, [item.label]: layout }))
          }
        />
      ))}
    </ScrollView>
  );
}
