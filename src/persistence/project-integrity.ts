import { parseDesignator } from "@/project/designators";
import { findSymbol } from "@/project/lookup";
import { getLinkDestination, isOffSheetConnector } from "@/project/sheet-links";
import type { Connection, Project, Sheet, SymbolInstance } from "@/project/types";
import { findSymbolDefinition, getSymbolDefinition } from "@/symbols/library";
import { truncateFileText } from "./schema-messages";

/** A sentence that users read, or undefined when the rule holds. */
type Violation = string | undefined;

function findFirstViolation<Item>(items: readonly Item[], findViolation: (item: Item) => Violation): Violation {
  for (const item of items) {
    const violation = findViolation(item);
    if (violation) return violation;
  }
  return undefined;
}

function findDuplicate<Item>(items: readonly Item[], getKey: (item: Item) => string): Item | undefined {
  const keys = new Set<string>();
  return items.find((item) => {
    const key = getKey(item);
    const isDuplicate = keys.has(key);
    keys.add(key);
    return isDuplicate;
  });
}

function findUniquenessViolation({ sheets }: Project): Violation {
  const symbols = sheets.flatMap((sheet) => sheet.symbols);
  const lines = sheets.flatMap((sheet) => sheet.connections);
  for (const [itemName, items] of Object.entries({ sheets, symbols, lines })) {
    const duplicate = findDuplicate<{ id: string }>(items, (item) => item.id);
    if (duplicate) return `Two ${itemName} have the same id, “${truncateFileText(duplicate.id)}”.`;
  }
  const duplicate = findDuplicate(symbols, (symbol) => symbol.designator);
  return duplicate && `Two symbols have the same designator, ${duplicate.designator}.`;
}

function findDefinitionViolation({ defKey, designator }: SymbolInstance): Violation {
  const definition = findSymbolDefinition(defKey);
  if (!definition) {
    return `${designator} is a symbol that this version of Portline doesn't have: “${truncateFileText(defKey)}”.`;
  }
  if (parseDesignator(designator).prefix === definition.prefix) return undefined;
  return `${designator} (${definition.name}) needs a designator with the prefix ${definition.prefix}.`;
}

function findPortViolation(sheet: Sheet, symbolId: string, portId: string): Violation {
  const symbol = findSymbol(sheet, symbolId);
  if (!symbol) return "A line ends at a symbol that isn't on this sheet.";
  if (getSymbolDefinition(symbol.defKey).ports.some((port) => port.id === portId)) return undefined;
  return `A line ends at a port that ${symbol.designator} doesn't have: “${truncateFileText(portId)}”.`;
}

function findConnectionViolation(sheet: Sheet, connection: Connection): Violation {
  const { fromSymbolId, fromPortId, toSymbolId, toPortId } = connection;
  if (fromSymbolId === toSymbolId && fromPortId === toPortId) return "A line joins a port to itself.";
  return findPortViolation(sheet, fromSymbolId, fromPortId) ?? findPortViolation(sheet, toSymbolId, toPortId);
}

function getPortPairKey({ fromSymbolId, fromPortId, toSymbolId, toPortId }: Connection): string {
  const fromKey = `${fromSymbolId}\n${fromPortId}`;
  const toKey = `${toSymbolId}\n${toPortId}`;
  return fromKey < toKey ? `${fromKey}\n${toKey}` : `${toKey}\n${fromKey}`;
}

function findPortPairViolation(sheet: Sheet): Violation {
  const duplicate = findDuplicate(sheet.connections, getPortPairKey);
  const symbol = duplicate && findSymbol(sheet, duplicate.fromSymbolId);
  return symbol && `Two lines at ${symbol.designator} join the same pair of ports.`;
}

function findLinkViolation(project: Project, sheet: Sheet, symbol: SymbolInstance): Violation {
  if (symbol.linkedSymbolId === undefined) return undefined;
  const { designator } = symbol;
  if (!isOffSheetConnector(symbol)) return `${designator} has a sheet link but isn't an off-sheet connector.`;

  const destination = getLinkDestination(project, symbol);
  if (!destination) return `${designator} links to a connector that isn't in the project.`;
  if (destination.sheetId === sheet.id) return `${designator} links to a connector on its own sheet.`;
  if (destination.symbol.linkedSymbolId === symbol.id) return undefined;
  return `${designator} links to ${destination.symbol.designator}, which doesn't link back.`;
}

/** Checks the invariants that the edit commands maintain and that the rest of the app relies on. */
export function findIntegrityViolation(project: Project): Violation {
  function findSheetViolation(findViolation: (sheet: Sheet) => Violation): Violation {
    return findFirstViolation(project.sheets, (sheet) => {
      const violation = findViolation(sheet);
      return violation && `Sheet ${project.sheets.indexOf(sheet) + 1}: ${violation}`;
    });
  }

  // Each check relies on those before it.
  return (
    findUniquenessViolation(project) ??
    findSheetViolation((sheet) => findFirstViolation(sheet.symbols, findDefinitionViolation)) ??
    findSheetViolation(
      (sheet) =>
        findFirstViolation(sheet.connections, (connection) => findConnectionViolation(sheet, connection)) ??
        findPortPairViolation(sheet) ??
        findFirstViolation(sheet.symbols, (symbol) => findLinkViolation(project, sheet, symbol)),
    )
  );
}
