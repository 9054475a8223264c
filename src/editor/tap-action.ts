import { containsPoint } from "@/geometry/box";
import { getDistance, type Point } from "@/geometry/point";
import type { SymbolInstance } from "@/project/types";
import type { ConnectEvent } from "./connect-state";
import {
  findNearestBendIndex,
  findNearestConnection,
  findNearestDesignator,
  findNearestPort,
  findNearestSymbol,
} from "./hit-test";
import type { TouchContext } from "./interaction";
import {
  getSelectedConnection,
  getSelectedSymbolIds,
  NO_SELECTION,
  type Selection,
  selectSymbols,
  toggleSymbol,
} from "./selection";
import { getRotateHandle } from "./selection-geometry";
import { getTouchRadii } from "./touch-radii";

export type TapAction =
  | { readonly kind: "select"; readonly selection: Selection }
  | { readonly kind: "rotate"; readonly symbolId: string }
  | { readonly kind: "connect"; readonly event: ConnectEvent }
  /** The connect tool hit a symbol but none of its ports. */
  | { readonly kind: "promptForPort"; readonly symbol: SymbolInstance }
  | { readonly kind: "zoomIn" }
  | { readonly kind: "openTitleBlock" }
  | { readonly kind: "openLegend" };

/** Returns the id of the symbol whose artwork is within `radius` sheet units of `point`, or whose label is at it. */
function findTouchedSymbolId({ sheet, scene }: TouchContext, point: Point, radius: number): string | undefined {
  return (
    findNearestSymbol(sheet, point, 0)?.id ??
    findNearestDesignator(scene.labels, point, 0)?.symbolId ??
    findNearestSymbol(sheet, point, radius)?.id
  );
}

export function findPressedSymbolId(context: TouchContext, point: Point): string | undefined {
  return findTouchedSymbolId(context, point, getTouchRadii(context.zoom).extendedSymbol);
}

/** Returns undefined where a slow tap is more likely than a request for the context menu. */
export function findLongPressSymbolId(context: TouchContext, point: Point): string | undefined {
  const { isMultiSelect, connectState } = context.interaction;
  if (isMultiSelect || connectState.kind === "drawing") return undefined;
  const action = getTapAction(context, point);
  if (action.kind === "promptForPort") return action.symbol.id;
  return action.kind === "select" ? getSelectedSymbolIds(action.selection)[0] : undefined;
}

function findBendSelection({ sheet, interaction, zoom }: TouchContext, point: Point): Selection | undefined {
  const connection = getSelectedConnection(sheet, interaction.selection);
  if (!connection) return undefined;
  const bendIndex = findNearestBendIndex(connection, point, getTouchRadii(zoom).handle);
  return bendIndex === undefined ? undefined : { kind: "connection", connectionId: connection.id, bendIndex };
}

function findLineSelection({ sheet, zoom }: TouchContext, point: Point): Selection | undefined {
  const connection = findNearestConnection(sheet.connections, point, getTouchRadii(zoom).line);
  return connection && { kind: "connection", connectionId: connection.id };
}

function findSymbolSelection(context: TouchContext, point: Point, radius: number): Selection | undefined {
  const symbolId = findTouchedSymbolId(context, point, radius);
  return symbolId === undefined ? undefined : selectSymbols([symbolId]);
}

function getBackgroundAction({ scene }: TouchContext, point: Point): TapAction {
  if (containsPoint(scene.titleBlock, point)) return { kind: "openTitleBlock" };
  if (containsPoint(scene.legend, point)) return { kind: "openLegend" };
  return { kind: "select", selection: NO_SELECTION };
}

function getSelectToolAction(context: TouchContext, point: Point): TapAction {
  const radii = getTouchRadii(context.zoom);
  const handle = getRotateHandle(context);
  if (handle && getDistance(handle.center, point) <= radii.handle) return { kind: "rotate", symbolId: handle.symbolId };

  const selection =
    findBendSelection(context, point) ??
    findSymbolSelection(context, point, radii.symbol) ??
    findLineSelection(context, point) ??
    findSymbolSelection(context, point, radii.extendedSymbol);
  return selection ? { kind: "select", selection } : getBackgroundAction(context, point);
}

/** A tap that misses keeps the selection, which may have taken many taps to build. */
function getMultiSelectAction(context: TouchContext, point: Point): TapAction {
  const { selection } = context.interaction;
  const symbolId = findPressedSymbolId(context, point);
  return { kind: "select", selection: symbolId === undefined ? selection : toggleSymbol(selection, symbolId) };
}

function getConnectToolAction(context: TouchContext, point: Point): TapAction {
  const { sheet, interaction, zoom } = context;
  const radii = getTouchRadii(zoom);
  const port = findNearestPort(sheet, point, radii.port);
  if (port) return { kind: "connect", event: { kind: "portTap", port } };
  const symbol = findNearestSymbol(sheet, point, 0);
  if (symbol) return { kind: "promptForPort", symbol };

  if (interaction.connectState.kind === "idle") {
    const selection = findBendSelection(context, point) ?? findLineSelection(context, point);
    return selection ? { kind: "select", selection } : getBackgroundAction(context, point);
  }
  const connection = findNearestConnection(sheet.connections, point, radii.tee);
  return {
    kind: "connect",
    event: connection ? { kind: "lineTap", connectionId: connection.id, point } : { kind: "canvasTap", point },
  };
}

/** `point` is in sheet units. */
export function getTapAction(context: TouchContext, point: Point): TapAction {
  const { tool, isMultiSelect } = context.interaction;
  if (tool === "connect") return getConnectToolAction(context, point);
  return isMultiSelect ? getMultiSelectAction(context, point) : getSelectToolAction(context, point);
}
