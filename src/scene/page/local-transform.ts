import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import type { SceneText } from "../types";

/** Maps local coordinates to sheet units: multiplies by `factor`, then adds (x, y). */
export interface LocalTransform extends Point {
  readonly factor: number;
}

export function mapBoxToSheet(box: Box, { x, y, factor }: LocalTransform): Box {
  return { x: x + box.x * factor, y: y + box.y * factor, width: box.width * factor, height: box.height * factor };
}

export function mapTextToSheet(text: SceneText, { x, y, factor }: LocalTransform): SceneText {
  return {
    ...text,
    x: x + text.x * factor,
    y: y + text.y * factor,
    width: text.width * factor,
    fontSize: text.fontSize * factor,
  };
}
