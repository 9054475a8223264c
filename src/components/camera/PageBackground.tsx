import { View } from "react-native";
import { type Camera, toScreenBox } from "@/editor/camera";
import type { Box } from "@/geometry/box";
import { colors } from "@/theme/tokens";

/** A plain view has no bitmap, so the paper can extend past the overscan. */
export function PageBackground({ page, camera }: { readonly page: Box; readonly camera: Camera }) {
  const { x: left, y: top, width, height } = toScreenBox(camera, page);
  return (
    <View
      testID="page-background"
      style={{ position: "absolute", left, top, width, height, backgroundColor: colors.sheetBackground }}
    />
  );
}
