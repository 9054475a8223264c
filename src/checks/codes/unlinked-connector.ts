import type { SheetContext } from "../check-context";
import { createFinding, type Finding } from "../finding";

export function findUnlinkedConnectors({ connectorPorts }: SheetContext): Finding[] {
  return connectorPorts
    .filter(({ symbol }) => symbol.linkedSymbolId === undefined)
    .map(({ symbol }) =>
      createFinding("unlinkedConnector", symbol, `${symbol.designator} is not linked to another sheet`),
    );
}
