import { isSamePoint } from "@/geometry/point";
import type { Sheet } from "@/project/types";
import { type ConnectionEnd, getConnectionEnds, indexSymbols } from "./connection-ends";
import { findPatternRoute } from "./patterns";

function getPatternEnd({ port, symbol }: ConnectionEnd) {
  return { point: { x: port.x, y: port.y }, side: port.side, bounds: symbol.bounds };
}

/** Keeps the routes that end on their ports and routes the rest. Returns `sheet` itself when nothing changes. */
export function repairRoutes(sheet: Sheet, previousSheet?: Sheet): Sheet {
  if (sheet === previousSheet) return sheet;
  const symbolsById = indexSymbols(sheet);
  const connections = sheet.connections.map((connection) => {
    const { from, to } = getConnectionEnds(symbolsById, connection);
    const start = connection.route?.[0];
    const end = connection.route?.at(-1);
    if (start && end && isSamePoint(start, from.port) && isSamePoint(end, to.port)) return connection;
    return { ...connection, route: findPatternRoute(getPatternEnd(from), getPatternEnd(to), []) };
  });
  return connections.every((connection, index) => connection === sheet.connections[index])
    ? sheet
    : { ...sheet, connections };
}
