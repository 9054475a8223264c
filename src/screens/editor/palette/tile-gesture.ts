import { Gesture, type PanGesture } from "react-native-gesture-handler";
import type { Point } from "@/geometry/point";

interface TileDragHandlers {
  readonly onStart: () => void;
  readonly onMove: (defKey: string, windowPoint: Point) => void;
  readonly onEnd: (isDropped: boolean) => void;
}

export interface TileHandlers {
  readonly onPress: (defKey: string) => void;
  /** Absent when tiles cannot be dragged. */
  readonly drag?: TileDragHandlers;
}

export type ScrollAxis = "horizontal" | "vertical";

const ACTIVATION_OFFSET = 8;
const FAILURE_OFFSET = 16;
export const HOLD_DURATION = 250;

/**
 * A drag starts with a movement across the list's `scrollAxis`, or in any direction after a short hold.
 * A movement along the axis fails both recognizers and scrolls the list.
 */
export function createTileGesture(defKey: string, scrollAxis: ScrollAxis, { onPress, drag }: TileHandlers) {
  function addDragCallbacks(gesture: PanGesture): PanGesture {
    return gesture
      .enabled(drag !== undefined)
      .runOnJS(true)
      .maxPointers(1)
      .onStart(({ absoluteX, absoluteY }) => {
        drag?.onStart();
        drag?.onMove(defKey, { x: absoluteX, y: absoluteY });
      })
      .onUpdate(({ absoluteX, absoluteY }) => drag?.onMove(defKey, { x: absoluteX, y: absoluteY }));
  }

  const activeRange: [number, number] = [-ACTIVATION_OFFSET, ACTIVATION_OFFSET];
  const failRange: [number, number] = [-FAILURE_OFFSET, FAILURE_OFFSET];
  const crossAxisPan =
    scrollAxis === "horizontal"
      ? Gesture.Pan().activeOffsetY(activeRange).failOffsetX(failRange)
      : Gesture.Pan().activeOffsetX(activeRange).failOffsetY(failRange);

  return Gesture.Race(
    addDragCallbacks(crossAxisPan)
      .withTestId(`palette-drag-${defKey}`)
      .onEnd((_event, isSuccessful) => drag?.onEnd(isSuccessful)),
    addDragCallbacks(Gesture.Pan().activateAfterLongPress(HOLD_DURATION))
      .withTestId(`palette-hold-${defKey}`)
      .onEnd(({ translationX, translationY }, isSuccessful) => {
        // A hold that is released where it began is a slow tap.
        const hasMoved = Math.hypot(translationX, translationY) > ACTIVATION_OFFSET;
        drag?.onEnd(isSuccessful && hasMoved);
        if (isSuccessful && !hasMoved) onPress(defKey);
      }),
  );
}
