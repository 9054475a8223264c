import { partition } from "es-toolkit";
import { type Box, translateBox } from "@/geometry/box";
import { addPoints, type Point } from "@/geometry/point";
import type { Segment } from "@/geometry/polyline";
import { getSymbolGeometry, type SymbolPlacement } from "@/project/symbol-geometry";
import type { Convention, Sheet } from "@/project/types";
import { createRoutePreview } from "@/routing/drag-preview";
import { buildPolylineItem } from "@/scene/line-items";
import { buildSymbolItem } from "@/scene/symbol-item";
import type { Scene, SceneItem } from "@/scene/types";
import { createGuideFinder } from "./alignment-guides";
import { getDraftRoute } from "./draft-route";
import { type BendTarget, type Drag, getDraggedBends, getMarqueeBox } from "./drag-state";
import { findOverlappedSymbols, getConnectionPolyline } from "./hit-test";
import { getLabeledBounds } from "./selection-geometry";

interface PreviewSource {
  readonly sheet: Sheet;
  readonly scene: Scene;
  readonly convention: Convention;
}

/** The part of a preview that depends on the drag's offset. */
export interface DragFrame {
  readonly lineItems: readonly SceneItem[];
  /** Bounds of each dragged symbol or label, or of each symbol that the marquee overlaps. */
  readonly highlights: readonly Box[];
  readonly guides: readonly Segment[];
  readonly bends: readonly Point[];
  readonly marquee?: Box;
}

export interface DragPreview {
  /** What stays in place, in one array for the whole drag. */
  readonly staticItems: readonly SceneItem[];
  /** What is drawn translated by the drag's offset. */
  readonly movedItems: readonly SceneItem[];
  readonly getFrame: (offset: Point) => DragFrame;
}

const EMPTY_FRAME: DragFrame = { lineItems: [], highlights: [], guides: [], bends: [] };

/** A net is one item, so the remaining connections of each affected net become separate items. */
function omitConnections({ sheet, scene }: PreviewSource, items: readonly SceneItem[], omittedIds: Set<string>) {
  const [affectedNets, otherItems] = partition(items, ({ connectionIds = [] }) =>
    connectionIds.some((id) => omittedIds.has(id)),
  );
  const affectedIds = new Set(affectedNets.flatMap((net) => net.connectionIds));
  const remainingLines = sheet.connections
    .filter(({ id }) => affectedIds.has(id) && !omittedIds.has(id))
    .map((connection) => ({ lineType: connection.lineType, points: getConnectionPolyline(connection) }));
  return [...otherItems, ...remainingLines.map((line) => buildPolylineItem(line, scene.scale))];
}

function createSymbolFrames(
  movedSymbols: readonly SymbolPlacement[],
  fixedSymbols: readonly SymbolPlacement[],
  highlights: readonly Box[],
) {
  const getPorts = (symbol: SymbolPlacement) => getSymbolGeometry(symbol).ports;
  const findGuides = createGuideFinder(fixedSymbols.flatMap(getPorts));
  const movedPorts = movedSymbols.flatMap(getPorts);
  return (offset: Point): DragFrame => ({
    ...EMPTY_FRAME,
    highlights: highlights.map((bounds) => translateBox(bounds, offset)),
    guides: findGuides(movedPorts.map((port) => addPoints(port, offset))),
  });
}

function createSymbolsPreview(source: PreviewSource, symbolIds: readonly string[]): DragPreview {
  const { sheet, scene } = source;
  const movedIds = new Set(symbolIds);
  const [movedItems, otherItems] = partition(scene.items, ({ symbolId }) => !!symbolId && movedIds.has(symbolId));
  const [movedSymbols, fixedSymbols] = partition(sheet.symbols, ({ id }) => movedIds.has(id));
  const getSymbolFrame = createSymbolFrames(movedSymbols, fixedSymbols, getLabeledBounds(scene, movedSymbols));
  const getRoutes = createRoutePreview(sheet, symbolIds);
  const movedConnectionIds = new Set(getRoutes({ x: 0, y: 0 }).map(({ connectionId }) => connectionId));
  return {
    staticItems: omitConnections(source, otherItems, movedConnectionIds),
    movedItems,
    getFrame: (offset) => ({
      ...getSymbolFrame(offset),
      lineItems: getRoutes(offset).map(({ lineType, route }) =>
        buildPolylineItem({ lineType, points: route }, scene.scale),
      ),
    }),
  };
}

function createNewSymbolPreview({ sheet, scene, convention }: PreviewSource, defKey: string): DragPreview {
  const placement: SymbolPlacement = { defKey, x: 0, y: 0, rotation: 0 };
  return {
    staticItems: scene.items,
    movedItems: [buildSymbolItem(placement, convention, scene.scale)],
    getFrame: createSymbolFrames([placement], sheet.symbols, [getSymbolGeometry(placement).bounds]),
  };
}

function createLabelPreview({ scene }: PreviewSource, symbolId: string, bounds: Box): DragPreview {
  const [movedItems, staticItems] = partition(
    scene.items,
    (item) => item.symbolId === symbolId && item.paths.length === 0,
  );
  return {
    staticItems,
    movedItems,
    getFrame: (offset) => ({ ...EMPTY_FRAME, highlights: [translateBox(bounds, offset)] }),
  };
}

function createBendPreview(source: PreviewSource, target: BendTarget): DragPreview {
  const { sheet, scene } = source;
  const { id, lineType, fromSymbolId, fromPortId, toSymbolId, toPortId } = target.connection;
  const fromPort = { symbolId: fromSymbolId, portId: fromPortId };
  const toPort = { symbolId: toSymbolId, portId: toPortId };
  return {
    staticItems: omitConnections(source, scene.items, new Set([id])),
    movedItems: [],
    getFrame: (offset) => {
      const bends = getDraggedBends(target, offset);
      const points = getDraftRoute(sheet, fromPort, bends, toPort);
      return { ...EMPTY_FRAME, bends, lineItems: [buildPolylineItem({ lineType, points }, scene.scale)] };
    },
  };
}

function createMarqueePreview({ sheet, scene }: PreviewSource, startPoint: Point): DragPreview {
  return {
    staticItems: scene.items,
    movedItems: [],
    getFrame: (offset) => {
      const marquee = getMarqueeBox(startPoint, offset);
      return { ...EMPTY_FRAME, marquee, highlights: getLabeledBounds(scene, findOverlappedSymbols(sheet, marquee)) };
    },
  };
}

/** Does the work that is common to every frame of a drag. */
export function createDragPreview(source: PreviewSource, { target, startPoint }: Drag): DragPreview {
  switch (target.kind) {
    case "symbols":
      return createSymbolsPreview(source, target.symbolIds);
    case "newSymbol":
      return createNewSymbolPreview(source, target.defKey);
    case "label":
      return createLabelPreview(source, target.symbol.id, target.bounds);
    case "bend":
      return createBendPreview(source, target);
    case "marquee":
      return createMarqueePreview(source, startPoint);
  }
}
