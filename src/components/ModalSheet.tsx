import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useEntranceProgress } from "@/hooks/use-entrance-progress";
import { formMaxWidth, motionDuration } from "@/theme/tokens";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Typography } from "./Typography";
import { useSheetLayout } from "./use-sheet-layout";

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
  const layout = useSheetLayout({ hasAction: action !== undefined, isFullHeight });
  const { isCentered, isSingleRow, bottomInset } = layout;
  const progress = useEntranceProgress();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE + dragDistance.get() }],
  }));
  const bottomSpacerStyle = useAnimatedStyle(() => ({ height: withTiming(bottomInset, { duration: motionDuration }) }));
  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isSuccessful) => {
      dragDistance.set(withTiming(0, { duration: motionDuration }));
      if (isSuccessful && translationY > DISMISS_DISTANCE) onDismiss();
    });

  const heightClass = isFullHeight ? "flex-1" : "shrink";
  const heightStyle = isFullHeight && { flexGrow: 1, maxHeight: MAX_FULL_HEIGHT + bottomInset };
  const shapeClass = isCentered ? "rounded-sheet border py-1" : "rounded-t-sheet border-x border-t";
  // The tiles and chips of a list have the color of a card.
  const backgroundClass = isFullHeight ? "bg-panelBackground" : "bg-cardBackground";
  const bottomSpacer = <Animated.View testID="sheet-bottom-spacer" pointerEvents="none" style={bottomSpacerStyle} />;

  return (
    <ModalLayer onDismiss={onDismiss} className={isCentered ? "justify-center py-3" : "justify-end pt-3"}>
      <Animated.View pointerEvents="box-none" style={[styles.sheet, heightStyle, slideStyle]}>
        <View
          role="dialog"
          aria-label={title}
          className={`overflow-hidden border-outline ${shapeClass} ${backgroundClass} ${heightClass}`}
        >
          {!isSingleRow && (
            <GestureDetector gesture={dismissGesture}>
              <View collapsable={false} className={`gap-1 pb-1 pr-2 pt-2 ${isFullHeight ? "pl-3.5" : "pl-5"}`}>
                {!isCentered && <View className="h-1 w-9 self-center rounded-full bg-outlineStrong" />}
                <View className="flex-row items-center gap-2">
                  <Typography variant="title" role="heading" numberOfLines={2} className="flex-1">
                    {title}
                  </Typography>
                  {layout.isActionInHeader && <View className="py-1">{action}</View>}
                  <IconButton icon={X} label="Close" color="foregroundSecondary" onPress={onDismiss} />
                </View>
              </View>
            </GestureDetector>
          )}
          <View className={`${heightClass} ${isSingleRow ? "flex-row" : "flex-col"}`}>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <FormScrollView bottomInset={layout.contentBottomInset}>{children}</FormScrollView>
            )}
            {layout.hasFooter && <View className="justify-end px-5 pb-4 pt-3">{action}</View>}
          </View>
          {!isCentered && bottomSpacer}
        </View>
        {isCentered && bottomSpacer}
      </Animated.View>
    </ModalLayer>
  );
}

// NativeWind does not apply className to Animated.View.
const styles = StyleSheet.create({
  sheet: { width: "100%", maxWidth: formMaxWidth, flexShrink: 1 },
});
