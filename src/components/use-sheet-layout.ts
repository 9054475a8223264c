import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { useScreenLayout } from "@/hooks/use-screen-layout";

/** Arranges a ModalSheet for the current window and keyboard. */
export function useSheetLayout({ hasAction, isFullHeight }: { hasAction: boolean; isFullHeight: boolean }) {
  const insets = useSafeAreaInsets();
  const { isLandscape, isTablet } = useScreenLayout();
  const keyboardHeight = useKeyboardHeight();

  // A phone in landscape has no room for a footer. Its keyboard leaves about 150 points, so the header goes too.
  const isLandscapePhone = isLandscape && !isTablet;
  const isSingleRow = isLandscapePhone && keyboardHeight > 0;
  const isActionInHeader = hasAction && isLandscapePhone && !isSingleRow;
  const hasFooter = hasAction && !isActionInHeader;
  const scrollsToWindowEdge = !isTablet && !isFullHeight && !hasFooter && keyboardHeight === 0;
  return {
    isCentered: isTablet,
    isSingleRow,
    isActionInHeader,
    hasFooter,
    bottomInset: scrollsToWindowEdge ? 0 : Math.max(keyboardHeight, insets.bottom),
    contentBottomInset: scrollsToWindowEdge ? insets.bottom : 0,
  };
}
