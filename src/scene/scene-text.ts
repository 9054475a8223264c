import type { Point } from "@/geometry/point";
import { CAP_HEIGHT_RATIO } from "@/text/measure-text";
import type { MeasuredText } from "@/text/wrap-text";
import type { SceneText } from "./types";

export type TextStyle = Pick<SceneText, "kind" | "fontSize" | "fontWeight" | "color">;

export function createSceneText(line: MeasuredText, style: TextStyle, x: number, baselineY: number): SceneText {
  const { kind, fontSize, fontWeight, color } = style;
  return { kind, text: line.text, width: line.width, x, y: baselineY, fontSize, fontWeight, color };
}

export function translateText(text: MeasuredText & TextStyle & Point, offset: Point): SceneText {
  return createSceneText(text, text, text.x + offset.x, text.y + offset.y);
}

/** Returns the baseline at which capital letters are centered on `centerY`. */
export function getCenteredBaseline(centerY: number, fontSize: number): number {
  return centerY + (fontSize * CAP_HEIGHT_RATIO) / 2;
}
