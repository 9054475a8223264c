import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenFooter } from "@/components/ScreenFooter";
import type { Size } from "@/geometry/box";
import { useScreenLayout } from "@/hooks/use-screen-layout";

const SIDE_COLUMN_WIDTH = 380;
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
    const previewSize = {
      width: contentWidth - SIDE_COLUMN_WIDTH,
      height: height - top - bottom - PREVIEW_SURROUND_HEIGHT,
    };
    return (
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {titleBar}
          <View className="flex-1 justify-center pb-2">{renderPreview(previewSize)}</View>
        </View>
        <View className="justify-center pt-2" style={{ width: SIDE_COLUMN_WIDTH }}>
          <View className="max-h-[560px] flex-1">
            {picker}
            <ScrollView className="mt-3" contentContainerClassName="pb-3">
              {options}
            </ScrollView>
            {footer}
          </View>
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
