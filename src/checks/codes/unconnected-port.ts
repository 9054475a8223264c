import { getSymbolDefinition } from "@/symbols/library";
import type { SheetContext } from "../check-context";
import { createFinding, type Finding, formatPortName } from "../finding";
import { type CircuitEdge, type CircuitPort, isConnected } from "../sheet-graph";

function endsAtConnectedOptionalPort({ symbol, to }: CircuitEdge): boolean {
  const hasLine = isConnected(to) && !to.roles.includes("plug");
  return hasLine && to.ports.some((port) => port.symbol === symbol && port.roles.includes("optional"));
}

function needsLine({ roles, node }: CircuitPort): boolean {
  if (roles.includes("optional")) return false;
  const passages = node.outgoingEdges.filter(({ kind }) => kind === "open");
  if (passages.length === 0) return true;

  const isFedFromFarEnd = passages.some(endsAtConnectedOptionalPort);
  const isBlankedOff = passages.every(({ to }) => to.ports.length === 2 && to.roles.includes("plug"));
  return !isFedFromFarEnd && !isBlankedOff;
}

function formatMessage({ convention }: SheetContext, port: CircuitPort): string {
  const { symbol, definition } = port;
  if (getSymbolDefinition(symbol.defKey).ports.length === 1) return `${symbol.designator} has no line`;
  return definition.isoLabel
    ? `${formatPortName(port, convention)} has no line`
    : `${symbol.designator} has an open end`;
}

export function findUnconnectedPorts(context: SheetContext): Finding[] {
  return context.ports
    .filter((port) => !isConnected(port.node) && needsLine(port))
    .map((port) => createFinding("unconnectedPort", port.symbol, formatMessage(context, port), port.definition.id));
}
