import type { Box } from "@/geometry/box";
import type { Point } from "@/geometry/point";

// Functions marked "worklet" also run on the UI thread. A worklet can call only worklets declared above it.

/** Maps sheet units to screen points, measured from the canvas's top-left corner: screen = sheet × zoom + (x, y). */
export interface Camera extends Point {
  readonly zoom: number;
}

export interface CameraLimits {
  /** In sheet units. */
  readonly page: Box;
  /** The part of the canvas that no panel covers, in screen points. */
  readonly visibleArea: Box;
  readonly minZoom: number;
}

export const MAX_ZOOM = 4;

/** Length of the page that stays visible on each axis, in screen points. */
const MIN_VISIBLE_PAGE_LENGTH = 120;

export function toSheetPoint(camera: Camera, screenPoint: Point): Point {
  "worklet";
  return { x: (screenPoint.x - camera.x) / camera.zoom, y: (screenPoint.y - camera.y) / camera.zoom };
}

export function toSheetBox(camera: Camera, screenBox: Box): Box {
  "worklet";
  const { x, y } = toSheetPoint(camera, screenBox);
  return { x, y, width: screenBox.width / camera.zoom, height: screenBox.height / camera.zoom };
}

export function toScreenPoint(camera: Camera, sheetPoint: Point): Point {
  "worklet";
  return { x: sheetPoint.x * camera.zoom + camera.x, y: sheetPoint.y * camera.zoom + camera.y };
}

export function toScreenBox(camera: Camera, sheetBox: Box): Box {
  "worklet";
  const { x, y } = toScreenPoint(camera, sheetBox);
  return { x, y, width: sheetBox.width * camera.zoom, height: sheetBox.height * camera.zoom };
}

function clampOffset(offset: number, pageStart: number, pageLength: number, visibleLength: number): number {
  "worklet";
  const overlap = Math.min(MIN_VISIBLE_PAGE_LENGTH, pageLength, visibleLength);
  return Math.min(Math.max(offset, overlap - pageStart - pageLength), visibleLength - overlap - pageStart);
}

/** Returns the nearest camera of the same zoom that shows part of the page. */
export function clampCamera({ x, y, zoom }: Camera, { page, visibleArea }: CameraLimits): Camera {
  "worklet";
  return {
    x: clampOffset(x, page.x * zoom, page.width * zoom, visibleArea.width),
    y: clampOffset(y, page.y * zoom, page.height * zoom, visibleArea.height),
    zoom,
  };
}

/** Moves the sheet by `offset` screen points. */
export function panCamera(camera: Camera, offset: Point, limits: CameraLimits): Camera {
  "worklet";
  return clampCamera({ x: camera.x + offset.x, y: camera.y + offset.y, zoom: camera.zoom }, limits);
}

/** Multiplies the zoom by `factor`. The sheet point under `focalPoint` stays under it. */
export function zoomCamera(camera: Camera, focalPoint: Point, factor: number, limits: CameraLimits): Camera {
  "worklet";
  // minZoom rises when the page shrinks or a panel closes. A camera that is then below it must not jump.
  const minZoom = Math.min(limits.minZoom, camera.zoom);
  const zoom = Math.min(Math.max(camera.zoom * factor, minZoom), MAX_ZOOM);
  const anchor = toSheetPoint(camera, focalPoint);
  return clampCamera({ x: focalPoint.x - anchor.x * zoom, y: focalPoint.y - anchor.y * zoom, zoom }, limits);
}
