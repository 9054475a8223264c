import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import type { SceneText } from "../types";

/** Maps local coordinates to sheet units: multiplies by `factor`, then adds (x, y). */
export interface LocalTransform extends Point {
  readonly factor: number;
}

function mapPointToSheet({ x, y }: Point, transform: LocalTransform): Point {
  return { x: transform.x + x * transform.factor, y: transform.y + y * transform.factor };
}

export function mapBoxToSheet(box: Box, transform: LocalTransform): Box {
  const { x, y } = mapPointToSheet(box, transform);
  return { x, y, width: box.width * transform.factor, height: box.height * transform.factor };
}

export function mapTextToSheet(text: SceneText, transform: LocalTransform): SceneText {
  const { x, y } = mapPointToSheet(text, transform);
  return { ...text, x, y, width: text.width * transform.factor, fontSize: text.fontSize * transform.factor };
}
