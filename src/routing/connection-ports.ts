import { findPort } from "@/project/lookup";
import type { PortGeometry } from "@/project/symbol-geometry";
import type { Connection, Sheet } from "@/project/types";

export interface PortPair {
  readonly from: PortGeometry;
  readonly to: PortGeometry;
}

function getPort(sheet: Sheet, symbolId: string, portId: string): PortGeometry {
  const port = findPort(sheet, { symbolId, portId });
  if (!port) throw new Error(`The sheet has no port with symbolId "${symbolId}" and portId "${portId}".`);
  return port;
}

export function getConnectionPorts(sheet: Sheet, connection: Connection): PortPair {
  return {
    from: getPort(sheet, connection.fromSymbolId, connection.fromPortId),
    to: getPort(sheet, connection.toSymbolId, connection.toPortId),
  };
}
