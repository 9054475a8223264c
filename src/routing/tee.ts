import { type Point, snapPoint } from "@/geometry/point";
import { findNearestPoint, getPolylineLength } from "@/geometry/polyline";
import { addConnection, type AddConnectionParameters, isSamePort } from "@/project/commands/connections";
import { replaceSheet } from "@/project/commands/update";
import { type EditResult, rejectEdit } from "@/project/edit-result";
import { findConnection, findSheet } from "@/project/lookup";
import type { Project } from "@/project/types";
import { findNets } from "./nets";
import { repairRoutes } from "./repair-routes";

interface ConnectToLineParameters extends Omit<AddConnectionParameters, "toPort"> {
  readonly targetConnectionId: string;
  /** The tapped point, which need not lie on the line or on the grid. */
  readonly point: Point;
}

/** Adds a connection to the nearer port of the tapped line, with a route that joins that line at the tap. */
export function connectToLine(project: Project, parameters: ConnectToLineParameters): EditResult {
  const { targetConnectionId, point, ...connectionParameters } = parameters;
  const { sheetId, connectionId, fromPort } = connectionParameters;
  const previousSheet = findSheet(project, sheetId);
  if (!previousSheet) return rejectEdit("sheetNotFound");
  const target = findConnection(previousSheet, targetConnectionId);
  const route = target?.route ?? [];
  const nearest = findNearestPoint(route, point);
  if (!target || !nearest) return rejectEdit("connectionNotFound");

  const targetNet = findNets(previousSheet).find(({ connections }) => connections.includes(target));
  if (targetNet?.ports.some((port) => isSamePort(port, fromPort))) return rejectEdit("sameNet");

  const lengthToTap = getPolylineLength([...route.slice(0, nearest.segmentIndex + 1), nearest.point]);
  const toPort =
    lengthToTap <= getPolylineLength(route) / 2
      ? { symbolId: target.fromSymbolId, portId: target.fromPortId }
      : { symbolId: target.toSymbolId, portId: target.toPortId };
  const result = addConnection(project, { ...connectionParameters, toPort });
  const sheet = result.ok && findSheet(result.project, sheetId);
  if (!sheet) return result;

  const tee = target.isRouteBlocked ? undefined : { connectionId, point: snapPoint(nearest.point) };
  return { ok: true, project: replaceSheet(project, repairRoutes(sheet, previousSheet, tee)) };
}
