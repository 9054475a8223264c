import { memo } from "react";
import Svg from "react-native-svg";
import { formatViewBox } from "@/scene/path-data";
import { buildSymbolPreview } from "@/scene/symbol-preview";
import { DisplayListView } from "./DisplayListView";

interface SymbolPreviewProps {
  readonly defKey: string;
  readonly width: number;
  readonly height: number;
  readonly color: string;
  /** Limit of screen points per sheet unit. The default is 1. */
  readonly maxZoom?: number;
}

export const SymbolPreview = memo(function SymbolPreview({
  defKey,
  width,
  height,
  color,
  maxZoom,
}: SymbolPreviewProps) {
  const { viewBox, displayList } = buildSymbolPreview(defKey, { width, height }, maxZoom);
  return (
    <Svg width={width} height={height} viewBox={formatViewBox(viewBox)} pointerEvents="none">
      <DisplayListView displayList={displayList} color={color} />
    </Svg>
  );
});
