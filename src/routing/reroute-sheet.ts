import { isEqual } from "es-toolkit";
import { removeRoute } from "@/project/commands/connections";
import { replaceSheet, type SheetTarget } from "@/project/commands/update";
import { type EditResult, rejectEdit } from "@/project/edit-result";
import { findSheet } from "@/project/lookup";
import type { Project, Sheet } from "@/project/types";
import { repairRoutes } from "./repair-routes";

function countBlockedConnections({ connections }: Sheet): number {
  return connections.filter(({ isRouteBlocked }) => isRouteBlocked).length;
}

/**
 * Discards the stored routes of a sheet and routes all of its connections together, through their bends.
 * Returns `project` itself when that changes no route or blocks more connections.
 */
export function rerouteSheet(project: Project, { sheetId }: SheetTarget): EditResult {
  const sheet = findSheet(project, sheetId);
  if (!sheet) return rejectEdit("sheetNotFound");

  const reroutedSheet = repairRoutes({ ...sheet, connections: sheet.connections.map(removeRoute) });
  const isWorse = countBlockedConnections(reroutedSheet) > countBlockedConnections(sheet);
  if (isWorse || isEqual(reroutedSheet.connections, sheet.connections)) return { ok: true, project };
  return { ok: true, project: replaceSheet(project, reroutedSheet) };
}
