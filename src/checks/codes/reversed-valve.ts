import { uniqBy } from "es-toolkit";
import type { CircuitContext } from "../check-context";
import { createFinding, type Finding } from "../finding";
import { isReliefReversed } from "../reversed-relief";
import type { CircuitEdge, CircuitNode, CircuitPort } from "../sheet-graph";
import { INLINE_PATH_KINDS, mayReachConsumer, traceOil } from "../trace";

function isDeadEnd(context: CircuitContext, node: CircuitNode): boolean {
  return !mayReachConsumer(traceOil(context, node, "downstream", INLINE_PATH_KINDS));
}

/** Returns a pump outlet that has no destination, and would have one if `check` were turned around. */
function findBlockedOutlet(context: CircuitContext, check: CircuitEdge): CircuitPort | undefined {
  if (!isDeadEnd(context, check.to) || isDeadEnd(context, check.from)) return undefined;
  return traceOil(context, check.to, "upstream", INLINE_PATH_KINDS)
    .nodes.flatMap(({ ports }) => ports)
    .find(
      ({ roles, behavior, node }) => roles.includes("pumpOutlet") && !behavior.isReversible && isDeadEnd(context, node),
    );
}

export function findReversedValves(context: CircuitContext): Finding[] {
  const checkFindings = context.oneWayEdges.flatMap((check) => {
    const outlet = findBlockedOutlet(context, check);
    if (!outlet) return [];
    const message = `${check.symbol.designator} is backward and blocks the flow from ${outlet.symbol.designator}`;
    return createFinding("reversedValve", check.symbol, message);
  });
  const reliefFindings = context.reliefEdges
    .filter((relief) => isReliefReversed(context, relief))
    .map(({ symbol }) =>
      createFinding("reversedValve", symbol, `${symbol.designator} is backward, with its inlet on the tank side`),
    );
  return uniqBy([...checkFindings, ...reliefFindings], ({ symbolId }) => symbolId);
}
