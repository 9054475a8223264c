import type { PortDefinition } from "@/symbols/types";
import type { Convention } from "./types";

/** Returns "" for a port that has no label in `convention`. */
export function getPortLabel({ isoLabel, ansiLabel }: PortDefinition, convention: Convention): string {
  return convention === "ISO" ? isoLabel : ansiLabel;
}
