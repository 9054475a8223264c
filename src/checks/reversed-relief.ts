import type { CircuitContext } from "./check-context";
import { type CircuitEdge, isConnected } from "./sheet-graph";
import { FREE_PATH_KINDS, mayReachRole, reachesRole, traceOil } from "./trace";

/** A relief that bypasses a return filter has both ports on the tank side, so it is not reversed. */
export function isReliefReversed(context: CircuitContext, { from: inlet, to: outlet }: CircuitEdge): boolean {
  const isInCrossoverPair = outlet.outgoingEdges.some(({ kind, to }) => kind === "relief" && to === inlet);
  return (
    isConnected(outlet) &&
    !isInCrossoverPair &&
    !mayReachRole(traceOil(context, outlet, "downstream", FREE_PATH_KINDS), ["tank", "pumpInlet", "coupling"]) &&
    reachesRole(traceOil(context, inlet, "downstream", FREE_PATH_KINDS), ["tank"])
  );
}
