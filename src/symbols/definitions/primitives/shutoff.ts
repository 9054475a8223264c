import { drawPath } from "../drawing/shapes";
import type { InlineElement } from "./inline";

const TRIANGLES_PATH = "M0 0 L-10 -20 H10 Z M0 0 L10 20 H-10 Z";

export const OPEN_SHUTOFF_ELEMENT: InlineElement = { drawing: drawPath(TRIANGLES_PATH), inletY: 20, outletY: -20 };

export const CLOSED_SHUTOFF_ELEMENT: InlineElement = {
  ...OPEN_SHUTOFF_ELEMENT,
  drawing: [OPEN_SHUTOFF_ELEMENT.drawing, drawPath(TRIANGLES_PATH, "solid")],
};
