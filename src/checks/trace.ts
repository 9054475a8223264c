import type { PortRole } from "@/symbols/behavior";
import type { CircuitContext } from "./check-context";
import type { CircuitNode, CircuitPort } from "./sheet-graph";
import type { EdgeKind } from "./symbol-model";

/** Paths that carry the whole flow whatever the operator does. */
export const FREE_PATH_KINDS: readonly EdgeKind[] = ["open", "oneWay"];
/** Paths that continue one line, as opposed to switching it to another or relieving it. */
export const INLINE_PATH_KINDS: readonly EdgeKind[] = [...FREE_PATH_KINDS, "partial", "closable"];

/** Bounds the work of one trace, so that a check is linear in the symbol count. */
const MAX_TRACE_PORT_COUNT = 500;

interface Trace {
  readonly nodes: readonly CircuitNode[];
  /** False when the oil may also go elsewhere: into a generic block, an unlinked connector, or past the port limit. */
  readonly isComplete: boolean;
}

/** Returns the nodes that oil from `start` reaches ("downstream"), or from which oil reaches `start` ("upstream"). */
export function traceOil(
  { findConnectorNode }: CircuitContext,
  start: CircuitNode,
  direction: "downstream" | "upstream",
  pathKinds: readonly EdgeKind[],
): Trace {
  const isDownstream = direction === "downstream";
  const nodes = new Set([start]);
  let isComplete = true;
  let portCount = 0;
  // Iteration of a Set includes the elements that are added during it.
  for (const node of nodes) {
    portCount += node.ports.length;
    if (portCount > MAX_TRACE_PORT_COUNT) return { nodes: Array.from(nodes), isComplete: false };
    if (node.roles.includes("opaque")) isComplete = false;
    for (const edge of isDownstream ? node.outgoingEdges : node.incomingEdges) {
      if (pathKinds.includes(edge.kind)) nodes.add(isDownstream ? edge.to : edge.from);
    }
    for (const { linkedSymbolId } of node.connectors) {
      const linkedNode = linkedSymbolId === undefined ? undefined : findConnectorNode(linkedSymbolId);
      if (linkedNode) nodes.add(linkedNode);
      else isComplete = false;
    }
  }
  return { nodes: Array.from(nodes), isComplete };
}

export function reachesRole({ nodes }: Trace, roles: readonly PortRole[]): boolean {
  const isExpectedRole = (role: PortRole) => roles.includes(role);
  return nodes.some((node) => node.roles.some(isExpectedRole));
}

/** Like `reachesRole`, but also true when the trace is incomplete. */
export function mayReachRole(trace: Trace, roles: readonly PortRole[]): boolean {
  return !trace.isComplete || reachesRole(trace, roles);
}

function isPilotOrSwitchedPort({ definition, behavior: { paths } }: CircuitPort): boolean {
  // The pilot port of a relief or an unloading valve only senses the pressure.
  if (definition.kind === "pilot" && !paths?.relief) return true;
  return paths?.switched?.some((portIds) => portIds.includes(definition.id)) ?? false;
}

/** Returns whether the oil has any destination other than a relief. */
export function mayReachConsumer(trace: Trace): boolean {
  return (
    mayReachRole(trace, ["load", "tank", "coupling", "pumpInlet"]) ||
    trace.nodes.some(({ ports }) => ports.some(isPilotOrSwitchedPort))
  );
}
