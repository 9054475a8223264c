import { type Ref, useImperativeHandle, useLayoutEffect, useMemo } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useViewportLayout } from "@/components/camera/use-viewport-layout";
import type { Box } from "@/geometry/box";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { type CanvasController, createCanvasController } from "./canvas-controller";
import { createCanvasGesture } from "./canvas-gesture";
import { EmptySheetHint } from "./EmptySheetHint";
import { CanvasLayers } from "./layers/CanvasLayers";
import { createTouchHandlers } from "./touch-handlers";
import { useCanvasModel } from "./use-canvas-model";
import { useRoutingPreparation } from "./use-routing-preparation";
import { useWindowOrigin } from "./use-window-origin";

interface EditorCanvasProps {
  readonly ref: Ref<CanvasController>;
  /** Height of the panel that covers the bottom of the canvas. */
  readonly bottomInset: number;
  /** `anchorBox` is the visible part of the symbol, in window coordinates. */
  readonly onOpenContextMenu: (symbolId: string, anchorBox: Box) => void;
  readonly onOpenTitleBlock: () => void;
  readonly onOpenLegend: () => void;
}

/** The drawing surface of the active sheet. It fills its parent. */
export function EditorCanvas({ ref, bottomInset, onOpenContextMenu, ...pageCallbacks }: EditorCanvasProps) {
  const model = useCanvasModel();
  const { viewRef, measureWindowOrigin } = useWindowOrigin();
  const updateViewport = useViewportLayout(model.cameraStore, bottomInset);
  const isSheetEmpty = useEditorStore((state) => getActiveSheet(state).symbols.length === 0);
  useRoutingPreparation();

  const controller = useMemo(() => createCanvasController(model, measureWindowOrigin), [model, measureWindowOrigin]);
  const touchHandlers = useMemo(() => createTouchHandlers(model), [model]);
  const gesture = useMemo(() => createCanvasGesture(model, touchHandlers), [model, touchHandlers]);
  useImperativeHandle(ref, () => controller, [controller]);

  useLayoutEffect(() =>
    touchHandlers.setCallbacks({
      ...pageCallbacks,
      onOpenSymbolMenu(symbolId) {
        const anchorBox = controller.getSymbolWindowBox(symbolId);
        if (anchorBox) onOpenContextMenu(symbolId, anchorBox);
      },
    }),
  );

  function handleLayout(event: LayoutChangeEvent) {
    measureWindowOrigin();
    updateViewport(event);
  }

  return (
    <View ref={viewRef} testID="editor-canvas" className="flex-1 bg-panelBackground" onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Drawing sheet"
          accessibilityHint="Use the Legend to select a symbol."
          collapsable={false}
          style={{ flex: 1, overflow: "hidden" }}
        >
          <CanvasLayers model={model} />
        </View>
      </GestureDetector>
      {isSheetEmpty && <EmptySheetHint dragStore={model.dragStore} bottomInset={bottomInset} />}
    </View>
  );
}
