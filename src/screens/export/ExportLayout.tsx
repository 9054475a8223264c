import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenFooter } from "@/components/ScreenFooter";
import type { Size } from "@/geometry/box";
import { useScreenLayout } from "@/hooks/use-screen-layout";

const SIDE_COLUMN_WIDTH = 380;
const TYPICAL_SIDE_COLUMN_HEIGHT = 545;
const MIN_SIDE_COLUMN_TOP = 8;
/** Height of the title bar, the preview's caption and their margins. */
const PREVIEW_SURROUND_HEIGHT = 120;
const PHONE_PREVIEW_HEIGHT_RATIO = 0.36;
const TABLET_PREVIEW_HEIGHT_RATIO = 0.38;

interface ExportLayoutProps extends PropsWithChildren {
  readonly titleBar: ReactNode;
  readonly formatPicker: ReactNode;
  readonly renderPreview: (maxSize: Size) => ReactNode;
  readonly actions: ReactNode;
}

/** One scrolling column in portrait. In landscape the preview is beside the options, which are `children`. */
export function ExportLayout({ titleBar, formatPicker, renderPreview, actions, children }: ExportLayoutProps) {
  const { width, height, isLandscape, isTablet } = useScreenLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const contentWidth = width - left - right;
  const options = <View className="w-full max-w-form gap-4 self-center px-5">{children}</View>;
  const picker = <View className="w-full max-w-form self-center px-5">{formatPicker}</View>;
  const footer = <ScreenFooter>{actions}</ScreenFooter>;

  if (isLandscape) {
    const contentHeight = height - top - bottom;
    // Centering the column by its actual height would move the format picker when the format changes.
    const columnTop = Math.max(MIN_SIDE_COLUMN_TOP, (contentHeight - TYPICAL_SIDE_COLUMN_HEIGHT) / 2);
    const previewSize = {
      width: contentWidth - SIDE_COLUMN_WIDTH,
      height: contentHeight - PREVIEW_SURROUND_HEIGHT,
    };
    return (
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {titleBar}
          <View className="flex-1 justify-center pb-2">{renderPreview(previewSize)}</View>
        </View>
        <View style={{ width: SIDE_COLUMN_WIDTH, paddingTop: columnTop }}>
          {picker}
          <ScrollView className="mt-3 grow-0" contentContainerClassName="pb-3">
            {options}
          </ScrollView>
          {footer}
        </View>
      </View>
    );
  }

  const previewHeight = height * (isTablet ? TABLET_PREVIEW_HEIGHT_RATIO : PHONE_PREVIEW_HEIGHT_RATIO);
  return (
    <>
      {titleBar}
      {picker}
      <ScrollView className="mt-2" contentContainerClassName="gap-4 py-2">
        {renderPreview({ width: contentWidth, height: previewHeight })}
        {options}
      </ScrollView>
      {footer}
    </>
  );
}
