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
  /** A button that stays visible above the keyboard. */
  readonly action?: ReactNode;
  /** Fills the available height and leaves scrolling and padding to `children`, for a virtualized list. */
  readonly isFullHeight?: boolean;
}

/** A modal panel at the bottom of a phone or in the center of a tablet. It is open while it is mounted. */
export function ModalSheet({ title, onDismiss, action, isFullHeight = false, children }: ModalSheetProps) {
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

  // A phone in landscape has no room for a footer. Its keyboard leaves about 150 points, so the header goes too.
  const isLandscapePhone = isLandscape && !isTablet;
  const isSingleRow = isLandscapePhone && keyboardHeight > 0;
  const isActionInHeader = isLandscapePhone && !isSingleRow;
  const heightClass = isFullHeight ? "flex-1" : "shrink";
  const heightStyle = isFullHeight && { flexGrow: 1, maxHeight: MAX_FULL_HEIGHT + keyboardHeight };
  const shapeClass = isTablet ? "rounded-sheet border py-2" : "rounded-t-sheet border-x border-t py-1";
  // The tiles and chips of a list have the color of a card.
  const backgroundClass = isFullHeight ? "bg-panelBackground" : "bg-cardBackground";
  const bottomSpacer = <Animated.View testID="sheet-bottom-spacer" pointerEvents="none" style={bottomSpacerStyle} />;

  return (
    <ModalLayer onDismiss={onDismiss} className={isTablet ? "justify-center py-3" : "justify-end pt-3"}>
      <Animated.View pointerEvents="box-none" style={[styles.sheet, heightStyle, slideStyle]}>
        <View
          role="dialog"
          aria-label={title}
          className={`overflow-hidden border-outline ${shapeClass} ${backgroundClass} ${heightClass}`}
        >
          {!isSingleRow && (
            <GestureDetector gesture={dismissGesture}>
              <View collapsable={false} className="gap-1 py-1 pl-5 pr-2">
                {!isTablet && <View className="h-1 w-9 self-center rounded-full bg-outlineStrong" />}
                <View className="flex-row items-center gap-2">
                  <Typography variant="title" role="heading" numberOfLines={2} className="flex-1">
                    {title}
                  </Typography>
                  {isActionInHeader && action && <View className="pb-1.5">{action}</View>}
                  <IconButton icon={X} label="Close" color="foregroundSecondary" onPress={onDismiss} />
                </View>
              </View>
            </GestureDetector>
          )}
          <View className={`${heightClass} ${isSingleRow ? "flex-row" : "flex-col"}`}>
            {isFullHeight ? <View className="flex-1">{children}</View> : <FormScrollView>{children}</FormScrollView>}
            {!isActionInHeader && action && <View className="justify-end px-5 py-3">{action}</View>}
          </View>
          {!isTablet && bottomSpacer}
        </View>
        {isTablet && bottomSpacer}
      </Animated.View>
    </ModalLayer>
  );
}

// NativeWind does not apply className to Animated.View.
const styles = StyleSheet.create({
  sheet: { width: "100%", maxWidth: formMaxWidth, flexShrink: 1 },
});
