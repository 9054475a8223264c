import { useWindowDimensions } from "react-native";

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

export function useScreenLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    width,
    height,
    isTablet,
    isLandscape: width > height,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    screenPadding: isTablet ? 32 : 20,
  };
}
