import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

const REFRESH_INTERVAL_MILLISECONDS = 30_000;

/** Returns the time in milliseconds, refreshed while the screen is focused. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setCurrentTime(Date.now());
      refreshTime();
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MILLISECONDS);
      return () => clearInterval(intervalId);
    }, []),
  );
  return currentTime;
}
