import { getPortLabel } from "@/project/port-label";
import type { Convention, SymbolInstance } from "@/project/types";
import type { CircuitPort } from "./sheet-graph";

export type FindingCode =
  | "missingRelief"
  | "reversedValve"
  | "missingSuction"
  | "drainNotToTank"
  | "unconnectedPort"
  | "unlinkedConnector"
  | "lineTypeMismatch"
  | "blockedRoute"
  | "overlappingSymbols";

export interface Finding {
  readonly code: FindingCode;
  readonly symbolId: string;
  readonly designator: string;
  readonly portId?: string;
  /** Shown to the user. */
  readonly message: string;
}

export function createFinding(code: FindingCode, symbol: SymbolInstance, message: string, portId?: string): Finding {
  return { code, symbolId: symbol.id, designator: symbol.designator, portId, message };
}

/** Names a port as the sheet prints it, such as "A1 port ROD". A port without a label is named by its symbol. */
export function formatPortName({ symbol, definition }: CircuitPort, convention: Convention): string {
  const label = getPortLabel(definition, convention);
  if (!label) return symbol.designator;
  const face = definition.stationNumber === undefined ? "" : ` on valve face ${definition.stationNumber}`;
  return `${symbol.designator} port ${label}${face}`;
}
