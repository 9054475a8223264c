import { clamp } from "es-toolkit";
import { type Box, containsPoint, expandBox, getUnionBox, hasOverlap } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import { findPort } from "@/project/lookup";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Sheet, SymbolInstance } from "@/project/types";
import type { Scene } from "@/scene/types";
import type { Interaction, TouchContext } from "./interaction";
import { getSelectedConnection, getSelectedSymbols } from "./selection";
import { BUTTON_CLEARANCE } from "./viewport";

/** In screen points. */
const SELECTION_PADDING = 8;
/** Distance of the handle's center from the selection box's corner on each axis, in screen points. */
const ROTATE_HANDLE_OFFSET = 7;
/** Least distance of the handle's center from the edge of the canvas, in screen points. */
const HANDLE_EDGE_MARGIN = 16;
/** In sheet units. */
const MAX_ADJACENT_LABEL_GAP = 20;

/** Returns the bounds of each symbol together with its designator label, unless the label has been moved away. */
export function getLabeledBounds(scene: Scene, symbols: readonly SymbolInstance[]): Box[] {
  const labelBoundsById = new Map(scene.labels.map((label) => [label.symbolId, label.bounds]));
  return symbols.map((symbol) => {
    const { bounds } = getSymbolGeometry(symbol);
    const labelBounds = labelBoundsById.get(symbol.id);
    if (!labelBounds || !hasOverlap(labelBounds, expandBox(bounds, MAX_ADJACENT_LABEL_GAP))) return bounds;
    return getUnionBox([bounds, labelBounds]) ?? bounds;
  });
}

export function getSelectionBox(bounds: Box, zoom: number): Box {
  return expandBox(bounds, SELECTION_PADDING / zoom);
}

/** Prefers the top right corner of `box`, then its other corners, then the highest visible point of a side. */
function findReachablePoint(box: Box, { visibleBounds, zoom }: TouchContext): Point {
  const area = expandBox(visibleBounds, -HANDLE_EDGE_MARGIN / zoom);
  const reachableArea = { ...area, height: area.height - BUTTON_CLEARANCE / zoom };
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  const sideY = clamp(reachableArea.y, box.y, bottom);
  const points = [box.y, bottom, sideY].flatMap((y) => [right, box.x].map((x) => ({ x, y })));
  return points.find((point) => containsPoint(reachableArea, point)) ?? { x: right, y: sideY };
}

/** The handle exists while the select tool has one symbol selected. */
export function getRotateHandle(context: TouchContext): { symbolId: string; center: Point } | undefined {
  const { sheet, scene, interaction, zoom } = context;
  const symbols = getSelectedSymbols(sheet, interaction.selection);
  if (interaction.tool !== "select" || interaction.isMultiSelect || symbols.length > 1) return undefined;
  const [symbol] = symbols;
  const [bounds] = getLabeledBounds(scene, symbols);
  if (!symbol || !bounds) return undefined;
  const box = expandBox(getSelectionBox(bounds, zoom), ROTATE_HANDLE_OFFSET / zoom);
  return { symbolId: symbol.id, center: findReachablePoint(box, context) };
}

/** Returns the bounds of the end of the connection in progress, or else of the selection. */
export function getFocusBounds(sheet: Sheet, { selection, connectState }: Interaction): Box | undefined {
  if (connectState.kind === "drawing") {
    const endPoint = connectState.bends.at(-1) ?? findPort(sheet, connectState.fromPort);
    return endPoint && getPolylineBounds([endPoint]);
  }
  const route = getSelectedConnection(sheet, selection)?.route;
  if (route) return getPolylineBounds(route);
  return getUnionBox(getSelectedSymbols(sheet, selection).map((symbol) => getSymbolGeometry(symbol).bounds));
}
