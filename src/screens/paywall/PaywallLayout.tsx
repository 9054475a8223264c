import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { ProductSummary } from "./ProductSummary";
import { SampleSheet } from "./SampleSheet";

/** Below these window heights the summary shrinks, so that the price and the button are visible without scrolling. */
const MIN_FULL_SUMMARY_HEIGHT = 780;
const MIN_SYMBOL_HEIGHT = 660;
const TABLET_COLUMN_WIDTH = 400;
const TABLET_PORTRAIT_WIDTH_RATIO = 0.66;
const TABLET_LANDSCAPE_SHEET_RATIO = 0.46;

/** Arranges the product's summary around `children`, which are the purchase controls. */
export function PaywallLayout({ children }: PropsWithChildren) {
  const { width, height, isLandscape, isTablet } = useScreenLayout();

  if (isTablet) {
    const sheetWidth = Math.round(width * (isLandscape ? TABLET_LANDSCAPE_SHEET_RATIO : TABLET_PORTRAIT_WIDTH_RATIO));
    return (
      <View className={`w-full items-center justify-center px-8 ${isLandscape ? "flex-row gap-12" : "flex-col gap-8"}`}>
        <SampleSheet width={sheetWidth} />
        <View className="shrink gap-8" style={{ width: isLandscape ? TABLET_COLUMN_WIDTH : sheetWidth }}>
          <ProductSummary variant="tablet" />
          <View>{children}</View>
        </View>
      </View>
    );
  }

  const shortVariant = isLandscape || height >= MIN_SYMBOL_HEIGHT ? "compact" : "minimal";
  return (
    <View className={`w-full px-5 ${isLandscape ? "flex-row items-center gap-8" : "grow justify-between gap-4"}`}>
      <View className={isLandscape ? "flex-[4]" : ""}>
        <ProductSummary variant={height >= MIN_FULL_SUMMARY_HEIGHT ? "full" : shortVariant} />
      </View>
      {/* The margin keeps the purchase controls clear of the Close button. */}
      <View className={isLandscape ? "mr-11 flex-[5]" : ""}>{children}</View>
    </View>
  );
}
