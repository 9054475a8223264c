import { View } from "react-native";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { PaletteBody } from "./PaletteBody";
import { CompactPaletteHeader, FullPaletteHeader } from "./PaletteHeader";
import { usePaletteContents, usePlacementHandlers } from "./use-palette";

/** The palette as the contents of the side panel. */
export function PalettePanel({ width }: { readonly width: number }) {
  const { isTablet } = useScreenLayout();
  const contents = usePaletteContents();
  const handlers = usePlacementHandlers({ hasCompactHeader: !isTablet });
  return (
    <>
      {isTablet ? (
        <FullPaletteHeader />
      ) : (
        <View className="pb-0.5 pt-1">
          <CompactPaletteHeader />
        </View>
      )}
      <PaletteBody {...contents} layout="grid" width={width} handlers={handlers} />
    </>
  );
}
