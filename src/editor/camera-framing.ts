import { clamp, isEqual } from "es-toolkit";
import { type Box, expandBox, getBoxCenter } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import type { Scene } from "@/scene/types";
import { type Camera, type CameraLimits, MAX_ZOOM, toScreenBox, toScreenPoint, toSheetPoint } from "./camera";
import { BUTTON_CLEARANCE, getVisibleArea, type Viewport } from "./viewport";

export type SceneBounds = Pick<Scene, "page" | "drawingBounds">;

/** In screen points. */
const FRAMING_PADDING = 24;
/** Sheet units across the canvas's shorter side at working zoom. */
const WORKING_SPAN = 500;
/** Ports 20 units apart are then 15 points apart, and port labels are legible. */
const MIN_WORKING_ZOOM = 0.75;
const MAX_WORKING_ZOOM = 1.25;
/** At minZoom, the page fills this fraction of the visible area. */
const MIN_PAGE_FRACTION = 0.7;

/** A short viewport gives up at most a tenth of its height for the floating buttons. */
function getFramingArea(viewport: Viewport): Box {
  const visibleArea = getVisibleArea(viewport);
  const area = expandBox(visibleArea, -FRAMING_PADDING);
  return { ...area, height: area.height - Math.min(BUTTON_CLEARANCE, visibleArea.height / 10) };
}

function getFitZoom(bounds: Box, viewport: Viewport): number {
  const area = getFramingArea(viewport);
  return Math.min(area.width / bounds.width, area.height / bounds.height);
}

function getWorkingZoom({ width, height }: Viewport): number {
  return clamp(Math.min(width, height) / WORKING_SPAN, MIN_WORKING_ZOOM, MAX_WORKING_ZOOM);
}

function alignCamera(sheetPoint: Point, screenPoint: Point, zoom: number): Camera {
  return { x: screenPoint.x - sheetPoint.x * zoom, y: screenPoint.y - sheetPoint.y * zoom, zoom };
}

function centerCamera(sheetPoint: Point, viewport: Viewport, zoom: number): Camera {
  return alignCamera(sheetPoint, getBoxCenter(getVisibleArea(viewport)), zoom);
}

export function getCameraLimits({ page }: SceneBounds, viewport: Viewport): CameraLimits {
  return { page, visibleArea: getVisibleArea(viewport), minZoom: MIN_PAGE_FRACTION * getFitZoom(page, viewport) };
}

/** Shows the whole drawing, or the whole page of an empty sheet. */
export function getFitCamera({ page, drawingBounds = page }: SceneBounds, viewport: Viewport): Camera {
  const zoom = Math.min(getFitZoom(drawingBounds, viewport), MAX_WORKING_ZOOM);
  const camera = centerCamera(getBoxCenter(drawingBounds), viewport, zoom);
  // Centering a drawing that is at one side of the page would show the background there and cut off the other side.
  const leftAlignedX = FRAMING_PADDING - page.x * zoom;
  const rightAlignedX = viewport.width - FRAMING_PADDING - (page.x + page.width) * zoom;
  const x = clamp(camera.x, Math.min(leftAlignedX, rightAlignedX), Math.max(leftAlignedX, rightAlignedX));
  return { ...camera, x };
}

/** Pans by the shortest distance that shows `bounds`. An axis on which `bounds` does not fit is unchanged. */
export function getRevealCamera(camera: Camera, bounds: Box, viewport: Viewport): Camera {
  const area = getFramingArea(viewport);
  const box = toScreenBox(camera, bounds);
  const getOffset = (minOffset: number, spareLength: number) =>
    spareLength < 0 ? 0 : clamp(0, minOffset, minOffset + spareLength);
  return {
    x: camera.x + getOffset(area.x - box.x, area.width - box.width),
    y: camera.y + getOffset(area.y - box.y, area.height - box.height),
    zoom: camera.zoom,
  };
}

/** Zooms in to working zoom around `bounds`, which keeps its screen position if it then fits. */
export function getWorkingCamera(camera: Camera, bounds: Box, viewport: Viewport): Camera {
  const center = getBoxCenter(bounds);
  const zoom = Math.max(camera.zoom, getWorkingZoom(viewport));
  return getRevealCamera(alignCamera(center, toScreenPoint(camera, center), zoom), bounds, viewport);
}

/** Zooms in one step around `sheetPoint`, and at least to working zoom. */
export function getZoomedInCamera(camera: Camera, sheetPoint: Point, viewport: Viewport): Camera {
  const zoom = clamp(2 * camera.zoom, getWorkingZoom(viewport), MAX_ZOOM);
  return alignCamera(sheetPoint, toScreenPoint(camera, sheetPoint), zoom);
}

/** Centers `bounds`, at working zoom or closer if it fits. */
export function getCenteredCamera(camera: Camera, bounds: Box, viewport: Viewport): Camera {
  const zoom = Math.min(Math.max(camera.zoom, getWorkingZoom(viewport)), getFitZoom(bounds, viewport));
  return centerCamera(getBoxCenter(bounds), viewport, zoom);
}

/** A panel opens for placing or connecting, so the drawing is not made too small for either. */
function getPanelFitCamera(camera: Camera, scene: SceneBounds, viewport: Viewport): Camera {
  const fitCamera = getFitCamera(scene, viewport);
  const minZoom = Math.min(camera.zoom, MIN_WORKING_ZOOM);
  if (!scene.drawingBounds || fitCamera.zoom >= minZoom) return fitCamera;
  return centerCamera(getBoxCenter(scene.drawingBounds), viewport, minZoom);
}

interface ViewportChange {
  readonly previousViewport: Viewport;
  readonly viewport: Viewport;
  readonly scene: SceneBounds;
  /** Bounds of the selection or of the connection in progress. */
  readonly focusBounds?: Box;
}

/** Returns the camera after the device rotates, or a panel opens or closes. */
export function getResizedCamera(camera: Camera, change: ViewportChange): Camera {
  const { previousViewport, viewport, scene, focusBounds } = change;
  const hasWidthChanged = viewport.width !== previousViewport.width;
  // Selecting opens a bar. Fitting again would move the selection away from the finger that tapped it.
  if (focusBounds && !hasWidthChanged) return { ...camera, y: getRevealCamera(camera, focusBounds, viewport).y };
  const isFitted = isEqual(camera, getFitCamera(scene, previousViewport));
  if (!hasWidthChanged) return isFitted ? getPanelFitCamera(camera, scene, viewport) : camera;
  if (isFitted) return getFitCamera(scene, viewport);

  const previousCenter = toSheetPoint(camera, getBoxCenter(getVisibleArea(previousViewport)));
  const centeredCamera = centerCamera(previousCenter, viewport, camera.zoom);
  return focusBounds ? getRevealCamera(centeredCamera, focusBounds, viewport) : centeredCamera;
}
