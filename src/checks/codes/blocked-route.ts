import { findSymbol } from "@/project/lookup";
import type { SheetContext } from "../check-context";
import { createFinding, type Finding } from "../finding";

export function findBlockedRoutes({ sheet }: SheetContext): Finding[] {
  return sheet.connections
    .filter(({ isRouteBlocked }) => isRouteBlocked)
    .flatMap(({ fromSymbolId, fromPortId, toSymbolId }) => {
      const fromSymbol = findSymbol(sheet, fromSymbolId);
      const toSymbol = findSymbol(sheet, toSymbolId);
      if (!fromSymbol || !toSymbol) return [];
      const message = `The line from ${fromSymbol.designator} to ${toSymbol.designator} has no clear route`;
      return createFinding("blockedRoute", fromSymbol, message, fromPortId);
    });
}
