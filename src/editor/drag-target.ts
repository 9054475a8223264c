import { getDistanceToBox } from "@/geometry/box";
import { type Point, snapPoint } from "@/geometry/point";
import { findNearestPoint, getPolylineLength } from "@/geometry/polyline";
import { findSymbol } from "@/project/lookup";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { BendTarget, DragTarget } from "./drag-state";
import { findNearestBendIndex, findNearestDesignator, findNearestSymbol, getConnectionPolyline } from "./hit-test";
import type { TouchContext } from "./interaction";
import { getSelectedConnection, getSelectedSymbolIds } from "./selection";
import { getTouchRadii } from "./touch-radii";

/** Below this zoom, designators are not drawn. */
const MIN_LABEL_DRAG_ZOOM = 0.36;
/** Below this zoom, a full sheet has no gap in which to start a pan, so a symbol must be selected before it drags. */
const MIN_SYMBOL_DRAG_ZOOM = 0.25;

function getDistanceAlong(polyline: readonly Point[], point: Point): number {
  const nearest = findNearestPoint(polyline, point);
  return nearest ? getPolylineLength([...polyline.slice(0, nearest.segmentIndex + 1), nearest.point]) : 0;
}

/** Dragging the selected connection moves the bend at `point`, or inserts one there. */
function findBendTarget({ sheet, interaction, zoom }: TouchContext, point: Point): BendTarget | undefined {
  const connection = getSelectedConnection(sheet, interaction.selection);
  if (!connection) return undefined;
  const { bends } = connection;
  const radii = getTouchRadii(zoom);
  const existingIndex = findNearestBendIndex(connection, point, radii.handle);
  if (existingIndex !== undefined) return { kind: "bend", connection, bends, bendIndex: existingIndex };

  const polyline = getConnectionPolyline(connection);
  const nearest = findNearestPoint(polyline, point);
  if (!nearest || nearest.distance > radii.line || findNearestSymbol(sheet, point, 0)) return undefined;
  const touchDistance = getDistanceAlong(polyline, point);
  const bendIndex = bends.filter((bend) => getDistanceAlong(polyline, bend) < touchDistance).length;
  return { kind: "bend", connection, bends: bends.toSpliced(bendIndex, 0, snapPoint(nearest.point)), bendIndex };
}

function findLabelTarget({ sheet, scene, interaction, zoom }: TouchContext, point: Point): DragTarget | undefined {
  if (interaction.isMultiSelect || zoom < MIN_LABEL_DRAG_ZOOM) return undefined;
  const label = findNearestDesignator(scene.labels, point, getTouchRadii(zoom).symbol);
  const symbol = label && findSymbol(sheet, label.symbolId);
  if (!symbol) return undefined;
  // A label that lies on a symbol wins, because it could not be moved off it otherwise.
  const distance = getDistanceToBox(point, label.bounds);
  if (distance > 0 && findNearestSymbol(sheet, point, distance)) return undefined;
  return { kind: "label", symbol, bounds: label.bounds };
}

function findSymbolsTarget({ sheet, interaction, zoom }: TouchContext, point: Point): DragTarget | undefined {
  const radii = getTouchRadii(zoom);
  const symbol = findNearestSymbol(sheet, point, radii.extendedSymbol);
  if (!symbol) return undefined;
  const selectedIds = getSelectedSymbolIds(interaction.selection);
  if (selectedIds.includes(symbol.id)) return { kind: "symbols", symbolIds: selectedIds };

  const distance = getDistanceToBox(point, getSymbolGeometry(symbol).bounds);
  if (zoom < MIN_SYMBOL_DRAG_ZOOM || distance > radii.symbol) return undefined;
  return { kind: "symbols", symbolIds: interaction.isMultiSelect ? [...selectedIds, symbol.id] : [symbol.id] };
}

/** Returns what a one-finger drag from `point` moves, or undefined when it pans. `point` is in sheet units. */
export function findDragTarget(context: TouchContext, point: Point): DragTarget | undefined {
  const { tool, isMultiSelect } = context.interaction;
  if (tool === "connect") return findBendTarget(context, point);
  const target = findBendTarget(context, point) ?? findLabelTarget(context, point) ?? findSymbolsTarget(context, point);
  return target ?? (isMultiSelect ? { kind: "marquee" } : undefined);
}
