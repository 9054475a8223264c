import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { toScreenBox } from "@/editor/camera";
import { getRenderArea, type RenderedView } from "@/editor/viewport";
import { type Box, expandBox, getIntersectionBox, getUnionBox } from "@/geometry/box";

/** Room for strokes, markers and selection boxes around the content, in screen points. */
const CONTENT_MARGIN = 24;

interface SheetSvgProps extends PropsWithChildren {
  readonly testID: string;
  readonly view: RenderedView;
  /** Boxes that enclose the children, in sheet units. */
  readonly contentBoxes: readonly Box[];
}

/**
 * Draws children that are in sheet units. A change to any child repaints the whole bitmap of an `<Svg>`, so it covers
 * only the part of the content that is within the canvas and its overscan.
 */
export function SheetSvg({ testID, view: { camera, viewport }, contentBoxes, children }: SheetSvgProps) {
  const bounds = getUnionBox(contentBoxes);
  const contentArea = bounds && expandBox(toScreenBox(camera, bounds), CONTENT_MARGIN);
  const area = contentArea && getIntersectionBox(contentArea, getRenderArea(viewport));
  if (!area) return null;

  const left = Math.floor(area.x);
  const top = Math.floor(area.y);
  return (
    <View testID={testID} style={{ position: "absolute", left, top }}>
      <Svg width={Math.ceil(area.width)} height={Math.ceil(area.height)}>
        <G transform={`translate(${camera.x - left} ${camera.y - top}) scale(${camera.zoom})`}>{children}</G>
      </Svg>
    </View>
  );
}
