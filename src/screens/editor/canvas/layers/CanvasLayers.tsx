import { memo } from "react";
import { useStore } from "zustand";
import { useInteractionStore } from "../InteractionStoreProvider";
import type { CanvasModel } from "../use-canvas-model";
import { CameraLayer } from "./CameraLayer";
import { ConnectLayer } from "./ConnectLayer";
import { DragLayer } from "./DragLayer";
import { SelectionLayer } from "./SelectionLayer";
import { StaticLayer } from "./StaticLayer";

export const CanvasLayers = memo(function CanvasLayers({ model }: { readonly model: CanvasModel }) {
  const { cameraStore, dragStore, values } = model;
  const view = useStore(cameraStore, (state) => state.view);
  const isSelectionVisible = useStore(dragStore, ({ drag }) => !drag || drag.target.kind === "marquee");
  const tool = useInteractionStore((state) => state.tool);
  if (!view) return null;

  // The key replaces the content and its transform in one commit. An update in place would apply them in different
  // frames, and the drawing would jump.
  return (
    <CameraLayer key={JSON.stringify(view.camera)} view={view} liveCamera={values.liveCamera}>
      <StaticLayer view={view} dragStore={dragStore} />
      {isSelectionVisible && <SelectionLayer view={view} />}
      {tool === "connect" && <ConnectLayer view={view} />}
      <DragLayer view={view} dragStore={dragStore} />
    </CameraLayer>
  );
});
