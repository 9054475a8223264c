import type { Box } from "@/geometry/box";
import { containsEdges, getBoxFromEdges, getUnionEdges } from "@/geometry/box-edges";
import { formatLinkDestination, getLinkDestination } from "@/project/sheet-links";
import type { Connection, Convention, Project, Sheet, SymbolInstance } from "@/project/types";
import { getNetGeometries, type NetGeometry, type NetGeometryCache } from "@/routing/net-geometry";
import { buildLabelItem, type PlacedLabel } from "./labels/label-text";
import { getNetArea, getPolylineArea, getSymbolArea, type OccupiedArea } from "./labels/obstacles";
import { LabelPlacer } from "./labels/place-labels";
import { buildBlockedConnectionItem, buildNetItem, getBlockedCurve } from "./line-items";
import { createListMemo } from "./memoize";
import { getLineWeightFactor } from "./path-styles";
import { buildSymbolItem } from "./symbol-item";
import type { SceneItem } from "./types";

/** The positions of a sheet's symbols, lines and labels. They depend on neither the convention nor the paper. */
interface DrawingLayout {
  readonly symbols: readonly SymbolInstance[];
  readonly nets: readonly NetGeometry[];
  readonly blockedConnections: readonly Connection[];
  readonly placedLabels: readonly PlacedLabel[];
  /** Everything that must be on the page. */
  readonly areas: readonly OccupiedArea[];
  /** The union of `areas`. */
  readonly bounds: Box | undefined;
}

/** Returns the text beneath a symbol's designator: where a linked connector continues, then the note. */
export function getLabelNote(project: Project, symbol: SymbolInstance): string {
  const destination = getLinkDestination(project, symbol);
  return destination ? `${formatLinkDestination(destination)}\n${symbol.note}` : symbol.note;
}

function getBlockedConnectionArea({ route = [] }: Connection): OccupiedArea {
  return getPolylineArea(getBlockedCurve(route));
}

function getAreaBounds(areas: readonly OccupiedArea[]): Box | undefined {
  let union = areas[0]?.edges;
  if (!union) return undefined;
  for (const { edges } of areas) if (!containsEdges(union, edges)) union = getUnionEdges(union, edges);
  return getBoxFromEdges(union);
}

/** Builds the drawing of one sheet, and reuses its earlier work for each symbol and net that has not changed. */
export function createDrawingBuilder() {
  const labelPlacer = new LabelPlacer();
  const netGeometryCache: NetGeometryCache = new WeakMap();
  const mapSymbolAreas = createListMemo<SymbolInstance, OccupiedArea>();
  const mapNetAreas = createListMemo<NetGeometry, OccupiedArea>();
  const mapBlockedAreas = createListMemo<Connection, OccupiedArea>();
  const mapSymbolItems = createListMemo<SymbolInstance, SceneItem>();
  const mapNetItems = createListMemo<NetGeometry, SceneItem>();
  const mapBlockedItems = createListMemo<Connection, SceneItem>();
  const mapLabelItems = createListMemo<PlacedLabel, SceneItem>();

  /** `labelNotes` holds the result of `getLabelNote` for each symbol of `sheet`. */
  function layOutDrawing(sheet: Sheet, labelNotes: readonly string[]): DrawingLayout {
    const { symbols } = sheet;
    const nets = getNetGeometries(sheet, netGeometryCache);
    const blockedConnections = sheet.connections.filter((connection) => connection.isRouteBlocked);
    const symbolAndNetAreas = mapSymbolAreas(symbols, getSymbolArea).concat(mapNetAreas(nets, getNetArea));
    const labelRequests = symbols.map((symbol, index) => ({ symbol, note: labelNotes[index] ?? "" }));
    const placedLabels = labelPlacer.placeLabels(labelRequests, symbolAndNetAreas);
    const areas = symbolAndNetAreas.concat(
      placedLabels.map((label) => label.area),
      mapBlockedAreas(blockedConnections, getBlockedConnectionArea),
    );
    return { symbols, nets, blockedConnections, placedLabels, areas, bounds: getAreaBounds(areas) };
  }

  function buildDrawingItems(layout: DrawingLayout, convention: Convention, scale: number): SceneItem[] {
    // Items depend on `scale` only through this factor, which is the same for all small scales.
    const weightFactor = getLineWeightFactor(scale);
    return mapNetItems(layout.nets, (net) => buildNetItem(net, scale), [weightFactor]).concat(
      mapBlockedItems(layout.blockedConnections, (connection) => buildBlockedConnectionItem(connection, scale), [
        weightFactor,
      ]),
      mapSymbolItems(layout.symbols, (symbol) => buildSymbolItem(symbol, convention, scale), [
        convention,
        weightFactor,
      ]),
      mapLabelItems(layout.placedLabels, buildLabelItem),
    );
  }

  return { layOutDrawing, buildDrawingItems };
}
