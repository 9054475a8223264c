import { clamp } from "es-toolkit";
import { type Box, containsBox, expandBox, hasOverlap, type Size } from "@/geometry/box";
import { type BoxEdges, getBoxEdges, hasEdgesOverlap } from "@/geometry/box-edges";
import type { Point } from "@/geometry/point";
import type { OccupiedArea } from "../labels/obstacles";
import { PAGE_MARGIN } from "../paper";
import type { Scene } from "../types";
import { mapBoxToSheet } from "./local-transform";
import { TITLE_BLOCK_SIZE } from "./title-block";

/** Minimum distance in paper units from the drawing to the frame, the legend and the title block. */
const MIN_CLEARANCE = 6;
/** A page that has grown keeps up to this many paper units around the drawing. */
const PREFERRED_CLEARANCE = 160;
/** The frame moves in steps of this many sheet units, so that most edits leave it in place. */
const ORIGIN_STEP = 50;

export type PageLayout = Pick<Scene, "scale" | "page" | "frame" | "legend" | "titleBlock">;

/** In paper units. */
interface PageSizes {
  readonly frame: Size;
  readonly legend: Size;
}

/** In sheet units. `bounds` is the union of `areas`. */
interface Drawing {
  readonly bounds: Box;
  readonly areas: readonly OccupiedArea[];
}

function createPageLayout({ frame, legend }: PageSizes, origin: Point, scale: number): PageLayout {
  const transform = { x: origin.x, y: origin.y, factor: 1 / scale };
  const dockRight = ({ width, height }: Size, y: number) =>
    mapBoxToSheet({ x: frame.width - width, y, width, height }, transform);
  const frameBounds = dockRight(frame, 0);
  return {
    scale,
    page: expandBox(frameBounds, PAGE_MARGIN / scale),
    frame: frameBounds,
    legend: dockRight(legend, 0),
    titleBlock: dockRight(TITLE_BLOCK_SIZE, frame.height - TITLE_BLOCK_SIZE.height),
  };
}

function coversDrawing(table: Box, { bounds, areas }: Drawing): boolean {
  if (!hasOverlap(table, bounds)) return false;
  const tableEdges = getBoxEdges(table);
  const isCovered = (edges: BoxEdges) => hasEdgesOverlap(tableEdges, edges);
  return areas.some(({ edges, obstacles }) => isCovered(edges) && obstacles.some(isCovered));
}

function containsDrawing({ scale, frame, legend, titleBlock }: PageLayout, drawing: Drawing): boolean {
  const clearance = MIN_CLEARANCE / scale;
  return (
    containsBox(frame, expandBox(drawing.bounds, clearance)) &&
    !coversDrawing(expandBox(legend, clearance), drawing) &&
    !coversDrawing(expandBox(titleBlock, clearance), drawing)
  );
}

/** Returns the parts of the frame to position a drawing in, in paper units and in order of preference. */
function listDrawingAreas({ frame, legend }: PageSizes): Box[] {
  const heightAboveTitleBlock = frame.height - TITLE_BLOCK_SIZE.height;
  return [
    { x: 0, y: 0, width: frame.width - Math.max(legend.width, TITLE_BLOCK_SIZE.width), height: frame.height },
    { x: 0, y: legend.height, width: frame.width, height: heightAboveTitleBlock - legend.height },
    // The remaining areas suit only a drawing that leaves a corner free for the legend or the title block.
    { x: 0, y: 0, width: frame.width - Math.min(legend.width, TITLE_BLOCK_SIZE.width), height: frame.height },
    { x: 0, y: legend.height, width: frame.width, height: frame.height - legend.height },
    { x: 0, y: 0, width: frame.width, height: heightAboveTitleBlock },
    { x: 0, y: 0, width: frame.width, height: frame.height },
  ];
}

/**
 * Returns the frame's coordinate on `axis` that puts `drawingBounds` in `area` and is nearest to 0,
 * or undefined when the drawing is too long.
 */
function findOriginCoordinate(drawingBounds: Box, area: Box, scale: number, axis: "x" | "y"): number | undefined {
  const dimension = axis === "x" ? "width" : "height";
  const maxOrigin = Math.floor(drawingBounds[axis] - (area[axis] + 2 * MIN_CLEARANCE) / scale);
  const freeLength = Math.floor((area[dimension] - 4 * MIN_CLEARANCE) / scale - drawingBounds[dimension]);
  if (freeLength < 0) return undefined;
  const minOrigin = maxOrigin - freeLength;
  const inset = Math.min(freeLength / 2, PREFERRED_CLEARANCE / scale);
  const origin = clamp(0, minOrigin + inset, maxOrigin - inset);
  // Adding 0 converts -0 to 0.
  return clamp(Math.round(origin / ORIGIN_STEP) * ORIGIN_STEP, minOrigin, maxOrigin) + 0;
}

function findLayoutAtScale(sizes: PageSizes, drawing: Drawing, scale: number): PageLayout | undefined {
  const { width, height } = drawing.bounds;
  if (width * scale > sizes.frame.width || height * scale > sizes.frame.height) return undefined;
  for (const area of listDrawingAreas(sizes)) {
    if (width * scale > area.width || height * scale > area.height) continue;
    const x = findOriginCoordinate(drawing.bounds, area, scale, "x");
    const y = findOriginCoordinate(drawing.bounds, area, scale, "y");
    if (x === undefined || y === undefined) continue;
    const layout = createPageLayout(sizes, { x, y }, scale);
    if (containsDrawing(layout, drawing)) return layout;
  }
  const layout = createPageLayout(sizes, { x: 0, y: 0 }, scale);
  return containsDrawing(layout, drawing) ? layout : undefined;
}

function getNextScalePercent(percent: number): number {
  if (percent > 40) return percent - 5;
  if (percent > 20) return percent - 2;
  return percent > 1 ? percent - 1 : percent / 2;
}

/** Returns the page at the largest step of print scale at which it holds `drawing`. At 100% the frame is at (0, 0). */
export function layOutPage(sizes: PageSizes, drawing: Drawing | undefined): PageLayout {
  const fullSizeLayout = createPageLayout(sizes, { x: 0, y: 0 }, 1);
  if (!drawing || containsDrawing(fullSizeLayout, drawing)) return fullSizeLayout;
  for (let percent = getNextScalePercent(100); percent > 0; percent = getNextScalePercent(percent)) {
    const layout = findLayoutAtScale(sizes, drawing, percent / 100);
    if (layout) return layout;
  }
  throw new Error(`drawing.bounds is not finite: ${JSON.stringify(drawing.bounds)}.`);
}
