import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/use-back-button";
import { useEntranceProgress } from "@/hooks/use-entrance-progress";

interface ModalLayerProps extends PropsWithChildren {
  /** Called for a tap on the backdrop, Android's back button and the screen reader's escape gesture. */
  readonly onDismiss: () => void;
  /** Aligns `children` in the area between the top inset and the keyboard. */
  readonly className: string;
}

/**
 * Covers its parent with a backdrop. It is an ordinary view because on iOS, presenting the share sheet while a
 * React Native Modal closes can block the interface.
 */
export function ModalLayer({ onDismiss, className, children }: ModalLayerProps) {
  const { top, left, right } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onDismiss);

  return (
    <Animated.View aria-modal onAccessibilityEscape={onDismiss} style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        aria-hidden
        accessible={false}
        testID="modal-backdrop"
        onPress={() => onDismiss()}
        className="absolute inset-0 bg-background/80"
      />
      {/* With edge-to-edge, the Android window does not resize for the keyboard, so both platforms need `behavior`. */}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
        <View
          pointerEvents="box-none"
          className={`flex-1 items-center ${className}`}
          style={{ marginTop: top, marginLeft: left, marginRight: right }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
