import { throttle } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { CameraStore } from "@/components/camera/camera-store";
import { toSheetPoint } from "@/editor/camera";
import { createDragPreview, type DragPreview } from "@/editor/drag-preview";
import { type Drag, isSnappedToGrid, moveDrag } from "@/editor/drag-state";
import { getEdgeScrollArea, getEdgeScrollVelocity } from "@/editor/edge-scroll";
import { getVisibleArea } from "@/editor/viewport";
import type { Point } from "@/geometry/point";
import { getActiveSheet } from "@/store/editor-store";
import { type CanvasDependencies, getActiveScene } from "./canvas-dependencies";
import type { CanvasEdits } from "./canvas-edits";
import { createEdgeScroller } from "./edge-scroller";

/** In milliseconds. Faster ticks merge into a continuous vibration. */
const MIN_SNAP_HAPTIC_INTERVAL = 90;

interface DragState {
  readonly drag?: Drag;
  /** Defined together with `drag`, and constant during it. */
  readonly preview?: DragPreview;
  readonly startDrag: (drag: Drag) => void;
  /** `pointer` is in screen points. Does nothing when there is no drag. */
  readonly updateDrag: (pointer: Point) => void;
  /** Ends the drag, if there is one, and applies its edit. */
  readonly commitDrag: () => void;
  readonly cancelDrag: () => void;
}

export type DragStore = StoreApi<DragState>;

/** The project does not change until the drag is committed. */
export function createDragStore(
  { editor, playHaptic }: CanvasDependencies,
  cameraStore: CameraStore,
  edits: CanvasEdits,
): DragStore {
  const { getLiveCamera, scrollCamera, endScroll } = cameraStore.getState();
  const playSnapHaptic = throttle(() => playHaptic("snap"), MIN_SNAP_HAPTIC_INTERVAL, { edges: ["leading"] });

  return createStore<DragState>()((set, get) => {
    let latestPointer: Point = { x: 0, y: 0 };
    const edgeScroller = createEdgeScroller((offset) => {
      scrollCamera(offset);
      get().updateDrag(latestPointer);
    });

    return {
      startDrag(drag) {
        const state = editor.getState();
        const { convention } = state.project;
        const source = { sheet: getActiveSheet(state), scene: getActiveScene(state), convention };
        set({ drag, preview: createDragPreview(source, drag) });
      },

      updateDrag(pointer) {
        const { drag } = get();
        const { view } = cameraStore.getState();
        if (!drag || !view) return;
        latestPointer = pointer;
        const scrollArea = getEdgeScrollArea(drag, view.camera.zoom, getVisibleArea(view.viewport));
        edgeScroller.setVelocity(getEdgeScrollVelocity(pointer, scrollArea));

        const movedDrag = moveDrag(drag, toSheetPoint(getLiveCamera(), pointer));
        if (movedDrag === drag) return;
        if (isSnappedToGrid(drag.target)) playSnapHaptic();
        set({ drag: movedDrag });
      },

      commitDrag() {
        const { drag, cancelDrag } = get();
        cancelDrag();
        if (drag) edits.applyDrag(drag);
      },

      cancelDrag() {
        edgeScroller.setVelocity(undefined);
        endScroll();
        set({ drag: undefined, preview: undefined });
      },
    };
  });
}
