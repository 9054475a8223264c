import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { toSheetPoint } from "@/editor/camera";
import { getZoomedInCamera } from "@/editor/camera-framing";
import type { Point } from "@/geometry/point";
import type { Scene } from "@/scene/types";
import { createCameraGestures } from "./camera-gestures";
import { CameraLayer } from "./CameraLayer";
import { type CameraStore, createCameraStore } from "./camera-store";
import { PageBackground } from "./PageBackground";
import { SceneItems } from "./SceneItems";
import { SheetSvg } from "./SheetSvg";
import { useCameraValues } from "./use-camera-values";
import { useViewportLayout } from "./use-viewport-layout";

interface ZoomableSheetProps {
  /** The camera keeps the bounds of the first scene. Change the component's key to show another sheet. */
  readonly scene: Scene;
  readonly label: string;
}

function createSheetGesture(cameraStore: CameraStore) {
  const { animateCamera } = cameraStore.getState();

  function zoomInAt(screenPoint: Point) {
    animateCamera(({ camera, viewport }) => getZoomedInCamera(camera, toSheetPoint(camera, screenPoint), viewport));
  }

  const doubleTap = Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(zoomInAt);
  const cameraGestures = createCameraGestures(cameraStore, { testIdPrefix: "sheet", minPanPointerCount: 1 });
  return Gesture.Race(doubleTap, Gesture.Simultaneous(...cameraGestures));
}

/** A read-only page that fills its parent, opens fitted to its drawing, and pans and zooms. */
export function ZoomableSheet({ scene, label }: ZoomableSheetProps) {
  const values = useCameraValues();
  const [cameraStore] = useState(() => createCameraStore(values, { getScene: () => scene }));
  const view = useStore(cameraStore, (state) => state.view);
  const handleLayout = useViewportLayout(cameraStore);
  const gesture = useMemo(() => createSheetGesture(cameraStore), [cameraStore]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={{ flex: 1, overflow: "hidden" }}
        onLayout={handleLayout}
      >
        {view && (
          <CameraLayer view={view} cameraStore={cameraStore}>
            <PageBackground page={scene.page} camera={view.camera} />
            <SheetSvg testID="zoomable-sheet" view={view} contentBoxes={[scene.frame]}>
              <SceneItems items={scene.items} view={view} minFontSize={0} />
            </SheetSvg>
          </CameraLayer>
        )}
      </View>
    </GestureDetector>
  );
}
