import type { CircuitContext } from "../check-context";
import { createFinding, type Finding, formatPortName } from "../finding";
import { isReliefReversed } from "../reversed-relief";
import type { CircuitPort } from "../sheet-graph";
import { FREE_PATH_KINDS, INLINE_PATH_KINDS, mayReachConsumer, mayReachRole, traceOil } from "../trace";

function isProtected(context: CircuitContext, { node }: CircuitPort): boolean {
  const freeTrace = traceOil(context, node, "downstream", FREE_PATH_KINDS);
  // Nothing can block a filtration loop, and a boost pump discharges through the pump that it feeds.
  if (mayReachRole(freeTrace, ["tank", "pumpInlet"])) return true;

  // A relief that discharges back into the pump's own line, such as a filter bypass, does not limit its pressure.
  const pressurizedNodes = new Set(freeTrace.nodes);
  const { nodes, isComplete } = traceOil(context, node, "downstream", [...FREE_PATH_KINDS, "partial"]);
  return (
    !isComplete ||
    nodes.some(
      ({ outgoingEdges, incomingEdges }) =>
        outgoingEdges.some((edge) => edge.kind === "relief" && !pressurizedNodes.has(edge.to)) ||
        // A reversed relief is one mistake, which reversedValve reports.
        incomingEdges.some((edge) => edge.kind === "relief" && isReliefReversed(context, edge)),
    )
  );
}

/** One side of a reversible pump may be plumbed as its inlet only. */
function isUsedAsOutlet(context: CircuitContext, { behavior, node }: CircuitPort): boolean {
  return !behavior.isReversible || mayReachConsumer(traceOil(context, node, "downstream", INLINE_PATH_KINDS));
}

function formatMessage(context: CircuitContext, port: CircuitPort): string {
  const hasOneOutlet = port.behavior.roles?.pumpOutlet?.length === 1;
  const subject = hasOneOutlet ? port.symbol.designator : formatPortName(port, context.convention);
  return `${subject} has no relief valve`;
}

export function findMissingReliefs(context: CircuitContext): Finding[] {
  return context.ports
    .filter((port) => port.behavior.needsRelief && port.roles.includes("pumpOutlet"))
    .filter((port) => isUsedAsOutlet(context, port) && !isProtected(context, port))
    .map((port) => createFinding("missingRelief", port.symbol, formatMessage(context, port), port.definition.id));
}
