import { SIDE_DIRECTIONS } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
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

/** Returns the grid point in front of `port`. */
export function getPortExit({ x, y, side }: PortGeometry): Point {
  return { x: x + SIDE_DIRECTIONS[side].x * GRID_STEP, y: y + SIDE_DIRECTIONS[side].y * GRID_STEP };
}
