import type { Convention } from "@/project/types";
import type { CircuitNode, SheetGraph } from "./sheet-graph";

/** Input of a check whose result depends on one sheet only. */
export interface SheetContext extends SheetGraph {
  readonly convention: Convention;
}

/** Input of a check that starts on one sheet and follows the oil onto others. */
export interface CircuitContext extends SheetContext {
  /** Returns the node of the off-sheet connector with id `symbolId`, on any sheet. */
  readonly findConnectorNode: (symbolId: string) => CircuitNode | undefined;
}
