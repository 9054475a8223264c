import type { SheetContext } from "../check-context";
import { createFinding, type Finding, formatPortName } from "../finding";
import { type CircuitPort, isConnected } from "../sheet-graph";

function hasMismatch({ definition, node, hasMatchingLine, isTouching, roles }: CircuitPort): boolean {
  // A connection between touching ports has no length, so its type does not print.
  if (definition.kind === "working" || !isConnected(node) || hasMatchingLine || isTouching) return false;
  const acceptsAnyLineType = roles.includes("tank") || roles.includes("gauge");
  return !acceptsAnyLineType;
}

export function findLineTypeMismatches({ ports, convention }: SheetContext): Finding[] {
  return ports.filter(hasMismatch).map((port) => {
    const message = `${formatPortName(port, convention)} needs a ${port.definition.kind} line`;
    return createFinding("lineTypeMismatch", port.symbol, message, port.definition.id);
  });
}
