import type { Coordinates, Drawing } from "../drawing/elements";
import { drawPath } from "../drawing/shapes";
import { alignDrawing, rotateDrawing, translateDrawing } from "../drawing/transforms";

/** An element that is drawn for upward flow along the y axis. */
export interface InlineElement {
  readonly drawing: Drawing;
  /** The y coordinate at which the inlet line ends. */
  readonly inletY: number;
  /** The y coordinate at which the outlet line starts. */
  readonly outletY: number;
}

/** Draws a line from `inlet` to `outlet` with `element` centered on it and rotated to the direction of flow. */
export function drawInline(element: InlineElement, inlet: Coordinates, outlet: Coordinates): Drawing {
  const length = Math.hypot(outlet[0] - inlet[0], outlet[1] - inlet[1]);
  const leadLength = (length - (element.inletY - element.outletY)) / 2;
  const horizontalDrawing = [
    drawPath(`M0 0 H${leadLength} M${length - leadLength} 0 H${length}`, "working"),
    translateDrawing(rotateDrawing(element.drawing, 90), [leadLength + element.inletY, 0]),
  ];
  return alignDrawing(horizontalDrawing, inlet, outlet);
}
