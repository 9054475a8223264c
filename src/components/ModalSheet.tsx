import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useEntranceProgress } from "@/hooks/use-entrance-progress";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { formMaxWidth, motionDuration } from "@/theme/tokens";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Typography } from "./Typography";

const ENTRANCE_DISTANCE = 48;
const DISMISS_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 10;
const MAX_FULL_HEIGHT = 760;

interface ModalSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly onDismiss: () => void;
  /** Buttons that stay visible above the keyboard. */
  readonly footer?: ReactNode;
  /** Fills the available height and leaves scrolling and padding to `children`, for a virtualized list. */
  readonly isFullHeight?: boolean;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export function ModalSheet({ title, onDismiss, footer, isFullHeight = false, children }: ModalSheetProps) {
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useScreenLayout();
  const keyboardHeight = useKeyboardHeight();
  const progress = useEntranceProgress();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE + dragDistance.get() }],
  }));
  const bottomInset = Math.max(keyboardHeight, insets.bottom);
  const bottomSpacerStyle = useAnimatedStyle(() => ({ height: withTiming(bottomInset, { duration: motionDuration }) }));
  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isSuccessful) => {
      dragDistance.set(withTiming(0, { duration: motionDuration }));
      if (isSuccessful && translationY > DISMISS_DISTANCE) onDismiss();
    });

  // A phone's landscape keyboard leaves about 150 points: the header is omitted and the footer moves beside the field.
  const isSingleRow = keyboardHeight > 0 && isLandscape && !isTablet;
  const heightClass = isFullHeight ? "flex-1" : "shrink";
  const heightStyle = isFullHeight && { flexGrow: 1, maxHeight: MAX_FULL_HEIGHT + keyboardHeight };

  return (
    <ModalLayer onDismiss={onDismiss} className="justify-end pt-3">
      <Animated.View style={[styles.sheet, heightStyle, slideStyle]}>
        <View
          role="dialog"
          aria-label={title}
          className={`rounded-t-sheet border border-b-0 border-outline bg-cardBackground ${heightClass}`}
        >
          {!isSingleRow && (
            <GestureDetector gesture={dismissGesture}>
              <View collapsable={false} className="pb-1 pl-5 pr-2 pt-2">
                <View className="h-1 w-9 self-center rounded-full bg-outlineStrong" />
                <View className="flex-row items-center gap-2 pt-1">
                  <Typography variant="title" role="heading" numberOfLines={2} className="flex-1">
                    {title}
                  </Typography>
                  <IconButton icon={X} label="Close" color="foregroundSecondary" onPress={onDismiss} />
                </View>
              </View>
            </GestureDetector>
          )}
          <View className={`${heightClass} ${isSingleRow ? "flex-row" : "flex-col"}`}>
            {isFullHeight ? <View className="flex-1">{children}</View> : <FormScrollView>{children}</FormScrollView>}
            {footer !== undefined && <View className="justify-end gap-2 px-5 pb-4 pt-2">{footer}</View>}
          </View>
          <Animated.View testID="sheet-bottom-spacer" style={bottomSpacerStyle} />
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

// NativeWind does not apply className to Animated.View.
const styles = StyleSheet.create({
  sheet: { width: "100%", maxWidth: formMaxWidth, flexShrink: 1 },
});
