import { type Box, expandBox, getUnionBox } from "@/geometry/box";
import type { Point } from "@/geometry/point";
import { getPolylineBounds } from "@/geometry/polyline";
import { findPort } from "@/project/lookup";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Sheet } from "@/project/types";
import type { Interaction } from "./interaction";
import { getSelectedConnection, getSelectedSymbols } from "./selection";

/** In screen points. */
const SELECTION_PADDING = 8;
/** Distance of the handle's center from the selection box's corner on each axis, in screen points. */
const ROTATE_HANDLE_OFFSET = 7;

export function getSelectionBox(symbolBounds: Box, zoom: number): Box {
  return expandBox(symbolBounds, SELECTION_PADDING / zoom);
}

/** The handle exists while the select tool has one symbol selected. */
export function getRotateHandle(
  sheet: Sheet,
  { tool, isMultiSelect, selection }: Pick<Interaction, "tool" | "isMultiSelect" | "selection">,
  zoom: number,
): { symbolId: string; center: Point } | undefined {
  const [symbol, secondSymbol] = getSelectedSymbols(sheet, selection);
  if (tool !== "select" || isMultiSelect || !symbol || secondSymbol) return undefined;
  const box = expandBox(getSelectionBox(getSymbolGeometry(symbol).bounds, zoom), ROTATE_HANDLE_OFFSET / zoom);
  return { symbolId: symbol.id, center: { x: box.x + box.width, y: box.y } };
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
