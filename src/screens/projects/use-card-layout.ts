import { useScreenLayout } from "@/hooks/use-screen-layout";

/** A stacked card has its thumbnail above the text. */
const CARD_FORMATS = {
  narrow: { isStacked: false, minWidth: 340, thumbnailScale: 0.75 },
  phone: { isStacked: false, minWidth: 340, thumbnailScale: 1 },
  tablet: { isStacked: true, minWidth: 240, thumbnailScale: 2 },
};

export function useCardLayout() {
  const { width, screenPadding, isNarrow, isTablet } = useScreenLayout();
  const phoneFormat = isNarrow ? CARD_FORMATS.narrow : CARD_FORMATS.phone;
  const { minWidth, ...format } = isTablet ? CARD_FORMATS.tablet : phoneFormat;
  return { ...format, columnCount: Math.max(1, Math.floor((width - 2 * screenPadding) / minWidth)) };
}
