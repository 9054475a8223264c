import { definePort, type PortSource } from "../../define-symbol";
import { SPRING_DRAIN_END } from "../../primitives/pressure-box";

/** Continues the line of `drawSpringDrain`. */
export function defineSpringDrainPort(portY: number): PortSource {
  return definePort("L", ["Y", "DR"], SPRING_DRAIN_END, [SPRING_DRAIN_END[0], portY], "drain");
}
