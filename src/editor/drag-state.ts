import { union } from "es-toolkit";
import { type Box, getBoxFromCorners } from "@/geometry/box";
import { addPoints, isSamePoint, type Point, snapPoint, subtractPoints } from "@/geometry/point";
import type { Connection, Sheet, SymbolInstance } from "@/project/types";
import { findOverlappedSymbols } from "./hit-test";

export interface BendTarget {
  readonly kind: "bend";
  readonly connection: Connection;
  /** The bends of `connection`, and the new one when the drag started between them. */
  readonly bends: readonly Point[];
  readonly bendIndex: number;
}

interface LabelTarget {
  readonly kind: "label";
  readonly symbol: SymbolInstance;
  readonly bounds: Box;
}

export type DragTarget =
  | { readonly kind: "symbols"; readonly symbolIds: readonly string[] }
  /** A symbol from the palette. The drag's `offset` is its position. */
  | { readonly kind: "newSymbol"; readonly defKey: string }
  | { readonly kind: "marquee" }
  | LabelTarget
  | BendTarget;

/** Points are in sheet units. */
export interface Drag {
  readonly target: DragTarget;
  readonly startPoint: Point;
  /** Displacement from `startPoint`, after snapping. */
  readonly offset: Point;
}

export function createDrag(target: DragTarget, startPoint: Point): Drag {
  return { target, startPoint, offset: { x: 0, y: 0 } };
}

export function isSnappedToGrid({ kind }: DragTarget): boolean {
  return kind !== "label" && kind !== "marquee";
}

/** Returns `drag` itself while its snapped offset is unchanged. */
export function moveDrag(drag: Drag, point: Point): Drag {
  const displacement = subtractPoints(point, drag.startPoint);
  const offset = isSnappedToGrid(drag.target) ? snapPoint(displacement) : displacement;
  return isSamePoint(offset, drag.offset) ? drag : { ...drag, offset };
}

export function getDraggedBends({ bends, bendIndex }: BendTarget, offset: Point): Point[] {
  return bends.map((bend, index) => (index === bendIndex ? addPoints(bend, offset) : bend));
}

export function getDraggedLabelOffset({ symbol, bounds }: LabelTarget, offset: Point): Point {
  const { x, y } = subtractPoints(addPoints(bounds, offset), symbol);
  return { x: Math.round(x), y: Math.round(y) };
}

export function getMarqueeBox(startPoint: Point, offset: Point): Box {
  return getBoxFromCorners(startPoint, addPoints(startPoint, offset));
}

/** Returns `symbolIds` and the id of each symbol that the marquee overlaps. */
export function addMarqueeSymbols(sheet: Sheet, { startPoint, offset }: Drag, symbolIds: readonly string[]): string[] {
  const overlappedSymbols = findOverlappedSymbols(sheet, getMarqueeBox(startPoint, offset));
  return union(
    symbolIds,
    overlappedSymbols.map((symbol) => symbol.id),
  );
}
