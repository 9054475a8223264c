import { memo } from "react";
import { useStore } from "zustand";
import { CameraLayer } from "@/components/camera/CameraLayer";
import { useInteractionStore } from "../InteractionStoreProvider";
import type { CanvasModel } from "../use-canvas-model";
import { ConnectLayer } from "./ConnectLayer";
import { DragLayer } from "./DragLayer";
import { SelectionLayer } from "./SelectionLayer";
import { StaticLayer } from "./StaticLayer";

export const CanvasLayers = memo(function CanvasLayers({ model }: { readonly model: CanvasModel }) {
  const { cameraStore, dragStore } = model;
  const view = useStore(cameraStore, (state) => state.view);
  const isSelectionVisible = useStore(dragStore, ({ drag }) => !drag || drag.target.kind === "marquee");
  const tool = useInteractionStore((state) => state.tool);
  if (!view) return null;

  return (
    <CameraLayer view={view} cameraStore={cameraStore}>
      <StaticLayer view={view} dragStore={dragStore} />
      {isSelectionVisible && <SelectionLayer view={view} />}
      {tool === "connect" && <ConnectLayer view={view} />}
      <DragLayer view={view} dragStore={dragStore} />
    </CameraLayer>
  );
});
