import { clamp } from "es-toolkit";
import { type Box, expandBox, type Size } from "@/geometry/box";
import { type Camera, toScreenBox, toSheetBox } from "./camera";

/** Android rasterizes an `<Svg>` into one bitmap of 4 bytes per pixel, and crashes at about 100 MB. */
const MAX_RENDER_PIXEL_COUNT = 10_000_000;
const MAX_OVERSCAN = 200;
/** Keeps the camera arithmetic finite when a panel covers the whole canvas. */
const MIN_VISIBLE_HEIGHT = 96;
/** Height of the buttons that float over the bottom of the visible area, with their margin. */
export const BUTTON_CLEARANCE = 54;

/** The size of the canvas. All lengths are in screen points. */
export interface Viewport extends Size {
  /** Height of the panel that covers the bottom of the canvas. */
  readonly bottomInset: number;
  /** Margin that is drawn around the canvas, so that a pan shows content without rendering. */
  readonly overscan: number;
}

/** What the layers are drawn for. During a gesture or an animation, the live camera differs from `camera`. */
export interface RenderedView {
  readonly camera: Camera;
  readonly viewport: Viewport;
}

export function createViewport({ width, height }: Size, bottomInset: number, pixelRatio: number): Viewport {
  // Solves (width + 2 × overscan) × (height + 2 × overscan) = maxArea.
  const maxArea = MAX_RENDER_PIXEL_COUNT / pixelRatio ** 2;
  const overscanAtMaxArea = (Math.sqrt((width - height) ** 2 + 4 * maxArea) - width - height) / 4;
  return { width, height, bottomInset, overscan: clamp(Math.floor(overscanAtMaxArea), 0, MAX_OVERSCAN) };
}

export function getVisibleArea({ width, height, bottomInset }: Viewport): Box {
  return { x: 0, y: 0, width, height: Math.max(height - bottomInset, MIN_VISIBLE_HEIGHT) };
}

/** Returns the visible area in sheet units. */
export function getVisibleBounds({ camera, viewport }: RenderedView): Box {
  return toSheetBox(camera, getVisibleArea(viewport));
}

export function getRenderArea({ width, height, overscan }: Viewport): Box {
  return expandBox({ x: 0, y: 0, width, height }, overscan);
}

/** Returns the render area in sheet units. */
export function getRenderBounds({ camera, viewport }: RenderedView): Box {
  return toSheetBox(camera, getRenderArea(viewport));
}

/** Returns whether a layer drawn with `renderedCamera` still covers the canvas at `liveCamera`. */
export function isWithinOverscan(liveCamera: Camera, renderedCamera: Camera, viewport: Viewport): boolean {
  "worklet";
  const { width, height, overscan } = viewport;
  const shownArea = toScreenBox(renderedCamera, toSheetBox(liveCamera, { x: 0, y: 0, width, height }));
  return (
    shownArea.x >= -overscan &&
    shownArea.y >= -overscan &&
    shownArea.x + shownArea.width <= width + overscan &&
    shownArea.y + shownArea.height <= height + overscan
  );
}
