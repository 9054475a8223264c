import { useEffect } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { motionDuration } from "@/theme/tokens";

/** Animates from 0 to 1 on mount. With the system's reduced motion setting, `withTiming` completes at once. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motionDuration })), [progress]);
  return progress;
}
