import { memo } from "react";
import { Path } from "react-native-svg";
import { useStore } from "zustand";
import { PageBackground } from "@/components/camera/PageBackground";
import { SceneItems } from "@/components/camera/SceneItems";
import { SheetSvg } from "@/components/camera/SheetSvg";
import { INVISIBLE_FILL } from "@/components/scene/invisible-fill";
import { buildGridPath } from "@/editor/grid";
import { getConnectionPolyline } from "@/editor/hit-test";
import { getRenderBounds, type RenderedView } from "@/editor/viewport";
import { getIntersectionBox } from "@/geometry/box";
import { formatBox } from "@/scene/path-data";
import type { Scene } from "@/scene/types";
import { useSettingsStore } from "@/store/AppStoresProvider";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { colors } from "@/theme/tokens";
import { getActiveScene } from "../canvas-dependencies";
import type { DragStore } from "../drag-store";
import { LineHighlight } from "./Markers";

function Grid({ scene, view }: { readonly scene: Scene; readonly view: RenderedView }) {
  const isGridVisible = useSettingsStore((state) => state.isGridVisible);
  const area = getIntersectionBox(scene.frame, getRenderBounds(view));
  if (!isGridVisible || !area) return null;

  const { pathData, stroke } = buildGridPath(area, view.camera.zoom);
  return (
    <>
      <Path
        testID="canvas-grid"
        d={pathData}
        {...INVISIBLE_FILL}
        stroke={colors.sheetGrid}
        strokeWidth={stroke.width}
        strokeDasharray={stroke.dashArray}
      />
      {/* Hides the grid behind the two tables. */}
      <Path d={formatBox(scene.legend) + formatBox(scene.titleBlock)} fill={colors.sheetBackground} />
    </>
  );
}

interface StaticLayerProps {
  readonly view: RenderedView;
  readonly dragStore: DragStore;
}

/** The page as it prints, less whatever is being dragged. */
export const StaticLayer = memo(function StaticLayer({ view, dragStore }: StaticLayerProps) {
  const sheet = useEditorStore(getActiveSheet);
  const scene = useEditorStore(getActiveScene);
  const items = useStore(dragStore, ({ preview }) => preview?.staticItems ?? scene.items);

  const blockedPolylines = sheet.connections
    .filter(({ id, isRouteBlocked }) => isRouteBlocked && items.some((item) => item.connectionIds?.includes(id)))
    .map(getConnectionPolyline);
  return (
    <>
      <PageBackground page={scene.page} camera={view.camera} />
      <SheetSvg testID="canvas-static-layer" view={view} contentBoxes={[scene.frame]}>
        <Grid scene={scene} view={view} />
        <LineHighlight
          testID="canvas-blocked-lines"
          zoom={view.camera.zoom}
          polylines={blockedPolylines}
          color={colors.statusError}
          opacity={0.5}
        />
        <SceneItems items={items} view={view} />
      </SheetSvg>
    </>
  );
});
