import { isEqual, omit } from "es-toolkit";
import { type Point, snapPoint } from "@/geometry/point";
import type { LineType } from "@/symbols/types";
import { type EditErrorCode, type EditResult, rejectEdit } from "../edit-result";
import { isWithinCoordinateLimits, MAX_BENDS_PER_CONNECTION, MAX_CONNECTIONS_PER_SHEET } from "../limits";
import { findConnection, findPort, findSheet } from "../lookup";
import type { Connection, PortReference, Project, Sheet } from "../types";
import { type ConnectionTarget, replaceSheet, updateConnection } from "./update";

export interface AddConnectionParameters extends ConnectionTarget {
  readonly fromPort: PortReference;
  readonly toPort: PortReference;
  readonly lineType: LineType;
  readonly bends: readonly Point[];
}

export function isSamePort(first: PortReference, second: PortReference): boolean {
  return first.symbolId === second.symbolId && first.portId === second.portId;
}

function hasEndpoints(connection: Connection, fromPort: PortReference, toPort: PortReference): boolean {
  return (
    connection.fromSymbolId === fromPort.symbolId &&
    connection.fromPortId === fromPort.portId &&
    connection.toSymbolId === toPort.symbolId &&
    connection.toPortId === toPort.portId
  );
}

export function hasDirectConnection(sheet: Sheet, first: PortReference, second: PortReference): boolean {
  return sheet.connections.some(
    (connection) => hasEndpoints(connection, first, second) || hasEndpoints(connection, second, first),
  );
}

export function findBendError(bends: readonly Point[]): EditErrorCode | undefined {
  if (bends.length > MAX_BENDS_PER_CONNECTION) return "maximumBendCount";
  return bends.every(isWithinCoordinateLimits) ? undefined : "coordinateOutOfRange";
}

export function addConnection(project: Project, parameters: AddConnectionParameters): EditResult {
  const { sheetId, connectionId, fromPort, toPort, lineType, bends } = parameters;
  const sheet = findSheet(project, sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");
  if (!findPort(sheet, fromPort) || !findPort(sheet, toPort)) return rejectEdit("portNotFound");
  if (isSamePort(fromPort, toPort)) return rejectEdit("samePort");
  if (hasDirectConnection(sheet, fromPort, toPort)) return rejectEdit("duplicateConnection");
  if (sheet.connections.length >= MAX_CONNECTIONS_PER_SHEET) return rejectEdit("maximumConnectionCount");
  const bendError = findBendError(bends);
  if (bendError) return rejectEdit(bendError);

  const connection: Connection = {
    id: connectionId,
    fromSymbolId: fromPort.symbolId,
    fromPortId: fromPort.portId,
    toSymbolId: toPort.symbolId,
    toPortId: toPort.portId,
    lineType,
    bends: bends.map(snapPoint),
  };
  return { ok: true, project: replaceSheet(project, { ...sheet, connections: [...sheet.connections, connection] }) };
}

export function setLineType(project: Project, parameters: ConnectionTarget & { lineType: LineType }): EditResult {
  return updateConnection(project, parameters, (connection) => ({ ...connection, lineType: parameters.lineType }));
}

export function removeRoute(connection: Connection): Connection {
  return omit(connection, ["route", "isRouteBlocked"]);
}

/** Discards the stored route, which would otherwise stay valid and keep the detour of a removed bend. */
export function setBends(project: Project, parameters: ConnectionTarget & { bends: readonly Point[] }): EditResult {
  const bendError = findBendError(parameters.bends);
  if (bendError) return rejectEdit(bendError);

  const bends = parameters.bends.map(snapPoint);
  return updateConnection(project, parameters, (connection) =>
    isEqual(bends, connection.bends) ? connection : { ...removeRoute(connection), bends },
  );
}

export function deleteConnection(project: Project, { sheetId, connectionId }: ConnectionTarget): EditResult {
  const sheet = findSheet(project, sheetId);
  if (!sheet || !findConnection(sheet, connectionId)) return rejectEdit("connectionNotFound");

  const connections = sheet.connections.filter((connection) => connection.id !== connectionId);
  return { ok: true, project: replaceSheet(project, { ...sheet, connections }) };
}
