import { range } from "es-toolkit";
import type { Box } from "@/geometry/box";
import { GRID_STEP } from "@/geometry/units";
import { formatPolyline } from "@/scene/path-data";
import type { Stroke } from "@/symbols/strokes";

/** In screen points. A device paints every dot on the UI thread in each render, so density costs frames. */
const MIN_DOT_SPACING = 12;
/** In screen points. */
const DOT_SIZE = 1.5;

/**
 * Returns the grid dots inside `area` as one path with a dashed line per row, which is far shorter than a shape per
 * dot. When the dots would be too dense at `zoom`, the step doubles.
 */
export function buildGridPath(area: Box, zoom: number): { pathData: string; stroke: Stroke } {
  const step = GRID_STEP * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_DOT_SPACING / (GRID_STEP * zoom))));
  const dotSize = DOT_SIZE / zoom;
  const left = Math.ceil(area.x / step) * step - dotSize / 2;
  const right = area.x + area.width;
  const rows = range(Math.ceil(area.y / step) * step, area.y + area.height, step);
  return {
    pathData: rows
      .map((y) =>
        formatPolyline([
          { x: left, y },
          { x: right, y },
        ]),
      )
      .join(""),
    stroke: { width: dotSize, dashArray: [dotSize, step - dotSize] },
  };
}
