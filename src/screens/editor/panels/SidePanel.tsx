import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { FindingsPanel } from "../findings/FindingsPanel";
import { LegendPanel } from "../legend/LegendPanel";
import { PalettePanel } from "../palette/PalettePanel";
import { useVisiblePanel } from "../use-panels";

const PHONE_WIDTH = 300;
const TABLET_WIDTH = 336;

export const SidePanel = memo(function SidePanel() {
  const { isTablet } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const panel = useVisiblePanel();
  if (!panel) return null;

  const width = isTablet ? TABLET_WIDTH : PHONE_WIDTH;
  return (
    <View
      className={`border-r border-outline bg-panelBackground ${isTablet && panel === "palette" ? "pt-3" : "pt-1"}`}
      style={{ width, paddingBottom: insets.bottom }}
    >
      {panel === "palette" && <PalettePanel width={width} />}
      {panel === "legend" && <LegendPanel />}
      {panel === "findings" && <FindingsPanel />}
    </View>
  );
});
