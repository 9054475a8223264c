import type { CircuitContext } from "../check-context";
import { createFinding, type Finding } from "../finding";
import type { CircuitPort } from "../sheet-graph";
import { INLINE_PATH_KINDS, mayReachRole, reachesRole, traceOil } from "../trace";

function isSupplied(context: CircuitContext, inlet: CircuitPort): boolean {
  const trace = traceOil(context, inlet.node, "upstream", INLINE_PATH_KINDS);
  if (mayReachRole(trace, ["tank", "coupling"])) return true;

  const outlets = trace.nodes.flatMap(({ ports }) => ports.filter(({ roles }) => roles.includes("pumpOutlet")));
  const isBoosted = outlets.some(({ symbol }) => symbol !== inlet.symbol);
  const isClosedLoop = outlets.length > 0 && reachesRole(trace, ["load"]);
  return isBoosted || isClosedLoop;
}

export function findMissingSuctions(context: CircuitContext): Finding[] {
  return context.ports
    .filter((port) => port.roles.includes("pumpInlet") && !isSupplied(context, port))
    .map(({ symbol, definition }) =>
      createFinding("missingSuction", symbol, `${symbol.designator} cannot draw oil from a reservoir`, definition.id),
    );
}
