import svgpath from "svgpath";
import { type Coordinates, type Drawing, flattenDrawing } from "./elements";

/** The six coefficients of an SVG `matrix()` transform. */
type Matrix = [scaleX: number, skewY: number, skewX: number, scaleY: number, offsetX: number, offsetY: number];

/** Letters and junction dots move with the drawing, but keep their size and stay upright. */
function transformDrawing(drawing: Drawing, matrix: Matrix): Drawing {
  const [scaleX, skewY, skewX, scaleY, offsetX, offsetY] = matrix;
  return flattenDrawing(drawing).map((element) => {
    if (element.kind === "path") return { ...element, data: svgpath(element.data).abs().matrix(matrix).toString() };
    const { x, y } = element;
    return { ...element, x: scaleX * x + skewX * y + offsetX, y: skewY * x + scaleY * y + offsetY };
  });
}

export function translateDrawing(drawing: Drawing, [x, y]: Coordinates): Drawing {
  return transformDrawing(drawing, [1, 0, 0, 1, x, y]);
}

/** Rotates clockwise about the origin by `angle` degrees. */
export function rotateDrawing(drawing: Drawing, angle: number): Drawing {
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  return transformDrawing(drawing, [cosine, sine, -sine, cosine, 0, 0]);
}

/** Scales about the origin. Stroke widths do not change. */
export function scaleDrawing(drawing: Drawing, scaleX: number, scaleY = scaleX): Drawing {
  return transformDrawing(drawing, [scaleX, 0, 0, scaleY, 0, 0]);
}

/** Exchanges left and right. */
export function mirrorDrawing(drawing: Drawing): Drawing {
  return scaleDrawing(drawing, -1, 1);
}

/** Exchanges top and bottom. */
export function flipDrawing(drawing: Drawing): Drawing {
  return scaleDrawing(drawing, 1, -1);
}

/** Moves the origin of `drawing` to `start` and points its positive x axis at `end`. */
export function alignDrawing(drawing: Drawing, start: Coordinates, end: Coordinates): Drawing {
  const angle = (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
  return translateDrawing(rotateDrawing(drawing, angle), start);
}
