import { findCircuitFindings } from "@/checks/find-circuit-findings";
import { buildCircuit, type Netlist } from "./circuit-builder";

/** Returns every finding of the circuit as "code: message". */
export function listFindings(...netlists: Netlist[]) {
  return findCircuitFindings(buildCircuit(...netlists)).map(({ code, message }) => `${code}: ${message}`);
}
