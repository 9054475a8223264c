import { useWindowDimensions } from "react-native";

const MIN_TABLET_SIDE = 600;
/** Half of a split screen can be wider than it is high, and still too narrow for two columns. */
const MIN_LANDSCAPE_WIDTH = 560;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

export function useScreenLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    width,
    height,
    isTablet,
    isLandscape: width > height && width >= MIN_LANDSCAPE_WIDTH,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    screenPadding: isTablet ? 32 : 20,
  };
}
