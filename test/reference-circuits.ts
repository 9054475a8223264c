import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Project } from "@/project/types";

export const REFERENCE_CIRCUIT_NAMES = [
  "log-splitter",
  "hi-lo-press",
  "hydrostatic-drive",
  "power-unit",
  "regenerative",
];

export function getReferenceCircuitPath(name: string) {
  return join(__dirname, "fixtures", "circuits", `${name}.json`);
}

/** The connections of a reference circuit have no routes. */
export function readReferenceCircuit(name: string): Project {
  return JSON.parse(readFileSync(getReferenceCircuitPath(name), "utf8")).project;
}
