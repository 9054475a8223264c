import { type PropsWithChildren, useRef, useState } from "react";
import { type HostInstance, type LayoutChangeEvent, ScrollView, View } from "react-native";

/** Centers the focused field when the keyboard shortens the view. iOS scrolls to a field only as it gains focus. */
export function FormScrollView({ bottomInset, children }: PropsWithChildren<{ readonly bottomInset: number }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Without borders, a form that is cut off between two fields looks complete.
  const borderClass = contentHeight - viewportHeight > 1 ? "border-outline" : "border-transparent";

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setViewportHeight(layout.height);
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const margin = Math.max(0, (layout.height - height) / 2);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - margin), animated: false });
    });
  }

  return (
    <View className={`shrink grow border-y ${borderClass}`}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerStyle={{ paddingBottom: bottomInset }}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          onFocus={(event) => (focusedFieldRef.current = event.target)}
          onBlur={() => (focusedFieldRef.current = null)}
          className="gap-4 px-5 pb-4 pt-2.5"
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
