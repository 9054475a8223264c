import { memo, useMemo } from "react";
import Svg from "react-native-svg";
import type { Box } from "@/geometry/box";
import { buildDisplayList, FULL_DETAIL } from "@/scene/display-list";
import { formatViewBox } from "@/scene/path-data";
import type { Scene } from "@/scene/types";
import { DisplayListView } from "./DisplayListView";

const DETAIL_OPTIONS = { thumbnail: {}, preview: { minFontSize: 1 }, full: FULL_DETAIL };

interface SceneViewProps {
  readonly scene: Scene;
  /** The area to show in sheet units. It is scaled to fit and centered. */
  readonly viewBox: Box;
  readonly width: number;
  readonly height: number;
  /**
   * "thumbnail" omits illegible text. "preview" draws text of one screen point or more, up to the element limit.
   * "full" draws everything; use it for an exported image.
   */
  readonly detail?: keyof typeof DETAIL_OPTIONS;
}

/** Draws a scene on a transparent background. */
export const SceneView = memo(function SceneView({
  scene,
  viewBox,
  width,
  height,
  detail = "thumbnail",
}: SceneViewProps) {
  const displayList = useMemo(() => {
    const zoom = Math.min(width / viewBox.width, height / viewBox.height);
    return buildDisplayList(scene.items, { viewport: viewBox, zoom, ...DETAIL_OPTIONS[detail] });
  }, [scene, viewBox, width, height, detail]);

  return (
    <Svg width={width} height={height} viewBox={formatViewBox(viewBox)} pointerEvents="none">
      <DisplayListView displayList={displayList} />
    </Svg>
  );
});
