import type { CircuitContext } from "../check-context";
import { createFinding, type Finding } from "../finding";
import { type CircuitNode, isConnected } from "../sheet-graph";
import { INLINE_PATH_KINDS, mayReachRole, traceOil } from "../trace";

/** A suction line is at tank pressure, and an attachment drains through a coupler to its carrier's tank. */
function leadsToTank(context: CircuitContext, node: CircuitNode): boolean {
  return mayReachRole(traceOil(context, node, "downstream", INLINE_PATH_KINDS), ["tank", "pumpInlet", "coupling"]);
}

export function findDrainsNotToTank(context: CircuitContext): Finding[] {
  return context.ports
    .filter(({ definition, node }) => definition.kind === "drain" && isConnected(node) && !leadsToTank(context, node))
    .map(({ symbol, definition }) =>
      createFinding("drainNotToTank", symbol, `${symbol.designator} does not drain to a tank`, definition.id),
    );
}
