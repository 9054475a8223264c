import type { PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/use-back-button";
import { useEntranceProgress } from "@/hooks/use-entrance-progress";
import { colors } from "@/theme/tokens";

interface ModalLayerProps extends PropsWithChildren {
  /** Called for a tap on the backdrop, Android's back button and the screen reader's escape gesture. */
  readonly onDismiss: () => void;
  /** Aligns `children` in the safe area, which extends to the bottom of the window. */
  readonly className?: string;
  readonly backdropOpacity?: number;
}

/**
 * Covers its parent with a backdrop. It is an ordinary view because on iOS, presenting the share sheet while a
 * React Native Modal closes can block the interface.
 */
export function ModalLayer({ onDismiss, className = "", backdropOpacity = 0.8, children }: ModalLayerProps) {
  const { top, left, right } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onDismiss);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        testID="modal-backdrop"
        onPress={() => onDismiss()}
        className="absolute inset-0"
        // On Android, gesture-handler passes a touch through a view that has no background.
        style={{ backgroundColor: colors.background, opacity: backdropOpacity }}
      />
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${className}`}
        style={{ marginTop: top, marginLeft: left, marginRight: right }}
      >
        {children}
      </View>
    </Animated.View>
  );
}
