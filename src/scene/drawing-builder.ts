import { type Box, getUnionBox } from "@/geometry/box";
import { getSegmentBoxes } from "@/geometry/polyline";
import { formatLinkDestination, getLinkDestination } from "@/project/sheet-links";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Connection, Convention, Project, Sheet, SymbolInstance } from "@/project/types";
import { getNetGeometries, type NetGeometry, type NetGeometryCache } from "@/routing/net-geometry";
import { buildLabelItem, type PlacedLabel } from "./labels/label-text";
import { getNetArea, getSymbolArea } from "./labels/obstacles";
import { createLabelPlacer } from "./labels/place-labels";
import { buildBlockedConnectionItem, buildNetItem, getBlockedCurve } from "./line-items";
import { memoizeByKey, memoizeMapping } from "./memoize-by-key";
import { buildSymbolItem } from "./symbol-item";
import type { SceneItem, SceneLabel } from "./types";

/** The positions of a sheet's symbols, lines and labels. They depend on neither the convention nor the paper. */
interface DrawingLayout {
  readonly symbols: readonly SymbolInstance[];
  readonly nets: readonly NetGeometry[];
  readonly blockedConnections: readonly Connection[];
  readonly placedLabels: readonly PlacedLabel[];
  readonly labels: readonly SceneLabel[];
  /** Everything that must be on the page. */
  readonly boxes: readonly Box[];
  /** The union of `boxes`. */
  readonly bounds: Box | undefined;
}

/** Returns the text beneath a symbol's designator: where a linked connector continues, then the note. */
export function getLabelNote(project: Project, symbol: SymbolInstance): string {
  const destination = getLinkDestination(project, symbol);
  return destination ? `${formatLinkDestination(destination)}\n${symbol.note}` : symbol.note;
}

function measureSymbol(symbol: SymbolInstance, labelNote: string) {
  const portLabels: SceneLabel[] = [];
  for (const { labelBounds } of getSymbolGeometry(symbol).ports) {
    if (labelBounds) portLabels.push({ symbolId: symbol.id, kind: "port", bounds: labelBounds });
  }
  return { symbol, note: labelNote, area: getSymbolArea(symbol), portLabels };
}

/** Builds the drawing of one sheet, and reuses its earlier work for each symbol and net that has not changed. */
export function createDrawingBuilder() {
  const placeLabels = createLabelPlacer();
  const netGeometryCache: NetGeometryCache = new WeakMap();
  const getSymbolMeasurements = memoizeByKey(measureSymbol);
  const getNetAreas = memoizeMapping(getNetArea);
  const getSymbolItems = memoizeMapping(buildSymbolItem);
  const getNetItems = memoizeMapping(buildNetItem);
  const getLabelItems = memoizeMapping(buildLabelItem);

  /** `labelNotes` holds the result of `getLabelNote` for each symbol of `sheet`. */
  function layOutDrawing(sheet: Sheet, labelNotes: readonly string[]): DrawingLayout {
    const { symbols } = sheet;
    const nets = getNetGeometries(sheet, netGeometryCache);
    const blockedConnections = sheet.connections.filter((connection) => connection.isRouteBlocked);
    const measurements = symbols.map((symbol, index) =>
      getSymbolMeasurements(symbol.id, symbol, labelNotes[index] ?? ""),
    );
    const areas = measurements.map(({ area }) => area).concat(getNetAreas(nets));
    const placedLabels = placeLabels(measurements, areas);

    const labels = placedLabels
      .map(({ symbol, bounds }): SceneLabel => ({ symbolId: symbol.id, kind: "designator", bounds }))
      .concat(...measurements.map(({ portLabels }) => portLabels));
    const labelAndCurveBoxes = placedLabels
      .map((label) => label.bounds)
      .concat(...blockedConnections.map(({ route = [] }) => getSegmentBoxes(getBlockedCurve(route))));
    const boxes = labelAndCurveBoxes.concat(...areas.map((area) => area.boxes));
    const bounds = getUnionBox(labelAndCurveBoxes.concat(areas.map((area) => area.bounds)));
    return { symbols, nets, blockedConnections, placedLabels, labels, boxes, bounds };
  }

  function buildDrawingItems(layout: DrawingLayout, convention: Convention, scale: number): SceneItem[] {
    return [
      ...getNetItems(layout.nets, scale),
      ...layout.blockedConnections.map((connection) => buildBlockedConnectionItem(connection, scale)),
      ...getSymbolItems(layout.symbols, convention, scale),
      ...getLabelItems(layout.placedLabels),
    ];
  }

  return { layOutDrawing, buildDrawingItems };
}
