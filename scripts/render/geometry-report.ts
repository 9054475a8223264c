import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { Project, Sheet, SymbolInstance } from "@/project/types";
import { buildScene } from "@/scene/build-scene";

function describeSymbol(symbol: SymbolInstance) {
  const { bounds, ports } = getSymbolGeometry(symbol);
  return { id: symbol.id, bounds, ports: ports.map(({ id, x, y }) => ({ id, x, y })) };
}

function describeSheet(project: Project, sheet: Sheet) {
  const { scale, frame, legend, titleBlock, junctions, labels } = buildScene(project, sheet.id);
  const symbols = sheet.symbols.map(describeSymbol);
  const connections = sheet.connections.map(({ id, route, isRouteBlocked = false }) => ({ id, route, isRouteBlocked }));
  return { scale, frame, legend, titleBlock, symbols, connections, junctions, labels };
}

/** Returns the contents of geometry.json, in sheet units. */
export function buildGeometryReport(project: Project) {
  return { sheets: project.sheets.map((sheet) => describeSheet(project, sheet)) };
}
