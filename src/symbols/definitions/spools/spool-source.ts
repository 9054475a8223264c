import type { PortLabels } from "../define-symbol";
import type { Spool, SpoolPort, SpoolPosition } from "../primitives/spool";

export interface LabeledSpoolPort extends SpoolPort {
  readonly labels: PortLabels;
}

export interface SpoolSource extends Spool {
  readonly key: string;
  readonly name: string;
  /** Operators that exist for this spool, commonest first. */
  readonly operatorKeys: readonly string[];
  readonly aliases: readonly string[];
  readonly ports: readonly LabeledSpoolPort[];
}

export type PortLayout = Pick<SpoolSource, "boxWidth" | "ports">;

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
