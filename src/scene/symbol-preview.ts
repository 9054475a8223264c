import { clamp } from "es-toolkit";
import { type Box, getBoxCenter, type Size } from "@/geometry/box";
import { getSymbolDefinition } from "@/symbols/library";
import { ARTWORK_STROKES } from "@/symbols/strokes";
import type { DisplayList } from "./display-list";
import { scaleStroke } from "./path-styles";
import { buildSymbolItem } from "./symbol-item";

/** In screen points. It keeps strokes on the edge of the symbol's bounds inside the view. */
const PADDING = 1;
/** In screen points. */
const MIN_OUTLINE_WIDTH = 1;
/** Wider strokes would fill in springs and arrowheads. */
const MAX_STROKE_FACTOR = 2;
/** Keeps a plug from looking as large as a pump. */
const DEFAULT_MAX_ZOOM = 1;

/** Fits a symbol's artwork, without port labels, to a view of `size` screen points. */
export function buildSymbolPreview(
  defKey: string,
  size: Size,
  maxZoom = DEFAULT_MAX_ZOOM,
): { viewBox: Box; displayList: DisplayList } {
  const { bounds } = getSymbolDefinition(defKey);
  const zoom = Math.min(
    maxZoom,
    (size.width - 2 * PADDING) / bounds.width,
    (size.height - 2 * PADDING) / bounds.height,
  );
  const center = getBoxCenter(bounds);
  const width = size.width / zoom;
  const height = size.height / zoom;

  const strokeFactor = clamp(MIN_OUTLINE_WIDTH / (ARTWORK_STROKES.outline.width * zoom), 1, MAX_STROKE_FACTOR);
  const item = buildSymbolItem({ defKey, x: 0, y: 0, rotation: 0 }, "ISO", 1);
  const paths = item.paths.map((path) => ({
    ...path,
    stroke: path.stroke && scaleStroke(path.stroke, strokeFactor),
  }));
  return {
    viewBox: { x: center.x - width / 2, y: center.y - height / 2, width, height },
    displayList: { paths, texts: item.texts.filter((text) => text.kind === "letter") },
  };
}
