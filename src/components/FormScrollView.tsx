import { type PropsWithChildren, useRef } from "react";
import { type HostInstance, type LayoutChangeEvent, ScrollView, View } from "react-native";

/** Centers the focused field when the keyboard shortens the view. iOS scrolls to a field only as it gains focus. */
export function FormScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);

  function centerFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const margin = Math.max(0, (layout.height - height) / 2);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - margin), animated: false });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={centerFocusedField}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => (focusedFieldRef.current = event.target)}
        onBlur={() => (focusedFieldRef.current = null)}
        className="gap-4 px-5 pb-4 pt-2"
      >
        {children}
      </View>
    </ScrollView>
  );
}
