import { type RefObject, useRef, useState } from "react";
import { PixelRatio, View } from "react-native";
import { SceneView } from "@/components/scene/SceneView";
import type { Size } from "@/geometry/box";
import type { Scene } from "@/scene/types";
import { useServices } from "@/services/services";

interface CaptureRequest {
  readonly id: number;
  readonly scene: Scene;
  readonly pixelSize: Size;
  readonly onReady: (viewRef: RefObject<View | null>) => void;
}

/** Render `captureView` anywhere in the screen. It is off screen, and mounted only during `captureSheet`. */
export function useSheetCapture() {
  const { writePngFile } = useServices();
  const [request, setRequest] = useState<CaptureRequest>();
  const requestCount = useRef(0);

  /** Resolves to the URI of the PNG file. */
  async function captureSheet(scene: Scene, pixelSize: Size, fileName: string, signal: AbortSignal): Promise<string> {
    const id = ++requestCount.current;
    try {
      const viewRef = await new Promise<RefObject<View | null>>((onReady) =>
        setRequest({ id, scene, pixelSize, onReady }),
      );
      return await writePngFile(fileName, { viewRef, pixelSize, signal });
    } finally {
      // A cancelled capture can finish after the next one has started.
      if (id === requestCount.current) setRequest(undefined);
    }
  }

  return { captureSheet, captureView: request && <CaptureView key={request.id} request={request} /> };
}

function CaptureView({ request: { scene, pixelSize, onReady } }: { readonly request: CaptureRequest }) {
  const viewRef = useRef<View>(null);
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();

  function handleLayout() {
    // The native views exist one frame after the layout event.
    requestAnimationFrame(() => {
      if (viewRef.current) onReady(viewRef);
    });
  }

  return (
    <View aria-hidden pointerEvents="none" className="absolute left-full top-0">
      <View
        ref={viewRef}
        testID="png-capture-view"
        collapsable={false}
        onLayout={handleLayout}
        className="bg-sheetBackground"
        style={{ width, height }}
      >
        <SceneView scene={scene} viewBox={scene.page} width={width} height={height} detail="full" />
      </View>
    </View>
  );
}
