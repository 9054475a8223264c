import { translateBox } from "@/geometry/box";
import { addPoints, type Point } from "@/geometry/point";
import type { Sheet } from "@/project/types";
import type { LineType } from "@/symbols/types";
import { type ConnectionEnd, getConnectionEnds, indexSymbols } from "./connection-ends";
import { findPatternRoute, type PatternEnd } from "./patterns";

export interface PreviewRoute {
  readonly connectionId: string;
  readonly lineType: LineType;
  readonly route: readonly Point[];
}

const ZERO_OFFSET = { x: 0, y: 0 };

function translateEnd({ port, symbol }: ConnectionEnd, offset: Point): PatternEnd {
  return { point: addPoints(port, offset), side: port.side, bounds: translateBox(symbol.bounds, offset) };
}

/** Returns a function from the drag offset to a route for each connection that has an end on a moved symbol. */
export function createRoutePreview(sheet: Sheet, movedSymbolIds: Iterable<string>): (offset: Point) => PreviewRoute[] {
  const movedIds = new Set(movedSymbolIds);
  const symbolsById = indexSymbols(sheet);
  const connections = sheet.connections.filter(
    ({ fromSymbolId, toSymbolId }) => movedIds.has(fromSymbolId) || movedIds.has(toSymbolId),
  );
  return (offset) =>
    connections.map((connection) => {
      const { from, to } = getConnectionEnds(symbolsById, connection);
      const route = findPatternRoute(
        translateEnd(from, movedIds.has(connection.fromSymbolId) ? offset : ZERO_OFFSET),
        translateEnd(to, movedIds.has(connection.toSymbolId) ? offset : ZERO_OFFSET),
        [],
      );
      return { connectionId: connection.id, lineType: connection.lineType, route };
    });
}
