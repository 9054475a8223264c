import { colors } from "@/theme/tokens";

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** From iOS 26 the back swipe starts anywhere on the screen, where it would take canvas drags. */
export const NO_BACK_SWIPE_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false };
