import { getDistance, type Point } from "@/geometry/point";
import type { TouchContext } from "./interaction";
import { getRotateHandle } from "./selection-geometry";
import type { TapAction } from "./tap-action";
import { getTouchRadii } from "./touch-radii";

// Intervals and times are in milliseconds.
const DOUBLE_TAP_INTERVAL = 300;
const ROTATION_REPEAT_INTERVAL = 1200;

interface Tap {
  /** In sheet units. */
  readonly point: Point;
  readonly time: number;
}

export interface HandledTap extends Tap {
  readonly action: TapAction;
}

/** Returns undefined unless `tap` repeats `previousTap`. A recognizer for two taps would delay every single tap. */
export function findRepeatedTapAction(context: TouchContext, tap: Tap, previousTap: HandledTap): TapAction | undefined {
  const { tool, isMultiSelect } = context.interaction;
  const isNearby = getDistance(tap.point, previousTap.point) <= getTouchRadii(context.zoom).repeatedTap;
  if (tool !== "select" || isMultiSelect || !isNearby) return undefined;

  const { action } = previousTap;
  const interval = tap.time - previousTap.time;
  // The second tap on a line selects one of its bends.
  const canZoom = action.kind === "select" && action.selection.kind !== "connection";
  if (canZoom && interval <= DOUBLE_TAP_INTERVAL) return { kind: "zoomIn" };
  // A rotation moves the handle away from the finger, and a half turn needs a second tap.
  const isSameSymbol = action.kind === "rotate" && action.symbolId === getRotateHandle(context)?.symbolId;
  return isSameSymbol && interval <= ROTATION_REPEAT_INTERVAL ? action : undefined;
}
