import type { SpoolDefinition } from "@/symbols/types";
import type { Spool, SpoolPosition } from "../primitives/spool";

export interface SpoolSource extends Spool, SpoolDefinition {
  readonly aliases: readonly string[];
}

export const PARALLEL_POSITION: SpoolPosition = {
  flowPaths: [
    ["P", "A"],
    ["B", "T"],
  ],
};

export const CROSSED_POSITION: SpoolPosition = {
  flowPaths: [
    ["P", "B"],
    ["A", "T"],
  ],
};
