import { definePort, type PortSource } from "../define-symbol";
import { CASE_DRAIN_END } from "../primitives/machine";

export function definePumpPorts(outletY = -50, inletY = 50): PortSource[] {
  return [definePort("P", ["P", "OUT"], [0, -30], [0, outletY]), definePort("S", ["S", "IN"], [0, 30], [0, inletY])];
}

/** Continues the line of `drawCaseDrain`. */
export function defineCaseDrainPort(portY = 50): PortSource {
  return definePort("L", ["L", "DR"], CASE_DRAIN_END, [CASE_DRAIN_END[0], portY], "drain");
}
