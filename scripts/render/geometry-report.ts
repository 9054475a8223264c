import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Project, Sheet, SymbolInstance } from "@/project/types";
import { getNetGeometries } from "@/routing/net-geometry";
import { buildScene } from "@/scene/build-scene";

function describeSymbol(symbol: SymbolInstance) {
  const { bounds, ports } = getSymbolGeometry(symbol);
  return { id: symbol.id, bounds, ports: ports.map(({ id, x, y }) => ({ id, x, y })) };
}

function listPortLabels(symbol: SymbolInstance) {
  const labelBounds = getSymbolGeometry(symbol).ports.flatMap((port) => port.labelBounds ?? []);
  return labelBounds.map((bounds) => ({ symbolId: symbol.id, kind: "port", bounds }));
}

function describeSheet(project: Project, sheet: Sheet) {
  const { scale, frame, legend, titleBlock, labels: designatorLabels } = buildScene(project, sheet.id);
  const junctions = getNetGeometries(sheet).flatMap((net) => net.junctions);
  const labels = [
    ...designatorLabels.map(({ symbolId, bounds }) => ({ symbolId, kind: "designator", bounds })),
    ...sheet.symbols.flatMap(listPortLabels),
  ];
  const symbols = sheet.symbols.map(describeSymbol);
  const connections = sheet.connections.map(({ id, route, isRouteBlocked = false }) => ({ id, route, isRouteBlocked }));
  return { scale, frame, legend, titleBlock, symbols, connections, junctions, labels };
}

/** Returns the contents of geometry.json, in sheet units. */
export function buildGeometryReport(project: Project) {
  return { sheets: project.sheets.map((sheet) => describeSheet(project, sheet)) };
}
