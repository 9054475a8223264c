import { type Box, getBoxCenter, getDistanceToBox, hasOverlap } from "@/geometry/box";
import { getDistance, type Point } from "@/geometry/point";
import { findNearestPoint } from "@/geometry/polyline";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Connection, PortReference, Sheet, SymbolInstance } from "@/project/types";
import { getBlockedCurve } from "@/scene/line-items";
import type { SceneLabel } from "@/scene/types";

// Every point and radius in this module is in sheet units.

/** Returns the nearest item within `radius`. Of equally near items, returns the first. */
function findNearest<Item>(items: readonly Item[], radius: number, measureDistance: (item: Item) => number) {
  let nearestItem: Item | undefined;
  let nearestDistance = Infinity;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance > radius || distance >= nearestDistance) continue;
    nearestItem = item;
    nearestDistance = distance;
  }
  return nearestItem;
}

/** Returns the points that are drawn for `connection`. */
export function getConnectionPolyline({ route = [], isRouteBlocked }: Connection): readonly Point[] {
  return isRouteBlocked ? getBlockedCurve(route) : route;
}

export function findNearestPort(sheet: Sheet, point: Point, radius: number): PortReference | undefined {
  const ports = sheet.symbols.flatMap((symbol) => getSymbolGeometry(symbol).ports.map((port) => ({ symbol, port })));
  const nearest = findNearest(ports, radius, ({ port }) => getDistance(port, point));
  return nearest && { symbolId: nearest.symbol.id, portId: nearest.port.id };
}

/** Of several symbols that contain `point`, returns the one with the nearest center, so that each is reachable. */
export function findNearestSymbol(sheet: Sheet, point: Point, radius: number): SymbolInstance | undefined {
  const measureEdgeDistance = (symbol: SymbolInstance) => getDistanceToBox(point, getSymbolGeometry(symbol).bounds);
  const containingSymbols = sheet.symbols.filter((symbol) => measureEdgeDistance(symbol) === 0);
  if (containingSymbols.length === 0) return findNearest(sheet.symbols, radius, measureEdgeDistance);
  return findNearest(containingSymbols.reverse(), Infinity, (symbol) =>
    getDistance(point, getBoxCenter(getSymbolGeometry(symbol).bounds)),
  );
}

export function findOverlappedSymbols(sheet: Sheet, box: Box): SymbolInstance[] {
  return sheet.symbols.filter((symbol) => hasOverlap(getSymbolGeometry(symbol).bounds, box));
}

export function findNearestDesignator(labels: readonly SceneLabel[], point: Point, radius: number) {
  return findNearest(labels, radius, ({ bounds }) => getDistanceToBox(point, bounds));
}

/** On a stretch that several connections share, returns the oldest. */
export function findNearestConnection(connections: readonly Connection[], point: Point, radius: number) {
  return findNearest(connections, radius, (connection) => {
    const distance = findNearestPoint(getConnectionPolyline(connection), point)?.distance ?? Infinity;
    // Overlapping segments with different ends give distances that differ by a rounding error.
    return Math.round(distance * 100) / 100;
  });
}

export function findNearestBendIndex({ bends }: Connection, point: Point, radius: number): number | undefined {
  const bend = findNearest(bends, radius, (candidate) => getDistance(candidate, point));
  return bend && bends.indexOf(bend);
}
